import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRunningMedian, median } from './median.js';

test('the median is the lower middle of the sorted values', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 20 }), { maxLength: 60, size: 'max' }), (values) => {
      expect(median(values)).toBe(values.toSorted((a, b) => a - b)[Math.ceil(values.length / 2) - 1]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a running median is that of the latest values, and of none from before it was cleared', () => {
  const runs = fc.array(fc.array(fc.integer({ min: -9, max: 9 }), { maxLength: 40, size: 'max' }));
  fc.assert(
    fc.property(runs, fc.integer({ min: 1, max: 13 }), (valuesOfRuns, size) => {
      const running = createRunningMedian(size);
      for (const values of valuesOfRuns) {
        running.clear();
        const found = values.map((value) => (running.add(value), running.median()));
        expect(found).toEqual(values.map((_, index) => median(values.slice(0, index + 1).slice(-size))));
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});
