import Flatbush from 'flatbush';
import { haversineM, offsetPoint } from '../calc/geo.js';
import { boundsOf } from '../calc/geometry.js';
import { nearestOnSegment } from '../calc/routeMeasure.js';
import { headingChangeDeg, headingDeg } from '../calc/turns.js';

const ON_ROUTE_M = 45;
const REJOIN_M = 30;
const HEADING_OVER_M = 20;
const [ALIGNED_DEG, OPPOSED_DEG] = [50, 120];
// A road can wind this much farther than the straight line between two fixes.
const [WINDING, SLACK_M] = [1.5, 80];
const CONFIRM_JUMP_M = 10;
// The nearest box does not always hold the nearest segment.
const NEAREST_BOXES = 16;

// Each is weighed as so many metres away from the line.
const OPPOSED_COST = 70;
const JUMP_COST = 50;
const HALF_JUMP_COST_AT_M = 80;

export function indexRoute(route) {
  const { points } = route;
  const segments = new Flatbush(points.length - 1);
  for (let i = 1; i < points.length; i++) segments.add(...boundsOf([points[i - 1], points[i]]));
  segments.finish();
  return { ...route, segments };
}

export const distanceToRouteM = (route, point) =>
  Math.min(
    ...route.segments
      .neighbors(point.lng, point.lat, NEAREST_BOXES)
      .map((index) => nearestOnSegment(route, index, point).offM),
  );

/** `seenAt` is where the rider was at `atM`, and `followedM` is how much of the route they really rode. */
export const NO_PROGRESS = { atM: 0, followedM: 0, seenAt: null, anchor: null, heading: null, jumpToM: null };

function turnWith({ anchor, heading }, point) {
  if (!anchor) return { anchor: point, heading };
  const hasMoved = haversineM(anchor, point) >= HEADING_OVER_M;
  return hasMoved ? { anchor: point, heading: headingDeg(anchor, point) } : { anchor, heading };
}

/** A route may pass one place many times. This is the pass that fits the rider's heading and progress best. */
function likeliestPass(route, point, heading, expectedM) {
  const box = boundsOf([-ON_ROUTE_M, ON_ROUTE_M].map((by) => offsetPoint(point, by, by)));
  let best = null;
  for (const index of route.segments.search(...box)) {
    const { atM, offM } = nearestOnSegment(route, index, point);
    if (offM > ON_ROUTE_M || route.alongM[index] === route.alongM[index + 1]) continue;
    const roadHeading = headingDeg(route.points[index], route.points[index + 1]);
    const apartDeg = heading === null ? 90 : Math.abs(headingChangeDeg(heading, roadHeading));
    const jumpM = Math.abs(atM - expectedM);
    const cost =
      offM +
      (JUMP_COST * jumpM) / (jumpM + HALF_JUMP_COST_AT_M) +
      (apartDeg > OPPOSED_DEG ? OPPOSED_COST : 0);
    if (!best || cost < best.cost) best = { atM, cost, follows: offM <= REJOIN_M && apartDeg <= ALIGNED_DEG };
  }
  return best;
}

/**
 * Moves `progress` to where `point` lies on the route, and tells in `isPlaced` whether it could. A rider who
 * `isAway`, or turns up at a distant part of it, is placed only after riding along it, not by crossing it.
 */
export function placeOnRoute(route, progress, point, isAway) {
  const next = { ...progress, ...turnWith(progress, point), jumpToM: null, isPlaced: false };
  const movedM = progress.seenAt ? haversineM(progress.seenAt, point) : 0;
  const pass = likeliestPass(route, point, next.heading, progress.atM + movedM);
  if (!pass) return next;

  const placed = { ...next, atM: pass.atM, seenAt: point, isPlaced: true };
  const [gainedM, reachM] = [pass.atM - progress.atM, movedM * WINDING + SLACK_M];
  if (!isAway && Math.abs(gainedM) <= reachM) return { ...placed, followedM: progress.followedM + gainedM };
  if (!pass.follows) return next;
  const sinceJumpM = progress.jumpToM === null ? -1 : pass.atM - progress.jumpToM;
  if (sinceJumpM < 0 || sinceJumpM > reachM + SLACK_M) return { ...next, jumpToM: pass.atM };
  return sinceJumpM >= CONFIRM_JUMP_M ? placed : { ...next, jumpToM: progress.jumpToM };
}
