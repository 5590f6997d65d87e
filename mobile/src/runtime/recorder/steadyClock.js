/**
 * The phone's time, except that it never runs backwards. A leap forwards counts as time that passed, because
 * nothing tells it apart from a phone that slept.
 */
export function createSteadyClock(clock, notBefore = -Infinity) {
  let latest = notBefore;
  let aheadMs = 0;

  function now() {
    const phoneTime = clock.now();
    aheadMs = Math.max(aheadMs, latest - phoneTime);
    latest = phoneTime + aheadMs;
    return latest;
  }

  return {
    now,
    /** A fix that has just arrived, with its time on this clock. */
    stamp(fix) {
      now();
      return { ...fix, t: fix.t + aheadMs };
    },
  };
}
