import { expect, test } from 'vitest';
import { offsetPoint } from './geo.js';
import { measureProgress, speedProfile, splitsOf } from './splits.js';

const progressOf = (...steps) =>
  measureProgress(
    steps.map(([northM, seconds, segment]) => ({
      ...offsetPoint({ lat: -6, lng: 107 }, 0, northM),
      t: seconds * 1000,
      segment,
    })),
  );
const rounded = (splits) => splits.map(({ toM, movingSec, kmh }) => [toM, movingSec, kmh].map(Math.round));

test('splits count neither a wait at a light nor the way travelled during a pause', () => {
  const progress = progressOf([0, 0], [1500, 300], [1500, 900], [9000, 2000, 1], [10_000, 2100, 1]);
  expect(rounded(splitsOf(progress, 3))).toEqual([
    [1000, 200, 18],
    [2000, 150, 24],
    [2500, 50, 36],
  ]);
  expect(speedProfile(progress, 5).map(Math.round)).toEqual([18, 18, 18, 36, 36]);
});

test('a few metres past a round distance join the last split', () => {
  expect(rounded(splitsOf(progressOf([0, 0], [20_050, 4010]), 2))).toEqual([
    [10_000, 2000, 18],
    [20_050, 2010, 18],
  ]);
});

test('a track that never moved has no splits and no chart', () => {
  expect([splitsOf(progressOf(), 6), speedProfile(progressOf([0, 0], [1, 600]), 40)]).toEqual([[], []]);
});
