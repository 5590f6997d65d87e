import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import FlatQueue from 'flatqueue';
import { METRES_PER_UNIT, UNITS_PER_DEGREE } from '../units.js';
import { lengthOfPathM, nearestOnEdge, withoutSpurs } from './graph.js';

const FULL_TURN = 2 * Math.PI;
// Multiples of these spread evenly between 0 and 1, however many are taken.
const [GOLDEN_STEP, SILVER_STEP] = [(3 - Math.sqrt(5)) / 2, Math.SQRT2 - 1];
const ROAD_M_PER_RADIUS_M = 7.5;
const SIZES_PER_RING = 4;
const CLOSE_ENOUGH = 0.03;
// How wide a ring is for its reach. Narrow ones fit a coast or a valley.
const RING_WIDTHS = [1, 1, 1, 0.5, 1, 1.6, 0.25];
const EDGES_PER_STOP = 4;
const MAX_VERTICES_REACHED = 100_000;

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

/** Loops along the ring numbered `ring`, each sized by how the last ones came out. */
export function* loopsAlongRing(plan, ring) {
  const { origin, targetM, variant } = plan;
  const heading = ring * GOLDEN_STEP * FULL_TURN + variant;
  let radiusM = targetM / ROAD_M_PER_RADIUS_M;
  let [tooSmallM, tooLargeM] = [0, targetM / 2];
  for (let attempt = 0; attempt < SIZES_PER_RING; attempt++) {
    const points = ringPoints(origin, heading, RING_WIDTHS[ring % RING_WIDTHS.length], radiusM);
    const stops = points.map((point) => stopNear(plan, point));
    const path = withoutSpurs(rideThrough(plan, stops));
    yield path;
    const growth = targetM / lengthOfPathM(path);
    if (Math.abs(growth - 1) <= CLOSE_ENOUGH) return;
    if (growth > 1) tooSmallM = radiusM;
    else tooLargeM = radiusM;
    radiusM *= Math.min(1.6, Math.max(0.5, growth));
    if (radiusM <= tooSmallM || radiusM >= tooLargeM) radiusM = (tooSmallM + tooLargeM) / 2;
  }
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

/** Loops through the pair of `stops` numbered `pair`. Where roads are few, a spur may make up the distance. */
export function* loopsThroughStops(plan, stops, pair) {
  const [one, other] = [GOLDEN_STEP, SILVER_STEP].map(
    (step) => stops[Math.floor((((pair + 1) * step + plan.variant / Math.PI) % 1) * stops.length)],
  );
  for (const via of [[one], [one, other]]) {
    const path = rideThrough(plan, via);
    yield* [withoutSpurs(path), path];
  }
}
