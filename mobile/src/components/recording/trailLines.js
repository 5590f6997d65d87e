import { colors } from '../../theme/index.js';

/** The recorder's trail as the lines of a dark map. */
export const trailLines = (pieces) =>
  pieces.map(({ id, points, isGap }) => ({
    id,
    points,
    color: isGap ? colors.warning : colors.white,
    width: isGap ? 3 : 5,
    dashed: isGap,
  }));
