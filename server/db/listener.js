import pg from 'pg';

const RETRY_AFTER_MS = 500;
// A connection whose far end has vanished reports nothing, and this one would otherwise never speak.
const HEARTBEAT_MS = 5000;

/**
 * Keeps listening on `channel`, and resolves to the function that stops it. `onGap()` is called when the
 * connection is lost, and again when it is back.
 */
export async function keepListening(settings, channel, { onPayload, onGap, onError }) {
  let client, timer;
  let isStopped = false;

  function schedule(work, afterMs) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(work, afterMs).unref();
  }

  async function connect() {
    const own = (client = new pg.Client(settings));
    function giveUp(error) {
      onError(error);
      own.end();
    }
    async function listen() {
      await own.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      schedule(() => listen().catch(giveUp), HEARTBEAT_MS);
    }
    own.on('error', onError);
    own.on('notification', ({ payload }) => onPayload(payload));
    own.once('end', () => schedule(connect, RETRY_AFTER_MS));
    try {
      await own.connect();
      await listen();
      own.once('end', onGap);
      onGap();
    } catch (error) {
      giveUp(error);
    }
  }

  await connect();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    return client.end();
  };
}
