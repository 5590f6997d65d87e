import { describe, expect, test } from 'vitest';
import { firstStill, secondsToNoticeFall, stillSeconds } from '../../test/falls.js';
import { generateRide, laps, straight, switchbacks } from '../../test/generatedRides.js';
import { lacksRealData, readRealRide } from '../../test/realData.js';
import { haversineM } from './geo.js';
import { STILL_MS } from './stillness.js';

test('of 1,000 noisy falls, at least 99% are noticed within 330 s', () => {
  const delays = Array.from({ length: 1000 }, (_, seed) => secondsToNoticeFall(seed));
  expect(delays.filter((seconds) => seconds <= 330).length).toBeGreaterThanOrEqual(990);
  expect(Math.min(...delays)).toBeGreaterThanOrEqual(270);
});

test('the five minutes run from the stop, also if no fix follows it', () => {
  expect(
    firstStill(
      generateRide([
        [100, 5],
        [400, 0],
      ]),
    ),
  ).toBe(400);
  expect(firstStill(generateRide([[100, 5]]), 400)).toBe(400);
});

test('a move of 21 m starts them again, and one of 19 m does not', () => {
  const after = (metres) =>
    firstStill(
      generateRide([
        [200, 0],
        [metres, 1],
        [400, 0],
      ]),
    );
  expect(after(19)).toBe(300);
  expect(after(21)).toBeGreaterThanOrEqual(500);
});

test.each([
  ['pushing a bike uphill', straight, 0.5],
  ['laps of 25 m radius', laps(25), 7],
  ['laps that take exactly five minutes', laps(300 / Math.PI), 2],
  ['slow switchbacks', switchbacks(60, 10), 1.5],
])('%s is movement', (_, shape, speedMs) => {
  for (const noise of [
    {},
    { everySec: 10 },
    { scatterM: 3, accuracyM: 30, hasSpeed: false },
    { driftM: 4, scatterM: 2, accuracyM: 10, hasSpeed: false },
  ]) {
    expect(firstStill(generateRide([[800, speedMs]], { shape, ...noise }))).toBe(Infinity);
  }
});

test('coarse fixes show movement only beyond their combined accuracy', () => {
  const coarse = { accuracyM: 100, everySec: 10, hasSpeed: false };
  expect(firstStill(generateRide([[600, 0.6]], coarse))).toBe(300);
  expect(firstStill(generateRide([[600, 0.7]], coarse))).toBe(Infinity);
});

describe.skipIf(lacksRealData)('real recordings', () => {
  test.each(['android-ride', 'iphone-ride', 'wahoo-77km-long-stops', 'garmin-20km', 'garmin-84km'])(
    'the rider of %s never counts as still while moving',
    (name) => {
      const fixes = readRealRide(name);
      const seconds = [...stillSeconds(fixes)];
      const wasMoving = (second) => {
        const now = fixes[0].t + second * 1000;
        const recent = fixes.filter(({ t }) => t <= now && t >= now - STILL_MS);
        return recent.some((fix) => haversineM(fix, recent[0]) > 40);
      };
      expect(seconds.filter((second, index) => seconds[index - 1] !== second - 1).filter(wasMoving)).toEqual(
        [],
      );
    },
  );

  test.each(['android-indoors', 'iphone-indoors', 'android-untouched-11h'])(
    '%s is still after 300 s',
    (name) => {
      expect(firstStill(readRealRide(name))).toBe(300);
    },
  );
});
