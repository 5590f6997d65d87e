import { readFile } from 'node:fs/promises';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { expect, test } from 'vitest';
import { generateRide, laps } from '../../packages/shared/test/generatedRides.js';
import { rideBody } from '../../server/test/support/rideBody.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import * as pageTexts from '../src/pages/route/text.js';
import { LANGUAGE, t } from './support/phone.js';
import { playTrack, WITH_RECEIVER } from './support/ride.js';
import { usePhones } from './support/usePhones.js';

const server = await useTestServer();
const openPhone = await usePhones(server);
const TITLE = 'Gowes & Kopi <JKT>';

// A loop of 12.5 km at changing speeds, with five minutes lost on the way.
const LOOP = generateRide(
  [
    [300, 5],
    [400, 7.5],
    [250, 4],
    [500, 6],
    [300, 8.5],
    [260, 5.5],
  ],
  { shape: laps(2000) },
).toSpliced(1000, 300);

async function riderWithLoop() {
  const rider = await server.signIn();
  const times = { startedAt: LOOP[0].t, endedAt: new Date(LOOP.at(-1).t) };
  const { body: ride } = await rider.post('/rides', rideBody({ title: TITLE, points: LOOP, ...times }));
  return { rider, ride };
}

const scrollTo = (phone, words) =>
  phone.page
    .getByText(words, { exact: true })
    .last()
    .evaluate((node) => node.scrollIntoView());

test('a ride is read in detail offline, exported and deleted', async () => {
  const { rider, ride } = await riderWithLoop();
  const phone = await openPhone({ rider });
  const { page } = phone;
  await page.waitForEvent('requestfinished', (request) => request.url().includes('track=packed'));
  await scrollTo(phone, t('record.open.idle'));
  await phone.review('home-last-ride');

  await phone.context.setOffline(true);
  await phone.press(t('rides.history'));
  await phone.review('ride-history');
  await phone.press(new RegExp(TITLE));
  await phone.sees(t('rides.topSpeed'));
  await phone.sees(t('sos.button'));
  await phone.review('ride-detail');
  const map = page.getByRole('group', { name: t('rides.map') }).last();
  expect(await map.locator('[data-testid=map-line][stroke-dasharray]').count()).toBe(1);
  await scrollTo(phone, t('rides.topSpeed'));
  await phone.review('ride-charts');
  await phone.press(t('common.showMore'));
  const splits = page.getByRole('group', { name: /^Kilomet\w+ \d/ });
  expect(await splits.count()).toBe(13);
  expect(await splits.first().getAttribute('aria-label')).toMatch(/1: 3:20, 18[.,]0/);
  await scrollTo(phone, t('rides.delete'));
  await phone.review('ride-actions');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.press(new RegExp(t('rides.exportGpx'))),
  ]);
  const [track] = gpx(
    new DOMParser().parseFromString(await readFile(await download.path(), 'utf8'), 'text/xml'),
  ).features;
  const { points } = (await rider.get(`/rides/${ride.id}`)).body;
  expect(track.properties.name).toBe(TITLE);
  expect(track.geometry.coordinates).toEqual(points.map(({ lat, lng }) => [lng, lat]));

  await phone.press(t('rides.delete'));
  await phone.press(t('common.delete'));
  await phone.sees(t('rides.none'));
  await phone.review('ride-history-empty');
  await phone.context.setOffline(false);
  await expect.poll(async () => (await rider.get(`/rides/${ride.id}`)).status).toBe(404);
});

test('a ride becomes a route that is replayed, renamed, shared, ridden again offline and deleted', async () => {
  const { rider, ride } = await riderWithLoop();
  const admin = await server.signInAdmin();
  for (const { lat, lng } of [LOOP[20], LOOP[700]]) {
    const { body } = await rider.post('/hazards', {
      type: 'pothole',
      geometry: { type: 'Point', coordinates: [lng, lat] },
    });
    await admin.post(`/admin/hazards/${body.id}/review`, { status: 'approved' });
  }
  const phone = await openPhone({ rider, path: `rides/${ride.id}`, ...WITH_RECEIVER });
  const savedRoutes = async () => (await rider.get('/routes')).body.items;
  await phone.press(new RegExp(t('rides.saveRoute')));
  await phone.press(t('common.save'));
  await phone.sees(t('routes.warnings'));
  await phone.press(t('routes.replay'));
  const progress = phone.page.getByRole('progressbar', { name: t('routes.replay') });
  await expect.poll(async () => Number(await progress.getAttribute('aria-valuenow'))).toBeGreaterThan(2);
  await phone.sees(t('sos.button'));
  await phone.review('route');

  await phone.press(t('routes.rename'));
  await phone.fill(t('routes.name'), 'Putaran Minggu');
  await phone.press(t('common.save'));
  await expect.poll(savedRoutes).toMatchObject([{ name: 'Putaran Minggu' }]);

  await phone.press(t('routes.share'));
  await phone.press(t('routes.makeLink'));
  await phone.sees(t('link.copy'));
  await phone.review('route-link');
  const [route] = await savedRoutes();
  const text = pageTexts[LANGUAGE];
  const viewer = await openPhone({ path: route.shareUrl });
  const warningCount = () => viewer.page.getByText(text.types.pothole, { exact: true }).count();
  await viewer.sees(text.hiddenEnds);
  expect(await warningCount()).toBe(1);
  await viewer.review('page-route');

  await phone.press(new RegExp(t('routes.hideEnds')), 'switch');
  await phone.press(t('routes.showAll'));
  await expect.poll(savedRoutes).toMatchObject([{ showsEnds: true }]);
  await viewer.page.reload();
  await expect.poll(warningCount).toBe(2);
  await phone.press(t('routes.revoke'));
  await phone.sees(t('routes.makeLink'));
  await viewer.page.reload();
  await viewer.sees(text.goneTitle);

  await phone.context.setOffline(true);
  await phone.press(t('common.back'));
  await phone.press(t('routes.ride'));
  await playTrack(phone, LOOP.slice(0, 120));
  await phone.press(t('record.stop'));
  await phone.press(t('summary.save'));
  await phone.page.waitForURL(/card/);
  await phone.press(t('common.back'));
  await phone.sees(t('rides.topSpeed'));
  await phone.press(t('common.back'));
  await phone.sees(t('rides.open'));
  await phone.sees(t('rides.upload.queued'));
  await phone.context.setOffline(false);
  await phone.lacks(t('rides.upload.queued'));
  expect((await rider.get('/rides')).body.items[0].routeId).toBe(route.id);

  await phone.press(t('routes.title'));
  await phone.sees(route.name);
  await phone.review('routes');
  await phone.press(new RegExp(route.name));
  await phone.press(t('routes.delete'));
  await phone.press(t('common.delete'));
  await phone.sees(t('routes.none'));
  await expect.poll(savedRoutes).toEqual([]);
});
