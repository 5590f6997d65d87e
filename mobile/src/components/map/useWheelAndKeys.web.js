import { listenForWheelAndKeys } from '@cyclist-safety/shared/map/wheelAndKeys';
import { useEffect, useRef } from 'react';

export function useWheelAndKeys({ pan, zoom }, isEnabled) {
  const surface = useRef(null);
  useEffect(() => {
    if (isEnabled) return listenForWheelAndKeys(surface.current, { pan, zoom });
  }, [isEnabled, pan, zoom]);
  return surface;
}
