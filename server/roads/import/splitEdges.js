import { OPEN } from '../profile.js';
import { squeezeAt, stepM } from '../units.js';
import { Column, createColumns, finishColumns } from './Column.js';

// Keeps the work of finding a place on one edge small.
const MAX_EDGE_SEGMENTS = 48;
const [SHARED, BLOCKED] = [1, 2];

function eachOpenWay({ wayFlags, wayStart }, visit) {
  for (let way = 0; way < wayFlags.length; way++) {
    if (wayFlags[way] & OPEN) visit(wayStart[way], wayStart[way + 1] - 1, way);
  }
}

/**
 * For each point, the first one with the same coordinates, and what is known of that spot. Ways meet by
 * position, because node ids mean nothing across extracts.
 */
function findSpots(ways) {
  const { lat, lng, blocked } = ways;
  const bits = Math.ceil(Math.log2(lat.length * 1.5));
  const slots = new Int32Array(2 ** bits).fill(-1);
  const spotOf = new Uint32Array(lat.length);
  const traits = new Uint8Array(lat.length);
  eachOpenWay(ways, (first, last) => {
    for (let point = first; point <= last; point++) {
      const mixed = Math.imul(lat[point], 0x9e3779b1) ^ lng[point];
      let slot = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> (32 - bits);
      let spot = slots[slot];
      while (spot !== -1 && (lat[spot] !== lat[point] || lng[spot] !== lng[point])) {
        slot = (slot + 1) & (slots.length - 1);
        spot = slots[slot];
      }
      if (spot === -1) slots[slot] = spot = point;
      else traits[spot] |= SHARED;
      if (blocked[point]) traits[spot] |= BLOCKED;
      spotOf[point] = spot;
    }
  });
  return { spotOf, traits };
}

/** Cuts the open ways into edges between vertices. An edge has the points from `edgeFirst` to `edgeLast`. */
export function splitEdges(ways) {
  const { spotOf, traits } = findSpots(ways);
  const vertexAt = new Int32Array(spotOf.length).fill(-1);
  const columns = createColumns({
    vertexLat: Int32Array,
    vertexLng: Int32Array,
    edgeFrom: Int32Array,
    edgeTo: Int32Array,
    edgeFirst: Int32Array,
    edgeLast: Int32Array,
    edgeWay: Int32Array,
    edgeLengthM: Float32Array,
  });
  // For each vertex, a linked list of the one-segment edges of which it is the lower end.
  const [newestSegment, earlierSegment] = [new Column(Int32Array), new Column(Int32Array)];

  // Each side of a barrier gets its own vertex, so nothing leads through.
  function vertexFor(point) {
    const spot = spotOf[point];
    if (vertexAt[spot] === -1 || traits[spot] & BLOCKED) {
      vertexAt[spot] = columns.vertexLat.length;
      columns.vertexLat.push(ways.lat[point]);
      columns.vertexLng.push(ways.lng[point]);
      newestSegment.push(-1);
    }
    return vertexAt[spot];
  }

  // A road that is mapped twice shares every point with its twin, so both fall into one-segment edges.
  function hasSegment(from, to) {
    let edge = newestSegment.values[Math.min(from, to)];
    while (edge !== -1 && columns.edgeFrom.values[edge] + columns.edgeTo.values[edge] !== from + to) {
      edge = earlierSegment.values[edge];
    }
    return edge !== -1;
  }

  function addEdge(way, first, last, lengthM) {
    const [from, to] = [vertexFor(first), vertexFor(last)];
    const isSegment = last === first + 1;
    if (lengthM === 0 || (isSegment && hasSegment(from, to))) return;
    earlierSegment.push(newestSegment.values[Math.min(from, to)]);
    if (isSegment) newestSegment.values[Math.min(from, to)] = columns.edgeFrom.length;
    columns.edgeFrom.push(from);
    columns.edgeTo.push(to);
    columns.edgeFirst.push(first);
    columns.edgeLast.push(last);
    columns.edgeWay.push(way);
    columns.edgeLengthM.push(lengthM);
  }

  eachOpenWay(ways, (first, last, way) => {
    for (let start = first, point = first; start < last; start = point) {
      const squeeze = squeezeAt(ways.lat[start]);
      let lengthM = 0;
      do lengthM += stepM(ways, ++point, squeeze);
      while (point < last && !traits[spotOf[point]] && point - start < MAX_EDGE_SEGMENTS);
      addEdge(way, start, point, lengthM);
    }
  });
  return finishColumns(columns);
}
