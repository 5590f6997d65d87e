import fc from 'fast-check';
import { expect, test } from 'vitest';
import { median } from './median.js';

test('the median is the lower middle of the sorted values', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 20 }), { maxLength: 60, size: 'max' }), (values) => {
      expect(median(values)).toBe(values.toSorted((a, b) => a - b)[Math.ceil(values.length / 2) - 1]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
