import { MINUTE_MS, SECOND_MS } from '../constants/time.js';
import { isPrecise, secondsBetween, speedBetween } from './fix.js';
import { haversineM } from './geo.js';
import { median, medianPoint } from './median.js';

export const STILL_MS = 5 * MINUTE_MS;
export const COUNTDOWN_MS = 60 * SECOND_MS;

const MOVED_M = 20;
const DENSE_SEC = 6;
const RIDING_SPEED_MS = 1;
const RIDING_FIXES = 8;
const RUN_UP_SEC = 10;
const AWAY = { share: 0.12, fixes: 4 };
const CIRCLING = { share: 0.85, fixes: 10, ofLimit: 0.6, mostM: 16 };

const doubtM = (a, b) => (a.accuracyM ?? 0) + (b.accuracyM ?? 0);
const limitM = (a, b) => Math.max(MOVED_M, doubtM(a, b));
const isAway = (a, b) => haversineM(a, b) >= limitM(a, b);

const medianOf = (fixes) => ({
  ...medianPoint(fixes),
  accuracyM: median(fixes.map((fix) => fix.accuracyM ?? 0)),
  speedMs: median(fixes.map((fix) => fix.speedMs ?? 0)),
});

/**
 * Judges whether a rider has moved in the last five minutes. Places are running medians, so a stray fix is not
 * movement. They are held against the middle of the five minutes, which drift shifts less than any one of them,
 * and which a lap never visits.
 */
export function createMovementLog(startPlace) {
  const fixes = startPlace ? [startPlace] : [];
  const places = [...fixes];
  let oldest = 0;

  function placeAt(index) {
    const [from, to] = [fixes[Math.max(0, index - 2)], fixes[Math.min(fixes.length - 1, index + 2)]];
    const isDense = secondsBetween(from, to) <= DENSE_SEC;
    // A lone fix after a silence is all there is to go by.
    if (!isDense && (index === 0 || index === fixes.length - 1)) return fixes[index];
    const size = isDense ? 5 : 3;
    const start = Math.max(0, Math.min(index - (size >> 1), fixes.length - size));
    return { ...medianOf(fixes.slice(start, start + size)), t: fixes[index].t };
  }

  function forgetBefore(time) {
    while (fixes[oldest + 1]?.t <= time) oldest++;
    while (oldest > 1 && secondsBetween(fixes[0], fixes[oldest]) > RUN_UP_SEC) {
      fixes.shift();
      places.shift();
      oldest--;
    }
  }

  /** The last 20 m of a ride are movement too, so the five minutes run from the stop itself. */
  function isRollingIn() {
    const [runUp, here] = [places[0], places[oldest]];
    if (oldest === fixes.length - 1 || !isAway(runUp, here)) return false;
    return speedBetween(fixes[oldest], fixes[oldest + 1]) >= speedBetween(runUp, here) / 2;
  }

  function areEndsApart() {
    const [first, last] = [places[oldest], places.at(-1)];
    // Drift can carry two places in opposite directions.
    const margin = isPrecise(first) && isPrecise(last) ? 2 : 1;
    return haversineM(first, last) >= Math.max(MOVED_M, margin * doubtM(first, last));
  }

  function hasLeftTheMiddle() {
    const recent = places.slice(oldest);
    const middle = medianOf(recent);
    const isEnough = (found, rule) => found.length >= Math.max(rule.fixes, rule.share * recent.length);
    const isRiding = (fix, i) =>
      recent[i].speedMs >= RIDING_SPEED_MS &&
      isPrecise(fix) &&
      haversineM(middle, fix) >= MOVED_M &&
      haversineM(middle, recent[i]) >= MOVED_M / 2;
    const isOffCentre = (fix) =>
      isPrecise(fix) &&
      haversineM(middle, fix) >= Math.min(CIRCLING.mostM, CIRCLING.ofLimit * limitM(middle, fix));
    return (
      isAway(middle, recent[0]) ||
      isEnough(
        recent.filter((place) => isAway(middle, place)),
        AWAY,
      ) ||
      isEnough(fixes.slice(oldest).filter(isOffCentre), CIRCLING) ||
      fixes.slice(oldest).filter(isRiding).length >= RIDING_FIXES
    );
  }

  return {
    lastPlace: () => places.at(-1),
    /** Whether the rider was under way at the last fix before the five minutes. */
    wasRiding: () =>
      fixes.length > 0 && haversineM(places[0], places[oldest]) >= RIDING_SPEED_MS * RUN_UP_SEC,
    /** Takes fixes of any accuracy. */
    add(fix) {
      if (fix.t <= fixes.at(-1)?.t) return;
      fixes.push(fix);
      for (let i = Math.max(0, fixes.length - 3); i < fixes.length; i++) places[i] = placeAt(i);
      forgetBefore(fix.t - STILL_MS);
    },
    /** False also when there are no fixes to tell by. */
    hasMoved(now) {
      if (fixes.length === 0) return false;
      forgetBefore(now - STILL_MS);
      return areEndsApart() || isRollingIn() || hasLeftTheMiddle();
    },
  };
}
