import { contract } from '@cyclist-safety/shared/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { hazardReport } from '../writes/hazards.js';
import { useApiList, useApiMutation, useApiQuery } from './useApi.js';
import { usePendingWrites } from './usePendingWrites.js';
import { useRider } from './useRider.js';

const MOST_ON_MAP = 500;
const { hazards } = contract;

const onceEach = (items) => [...new Map(items.map((item) => [item.id, item])).values()];

function useUnsentReports() {
  const entries = usePendingWrites(hazardReport);
  return useMemo(
    () =>
      entries
        .map(({ payload: { body, photoId }, createdAt }) => ({
          ...body,
          photoId,
          createdAt,
          status: 'pending',
          isUnsent: true,
        }))
        .reverse(),
    [entries],
  );
}

/** What the map shows in `bbox`. Without a connection, that is whatever was seen in any earlier view. */
export function useHazardsIn(bbox, type) {
  const { client } = useRider().queries;
  const unsent = useUnsentReports();
  const query = useApiQuery(
    hazards.list,
    { query: { bbox, type, limit: MOST_ON_MAP } },
    { enabled: Boolean(bbox), placeholderData: keepPreviousData, staleTime: 0 },
  );
  const items = useMemo(() => {
    const seenEarlier = () =>
      client
        .getQueriesData({ queryKey: [hazards.list.domain, hazards.list.name] })
        .flatMap(([, page]) => page?.items ?? []);
    return onceEach([...unsent, ...(query.data?.items ?? seenEarlier())]).filter(
      (hazard) => hazard.status !== 'rejected' && (!type || hazard.type === type),
    );
  }, [client, unsent, query.data, type]);
  return { query, items };
}

export function useOwnReports() {
  const list = useApiList(hazards.mine, {}, { staleTime: 0 });
  return { list, items: onceEach([...useUnsentReports(), ...list.items]) };
}

/** Reviewing or retiring a hazard also changes the warnings of the events and routes that pass it. */
export const useHazardDecision = (endpoint) =>
  useApiMutation(endpoint, { refreshes: ['hazards', 'events', 'routes', 'achievements'] }).mutateAsync;
