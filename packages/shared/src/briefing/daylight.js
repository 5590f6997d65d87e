import SunCalc from 'suncalc';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time.js';

/** The moment at which the day that holds `time` began in `zone`. */
export const midnightBefore = (time, zone) => time - ((time + zone.offsetHours * HOUR_MS) % DAY_MS);

const toMinute = (date) => Math.round(date / MINUTE_MS) * MINUTE_MS;

/** Sunrise and sunset at `point` on the local day of `time`, to the minute that the briefing prints. */
export function sunTimes(time, zone, point) {
  // Asked for noon, because near midnight the library answers for the neighbouring day.
  const { sunrise, sunset } = SunCalc.getTimes(
    new Date(midnightBefore(time, zone) + DAY_MS / 2),
    point.lat,
    point.lng,
  );
  return { sunrise: toMinute(sunrise), sunset: toMinute(sunset) };
}

export function isDarkAt(time, zone, point) {
  const { sunrise, sunset } = sunTimes(time, zone, point);
  return time < sunrise || time >= sunset;
}
