import { expect, test } from 'vitest';
import { offsetPoint, pathLengthM } from './geo.js';
import { decodePolyline } from './polyline.js';
import { routeOfRide } from './routeOfRide.js';

const trackOf = (...segments) =>
  segments.flatMap((ends, segment) =>
    ends.map((eastM) => ({ ...offsetPoint({ lat: -6, lng: 107 }, eastM, 0), segment })),
  );

test.each([
  ['a coffee stop is joined', trackOf([0, 1000], [1050, 3000]), 3000, false],
  ['a train trip is not', trackOf([0, 1000], [9000, 11_000]), 2000, true],
  ['no track is no line', [], 0, false],
])('%s', (_, points, lengthM, isPartial) => {
  const route = routeOfRide(points);
  expect(Math.abs(pathLengthM(decodePolyline(route.polyline)) - lengthM)).toBeLessThan(2);
  expect(route.isPartial).toBe(isPartial);
});
