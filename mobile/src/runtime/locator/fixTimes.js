const TOLERANCE_MS = 2000;
const LEAP_MS = 30_000;

/**
 * Returns a function that puts a fix's time on the phone's clock. Satellites and a phone set by hand can be
 * hours apart, which would make every fix look old, or new for ever. A lag that stays the same from one fix to
 * the next is such a difference. A cached fix, or a batch delivered after a freeze, keeps its true age.
 */
export function createFixTimes(clock) {
  let skewMs = 0;
  // Taken from a single fix, which may have been a cached one: the next would then lie in the future.
  let isGuess = false;
  let previous = null;

  return (fix, isFirstOfWatcher) => {
    const now = clock.now();
    const lagMs = now - fix.t;
    const changeMs = previous ? Math.abs(lagMs - previous.lagMs) : Infinity;
    const isSteady = changeMs < Math.min(TOLERANCE_MS, (fix.t - previous?.t) / 2);
    const endsSilence = isFirstOfWatcher || now - previous?.now > TOLERANCE_MS;
    const wasSetBack = lagMs < skewMs && (isGuess || endsSilence || changeMs > LEAP_MS || now < previous.now);
    const isOff = (isSteady || wasSetBack) && Math.abs(lagMs - skewMs) > TOLERANCE_MS;
    if (isOff) skewMs = lagMs;
    isGuess = !isSteady && (isGuess || isOff);
    previous = { t: fix.t, now, lagMs };
    return skewMs === 0 ? fix : { ...fix, t: fix.t + skewMs };
  };
}
