import { contract } from '@cyclist-safety/shared/contract';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { rideRemoval, rideUpload } from '../writes/rides.js';
import { useApiList } from './useApi.js';
import { usePendingWrites } from './usePendingWrites.js';
import { useRider } from './useRider.js';

const FETCHED_AHEAD = 5;

/** The rider's `rides`, newest first. Those that the server lacks are among them. */
export function useRideHistory() {
  const manager = useRider().rides;
  const list = useApiList(contract.rides.list);
  const uploads = useSelector(
    (state) => state.outbox.filter(({ kind }) => kind === rideUpload.kind),
    shallowEqual,
  );
  const removals = usePendingWrites(rideRemoval);

  const rides = useMemo(() => {
    const byId = new Map(uploads.map(({ payload: { ride } }) => [ride.id, ride]));
    list.items.forEach((ride) => byId.set(ride.id, ride));
    removals.forEach(({ payload }) => byId.delete(payload.params.id));
    return [...byId.values()].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  }, [list.items, uploads, removals]);

  useEffect(() => {
    manager.prepareOffline(rides.slice(0, FETCHED_AHEAD).flatMap(({ id, synced }) => (synced ? [id] : [])));
  }, [manager, rides]);

  return { list, rides };
}
