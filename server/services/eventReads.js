import { compareWarnings } from '@cyclist-safety/shared/briefing/changes';
import { DONE_AFTER_MS } from '@cyclist-safety/shared/constants/events';
import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { notFound } from '../lib/errors.js';
import { readTimeCursor, toPage } from '../lib/paging.js';
import {
  countUpcomingEvents,
  findEvent,
  listPendingEvents,
  listReaderEvents,
  listUpcomingEvents,
} from '../repositories/events.js';
import { briefPlan } from './briefings.js';

const LISTED_AFTER_START_MS = 7 * DAY_MS;

function statusOf({ clock }, { decision, cancelledAt, startsAt }) {
  if (cancelledAt) return 'cancelled';
  return decision === 'approved' && startsAt <= clock.iso(-DONE_AFTER_MS) ? 'done' : decision;
}

const summarise = (ctx, row) => ({
  ...row,
  status: statusOf(ctx, row),
  timeZone: zoneOfRegion(row.regionCode).iana,
  isMember: row.knownWarnings !== null,
});

export const mayManage = (user, event) => user?.id === event.requesterId || user?.role === 'admin';

/** An event without its briefing. Until it is approved, it exists only for its organiser and admins. */
export async function findVisibleEvent(ctx, user, eventId) {
  const row = await findEvent(ctx.db, user?.id ?? null, eventId);
  if (!row || (row.decision !== 'approved' && !mayManage(user, row))) throw notFound('event');
  return summarise(ctx, row);
}

export async function readEvent(ctx, user, eventId) {
  const event = await findVisibleEvent(ctx, user, eventId);
  const briefing = await briefPlan(ctx, event);
  return {
    ...event,
    ...briefing,
    ...(event.isMember ? compareWarnings(briefing.warnings, event.knownWarnings) : { clearedHazardCount: 0 }),
    turns: event.roadFacts.turns,
    url: `${ctx.config.publicUrl}/e/${event.id}`,
  };
}

export async function readInvitation(ctx, eventId) {
  const event = await readEvent(ctx, null, eventId);
  return {
    ...event,
    hazardCount: event.warnings.filter(({ code }) => code === 'hazard').length,
    needsLights: event.warnings.some(({ lesson }) => lesson === 'night_riding'),
  };
}

async function readPage(ctx, user, { cursor, limit }, list, ...filters) {
  const rows = await list(
    ctx.db,
    { readerId: user.id, after: readTimeCursor(cursor), limit: limit + 1 },
    ...filters,
  );
  return toPage(
    rows.map((row) => summarise(ctx, row)),
    limit,
    (event) => [event.startsAt, event.id],
  );
}

export async function readUpcomingEvents(ctx, user, { regionCode = user.regionCode, ...paging }) {
  const filters = [regionCode, ctx.clock.iso()];
  return {
    ...(await readPage(ctx, user, paging, listUpcomingEvents, ...filters)),
    total: await countUpcomingEvents(ctx.db, ...filters),
  };
}

export const readOwnEvents = (ctx, user, paging) =>
  readPage(ctx, user, paging, listReaderEvents, ctx.clock.iso(-LISTED_AFTER_START_MS));

export const readEventQueue = (ctx, admin, paging) => readPage(ctx, admin, paging, listPendingEvents);
