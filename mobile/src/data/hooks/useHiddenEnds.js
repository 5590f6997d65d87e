import { hideEnds } from '@cyclist-safety/shared/calc/hideEnds';
import { useMemo } from 'react';
import { useUser } from './useUser.js';

/** The part of the rider's own line that others get to see, or all of it unless `isHiding`. Works offline. */
export function useHiddenEnds(points, isHiding = true) {
  const { privacyKey } = useUser();
  return useMemo(
    () => (points && isHiding ? hideEnds(points, privacyKey) : points),
    [points, isHiding, privacyKey],
  );
}
