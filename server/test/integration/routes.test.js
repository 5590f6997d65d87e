import { randomUUID } from 'node:crypto';
import { haversineM, offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { hideEnds } from '@cyclist-safety/shared/calc/hideEnds';
import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { expect, test } from 'vitest';
import { MONAS } from '../support/rideBody.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const [rider, stranger, admin] = [await server.signIn(), await server.signIn(), await server.signInAdmin()];
const polyline = encodePolyline(
  [
    [0, 0],
    [2000, 0],
    [2000, 2000],
    [0, 2000],
    [0, 0],
  ].map((step) => offsetPoint(MONAS, ...step)),
);
const save = async (owner = rider) =>
  `/routes/${(await owner.post('/routes', { name: 'Monas loop', polyline })).body.id}`;
const view = (route) => server.guest.get(`/shared-routes/${route.shareSlug}`);

async function addPothole(eastM) {
  const { lat, lng } = offsetPoint(MONAS, eastM, 0);
  const { body } = await stranger.post('/hazards', {
    type: 'pothole',
    geometry: { type: 'Point', coordinates: [lng, lat] },
  });
  await admin.post(`/admin/hazards/${body.id}/review`, { status: 'approved' });
  return body.id;
}
const [atHome, farOut] = [await addPothole(50), await addPothole(1500)];

test('a route is saved once, read with its turns and warnings, renamed and deleted', async () => {
  const body = { id: randomUUID(), name: '  Monas   loop ', polyline };
  const path = `/routes/${body.id}`;
  await Promise.all([1, 2, 3].map(() => rider.post('/routes', body)));
  expect((await rider.get('/routes')).body.items).toMatchObject([{ name: 'Monas loop', shareSlug: null }]);
  const { body: route } = await rider.get(path);
  expect(Math.abs(route.lengthM - 8000)).toBeLessThan(5);
  expect(route.turns.map(({ direction }) => direction)).toEqual(['left', 'left', 'left']);
  expect(route.warnings.map(({ hazardId }) => hazardId)).toEqual([atHome, farOut]);

  expect((await rider.patch(path, { name: ' ' })).status).toBe(400);
  expect((await rider.patch(path, { name: 'Sunday' })).body.name).toBe('Sunday');
  await rider.delete(path);
  expect((await rider.get(path)).status).toBe(404);
});

test('nobody reads, changes, shares or claims another rider’s route', async () => {
  const path = await save();
  const replies = await Promise.all([
    stranger.get(path),
    stranger.patch(path, { name: 'Taken' }),
    stranger.put(`${path}/link`),
    stranger.delete(`${path}/link`),
    stranger.delete(path),
    stranger.post('/routes', { id: path.split('/')[2], name: 'Taken', polyline }),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 409]);
  expect((await rider.get(path)).body).toMatchObject({ name: 'Monas loop', shareSlug: null });
});

test('a link hides the ends and the warnings there, just as the owner’s phone previews it', async () => {
  const path = await save();
  const { body: route } = await rider.put(`${path}/link`);
  const { body: shown } = await view(route);
  expect(shown).toEqual({
    name: 'Monas loop',
    lengthM: route.lengthM,
    showsEnds: false,
    polylines: [encodePolyline(hideEnds(decodePolyline(polyline), rider.user.privacyKey))],
    warnings: [expect.objectContaining({ hazardId: farOut })],
  });
  const hiddenM = haversineM(MONAS, decodePolyline(shown.polylines[0])[0]);
  expect(hiddenM).toBeGreaterThan(298);
  expect(Math.abs(shown.warnings[0].atKm - (1470 - hiddenM) / 1000)).toBeLessThan(0.06);

  expect((await rider.put(`${path}/link`, { showsEnds: true })).body.shareSlug).toBe(route.shareSlug);
  expect((await view(route)).body).toMatchObject({
    polylines: [polyline],
    warnings: [{ hazardId: atHome }, {}],
  });
});

test('an ended link stays dead, and a new one hides the ends again', async () => {
  const path = await save();
  const { body: first } = await rider.put(`${path}/link`, { showsEnds: true });
  await rider.delete(`${path}/link`);
  const { body: second } = await rider.put(`${path}/link`);
  expect((await view(first)).status).toBe(404);
  expect((await view(second)).body.showsEnds).toBe(false);
  await rider.delete(path);
  expect((await view(second)).status).toBe(404);
});

test('the links of a deleted account show nothing', async () => {
  const leaver = await server.signIn();
  const { body: route } = await leaver.put(`${await save(leaver)}/link`);
  const { body: share } = await leaver.post('/live');
  await server.ctx.db.query('UPDATE users SET deleted_at = now() WHERE id = $1', [leaver.id]);
  expect((await view(route)).status).toBe(404);
  expect((await server.guest.get(`/live/${share.slug}`)).status).toBe(404);
  expect((await leaver.put(`/live/${share.slug}`, MONAS)).status).toBe(401);
});
