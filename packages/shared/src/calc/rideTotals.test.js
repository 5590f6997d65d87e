import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../constants/time.js';
import { rideTotals } from './rideTotals.js';

const at = (hour) => new Date(hour * HOUR_MS).toISOString();
const ride = (from, hours, distanceM, collabGroupId = null) => ({
  startedAt: at(from),
  endedAt: at(from + hours),
  movingSec: hours * 3600,
  distanceM,
  collabGroupId,
});

test('a recording and a copy of the same outing count once, and as a ride together', () => {
  expect(rideTotals([ride(6, 3, 42_000), ride(7, 2, 30_000, 'group'), ride(9, 1, 999)])).toEqual({
    rideCount: 2,
    distanceM: 42_999,
    movingSec: 4 * 3600,
    longestRideM: 42_000,
    fullRideCount: 1,
    togetherCount: 1,
  });
});

test('the distance is that of the best rides that do not overlap, and no further ride lowers a total', () => {
  const areApart = (a, b) => a.endedAt <= b.startedAt || b.endedAt <= a.startedAt;
  const byTrial = ([first, ...rest]) =>
    first
      ? Math.max(byTrial(rest), first.distanceM + byTrial(rest.filter((other) => areApart(first, other))))
      : 0;
  const anyRide = fc
    .tuple(fc.nat(12), fc.nat(4), fc.nat(5000), fc.constantFrom(null, 'group'))
    .map((parts) => ride(...parts));

  fc.assert(
    fc.property(fc.array(anyRide, { maxLength: 9 }), (rides) => {
      const totals = rideTotals(rides);
      expect(totals.distanceM).toBe(byTrial(rides));
      expect(rideTotals(rides.toReversed())).toEqual(totals);
      for (const [name, fewer] of Object.entries(rideTotals(rides.slice(1))))
        expect(totals[name]).toBeGreaterThanOrEqual(fewer);
    }),
    { seed: 5, numRuns: 300 },
  );
});
