import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { packTrack, unpackTrack } from '@cyclist-safety/shared/calc/packedTrack';
import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { expect, test } from 'vitest';
import { readRideUpload } from '../../tracks/trackWork.js';
import { rideBody } from '../support/rideBody.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const [rider, stranger] = [await server.signIn(), await server.signIn()];
const save = async (options) => (await rider.post('/rides', rideBody(options))).body;

test('the server works out the figures, and leaves out what the track rules ignore', async () => {
  const sent = rideBody({ distanceM: 2000, kmh: 18 });
  const [first] = sent.points;
  sent.points[20] = { ...sent.points[20], lat: 0, lng: 0 };
  sent.points[40].accuracyM = 31;
  sent.points.unshift({ ...first, t: first.t - 600_000, lat: first.lat + 0.02 });
  const { body: ride } = await rider.post('/rides', { ...sent, distanceM: 99_000, userId: stranger.id });

  expect(ride).toMatchObject({
    userId: rider.id,
    status: 'saved',
    synced: true,
    regionCode: '31',
    unrankedReason: null,
  });
  expect(Math.abs(ride.distanceM - 2000)).toBeLessThan(10);
  expect([ride.movingSec, Math.round(ride.avgKmh), Math.round(ride.maxKmh)]).toEqual([400, 18, 18]);
  const {
    body: { points },
  } = await rider.get(`/rides/${ride.id}`);
  expect(points).toHaveLength(79);
  expect(points[0]).toMatchObject(first);
  expect(unpackTrack((await rider.get(`/rides/${ride.id}?track=packed`)).body.packedPoints)).toEqual(points);
});

test('nobody reads, deletes or claims the id of another rider’s ride', async () => {
  const { id } = await save({ title: 'Mine' });
  expect((await stranger.get(`/rides/${id}`)).status).toBe(404);
  expect((await stranger.delete(`/rides/${id}`)).status).toBe(404);
  expect(await stranger.post('/rides', rideBody({ id }))).toMatchObject({
    status: 409,
    body: { code: 'id_taken' },
  });
  expect((await server.guest.get(`/rides/${id}`)).status).toBe(401);
  expect((await stranger.get('/rides')).body.items).toEqual([]);
  expect((await rider.get(`/rides/${id}`)).body.title).toBe('Mine');
});

test('racing retries make one ride, and a later one changes nothing', async () => {
  const racer = await server.signIn();
  const body = rideBody({ id: randomUUID() });
  const replies = await Promise.all(Array.from({ length: 10 }, () => racer.post('/rides', body)));
  replies.push(
    await racer.post('/rides', rideBody({ id: body.id.toUpperCase(), title: 'Other', distanceM: 500 })),
  );
  expect(new Set(replies.map(({ status, body }) => `${status} ${body.id} ${body.title}`))).toEqual(
    new Set([`200 ${body.id} Morning ride`]),
  );
  expect((await racer.get('/rides')).body.items).toHaveLength(1);
});

test('a deleted ride loses its points and stays deleted, also when retries race the deletion', async () => {
  const body = rideBody({ id: randomUUID() });
  await rider.post('/rides', body);
  await Promise.all([
    rider.post('/rides', body),
    rider.delete(`/rides/${body.id}`),
    rider.post('/rides', body),
  ]);
  expect(await rider.post('/rides', body)).toMatchObject({ status: 410, body: { code: 'ride_deleted' } });
  expect((await stranger.post('/rides', body)).status).toBe(409);
  expect((await rider.get(`/rides/${body.id}`)).status).toBe(404);
  expect(await server.ctx.db.query('SELECT 1 FROM ride_tracks WHERE ride_id = $1', [body.id])).toEqual([]);
});

test.each([
  [
    'Jakarta',
    { lat: -6.1754, lng: 106.8272 },
    { regionCode: '31', zoneLabel: 'WIB', localDate: '2026-03-01' },
  ],
  [
    'Denpasar',
    { lat: -8.656, lng: 115.217 },
    { regionCode: '51', zoneLabel: 'WITA', localDate: '2026-03-02' },
  ],
  ['Tokyo', { lat: 35.68, lng: 139.76 }, { regionCode: null, zoneLabel: 'WIB', localDate: '2026-03-01' }],
])('a ride begun in %s at 23:58 WIB gets the date of its start there', async (_, start, expected) => {
  expect(await save({ start, startedAt: '2026-03-01T23:58:00+07:00' })).toMatchObject(expected);
});

test('a ride in the future or over 60 km/h is logged with the reason that it earns nothing', async () => {
  expect((await save({ startedAt: Date.now() + DAY_MS })).unrankedReason).toBe('future');
  expect((await save({ kmh: 62 })).unrankedReason).toBe('too_fast');
  expect((await save({ kmh: 59 })).unrankedReason).toBeNull();
});

test('history comes newest first, and its pages miss nothing when rides start together', async () => {
  const keen = await server.signIn();
  const starts = [3, 1, 2, 2, 2].map((day) => `2026-02-0${day}T00:00:00.000Z`);
  for (const startedAt of starts) await keen.post('/rides', rideBody({ startedAt, distanceM: 200 }));
  const first = (await keen.get('/rides?limit=3')).body;
  const second = (await keen.get(`/rides?limit=3&cursor=${first.nextCursor}`)).body;
  const all = [...first.items, ...second.items];
  expect(all.map((ride) => ride.startedAt)).toEqual(starts.toSorted().reverse());
  expect(new Set(all.map((ride) => ride.id)).size).toBe(5);
  expect(second.nextCursor).toBeNull();
});

const good = rideBody({ distanceM: 100 });
test.each([
  ['no points', { points: undefined }, 'points'],
  [
    'a latitude off the globe',
    { points: good.points.with(2, { ...good.points[2], lat: 91 }) },
    'points.2.lat',
  ],
  ['a point that is not one', { points: [null] }, 'points.0'],
  ['times in seconds', { points: good.points.map((point) => ({ ...point, t: point.t / 1000 })) }, 'points'],
  ['points with the newest first', { points: good.points.toReversed() }, 'points'],
  ['an end before the start', { endedAt: '2020-01-01T00:00:00Z' }, 'endedAt'],
  ['too many points', { points: Array(200_001).fill(0) }, 'points'],
  [
    'a cut-off packed track',
    { points: undefined, packedPoints: [packTrack(good.points)[0].slice(0, -1)] },
    'packedPoints',
  ],
  [
    'an overflowing packed number',
    { points: undefined, packedPoints: [`${'|'.repeat(400)}((((((`] },
    'packedPoints.0.t',
  ],
])('%s is refused by name', async (_, change, path) => {
  expect(await rider.post('/rides', { ...good, ...change })).toMatchObject({
    status: 400,
    body: { details: [{ path }] },
  });
});

test('a ride that never got a fix is still logged', async () => {
  expect(await save({ points: [] })).toMatchObject({ distanceM: 0, avgKmh: 0, outline: [] });
});

test('a long ride, which is worked on in a thread, is read and refused just as a short one is', async () => {
  const body = rideBody({ distanceM: 60_000, fixEverySec: 1 });
  const send = (text) =>
    fetch(`${server.url}/rides`, {
      method: 'POST',
      headers: { authorization: `Bearer ${rider.accessToken}` },
      body: text,
    }).then((reply) => reply.json());
  const { id, distanceM } = await send(`\ufeff${JSON.stringify(body, null, 1).replaceAll('\n', '\r\n')}`);
  expect(Math.abs(distanceM - 60_000)).toBeLessThan(60);
  const { points } = (await rider.get(`/rides/${id}`)).body;
  expect([points[0].t, points.at(-1).t]).toEqual([body.points[0].t, body.points.at(-1).t]);

  expect(await send(JSON.stringify(body).slice(0, -2))).toMatchObject({ code: 'invalid_json' });
  expect(await send(JSON.stringify({ ...body, title: 7 }))).toMatchObject({ details: [{ path: 'title' }] });
  expect(await send('['.repeat(1_000_000))).toMatchObject({ details: [{ reason: 'tooMany' }] });
  expect(await send()).toMatchObject({ code: 'invalid_input' });
});

test('a compressed ride is read, and refused if it is damaged or unpacks past the limit', async () => {
  const send = (body, encoding = 'gzip') =>
    fetch(`${server.url}/rides`, {
      method: 'POST',
      headers: { authorization: `Bearer ${rider.accessToken}`, 'content-encoding': encoding },
      body,
    }).then((reply) => reply.status);
  const packed = gzipSync(JSON.stringify(rideBody()));
  expect(await send(packed)).toBe(200);
  expect(await send(packed.subarray(0, -20))).toBe(400);
  expect(await send(packed, 'zip')).toBe(415);
  const oversized = Buffer.alloc(33 * 1024 * 1024, ' ');
  expect([await send(gzipSync(oversized)), await send(oversized, 'identity')]).toEqual([413, 413]);
});

test('a long upload waits on disk, and leaves nothing there when it is abandoned', async () => {
  const waitingFiles = () => readdirSync(path.join(server.dataDir, 'uploads'));
  const upload = request(`${server.url}/rides`, {
    method: 'POST',
    headers: { authorization: `Bearer ${rider.accessToken}`, 'content-length': 1_000_000 },
  }).on('error', () => {});
  upload.write('{"points":[');
  await expect.poll(waitingFiles).toHaveLength(1);
  upload.destroy();
  await expect.poll(waitingFiles).toEqual([]);
});

test('long rides are put off while the queue is full, and taken once it has room', async () => {
  const bytes = Buffer.from(JSON.stringify(rideBody({ fixEverySec: 1 })));
  const read = () =>
    readRideUpload(server.ctx, { bytes }).then(
      () => 200,
      ({ status }) => status,
    );
  expect(await Promise.all(Array.from({ length: 34 }, read))).toEqual([...Array(32).fill(200), 429, 429]);
  expect(await read()).toBe(200);
});
