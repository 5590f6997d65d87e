import { randomUUID } from 'node:crypto';
import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { toPosition } from '@cyclist-safety/shared/calc/geometry';
import { describe, expect, test } from 'vitest';
import { hazardsAlong } from '../../services/routeHazards.js';
import { safePathsIn } from '../../services/safePaths.js';
import { approvedHazard, pointGeometry } from '../support/hazards.js';
import { uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const [sari, budi, admin] = [await server.signIn(), await server.signIn(), await server.signInAdmin()];

const MONAS = { lat: -6.1754, lng: 106.8272 };
const near = (origin, eastM, northM) => toPosition(offsetPoint(origin, eastM, northM));
const boxAround = (origin, metres = 400) => [
  ...near(origin, -metres, -metres),
  ...near(origin, metres, metres),
];
const ringAround = (origin, metres) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => near(origin, x * metres, y * metres));

let sitesUsed = 0;
const newSite = () => offsetPoint({ lat: -6.92, lng: 107.55 }, 1000 * sitesUsed++, 0);

const report = (rider, point, fields) =>
  rider.post('/hazards', { type: 'pothole', geometry: pointGeometry(point), note: 'Deep', ...fields });
const newPhotoKey = async (rider) => (await uploadPhoto(rider)).body.key;
const review = (id, decision) => admin.post(`/admin/hazards/${id}/review`, decision);
const seenBy = async (rider, point) => (await rider.get(`/hazards?bbox=${boxAround(point)}`)).body.items;
const queuedIds = async () => (await admin.get('/admin/hazards?limit=100')).body.items.map(({ id }) => id);

describe('review', () => {
  test('a report and its photo are hidden from others until approved, and never name the reporter', async () => {
    const site = newSite();
    const photoKey = await newPhotoKey(sari);
    const { body: created } = await report(sari, site, { photoKey, status: 'approved', regionCode: '11' });
    const statusesFor = (rider) =>
      Promise.all(
        [`/hazards/${created.id}`, `/media/${photoKey}`].map(async (url) => (await rider.get(url)).status),
      );

    expect(created).toMatchObject({ status: 'pending', regionCode: '32', reporterId: sari.id, photoKey });
    expect(await seenBy(sari, site)).toEqual([created]);
    expect(await seenBy(budi, site)).toEqual([]);
    expect(await statusesFor(budi)).toEqual([404, 404]);
    expect(await statusesFor(admin)).toEqual([200, 200]);
    expect(await queuedIds()).toContain(created.id);

    await review(created.id, { status: 'approved' });
    expect(await seenBy(budi, site)).toMatchObject([{ status: 'approved', note: 'Deep', reporterId: null }]);
    expect(JSON.stringify((await budi.get(`/hazards/${created.id}`)).body)).not.toMatch(
      new RegExp(`${sari.id}|Sari`),
    );
    expect(await statusesFor(budi)).toEqual([200, 200]);
    expect(await queuedIds()).not.toContain(created.id);
  });

  test('a rejection needs a reason, which only the reporter sees', async () => {
    const site = newSite();
    const { id } = (await report(sari, site)).body;
    expect((await review(id, { status: 'rejected', reason: '  ' })).body.details).toMatchObject([
      { path: 'reason' },
    ]);
    await review(id, { status: 'rejected', reason: 'Already mended' });
    const outcome = { id, status: 'rejected', rejectReason: 'Already mended' };
    expect(await seenBy(sari, site)).toMatchObject([outcome]);
    expect((await sari.get('/me/hazards')).body.items[0]).toMatchObject(outcome);
    expect(await seenBy(budi, site)).toEqual([]);
    expect((await budi.get(`/hazards/${id}`)).status).toBe(404);
  });

  test('only an admin decides, and of two racing decisions one is a conflict', async () => {
    const { id } = (await report(sari, newSite())).body;
    expect((await sari.post(`/admin/hazards/${id}/review`, { status: 'approved' })).status).toBe(403);
    const replies = await Promise.all([
      review(id, { status: 'approved' }),
      review(id, { status: 'rejected', reason: 'No' }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await sari.get(`/hazards/${id}`)).body).toEqual(
      replies.find(({ status }) => status === 200).body,
    );
    expect((await review(randomUUID(), { status: 'approved' })).status).toBe(404);
  });

  test('a point can be approved as an area, which warns until it is retired', async () => {
    const site = newSite();
    const { id } = (await report(sari, site, { type: 'accident_prone' })).body;
    const retire = () => admin.post(`/admin/hazards/${id}/retire`);
    const route = [offsetPoint(site, 200, -1230), offsetPoint(site, 200, 1000)];
    expect((await retire()).body.code).toBe('not_on_map');

    const geometry = { type: 'Polygon', coordinates: [ringAround(site, 200)] };
    await review(id, { status: 'approved', geometry });
    expect(await hazardsAlong(server.ctx, route)).toMatchObject([
      { hazardId: id, atKm: 1, untilKm: 1.5, geometry },
    ]);

    expect([(await retire()).body.status, (await retire()).status]).toEqual(['retired', 200]);
    expect(await hazardsAlong(server.ctx, route)).toEqual([]);
    expect(await seenBy(sari, site)).toEqual([]);
    expect((await budi.get(`/hazards/${id}`)).status).toBe(404);
  });

  test("a deleted account's approved hazard keeps only type and geometry, and its pending one goes", async () => {
    const [leaver, site] = [await server.signIn(), newSite()];
    const { body: kept } = await report(leaver, site, { photoKey: await newPhotoKey(leaver) });
    const { body: waiting } = await report(leaver, site);
    await review(kept.id, { status: 'approved' });
    await server.ctx.db.query('UPDATE users SET deleted_at = now() WHERE id = $1', [leaver.id]);

    expect(await seenBy(admin, site)).toMatchObject([
      { id: kept.id, note: '', photoKey: null, reporterId: null },
    ]);
    expect((await budi.get(`/media/${kept.photoKey}`)).status).toBe(404);
    expect(await queuedIds()).not.toContain(waiting.id);
    expect((await review(waiting.id, { status: 'approved' })).status).toBe(404);
  });
});

describe('reporting', () => {
  test("racing retries make one report, and nobody can claim its id or another's photo", async () => {
    const [site, id, photoKey] = [newSite(), randomUUID(), await newPhotoKey(sari)];
    expect((await report(budi, site, { photoKey })).body.details).toMatchObject([{ path: 'photoKey' }]);
    const replies = await Promise.all([1, 2, 3, 4].map(() => report(sari, site, { id, photoKey })));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await seenBy(sari, site)).toHaveLength(1);
    expect((await report(budi, site, { id })).body.code).toBe('id_taken');
    expect(await seenBy(budi, site)).toEqual([]);
  });

  test('an altitude is dropped, and a note may be left out', async () => {
    const geometry = { type: 'Point', coordinates: [110.37, -7.8, 114] };
    const { body } = await sari.post('/hazards', { type: 'pothole', geometry });
    expect([body.geometry.coordinates, body.note, body.regionCode]).toEqual([[110.37, -7.8], '', '34']);
  });

  const [a, b, c, d] = ringAround(MONAS, 100);
  test.each([
    ['latitude first', 'Point', [-6.2, 106.8], /longitude, latitude/],
    ['text for numbers', 'Point', ['106.8', '-6.2'], /longitude, latitude/],
    ['no position', 'Point', [], /longitude, latitude/],
    ['a point abroad', 'Point', [103.85, 1.29], /Indonesia/],
    ['an unknown type', 'MultiPoint', [a], /Point, LineString or Polygon/],
    ['a line of one position', 'LineString', [a], />=2/],
    ['a line of no length', 'LineString', [a, a], /two different/],
    ['too many positions', 'LineString', Array.from({ length: 2001 }, (_, i) => near(MONAS, i, 0)), /2000/],
    ['too wide a line', 'LineString', [a, near(MONAS, 101_000, 0)], /100 km/],
    ['no ring', 'Polygon', [], />=1/],
    ['an open ring', 'Polygon', [[a, b, c, d]], /end at its first/],
    ['a crossed ring', 'Polygon', [[a, c, b, near(MONAS, -100, 300), a]], /cross itself/],
    ['a flat ring', 'Polygon', [[a, b, b, a]], /enclose an area/],
    ['a hole outside', 'Polygon', [ringAround(MONAS, 100), ringAround(MONAS, 200)], /holes/],
  ])('%s is refused with its cause', async (_, type, coordinates, cause) => {
    const { status, body } = await report(sari, MONAS, { geometry: { type, coordinates } });
    expect([status, body.message]).toEqual([400, expect.stringMatching(cause)]);
  });
});

test('places are found by position and by name, by default favouring the rider’s region', async () => {
  const firstFor = async (query) => (await sari.get(`/places/search?${query}`)).body.items[0];
  expect((await sari.get('/places/reverse?lat=-6,1754&lng=106.8272')).body).toMatchObject({
    name: 'Gambir, Jakarta Pusat',
    regionCode: '31',
    timeZone: 'Asia/Jakarta',
  });
  expect((await sari.get('/places/reverse?lat=1.29&lng=103.85')).body.code).toBe('outside_indonesia');
  expect((await sari.get('/places/reverse?lat=&lng=103.85')).status).toBe(400);
  expect(await firstFor('q=cipayung&regionCode=')).toMatchObject({ name: 'Cipayung', regionCode: '31' });
  expect(await firstFor('q=cipayung&regionCode=32')).toMatchObject({ within: 'Kota Depok, Jawa Barat' });
});

describe('lists', () => {
  test('a region filters lists and counts, which leave out safe paths; boxes and routes cross borders', async () => {
    const [ketapang, gilimanuk] = [
      { lat: -8.143, lng: 114.399 },
      { lat: -8.1626, lng: 114.437 },
    ];
    const hazards = [
      await approvedHazard(admin, ketapang),
      await approvedHazard(admin, gilimanuk, { type: 'accident_prone' }),
      await approvedHazard(admin, gilimanuk, { type: 'safe_path' }),
    ];
    await report(sari, gilimanuk);
    const made = await server.signIn({ regionCode: '51' });
    const bbox = [114.3, -8.2, 114.5, -8.1];
    const typesAt = async (url) => (await made.get(url)).body.items.map(({ type }) => type).sort();

    expect((await made.get('/hazards/count')).body).toEqual({
      count: 1,
      byType: { accident_prone: 1, pothole: 0, safe_path: 1 },
    });
    expect((await made.get('/hazards/count?regionCode=35')).body.byType.pothole).toBe(1);
    expect(await typesAt('/hazards')).toEqual(['accident_prone', 'safe_path']);
    expect(await typesAt(`/hazards?bbox=${bbox}`)).toHaveLength(3);
    expect(await typesAt(`/hazards?bbox=${bbox}&type=pothole`)).toEqual(['pothole']);
    expect(await safePathsIn(server.ctx, bbox)).toEqual([
      { id: hazards[2].id, geoJson: JSON.stringify(hazards[2].geometry) },
    ]);
    expect(await hazardsAlong(server.ctx, [gilimanuk, ketapang])).toMatchObject([
      { code: 'hazard', hazardId: hazards[1].id, place: 'Gilimanuk, Melaya', atKm: 0 },
      { code: 'hazard', hazardId: hazards[0].id, type: 'pothole', atKm: 4.7, ...ketapang },
    ]);
  });

  test('pages give each hazard once', async () => {
    const site = newSite();
    const ids = [];
    for (let i = 0; i < 3; i++)
      ids.push((await approvedHazard(admin, site)).id, (await report(budi, site)).body.id);
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await budi.get(`/hazards?bbox=${boxAround(site)}&limit=2&cursor=${cursor}`);
      seen.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
    }
    expect(seen.sort()).toEqual(ids.sort());
  });

  test.each(['1,2,3', '107,-6,106,-5', 'a,b,c,d', '106,,107,1', '1,2,3,4,5', '-7,106,-6,107'])(
    'the box %s is refused',
    async (bbox) => {
      expect((await sari.get(`/hazards?bbox=${bbox}`)).body.message).toMatch(/^bbox: Must be west,south/);
    },
  );
});
