import { haversineM, offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { toPoint, toPosition } from '@cyclist-safety/shared/calc/geometry';
import { regionOf } from '@cyclist-safety/shared/constants/regions';
import { expect, onTestFinished, test } from 'vitest';
import { approvedHazard } from '../../server/test/support/hazards.js';
import { drawPhoto } from '../../server/test/support/photos.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import { t } from './support/phone.js';
import { usePhones } from './support/usePhones.js';
import { standInForYandex } from './support/yandexStandIn.js';

const server = await useTestServer();
const openPhone = await usePhones(server);
const admin = await server.signInAdmin();

const nameOf = ({ type, place }) => t('hazard.near', { type: t(`hazard.type.${type}`), place });
const pinOf = ({ page }, hazard) => page.getByRole('button', { name: nameOf(hazard), exact: true });
const mapOf = ({ page }, label = t('hazardMap.label')) => page.getByRole('group', { name: label });

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance check 5: a report is invisible to a second account until an admin approves it', async () => {
  const reporter = await server.signIn();
  const sari = await openPhone({ rider: reporter, path: 'map' });
  await sari.sees(t('hazardMap.none'));
  await sari.review('map-empty');

  const spot = await middleOf(mapOf(sari));
  await sari.page.mouse.move(spot.x, spot.y);
  await sari.page.mouse.down();
  await sari.sees(t('hazardReport.title'));
  await sari.page.mouse.up();
  await sari.fill(t('hazardReport.note'), 'Deep, in the left lane');
  await sari.press(t('hazardReport.send'));
  await sari.sees(t('hazardReport.chooseType'));
  await sari.press(t('hazard.type.pothole'), 'radio');
  const [chooser] = await Promise.all([
    sari.page.waitForEvent('filechooser'),
    sari.press(t('photo.gallery')),
  ]);
  await chooser.setFiles({
    name: 'hole.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto().jpeg().toBuffer(),
  });
  await sari.page.getByRole('button', { name: t('photo.remove') }).waitFor();
  await sari.review('hazard-report');
  await sari.press(t('hazardReport.send'));
  await sari.sees(t('hazardReport.sent'));

  const [pothole] = (await reporter.get('/me/hazards')).body.items;
  expect(haversineM(toPoint(pothole.geometry.coordinates), regionOf('31'))).toBeLessThan(100);
  await pinOf(sari, pothole).click();
  await sari.sees(t('hazard.status.pending'));
  await sari.review('hazard-sheet');
  await sari.press(t('common.close'));

  await sari.context.setOffline(true);
  for (const type of ['accident_prone', 'safe_path']) {
    await sari.press(t('hazardMap.report'));
    await sari.press(t(`hazard.type.${type}`), 'radio');
    await sari.press(t('hazardReport.send'));
    await sari.page.getByRole('button', { name: t(`hazard.type.${type}`), exact: true }).waitFor();
  }
  await sari.sees(t('common.queued'));
  await sari.context.setOffline(false);
  await expect.poll(async () => (await reporter.get('/me/hazards')).body.items.length).toBe(3);
  const named = (type) => ({ ...pothole, type });

  const budi = await openPhone({ rider: await server.signIn(), path: 'map' });
  await budi.sees(t('hazardMap.none'));

  const desk = await openPhone({ rider: admin, path: 'admin' });
  const decide = (type, action) =>
    mapOf(desk, nameOf(named(type)))
      .getByRole('button', { name: action, exact: true })
      .click();
  await desk.sees('Deep, in the left lane');
  await desk.review('hazard-queue');
  await decide('pothole', t('review.approve'));
  await desk.lacks(nameOf(pothole));
  await decide('safe_path', t('review.reject'));
  await desk.press(t('review.confirmReject'));
  await desk.sees(t('problem.required'));
  await desk.fill(t('review.reason'), 'Cars use this lane');
  await desk.press(t('review.confirmReject'));
  await desk.lacks(nameOf(named('safe_path')));

  await desk.press(t('hazardQueue.widen'));
  await desk.press(t('hazardQueue.area'), 'radio');
  for (const [x, y] of [
    [100, 70],
    [250, 80],
    [110, 210],
    [260, 220],
  ])
    await mapOf(desk, t('hazardReport.where')).click({ position: { x, y } });
  await desk.sees(t('problem.tangledArea'));
  await desk.press(t('hazardQueue.undo'));
  await desk.review('hazard-review');
  await desk.press(t('review.approve'));
  await desk.sees(t('hazardQueue.emptyTitle'));

  await budi.press(t('tabs.learn'), 'tab');
  await budi.press(t('tabs.map'), 'tab');
  await pinOf(budi, named('accident_prone')).waitFor();
  expect(await budi.page.getByTestId('map-area').count()).toBe(1);
  await pinOf(budi, pothole).press('Enter');
  await budi.sees('Deep, in the left lane');
  await budi.page
    .getByRole('img', { name: t('hazard.photo') })
    .first()
    .waitFor();
  expect(await pinOf(budi, named('safe_path')).count()).toBe(0);

  await sari.press(t('hazardReport.mine'));
  await sari.sees('Cars use this lane');
  await sari.review('my-reports');
});

test('the map follows the region, searches, filters, and moves under fingers, wheel and keys', async () => {
  const jogja = regionOf('34');
  const at = (eastM, northM) => offsetPoint(jogja, eastM, northM);
  const positions = (...spots) => spots.map((spot) => toPosition(at(...spot)));
  const pothole = await approvedHazard(admin, at(-2000, 0));
  const zone = await approvedHazard(admin, jogja, {
    type: 'accident_prone',
    geometry: {
      type: 'Polygon',
      coordinates: [positions([1000, -1000], [3000, -1000], [3000, 1000], [1000, 1000], [1000, -1000])],
    },
  });
  await approvedHazard(admin, jogja, {
    type: 'safe_path',
    geometry: { type: 'LineString', coordinates: positions([-4000, 2000], [-1000, 3500], [2500, 3000]) },
  });

  await admin.patch('/me', { regionCode: '11' });
  const ubud = { latitude: -8.507, longitude: 115.263 };
  const phone = await openPhone({ rider: admin, path: 'map', hasTouch: true, geolocation: ubud });
  const { page, context } = phone;
  await phone.sees(t('hazardMap.none'));
  await phone.press(t('tabs.ride'), 'tab');
  await phone.press(t('settings.title'));
  await page.getByRole('button', { name: t('settings.region') }).click();
  await context.grantPermissions([]);
  await phone.press(t('detectRegion.button'));
  await phone.sees(t('detectRegion.pick', { reason: t('locate.denied') }));
  await phone.fill(t('region.search'), 'jogja');
  await phone.review('region-denied');
  await phone.press('DI Yogyakarta', 'radio');
  await phone.sees(t('settings.title'));
  await phone.press(t('common.back'));
  await phone.press(t('tabs.map'), 'tab');

  const gapPx = async () =>
    (await middleOf(pinOf(phone, zone))).x - (await middleOf(pinOf(phone, pothole))).x;
  const firstGapPx = await gapPx();
  const zoomed = () => expect.poll(async () => (await gapPx()) / firstGapPx);
  const scale = page.getByTestId('map-scale');
  expect(await scale.innerText()).toBe('5 km');
  expect(firstGapPx / (await scale.boundingBox()).width).toBeCloseTo(4 / 5, 1);
  await phone.press(t('map.zoomIn'));
  await zoomed().toBeCloseTo(2, 1);
  await phone.review('map');

  const before = await middleOf(pinOf(phone, pothole));
  await page.mouse.move(before.x, before.y);
  await page.mouse.wheel(0, 240);
  await zoomed().toBeCloseTo(1, 1);
  const shiftPx = () => expect.poll(async () => (await middleOf(pinOf(phone, pothole))).x - before.x);
  await shiftPx().toBeCloseTo(0, -0.5);
  await page.mouse.down();
  await page.mouse.move(before.x + 80, before.y, { steps: 20 });
  await page.mouse.up();
  await shiftPx().toBeGreaterThan(65);
  await pinOf(phone, pothole).press('ArrowRight');
  await shiftPx().toBeLessThan(2);

  const touchScreen = await context.newCDPSession(page);
  const touch = (type, ...offsets) =>
    touchScreen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: 170 + offset, y: 560 })),
    });
  // The gesture library starts to count once the fingers have spread by about 50 px, so this is 200 over 110.
  await touch('touchStart', -30, 30);
  for (let reach = 35; reach <= 100; reach += 5) await touch('touchMove', -reach, reach);
  await touch('touchEnd');
  await zoomed().toBeGreaterThan(1.6);
  await phone.press(t('map.zoomOut'));

  await phone.press(t('hazard.type.pothole'), 'radio');
  await pinOf(phone, zone).waitFor({ state: 'hidden' });
  await pinOf(phone, pothole).tap();
  await phone.press(t('hazard.retire'));
  await phone.sees(t('hazard.retireTitle'));
  await phone.press(t('hazard.retire'));
  await phone.sees(t('hazardMap.none'));

  await phone.fill(t('map.search'), 'solo');
  await phone.sees('Kota Surakarta');
  await phone.review('place-search');
  await page.getByRole('button', { name: 'Kota Surakarta' }).first().click();
  await page.getByText('Laweyan', { exact: true }).waitFor();

  await context.grantPermissions(['geolocation']);
  await phone.press(t('map.locate'));
  await page.getByRole('button', { name: t('map.you') }).waitFor();
  await phone.open('settings/region');
  await phone.press(t('detectRegion.button'));
  await expect.poll(async () => (await admin.get('/me')).body.regionCode).toBe('51');
});

test("Yandex's script takes over once it has tiles, in a frame that can read no token or slug", async () => {
  server.ctx.config.browserMapKey = 'browser-key';
  onTestFinished(() => void (server.ctx.config.browserMapKey = null));
  const bandung = regionOf('32');
  const pothole = await approvedHazard(admin, bandung, { note: 'By the bus stop' });
  const rider = await server.signIn({ regionCode: '32' });
  let requests;
  const phone = await openPhone({
    rider,
    path: 'map',
    beforeLoad: async (fresh) => (requests = await standInForYandex(fresh)),
  });
  const { page } = phone;

  async function startedFrame() {
    const frame = await (await page.locator('iframe').elementHandle()).contentFrame();
    await frame.waitForFunction(() => window.standIn?.objects.size > 0);
    return frame;
  }
  const everythingIn = (frame) =>
    frame.evaluate(() =>
      [
        () => localStorage.length,
        () => parent.location.href,
        () => document.cookie,
        () => JSON.stringify([document.referrer, location.href, window.received]),
      ].map((read) => {
        try {
          return read();
        } catch (error) {
          return error.name;
        }
      }),
    );
  const sealedFrom = (...secrets) => [
    'SecurityError',
    'SecurityError',
    'SecurityError',
    expect.not.stringMatching(secrets.join('|')),
  ];
  const fire = (frame, type, fields) =>
    frame.evaluate(
      ([name, detail]) =>
        void (name === 'tileloadchange' ? window.standIn.layers : window.standIn).events.fire(name, detail),
      [type, fields],
    );
  const viewIn = (frame) =>
    frame.evaluate(() =>
      [...window.standIn.center, window.standIn.zoom].map((value) => Number(value.toFixed(3))),
    );

  const frame = await startedFrame();
  const plainBase = page.locator('svg text').first();
  await plainBase.waitFor({ state: 'attached' });
  expect(requests[0].url).toContain('apikey=browser-key');
  expect((await viewIn(frame)).slice(0, 2)).toEqual([bandung.lat, bandung.lng]);
  expect(await frame.evaluate(() => [...window.standIn.objects])).toMatchObject([
    { kind: 'Placemark', geometry: [bandung.lat, bandung.lng] },
  ]);
  expect(await everythingIn(frame)).toEqual(sealedFrom(rider.accessToken, pothole.id));

  await fire(frame, 'tileloadchange', { readyTileNumber: 4 });
  await plainBase.waitFor({ state: 'detached' });
  await fire(frame, 'boundschange', { newCenter: [-6.921, 107.611], newZoom: 15 });
  await expect.poll(() => page.getByTestId('map-scale').innerText()).toBe('200 m');
  await phone.press(t('map.zoomIn'));
  await expect.poll(() => viewIn(frame)).toEqual([-6.921, 107.611, 16]);
  await fire(frame, 'click', { coords: [bandung.lat, bandung.lng] });
  await phone.sees('By the bus stop');

  const { slug, url } = (await rider.post('/live')).body;
  await rider.put(`/live/${slug}`, { lat: -6.9, lng: 107.6 });
  await phone.open(url);
  const publicFrame = await startedFrame();
  const marker = page.locator('.map-pin');
  const start = await middleOf(marker);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - 60, start.y, { steps: 3 });
  await page.mouse.up();
  await expect.poll(async () => (await middleOf(marker)).x).toBeCloseTo(start.x - 60, 0);
  await phone.review('page-map');
  expect(await everythingIn(publicFrame)).toEqual(sealedFrom(slug));
  expect(JSON.stringify(requests)).not.toContain(slug);
  await fire(publicFrame, 'tileloadchange', { readyTileNumber: 1 });
  await marker.waitFor({ state: 'detached' });
});
