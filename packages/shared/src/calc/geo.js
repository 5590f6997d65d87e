const EARTH_RADIUS_M = 6371008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** How much shorter a degree of longitude is than one of latitude. */
export const squeezeAt = (lat) => Math.cos(lat * RADIANS_PER_DEGREE);

/** Great-circle distance between two `{lat, lng}` points. */
export function haversineM(from, to) {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(sinLat * sinLat + cosines * sinLng * sinLng)));
}

export function pathLengthM(points) {
  let total = 0;
  for (let i = 1; i < points.length; i++) total += haversineM(points[i - 1], points[i]);
  return total;
}

/** The point a short way east and north of `origin`. */
export function offsetPoint(origin, eastM, northM) {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: origin.lng + eastM / (METRES_PER_DEGREE * squeezeAt(origin.lat)),
  };
}

/** Five decimals and a decimal point in every language: with a comma, an operator would hear four numbers. */
export const formatCoordinate = (degrees) => degrees.toFixed(5);
