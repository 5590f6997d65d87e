import { contract } from '@cyclist-safety/shared/contract';
import { FOLLOW_WRITES, listAfterPending } from '../pendingFollows.js';
import { useApiQuery } from './useApi.js';
import { usePendingWrites } from './usePendingWrites.js';
import { useRider } from './useRider.js';

export const usePendingFollows = () => usePendingWrites(...FOLLOW_WRITES);

/** Riders from the server, with this phone's unsent follows and blocks applied. */
export const useRiders = (people = [], flag) => listAfterPending(people, usePendingFollows(), flag);

/** Gives `change(write, person)` for the writes of `writes/follows.js`. */
export function useFollowChange() {
  const { outbox } = useRider();
  return (write, { id, displayName, regionCode }) => outbox.add(write, { id, displayName, regionCode });
}

export const useTaggableQuery = () => useApiQuery(contract.follows.taggable, {}, { keep: true });
