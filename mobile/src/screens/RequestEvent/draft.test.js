import { TIME_ZONES } from '@cyclist-safety/shared/constants/regions';
import { expect, test } from 'vitest';
import { firstValues } from './draft.js';

const THURSDAY = Date.parse('2027-03-18T00:30:00+09:00');

test.each([
  ['2027-03-17', '2027-03-21'],
  ['2027-03-18', '2027-03-18'],
  ['', '2027-03-21'],
])('a draft for "%s" opens for %s with the rest as it was left', (date, expected) => {
  const kept = { title: 'Gobar', time: '05:15', paceKmh: 25, names: { first: 'Pasar' } };
  expect(firstValues(THURSDAY, TIME_ZONES.WIT, { ...kept, date })).toEqual({ ...kept, date: expected });
});
