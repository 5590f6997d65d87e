import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { pointAt } from '@cyclist-safety/shared/calc/routeMeasure';
import { findTurns, headingDeg } from '@cyclist-safety/shared/calc/turns';
import { nameOfWay } from '../import/wayTable.js';
import { KINDS } from '../profile.js';
import { edgeAlong, edgesAround, storedPoint } from './graph.js';

const JUNCTION_TURN_DEG = 30;
const JUNCTION_WITHIN_M = 25;
const STREET_PROBES_M = [30, 15];
const HEADING_OVER_M = 10;
const SAMPLE_M = 50;
const STRETCH_GAP_M = 100;
const SHORTEST_STRETCH_M = 150;

/** The edge that a measured route follows at `atM`, if any. */
export function edgeAt(graph, route, atM) {
  const heading = headingDeg(pointAt(route, atM - HEADING_OVER_M), pointAt(route, atM + HEADING_OVER_M));
  return edgeAlong(graph, pointAt(route, atM), heading);
}

const nameOfEdge = (graph, edge) => nameOfWay(graph, graph.edgeWay[edge]) || null;

function isAtJunction(graph, point) {
  const isJunction = (vertex, stored) =>
    graph.vertexDegree[vertex] > 2 && haversineM(point, storedPoint(graph, stored)) <= JUNCTION_WITHIN_M;
  return edgesAround(graph, point, JUNCTION_WITHIN_M).some(
    (edge) =>
      isJunction(graph.edgeFrom[edge], graph.edgeFirst[edge]) ||
      isJunction(graph.edgeTo[edge], graph.edgeLast[edge]),
  );
}

/** The edge followed just after (`side` 1) or before (-1) a turn. */
function edgeBeside(graph, route, { atM }, side) {
  for (const probeM of STREET_PROBES_M) {
    const edge = edgeAt(graph, route, atM + side * probeM);
    if (edge !== undefined) return edge;
  }
}

/** A route's turns with their streets. On a known road, a bend is a turn only where there is a choice. */
export function nameTurns(graph, route) {
  let clearTurns;
  return findTurns(route, JUNCTION_TURN_DEG).flatMap((turn) => {
    const after = edgeBeside(graph, route, turn, 1);
    if (turn.direction !== 'u_turn' && !isAtJunction(graph, turn)) {
      if (after !== undefined && edgeBeside(graph, route, turn, -1) !== undefined) return [];
      clearTurns ??= new Set(findTurns(route).map(({ atM }) => atM));
      if (turn.direction.startsWith('slight') && !clearTurns.has(turn.atM)) return [];
    }
    return [{ ...turn, street: after === undefined ? null : nameOfEdge(graph, after) }];
  });
}

function commonest(names) {
  const counts = new Map();
  for (const name of names) if (name) counts.set(name, (counts.get(name) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

/** Where a route follows trunk and primary roads. A stretch goes on across a change of name. */
export function findMainRoadStretches(graph, route) {
  const stretches = [];
  for (let fromM = 0; fromM < route.lengthM; fromM += SAMPLE_M) {
    const toM = Math.min(fromM + SAMPLE_M, route.lengthM);
    const edge = edgeAt(graph, route, (fromM + toM) / 2);
    if (edge === undefined || !KINDS[graph.edgeKind[edge]].isMain) continue;
    if (!(fromM - stretches.at(-1)?.toM <= STRETCH_GAP_M)) stretches.push({ fromM, names: [] });
    stretches.at(-1).toM = toM;
    stretches.at(-1).names.push(nameOfEdge(graph, edge));
  }
  return stretches
    .filter(({ fromM, toM }) => toM - fromM >= SHORTEST_STRETCH_M)
    .map(({ fromM, toM, names }) => ({
      fromKm: fromM / 1000,
      toKm: Math.round(toM) / 1000,
      name: commonest(names),
    }));
}
