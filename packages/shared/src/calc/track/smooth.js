import { secondsBetween, speedBetween } from '../fix.js';
import { offsetPoint } from '../geo.js';
import { createRunningMedian } from '../median.js';
import { fitPlace } from './fitPlace.js';

const DENSE_SEC = 3.5;
const SCATTER_SAMPLES = 41;
const MIN_SCATTER_SAMPLES = 5;
const MAX_REACH_FIXES = 8;
const WINDOW_FIXES = 2 * MAX_REACH_FIXES + 1;
const MAX_REACH_M = 23;
const SPEED_FIXES = 4;
const MAX_SHIFT_SCATTERS = 3;
const REACH_FACTOR = 3.5;
// Noise of deviation s makes successive steps differ by a median of 0.6745 * sqrt(6) * s.
const STEP_CHANGE_PER_SCATTER = 1.65;

const toCentimetre = (degrees) => Math.round(degrees * 1e7) / 1e7;

/** How far a step differs from the one before, along the direction of travel. A steady bend gives 0. */
function stepChangeM(earlier, before, fix) {
  const speed = speedBetween(earlier, fix);
  const squares = Math.abs(speedBetween(before, fix) ** 2 - speedBetween(earlier, before) ** 2);
  return speed && (squares / (2 * speed)) * secondsBetween(before, fix);
}

/**
 * Measures how much the fixes scatter, and smooths them by that much and no more: a clean track passes
 * untouched. A bicycle's speed changes slowly, so steps of uneven length are noise, whatever accuracy the
 * receiver claims. Passes on each fix with its scatter in metres.
 */
export function smooth(next) {
  const stepChangesM = createRunningMedian(SCATTER_SAMPLES);
  const speeds = createRunningMedian(WINDOW_FIXES - SPEED_FIXES);
  let fixes = [];
  let waiting = 0;

  function smoothed(index, scatterM) {
    const fix = fixes[index];
    const room = Math.min(index, fixes.length - 1 - index);
    if (room < 2 || scatterM * REACH_FACTOR < 1.5) return fix;
    const speed = speeds.median();
    const wanted = (REACH_FACTOR * scatterM) / Math.sqrt(speed);
    const reach = Math.round(
      Math.min(room, wanted, MAX_REACH_M / (speed * secondsBetween(fix, fixes[index + 1]))),
    );
    if (reach < 2) return fix;
    const { eastM, northM } = fitPlace(fixes, index, reach, scatterM);
    // A larger shift than noise can explain would be the rounding of a real corner.
    const share = Math.min(1, (MAX_SHIFT_SCATTERS * scatterM) / Math.sqrt(eastM * eastM + northM * northM));
    const { lat, lng } = offsetPoint(fix, eastM * share, northM * share);
    return { ...fix, lat: toCentimetre(lat), lng: toCentimetre(lng) };
  }

  function passOldest() {
    const scatterM =
      stepChangesM.count() < MIN_SCATTER_SAMPLES ? 0 : stepChangesM.median() / STEP_CHANGE_PER_SCATTER;
    next.add(smoothed(fixes.length - waiting--, scatterM), scatterM);
  }

  function drain() {
    while (waiting > 0) passOldest();
    fixes = [];
    speeds.clear();
  }

  return {
    add(fix) {
      if (fixes.length > 0 && secondsBetween(fixes.at(-1), fix) > DENSE_SEC) drain();
      if (fixes.length >= 2) stepChangesM.add(stepChangeM(fixes.at(-2), fixes.at(-1), fix));
      if (fixes.length >= SPEED_FIXES) speeds.add(speedBetween(fixes.at(-SPEED_FIXES), fix));
      if (fixes.push(fix) > WINDOW_FIXES) fixes.shift();
      if (++waiting > MAX_REACH_FIXES) passOldest();
    },
    end() {
      drain();
      stepChangesM.clear();
      next.end();
    },
  };
}
