import fc from 'fast-check';
import { expect, test } from 'vitest';
import { offsetPoint, RADIANS_PER_DEGREE } from './geo.js';
import { measureRoute, pointAt } from './routeMeasure.js';
import { findTurns } from './turns.js';

const routeOf = (pairs) => measureRoute(pairs.map((pair) => offsetPoint({ lat: -6.2, lng: 106.8 }, ...pair)));
const directionsOf = (...pairs) => findTurns(routeOf(pairs)).map(({ direction }) => direction);
const towards = (deg, metres) => [Math.sin, Math.cos].map((part) => part(deg * RADIANS_PER_DEGREE) * metres);

test.each([
  [20, []],
  [50, ['slight_right']],
  [-90, ['left']],
  [140, ['sharp_right']],
  [180, ['u_turn']],
])('a bend of %d degrees gives %j', (deg, expected) => {
  expect(directionsOf([0, -300], [0, 0], towards(deg, 200))).toEqual(expected);
});

test('a rounded corner is one turn, a jog is two, and a wide curve is none', () => {
  expect(directionsOf([0, -200], [0, -14], [14, 0], [200, 0])).toEqual(['right']);
  expect(directionsOf([0, -200], [0, 0], [18, 0], [18, 200])).toEqual(['right', 'left']);
  expect(directionsOf(...Array.from({ length: 36 }, (_, step) => towards(step * 5, 80)))).toEqual([]);
});

test('a line that goes nowhere has no turns', () => {
  expect(directionsOf([0, 0])).toEqual([]);
  expect(directionsOf([0, 0], [0, 0], [0, 0])).toEqual([]);
});

test('a recorded line has the turn that was ridden, whatever its wobble', () => {
  const ridden = routeOf([
    [0, -300],
    [0, 0],
    [300, 0],
  ]);
  const wobble = fc.tuple(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -2, max: 2 }));
  fc.assert(
    fc.property(fc.array(wobble, { minLength: 100, maxLength: 100 }), (wobbles) => {
      const track = wobbles.map((by, second) => offsetPoint(pointAt(ridden, second * 6), ...by));
      expect(findTurns(measureRoute(track))).toMatchObject([{ direction: 'right' }]);
    }),
    { seed: 3 },
  );
});
