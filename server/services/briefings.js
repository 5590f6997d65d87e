import { compileBriefing } from '@cyclist-safety/shared/briefing/compileBriefing';
import { pathLengthM } from '@cyclist-safety/shared/calc/geo';
import { corridorBoxes, hazardsOnRoute } from '@cyclist-safety/shared/calc/hazardsOnRoute';
import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { toIso } from '@cyclist-safety/shared/calc/units';
import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { nearestPlace } from '../geo/places.js';
import { invalidField } from '../lib/errors.js';
import { findDangersIn } from '../repositories/hazards.js';
import { describeRoute } from './roads.js';
import { hazardsAlong } from './routeHazards.js';

/** Adds to an organiser's plan what the server works out from its line. */
export async function surveyPlan(ctx, plan) {
  const points = decodePolyline(plan.routePolyline);
  const start = nearestPlace(points[0]);
  if (!start) throw invalidField('routePolyline', 'startsAbroad', 'The route must start in Indonesia');
  return {
    ...plan,
    startsAt: toIso(plan.startsAt),
    regionCode: start.regionCode,
    startPlace: start.name,
    lengthM: Math.round(pathLengthM(points)),
    roadFacts: await describeRoute(ctx, points),
  };
}

// A checkpoint may lie a little off the route, in a zone that the route itself misses.
async function withTheirHazards(ctx, checkpoints) {
  if (checkpoints.length === 0) return [];
  const nearby = await findDangersIn(
    ctx.db,
    checkpoints.flatMap((checkpoint) => corridorBoxes([checkpoint])),
  );
  return checkpoints.map((checkpoint) => ({
    ...checkpoint,
    hazards: hazardsOnRoute([checkpoint], nearby).map(({ hazard }) => ({
      hazardId: hazard.id,
      type: hazard.type,
    })),
  }));
}

/** The briefing of a surveyed plan, against the hazards as they are now. */
export async function briefPlan(
  ctx,
  { routePolyline, startsAt, regionCode, paceKmh, checkpoints, roadFacts },
) {
  const points = decodePolyline(routePolyline);
  return compileBriefing({
    points,
    startsAt,
    paceKmh,
    zone: zoneOfRegion(regionCode),
    mainRoadStretches: roadFacts.mainRoadStretches,
    hazards: await hazardsAlong(ctx, points),
    checkpoints: await withTheirHazards(ctx, checkpoints),
  });
}

export async function previewBriefing(ctx, plan) {
  const surveyed = await surveyPlan(ctx, plan);
  return { ...surveyed, ...(await briefPlan(ctx, surveyed)) };
}
