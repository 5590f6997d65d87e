import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { boundsOf } from '@cyclist-safety/shared/calc/geometry';
import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRoute } from '@cyclist-safety/shared/calc/routeMeasure';
import { findTurns } from '@cyclist-safety/shared/calc/turns';
import { perServer } from '../lib/context.js';
import { askRoads } from '../roads/currentRoads.js';
import { noRoads } from '../roads/planning/refusals.js';
import { hazardsAlong } from './routeHazards.js';
import { safePathsIn } from './safePaths.js';

const MAX_QUEUED = 64;
const MAX_QUEUED_PER_RIDER = 24;
const WIDEST_DETOUR_M = 5000;

const queuedRiders = perServer(() => []);

/** Runs `work` in one of a fixed number of places, of which no rider can take all. */
async function inQueue(ctx, user, work) {
  const riders = queuedRiders(ctx);
  if (riders.length >= MAX_QUEUED || riders.filter((id) => id === user.id).length >= MAX_QUEUED_PER_RIDER) {
    throw new ApiError(429, 'planner_busy', 'The planner is busy; try again shortly', { retryAfterSec: 2 });
  }
  riders.push(user.id);
  try {
    return await work();
  } finally {
    riders.splice(riders.indexOf(user.id), 1);
  }
}

/** Plans with the approved safe paths that lie within `marginM` of the box around `points`. */
async function planAround(ctx, points, marginM, task, input) {
  const corners = points.flatMap((point) => [-marginM, marginM].map((by) => offsetPoint(point, by, by)));
  const route = await askRoads(ctx, task, {
    ...input,
    safePaths: await safePathsIn(ctx, boundsOf(corners)),
  });
  if (!route) throw noRoads();
  return route;
}

export const planLoop = (ctx, user, { lat, lng, distanceKm, variant }) =>
  inQueue(ctx, user, async () => {
    const [origin, targetM] = [{ lat, lng }, distanceKm * 1000];
    const loop = await planAround(ctx, [origin], targetM / 2, 'loop', { origin, targetM, variant });
    return { ...loop, warnings: await hazardsAlong(ctx, decodePolyline(loop.polyline)) };
  });

export const planDirections = (ctx, user, { waypoints }) =>
  inQueue(ctx, user, () => planAround(ctx, waypoints, WIDEST_DETOUR_M, 'directions', { waypoints }));

export const listStreets = (ctx, user, bbox) =>
  inQueue(ctx, user, async () => (await askRoads(ctx, 'streets', { bbox })) ?? { major: [], minor: [] });

/**
 * The turns of any line, with street names and main-road stretches where the server has its roads. It is part
 * of saving a record, so it takes no place in the planner's queue and goes ahead of it.
 */
export async function describeRoute(ctx, points) {
  const described = await askRoads(ctx, 'describe', { polyline: encodePolyline(points) }, { isUrgent: true });
  return described ?? { turns: findTurns(measureRoute(points)), mainRoadStretches: [] };
}
