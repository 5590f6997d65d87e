import { toFix } from './toFix.js';

const PERMISSIONS = { granted: 'precise', prompt: 'denied', denied: 'blocked' };

// Safari and Firefox go on answering `prompt` after a grant for this visit only.
let wasGranted = false;

async function permission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' && wasGranted ? 'precise' : PERMISSIONS[state];
}

const locate = (options) =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));

export const location = {
  permission,
  async requestPermission() {
    if ((await permission()) !== 'denied') return permission();
    wasGranted = await locate({ timeout: 1, maximumAge: Infinity }).then(
      () => true,
      (error) => error.code !== error.PERMISSION_DENIED,
    );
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
