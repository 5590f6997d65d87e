import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { watchShare } from './watchShare.js';

const VIEW = { active: true };
let sockets, fetch, onLost;

const nextTick = () => vi.advanceTimersByTimeAsync(5000);
const closeSocket = (code) => sockets.at(-1).onclose({ code });

beforeEach(async () => {
  vi.useFakeTimers();
  [sockets, fetch, onLost] = [[], vi.fn(async () => ({ ok: true, json: async () => VIEW })), vi.fn()];
  class WebSocket {
    close = vi.fn();
    constructor() {
      sockets.push(this);
    }
  }
  const browser = { WebSocket, fetch, window: new EventTarget(), location: { origin: 'http://127.0.0.1' } };
  Object.entries(browser).forEach((entry) => vi.stubGlobal(...entry));
  watchShare('slug', { onView() {}, onLost });
  await vi.advanceTimersByTimeAsync(0);
  sockets[0].onmessage({ data: JSON.stringify(VIEW) });
  fetch.mockClear();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('a dropped socket is replaced with no poll, and polling begins if its successor fails', async () => {
  closeSocket(1006);
  await nextTick();
  expect([sockets.length, fetch.mock.calls.length]).toEqual([2, 0]);
  closeSocket(1006);
  await nextTick();
  expect([sockets.length, fetch.mock.calls.length]).toEqual([2, 1]);
  expect(onLost).not.toHaveBeenCalled();
});

test('while the server turns sockets away, the page says it is cut off and tries one each period', async () => {
  closeSocket(1012);
  for (const tries of [1, 2, 3]) {
    await nextTick();
    closeSocket(1011);
    expect([sockets.length - 1, onLost.mock.calls.length]).toEqual([tries, tries]);
  }
  expect(fetch).not.toHaveBeenCalled();
});
