import { measureRoute } from '@cyclist-safety/shared/calc/routeMeasure';
import { findTurns } from '@cyclist-safety/shared/calc/turns';
import { LOOP_TOLERANCE } from '@cyclist-safety/shared/constants/planner';
import { lengthOfPathM, pointsOfPath, positionsNear } from './graph.js';
import { createRings, loopsThroughStops, stopsWithinReach, windingLoops } from './loopCandidates.js';
import { noLoop, noRoads } from './refusals.js';

const START_RADII_M = [100, 1000];
const MAX_STARTS = 4;
const NEXT_START_FARTHER_M = 50;
const MAX_RINGS = 14;
const MAX_STOP_PAIRS = 60;
const MAX_WINDINGS = 4;
// Rounding to a polyline changes a length a little.
const MAX_ERROR = LOOP_TOLERANCE - 0.005;
// Riding out and back the same way repeats a half.
const MAX_REPEATED_SHARE = 0.4;
const [REPEAT_WEIGHT, MAIN_ROAD_WEIGHT] = [2, 1];
// Up one carriageway and back down the other repeats no road, but means turning across traffic.
const U_TURN_FLAW = 0.04;
const FLAW_ACCEPTED_PER_RING = 0.03;
const FLAW_ACCEPTED_AFTER_RINGS = MAX_RINGS * FLAW_ACCEPTED_PER_RING;

/** The metres of a path that go over road which it has already ridden. */
export function repeatedM(path) {
  const earlier = new Map();
  let total = 0;
  for (const { edge, fromM, toM } of path) {
    const [lowM, highM] = [Math.min(fromM, toM), Math.max(fromM, toM)];
    const [seenLowM, seenHighM] = earlier.get(edge) ?? [highM, lowM];
    total += Math.max(0, Math.min(highM, seenHighM) - Math.max(lowM, seenLowM));
    earlier.set(edge, [Math.min(lowM, seenLowM), Math.max(highM, seenHighM)]);
  }
  return total;
}

/** The nearest road first. A gated estate or a long one-way road may hold no loop, so a few others follow. */
function* startsNear(graph, { origin, targetM }) {
  const tried = [];
  let nearby;
  for (const radiusM of START_RADII_M) {
    nearby = positionsNear(graph, origin, radiusM);
    for (const position of nearby) {
      const network = graph.edgeNetwork[position.edge];
      const isLargeEnough = graph.networkLengthM[network] >= targetM / 2;
      const isNew = tried.every((each) => each.network !== network || position.offM > each.untilM);
      if (!isLargeEnough || !isNew || tried.length === MAX_STARTS) continue;
      tried.push({ network, untilM: position.offM + NEXT_START_FARTHER_M });
      yield position;
    }
  }
  if (nearby.length === 0) throw noRoads();
}

function measureLoop({ graph, kinds, targetM }, path) {
  const lengthM = lengthOfPathM(path);
  const repeated = repeatedM(path) / lengthM;
  const onMainRoads = lengthOfPathM(path.filter(({ edge }) => kinds[graph.edgeKind[edge]].isMain)) / lengthM;
  return {
    error: Math.abs(lengthM / targetM - 1),
    repeated,
    roadFlaw: repeated * REPEAT_WEIGHT + onMainRoads * MAIN_ROAD_WEIGHT,
  };
}

const countUTurns = (graph, path) =>
  findTurns(measureRoute(pointsOfPath(graph, path))).filter(({ direction }) => direction === 'u_turn').length;

function bestLoop(plan) {
  // A perfect loop has a flaw of 0.
  let best = { flaw: Infinity };

  /** Keeps `path` if it is the best so far. Tells whether its roads could win at the right length. */
  function consider(path) {
    const { error, repeated, roadFlaw } = measureLoop(plan, path);
    if (roadFlaw >= best.flaw) return false;
    if (error <= MAX_ERROR && repeated <= MAX_REPEATED_SHARE && error + roadFlaw < best.flaw) {
      const flaw = error + roadFlaw + countUTurns(plan.graph, path) * U_TURN_FLAW;
      if (flaw < best.flaw) best = { path, flaw };
    }
    return true;
  }

  // The longer the search has gone on, the more flawed a loop it settles for.
  const loopsAlongRing = createRings(plan);
  for (let ring = 0; ring < MAX_RINGS && best.flaw > ring * FLAW_ACCEPTED_PER_RING; ring++) {
    for (const path of loopsAlongRing(ring)) if (!consider(path)) break;
  }
  if (best.flaw <= FLAW_ACCEPTED_AFTER_RINGS) return best.path;

  // Rivers, railways and dead ends make places that are near on the map far by road, which defeats a ring.
  const stops = stopsWithinReach(plan);
  for (let pair = 0; pair < MAX_STOP_PAIRS && best.flaw > FLAW_ACCEPTED_AFTER_RINGS / 2; pair++) {
    for (const path of loopsThroughStops(plan, stops, pair)) consider(path);
  }

  // A small island or a town with no roads beyond it has no room for a ring of this length.
  for (let winding = 0; winding < MAX_WINDINGS && best.flaw > FLAW_ACCEPTED_AFTER_RINGS; winding++) {
    for (const path of windingLoops(plan, stops, winding)) consider(path);
  }
  return best.path;
}

/** A closed path of about `targetM` from a road near `origin`. Each `variant` tries other headings. */
export function findLoop(graph, search, request) {
  for (const start of startsNear(graph, request)) {
    const path = bestLoop({ graph, search, start, ...request });
    if (path) return path;
  }
  throw noLoop();
}
