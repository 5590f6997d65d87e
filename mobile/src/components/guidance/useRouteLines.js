import { useSelector } from 'react-redux';
import { useRider } from '../../data/hooks/useRider.js';
import { colors, tones } from '../../theme/index.js';

const BRIGHT = { color: tones.dark.accent, width: 8 };
const DIM = { color: colors.accent, width: 6 };

/**
 * The route of a guided ride as lines for a dark map. The stretch ahead stands out, because it alone tells which
 * way to go where a loop begins or crosses itself.
 */
export function useRouteLines() {
  const { guidance } = useRider();
  const points = useSelector((state) => state.guidance && guidance.line());
  const stretch = useSelector((state) => state.guidance?.stretch);
  if (!points) return [];
  if (!stretch) return [{ id: 'route', points, ...BRIGHT }];
  return [
    { id: 'route', points, ...DIM },
    { id: 'ahead', points: stretch, ...BRIGHT },
  ];
}
