import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@cyclist-safety/shared/calc/geo';

/** Road coordinates are whole numbers of this many to the degree, as in OpenStreetMap. */
export const UNITS_PER_DEGREE = 1e7;
export const METRES_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;

/** How much shorter a unit of longitude is than one of latitude. */
export const squeezeAt = (latUnits) => Math.cos((latUnits / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);

/** The length of the segment that ends at `point` of the coordinate arrays. */
export function stepM({ lat, lng }, point, squeeze) {
  const north = lat[point] - lat[point - 1];
  const east = (lng[point] - lng[point - 1]) * squeeze;
  return Math.sqrt(north * north + east * east) * METRES_PER_UNIT;
}
