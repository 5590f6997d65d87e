import { UPDATE_EVERY_MS } from '@cyclist-safety/shared/constants/live';
import { CLOSED_FOR_NOW } from '@cyclist-safety/shared/constants/sockets';
import { readJson } from '../../data/readJson.js';

// The server repeats the view after two silent periods, so a socket that is silent for three has died.
const SOCKET_PATIENCE_TICKS = 3;

/**
 * Follows a share over its socket, and by polling whenever the socket is not delivering.
 * Calls `onView(view)` or `onLost()`. Returns the function that stops it.
 */
export function watchShare(slug, { onView, onLost }) {
  const path = `/live/${slug}`;
  let socket;
  let silentTicks = 0;
  let isSocketDelivering = false;
  let isSocketDue = false;
  let viewCount = 0;

  function accept(view) {
    viewCount++;
    if (!view?.active) stop();
    onView(view ?? { active: false });
  }

  // Whatever has arrived since a poll began is newer than its answer.
  function poll() {
    const countBefore = viewCount;
    const unlessOvertaken = (handle) => (result) => viewCount === countBefore && handle(result);
    readJson(path).then(unlessOvertaken(accept), unlessOvertaken(onLost));
  }

  function connect() {
    socket?.close();
    silentTicks = 0;
    isSocketDelivering = false;
    isSocketDue = false;
    const opened = new WebSocket(location.origin.replace(/^http/, 'ws') + path);
    opened.onmessage = ({ data }) => {
      silentTicks = 0;
      isSocketDelivering = true;
      accept(JSON.parse(data));
    };
    opened.onclose = ({ code }) => {
      if (socket !== opened) return;
      isSocketDue = isSocketDelivering || Object.values(CLOSED_FOR_NOW).includes(code);
      if (isSocketDue && !isSocketDelivering) onLost();
      isSocketDelivering = false;
    };
    socket = opened;
  }

  function refresh() {
    poll();
    // In a turn of its own, because a browser that forbids sockets throws here.
    Promise.resolve()
      .then(connect)
      .catch(() => {});
  }

  function tick() {
    // Sockets get through here. Polling as well would double the rush on a server that every viewer returns to.
    if (isSocketDue) connect();
    else if (++silentTicks > SOCKET_PATIENCE_TICKS) refresh();
    else if (!isSocketDelivering) poll();
  }

  const wake = () => document.hidden || refresh();
  const wakeEvents = ['visibilitychange', 'online', 'offline'];
  const timer = setInterval(tick, UPDATE_EVERY_MS);

  function stop() {
    clearInterval(timer);
    wakeEvents.forEach((name) => window.removeEventListener(name, wake));
    socket?.close();
  }

  wakeEvents.forEach((name) => window.addEventListener(name, wake));
  refresh();
  return stop;
}
