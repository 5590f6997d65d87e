import { placeNear } from '@cyclist-safety/shared/places/placeTable';
import { placeTable } from './placeData.js';

/** `{name, regionCode, timeZone, village, district, regency, centre, distanceM}`, or null outside Indonesia. */
export const nearestPlace = (point) => placeNear(placeTable, point);
