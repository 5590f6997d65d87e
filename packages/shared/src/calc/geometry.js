import { measureRoute, pointAt } from './routeMeasure.js';

export const toPoint = ([lng, lat]) => ({ lat, lng });
export const toPosition = ({ lat, lng }) => [lng, lat];

/** A GeoJSON point, line or polygon as lists of positions: one list, or one a ring. */
export function chainsOf({ type, coordinates }) {
  if (type === 'Polygon') return coordinates;
  return type === 'Point' ? [[coordinates]] : [coordinates];
}

/** The points of a geometry, without those of its holes. */
export const outlineOf = (geometry) => chainsOf(geometry)[0].map(toPoint);

/** Where a geometry's pin stands: halfway along a line, and amid a polygon's corners. */
export function anchorOf(geometry) {
  const points = outlineOf(geometry);
  if (geometry.type === 'Point') return points[0];
  if (geometry.type === 'LineString') {
    const line = measureRoute(points);
    return pointAt(line, line.lengthM / 2);
  }
  const mean = (axis) => points.slice(1).reduce((sum, point) => sum + point[axis], 0) / (points.length - 1);
  return { lat: mean('lat'), lng: mean('lng') };
}

/** The `[west, south, east, north]` around points, or null for none. */
export function boundsOf(points) {
  if (!points?.length) return null;
  let [west, south, east, north] = [180, 90, -180, -90];
  for (let i = 0; i < points.length; i++) {
    const { lat, lng } = points[i];
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}
