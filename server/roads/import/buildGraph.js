import Flatbush from 'flatbush';
import { freeSpentArrays } from '../../lib/collectGarbage.js';
import { ExtractError } from '../pbf/blocks.js';
import { BACKWARD, FORWARD } from '../profile.js';
import { findNetworks } from './networks.js';
import { splitEdges } from './splitEdges.js';

/**
 * An arc is an edge in one open direction: `arcEdge` is twice the edge, plus one when it is ridden backward.
 * The arcs that leave vertex `v` are those from `arcStart[v]` up to `arcStart[v + 1]`.
 */
function listArcs({ wayFlags }, { vertexLat, edgeFrom, edgeTo, edgeWay }) {
  function eachArc(visit) {
    for (let edge = 0; edge < edgeWay.length; edge++) {
      if (wayFlags[edgeWay[edge]] & FORWARD) visit(edgeFrom[edge], edgeTo[edge], edge * 2);
      if (wayFlags[edgeWay[edge]] & BACKWARD) visit(edgeTo[edge], edgeFrom[edge], edge * 2 + 1);
    }
  }
  const arcStart = new Int32Array(vertexLat.length + 1);
  eachArc((from) => arcStart[from + 1]++);
  for (let vertex = 0; vertex < vertexLat.length; vertex++) arcStart[vertex + 1] += arcStart[vertex];
  const [arcTo, arcEdge] = [new Int32Array(arcStart.at(-1)), new Int32Array(arcStart.at(-1))];
  const free = arcStart.slice();
  eachArc((from, to, directedEdge) => {
    arcTo[free[from]] = to;
    arcEdge[free[from]++] = directedEdge;
  });
  return { arcStart, arcTo, arcEdge };
}

function countRoadsMeeting({ vertexLat, edgeFrom, edgeTo }) {
  const vertexDegree = new Uint8Array(vertexLat.length);
  for (const ends of [edgeFrom, edgeTo]) ends.forEach((vertex) => vertexDegree[vertex]++);
  return vertexDegree;
}

function indexEdges({ lat, lng }, { edgeFirst, edgeLast }) {
  const index = new Flatbush(edgeFirst.length, 16, Int32Array);
  edgeFirst.forEach((first, edge) => {
    let [west, south, east, north] = [lng[first], lat[first], lng[first], lat[first]];
    for (let point = first + 1; point <= edgeLast[edge]; point++) {
      west = Math.min(west, lng[point]);
      south = Math.min(south, lat[point]);
      east = Math.max(east, lng[point]);
      north = Math.max(north, lat[point]);
    }
    index.add(west, south, east, north);
  });
  index.finish();
  return new Uint8Array(index.data);
}

/** Every array of the road file: the ways, and the bicycle graph over their points. */
export function buildGraph(ways) {
  freeSpentArrays();
  const edges = splitEdges(ways);
  freeSpentArrays();
  if (edges.edgeWay.length === 0) throw new ExtractError('leaves no road that a bicycle may use');
  const graph = { ...ways, ...edges, ...listArcs(ways, edges) };
  return {
    ...graph,
    ...findNetworks(graph),
    edgeKind: new Uint8Array(edges.edgeWay.map((way) => ways.wayKind[way])),
    vertexDegree: countRoadsMeeting(edges),
    edgeIndex: indexEdges(ways, edges),
  };
}
