import { contract } from '@cyclist-safety/shared/contract';
import { useMemo } from 'react';
import { useApiQuery } from '../../data/hooks/useApi.js';
import { surroundingsOf } from '../drawing/route.js';
import { prepareStreets } from '../drawing/streetMap.js';

/** The streets around a prepared route. They are null offline, and where the server has no roads. */
export function useStreets(route) {
  const bbox =
    route &&
    surroundingsOf(route)
      .map((degrees) => degrees.toFixed(4))
      .join();
  const { data } = useApiQuery(
    contract.planner.streets,
    { query: { bbox } },
    { enabled: Boolean(route), persist: false, staleTime: Infinity },
  );
  return useMemo(() => prepareStreets(route, data), [route, data]);
}
