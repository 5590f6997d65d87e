import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';
import { unlessGone } from '../outbox/unlessGone.js';

/** Keeps the phone's copy like the server's, so that a route can be ridden offline without having been opened. */
function download({ queries }, { params, body }) {
  const input = { params: params ?? { id: body.id } };
  queries.client.prefetchQuery(queries.optionsFor(contract.routes.get, input, { keep: true, staleTime: 0 }));
}

const options = { lane: 'routes', onSent: download };

const whileItExists = (endpoint) =>
  defineWrite(endpoint, {
    ...options,
    send: (rider, payload) => rider.api(endpoint, payload).catch(unlessGone),
  });

export const routeSave = defineWrite(contract.routes.create, options);
export const routeRename = whileItExists(contract.routes.rename);
export const routeRemoval = whileItExists(contract.routes.remove);
