import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { PUSH_UNAUTHORIZED } from '@cyclist-safety/shared/constants/sos';
import { pushMessage } from '@cyclist-safety/shared/schemas/sos';
import { reportFault } from '../lib/reportFault.js';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/**
 * `PushGateway` over the server's own socket, which delivers only while the app runs. One that uses a push
 * service would offer the same `register()` and `onMessage(cb)`.
 */
export function createPushGateway(rider) {
  const { device, store } = rider;
  const listeners = new Set();
  let retryMs = FIRST_RETRY_MS;
  let line = null;

  function deliver({ data }) {
    try {
      const message = pushMessage.parse(JSON.parse(data));
      retryMs = FIRST_RETRY_MS;
      listeners.forEach((listener) => listener(message));
    } catch (error) {
      reportFault(error);
    }
  }

  /** Settles when the socket has closed. */
  const listen = (own, accessToken) =>
    new Promise((resolve, reject) => {
      if (line !== own) return resolve();
      const socket = device.openSocket('/push');
      own.end = () => socket.close();
      socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
      socket.onmessage = (event) => line === own && deliver(event);
      socket.onerror = resolve;
      socket.onclose = ({ code }) =>
        code === PUSH_UNAUTHORIZED ? reject(new ApiError(401, 'unauthorized', 'Sign in again')) : resolve();
    });

  function hangUp() {
    line?.end?.();
    line = null;
  }

  // A socket that lived through a change of network or a suspension can look open and be dead.
  async function register() {
    hangUp();
    const { connection, session } = store.getState();
    if (!connection.isOnline || session.isExpired) return;
    const own = (line = {});
    await rider.tokens.withToken((accessToken) => listen(own, accessToken)).catch(() => {});
    if (line !== own) return;
    own.end = device.clock.after(retryMs, register);
    retryMs = Math.min(LONGEST_RETRY_MS, retryMs * 2);
  }

  return {
    start: () => rider.onClose(hangUp),
    /** Connects afresh, and keeps reconnecting. */
    register: () => void register(),
    /** Returns the function that stops `listener` being called with each `pushMessage`. */
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
