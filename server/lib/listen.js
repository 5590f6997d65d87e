import { once } from 'node:events';
import { OperatorError } from './errors.js';

// Every phone and viewer reconnects at once after a restart.
const BACKLOG = 4096;

/** Resolves to the origin that `httpServer` then listens on. `settings` names what to change if it cannot. */
export async function listen(httpServer, { host, port }, settings) {
  await once(httpServer.listen({ host, port, backlog: BACKLOG }), 'listening').catch((error) => {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Set ${settings}.`);
  });
  return `http://${host.includes(':') ? `[${host}]` : host}:${httpServer.address().port}`;
}
