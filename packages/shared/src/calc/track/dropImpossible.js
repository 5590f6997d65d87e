import { secondsBetween, speedBetween } from '../fix.js';

const IMPOSSIBLE_SPEED_MS = 40;
const TRUSTED_FIXES = 4;
const RELOCATION_SEC = 20;

/**
 * Drops fixes that no rider could have reached. Such fixes gather as a rival track, which takes over if it
 * lasts: then it was the earlier fixes that were wrong, and the two are not joined.
 */
export function dropImpossible(next) {
  let last = null;
  let unproven = [];
  let rival = [];

  function release() {
    unproven?.forEach(next.add);
    unproven = null;
  }

  function follow(fix) {
    last = fix;
    rival = [];
    if (!unproven) return next.add(fix);
    if (unproven.push(fix) >= TRUSTED_FIXES) release();
  }

  function belongs(fix) {
    const speed = speedBetween(last, fix);
    return speed <= IMPOSSIBLE_SPEED_MS && (rival.length === 0 || speed <= speedBetween(rival.at(-1), fix));
  }

  const hasRivalWon = () =>
    unproven
      ? rival.length > unproven.length
      : rival.length >= TRUSTED_FIXES && secondsBetween(rival[0], rival.at(-1)) >= RELOCATION_SEC;

  return {
    add(fix) {
      if (!last || belongs(fix)) return follow(fix);
      if (rival.length > 0 && speedBetween(rival.at(-1), fix) > IMPOSSIBLE_SPEED_MS) rival = [];
      rival.push(fix);
      if (!hasRivalWon()) return;
      next.end();
      unproven = [];
      rival.forEach(follow);
    },
    end() {
      release();
      next.end();
      [last, unproven, rival] = [null, [], []];
    },
  };
}
