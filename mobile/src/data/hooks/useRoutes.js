import { pathLengthM } from '@cyclist-safety/shared/calc/geo';
import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { contract } from '@cyclist-safety/shared/contract';
import { useMemo, useState } from 'react';
import { routeRemoval, routeRename, routeSave } from '../writes/routes.js';
import { useApiList, useApiQuery } from './useApi.js';
import { usePendingWrites } from './usePendingWrites.js';
import { useRider } from './useRider.js';

const EFFECTS = {
  [routeSave.kind]: (routes, { payload: { body }, createdAt }) =>
    routes.some(({ id }) => id === body.id)
      ? routes
      : [
          { ...body, createdAt, lengthM: pathLengthM(decodePolyline(body.polyline)), isUnsent: true },
          ...routes,
        ],
  [routeRename.kind]: (routes, { payload: { params, body } }) =>
    routes.map((route) => (route.id === params.id ? { ...route, ...body } : route)),
  [routeRemoval.kind]: (routes, { payload }) => routes.filter(({ id }) => id !== payload.params.id),
};

const afterWrites = (routes, writes) =>
  writes.reduce((result, write) => EFFECTS[write.kind](result, write), routes);

/** The rider's routes, with the changes that the server does not have yet. */
export function useRoutes() {
  const list = useApiList(contract.routes.list);
  const writes = usePendingWrites(routeSave, routeRename, routeRemoval);
  return { list, routes: useMemo(() => afterWrites(list.items, writes), [list.items, writes]) };
}

/** The query of one route with its `points`. One that `isUnsent` has no turns or warnings yet. */
export function useSavedRoute(id) {
  const writes = usePendingWrites(routeSave, routeRename);
  const saving = writes.find(({ payload }) => payload.body.id === id);
  // Remembered, because the write leaves the outbox before the server's copy has been read.
  const [firstSave] = useState(saving);
  const query = useApiQuery(
    contract.routes.get,
    { params: { id } },
    { keep: true, enabled: saving?.status !== 'queued' },
  );
  const route = useMemo(
    () =>
      afterWrites(query.data ? [query.data] : [], firstSave ? [firstSave, ...writes] : writes).find(
        (each) => each.id === id,
      ),
    [query.data, firstSave, writes, id],
  );
  const polyline = route?.polyline;
  const points = useMemo(() => polyline && decodePolyline(polyline), [polyline]);
  return { ...query, data: route && { ...route, points } };
}

/** Gives `save({id, name, polyline})`, which works offline and resolves to `{isQueued}`. */
export function useSaveRoute() {
  const { outbox } = useRider();
  return ({ id, name, polyline }) => outbox.submit(routeSave, { body: { id, name, polyline } });
}
