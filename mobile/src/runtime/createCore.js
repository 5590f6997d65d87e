import { contract } from '@cyclist-safety/shared/contract';
import { createClient } from '../data/client.js';
import { createStorage } from '../data/storage.js';
import { i18n, pickLanguage } from '../i18n/index.js';
import { reportFault } from '../lib/reportFault.js';
import { connectionChanged } from '../store/connection.js';
import { createStore, watchStore } from '../store/index.js';
import { createSession } from './session.js';

const PROBE_MS = 10_000;

/** Everything that the app does with no screen mounted, on the adapters in `device`. */
export function createCore(device) {
  const store = createStore();
  const storage = createStorage(device.storage, 'app/');
  const call = createClient(device.http, (isServerReachable) =>
    store.dispatch(connectionChanged({ isServerReachable })),
  );
  const reconnectListeners = new Set([refreshSettings]);
  const announceReconnect = () => reconnectListeners.forEach((listener) => listener());
  let stopWatching = [];

  /** Calls `listener` whenever trying the server again is worthwhile. Returns the function that stops it. */
  function onReconnect(listener) {
    reconnectListeners.add(listener);
    return () => reconnectListeners.delete(listener);
  }

  async function refreshSettings() {
    const settings = await call(contract.system.settings).catch(() => null);
    if (!settings) return;
    store.dispatch(connectionChanged({ settings }));
    await storage.write({ settings }).catch(reportFault);
  }

  // A server or data quota that comes back raises no network event.
  async function probeServer() {
    const isCutOff = () => !store.getState().connection.isServerReachable;
    if (!isCutOff() || !store.getState().connection.isOnline || !device.appState.isInFront()) return;
    await refreshSettings();
    if (!isCutOff()) announceReconnect();
  }

  async function restorePreferences() {
    i18n.changeLanguage(pickLanguage(device.phoneLanguages()));
    const [language, settings] = await storage.readMany(['language', 'settings']);
    if (language) i18n.changeLanguage(language);
    store.dispatch(connectionChanged({ settings }));
  }

  const session = createSession({ device, store, call, onReconnect }, storage);

  return {
    store,
    call,
    session,
    /** Resolves when a stored rider's managers are running. It waits for storage, never for the network. */
    async start() {
      await restorePreferences().catch(reportFault);
      await session.restore();
      stopWatching = [
        device.network.watch((isOnline) => {
          store.dispatch(connectionChanged({ isOnline }));
          if (isOnline) announceReconnect();
        }),
        device.appState.watch((isInFront) => isInFront && announceReconnect()),
        watchStore(
          store,
          (state) => state.session.isExpired,
          (isExpired) => isExpired || announceReconnect(),
        ),
        device.clock.every(PROBE_MS, probeServer),
      ];
    },
    async chooseLanguage(language) {
      await storage.write({ language });
      i18n.changeLanguage(language);
      await session.rider?.account.change({ language });
    },
    async stop() {
      stopWatching.forEach((stop) => stop());
      await session.rider?.close();
    },
  };
}
