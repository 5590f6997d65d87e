import { placeNear } from '@cyclist-safety/shared/places/placeTable';
import { loadPlaceTable } from './placeTable.js';

const nearest = async (point) => placeNear(await loadPlaceTable(), point);

/** Reverse geocoding with no network. Outside Indonesia both calls resolve to null. */
export const places = {
  nearest,
  nearestName: (point) =>
    nearest(point).then(
      (place) => place?.name ?? null,
      () => null,
    ),
};
