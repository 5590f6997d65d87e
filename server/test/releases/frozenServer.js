import { createClock } from '../../lib/clock.js';
import { startTestServer } from '../support/testServer.js';

/** A server whose clock and links are fixed, so that the same data gives the same replies in any year. */
export async function startFrozenServer(now, env) {
  let time = now;
  const clock = createClock(() => time);
  const server = await startTestServer({ PUBLIC_URL: 'http://127.0.0.1:3000', ...env }, { clock });
  return Object.assign(server, { clock, advanceClock: (ms) => void (time += ms) });
}
