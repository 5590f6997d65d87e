import { CLOSED_FOR_NOW } from '@cyclist-safety/shared/constants/sockets';
import { WebSocketServer } from 'ws';
import { BUS_GAP } from '../db/bus.js';
import { closeOnFailure } from './delivery.js';
import { socketRoutes } from './socketRoutes.js';

const MAX_MESSAGE_BYTES = 4096;
const HEARTBEAT_MS = 30_000;

/** Serves `socketRoutes` on an HTTP server and drops peers that stop answering. Returns its `close`. */
export function serveSockets(ctx, httpServer) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  const silent = new WeakSet();

  httpServer.on('upgrade', (request, connection, head) => {
    const [path] = request.url.split('?');
    const route = socketRoutes.find((each) => each.path.test(path));
    if (!route) return connection.destroy();
    sockets.handleUpgrade(request, connection, head, async (socket) => {
      socket.on('error', (err) => ctx.log.debug({ err }, 'A socket failed'));
      socket.on('pong', () => silent.delete(socket));
      try {
        await route.open(ctx, socket, route.path.exec(path).groups);
      } catch (err) {
        closeOnFailure(ctx, socket, err);
      }
    });
  });

  // An open socket with no news would blame the rider for our silence. Clients read afresh as they reconnect.
  ctx.bus.subscribe(BUS_GAP, () =>
    sockets.clients.forEach((socket) => socket.close(CLOSED_FOR_NOW.restarting)),
  );

  const heartbeat = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT_MS);

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    sockets.clients.forEach((socket) => socket.terminate());
  };
}
