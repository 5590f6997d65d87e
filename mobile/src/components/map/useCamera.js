import { boundsOf } from '@cyclist-safety/shared/calc/geometry';
import { viewBoxOf } from '@cyclist-safety/shared/map/camera';
import { followRequest, movesFor, UNFRAMED_VIEW } from '@cyclist-safety/shared/map/viewState';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

/** Where a map looks: what its props ask for, until the rider moves it. */
export function useCamera({ fit, onViewChange, ...request }) {
  const { size } = request;
  const [stored, setStored] = useState(UNFRAMED_VIEW);
  const view = followRequest(stored, { ...request, bounds: useMemo(() => boundsOf(fit), [fit]) });
  if (view !== stored) setStored(view);
  const { camera, isHeld } = view;

  const reportView = useEffectEvent(() => onViewChange?.(viewBoxOf(camera, size)));
  useEffect(() => {
    if (camera && !isHeld) reportView();
  }, [camera, size, isHeld]);

  return { camera, isHeld, ...useMemo(() => movesFor(setStored, size), [size]) };
}
