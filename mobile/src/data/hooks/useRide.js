import { MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { contract } from '@cyclist-safety/shared/contract';
import { useApiQuery } from './useApi.js';
import { useRider } from './useRider.js';

/** The query of one ride with its `points` and `gaps`. Unsent and recent rides need no network. */
export function useRide(id) {
  const { rides } = useRider();
  return useApiQuery(
    contract.rides.get,
    { params: { id } },
    {
      queryFn: ({ client, queryKey }) =>
        rides.read(id, (stored) => client.setQueryData(queryKey, (shown) => shown ?? stored)),
      persist: false,
      // A long track is too large to compare point by point, or to hold in memory for a day.
      structuralSharing: false,
      gcTime: MINUTE_MS,
    },
  );
}
