export const HOLD_MS = 300;
const TAP_SLOP_PX = 12;
const SWIPE_PX = 60;
const BACK_ZONE_SHARE = 0.3;

/** What a finished touch asks for, or null if it was a hold or too short a drag. `xShare` runs from 0 to 1. */
export function readGesture({ dx, dy, heldMs, xShare }) {
  const distancePx = Math.max(Math.abs(dx), Math.abs(dy));
  if (distancePx >= SWIPE_PX && Math.abs(dx) > Math.abs(dy)) return dx < 0 ? 'nextAuthor' : 'previousAuthor';
  if (distancePx >= SWIPE_PX) return dy > 0 ? 'close' : 'viewers';
  if (distancePx > TAP_SLOP_PX || heldMs >= HOLD_MS) return null;
  return xShare < BACK_ZONE_SHARE ? 'previous' : 'next';
}
