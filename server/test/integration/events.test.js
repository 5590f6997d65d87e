import { randomUUID } from 'node:crypto';
import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { HOUR_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { expect, test } from 'vitest';
import { approvedEvent, eventBody, nextSundayAt } from '../support/events.js';
import { approvedHazard } from '../support/hazards.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const [admin, organiser, rider] = [await server.signInAdmin(), await server.signIn(), await server.signIn()];

const BANDUNG = { lat: -6.9, lng: 107.61 };
const DENPASAR = { lat: -8.55, lng: 115.22 };
const MEDAN = { lat: 3.59, lng: 98.67 };

const codesOf = (notes) => notes.map(({ code }) => code);
const idsIn = async (reader, route) => (await reader.get(route)).body.items.map(({ id }) => id);
const review = (id, decision) => admin.post(`/admin/events/${id}/review`, decision);

test('a request keeps its line, and exists only for its organiser and admins until approved', async () => {
  const sent = eventBody({ km: 51, lengthM: 1, status: 'approved' });
  const { body: event } = await organiser.post('/events', sent);
  expect(event).toMatchObject({
    status: 'pending',
    routePolyline: sent.routePolyline,
    regionCode: '31',
    isMember: true,
  });
  expect(event.lengthM).toBeCloseTo(51_000, -1);
  expect(codesOf(event.etiquette)).toContain('hydration_regroup');

  const statuses = async () => [
    (await rider.get(`/events/${event.id}`)).status,
    (await rider.put(`/events/${event.id}/membership`)).status,
    (await server.guest.get(`/events/${event.id}/invitation`)).status,
  ];
  expect(await statuses()).toEqual([404, 404, 404]);
  expect(await idsIn(rider, '/events')).not.toContain(event.id);
  expect(await idsIn(admin, '/admin/events')).toContain(event.id);

  const decisions = await Promise.all([1, 2].map(() => review(event.id, { status: 'approved' })));
  expect(decisions.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await statuses()).toEqual([200, 200, 200]);
  expect(await idsIn(rider, '/events')).toContain(event.id);
  expect(JSON.stringify((await server.guest.get(`/events/${event.id}/invitation`)).body)).not.toContain(
    organiser.id,
  );
});

test('a rejection needs a reason, which only the organiser and admins see', async () => {
  const { id } = (await organiser.post('/events', eventBody())).body;
  expect((await review(id, { status: 'rejected', reason: ' ' })).status).toBe(400);
  await review(id, { status: 'rejected', reason: 'Uses the toll road' });
  expect((await organiser.get(`/events/${id}`)).body).toMatchObject({
    status: 'rejected',
    rejectReason: 'Uses the toll road',
  });
  expect((await rider.get(`/events/${id}`)).status).toBe(404);
});

test("the start's place decides zone and region, not the organiser or the offset that was sent", async () => {
  const at = (time) => approvedEvent(organiser, admin, { start: DENPASAR, startsAt: nextSundayAt(time) });
  const [morning, evening] = [await at('05:30'), await at('17:30')];
  expect(morning).toMatchObject({ regionCode: '51', timeZone: 'Asia/Makassar' });
  expect(codesOf(morning.warnings)).not.toContain('lights');
  expect(codesOf(evening.warnings)).toContain('lights');
  expect(await idsIn(rider, '/events?regionCode=51')).toEqual([morning.id, evening.id]);
  expect(await idsIn(rider, '/events')).not.toContain(morning.id);
});

test('approving and retiring hazards changes the briefing at once, and members see what changed', async () => {
  const south = (metres, eastM = 0) => offsetPoint(BANDUNG, eastM, -metres);
  const old = await approvedHazard(admin, south(2000, 25));
  const { id } = await approvedEvent(organiser, admin, {
    start: BANDUNG,
    checkpoints: [{ name: 'Warung', ...south(7000, 120) }],
  });
  const read = async (reader) => (await reader.get(`/events/${id}`)).body;
  await rider.put(`/events/${id}/membership`);
  expect((await read(rider)).warnings).toMatchObject([
    { code: 'hazard', hazardId: old.id, atKm: 2, place: expect.any(String), isNew: false },
  ]);

  const added = await approvedHazard(admin, south(5000), { type: 'accident_prone' });
  await approvedHazard(admin, south(7000, 130));
  await approvedHazard(admin, south(8000), { type: 'safe_path' });
  await admin.post(`/admin/hazards/${old.id}/retire`);
  await rider.put(`/events/${id}/membership`);
  expect(await read(rider)).toMatchObject({
    memberCount: 2,
    clearedHazardCount: 1,
    warnings: [
      { code: 'checkpoint_in_hazard', checkpoint: 'Warung', isNew: true },
      { code: 'hazard', hazardId: added.id, isNew: true },
    ],
  });
  expect((await read(admin)).warnings.some(({ isNew }) => isNew)).toBe(false);

  await rider.delete(`/events/${id}/membership`);
  expect(await read(rider)).toMatchObject({ isMember: false, memberCount: 1 });
});

test('a start may be given to the minute', async () => {
  const { body } = await organiser.post('/events', eventBody({ startsAt: '2099-01-04T05:30+07:00' }));
  expect(body.startsAt).toBe('2099-01-03T22:30:00.000Z');
});

test('an out-and-back route gets one warning for a pothole, with both its passes', async () => {
  const start = { lat: -7.8, lng: 110.37 };
  await approvedHazard(admin, offsetPoint(start, 0, 2000));
  const routePolyline = encodePolyline([start, offsetPoint(start, 0, 5000), start]);
  const { body } = await organiser.post('/events/briefing', eventBody({ routePolyline }));
  expect(body.warnings).toMatchObject([{ code: 'hazard', atKm: 2, laterPasses: [{ atKm: 8 }] }]);
});

test.each([
  ['startsAt', 'pastStart', { startsAt: '2020-01-05T07:00:00+07:00' }],
  ['startsAt', 'invalid', { startsAt: '2099-01-05 07:00' }],
  ['title', 'required', { title: '  ' }],
  ['routePolyline', 'brokenLine', { routePolyline: 'not a line!' }],
  [
    'routePolyline',
    'brokenLine',
    { routePolyline: eventBody().routePolyline.slice(0, -1), checkpoints: [{ name: 'Pos', ...MEDAN }] },
  ],
  ['routePolyline', 'noRoute', { km: 0 }],
  ['routePolyline', 'routeTooLong', { km: 1501 }],
  ['routePolyline', 'startsAbroad', { start: { lat: 80, lng: 10 } }],
  ['checkpoints.0.lat', 'farFromRoute', { checkpoints: [{ name: 'Pos', ...MEDAN }] }],
])('a bad %s is refused as %s', async (path, reason, fields) => {
  const { status, body } = await organiser.post('/events', eventBody(fields));
  expect({ status, problems: body.details }).toMatchObject({ status: 400, problems: [{ path, reason }] });
});

test("racing retries make one event, nobody claims another's id, and lists page", async () => {
  const sent = eventBody({ id: randomUUID(), start: MEDAN });
  const replies = await Promise.all([1, 2, 3].map(() => organiser.post('/events', sent)));
  expect(replies.map(({ body }) => [body.id, body.memberCount])).toEqual(Array(3).fill([sent.id, 1]));
  expect((await admin.post('/events', sent)).status).toBe(409);

  await review(sent.id, { status: 'approved' });
  const other = await approvedEvent(organiser, admin, { start: MEDAN });
  const { body: first } = await rider.get('/events?regionCode=12&limit=1');
  const rest = await idsIn(rider, `/events?regionCode=12&cursor=${first.nextCursor}`);
  expect([first.total, first.items[0].id, ...rest]).toEqual([2, ...[sent.id, other.id].sort()]);
});

test('only the organiser cancels; members see it, and nobody can join', async () => {
  const { id } = await approvedEvent(organiser, admin);
  await rider.put(`/events/${id}/membership`);
  expect((await rider.post(`/events/${id}/cancel`)).status).toBe(403);
  await organiser.post(`/events/${id}/cancel`);
  expect((await rider.get('/me/events')).body.items).toContainEqual(
    expect.objectContaining({ id, status: 'cancelled' }),
  );
  expect(await idsIn(rider, '/events')).not.toContain(id);
  expect((await admin.put(`/events/${id}/membership`)).body.code).toBe('event_closed');
});

test('an event is done 24 h after its start, and a request whose start has passed cannot be approved', async () => {
  const startsAt = server.clock.iso(HOUR_MS);
  const { id } = await approvedEvent(organiser, admin, { startsAt });
  const late = eventBody({ id: randomUUID(), startsAt });
  await admin.post('/events', late);

  server.advanceClock(25 * HOUR_MS - MINUTE_MS);
  await server.renew(admin);
  expect((await admin.get(`/events/${id}`)).body.status).toBe('approved');
  server.advanceClock(MINUTE_MS);
  expect((await admin.get(`/events/${id}`)).body.status).toBe('done');
  expect((await admin.post('/events', late)).body.status).toBe('pending');
  expect((await review(late.id, { status: 'approved' })).body.code).toBe('event_started');
});
