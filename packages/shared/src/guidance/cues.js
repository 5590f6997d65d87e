import { placeCheckpoints } from '../briefing/checkpoints.js';
import { hazardsOnRoute } from '../calc/hazardsOnRoute.js';
import { segmentAt } from '../calc/routeMeasure.js';
import { findTurns } from '../calc/turns.js';

/** How far ahead each kind of cue is announced. */
export const LEAD_M = { turn: 50, hazard: 150, checkpoint: 200 };

const PIECE_M = 500;
const SAME_PASS_M = 100;

// A warning tells only of a route's first pass, so the route is checked again piece by piece.
function hazardPasses(route, warnings) {
  const passes = [];
  const latest = new Map();
  for (let first = 0, last; first < route.points.length - 1; first = last) {
    const startM = route.alongM[first];
    last = segmentAt(route, startM + PIECE_M) + 1;
    for (const { hazard, atM, untilM } of hazardsOnRoute(route.points.slice(first, last + 1), warnings)) {
      if (!(startM + atM - latest.get(hazard)?.untilM <= SAME_PASS_M)) {
        latest.set(hazard, { kind: 'hazard', atM: startM + atM, type: hazard.type, place: hazard.place });
        passes.push(latest.get(hazard));
      }
      latest.get(hazard).untilM = startM + untilM;
    }
  }
  return passes;
}

/** Everything to announce along a measured route, in order. Without `turns`, they come from its shape. */
export function listCues(route, { turns, warnings, checkpoints }) {
  const hazards = (warnings ?? []).filter(({ code }) => code === 'hazard');
  return [
    ...(turns ?? findTurns(route)).map(({ atM, direction, street }) => ({
      kind: 'turn',
      atM,
      direction,
      street,
    })),
    ...hazardPasses(route, hazards),
    ...placeCheckpoints(route, checkpoints ?? [])
      .filter(({ atM }) => atM !== null)
      .map(({ atM, name }) => ({ kind: 'checkpoint', atM, name })),
  ].sort((a, b) => a.atM - b.atM);
}
