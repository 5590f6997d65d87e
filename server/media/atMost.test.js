import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { atMost } from './atMost.js';

test('work takes whichever place comes free, also after a failure', async () => {
  const inTurn = atMost(2);
  const started = {};
  const [, damaged] = ['huge', 'damaged', 'small', 'last'].map((name) =>
    inTurn(() => new Promise((resolve, reject) => (started[name] = { resolve, reject }))),
  );
  const startedSoFar = () => setImmediate().then(() => Object.keys(started));
  expect(await startedSoFar()).toEqual(['huge', 'damaged']);

  started.damaged.reject(new Error('Cut short'));
  await expect(damaged).rejects.toThrow('Cut short');
  expect(await startedSoFar()).toEqual(['huge', 'damaged', 'small']);

  started.small.resolve();
  expect(await startedSoFar()).toContain('last');
});
