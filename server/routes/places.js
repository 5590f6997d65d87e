import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { contract } from '@cyclist-safety/shared/contract';
import { nearestPlace } from '../geo/places.js';
import { searchPlaces } from '../geo/searchPlaces.js';
import { handle } from './handle.js';

const { places } = contract;

export const placesHandlers = [
  handle(places.reverse, (ctx, { query }) => {
    const place = nearestPlace(query);
    if (!place) throw new ApiError(404, 'outside_indonesia', 'This point is outside Indonesia');
    return place;
  }),
  handle(places.search, (ctx, { user, query }) => ({
    items: searchPlaces(query.q, query.regionCode ?? user.regionCode),
    nextCursor: null,
  })),
];
