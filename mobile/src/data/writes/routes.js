import { contract } from '@cyclist-safety/shared/contract';
import { defineWrite } from '../outbox/defineWrite.js';
import { unlessGone } from '../outbox/unlessGone.js';

const whileItExists = (endpoint) =>
  defineWrite(endpoint, {
    lane: 'routes',
    send: (rider, payload) => rider.api(endpoint, payload).catch(unlessGone),
  });

export const routeSave = defineWrite(contract.routes.create, { lane: 'routes' });
export const routeRename = whileItExists(contract.routes.rename);
export const routeRemoval = whileItExists(contract.routes.remove);
