import { KMH_PER_MS, secondsBetween } from './fix.js';
import { haversineM } from './geo.js';
import { MOVING_KMH } from './track/totals.js';

const SPLIT_LENGTHS_M = [100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 25_000, 50_000, 100_000, 200_000];
// A last stretch shorter than this share of a split joins the one before, where it cannot pose as the fastest.
const SHORTEST_SHARE = 0.2;

/** A track's distance and moving time up to each of its accepted points. */
export function measureProgress(points) {
  const progress = [{ atM: 0, atSec: 0 }];
  for (let i = 1; i < points.length; i++) {
    if (points[i].segment !== points[i - 1].segment) continue;
    const metres = haversineM(points[i - 1], points[i]);
    const seconds = secondsBetween(points[i - 1], points[i]);
    const isMoving = (metres / seconds) * KMH_PER_MS > MOVING_KMH;
    const { atM, atSec } = progress[progress.length - 1];
    progress.push({ atM: atM + metres, atSec: atSec + (isMoving ? seconds : 0) });
  }
  return progress;
}

function stretchesTo(progress, endsM) {
  let index = 1;
  let from = { atM: 0, atSec: 0 };
  return endsM.map((atM) => {
    while (index < progress.length - 1 && progress[index].atM < atM) index++;
    const [before, after] = [progress[index - 1], progress[index]];
    const atSec =
      before.atSec + ((after.atSec - before.atSec) * (atM - before.atM)) / (after.atM - before.atM || 1);
    const movingSec = atSec - from.atSec;
    const stretch = {
      fromM: from.atM,
      toM: atM,
      movingSec,
      kmh: movingSec && ((atM - from.atM) / movingSec) * KMH_PER_MS,
    };
    from = { atM, atSec };
    return stretch;
  });
}

const splitCount = (totalM, lengthM) => Math.max(1, Math.ceil(totalM / lengthM - SHORTEST_SHARE));

/** Stretches of `lengthM`, each `{fromM, toM, movingSec, kmh}`. The last takes the rest. */
export function splitsEvery(progress, lengthM) {
  const { atM: totalM, atSec } = progress.at(-1);
  if (atSec === 0) return [];
  const roundEndsM = Array.from(
    { length: splitCount(totalM, lengthM) - 1 },
    (_, index) => (index + 1) * lengthM,
  );
  return stretchesTo(progress, [...roundEndsM, totalM]);
}

/** At most `most` stretches of one round length. */
export function splitsOf(progress, most) {
  const totalM = progress.at(-1).atM;
  return splitsEvery(
    progress,
    SPLIT_LENGTHS_M.find((lengthM) => splitCount(totalM, lengthM) <= most) ?? totalM / most,
  );
}

/** The speed in km/h over each of `count` equal parts of the distance. */
export function speedProfile(progress, count) {
  const { atM: totalM, atSec } = progress.at(-1);
  const endsM = Array.from({ length: atSec ? count : 0 }, (_, index) => (totalM * (index + 1)) / count);
  return stretchesTo(progress, endsM).map(({ kmh }) => kmh);
}
