import { METRES_PER_DEGREE } from '../calc/geo.js';
import { nearestOnSegment } from '../calc/routeMeasure.js';
import { FARTHEST_CHECKPOINT_M } from '../constants/events.js';

const REACH_DEGREES = FARTHEST_CHECKPOINT_M / METRES_PER_DEGREE;
// The two carriageways of one road both pass a checkpoint; the next street does not.
const SAME_ROAD_M = 40;

/** How far along the route lies each of its passes by `point`. */
function passesBy(route, point) {
  const { points } = route;
  const near = [];
  for (let i = 0; i < points.length - 1; i++) {
    const first = points[i].lat - point.lat;
    const second = points[i + 1].lat - point.lat;
    if (Math.min(first, second) > REACH_DEGREES || Math.max(first, second) < -REACH_DEGREES) continue;
    const nearest = nearestOnSegment(route, i, point);
    if (nearest.offM <= FARTHEST_CHECKPOINT_M) near.push(nearest);
  }
  const widestM = near.reduce((least, { offM }) => Math.min(least, offM), Infinity) + SAME_ROAD_M;
  const passes = [];
  for (const each of near.filter(({ offM }) => offM <= widestM)) {
    const last = passes.at(-1);
    if (!last || each.atM - last.atM > 2 * widestM) passes.push(each);
    else if (each.offM < last.offM) passes[passes.length - 1] = each;
  }
  return passes.map((pass) => pass.atM);
}

/**
 * Gives each checkpoint its `atM` along a measured route, or null if it lies too far from it. Where the route
 * passes one twice, the order of the list decides which pass is meant.
 */
export function placeCheckpoints(route, checkpoints) {
  let previousM = -1;
  return checkpoints.map((checkpoint) => {
    const passes = passesBy(route, checkpoint);
    const atM = passes.find((each) => each > previousM) ?? passes[0] ?? null;
    previousM = atM === null ? previousM : atM + SAME_ROAD_M;
    return { ...checkpoint, atM };
  });
}
