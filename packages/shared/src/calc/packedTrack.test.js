import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countPackedPoints, packTrack, unpackTrack } from './packedTrack.js';

const inSteps = (limit, steps, min = -limit) =>
  fc.integer({ min: min * steps, max: limit * steps }).map((value) => value / steps);
const point = fc.record({
  t: fc.integer({ min: 0, max: Date.UTC(2200, 0) }),
  lat: inSteps(90, 1e7),
  lng: inSteps(180, 1e7),
  speedMs: fc.option(inSteps(100, 100, 0)),
  accuracyM: fc.option(inSteps(5000, 100, 0)),
  segment: fc.nat(1000),
});

test('any track comes back as it was, from text that JSON need not escape', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const [chunk] = packTrack(points);
      expect(unpackTrack([chunk])).toEqual(points);
      expect(countPackedPoints(chunk)).toBe(points.length);
      expect(JSON.stringify(chunk)).toHaveLength(chunk.length + 2);
    }),
    { seed: 1 },
  );
});

test('a missing or negative speed or accuracy is unknown', () => {
  expect(unpackTrack(packTrack([{ t: 5, lat: 1, lng: 2, speedMs: -1 }]))).toEqual([
    { t: 5, lat: 1, lng: 2, speedMs: null, accuracyM: null, segment: 0 },
  ]);
});
