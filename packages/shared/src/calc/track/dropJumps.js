import { secondsBetween, speedBetween } from '../fix.js';
import { haversineM } from '../geo.js';

const MIN_DETOUR_M = 30;
const LONGEST_STRAY_DETOUR_M = 200;
const RESTING_STEP_M = 12;
const SUDDEN_FACTOR = 2;
const CRUISING_SPEED_MS = 8;
const FASTEST_U_TURN_MS = 12;

/** Drops single fixes that leap out and back. A real U-turn is told apart by its unchanged speed. */
export function dropJumps(next) {
  let [earlier, before, held] = [];

  const isSudden = (speed, usualSpeed) => speed > SUDDEN_FACTOR * Math.max(usualSpeed, CRUISING_SPEED_MS);

  function isJump(after) {
    const viaM = haversineM(before, held) + haversineM(held, after);
    if (viaM < MIN_DETOUR_M) return false;
    const directM = haversineM(before, after);
    if (viaM - directM < MIN_DETOUR_M || viaM < SUDDEN_FACTOR * directM) return false;
    const speed = viaM / secondsBetween(before, after);
    const usualSpeed = earlier
      ? Math.min(speedBetween(earlier, before), FASTEST_U_TURN_MS)
      : CRUISING_SPEED_MS;
    const wasResting = earlier && haversineM(earlier, before) < RESTING_STEP_M;
    // Without an accuracy it may be a drawn or thinned track, in which a whole side trip is one point.
    const mayBeDrawn = held.accuracyM == null && !(wasResting && viaM < LONGEST_STRAY_DETOUR_M);
    return mayBeDrawn ? isSudden(speed, usualSpeed) : speed > SUDDEN_FACTOR * usualSpeed;
  }

  return {
    add(fix) {
      if (!before) return void (before = fix);
      if (held && !isJump(fix)) {
        // The first and the last fix have only one leg to be judged by.
        if (!earlier && !isSudden(speedBetween(before, held), speedBetween(held, fix))) next.add(before);
        next.add(held);
        [earlier, before] = [before, held];
      }
      held = fix;
    },
    end() {
      if (before && !earlier) next.add(before);
      const leapsOut = earlier && isSudden(speedBetween(before, held), speedBetween(earlier, before));
      if (held && !leapsOut) next.add(held);
      next.end();
      [earlier, before, held] = [];
    },
  };
}
