import { PUSH_UNAUTHORIZED } from '@cyclist-safety/shared/constants/sos';
import { pushMessage } from '@cyclist-safety/shared/schemas/sos';
import { urgently } from '../lib/context.js';
import { pushGateway } from '../services/pushGateway.js';
import { authenticate } from '../services/sessions.js';
import { readSos } from '../services/sos.js';
import { listAlerts } from '../services/sosAlerts.js';
import { closeOnFailure, createSocketQueue, sendJson } from './delivery.js';

const GREETING_TIMEOUT_MS = 10_000;

function tokenIn(greeting) {
  try {
    return JSON.parse(greeting).accessToken;
  } catch {
    return null;
  }
}

async function serve(ctx, socket, accessToken, fail) {
  // Checked for every message, so that a socket learns nothing after its sign-out.
  async function push(ctx, { type, id }) {
    const user = await authenticate(ctx, accessToken);
    const news =
      type === 'sos' ? { event: await readSos(ctx, user, id) } : { alerts: await listAlerts(ctx, user) };
    sendJson(socket, pushMessage.parse({ type, ...news }));
  }

  const queue = createSocketQueue(socket, fail);
  const onChange = (change) => queue(() => push(urgently(ctx), change), `${change.type}:${change.id}`);

  const user = await authenticate(ctx, accessToken);
  if (socket.readyState !== socket.OPEN) return;
  socket.once('close', pushGateway.register(ctx, user.id, onChange));
  // Not urgent, because after a restart every app asks at once.
  queue(() => push(ctx, { type: 'alerts' }));
}

/** An app's line for SOS news. The token comes as the first message, which keeps it out of proxies' logs. */
export const pushSocket = {
  path: /^\/push$/,
  open(ctx, socket) {
    function fail(err) {
      if (err.status === 401) socket.close(PUSH_UNAUTHORIZED);
      else closeOnFailure(ctx, socket, err);
    }
    const patience = setTimeout(() => socket.terminate(), GREETING_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(patience));
    socket.once('message', (greeting) => {
      clearTimeout(patience);
      serve(ctx, socket, tokenIn(greeting), fail).catch(fail);
    });
  },
};
