import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { MONAS } from './rideBody.js';

/** A local time such as `05:30`, on a Sunday one to two weeks after `now`. */
export function nextSundayAt(time, { offset = '+07:00', now = Date.now() } = {}) {
  const sunday = new Date(now + (14 - new Date(now).getUTCDay()) * DAY_MS);
  return `${sunday.toISOString().slice(0, 10)}T${time}:00${offset}`;
}

/** A request for a ride of `km` due south from `start`. */
export const eventBody = ({ start = MONAS, km = 10, ...fields } = {}) => ({
  title: 'Gowes Minggu Pagi',
  startsAt: nextSundayAt('07:00'),
  routePolyline: encodePolyline([start, offsetPoint(start, 0, -km * 1000)]),
  checkpoints: [],
  ...fields,
});

export async function approvedEvent(organiser, admin, fields) {
  const { body: requested } = await organiser.post('/events', eventBody(fields));
  return (await admin.post(`/admin/events/${requested.id}/review`, { status: 'approved' })).body;
}
