import { offsetPoint, pathLengthM } from '@cyclist-safety/shared/calc/geo';
import { expect, test } from 'vitest';
import { withoutOvershoot } from './withoutOvershoot.js';

const at = (eastM, northM) => offsetPoint({ lat: -6.2, lng: 106.82 }, eastM, northM);

test.each([
  ['the other carriageway', 25, 1000],
  ['the next street', 100, 2100],
])('a leg that doubles back on %s, %i m aside, is %i m long', (_, asideM, lengthM) => {
  const leg = [at(0, 0), at(0, 1500), at(asideM, 1500), at(asideM, 1000)];
  expect(pathLengthM(withoutOvershoot(leg))).toBeCloseTo(lengthM, 0);
});
