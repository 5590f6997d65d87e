import { boundsOf } from '@cyclist-safety/shared/calc/geometry';
import { frameView, panBy, viewBoxOf, zoomBy } from '@cyclist-safety/shared/map/camera';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

/** Where a map looks: what its props ask for, until the rider moves it. */
export function useCamera({ size, fit, center, spanM, viewKey, onViewChange }) {
  const bounds = useMemo(() => boundsOf(fit), [fit]);
  const [state, setState] = useState({ camera: null });
  const request = center ? `${viewKey} ${spanM}` : `${viewKey} ${bounds}`;
  const target = center ? `${center.lat} ${center.lng}` : null;
  const { camera, isHeld } = state;

  const isOutdated =
    state.request !== request || state.target !== target || (state.size !== size && !state.isMoved);
  if (size && isOutdated && !isHeld) {
    const framed = frameView(size, { bounds, center, spanM });
    // A map that follows a rider keeps the zoom that they chose.
    const isMoved = state.isMoved && state.request === request;
    setState({
      request,
      target,
      size,
      isMoved,
      camera: isMoved ? { ...framed, scale: camera.scale } : framed,
    });
  }

  const reportView = useEffectEvent(() => onViewChange?.(viewBoxOf(camera, size)));
  useEffect(() => {
    if (camera && !isHeld) reportView();
  }, [camera, size, isHeld]);

  const moves = useMemo(() => {
    const move = (change) => setState((old) => ({ ...old, isMoved: true, camera: change(old.camera) }));
    return {
      pan: (rightPx, downPx) => move((old) => panBy(old, rightPx, downPx)),
      zoom: (factor, focus) => move((old) => zoomBy(old, size, factor, focus)),
      moveTo: (next) => move(() => next),
      hold: (isDown) => setState((old) => ({ ...old, isHeld: isDown })),
    };
  }, [size]);

  return { camera, isHeld, ...moves };
}
