import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { nearestPlace } from '../geo/places.js';
import { createBatcher } from '../lib/batcher.js';
import { perServer } from '../lib/context.js';
import { notFound } from '../lib/errors.js';
import { findShares } from '../repositories/liveShares.js';
import { findLatestSosOfEach } from '../repositories/sos.js';

// A rider may call for help first and send the link after. An SOS left open last week is no emergency.
const EARLIER_SOS_MS = 3 * HOUR_MS;
const LARGEST_BATCH = 200;

export const isRunning = ({ clock }, share) => share.active && share.expiresAt > clock.iso();

const placeAt = (lat, lng) => (lat === null ? null : nearestPlace({ lat, lng }));

function bannerOf(event, share) {
  const lookBackMs = event?.resolvedAt ? 0 : EARLIER_SOS_MS;
  const isRecent = (time) => Date.parse(time) >= Date.parse(share.startedAt) - lookBackMs;
  if (!event || ![event.receivedAt, event.resolvedAt].some(isRecent)) return null;
  const { trigger, createdAt, resolvedAt, lat, lng, accuracyM, fixAt } = event;
  return {
    trigger,
    createdAt,
    resolvedAt,
    lat,
    lng,
    accuracyM,
    fixAt,
    place: placeAt(lat, lng)?.name ?? null,
  };
}

async function loadWatchedShares(db, slugs) {
  const shares = await findShares(db, slugs);
  const events = await findLatestSosOfEach(
    db,
    shares.map(({ userId }) => userId),
  );
  const latest = new Map(events.map((event) => [event.userId, event]));
  const watched = new Map(
    shares.map((share) => [share.slug, { ...share, sos: bannerOf(latest.get(share.userId), share) }]),
  );
  return slugs.map((slug) => watched.get(slug) ?? null);
}

// Viewers share their reads: thousands return at once after a fault, and an SOS wakes all of one link's.
const readerOn = (pickDatabase) =>
  perServer((ctx) => createBatcher((slugs) => loadWatchedShares(pickDatabase(ctx.db), slugs), LARGEST_BATCH));
const [ordinaryReader, urgentReader] = [readerOn((db) => db), readerOn((db) => db.urgent)];

/** A share with the `sos` that its page shows, or null for an unknown link. */
export const loadWatchedShare = (ctx, slug, { isUrgent } = {}) =>
  (isUrgent ? urgentReader : ordinaryReader)(ctx)(slug);

/** All that the holder of a link may know. */
export function viewOf(ctx, share) {
  const now = ctx.clock.iso();
  if (!share || !isRunning(ctx, share))
    return { active: false, now, lastLat: null, lastLng: null, lastAt: null, sos: null };
  const { riderName, expiresAt, lastLat, lastLng, accuracyM, lastAt, heardAt, sos } = share;
  const place = placeAt(lastLat, lastLng);
  return {
    active: true,
    ...{ now, riderName, expiresAt, lastLat, lastLng, accuracyM, lastAt, heardAt, sos },
    place: place?.name ?? null,
    zoneLabel: zoneOfRegion(place?.regionCode ?? share.regionCode).label,
  };
}

export async function viewShare(ctx, slug) {
  const share = await loadWatchedShare(ctx, slug);
  if (!share) throw notFound('live share');
  return viewOf(ctx, share);
}
