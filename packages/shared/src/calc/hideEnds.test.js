import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineM, offsetPoint, pathLengthM } from './geo.js';
import { hideEnds } from './hideEnds.js';
import { measureRoute, nearestOnSegment } from './routeMeasure.js';
import { splitSegments } from './segments.js';

const KEY = '0c6f1d0e-8a53-4f0b-9a58-3c1d2e4f5a6b';
// On a corner of the grid that the secret offsets are drawn on.
const HOME = { lat: -6.18, lng: 106.83 };
const lineThrough = (...steps) => steps.map(([eastM, northM]) => offsetPoint(HOME, eastM, northM));

test('no part of any line comes within 300 m of an end, and every point beyond 700 m stays', () => {
  const metres = fc.integer({ min: -2500, max: 2500 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(metres, metres), { minLength: 2, maxLength: 12 }),
      fc.uuid(),
      (steps, key) => {
        const line = lineThrough(...steps);
        const ends = [line[0], line.at(-1)];
        const shown = hideEnds(line, key);
        for (const route of splitSegments(shown).map(measureRoute)) {
          for (let index = 0; index < route.points.length - 1; index++) {
            for (const end of ends) expect(nearestOnSegment(route, index, end).offM).toBeGreaterThan(299);
          }
        }
        for (const point of line.filter((each) => ends.every((end) => haversineM(each, end) > 701))) {
          expect(shown).toContainEqual(expect.objectContaining(point));
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('passing home in mid-ride is cut out, even with no point near it, and is not joined across', () => {
  const pieces = splitSegments(hideEnds(lineThrough([0, 0], [3000, 0], [-3000, 0], [0, 0]), KEY));
  expect(pieces.map((piece) => piece.length)).toEqual([3, 3]);
  expect(pathLengthM(pieces[0]) + pathLengthM(pieces[1])).toBeGreaterThan(10_000);
});

test('a pause stays a break, and a cut gets the time at which it was passed', () => {
  const track = lineThrough([0, 0], [1000, 0], [2000, 0], [3000, 0]).map((point, index) => ({
    ...point,
    t: index * 1000,
    segment: index < 2 ? 0 : 4,
  }));
  const shown = hideEnds(track, KEY);
  expect(shown.map(({ segment }) => segment)).toEqual([0, 0, 1, 1]);
  expect(shown[0].t).toBeCloseTo(haversineM(HOME, shown[0]), 0);
});

test('a ride round the block vanishes', () => {
  expect(hideEnds(lineThrough([0, 0], [200, 0], [200, 200], [0, 0]), KEY)).toEqual([]);
  expect(hideEnds([HOME], KEY)).toEqual([]);
  expect(hideEnds([], KEY)).toEqual([]);
});

/** The centre that an onlooker works out from 36 rides that leave one home in every direction. */
function estimateHome(key) {
  const cuts = Array.from({ length: 36 }, (_, index) => {
    const angle = (index * Math.PI) / 18;
    const drift = [10 * Math.sin(index * 7), 10 * Math.cos(index * 11)];
    return hideEnds(lineThrough(drift, [5000 * Math.cos(angle), 5000 * Math.sin(angle)]), key)[0];
  });
  // Rays from a point inside a circle meet it, on average, half-way to its centre.
  const beyond = (name) => 2 * (cuts.reduce((sum, cut) => sum + cut[name], 0) / cuts.length) - HOME[name];
  return { cuts, centre: { lat: beyond('lat'), lng: beyond('lng') } };
}

test('many rides from one home share one zone, whose centre misses the home differently for each rider', () => {
  const estimates = Array.from({ length: 100 }, (_, index) => estimateHome(`${index}${KEY}`));
  for (const { cuts, centre } of estimates) {
    // The starts drift by up to 14 m, which moves the blended offset by up to 11 m more.
    expect(Math.max(...cuts.map((cut) => Math.abs(haversineM(cut, centre) - 500)))).toBeLessThan(25);
  }
  const misses = estimates.map(({ centre }) => haversineM(centre, HOME)).sort((a, b) => a - b);
  expect(misses[50]).toBeGreaterThan(110);
  expect(misses[99]).toBeLessThan(205);
  expect(
    new Set(estimates.map(({ centre }) => `${centre.lat > HOME.lat} ${centre.lng > HOME.lng}`)).size,
  ).toBe(4);
});
