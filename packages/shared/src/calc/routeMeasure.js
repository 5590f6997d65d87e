import { clamp } from './clamp.js';
import { haversineM, METRES_PER_DEGREE, squeezeAt } from './geo.js';

/** A line with the distance from its start to each of its points. */
export function measureRoute(points) {
  const alongM = new Float64Array(points.length);
  for (let i = 1; i < points.length; i++) alongM[i] = alongM[i - 1] + haversineM(points[i - 1], points[i]);
  return { points, alongM, lengthM: alongM[points.length - 1] };
}

/** The index of the segment that holds the point `atM` metres along a measured route. */
export function segmentAt({ alongM }, atM) {
  let [low, high] = [0, alongM.length - 2];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (alongM[middle] <= atM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function pointAt(route, atM) {
  const { points, alongM } = route;
  const index = segmentAt(route, atM);
  const [from, to] = [points[index], points[index + 1]];
  const share = clamp((atM - alongM[index]) / (alongM[index + 1] - alongM[index] || 1), 0, 1);
  return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
}

/** The points of a measured route between two distances along it. */
export const stretchOf = (route, fromM, toM) => [
  pointAt(route, fromM),
  ...route.points.slice(segmentAt(route, fromM) + 1, segmentAt(route, toM) + 1),
  pointAt(route, toM),
];

/** Where one segment comes nearest to `point`: `atM` along the route and `offM` away from it. */
export function nearestOnSegment({ points, alongM }, index, point) {
  const from = points[index];
  const to = points[index + 1];
  const squeeze = squeezeAt(point.lat);
  const east = (to.lng - from.lng) * squeeze;
  const north = to.lat - from.lat;
  const pointEast = (point.lng - from.lng) * squeeze;
  const pointNorth = point.lat - from.lat;
  const share = Math.min(
    1,
    Math.max(0, (pointEast * east + pointNorth * north) / (east * east + north * north || 1)),
  );
  return {
    atM: alongM[index] + share * (alongM[index + 1] - alongM[index]),
    offM: Math.sqrt((pointEast - share * east) ** 2 + (pointNorth - share * north) ** 2) * METRES_PER_DEGREE,
  };
}
