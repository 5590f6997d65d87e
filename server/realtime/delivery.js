import { CLOSED_FOR_NOW } from '@cyclist-safety/shared/constants/sockets';
import { logFailure } from '../lib/log.js';

const LARGEST_BACKLOG_BYTES = 64 * 1024;

/** A peer that has stopped reading is dropped, and reads the present state when it reconnects. */
export function sendJson(socket, message) {
  if (socket.bufferedAmount > LARGEST_BACKLOG_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

export function closeOnFailure({ log }, socket, err) {
  logFailure(log, { err }, 'A socket could not be served');
  socket.close(CLOSED_FOR_NOW.failed);
}

/**
 * Gives `queue(work, name?)`, which runs a socket's work in order, so that a slow read cannot overwrite later
 * news. Work is skipped while the same, or another of its `name`, waits: that will read the same state.
 */
export function createSocketQueue(socket, onFailure) {
  const waiting = new Set();
  let last = Promise.resolve();
  return (work, name = work) => {
    if (waiting.has(name)) return;
    waiting.add(name);
    last = last
      .then(() => {
        waiting.delete(name);
        return socket.readyState === socket.OPEN && work();
      })
      .catch(onFailure);
  };
}
