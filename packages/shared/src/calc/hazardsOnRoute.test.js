import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineM, offsetPoint } from './geo.js';
import { boundsOf, toPosition } from './geometry.js';
import { corridorBoxes, hazardsOnRoute, passesOf } from './hazardsOnRoute.js';

const KUPANG = { lat: -10.17, lng: 123.61 };
const at = ([eastM, northM]) => offsetPoint(KUPANG, eastM, northM);
const position = (spot) => toPosition(at(spot));
const square = (half) => [
  [-half, -half],
  [half, -half],
  [half, half],
  [-half, half],
  [-half, -half],
];

const point = (spot) => ({ type: 'Point', coordinates: position(spot) });
const line = (spots) => ({ type: 'LineString', coordinates: spots.map(position) });
const polygon = (...rings) => ({ type: 'Polygon', coordinates: rings.map((ring) => ring.map(position)) });

const check = (route, geometry, type = 'pothole') => hazardsOnRoute(route.map(at), [{ type, geometry }]);
const passes = (...input) => check(...input).map(({ atM, untilM }) => [Math.round(atM), Math.round(untilM)]);

const STRAIGHT = [
  [-1000, 0],
  [1000, 0],
];

test.each([
  ['a point on a segment, far from its ends', STRAIGHT, point([0, 0]), [[970, 1030]]],
  ['a point 18 m aside', STRAIGHT, point([0, 18]), [[976, 1024]]],
  ['a point exactly 30 m aside', STRAIGHT, point([0, 30]), [[1000, 1000]]],
  ['a point 30.1 m aside', STRAIGHT, point([0, 30.1]), []],
  ['a point 29.9 m past the finish', STRAIGHT, point([1029.9, 0]), [[2000, 2000]]],
  ['a point 30.1 m past the finish', STRAIGHT, point([1030.1, 0]), []],
  [
    'a line that crosses between vertices',
    STRAIGHT,
    line([
      [0, -500],
      [0, 500],
    ]),
    [[970, 1030]],
  ],
  ['an area that is ridden through', STRAIGHT, polygon(square(300)), [[670, 1330]]],
  ['an area that holds the whole route', STRAIGHT, polygon(square(2000)), [[0, 2000]]],
  ['an area whose hole holds the whole route', STRAIGHT, polygon(square(2000), square(1031)), []],
  ['a point that is passed twice', [...STRAIGHT, STRAIGHT[0]], point([0, 0]), [[970, 1030]]],
  [
    'a repeated vertex',
    [
      [-100, 0],
      [0, 0],
      [0, 0],
      [100, 0],
    ],
    point([0, 0]),
    [[70, 130]],
  ],
  ['a single stop inside an area', [[0, 0]], polygon(square(300)), [[0, 0]]],
])('%s', (_, route, geometry, expected) => {
  expect(passes(route, geometry)).toEqual(expected);
});

test('a safe path never warns, and the rest come in route order', () => {
  const hazards = [
    [500, 'pothole'],
    [0, 'safe_path'],
    [-500, 'accident_prone'],
  ].map(([eastM, type]) => ({ type, geometry: point([eastM, 5]) }));
  expect(hazardsOnRoute(STRAIGHT.map(at), hazards).map(({ hazard }) => hazard)).toEqual([
    hazards[2],
    hazards[0],
  ]);
});

test('the way back is a second pass, and a short swerve out of reach is not', () => {
  const startsOf = (...input) => passesOf(check(...input)[0]).map(({ atM }) => Math.round(atM));
  expect(startsOf([...STRAIGHT, STRAIGHT[0]], polygon(square(300)))).toEqual([670, 2670]);
  expect(startsOf(STRAIGHT, polygon(square(300), square(79)))).toEqual([670]);
  expect(startsOf(STRAIGHT, polygon(square(300), square(81)))).toEqual([670, 1051]);
});

const STEP_M = 2;

function walk(spots) {
  const steps = [{ spot: spots[0], alongM: 0 }];
  spots.slice(1).forEach(([toX, toY], index) => {
    const [x, y] = spots[index];
    const [lengthM, { alongM }] = [Math.hypot(toX - x, toY - y), steps.at(-1)];
    for (let step = 1, count = Math.ceil(lengthM / STEP_M); step <= count; step++) {
      const share = step / count;
      steps.push({ spot: [x + (toX - x) * share, y + (toY - y) * share], alongM: alongM + lengthM * share });
    }
  });
  return steps;
}

function windsAround([x, y], ring) {
  const turn = ([ax, ay], [bx, by]) =>
    Math.atan2((ax - x) * (by - y) - (ay - y) * (bx - x), (ax - x) * (bx - x) + (ay - y) * (by - y));
  return Math.round(ring.slice(1).reduce((sum, corner, i) => sum + turn(ring[i], corner), 0) / (2 * Math.PI));
}

/** Each step of the route with its haversine distance to the nearest step of the hazard. */
function bruteForce(route, chains, isArea) {
  const targets = chains.flatMap(walk).map(({ spot }) => spot);
  return walk(route).map(({ spot, alongM }) => {
    const isInside = isArea && chains.reduce((sum, ring) => sum + windsAround(spot, ring), 0) % 2 !== 0;
    const close = targets.filter(
      (target) => Math.abs(target[0] - spot[0]) < 40 && Math.abs(target[1] - spot[1]) < 40,
    );
    return {
      alongM,
      awayM: isInside ? 0 : Math.min(...close.map((target) => haversineM(at(spot), at(target)))),
    };
  });
}

test('the check and its corridor agree with brute force', () => {
  const spot = fc.tuple(fc.integer({ min: -250, max: 250 }), fc.integer({ min: -250, max: 250 }));
  const spots = (minLength) => fc.array(fc.noBias(spot), { minLength, maxLength: minLength + 2 });
  const ring = spots(3).map((corners) => [...corners, corners[0]]);
  const shape = fc.oneof(
    fc.noBias(spot).map((one) => [point(one), [[one]]]),
    spots(2).map((chain) => [line(chain), [chain]]),
    fc.array(ring, { minLength: 1, maxLength: 2 }).map((rings) => [polygon(...rings), rings]),
  );
  const outcomes = new Set();

  fc.assert(
    fc.property(spots(1), shape, (route, [geometry, chains]) => {
      const steps = bruteForce(route, chains, geometry.type === 'Polygon');
      const firstWithin = (metres) => steps.find(({ awayM }) => awayM <= metres)?.alongM ?? Infinity;
      const [met] = check(route, geometry);
      outcomes.add(`${geometry.type} ${Boolean(met)}`);
      expect(met?.atM ?? Infinity).toBeLessThanOrEqual(firstWithin(29.99) + 0.1);
      expect(met?.atM ?? Infinity).toBeGreaterThanOrEqual(firstWithin(30 + STEP_M) - STEP_M);
      if (!met) return;
      const during = steps.filter(({ alongM }) => alongM > met.atM && alongM < met.untilM);
      expect(during.filter(({ awayM }) => awayM > 30.2)).toEqual([]);
      const [west, south, east, north] = boundsOf(chains.flat().map(at));
      expect(
        corridorBoxes(route.map(at)).some(
          ([w, s, e, n]) => w <= east && e >= west && s <= north && n >= south,
        ),
      ).toBe(true);
    }),
    { seed: 30, numRuns: 400 },
  );
  expect(outcomes.size).toBe(6);
});
