import pg from 'pg';
import { Unavailable } from '../lib/errors.js';

// A failed connection, too few resources, a shutdown or time limit, and a primary that has become a standby.
const PASSING_FAULTS = /^(08|53|57|25006)/;
const WARN_EVERY_MS = 5000;

const isOutage = (error) =>
  error instanceof pg.DatabaseError
    ? error.severity === 'FATAL' || PASSING_FAULTS.test(error.code)
    : !(error instanceof TypeError);

/** Tells an outage from a faulty statement. It fails thousands of calls a second, so it is logged sparingly. */
export function watchForOutage(log) {
  let warnedAt = -Infinity;

  function note(err) {
    if (performance.now() - warnedAt < WARN_EVERY_MS) return;
    warnedAt = performance.now();
    log.warn({ err }, 'The database is unavailable');
  }

  function rethrow(error) {
    if (!isOutage(error)) throw error;
    note(error);
    throw new Unavailable();
  }

  return { note, rethrow };
}
