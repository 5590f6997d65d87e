import { NativeModules, Platform } from 'react-native';

/**
 * Keeps timers running with the screen off, until the returned function is called. Android sleeps between fixes
 * even under a foreground service, so a rider who fell where there is no signal would never be asked.
 */
export function stayAwake() {
  if (Platform.OS !== 'android') return () => {};
  NativeModules.WakeLock.acquire();
  return () => NativeModules.WakeLock.release();
}
