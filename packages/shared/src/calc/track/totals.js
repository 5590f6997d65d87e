import { KMH_PER_MS, secondsBetween } from '../fix.js';
import { haversineM } from '../geo.js';

export const MOVING_KMH = 1;
const TOP_SPEED_SEC = 5;

const roundKmh = (speedMs) => Math.round(speedMs * KMH_PER_MS * 100) / 100;

/** Adds up the accepted points. After `end`, the next point begins a new segment. */
export function createTotals() {
  const points = [];
  const gaps = [];
  let [distanceM, movingSec, topSpeedMs] = [0, 0, 0];
  let recent = [];
  let segment = -1;

  function measure(from, to, endsGap) {
    const [stepM, stepSec] = [haversineM(from, to), secondsBetween(from, to)];
    distanceM += stepM;
    if ((stepM / stepSec) * KMH_PER_MS > MOVING_KMH) movingSec += stepSec;
    if (endsGap)
      gaps.push({ index: points.length, startT: from.t, endT: to.t, distanceM: Math.round(stepM) });

    while (recent.length > 1 && secondsBetween(recent[1], to) >= TOP_SPEED_SEC) recent.shift();
    const spanSec = secondsBetween(recent[0], to);
    if (spanSec >= TOP_SPEED_SEC)
      topSpeedMs = Math.max(topSpeedMs, (distanceM - recent[0].distanceM) / spanSec);
  }

  return {
    points,
    gaps,
    add(point, endsGap) {
      if (recent.length > 0) measure(points.at(-1), point, endsGap);
      else segment = Math.max(segment + 1, point.segment ?? 0);
      recent.push({ t: point.t, distanceM });
      points.push((point.segment ?? 0) === segment ? point : { ...point, segment });
    },
    end: () => void (recent = []),
    figures() {
      const averageMs = movingSec > 0 ? distanceM / movingSec : 0;
      return {
        distanceM: Math.round(distanceM),
        movingSec: Math.round(movingSec),
        avgKmh: roundKmh(averageMs),
        maxKmh: roundKmh(movingSec > 0 ? Math.max(topSpeedMs, averageMs) : 0),
      };
    },
  };
}
