import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { headingDeg } from '@cyclist-safety/shared/calc/turns';
import { LOOP_TOLERANCE } from '@cyclist-safety/shared/constants/planner';
import FlatQueue from 'flatqueue';
import { METRES_PER_UNIT, UNITS_PER_DEGREE } from '../units.js';
import { lengthOfPathM, nearestOnEdge, storedPoint, withoutSpurs } from './graph.js';

const FULL_TURN = 2 * Math.PI;
// Multiples of these spread evenly between 0 and 1, however many are taken.
const [GOLDEN_STEP, SILVER_STEP] = [(3 - Math.sqrt(5)) / 2, Math.SQRT2 - 1];
const ROAD_M_PER_STRAIGHT_M = 1.5;
const SIZES_PER_RING = 4;
const CLOSE_ENOUGH = 0.03;
// How wide a ring is for its reach. Narrow ones fit a coast or a valley.
const RING_WIDTHS = [1, 1, 1, 0.5, 1, 1.6, 0.25];
const EDGES_PER_STOP = 4;
const MAX_VERTICES_REACHED = 100_000;
const MAX_WINDING_STOPS = 32;

function rideThrough({ search, start }, stops) {
  const legs = [];
  search.forgetRidden();
  for (const [index, to] of [...stops, start].entries()) {
    const leg = search.findPath(stops[index - 1] ?? start, to);
    if (!leg) return [];
    search.markRidden(leg);
    legs.push(leg);
  }
  return legs.flat();
}

/** Three points of an oval that passes through `origin` and reaches twice `radiusM` from it. */
function ringPoints(origin, heading, width, radiusM) {
  return [0.25, 0.5, 0.75].map((share) => {
    const aheadM = radiusM * (1 - Math.cos(share * FULL_TURN));
    // Anticlockwise, which in left-hand traffic makes most turns without crossing the road.
    const rightM = radiusM * width * Math.sin(share * FULL_TURN);
    const [sin, cos] = [Math.sin(heading), Math.cos(heading)];
    return offsetPoint(origin, aheadM * sin + rightM * cos, aheadM * cos - rightM * sin);
  });
}

function stopNear({ graph, kinds, start, targetM }, point) {
  const edges = graph.index.neighbors(
    point.lng * UNITS_PER_DEGREE,
    point.lat * UNITS_PER_DEGREE,
    EDGES_PER_STOP,
    (2 * targetM) / METRES_PER_UNIT,
    (edge) => graph.edgeNetwork[edge] === graph.edgeNetwork[start.edge],
  );
  return nearestOnEdge(
    graph,
    edges.find((edge) => !kinds[graph.edgeKind[edge]].isMain) ?? edges[0] ?? start.edge,
    point,
  );
}

/** Gives `loopsAlongRing(ring)`: loops along the ring of that number, each sized by how the last ones came out. */
export function createRings(plan) {
  const { origin, targetM, variant } = plan;
  // Roads wind about as much on one heading as on another.
  const fittingRadiiM = new Map();

  return function* loopsAlongRing(ring) {
    const heading = ring * GOLDEN_STEP * FULL_TURN + variant;
    const width = RING_WIDTHS[ring % RING_WIDTHS.length];
    const straightRadii = 4 * Math.hypot(1, width);
    let radiusM = fittingRadiiM.get(width) ?? targetM / (straightRadii * ROAD_M_PER_STRAIGHT_M);
    let [tooSmallM, tooLargeM] = [0, targetM / 2];
    for (let attempt = 0; attempt < SIZES_PER_RING; attempt++) {
      const stops = ringPoints(origin, heading, width, radiusM).map((point) => stopNear(plan, point));
      const path = withoutSpurs(rideThrough(plan, stops));
      yield path;
      const growth = targetM / lengthOfPathM(path);
      if (Math.abs(growth - 1) <= LOOP_TOLERANCE) fittingRadiiM.set(width, radiusM * growth);
      if (Math.abs(growth - 1) <= CLOSE_ENOUGH) return;
      if (growth > 1) tooSmallM = radiusM;
      else tooLargeM = radiusM;
      radiusM *= Math.min(1.6, Math.max(0.5, growth));
      if (radiusM <= tooSmallM || radiusM >= tooLargeM) radiusM = (tooSmallM + tooLargeM) / 2;
    }
  };
}

/** A position at each vertex that lies within half the loop's length by road, nearest first. */
export function stopsWithinReach({ graph, start, targetM }) {
  const { arcStart, arcTo, arcEdge, edgeLengthM } = graph;
  const stops = new Map();
  const queue = new FlatQueue();
  queue.push([graph.edgeTo[start.edge], start.edge * 2], 0);
  while (queue.peekValue() <= targetM / 2 && stops.size < MAX_VERTICES_REACHED) {
    const awayM = queue.peekValue();
    const [vertex, cameBy] = queue.pop();
    if (stops.has(vertex)) continue;
    stops.set(vertex, { edge: cameBy >> 1, atM: cameBy & 1 ? 0 : edgeLengthM[cameBy >> 1] });
    for (let arc = arcStart[vertex]; arc < arcStart[vertex + 1]; arc++) {
      queue.push([arcTo[arc], arcEdge[arc]], awayM + edgeLengthM[arcEdge[arc] >> 1]);
    }
  }
  return [...stops.values()];
}

const pickStop = ({ variant }, stops, number, step) =>
  stops[Math.floor((((number + 1) * step + variant / Math.PI) % 1) * stops.length)];

/** Loops through the pair of `stops` numbered `pair`. Where roads are few, a spur may make up the distance. */
export function* loopsThroughStops(plan, stops, pair) {
  const [one, other] = [GOLDEN_STEP, SILVER_STEP].map((step) => pickStop(plan, stops, pair, step));
  for (const via of [[one], [one, other]]) {
    const path = rideThrough(plan, via);
    yield* [withoutSpurs(path), path];
  }
}

/** Anticlockwise around their middle from the start, so that a loop through them seldom crosses itself. */
function inRidingOrder({ graph, origin }, stops) {
  const pointOf = ({ edge }) => storedPoint(graph, graph.edgeFirst[edge]);
  const meanOf = (axis) => stops.reduce((sum, stop) => sum + pointOf(stop)[axis], 0) / stops.length;
  const middle = { lat: meanOf('lat'), lng: meanOf('lng') };
  const sweepDeg = (stop) => (headingDeg(middle, origin) - headingDeg(middle, pointOf(stop)) + 360) % 360;
  return stops.toSorted((a, b) => sweepDeg(a) - sweepDeg(b));
}

/** Loops that wind through more and more of `stops` until one is long enough. Each `winding` takes others. */
export function* windingLoops(plan, stops, winding) {
  const via = [];
  while (via.length < MAX_WINDING_STOPS) {
    via.push(pickStop(plan, stops, winding * MAX_WINDING_STOPS + via.length, GOLDEN_STEP));
    const path = withoutSpurs(rideThrough(plan, inRidingOrder(plan, via)));
    yield path;
    if (lengthOfPathM(path) > plan.targetM) return;
  }
}
