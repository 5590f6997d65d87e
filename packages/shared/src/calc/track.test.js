import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { generateRide, laps, START, START_TIME, straight, switchbacks } from '../../test/generatedRides.js';
import { lacksRealData, readRealRide } from '../../test/realData.js';
import { haversineM, offsetPoint, pathLengthM } from './geo.js';
import { splitSegments } from './segments.js';
import { createTrack, summariseTrack } from './track.js';

const errorOf = (fixes, trueM) => Math.abs(summariseTrack(fixes).distanceM / trueM - 1);
const twoKm = () => generateRide([[400, 5]]);
const changed = (fixes, isChosen, change) =>
  fixes.map((fix, index) => (isChosen(index) ? { ...fix, ...change(fix) } : fix));
const moved = (fixes, isChosen, eastM) => changed(fixes, isChosen, (fix) => offsetPoint(fix, eastM, 0));

describe.skipIf(lacksRealData)('real recordings', () => {
  test.each([
    ['android-ride', 3575],
    ['iphone-ride', 3575],
    ['wahoo-77km-long-stops', 77_493],
    ['garmin-20km', 19_805],
    ['garmin-84km', 83_740],
  ])('%s is within 2.5 percent, also with every second fix missing', (name, referenceM) => {
    const fixes = readRealRide(name);
    expect(errorOf(fixes, referenceM)).toBeLessThan(0.025);
    expect(
      errorOf(
        fixes.filter((_, index) => index % 2),
        referenceM,
      ),
    ).toBeLessThan(0.025);
  });

  test('a phone untouched for 11 hours gathers at most 100 m', () => {
    expect(summariseTrack(readRealRide('android-untouched-11h')).distanceM).toBeLessThanOrEqual(100);
  });
});

describe.each([
  ['a straight road', straight],
  ['laps of 25 m radius', laps(25)],
  ['switchbacks', switchbacks(100, 25)],
])('%s', (_, shape) => {
  test.each([{}, { scatterM: 0.3 }, { scatterM: 3 }, { driftM: 3, strayShare: 0.01, hasSpeed: false }])(
    'is within 2.5 percent at any speed with noise %j',
    (noise) => {
      for (const speedMs of [2.5, 5, 7, 10]) {
        expect(errorOf(generateRide([[900, speedMs]], { shape, ...noise }), 900 * speedMs)).toBeLessThan(
          0.025,
        );
      }
    },
  );
});

/** Legs of 60 m, to and fro, that climb by `climbShare` of their length and are joined by steps of `stepM`. */
const sharpTurns = (climbShare, stepM) => (alongM) => {
  const [leg, intoM] = [Math.floor(alongM / (60 + stepM)), alongM % (60 + stepM)];
  const legM = Math.min(intoM, 60);
  const northM = (leg * 60 + legM) * climbShare + leg * stepM + intoM - legM;
  return [(leg % 2 ? 60 - legM : legM) * Math.sqrt(1 - climbShare ** 2), northM];
};

test.each([
  ['zigzags', sharpTurns(0.2, 0)],
  ['square switchbacks', sharpTurns(0, 10)],
  ['hairpins of 8 m radius', switchbacks(60, 8)],
])('the corners of %s are not cut', (_, shape) => {
  for (const scatterM of [0.05, 1, 2])
    expect(errorOf(generateRide([[900, 5]], { shape, scatterM }), 4500)).toBeLessThan(0.025);
});

test('a clean track keeps every point', () => {
  expect(summariseTrack(twoKm())).toEqual({
    points: twoKm(),
    gaps: [],
    distanceM: 2000,
    movingSec: 400,
    avgKmh: 18,
    maxKmh: 18,
  });
});

test('a sparse track from another client has its plain length, U-turns included', () => {
  const step = fc.record({ speedMs: fc.integer({ min: 3, max: 15 }), quarterTurns: fc.nat(3) });
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 120 }),
      fc.array(step, { maxLength: 40, size: 'max' }),
      (everySec, steps) => {
        const points = [{ t: START_TIME, ...START }];
        for (const { speedMs, quarterTurns } of steps) {
          const [last, stepM, angle] = [points.at(-1), speedMs * everySec, (quarterTurns * Math.PI) / 2];
          points.push({
            t: last.t + everySec * 1000,
            ...offsetPoint(last, stepM * Math.cos(angle), stepM * Math.sin(angle)),
          });
        }
        expect(summariseTrack(points)).toMatchObject({
          points,
          gaps: [],
          distanceM: Math.round(pathLengthM(points)),
        });
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});

test('whatever arrives, the distance is the sum over the accepted points, and the usable fixes give it again', () => {
  const step = fc.record({
    afterMs: fc.constantFrom(-500, 0, 200, 1000, 1000, 1000, 1000, 2000, 90_000),
    eastM: fc.constantFrom(0, 0, 1, 4, 6, -3, -45, 45, 5000),
    accuracyM: fc.constantFrom(null, 4, 30, 31),
    speedMs: fc.constantFrom(null, 0, 5),
    isAfterPause: fc.nat(40).map((value) => value === 7),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 120, size: 'max' }), (steps) => {
      let last = { t: START_TIME, ...START, segment: 0 };
      const fixes = steps.map(({ afterMs, eastM, isAfterPause, ...measures }) => {
        last = {
          t: last.t + afterMs,
          ...offsetPoint(last, eastM, eastM % 4),
          ...measures,
          segment: last.segment + isAfterPause,
        };
        return last;
      });
      const track = summariseTrack(fixes);
      const sumM = splitSegments(track.points).reduce((sum, piece) => sum + pathLengthM(piece), 0);
      expect(Math.abs(track.distanceM - sumM)).toBeLessThan(0.51);
      expect(track.points.every(({ t }, index) => !(t <= track.points[index - 1]?.t))).toBe(true);
      expect(track.maxKmh).toBeGreaterThanOrEqual(track.avgKmh);
      expect(summariseTrack(fixes.filter(createTrack().add))).toEqual(track);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test.each([
  [
    'a 0,0 fix',
    changed(
      twoKm(),
      (index) => index === 200,
      () => ({ lat: 0, lng: 0 }),
    ),
  ],
  ['a single 40 m jump', moved(twoKm(), (index) => index === 200, -40)],
  ['ten seconds spent 300 m away', moved(twoKm(), (index) => index >= 200 && index < 210, 300)],
  ['a first fix 5 km away', moved(twoKm(), (index) => index === 0, 5000)],
  ['a first fix 30 m away', moved(twoKm(), (index) => index === 0, -30)],
  ['three first fixes 800 m away', moved(twoKm(), (index) => index < 3, 800)],
  ['a last fix 30 m away', moved(twoKm(), (index) => index === 400, 30)],
  [
    'a repeated time',
    changed(
      twoKm(),
      (index) => index === 200,
      ({ t }) => ({ t: t - 1000 }),
    ),
  ],
])('%s reaches neither the track nor its figures', (_, fixes) => {
  const { points, distanceM, maxKmh } = summariseTrack(fixes);
  const truth = new Map(twoKm().map((fix) => [fix.t, fix]));
  expect(Math.max(...points.map((point) => haversineM(point, truth.get(point.t))))).toBe(0);
  expect(distanceM).toBeGreaterThanOrEqual(1985);
  expect(maxKmh).toBe(18);
});

test.each([
  [30, 2000],
  [null, 2000],
  [30.1, 0],
])('fixes of accuracy %s give %i m', (accuracyM, distanceM) => {
  expect(summariseTrack(generateRide([[400, 5]], { accuracyM })).distanceM).toBe(distanceM);
});

test.each([{}, { driftM: 3 }, { scatterM: 3, hasSpeed: false }])(
  'three minutes at a light are not moving time: %j',
  (noise) => {
    const { movingSec } = summariseTrack(
      generateRide(
        [
          [600, 5],
          [180, 0],
          [600, 5],
        ],
        noise,
      ),
    );
    expect(Math.abs(movingSec - 1200)).toBeLessThanOrEqual(30);
  },
);

test.each([{ driftM: 3 }, { scatterM: 3 }, { driftM: 3, everySec: 5, accuracyM: null }])(
  'a still phone with %j and three 40 m jumps adds under 50 m',
  (noise) => {
    for (let seed = 0; seed < 20; seed++) {
      const fixes = generateRide([[400 * (noise.everySec ?? 1), 0]], { ...noise, seed, hasSpeed: seed % 2 });
      expect(summariseTrack(moved(fixes, (index) => index % 110 === 100, 40)).distanceM).toBeLessThan(50);
    }
  },
);

test('a pause is never joined across', () => {
  const fixes = changed(
    twoKm(),
    (index) => index >= 300,
    () => ({ segment: 1 }),
  ).toSpliced(101, 199);
  expect(summariseTrack(fixes)).toMatchObject({ distanceM: 1000, movingSec: 200, gaps: [] });
});

test('a plausible gap counts as a straight line, and an impossible one breaks the line', () => {
  const fixes = twoKm().toSpliced(101, 199);
  expect(summariseTrack(fixes)).toMatchObject({
    distanceM: 2000,
    gaps: [{ index: 101, startT: START_TIME + 100_000, endT: START_TIME + 300_000, distanceM: 1000 }],
  });
  const broken = summariseTrack(moved(fixes, (index) => index > 100, 50_000));
  expect(broken).toMatchObject({ distanceM: 1000, gaps: [] });
  expect(splitSegments(broken.points)).toHaveLength(2);
});

test('top speed is taken over five seconds', () => {
  expect(
    summariseTrack(
      generateRide([
        [60, 5],
        [1, 10],
        [60, 5],
      ]),
    ).maxKmh,
  ).toBe(21.6);
});
