import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Passes connections on to `targetUrl`, so that a test can cut them without stopping a shared server. */
export async function startRelay(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = [];
  let isCut = false;
  const relay = createServer({ noDelay: true }, (socket) => {
    if (isCut) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    cut() {
      isCut = true;
      sockets.splice(0).forEach((socket) => socket.destroy());
    },
    mend() {
      isCut = false;
    },
    close: () => relay.close(),
  };
}
