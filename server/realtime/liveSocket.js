import { toIso } from '@cyclist-safety/shared/calc/units';
import { UPDATE_EVERY_MS } from '@cyclist-safety/shared/constants/live';
import { shareTopic } from '../repositories/liveShares.js';
import { loadWatchedShare, viewOf } from '../services/liveView.js';
import { closeOnFailure, createSocketQueue, sendJson } from './delivery.js';

const NORMAL_CLOSURE = 1000;
const LONGEST_SILENCE_MS = 2 * UPDATE_EVERY_MS;

function withPosition(share, position) {
  const times = { lastAt: toIso(position.lastAt), heardAt: toIso(position.heardAt) };
  return times.lastAt < share.lastAt ? share : { ...share, ...position, ...times };
}

async function open(ctx, socket, { slug }) {
  const found = await loadWatchedShare(ctx, slug);
  if (socket.readyState !== socket.OPEN) return;
  let share = null;
  const queue = createSocketQueue(socket, (err) => closeOnFailure(ctx, socket, err));

  // Repeating the view lets the page tell a silent rider from its own dead connection, and announces expiry.
  const repeat = setTimeout(send, LONGEST_SILENCE_MS);

  function send() {
    if (socket.readyState !== socket.OPEN) return;
    const view = viewOf(ctx, share);
    sendJson(socket, view);
    if (view.active) repeat.refresh();
    else socket.close(NORMAL_CLOSURE);
  }

  async function show(read) {
    share = await read;
    send();
  }

  function move(position) {
    share = position && share && withPosition(share, position);
    send();
  }

  socket.on('close', () => clearTimeout(repeat));
  if (!found) return send();
  socket.on(
    'close',
    ctx.bus.subscribe(shareTopic(found.id), (position) => queue(() => move(position))),
  );
  socket.on(
    'close',
    ctx.bus.subscribe(`sos:${found.userId}`, () =>
      queue(() => show(loadWatchedShare(ctx, slug, { isUrgent: true })), 'sos'),
    ),
  );
  // Read again, or a change made before the subscriptions began would be missed.
  queue(() => show(loadWatchedShare(ctx, slug)));
}

export const liveSocket = { path: /^\/live\/(?<slug>[\w-]{1,64})$/, open };
