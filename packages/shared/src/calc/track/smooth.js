import { secondsBetween, speedBetween } from '../fix.js';
import { haversineM } from '../geo.js';
import { median } from '../median.js';

const DENSE_SEC = 3.5;
const SCATTER_SAMPLES = 41;
const MIN_SCATTER_SAMPLES = 5;
const MAX_REACH_FIXES = 8;
const MAX_REACH_M = 23;
const SPEED_FIXES = 4;
const MAX_SHIFT_SCATTERS = 3;
const CORNER_SCATTERS = 4;
const REACH_FACTOR = 3.5;
// Noise of deviation s makes successive steps differ by a median of 0.6745 * sqrt(6) * s.
const STEP_CHANGE_PER_SCATTER = 1.65;

const dot = (a, b) => a.reduce((sum, value, i) => sum + value * b[i], 0);
const mean = (values) => values.reduce((sum, value) => sum + value) / values.length;

/** How far a step differs from the one before, along the direction of travel. A steady bend gives 0. */
function stepChangeM(earlier, before, fix) {
  const speed = speedBetween(earlier, fix);
  const squares = Math.abs(speedBetween(before, fix) ** 2 - speedBetween(earlier, before) ** 2);
  return speed && (squares / (2 * speed)) * secondsBetween(before, fix);
}

/**
 * The least-squares fit of a steady motion plus `bend(seconds)`. Gives the `place` where that puts `fix`, and by
 * how many square metres the bend fits better than a straight line.
 */
function fitBend(fix, neighbours, bend) {
  const times = neighbours.map((each) => secondsBetween(fix, each));
  const middleSec = mean(times);
  const along = times.map((time) => time - middleSec);
  const bends = times.map(bend);
  const [meanBend, lean] = [mean(bends), dot(bends, along) / dot(along, along)];
  const curveAt = (time) => bend(time) - meanBend - lean * (time - middleSec);
  const curve = times.map(curveAt);
  const curveSize = dot(curve, curve);
  const [place, bent] = [{}, {}];
  for (const axis of ['lat', 'lng']) {
    const offsets = neighbours.map((each) => each[axis] - fix[axis]);
    const [slope, depth] = [dot(offsets, along) / dot(along, along), dot(offsets, curve) / curveSize];
    place[axis] = fix[axis] + mean(offsets) - slope * middleSec + depth * curveAt(0);
    bent[axis] = fix[axis] + depth;
  }
  return { place, gainM2: haversineM(fix, bent) ** 2 * curveSize };
}

/** Unlike an average, a parabola does not cut bends. It would cut a sharp corner, which two straight legs fit better. */
function fitPlace(fix, neighbours, scatterM) {
  const [arc, corner] = [(time) => time * time, Math.abs].map((bend) => fitBend(fix, neighbours, bend));
  const isCorner = corner.gainM2 > Math.max(arc.gainM2, (CORNER_SCATTERS * scatterM) ** 2);
  return isCorner ? corner.place : arc.place;
}

/**
 * Measures how much the fixes scatter, and smooths them by that much and no more: a clean track passes
 * untouched. A bicycle's speed changes slowly, so steps of uneven length are noise, whatever accuracy the
 * receiver claims. Passes on each fix with its scatter in metres.
 */
export function smooth(next) {
  let fixes = [];
  let stepChangesM = [];
  let waiting = 0;

  function smoothed(index, scatterM) {
    const fix = fixes[index];
    const room = Math.min(index, fixes.length - 1 - index);
    if (room < 2 || scatterM * REACH_FACTOR < 1.5) return fix;
    const speed = median(fixes.slice(SPEED_FIXES).map((each, i) => speedBetween(fixes[i], each)));
    const wanted = (REACH_FACTOR * scatterM) / Math.sqrt(speed);
    const reach = Math.round(
      Math.min(room, wanted, MAX_REACH_M / (speed * secondsBetween(fix, fixes[index + 1]))),
    );
    if (reach < 2) return fix;
    const fitted = fitPlace(fix, fixes.slice(index - reach, index + reach + 1), scatterM);
    // A larger shift than noise can explain would be the rounding of a real corner.
    const share = Math.min(1, (MAX_SHIFT_SCATTERS * scatterM) / haversineM(fix, fitted));
    const shift = (axis) => Number((fix[axis] + (fitted[axis] - fix[axis]) * share).toFixed(7));
    return { ...fix, lat: shift('lat'), lng: shift('lng') };
  }

  function passOldest() {
    const scatterM =
      stepChangesM.length < MIN_SCATTER_SAMPLES ? 0 : median(stepChangesM) / STEP_CHANGE_PER_SCATTER;
    next.add(smoothed(fixes.length - waiting--, scatterM), scatterM);
  }

  function drain() {
    while (waiting > 0) passOldest();
    fixes = [];
  }

  return {
    add(fix) {
      if (fixes.length > 0 && secondsBetween(fixes.at(-1), fix) > DENSE_SEC) drain();
      if (fixes.length >= 2) {
        stepChangesM.push(stepChangeM(fixes.at(-2), fixes.at(-1), fix));
        if (stepChangesM.length > SCATTER_SAMPLES) stepChangesM.shift();
      }
      if (fixes.push(fix) > 2 * MAX_REACH_FIXES + 1) fixes.shift();
      if (++waiting > MAX_REACH_FIXES) passOldest();
    },
    end() {
      drain();
      stepChangesM = [];
      next.end();
    },
  };
}
