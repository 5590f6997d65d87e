import { RADIANS_PER_DEGREE } from '@cyclist-safety/shared/calc/geo';
import { headingChangeDeg } from '@cyclist-safety/shared/calc/turns';
import Flatbush from 'flatbush';
import { METRES_PER_UNIT, squeezeAt, stepM, UNITS_PER_DEGREE } from '../units.js';

// A position is `{edge, atM}`. A span is `{edge, fromM, toM}`, and a path is a list of spans.

// Finer than a polyline can tell.
const AT_VERTEX_M = 0.5;
const ALONG_WITHIN_M = 25;
const ALONG_WITHIN_DEG = 35;

export const openGraph = (arrays) => ({ ...arrays, index: Flatbush.from(arrays.edgeIndex.buffer) });

export const storedPoint = ({ lat, lng }, point) => ({
  lat: lat[point] / UNITS_PER_DEGREE,
  lng: lng[point] / UNITS_PER_DEGREE,
});

/** The edges that may touch `[west, south, east, north]`. */
export const edgesIn = (graph, bbox) =>
  graph.index.search(...bbox.map((degrees) => degrees * UNITS_PER_DEGREE));

/** The position on an edge nearest to `point`, with `offM` from it and the road's `headingDeg` there. */
export function nearestOnEdge(graph, edge, point) {
  const { lat, lng, edgeFirst, edgeLast, edgeLengthM } = graph;
  const squeeze = squeezeAt(lat[edgeFirst[edge]]);
  const nearest = { edge, atM: 0, offM: Infinity, headingDeg: 0 };
  for (let at = edgeFirst[edge], doneM = 0; at < edgeLast[edge]; at++) {
    const east = (lng[at + 1] - lng[at]) * squeeze;
    const north = lat[at + 1] - lat[at];
    const toEast = (point.lng * UNITS_PER_DEGREE - lng[at]) * squeeze;
    const toNorth = point.lat * UNITS_PER_DEGREE - lat[at];
    const share = Math.min(1, Math.max(0, (toEast * east + toNorth * north) / (east ** 2 + north ** 2)));
    const offM = Math.sqrt((toEast - share * east) ** 2 + (toNorth - share * north) ** 2) * METRES_PER_UNIT;
    const lengthM = stepM(graph, at + 1, squeeze);
    if (offM < nearest.offM) {
      nearest.offM = offM;
      nearest.atM = doneM + share * lengthM;
      nearest.headingDeg = Math.atan2(east, north) / RADIANS_PER_DEGREE;
    }
    doneM += lengthM;
  }
  if (nearest.atM < AT_VERTEX_M) nearest.atM = 0;
  else if (nearest.atM > edgeLengthM[edge] - AT_VERTEX_M) nearest.atM = edgeLengthM[edge];
  return nearest;
}

/** The edges that may come within `radiusM` of a point. */
export function edgesAround(graph, point, radiusM) {
  const [x, y] = [point.lng * UNITS_PER_DEGREE, point.lat * UNITS_PER_DEGREE];
  const high = radiusM / METRES_PER_UNIT;
  const wide = high / squeezeAt(y);
  return graph.index.search(x - wide, y - high, x + wide, y + high);
}

/** The nearest position of each edge within `radiusM`, nearest first. */
export const positionsNear = (graph, point, radiusM) =>
  edgesAround(graph, point, radiusM)
    .map((edge) => nearestOnEdge(graph, edge, point))
    .filter(({ offM }) => offM <= radiusM)
    .sort((a, b) => a.offM - b.offM);

/** The edge that a line follows where it passes `point` on `headingDeg`, if any. One that it crosses is none. */
export function edgeAlong(graph, point, headingDeg) {
  return positionsNear(graph, point, ALONG_WITHIN_M).find((position) => {
    const apartDeg = Math.abs(headingChangeDeg(position.headingDeg, headingDeg));
    return Math.min(apartDeg, 180 - apartDeg) <= ALONG_WITHIN_DEG;
  })?.edge;
}

function pointsOfSpan(graph, { edge, fromM, toM }) {
  const [first, last] = [graph.edgeFirst[edge], graph.edgeLast[edge]];
  const [lowM, highM] = [Math.min(fromM, toM), Math.max(fromM, toM)];
  const squeeze = squeezeAt(graph.lat[first]);
  const points = [];
  for (let at = first + 1, startM = 0; at <= last && startM < highM; at++) {
    const endM = at === last ? graph.edgeLengthM[edge] : startM + stepM(graph, at, squeeze);
    const [from, to] = [storedPoint(graph, at - 1), storedPoint(graph, at)];
    const between = (atM) => ({
      lat: from.lat + ((to.lat - from.lat) * (atM - startM)) / (endM - startM),
      lng: from.lng + ((to.lng - from.lng) * (atM - startM)) / (endM - startM),
    });
    if (endM > lowM) {
      if (points.length === 0) points.push(between(lowM));
      points.push(endM <= highM ? to : between(highM));
    }
    startM = endM;
  }
  return fromM < toM ? points : points.reverse();
}

export const pointsOfPath = (graph, path) =>
  path.flatMap((span, index) => pointsOfSpan(graph, span).slice(index === 0 ? 0 : 1));

const lengthOfSpanM = ({ fromM, toM }) => Math.abs(toM - fromM);
export const lengthOfPathM = (path) => path.reduce((sum, span) => sum + lengthOfSpanM(span), 0);

/** The same path without the stretches that it rides out and straight back. */
export function withoutSpurs(path) {
  const kept = [];
  for (const span of path) {
    const last = kept.at(-1);
    const fromM = last?.edge === span.edge && last.toM === span.fromM ? kept.pop().fromM : span.fromM;
    if (fromM !== span.toM) kept.push({ edge: span.edge, fromM, toM: span.toM });
  }
  return kept;
}
