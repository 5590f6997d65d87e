import { offsetPoint } from '../src/calc/geo.js';

export const START = { lat: -6.1754, lng: 106.8272 };
export const START_TIME = Date.UTC(2026, 0, 4);

/** Numbers from 0 to 1 that are the same for the same seed. */
export function seededRandom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
  };
}

/** Each shape gives the metres `[east, north]` at a distance along it. */
export const straight = (alongM) => [alongM * 0.6, alongM * 0.8];

export const laps = (radiusM) => (alongM) => [
  radiusM * Math.sin(alongM / radiusM),
  radiusM * (1 - Math.cos(alongM / radiusM)),
];

export const switchbacks = (legM, radiusM) => (alongM) => {
  const periodM = legM + Math.PI * radiusM;
  const [leg, intoM] = [Math.floor(alongM / periodM), alongM % periodM];
  const [aroundM, northM] = laps(radiusM)(Math.max(0, intoM - legM));
  const eastM = Math.min(intoM, legM) + aroundM;
  return [leg % 2 ? legM - eastM : eastM, leg * 2 * radiusM + northM];
};

/**
 * Fixes along `shape`, for `spells` of `[seconds, metres a second]`. `scatterM` is the deviation of noise that
 * is new with each fix, and `driftM` of noise that wanders over a minute. `strayShare` of the fixes land 40 to
 * 100 m off.
 */
export function generateRide(spells, options = {}) {
  const { shape = straight, everySec = 1, accuracyM = 5, hasSpeed = true, startTime = START_TIME } = options;
  const { scatterM = 0, driftM = 0, strayShare = 0, seed = 1 } = options;
  const random = seededRandom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const kept = Math.exp(-everySec / 60);
  let drift = [normal() * driftM, normal() * driftM];
  let alongM = 0;

  function fixAt(second, speedMs) {
    drift = drift.map((metres) => metres * kept + normal() * driftM * Math.sqrt(1 - kept * kept));
    const [strayM, angle] = [random() < strayShare ? 40 + random() * 60 : 0, random() * 2 * Math.PI];
    const stray = [strayM * Math.cos(angle), strayM * Math.sin(angle)];
    const position = shape(alongM).map(
      (metres, axis) => metres + drift[axis] + stray[axis] + normal() * scatterM,
    );
    return {
      t: startTime + second * 1000,
      ...offsetPoint(START, ...position),
      speedMs: hasSpeed ? speedMs : null,
      accuracyM,
    };
  }

  const speeds = spells.flatMap(([seconds, speedMs]) => Array(seconds).fill(speedMs));
  const fixes = [fixAt(0, speeds[0])];
  speeds.forEach((speedMs, index) => {
    alongM += speedMs;
    if ((index + 1) % everySec === 0) fixes.push(fixAt(index + 1, speedMs));
  });
  return fixes;
}
