import { toFix } from './toFix.js';

const PERMISSIONS = { granted: 'precise', prompt: 'denied', denied: 'blocked' };

// Safari and Firefox go on answering `prompt` after a grant for this visit only.
let wasGranted = false;

const readStatus = () => navigator.permissions.query({ name: 'geolocation' });

async function permission() {
  const { state } = await readStatus();
  return state === 'prompt' && wasGranted ? 'precise' : PERMISSIONS[state];
}

const locate = (options) =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));

export const location = {
  permission,
  async requestPermission() {
    if ((await permission()) !== 'denied') return permission();
    const status = await readStatus();
    // It has no timeout, because Chromium's can run out before the rider has answered.
    const located = locate({ maximumAge: Infinity }).then(
      () => (wasGranted = true),
      (error) => (wasGranted = error.code === error.POSITION_UNAVAILABLE),
    );
    await Promise.race([located, new Promise((resolve) => (status.onchange = resolve))]);
    return permission();
  },
  // No page can open the browser's settings.
  openSettings: async () => {},
  watch(onFix, onError) {
    const id = navigator.geolocation.watchPosition((position) => onFix(toFix(position)), onError, {
      enableHighAccuracy: true,
    });
    return () => navigator.geolocation.clearWatch(id);
  },
  once: ({ timeoutMs, maxAgeMs }) =>
    locate({ enableHighAccuracy: true, timeout: timeoutMs, maximumAge: maxAgeMs }).then(toFix, () => null),
};
