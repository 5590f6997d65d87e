import { localDate } from '@cyclist-safety/shared/calc/localTime';
import { TIME_ZONES } from '@cyclist-safety/shared/constants/regions';
import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { expect } from 'vitest';
import { rideBody } from './rideBody.js';

/** Saves a ride that starts at `time` in Jakarta, `daysAgo` by the server's clock. */
export async function rideOn(server, rider, daysAgo, { time = '06:00', ...fields } = {}) {
  const startedAt = `${localDate(server.clock.now() - daysAgo * DAY_MS, TIME_ZONES.WIB)}T${time}:00+07:00`;
  const { status, body } = await rider.post('/rides', rideBody({ startedAt, ...fields }));
  expect(status).toBe(200);
  return body;
}

export const signInAll = (server, names, profile) =>
  Promise.all(names.map((displayName) => server.signIn({ displayName, ...profile })));

export const namesAt = async (rider, route) =>
  (await rider.get(route)).body.items.map((item) => item.displayName);

/** Every item of a list. `route` must already have a query string. */
export async function allPages(rider, route, cursor = '') {
  const { items, nextCursor } = (await rider.get(`${route}&cursor=${cursor}`)).body;
  return nextCursor ? [...items, ...(await allPages(rider, route, nextCursor))] : items;
}

export const hideAccount = (server, { id }) =>
  server.ctx.db.query('UPDATE users SET deleted_at = $2 WHERE id = $1', [id, server.clock.iso()]);
