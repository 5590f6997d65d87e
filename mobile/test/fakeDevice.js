import axios from 'axios';
import { nearestPlace } from '../../server/geo/places.js';
import { createFakeLocation } from './fakes/fakeLocation.js';
import { createFakeHaptics, createFakeNotifications } from './fakes/fakeNotifications.js';
import { createFakeSockets } from './fakes/fakeSockets.js';
import { createMemoryStorage } from './fakes/memoryStorage.js';
import { createFakePhotoLibrary } from './fakes/photoLibrary.js';
import { createSimulatedClock } from './fakes/simulatedClock.js';

function createSwitch({ reportsAtFirst }) {
  const listeners = new Set();
  let isOn = true;
  return {
    isOn: () => isOn,
    set(value) {
      isOn = value;
      listeners.forEach((listener) => listener(value));
    },
    watch(listener) {
      listeners.add(listener);
      if (reportsAtFirst) listener(isOn);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * A phone for `createCore` in Node. It outlives a core, so a second core on it is the app after a restart.
 * `network.set(isOnline)` and `appState.set(isInFront)` work the phone.
 */
export function createFakeDevice({ serverUrl, clock = createSimulatedClock(), language = 'en' } = {}) {
  const network = createSwitch({ reportsAtFirst: true });
  const appState = createSwitch({ reportsAtFirst: false });
  const openedUrls = [];
  const composedTexts = [];
  let secret = null;

  return {
    ...createFakePhotoLibrary(),
    appState: { ...appState, isInFront: appState.isOn },
    clock,
    composedTexts,
    composeSms: async (to, text) => void composedTexts.push({ to, text }),
    haptics: createFakeHaptics(),
    http: (request) =>
      serverUrl && network.isOn()
        ? axios({ ...request, baseURL: serverUrl, proxy: false })
        : Promise.reject(new Error('Network Error')),
    keychain: {
      read: async () => secret,
      write: async (value) => void (secret = value),
      clear: async () => void (secret = null),
    },
    location: createFakeLocation(clock),
    network,
    notifications: createFakeNotifications(),
    openedUrls,
    openSocket: createFakeSockets(serverUrl, network),
    openUrl: async (url) => void openedUrls.push(url),
    phoneLanguages: () => [language],
    places: {
      nearest: async (point) => nearestPlace(point),
      nearestName: async (point) => nearestPlace(point)?.name ?? null,
    },
    serverUrl,
    stayAwake: () => () => {},
    storage: createMemoryStorage(),
  };
}
