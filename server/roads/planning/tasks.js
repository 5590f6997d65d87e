import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRoute } from '@cyclist-safety/shared/calc/routeMeasure';
import { KINDS } from '../profile.js';
import { findMainRoadStretches, nameTurns } from './describe.js';
import { findDirections } from './directions.js';
import { openGraph, pointsOfPath } from './graph.js';
import { findLoop, repeatedM } from './loop.js';
import { createSafePathMatcher } from './safePaths.js';
import { createSearch } from './search.js';
import { drawStreets } from './streets.js';

// Junctions that one request may visit, which is a few seconds of work.
const MAX_STEPS = 12_000_000;
// A loop's stops are arbitrary, so a good way between them serves as well as the best.
const LOOP_COST_LEEWAY = 1.5;

/** What a planning thread can be asked, on the arrays of a road file. `kinds` rate the roads. */
export function createTasks(arrays, kinds = KINDS) {
  const graph = openGraph(arrays);
  const search = createSearch(graph, kinds);
  const edgesOf = createSafePathMatcher(graph);

  // Measured on the rounded line, so that distances agree with the client's.
  function present(path) {
    const polyline = encodePolyline(pointsOfPath(graph, path));
    const route = measureRoute(decodePolyline(polyline));
    return { polyline, lengthM: Math.round(route.lengthM), turns: nameTurns(graph, route) };
  }

  return {
    directions({ waypoints, safePaths = [] }) {
      search.begin(edgesOf(safePaths), MAX_STEPS);
      return present(findDirections(graph, search, waypoints));
    },
    loop({ origin, targetM, variant = 0, safePaths = [] }) {
      search.begin(edgesOf(safePaths), MAX_STEPS, LOOP_COST_LEEWAY);
      const path = findLoop(graph, search, { kinds, origin, targetM, variant });
      return { ...present(path), repeatedM: Math.round(repeatedM(path)) };
    },
    describe({ polyline }) {
      const route = measureRoute(decodePolyline(polyline));
      return { turns: nameTurns(graph, route), mainRoadStretches: findMainRoadStretches(graph, route) };
    },
    streets: ({ bbox }) => drawStreets(graph, bbox),
  };
}
