import { toKm } from '@cyclist-safety/shared/briefing/units';
import { corridorBoxes, hazardsOnRoute } from '@cyclist-safety/shared/calc/hazardsOnRoute';
import { nearestPlace } from '../geo/places.js';
import { findDangersIn } from '../repositories/hazards.js';

/** One warning for each approved pothole or accident-prone zone within 30 m of the line, in route order. */
export async function hazardsAlong(ctx, points) {
  const candidates = await findDangersIn(ctx.db, corridorBoxes(points));
  return hazardsOnRoute(points, candidates).map(({ hazard, atM, untilM, lat, lng }) => ({
    code: 'hazard',
    hazardId: hazard.id,
    type: hazard.type,
    // A long zone is named for where the route meets it.
    place: (hazard.geometry.type !== 'Point' && nearestPlace({ lat, lng })?.name) || hazard.place,
    atKm: toKm(atM),
    untilKm: toKm(untilM),
    lat,
    lng,
    geometry: hazard.geometry,
    approvedAt: hazard.reviewedAt,
  }));
}
