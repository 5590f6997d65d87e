import { expect, test } from 'vitest';
import { measureStreak, streakLengthOn, streakOn } from './streak.js';

const march = (...days) => days.map((day) => `2027-03-${String(day).padStart(2, '0')}`);

test.each([
  ['no rides', [], 0, 0],
  ['a date twice', march(1, 1), 1, 1],
  ['two rest days, which add nothing', march(1, 4, 7), 3, 3],
  ['three rest days', march(1, 2, 6), 1, 2],
  ['a late ride that bridges a gap', march(1, 2, 7, 8, 4), 5, 5],
  ['a leap day that makes the gap four', ['2028-02-27', '2028-03-02'], 1, 1],
  ['the new year', ['2026-12-30', '2027-01-02'], 2, 2],
])('a streak over %s', (_, dates, latest, best) => {
  expect(measureStreak(dates)).toMatchObject({ latest, best });
});

test.each([
  [9, 2, '2027-03-13'],
  [10, 2, '2027-03-13'],
  [13, 2, '2027-03-13'],
  [14, 0, null],
])('a streak of 2 that ends on the 10th reads on the %ith as %i', (day, current, rideBy) => {
  expect(streakOn(march(day)[0], measureStreak(march(8, 10)))).toEqual({
    current,
    rideBy,
    best: 2,
    lastRideDate: '2027-03-10',
  });
});

test.each([
  [10, [], 5],
  [9, [9], 0],
  [11, [], 0],
  [13, [13, 13], 6],
  [14, [14], 1],
  [14, [14, 12, 10], 7],
  [12, [14, 12], 6],
])(
  'a streak of 5 that ends on the 10th is, on the %ith with unsent days %j, %i long',
  (day, unsent, length) => {
    const streak = { current: 5, lastRideDate: '2027-03-10' };
    expect(streakLengthOn(march(day)[0], streak, march(...unsent))).toBe(length);
  },
);
