import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { MONAS } from '../support/rideBody.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const stranger = await server.signIn();
const { iso } = server.clock;
const ENDED = {
  active: false,
  now: expect.any(String),
  lastLat: null,
  lastLng: null,
  lastAt: null,
  sos: null,
};

async function startSharing(knownRider) {
  const rider = knownRider ?? (await server.signIn());
  const { body: share } = await rider.post('/live');
  const path = `/live/${share.slug}`;
  return {
    rider,
    share,
    path,
    move: (fields) => rider.put(path, { ...MONAS, ...fields }),
    view: async () => (await server.guest.get(path)).body,
  };
}

async function watch(path) {
  const views = [];
  const socket = new WebSocket(server.url.replace('http', 'ws') + path).on('message', (data) =>
    views.push(JSON.parse(data)),
  );
  onTestFinished(() => socket.terminate());
  await expect.poll(() => views.length).toBe(1);
  return () => views.at(-1);
}

test('a link shows its owner’s position and nothing else of them, and only the owner writes', async () => {
  const { rider, share, path, move, view } = await startSharing();
  expect(share).toMatchObject({
    active: true,
    slug: expect.stringMatching(/^[0-9a-f]{32}$/),
    url: `${server.url}/l/${share.slug}`,
  });
  const replies = await Promise.all([
    move(),
    stranger.put(path, { lat: 1, lng: 1 }),
    server.guest.put(path, { lat: 1, lng: 1 }),
    stranger.delete(path),
    move({ lat: 0, lng: 0 }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([204, 404, 401, 404, 400]);
  const seen = await view();
  expect(seen).toMatchObject({
    active: true,
    lastLat: MONAS.lat,
    lastLng: MONAS.lng,
    sos: null,
    riderName: 'Sari',
    zoneLabel: 'WIB',
    place: expect.stringContaining('Gambir'),
  });
  for (const secret of [rider.id, rider.user.phone]) expect(JSON.stringify(seen)).not.toContain(secret);
  expect((await watch(path))()).toEqual({ ...seen, now: expect.any(String) });
});

test('a rider has one share at a time, whatever races, and cannot claim another’s id', async () => {
  const { rider, share, view } = await startSharing();
  expect((await rider.post('/live')).body.slug).toBe(share.slug);
  const id = randomUUID();
  const replies = await Promise.all(Array.from({ length: 6 }, () => rider.post('/live', { id })));
  expect(new Set(replies.map(({ body }) => `${body.id} ${body.active}`))).toEqual(new Set([`${id} true`]));
  expect(await view()).toEqual(ENDED);

  const own = await startSharing();
  expect((await own.rider.post('/live', { id })).status).toBe(409);
  expect((await own.view()).active).toBe(true);
});

test('an older fix never replaces a newer one', async () => {
  const { move, view } = await startSharing();
  await Promise.all([3, 1, 4, 2].map((age) => move({ lat: -age, at: iso(-age * 1000) })));
  await move({ lat: -9, at: iso(-HOUR_MS) });
  await move({ lat: -8, at: iso(-20_000), sentAt: iso(-20_000) });
  expect((await view()).lastLat).toBe(-1);
});

test('a wrong or changed phone clock neither ages a position nor keeps it fresh', async () => {
  const { move, view } = await startSharing();
  for (const [lat, errorMs, ageMs] of [
    [-1, HOUR_MS, 9000],
    [-2, -HOUR_MS, 4000],
  ]) {
    await move({ lat, at: iso(errorMs - ageMs), sentAt: iso(errorMs) });
    const seen = await view();
    expect(seen.lastLat).toBe(lat);
    expect(Math.abs(Date.parse(seen.now) - Date.parse(seen.lastAt) - ageMs)).toBeLessThan(2000);
  }
  await move({ lat: -3, at: iso(HOUR_MS) });
  expect((await view()).lastAt <= iso()).toBe(true);
  await move({ lat: -4 });
  expect((await view()).lastLat).toBe(-4);
});

test.each(['button', 'inactivity'])(
  'an SOS by %s sets the banner, and being safe changes it',
  async (trigger) => {
    const { rider, path, view } = await startSharing();
    const latest = await watch(path);
    const id = randomUUID();
    await rider.post('/sos', { id, ...MONAS, trigger });
    await expect.poll(() => latest().sos).toMatchObject({ trigger, resolvedAt: null, ...MONAS });
    expect((await view()).sos).toEqual(latest().sos);
    await rider.patch(`/sos/${id}`, { resolvedAt: iso() });
    await expect.poll(() => latest().sos.resolvedAt).not.toBeNull();

    await rider.delete(path);
    expect((await (await startSharing(rider)).view()).sos).toBeNull();
  },
);

test('a stopped link gives no coordinates by API or socket, and keeps none', async () => {
  const { rider, share, path, move, view } = await startSharing();
  const latest = await watch(path);
  await move();
  await expect.poll(() => latest().lastLat).toBe(MONAS.lat);
  await rider.post('/sos', { id: randomUUID(), ...MONAS, trigger: 'button' });
  await Promise.all([move(), rider.delete(path), move()]);

  await expect.poll(latest).toEqual(ENDED);
  expect(await view()).toEqual(ENDED);
  expect((await watch(path))()).toEqual(ENDED);
  expect(await move()).toMatchObject({ status: 410, body: { code: 'share_ended' } });
  expect((await rider.delete(path)).status).toBe(204);
  expect((await rider.post('/live', { id: share.id })).body).toMatchObject({ active: false, lastLat: null });
  expect((await server.guest.get('/live/unknown')).status).toBe(404);
});

test('positions are taken with a refreshed token, and refused after sign-out', async () => {
  const { rider, move } = await startSharing();
  await server.renew(rider);
  expect((await move()).status).toBe(204);
  await server.ctx.db.query('DELETE FROM sessions WHERE user_id = $1', [rider.id]);
  expect((await move()).status).toBe(401);
});

test('a link ends after 12 h, and an SOS left open that long does not alarm the next one', async () => {
  const { rider, share, move, view } = await startSharing();
  await move();
  await rider.post('/sos', { id: randomUUID(), ...MONAS, trigger: 'button' });
  server.advanceClock(12 * HOUR_MS - MINUTE_MS);
  expect((await view()).active).toBe(true);
  server.advanceClock(MINUTE_MS);
  expect(await view()).toEqual(ENDED);
  await server.renew(rider);
  expect((await move()).status).toBe(410);
  await server.runJobs();
  expect(await server.ctx.db.one('SELECT last_lat FROM live_shares WHERE id = $1', [share.id])).toEqual({
    lastLat: null,
  });
  expect(await (await startSharing(rider)).view()).toMatchObject({ active: true, sos: null });
});
