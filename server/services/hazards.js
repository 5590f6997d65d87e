import { randomUUID } from 'node:crypto';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { anchorOf } from '@cyclist-safety/shared/calc/geometry';
import { HAZARD_TYPES } from '@cyclist-safety/shared/constants/hazards';
import { nearestPlace } from '../geo/places.js';
import { inTransaction } from '../lib/context.js';
import { idTaken, invalidField, notFound } from '../lib/errors.js';
import { readTimeCursor, toPage } from '../lib/paging.js';
import { alreadyReviewed } from '../lib/review.js';
import {
  countApprovedByType,
  decideHazard,
  findHazard,
  insertHazard,
  listPendingHazards,
  listReportsBy,
  listVisibleHazards,
  markRetired,
} from '../repositories/hazards.js';
import { awardAchievements } from './achievements.js';
import { attachMedia } from './media.js';
import { withSafePathsRenewed } from './safePaths.js';

const isInsider = (user, hazard) => user.role === 'admin' || user.id === hazard.reporterId;

const maySee = (user, hazard) =>
  Boolean(user && hazard) &&
  (hazard.status === 'approved' || (hazard.reporterId !== null && isInsider(user, hazard)));

const asSeenBy = (user, hazard) => (isInsider(user, hazard) ? hazard : { ...hazard, reporterId: null });

function locate(geometry) {
  const place = nearestPlace(anchorOf(geometry));
  if (!place) throw invalidField('geometry', 'notInIndonesia', 'Must lie in Indonesia');
  return { geometry, place: place.name, regionCode: place.regionCode };
}

async function readPage(user, { cursor, limit }, list) {
  const rows = await list({ after: readTimeCursor(cursor), limit });
  return toPage(
    rows.map((row) => asSeenBy(user, row)),
    limit,
    ({ createdAt, id }) => [createdAt, id],
  );
}

export const maySeeHazard = async (ctx, user, id) => maySee(user, await findHazard(ctx.db, id));

export function reportHazard(ctx, user, { id = randomUUID(), ...report }) {
  const record = {
    ...report,
    ...locate(report.geometry),
    id,
    reporterId: user.id,
    createdAt: ctx.clock.iso(),
  };
  return inTransaction(ctx, async (ctx) => {
    const isNew = await insertHazard(ctx.db, record);
    if (isNew && report.photoKey) await attachMedia(ctx, user, report.photoKey, 'hazard', id);
    const hazard = await findHazard(ctx.db, id);
    if (hazard.reporterId !== user.id) throw idTaken();
    return hazard;
  });
}

export async function readHazard(ctx, user, id) {
  const hazard = await findHazard(ctx.db, id);
  if (!maySee(user, hazard)) throw notFound('hazard');
  return asSeenBy(user, hazard);
}

export const listHazards = (ctx, user, { bbox, type, regionCode = user.regionCode, ...query }) =>
  readPage(user, query, (page) => listVisibleHazards(ctx.db, user.id, { bbox, type, regionCode, ...page }));

export const listOwnReports = (ctx, user, query) =>
  readPage(user, query, (page) => listReportsBy(ctx.db, user.id, page));

export const listHazardQueue = (ctx, admin, query) =>
  readPage(admin, query, (page) => listPendingHazards(ctx.db, page));

export async function countHazards(ctx, regionCode) {
  const byType = Object.fromEntries(HAZARD_TYPES.map((type) => [type, 0]));
  for (const { type, count } of await countApprovedByType(ctx.db, regionCode)) byType[type] = count;
  return { count: byType.accident_prone + byType.pothole, byType };
}

export const reviewHazard = (ctx, admin, id, { status, reason, geometry }) =>
  withSafePathsRenewed(ctx, async (ctx) => {
    const report = await readHazard(ctx, admin, id);
    const outcome = status === 'rejected' ? { rejectReason: reason } : geometry && locate(geometry);
    const hazard = { ...report, ...outcome, status, reviewedAt: ctx.clock.iso() };
    if (!(await decideHazard(ctx.db, hazard))) throw alreadyReviewed();
    if (hazard.reporterId) await awardAchievements(ctx, hazard.reporterId);
    return hazard;
  });

export const retireHazard = (ctx, id) =>
  withSafePathsRenewed(ctx, async (ctx) => {
    await markRetired(ctx.db, id, ctx.clock.iso());
    const hazard = await findHazard(ctx.db, id);
    if (!hazard) throw notFound('hazard');
    if (hazard.status !== 'retired')
      throw new ApiError(409, 'not_on_map', 'Only an approved hazard can be retired');
    return hazard;
  });
