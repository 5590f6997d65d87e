import { pathLengthM } from '@cyclist-safety/shared/calc/geo';
import { corridorBoxes, hazardsOnRoute, passesOf } from '@cyclist-safety/shared/calc/hazardsOnRoute';
import { toKm } from '@cyclist-safety/shared/calc/units';
import { nearestPlace } from '../geo/places.js';
import { findDangersIn } from '../repositories/hazards.js';

function toWarning(meeting, passedM) {
  const { hazard, lat, lng } = meeting;
  const [firstPass, ...laterPasses] = passesOf(meeting).map(({ atM, untilM }) => ({
    atKm: toKm(passedM + atM),
    untilKm: toKm(passedM + untilM),
  }));
  return {
    code: 'hazard',
    hazardId: hazard.id,
    type: hazard.type,
    // A long zone is named for where the route meets it.
    place: (hazard.geometry.type !== 'Point' && nearestPlace({ lat, lng })?.name) || hazard.place,
    ...firstPass,
    laterPasses,
    lat,
    lng,
    geometry: hazard.geometry,
    approvedAt: hazard.reviewedAt,
  };
}

/** The warnings of a line in pieces. Their kilometres leave out what lies between the pieces. */
export async function hazardsAlongPieces(ctx, pieces) {
  const candidates = await findDangersIn(ctx.db, corridorBoxes(pieces.flat()));
  const warnings = new Map();
  let passedM = 0;
  for (const [index, piece] of pieces.entries()) {
    if (index > 0) passedM += pathLengthM(pieces[index - 1]);
    const unmet = candidates.filter(({ id }) => !warnings.has(id));
    for (const meeting of hazardsOnRoute(piece, unmet))
      warnings.set(meeting.hazard.id, toWarning(meeting, passedM));
  }
  return [...warnings.values()];
}

/** One warning for each approved pothole or accident-prone zone within 30 m of the line, in route order. */
export const hazardsAlong = (ctx, points) => hazardsAlongPieces(ctx, [points]);
