import { UPDATE_EVERY_MS } from '@cyclist-safety/shared/constants/live';
import { findShare, shareTopic } from '../repositories/liveShares.js';
import { loadWatchedShare, viewOf } from '../services/liveView.js';

const [NORMAL_CLOSURE, INTERNAL_ERROR] = [1000, 1011];
const LONGEST_SILENCE_MS = 2 * UPDATE_EVERY_MS;
const LARGEST_BACKLOG_BYTES = 64 * 1024;

const iso = (time) => new Date(time).toISOString();

async function open(ctx, socket, { slug }) {
  const found = await findShare(ctx.db, slug);
  if (socket.readyState !== socket.OPEN) return;
  let share = null;
  let lastChange = Promise.resolve();

  // Repeating the view lets the page tell a silent rider from its own dead connection, and announces expiry.
  const repeat = setTimeout(send, LONGEST_SILENCE_MS);

  function send() {
    if (socket.readyState !== socket.OPEN) return;
    if (socket.bufferedAmount > LARGEST_BACKLOG_BYTES) return socket.terminate();
    const view = viewOf(ctx, share);
    socket.send(JSON.stringify(view));
    if (view.active) repeat.refresh();
    else socket.close(NORMAL_CLOSURE);
  }

  // In turn, so that a slow read cannot overwrite a position that arrived after it began.
  function change(next) {
    lastChange = lastChange
      .then(async () => {
        share = await next();
        send();
      })
      .catch((err) => {
        ctx.log.error({ err }, 'A live share could not be read');
        socket.close(INTERNAL_ERROR);
      });
  }

  const reload = () => change(() => loadWatchedShare(ctx, slug));

  function move(position) {
    if (!position || !share) return null;
    const times = { lastAt: iso(position.lastAt), heardAt: iso(position.heardAt) };
    return times.lastAt < share.lastAt ? share : { ...share, ...position, ...times };
  }

  socket.on('close', () => clearTimeout(repeat));
  if (!found) return send();
  socket.on(
    'close',
    ctx.bus.subscribe(shareTopic(found.id), (position) => change(() => move(position))),
  );
  socket.on('close', ctx.bus.subscribe(`sos:${found.userId}`, reload));
  reload();
}

export const liveSocket = { path: /^\/live\/(?<slug>[\w-]{1,64})$/, open };
