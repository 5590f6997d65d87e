import { randomUUID } from 'node:crypto';
import { findCoRiders, findTaggableIds } from '../repositories/coRiders.js';
import { insertRide } from '../repositories/rides.js';

async function insertCopies(ctx, user, ride, coRiderIds) {
  const copy = { ...ride, ...ride.trackForCopies, routeId: null, taggedBy: user.id };
  for (const userId of coRiderIds) await insertRide(ctx.db, { ...copy, id: randomUUID(), userId });
}

/**
 * Stores a new ride and its copies, and resolves to the riders who gained one. A tag may have been chosen
 * offline days ago, so one that is no longer allowed is dropped instead of refusing the ride.
 */
export async function insertWithCopies(ctx, user, ride) {
  const coRiderIds = ride.collaboratorIds.length
    ? await findTaggableIds(ctx.db, user.id, ride.collaboratorIds)
    : [];
  const original = { ...ride, collabGroupId: coRiderIds.length ? randomUUID() : null };
  if (!(await insertRide(ctx.db, original))) return [];
  if (original.collabGroupId) await insertCopies(ctx, user, original, coRiderIds);
  return [user.id, ...coRiderIds];
}

export const withCoRiders = async (ctx, ride) => ({
  ...ride,
  coRiders: ride.collabGroupId ? await findCoRiders(ctx.db, ride) : [],
});
