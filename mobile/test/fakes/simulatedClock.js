import { setImmediate as nextTurn } from 'node:timers/promises';

/** A `device.clock` that moves only when told to. Timers run on elapsed time, as a phone's do. */
export function createSimulatedClock(startTime = Date.now()) {
  const timers = new Set();
  let elapsedMs = 0;
  let origin = startTime;

  function schedule(delayMs, run, periodMs) {
    const timer = { dueAt: elapsedMs + delayMs, run, periodMs };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function firstDueBy(end) {
    let first;
    for (const timer of timers) if (timer.dueAt <= end && !(first?.dueAt <= timer.dueAt)) first = timer;
    return first;
  }

  return {
    now: () => origin + elapsedMs,
    after: (delayMs, run) => schedule(delayMs, run),
    every: (periodMs, run) => schedule(periodMs, run, periodMs),
    /** Runs each timer that falls due, letting promises settle in between. */
    async advance(ms) {
      const end = elapsedMs + ms;
      await nextTurn();
      for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
        elapsedMs = Math.max(elapsedMs, timer.dueAt);
        if (timer.periodMs) timer.dueAt = elapsedMs + timer.periodMs;
        else timers.delete(timer);
        timer.run();
        await nextTurn();
      }
      elapsedMs = Math.max(elapsedMs, end);
    },
    /** Time passes while nothing runs; overdue timers fire once at the next `advance`. */
    freeze(ms) {
      elapsedMs += ms;
    },
    /** Someone sets the phone's time. */
    shift(ms) {
      origin += ms;
    },
  };
}
