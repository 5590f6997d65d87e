import { readFileSync } from 'node:fs';
import { placeNear } from '@cyclist-safety/shared/places/placeTable';

const readGenerated = (name) =>
  JSON.parse(readFileSync(new URL(`../generated/${name}.json`, import.meta.url), 'utf8'));

const table = readGenerated('places');

/** `{name, regionCode, timeZone, village, district, regency, distanceM}`, or null outside Indonesia. */
export const nearestPlace = (point) => placeNear(table, point);
