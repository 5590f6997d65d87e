import { localDate, wallClock } from '@cyclist-safety/shared/calc/localTime';
import { DEFAULT_PACE_KMH } from '@cyclist-safety/shared/constants/events';
import { DAY_MS } from '@cyclist-safety/shared/constants/time';

/**
 * A new request is for the coming Sunday morning, and so is a `kept` one whose day has passed. `names` holds what
 * was typed for each checkpoint's id.
 */
export function firstValues(now, zone, kept) {
  const daysToSunday = 7 - wallClock(now, zone).getUTCDay();
  return {
    title: '',
    time: '06:00',
    paceKmh: DEFAULT_PACE_KMH,
    names: {},
    ...kept,
    date: kept?.date >= localDate(now, zone) ? kept.date : localDate(now + daysToSunday * DAY_MS, zone),
  };
}

/** The date and time are read in the zone where the route starts, whatever the phone's is. */
export const planOf = ({ date, time, paceKmh, names }, { zone, polyline, checkpoints }) => ({
  startsAt: `${date}T${time}:00+0${zone.offsetHours}:00`,
  paceKmh,
  routePolyline: polyline,
  checkpoints: checkpoints.map(({ id, name, lat, lng }) => ({ name: names[id] ?? name, lat, lng })),
});
