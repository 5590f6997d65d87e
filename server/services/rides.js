import { randomUUID } from 'node:crypto';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { dateRide } from '@cyclist-safety/shared/calc/ride';
import { nearestPlace } from '../geo/places.js';
import { idTaken, notFound } from '../lib/errors.js';
import { readTimeCursor, toPage } from '../lib/paging.js';
import { inTurn } from '../lib/turns.js';
import { deleteRide, findDeletedRide, findRide, findRides, findTrack } from '../repositories/rides.js';
import { workOnTrack } from '../tracks/trackWork.js';
import { insertWithCopies, withCoRiders } from './coRiders.js';
import { recountRides } from './rideCounts.js';

async function describeRide(ctx, user, input) {
  const { start, ...measured } = await workOnTrack(ctx, 'measure', input);
  const regionCode = (start && nearestPlace(start)?.regionCode) ?? null;
  const ride = { ...input, ...measured, id: input.id ?? randomUUID(), userId: user.id, regionCode };
  // Made before the transaction, which should not stay open while a thread works.
  const trackForCopies =
    input.collaboratorIds.length > 0 &&
    (await workOnTrack(ctx, 'hideEnds', { ...measured, privacyKey: user.privacyKey }));
  return { ...ride, trackForCopies, ...dateRide(ride, regionCode ?? user.regionCode, ctx.clock.now()) };
}

export async function saveRide(ctx, user, input) {
  const ride = await describeRide(ctx, user, input);
  return inTurn(ctx, `rides:${user.id}`, async (ctx) => {
    const riderIds = await insertWithCopies(ctx, user, ride);
    // Only after the insert, which waits for a deletion that is under way.
    const deleted = await findDeletedRide(ctx.db, ride.id);
    if (deleted?.userId === user.id) throw new ApiError(410, 'ride_deleted', 'This ride has been deleted');
    const saved = await findRide(ctx.db, user.id, ride.id);
    if (deleted || !saved) throw idTaken();
    await recountRides(ctx, riderIds);
    return withCoRiders(ctx, saved);
  });
}

export async function listRides(ctx, user, { cursor, limit }) {
  const rides = await findRides(ctx.db, user.id, readTimeCursor(cursor), limit + 1);
  return toPage(rides, limit, (ride) => [ride.startedAt, ride.id]);
}

export async function readRide(ctx, user, rideId, withTrack) {
  const found = await findRide(ctx.db, user.id, rideId);
  if (!found) throw notFound('ride');
  const ride = await withCoRiders(ctx, found);
  return withTrack ? { ...ride, ...(await findTrack(ctx.db, rideId)) } : ride;
}

export const removeRide = (ctx, user, rideId) =>
  inTurn(ctx, `rides:${user.id}`, async (ctx) => {
    if (!(await deleteRide(ctx.db, user.id, rideId))) throw notFound('ride');
    await recountRides(ctx, [user.id]);
  });
