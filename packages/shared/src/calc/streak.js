import { MAX_STREAK_GAP_DAYS } from '../constants/social.js';
import { DAY_MS } from '../constants/time.js';
import { toIso } from './units.js';

const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
const addDays = (date, days) => toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);

/** The `latest` and `best` runs in riding dates (`YYYY-MM-DD`), which may repeat and come in any order. */
export function measureStreak(dates) {
  let [latest, best, lastRideDate] = [0, 0, null];
  for (const date of [...new Set(dates)].sort()) {
    latest = lastRideDate && daysBetween(lastRideDate, date) <= MAX_STREAK_GAP_DAYS ? latest + 1 : 1;
    best = Math.max(best, latest);
    lastRideDate = date;
  }
  return { latest, best, lastRideDate };
}

/**
 * The length of a rider's `streak` on `date`, counting `unsentDates` that it does not know of yet.
 * It is 0 for an earlier date than the streak's last, of which the streak says nothing.
 */
export function streakLengthOn(date, { current, lastRideDate }, unsentDates) {
  const known = Array.from({ length: current }, (_, index) => addDays(lastRideDate, -index));
  const later = unsentDates.filter((unsent) => unsent > (lastRideDate ?? '') && unsent <= date);
  const measured = measureStreak([...known, ...later]);
  return measured.lastRideDate === date ? measured.latest : 0;
}

/** The dates on which a streak that stands `today` can end. Further east it may be tomorrow already. */
export const standingDates = (today) =>
  Array.from({ length: MAX_STREAK_GAP_DAYS + 2 }, (_, index) => addDays(today, 1 - index));

/** A measured streak as it reads `today`. `rideBy` is the last date on which a ride extends it. */
export function streakOn(today, { latest, best, lastRideDate }) {
  const isStanding = standingDates(today).includes(lastRideDate);
  return {
    current: isStanding ? latest : 0,
    best,
    lastRideDate,
    rideBy: isStanding ? addDays(lastRideDate, MAX_STREAK_GAP_DAYS) : null,
  };
}
