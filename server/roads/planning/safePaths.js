import { boundsOf, outlineOf } from '@cyclist-safety/shared/calc/geometry';
import { isInsideRings } from '@cyclist-safety/shared/calc/rings';
import { measureRoute } from '@cyclist-safety/shared/calc/routeMeasure';
import { LRUCache } from 'lru-cache';
import { KINDS } from '../profile.js';
import { edgeAt } from './describe.js';
import { edgesIn, positionsNear, storedPoint } from './graph.js';

const POINT_WITHIN_M = 25;
const SAMPLE_M = 20;
const MAX_CACHED_EDGES = 2_000_000;

const EDGES_OF = {
  Point: (graph, [point]) =>
    positionsNear(graph, point, POINT_WITHIN_M)
      .slice(0, 1)
      .map(({ edge }) => edge),
  LineString(graph, points) {
    const line = measureRoute(points);
    const edges = new Set();
    for (let atM = SAMPLE_M / 2; atM < line.lengthM; atM += SAMPLE_M) edges.add(edgeAt(graph, line, atM));
    return [...edges].filter((edge) => edge !== undefined);
  },
  // An area says nothing of the main road that happens to cross it.
  Polygon: (graph, points, rings) =>
    edgesIn(graph, boundsOf(points)).filter(
      (edge) =>
        !KINDS[graph.edgeKind[edge]].isMain &&
        [graph.edgeFirst[edge], graph.edgeLast[edge]].every((end) =>
          isInsideRings(storedPoint(graph, end), rings),
        ),
    ),
};

/** Gives `edgesOf(safePaths)`: the edges that they mark. An approved geometry never changes. */
export function createSafePathMatcher(graph) {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_EDGES,
    sizeCalculation: (edges) => edges.length + 1,
    memoMethod: (_id, _stale, { context: geoJson }) => {
      const geometry = JSON.parse(geoJson);
      return EDGES_OF[geometry.type](graph, outlineOf(geometry), geometry.coordinates);
    },
  });
  return (safePaths) => safePaths.flatMap(({ id, geoJson }) => cache.memo(id, { context: geoJson }));
}
