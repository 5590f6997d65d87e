import { useEffect, useState } from 'react';
import { startMapKit } from '../../device/mapKit.js';

/** MapKit's key once MapKit has started, and otherwise null. */
export function useYandexKey() {
  const [startedKey, setStartedKey] = useState(null);
  useEffect(() => {
    const key = process.env.EXPO_PUBLIC_YANDEX_MAPKIT_KEY?.trim();
    if (key) startMapKit(key).then((hasStarted) => hasStarted && setStartedKey(key));
  }, []);
  return startedKey;
}
