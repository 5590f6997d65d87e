import Flatbush from 'flatbush';
import { HAZARD_REACH_M } from '../constants/hazards.js';
import { METRES_PER_DEGREE, squeezeAt } from './geo.js';
import { boundsOf, chainsOf, toPoint } from './geometry.js';
import { isInsideRings } from './rings.js';
import { measureRoute, pointAt } from './routeMeasure.js';

// A millimetre more, so that rounding cannot drop a hazard at exactly the limit.
const REACH_DEGREES = (HAZARD_REACH_M + 0.001) / METRES_PER_DEGREE;
const SHORTEST_CORRIDOR_BOX_M = 1000;
const MOST_CORRIDOR_BOXES = 1000;
const SAME_PASS_M = 100;

const measure = (points) => measureRoute(points.length > 1 ? points : [points[0], points[0]]);
const flooredSqueezeAt = (lat) => Math.max(0.01, squeezeAt(lat));

function padded(west, south, east, north) {
  const across = REACH_DEGREES / flooredSqueezeAt(Math.max(north, -south) + REACH_DEGREES);
  return [west - across, south - REACH_DEGREES, east + across, north + REACH_DEGREES];
}

/** Boxes `[west, south, east, north]` that between them hold everything within reach of a route. */
export function corridorBoxes(points) {
  if (points.length === 0) return [];
  const route = measure(points);
  const stepM = Math.max(SHORTEST_CORRIDOR_BOX_M, route.lengthM / MOST_CORRIDOR_BOXES);
  const boxes = [];
  for (let fromM = 0, next = 0; fromM <= route.lengthM; fromM += stepM) {
    const stretch = [pointAt(route, fromM), pointAt(route, fromM + stepM)];
    while (route.alongM[next] <= fromM + stepM) stretch.push(route.points[next++]);
    boxes.push(padded(...boundsOf(stretch)));
  }
  return boxes;
}

// Each of the next three gives the range of `t` for which a moving point is inside a shape, or null.

function withinDisc(x, y, dx, dy) {
  const speedSquared = dx * dx + dy * dy;
  const nearestT = speedSquared && -(x * dx + y * dy) / speedSquared;
  const spare = REACH_DEGREES ** 2 - (x + nearestT * dx) ** 2 - (y + nearestT * dy) ** 2;
  if (spare < 0) return null;
  const half = speedSquared ? Math.sqrt(spare / speedSquared) : Infinity;
  return [nearestT - half, nearestT + half];
}

function withinBand(start, change, low, high) {
  if (change === 0) return start >= low && start <= high ? [-Infinity, Infinity] : null;
  const ends = [(low - start) / change, (high - start) / change];
  return change > 0 ? ends : ends.reverse();
}

function besideEdge(x, y, dx, dy, edgeX, edgeY) {
  const length = Math.hypot(edgeX, edgeY);
  const [ux, uy] = [edgeX / length, edgeY / length];
  const along = withinBand(x * ux + y * uy, dx * ux + dy * uy, 0, length);
  const across = withinBand(x * uy - y * ux, dx * uy - dy * ux, -REACH_DEGREES, REACH_DEGREES);
  const both = along && across && [Math.max(along[0], across[0]), Math.min(along[1], across[1])];
  return both && both[0] <= both[1] ? both : null;
}

/** The shares of the segment `from`-`to` between which it is within reach of the edge `a`-`b`, or null. */
function shareWithinReach(from, to, a, b) {
  const squeeze = flooredSqueezeAt((a[1] + b[1]) / 2);
  const [x, y] = [(from.lng - a[0]) * squeeze, from.lat - a[1]];
  const [dx, dy] = [(to.lng - from.lng) * squeeze, to.lat - from.lat];
  const [edgeX, edgeY] = [(b[0] - a[0]) * squeeze, b[1] - a[1]];
  const ranges = [withinDisc(x, y, dx, dy)];
  if (edgeX || edgeY)
    ranges.push(withinDisc(x - edgeX, y - edgeY, dx, dy), besideEdge(x, y, dx, dy, edgeX, edgeY));
  let [enters, leaves] = [Infinity, -Infinity];
  for (const range of ranges) {
    if (range) [enters, leaves] = [Math.min(enters, range[0]), Math.max(leaves, range[1])];
  }
  return enters <= 1 && leaves >= 0 ? [Math.max(0, enters), Math.min(1, leaves)] : null;
}

function stretchesNearEdges({ points, alongM }, segments, geometry) {
  const stretches = [];
  for (const chain of chainsOf(geometry)) {
    for (let i = Math.min(1, chain.length - 1); i < chain.length; i++) {
      const [a, b] = [chain[Math.max(0, i - 1)], chain[i]];
      const box = padded(
        Math.min(a[0], b[0]),
        Math.min(a[1], b[1]),
        Math.max(a[0], b[0]),
        Math.max(a[1], b[1]),
      );
      for (const index of segments.search(...box)) {
        const shares = shareWithinReach(points[index], points[index + 1], a, b);
        if (!shares) continue;
        const [atM, untilM] = shares.map((share) => alongM[index] * (1 - share) + alongM[index + 1] * share);
        stretches.push({ atM, untilM });
      }
    }
  }
  return stretches;
}

/** Makes one of each run of stretches, which are in route order, whose gaps `isBridged`. */
function joinStretches(stretches, isBridged) {
  const joined = [];
  for (const { atM, untilM } of stretches) {
    const last = joined.at(-1);
    if (last && (atM <= last.untilM || isBridged(last.untilM, atM)))
      last.untilM = Math.max(last.untilM, untilM);
    else joined.push({ atM, untilM });
  }
  return joined;
}

/** Each stretch of the route that is within reach of a geometry, in route order. */
function stretchesWithinReach(route, segments, geometry) {
  const isInside = (atM) =>
    geometry.type === 'Polygon' && isInsideRings(pointAt(route, atM), geometry.coordinates);
  // Between two stretches near its edges, a route is wholly inside a polygon or wholly outside.
  const endsInside = [0, route.lengthM].filter(isInside).map((atM) => ({ atM, untilM: atM }));
  const stretches = stretchesNearEdges(route, segments, geometry).concat(endsInside);
  stretches.sort((a, b) => a.atM - b.atM);
  return joinStretches(stretches, (fromM, toM) => isInside((fromM + toM) / 2));
}

function indexSegments(points) {
  const segments = new Flatbush(points.length - 1);
  for (let i = 1; i < points.length; i++) {
    const a = points[i - 1];
    const b = points[i];
    segments.add(
      Math.min(a.lng, b.lng),
      Math.min(a.lat, b.lat),
      Math.max(a.lng, b.lng),
      Math.max(a.lat, b.lat),
    );
  }
  segments.finish();
  return segments;
}

/**
 * The 30 m check. Of `hazards`, each with a `type` and a GeoJSON `geometry`, gives those that the route meets,
 * once each and in route order, as `{hazard, atM, untilM, lat, lng}` for its first stretch within reach, with
 * the `later` ones. The position is a point's own, or where the route reaches a line or area. A route of one
 * point checks that point.
 */
export function hazardsOnRoute(points, hazards) {
  if (points.length === 0 || hazards.length === 0) return [];
  const route = measure(points);
  const segments = indexSegments(route.points);
  const met = [];
  for (const hazard of hazards) {
    const { type, geometry } = hazard;
    const [first, ...later] = type === 'safe_path' ? [] : stretchesWithinReach(route, segments, geometry);
    if (!first) continue;
    const position = geometry.type === 'Point' ? toPoint(geometry.coordinates) : pointAt(route, first.atM);
    met.push({ hazard, ...first, ...position, later });
  }
  return met.sort((a, b) => a.atM - b.atM);
}

/** Each time that a rider comes by a hazard of `hazardsOnRoute`. Weaving along its edge is one pass. */
export const passesOf = (meeting) =>
  joinStretches([meeting, ...meeting.later], (fromM, toM) => toM - fromM <= SAME_PASS_M);
