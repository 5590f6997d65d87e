import { randomUUID } from 'node:crypto';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { toIso } from '@cyclist-safety/shared/calc/units';
import { SHARE_LIFETIME_MS } from '@cyclist-safety/shared/constants/live';
import { createBatcher } from '../lib/batcher.js';
import { inTransaction, perServer } from '../lib/context.js';
import { idTaken, notFound } from '../lib/errors.js';
import { newSlug } from '../lib/slug.js';
import {
  endRiderShares,
  endShare,
  findOwnShare,
  findRunningShare,
  findShares,
  insertShare,
  lockRiderShares,
  storePositions,
} from '../repositories/liveShares.js';
import { isRunning } from './liveView.js';
import { findRider } from './sessions.js';

const LARGEST_BATCH = 500;

const positionWriter = perServer(({ db, clock }) =>
  createBatcher((positions) => storePositions(db.urgent, positions, clock.iso()), LARGEST_BATCH),
);

async function openShare({ db, clock }, userId, id) {
  await lockRiderShares(db, userId);
  const now = clock.now();
  const known = await (id ? findOwnShare(db, userId, id) : findRunningShare(db, userId, toIso(now)));
  if (known) return known;
  await endRiderShares(db, userId);
  const times = { startedAt: toIso(now), expiresAt: toIso(now + SHARE_LIFETIME_MS) };
  const share = await insertShare(db, { id: id ?? randomUUID(), userId, slug: newSlug(), ...times });
  if (!share) throw idTaken();
  return share;
}

export async function startShare(ctx, user, id) {
  const share = await inTransaction(ctx, (ctx) => openShare(ctx, user.id, id));
  return { ...share, active: isRunning(ctx, share), url: `${ctx.config.publicUrl}/l/${share.slug}` };
}

async function requireOwnShare(ctx, user, slug) {
  const [share] = await findShares(ctx.db, [slug]);
  if (share?.userId !== user.id) throw notFound('live share');
  return share;
}

export const stopShare = async (ctx, user, slug) =>
  endShare(ctx.db, (await requireOwnShare(ctx, user, slug)).id);

// No fix is dated ahead of the server: it would look fresh long after the phone had died.
function timesOf({ at, sentAt }, now) {
  const reported = at ? Date.parse(at) : now;
  const isCorrected = at && sentAt;
  const fixAt = toIso(
    Math.max(0, Math.min(now, isCorrected ? reported + now - Date.parse(sentAt) : reported)),
  );
  return isCorrected
    ? { at: fixAt, phoneAt: toIso(reported), heardAt: toIso(now) }
    : { at: fixAt, phoneAt: fixAt, heardAt: fixAt };
}

/** The busiest call of the server. `session` is only what the token claims: the write itself checks it. */
export async function reportPosition(ctx, session, slug, { lat, lng, accuracyM, ...times }) {
  const position = { ...session, slug, lat, lng, accuracyM, ...timesOf(times, ctx.clock.now()) };
  const write = positionWriter(ctx);
  if (await write(position)) return;
  // This names the reason, or notes the first use of a refreshed token, after which the write is allowed.
  await requireOwnShare(ctx, await findRider(ctx, session), slug);
  if (!(await write(position))) throw new ApiError(410, 'share_ended', 'This live share has ended');
}
