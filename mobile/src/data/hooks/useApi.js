import { NavigationContext } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useMemo } from 'react';
import { useRider } from './useRider.js';

// Tabs and covered screens stay mounted, so coming back to one would otherwise never read again.
function useRefetchOnReturn({ isStale, refetch }) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isStale) return navigation?.addListener('focus', () => refetch({ cancelRefetch: false }));
  }, [navigation, isStale, refetch]);
}

/** One cached read. `input` is `{params, query}`; `options` are those of `queries.optionsFor`. */
export function useApiQuery(endpoint, input, options) {
  const query = useQuery(useRider().queries.optionsFor(endpoint, input, options));
  useRefetchOnReturn(query);
  return query;
}

/** A paged read, with the pages so far joined as `items`. */
export function useApiList(endpoint, input, options) {
  const single = useRider().queries.optionsFor(endpoint, input, options);
  const query = useInfiniteQuery({
    ...single,
    queryKey: [...single.queryKey, 'pages'],
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  useRefetchOnReturn(query);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}

/** A call that only makes sense with the server's answer at hand. Other changes go through the outbox. */
export function useApiMutation(endpoint, { refreshes = [endpoint.domain], ...options } = {}) {
  const { api, queries } = useRider();
  return useMutation({
    mutationFn: (input) => api(endpoint, input),
    onSettled: () => void queries.refresh(refreshes),
    ...options,
  });
}
