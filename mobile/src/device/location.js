import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { toFix } from './toFix.js';

const IS_IOS = Platform.OS === 'ios';
const NEEDED = IS_IOS
  ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
  : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

// By default the library reports only after 100 m, and gives up if Google's Wi-Fi positioning is declined.
const PRECISE = {
  accuracy: { android: 'high', ios: 'best' },
  enableHighAccuracy: true,
  distanceFilter: 0,
  forceRequestLocation: true,
};
const EVERY_SECOND = {
  ...PRECISE,
  interval: 1000,
  fastestInterval: 1000,
  showsBackgroundLocationIndicator: true,
  pauseUpdatesAutomatically: false,
};

async function describe(statuses) {
  const [best, coarse] = NEEDED.map((permission) => statuses[permission]);
  if (best === 'granted')
    return IS_IOS && (await checkLocationAccuracy()) === 'reduced' ? 'coarse' : 'precise';
  if (coarse === 'granted') return 'coarse';
  return best === 'denied' ? 'denied' : 'blocked';
}

export const location = {
  /** `precise`, `coarse`, `denied` (it can be asked for) or `blocked` (only the phone's settings can allow it). */
  permission: async () => describe(await checkMultiple(NEEDED)),
  requestPermission: async () => describe(await requestMultiple(NEEDED)),
  openSettings: () => openSettings('application'),
  /** Only the first watcher's options count, so `runtime/locator.js` keeps the only one. */
  watch(onFix, onError, { ask }) {
    const options = { ...EVERY_SECOND, showLocationDialog: ask };
    // iOS calls a lost signal an error, and keeps trying. Stopping its watcher with the screen off would suspend
    // the app, and the safety check with it.
    const onFailure = IS_IOS ? null : onError;
    const id = Geolocation.watchPosition((position) => onFix(toFix(position)), onFailure, options);
    return () => Geolocation.clearWatch(id);
  },
  /** A fix or null. With `ask`, Android may offer to switch location on. */
  once: ({ timeoutMs, maxAgeMs, ask }) =>
    new Promise((resolve) =>
      Geolocation.getCurrentPosition(
        (position) => resolve(toFix(position)),
        () => resolve(null),
        { ...PRECISE, timeout: timeoutMs, maximumAge: maxAgeMs, showLocationDialog: ask },
      ),
    ),
};
