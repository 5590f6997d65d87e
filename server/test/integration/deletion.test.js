import { once } from 'node:events';
import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { fillWithSamples } from '../../standin/sample/index.js';
import { storedPhotos } from '../support/photos.js';
import { dumpTables } from '../support/tables.js';
import { useTestServer } from '../support/useTestServer.js';
import { readEverything } from '../sweep/send.js';
import { validCalls } from '../sweep/validCalls.js';

const NO_RIDER_DATA = ['schema_migrations', 'secrets', 'job_turns', 'modules', 'module_texts'];
const OTHERS_RECORDS = ['joinedEvent', 'openEvent', 'friendStory', 'friendSos', 'lesson', 'addedLesson'];
const TELLING_FIELD =
  /^(id|title|name|displayName|note|caption|rejectReason|phone|email|polyline)$|slug$|Key$/i;

const server = await useTestServer();
const { db } = server.ctx;
const sample = await fillWithSamples(server);
const { rider, friend, admin, records } = sample;
const { email } = rider.user;

await server.guest.post('/auth/otp/request', { email });
const { addressHash } = await db.one(
  'SELECT address_hash FROM sign_in_codes ORDER BY expires_at DESC LIMIT 1',
);
const fileIds = (await db.query('SELECT file_id FROM media WHERE user_id = $1', [rider.id])).map(
  ({ fileId }) => fileId,
);
const ownRecords = Object.entries(records).flatMap(([name, each]) =>
  OTHERS_RECORDS.includes(name) ? [] : each,
);
const traces = [rider.user, ...ownRecords]
  .flatMap(Object.entries)
  .filter(([field, value]) => TELLING_FIELD.test(field) && value && value !== records.approvedHazard.id)
  .map(([, value]) => JSON.stringify(value).slice(1, -1))
  .concat(addressHash, fileIds);

const tracesIn = (text) => traces.filter((trace) => text.includes(trace));
const tracedPhotos = () => storedPhotos(server).filter((file) => tracesIn(file).length > 0);

async function tracedTables() {
  const found = Object.entries(await dumpTables(db)).map(([table, rows]) => [table, tracesIn(rows.join())]);
  return Object.fromEntries(found.filter(([, held]) => held.length > 0));
}

const copy = (await friend.must.get('/rides')).items.find(({ taggedBy }) => taggedBy === rider.id);
const { distanceM, movingSec, avgKmh } = records.lastRide;
const bareCopy = { distanceM, movingSec, avgKmh, points: [], outline: [], taggedByName: null };
const { type, geometry } = records.approvedHazard;
const bareHazard = { type, geometry, status: 'approved', note: '', photoKey: null, reporterId: null };

const before = { tables: await tracedTables(), photos: tracedPhotos() };

test.each([undefined, {}, { confirm: 'yes' }, { confirm: true }])(
  'deletion is refused with %j',
  async (body) => {
    expect((await rider.delete('/me', body)).status).toBe(400);
    expect((await rider.get('/me')).status).toBe(200);
  },
);

describe('at once', () => {
  let lastLiveView;

  beforeAll(async () => {
    const viewer = new WebSocket(`${server.url.replace('http', 'ws')}/live/${records.liveShare.slug}`);
    viewer.on('message', (view) => (lastLiveView = JSON.parse(view)));
    await once(viewer, 'message');
    await Promise.all([once(viewer, 'close'), rider.must.delete('/me', { confirm: ' delete ' })]);
    before.tables.jobs = (await tracedTables()).jobs;
  });

  test('tokens are revoked', async () => {
    expect((await rider.get('/me')).status).toBe(401);
    expect((await rider.put(`/live/${records.liveShare.slug}`, { lat: -7.8, lng: 110.4 })).status).toBe(401);
    expect((await server.guest.post('/auth/refresh', { refreshToken: rider.refreshToken })).status).toBe(401);
  });

  test('links end, also for a viewer who is watching', async () => {
    expect(lastLiveView).toMatchObject({ active: false, lastLat: null, lastLng: null, sos: null });
    expect((await server.guest.get(`/live/${records.liveShare.slug}`)).status).toBe(404);
    expect((await server.guest.get(`/shared-routes/${records.sharedRoute.shareSlug}`)).status).toBe(404);
  });

  test('no read by a friend, an admin or a guest names the rider or shows their words and photos', async () => {
    const { ownStory, approvedHazard, pendingHazard, ownEvent } = records;
    const personal = [rider.user.displayName, ownStory.caption, approvedHazard.note, pendingHazard.note];
    for (const reader of [friend, admin, server.guest]) {
      for (const { endpoint, text } of await readEverything(server, validCalls(sample), { as: reader })) {
        expect
          .soft(
            personal.filter((words) => text.includes(words)),
            endpoint.id,
          )
          .toEqual([]);
      }
      for (const key of [
        ownStory.mediaKey,
        approvedHazard.photoKey,
        pendingHazard.photoKey,
        ownEvent.posterKey,
      ]) {
        expect.soft((await reader.get(`/media/${key}`)).status).toBe(reader.id ? 404 : 401);
      }
    }
    expect((await friend.get(`/users/${rider.id}`)).status).toBe(404);
  });

  test('future events are cancelled, and the rider leaves those of others', async () => {
    const read = ({ id }) => friend.must.get(`/events/${id}`);
    expect(await read(records.ownEvent)).toMatchObject({ status: 'cancelled', organiserName: null });
    expect(await read(records.pastEvent)).toMatchObject({ status: 'done', organiserName: null });
    expect((await read(records.joinedEvent)).memberCount).toBe(sample.club.length + 1);
    expect((await admin.must.get('/admin/events')).items).toHaveLength(1);
  });

  test("a co-rider's copy and an approved hazard are already bare", async () => {
    expect(await friend.must.get(`/rides/${copy.id}`)).toMatchObject({ ...bareCopy, title: '' });
    expect(await admin.must.get(`/hazards/${records.approvedHazard.id}`)).toMatchObject(bareHazard);
  });
});

describe('within 72 hours', () => {
  beforeAll(async () => {
    // The system's time, because rate limits go by that and not by the server's clock.
    const later = Date.now() + 71 * HOUR_MS;
    vi.spyOn(Date, 'now').mockReturnValue(later);
    await server.runJobs();
    await Promise.all([friend, admin].map(server.renew));
  });
  afterAll(() => vi.restoreAllMocks());

  test('every table of rider data held a trace, so the search covers them all', async () => {
    const tables = Object.keys(await dumpTables(db));
    expect(tables.filter((table) => !before.tables[table]).sort()).toEqual([...NO_RIDER_DATA].sort());
  });

  test('no table holds a trace, but for the address that a friend typed as their own contact', async () => {
    expect(await tracedTables()).toEqual({ emergency_contacts: [email], sos_notices: [email] });
    const holders = await db.query(
      'SELECT user_id FROM emergency_contacts WHERE email = $1 UNION SELECT user_id FROM sos_notices WHERE address = $1',
      [email],
    );
    expect(holders).toEqual([{ userId: friend.id }]);
  });

  test('no photo is left in the store', () => {
    expect(before.photos).toHaveLength(2 * fileIds.length);
    expect(fileIds.length).toBeGreaterThanOrEqual(6);
    expect(tracedPhotos()).toEqual([]);
  });

  test("the hazard keeps its type and geometry, and the co-rider's copy its figures", async () => {
    expect((await admin.get(`/hazards/${records.approvedHazard.id}`)).body).toMatchObject(bareHazard);
    expect((await friend.get(`/rides/${copy.id}`)).body).toMatchObject({
      ...bareCopy,
      title: '',
      taggedBy: null,
    });
  });

  test("the friend's own ride, event and SOS are whole", async () => {
    const own = (await friend.get('/rides')).body.items.find(({ id }) => id !== copy.id);
    expect((await friend.get(`/rides/${own.id}`)).body.points.length).toBeGreaterThan(100);
    expect((await friend.get(`/events/${records.joinedEvent.id}`)).status).toBe(200);
    expect((await friend.get(`/sos/${records.friendSos.id}`)).status).toBe(200);
  });

  test('the same address signs in to a new, empty account', async () => {
    const newcomer = await server.signIn({ email });
    expect(newcomer.id).not.toBe(rider.id);
    expect((await newcomer.get('/rides')).body.items).toEqual([]);
  });
});
