import { isOnEarth, isPrecise } from './fix.js';
import { dropImpossible } from './track/dropImpossible.js';
import { dropJumps } from './track/dropJumps.js';
import { smooth } from './track/smooth.js';
import { stride } from './track/stride.js';
import { createTotals } from './track/totals.js';

/**
 * Turns fixes into a track, one at a time and at a constant cost. `points` and `gaps` only ever grow. They run
 * some ten fixes behind until `end`, because a fix is judged by those that follow it. Each gap is
 * `{index, startT, endT, distanceM}`: the straight line that ends at `points[index]`.
 */
export function createTrack() {
  const totals = createTotals();
  // Jumps go first, or the way back from one would look impossible, and again for those that come in pairs.
  const filter = dropJumps(dropImpossible(dropJumps(smooth(stride(totals)))));
  let last = null;

  return {
    points: totals.points,
    gaps: totals.gaps,
    figures: totals.figures,
    /** Tells whether the fix was usable. The usable fixes alone give the same track again. */
    add(fix) {
      if (!isOnEarth(fix) || !isPrecise(fix) || fix.t <= last?.t) return false;
      if (last && (fix.segment ?? 0) !== (last.segment ?? 0)) filter.end();
      last = fix;
      filter.add(fix);
      return true;
    },
    /** Ends the current segment. */
    end: filter.end,
  };
}

/** The accepted `points`, the `gaps` and the figures of a whole ride, from the fixes as they were recorded. */
export function summariseTrack(fixes) {
  const { add, end, points, gaps, figures } = createTrack();
  for (const fix of fixes) add(fix);
  end();
  return { points, gaps, ...figures() };
}
