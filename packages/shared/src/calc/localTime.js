import { HOUR_MS } from '../constants/time.js';

/** A Date whose UTC fields read as the wall clock in `zone`. Indonesia has no daylight saving. */
export const wallClock = (time, zone) => new Date(new Date(time).getTime() + zone.offsetHours * HOUR_MS);

/** The calendar date in `zone`, as `YYYY-MM-DD`. */
export const localDate = (time, zone) => wallClock(time, zone).toISOString().slice(0, 10);
