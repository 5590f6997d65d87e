import { useSelector } from 'react-redux';
import { useRider } from '../../data/hooks/useRider.js';
import { tones } from '../../theme/index.js';

/** The route of a guided ride as lines for a dark map: one, or none. */
export function useRouteLines() {
  const { guidance } = useRider();
  const points = useSelector((state) => state.guidance && guidance.line());
  return points ? [{ id: 'route', points, color: tones.dark.accent, width: 8 }] : [];
}
