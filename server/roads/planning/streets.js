import { METRES_PER_DEGREE } from '@cyclist-safety/shared/calc/geo';
import { encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { simplifyLine } from '@cyclist-safety/shared/calc/simplify';
import { KINDS } from '../profile.js';
import { edgesIn, storedPoint } from './graph.js';

const MAX_LINES = 8000;
const PICTURE_PIXELS = 1500;

/** Leaves out whole classes, smallest roads first, so that the picture thins evenly. */
function chooseWays(graph, edges) {
  const byClass = new Map(KINDS.map(({ name }) => [name, new Set()]));
  for (const edge of edges) {
    const ways = byClass.get(KINDS[graph.edgeKind[edge]].name);
    if (ways.size < MAX_LINES) ways.add(graph.edgeWay[edge]);
  }
  const chosen = [];
  for (const ways of byClass.values()) {
    if (chosen.length + ways.size > MAX_LINES) break;
    chosen.push(...ways);
  }
  return chosen;
}

/** The streets that touch a box, as polylines fine enough for a picture of it. */
export function drawStreets(graph, bbox) {
  const [west, south, east, north] = bbox;
  const toleranceM = (Math.max(east - west, north - south) * METRES_PER_DEGREE) / PICTURE_PIXELS;
  const streets = { major: [], minor: [] };
  for (const way of chooseWays(graph, edgesIn(graph, bbox))) {
    const first = graph.wayStart[way];
    const points = Array.from({ length: graph.wayStart[way + 1] - first }, (_, i) =>
      storedPoint(graph, first + i),
    );
    const lines = KINDS[graph.wayKind[way]].isMajor ? streets.major : streets.minor;
    lines.push(encodePolyline(simplifyLine(points, toleranceM)));
  }
  return streets;
}
