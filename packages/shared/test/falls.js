import { createMovementLog, STILL_MS } from '../src/calc/stillness.js';
import { generateRide, seededRandom } from './generatedRides.js';

const RIDE_SEC = 30;

/** The seconds since the first fix at which the rider counts as still. */
export function* stillSeconds(fixes, extraSec = 0) {
  const log = createMovementLog();
  let next = 0;
  for (let now = fixes[0].t + STILL_MS; now <= fixes.at(-1).t + extraSec * 1000; now += 1000) {
    while (fixes[next]?.t <= now) log.add(fixes[next++]);
    if (!log.hasMoved(now)) yield (now - fixes[0].t) / 1000;
  }
}

export const firstStill = (...ride) => stillSeconds(...ride).next().value ?? Infinity;

/** How long after a noisy fall the rider counts as still. It is Infinity from 332 s on. */
export function secondsToNoticeFall(seed) {
  const random = seededRandom(seed + 5000);
  const accuracyM = 4 + random() * 21;
  const fixes = generateRide(
    [
      [RIDE_SEC, 2 + random() * 9],
      [331, 0],
    ],
    {
      seed,
      accuracyM,
      // Together up to a quarter more error than the receiver admits to.
      driftM: accuracyM * (0.2 + random() * 0.5),
      scatterM: accuracyM * random() * 0.45,
      strayShare: random() * 0.05,
      hasSpeed: random() < 0.5,
      everySec: [1, 1, 2, 5][seed % 4],
    },
  );
  return firstStill(fixes) - RIDE_SEC;
}
