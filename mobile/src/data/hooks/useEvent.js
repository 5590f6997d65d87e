import { useMemo } from 'react';
import { eventRead } from '../eventReads.js';
import { eventCancellation, eventJoin, eventLeave } from '../writes/events.js';
import { useApiQuery } from './useApi.js';
import { usePendingWrites } from './usePendingWrites.js';

/** One event's query, showing a join or leave that is still unsent, and `isCancelling` for a cancellation. */
export function useEvent(id) {
  const query = useApiQuery(...eventRead(id));
  const isOfThis = ({ payload }) => payload.params.id === id;
  const lastKind = usePendingWrites(eventJoin, eventLeave).findLast(isOfThis)?.kind;
  const isCancelling = usePendingWrites(eventCancellation).some(isOfThis);
  const data = useMemo(
    () =>
      query.data && {
        ...query.data,
        isCancelling,
        ...(lastKind && { isMember: lastKind === eventJoin.kind }),
      },
    [query.data, lastKind, isCancelling],
  );
  return { ...query, data };
}
