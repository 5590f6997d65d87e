import { isOnEarth, isPrecise } from './fix.js';
import { haversineM } from './geo.js';

const KMH_PER_MS = 3.6;
const GAP_SEC = 30;

/**
 * The figures of a track, and the `points` that count towards them. Each of `gaps` is
 * `{index, startT, endT, distanceM}`: the straight line that ends at `points[index]`.
 */
export function summariseTrack(fixes) {
  const track = { points: [], distanceM: 0, movingSec: 0, maxKmh: 0, gaps: [] };
  for (const fix of fixes) {
    const last = track.points.at(-1);
    if (!isOnEarth(fix) || !isPrecise(fix) || fix.t <= last?.t) continue;
    track.points.push(fix);
    if (!last || last.segment !== fix.segment) continue;
    const [distanceM, seconds] = [haversineM(last, fix), (fix.t - last.t) / 1000];
    const kmh = (distanceM / seconds) * KMH_PER_MS;
    track.distanceM += distanceM;
    track.maxKmh = Math.max(track.maxKmh, kmh);
    if (kmh > 1) track.movingSec += seconds;
    if (seconds > GAP_SEC)
      track.gaps.push({ index: track.points.length - 1, startT: last.t, endT: fix.t, distanceM });
  }
  const avgKmh = track.movingSec && (track.distanceM / track.movingSec) * KMH_PER_MS;
  return { ...track, distanceM: Math.round(track.distanceM), movingSec: Math.round(track.movingSec), avgKmh };
}
