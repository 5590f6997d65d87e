import { lengthOfPathM, positionsNear, withoutSpurs } from './graph.js';
import { noRoads, noRoute, tooFar } from './refusals.js';

const SNAP_RADII_M = [60, 500];
// A waypoint that lands just inside a side street was meant for the junction.
const ACCIDENTAL_SPUR_M = 30;

function nearestByNetwork(graph, point, radiusM) {
  const nearest = new Map();
  for (const position of positionsNear(graph, point, radiusM)) {
    const network = graph.edgeNetwork[position.edge];
    if (network !== -1 && !nearest.has(network)) nearest.set(network, position);
  }
  return nearest;
}

/** Puts every waypoint on one network, so that a gated estate beside one of them does not spoil the route. */
function snapTogether(graph, waypoints) {
  let choices;
  for (const radiusM of SNAP_RADII_M) {
    choices = waypoints.map((point) => nearestByNetwork(graph, point, radiusM));
    const totalOffM = (network) => choices.reduce((sum, each) => sum + each.get(network).offM, 0);
    const [best] = [...choices[0].keys()]
      .filter((network) => choices.every((each) => each.has(network)))
      .sort((a, b) => totalOffM(a) - totalOffM(b));
    if (best !== undefined) return choices.map((each) => each.get(best));
  }
  const waypoint = choices.findIndex((each) => each.size === 0);
  throw waypoint === -1 ? noRoute() : noRoads({ waypoint });
}

export function findDirections(graph, search, waypoints) {
  const stops = snapTogether(graph, waypoints);
  let path = [];
  for (let stop = 1; stop < stops.length; stop++) {
    const leg = search.findPath(stops[stop - 1], stops[stop]);
    if (!leg) throw tooFar();
    const joint = [...path.splice(-1), ...leg.splice(0, 1)];
    const smooth = withoutSpurs(joint);
    const goesOnBack = smooth.length === 0 && path.at(-1)?.edge === leg[0]?.edge;
    const isAccident = !goesOnBack && lengthOfPathM(joint) - lengthOfPathM(smooth) <= 2 * ACCIDENTAL_SPUR_M;
    path = path.concat(isAccident ? smooth : joint, leg);
  }
  if (path.length === 0) throw noRoute();
  return path;
}
