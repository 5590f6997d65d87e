import { PUSH_UNAUTHORIZED } from '@cyclist-safety/shared/constants/sos';
import { pushMessage } from '@cyclist-safety/shared/schemas/sos';
import { pushGateway } from '../services/pushGateway.js';
import { authenticate } from '../services/sessions.js';
import { readSos } from '../services/sos.js';
import { listAlerts } from '../services/sosAlerts.js';

const GREETING_TIMEOUT_MS = 10_000;
const INTERNAL_ERROR = 1011;

function tokenIn(greeting) {
  try {
    return JSON.parse(greeting).accessToken;
  } catch {
    return null;
  }
}

async function serve(ctx, socket, accessToken, fail) {
  // Checked for every message, so that a socket learns nothing after its sign-out.
  async function push({ type, id }) {
    const user = await authenticate(ctx, accessToken);
    const news =
      type === 'sos' ? { event: await readSos(ctx, user, id) } : { alerts: await listAlerts(ctx, user) };
    socket.send(JSON.stringify(pushMessage.parse({ type, ...news })));
  }

  // Each message is the whole present state, so an earlier read must not overtake a later one.
  let sending = Promise.resolve();
  const pushInTurn = (change) => (sending = sending.then(() => push(change)).catch(fail));

  const user = await authenticate(ctx, accessToken);
  if (socket.readyState !== socket.OPEN) return;
  socket.once('close', pushGateway.register(ctx, user.id, pushInTurn));
  pushInTurn({ type: 'alerts' });
}

/** An app's line for SOS news. The token comes as the first message, which keeps it out of proxies' logs. */
export const pushSocket = {
  path: /^\/push$/,
  open(ctx, socket) {
    function fail(err) {
      if (err.status === 401) return socket.close(PUSH_UNAUTHORIZED);
      ctx.log.error({ err }, 'SOS news could not be pushed');
      socket.close(INTERNAL_ERROR);
    }
    const patience = setTimeout(() => socket.terminate(), GREETING_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(patience));
    socket.once('message', (greeting) => {
      clearTimeout(patience);
      serve(ctx, socket, tokenIn(greeting), fail).catch(fail);
    });
  },
};
