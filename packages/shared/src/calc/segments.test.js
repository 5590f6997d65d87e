import { expect, test } from 'vitest';
import { splitAtGaps } from './segments.js';

const timesOf = ({ solid, dashed }) =>
  [solid, dashed].map((pieces) => pieces.map((piece) => piece.map(({ t }) => t)));
const trackOf = (...segments) => segments.flatMap((times, segment) => times.map((t) => ({ t, segment })));

test('gaps are dashed, also two in a row, and a pause is not drawn', () => {
  const gaps = [
    { startT: 2, endT: 50 },
    { startT: 50, endT: 90 },
  ];
  expect(timesOf(splitAtGaps(trackOf([1, 2, 50, 90, 91], [200, 201]), gaps))).toEqual([
    [
      [1, 2],
      [90, 91],
      [200, 201],
    ],
    [
      [2, 50],
      [50, 90],
    ],
  ]);
});

test('a gap stays dashed when the hidden ends have cut into it', () => {
  const gaps = [
    { startT: 0, endT: 5 },
    { startT: 10, endT: 50 },
  ];
  expect(timesOf(splitAtGaps(trackOf([30, 50, 51]), gaps))).toEqual([[[50, 51]], [[30, 50]]]);
});
