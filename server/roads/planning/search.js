import FlatQueue from 'flatqueue';
import { BACKWARD, BEST_RATE, FORWARD } from '../profile.js';
import { METRES_PER_UNIT, squeezeAt } from '../units.js';

const [FAVOURED, RIDDEN] = [1, 2];
const RIDDEN_FACTOR = 5;
// The search assumes that the way ahead is quiet streets, less what cycleways might save, up to this much.
const MAX_SAVING = 600;
const SEED = -1;

/**
 * A* over the graph. Its arrays are as long as the graph but are never cleared, so that a search costs only
 * what it visits.
 */
export function createSearch(graph, kinds) {
  const rates = Float64Array.from(kinds, ({ rate }) => rate);
  const { arcStart, arcTo, arcEdge, vertexLat, vertexLng, vertexDegree } = graph;
  const { edgeFrom, edgeTo, edgeLengthM, edgeKind } = graph;
  const costs = new Float32Array(vertexLat.length);
  const cameBy = new Int32Array(vertexLat.length);
  const states = new Uint32Array(vertexLat.length);
  const marks = new Uint8Array(edgeFrom.length);
  // Each arc is queued at most once. Memory that is never written costs nothing.
  const queue = new FlatQueue(arcTo.length + 2, Float64Array, Int32Array);
  const ridden = [];
  let favoured = [];
  let round = 0;
  let stepsLeft = 0;
  let haste = 1;

  function rateOf(edge) {
    const rate = marks[edge] & FAVOURED ? BEST_RATE : rates[edgeKind[edge]];
    return marks[edge] & RIDDEN ? rate * RIDDEN_FACTOR : rate;
  }

  function costOf({ edge, fromM, toM }) {
    const isOpen = fromM === toM || graph.wayFlags[graph.edgeWay[edge]] & (fromM < toM ? FORWARD : BACKWARD);
    return isOpen ? Math.abs(toM - fromM) * rateOf(edge) : Infinity;
  }

  /** The open spans between a position and the ends of its edge, cheapest first. */
  function linksOf({ edge, atM }, isLeaving) {
    return [
      [edgeFrom[edge], 0],
      [edgeTo[edge], edgeLengthM[edge]],
    ]
      .map(([vertex, endM]) => {
        const span = isLeaving ? { edge, fromM: atM, toM: endM } : { edge, fromM: endM, toM: atM };
        return { vertex, span, cost: costOf(span) };
      })
      .filter(({ cost }) => cost < Infinity)
      .sort((a, b) => a.cost - b.cost);
  }

  function estimate(vertex, { lat, lng, squeeze, radiusM, lastCost }) {
    const north = vertexLat[vertex] - lat;
    const east = (vertexLng[vertex] - lng) * squeeze;
    const awayM = Math.max(0, Math.sqrt(north * north + east * east) * METRES_PER_UNIT - radiusM);
    return haste * Math.max(awayM * BEST_RATE, awayM - MAX_SAVING) + lastCost;
  }

  /** A circle around the vertices by which the goal can be reached. */
  function goalOf(arrivals) {
    const [one, other] = [arrivals[0].vertex, arrivals.at(-1).vertex];
    const lat = (vertexLat[one] + vertexLat[other]) / 2;
    const lng = (vertexLng[one] + vertexLng[other]) / 2;
    const radiusM = Math.hypot(vertexLat[one] - lat, vertexLng[one] - lng) * METRES_PER_UNIT;
    return { lat, lng, squeeze: squeezeAt(lat), radiusM, lastCost: arrivals[0].cost };
  }

  function explore(departures, arrivals, costToBeat) {
    const goal = goalOf(arrivals);
    const [nearEnd, farEnd] = [arrivals[0], arrivals.at(-1)];
    const reached = (round += 2);
    const settled = reached + 1;
    let best = null;
    queue.clear();
    for (const { vertex, cost } of departures.toReversed()) {
      states[vertex] = reached;
      costs[vertex] = cost;
      cameBy[vertex] = SEED;
      queue.push(vertex, cost + estimate(vertex, goal));
    }
    while (queue.length > 0 && queue.peekValue() < costToBeat && stepsLeft > 0) {
      const vertex = queue.pop();
      if (states[vertex] === settled) continue;
      states[vertex] = settled;
      stepsLeft--;
      const arrival = vertex === nearEnd.vertex ? nearEnd : vertex === farEnd.vertex ? farEnd : null;
      if (arrival && costs[vertex] + arrival.cost < costToBeat) {
        costToBeat = costs[vertex] + arrival.cost;
        best = arrival;
      }
      for (let arc = arcStart[vertex]; arc < arcStart[vertex + 1]; arc++) {
        const next = arcTo[arc];
        if (states[next] === settled) continue;
        const isDeadEnd = vertexDegree[next] === 1 && next !== nearEnd.vertex && next !== farEnd.vertex;
        if (isDeadEnd) continue;
        const edge = arcEdge[arc] >> 1;
        const cost = costs[vertex] + edgeLengthM[edge] * rateOf(edge);
        if (states[next] === reached && cost >= costs[next]) continue;
        states[next] = reached;
        costs[next] = cost;
        cameBy[next] = arcEdge[arc];
        queue.push(next, cost + estimate(next, goal));
      }
    }
    return best;
  }

  function traceBack(departures, arrival) {
    const path = [arrival.span];
    let { vertex } = arrival;
    while (cameBy[vertex] !== SEED) {
      const edge = cameBy[vertex] >> 1;
      const isBackward = cameBy[vertex] & 1;
      path.push({ edge, fromM: isBackward ? edgeLengthM[edge] : 0, toM: isBackward ? 0 : edgeLengthM[edge] });
      vertex = isBackward ? edgeTo[edge] : edgeFrom[edge];
    }
    path.push(departures.find((departure) => departure.vertex === vertex).span);
    return path.reverse();
  }

  function forgetRidden() {
    for (const edge of ridden.splice(0)) marks[edge] &= ~RIDDEN;
  }

  return {
    /**
     * Starts one request, which may visit `maxSteps` vertices over all its searches. With a `costLeeway` above 1
     * they visit fewer, and a path may cost up to that many times the cheapest.
     */
    begin(favouredEdges, maxSteps, costLeeway = 1) {
      forgetRidden();
      for (const edge of favoured) marks[edge] = 0;
      for (const edge of favouredEdges) marks[edge] = FAVOURED;
      favoured = favouredEdges;
      stepsLeft = maxSteps;
      haste = costLeeway;
    },
    /** The cheapest path between two positions, or null when there is none or the steps have run out. */
    findPath(from, to) {
      const direct = { edge: from.edge, fromM: from.atM, toM: to.atM };
      const directCost = from.edge === to.edge ? costOf(direct) : Infinity;
      const departures = linksOf(from, true);
      const arrival = explore(departures, linksOf(to, false), directCost);
      if (!arrival && directCost === Infinity) return null;
      return (arrival ? traceBack(departures, arrival) : [direct]).filter((span) => span.fromM !== span.toM);
    },
    /** Makes later searches shun the edges of a path. */
    markRidden(path) {
      for (const { edge } of path) {
        marks[edge] |= RIDDEN;
        ridden.push(edge);
      }
    },
    forgetRidden,
  };
}
