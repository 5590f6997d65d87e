import { clamp } from '../clamp.js';
import { secondsBetween } from '../fix.js';
import { haversineM, pathLengthM } from '../geo.js';
import { median, medianPoint } from '../median.js';

// Long enough to step over a receiver's wobble. Its chord is 1.5% short on a bend of 25 m radius.
const STRIDE_M = 15;
const MOVING_SPEED_MS = 1;
const MIN_REST_RADIUS_M = 20;
const MAX_REST_RADIUS_M = 40;
const SLOW_STRIDE_SEC = 8;
const STANDING_SPEED_MS = 0.5;
const STRIDE_SCATTERS = 4;
const CLEAN_SCATTER_M = 0.02;
const CLEAN_MAX_WINDING = 1.5;
const CORNER_DETOUR_M = 1;
const REPORTED_SPEED_MARGIN = 1.15;
const GAP_SEC = 30;
const GAP_M = 50;
const GAP_INTERVALS = 5;

/** The fixes that lengthen a stride most, if that is by more than noise and leaves it within `reachM`. */
function cornersOf(path, scatterM, reachM) {
  const [from, to] = [path[0], path.at(-1)];
  const viasM = path.map((fix) => haversineM(from, fix) + haversineM(fix, to));
  const longestM = viasM.reduce((a, b) => Math.max(a, b));
  const isCorner = longestM - viasM[0] > CORNER_DETOUR_M + scatterM / 2 && longestM <= reachM + scatterM;
  if (!isCorner) return [];
  const index = viasM.indexOf(longestM);
  if (secondsBetween(from, to) > SLOW_STRIDE_SEC) return [path[index]];
  const [before, after] = [path.slice(0, index + 1), path.slice(index)].map((leg) =>
    cornersOf(leg, scatterM, reachM),
  );
  return [...before, path[index], ...after];
}

/** The two ends of a silence that fills most of a stride: many devices send nothing while they stand. */
function silentStop(path) {
  const halfSec = secondsBetween(path[0], path.at(-1)) / 2;
  const end = path.findIndex((fix, i) => i > 0 && secondsBetween(path[i - 1], fix) > halfSec);
  return end < 0 ? null : path.slice(Math.max(1, end - 1), Math.min(path.length - 1, end + 1));
}

/** The arrival at a stop and the departure, so that the time between them is not moving time. */
function stopAmong(fixes) {
  const centre = medianPoint(fixes);
  const radiusM = 2 * median(fixes.map((fix) => haversineM(centre, fix)));
  const near = fixes.filter((fix) => haversineM(centre, fix) <= radiusM);
  const ends = [near[0], near.at(-1)];
  if (2 * radiusM >= STANDING_SPEED_MS * secondsBetween(...ends)) return null;
  return ends.map((fix) => ({ ...fix, ...centre }));
}

/**
 * Walks the track in strides, keeping the corners between them. A fix that has not got clear of the last point
 * adds nothing, so a phone at rest gathers no distance. Passes on each point, and whether a gap ends at it.
 */
export function stride(next) {
  let anchor = null;
  let between = [];
  let scatterM = 0;
  let reportedM = 0;
  let usualIntervalSec = null;

  // A receiver measures speed apart from position. Fixes that outrun that speed are wandering, not riding.
  const reachM = () => reportedM * REPORTED_SPEED_MARGIN || Infinity;

  const isMovingTo = (fix) =>
    fix.speedMs >= MOVING_SPEED_MS ||
    haversineM(anchor, fix) >= MOVING_SPEED_MS * secondsBetween(anchor, fix);

  function isClear(fix, previous) {
    const distanceM = haversineM(anchor, fix);
    if (distanceM < STRIDE_SCATTERS * scatterM) return false;
    if (distanceM > reachM() + scatterM) return distanceM >= MAX_REST_RADIUS_M;
    const doubtM = (anchor.accuracyM ?? 0) + (fix.accuracyM ?? 0);
    if (distanceM >= clamp(doubtM, MIN_REST_RADIUS_M, MAX_REST_RADIUS_M)) return true;
    // Half a step is allowed for, so that strides are as often short as long.
    return distanceM + haversineM(previous, fix) / 2 >= STRIDE_M && isMovingTo(fix);
  }

  function keptBefore(fix) {
    const path = [anchor, ...between, fix];
    const isSlow = secondsBetween(anchor, fix) > SLOW_STRIDE_SEC;
    const isDirect = () => pathLengthM(path) <= CLEAN_MAX_WINDING * haversineM(anchor, fix);
    if (scatterM <= CLEAN_SCATTER_M && (!isSlow || isDirect())) return between;
    return (isSlow && (silentStop(path) ?? stopAmong(between))) || cornersOf(path, scatterM, reachM());
  }

  function strideTo(fix, endsGap = false) {
    if (between.length > 0) keptBefore(fix).forEach((kept) => next.add(kept, false));
    next.add(fix, endsGap);
    [anchor, between, reportedM] = [fix, [], 0];
  }

  const finishStride = () => between.length > 0 && strideTo(between.pop());

  /** A silence is a gap only if the rider moved in it, and the track is not always this sparse. */
  function isGap(previous, fix) {
    const intervalSec = secondsBetween(previous, fix);
    const isSilence = intervalSec > Math.max(GAP_SEC, GAP_INTERVALS * (usualIntervalSec ?? GAP_SEC));
    usualIntervalSec ??= Math.min(intervalSec, GAP_SEC);
    usualIntervalSec += (Math.min(intervalSec, GAP_SEC) - usualIntervalSec) / GAP_INTERVALS;
    return isSilence && haversineM(previous, fix) > GAP_M;
  }

  return {
    add(fix, fixScatterM) {
      scatterM = fixScatterM;
      if (!anchor) return strideTo(fix);
      const previous = between.at(-1) ?? anchor;
      reportedM += Math.max(previous.speedMs ?? 0, fix.speedMs ?? 0) * secondsBetween(previous, fix);
      if (isGap(previous, fix)) {
        finishStride();
        strideTo(fix, true);
      } else if (isClear(fix, previous)) strideTo(fix);
      else between.push(fix);
    },
    end() {
      finishStride();
      anchor = null;
      next.end();
    },
  };
}
