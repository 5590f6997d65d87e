import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRoute, pointAt } from '@cyclist-safety/shared/calc/routeMeasure';
import { ROAD_DATA_CREDIT } from '@cyclist-safety/shared/constants/planner';
import { formatFor } from '@cyclist-safety/shared/text/format';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { lacksRealData } from '../../packages/shared/test/realData.js';
import { importExtract } from '../../server/roads/import/importExtract.js';
import { approvedEvent } from '../../server/test/support/events.js';
import { realExtract } from '../../server/test/support/extracts.js';
import { approvedHazard } from '../../server/test/support/hazards.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import { LANGUAGE, t } from './support/phone.js';
import { playTrack, WITH_RECEIVER } from './support/ride.js';
import { usePhones } from './support/usePhones.js';

const PETOJO = { lat: -6.17684, lng: 106.8157 };
const MENTENG = { lat: -6.1955, lng: 106.8305 };
const SURABAYA = { lat: -7.2575, lng: 112.7521 };
const SPEED_MS = 8;

const server = await useTestServer();
const openPhone = await usePhones(server);
const admin = await server.signInAdmin();
const fixAt = ({ lat, lng }) => ({ latitude: lat, longitude: lng, accuracy: 5 });

const rideAlong = (phone, route, fromM, toM = route.lengthM) =>
  playTrack(
    phone,
    Array.from({ length: (toM - fromM) / SPEED_MS + 1 }, (_, second) => ({
      t: second * 1000,
      speedMs: SPEED_MS,
      ...pointAt(route, fromM + second * SPEED_MS),
    })),
  );

async function qrCodeIn(file) {
  const { data, info } = await sharp(file).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(data, info.width, info.height)?.data;
}

async function saveRide(phone, rider) {
  await phone.press(t('record.stop'));
  await phone.press(t('summary.save'));
  await phone.lacks(t('summary.save'));
  await phone.context.setOffline(false);
  const rides = async () => (await rider.get('/rides')).body.items;
  await expect.poll(rides).toHaveLength(1);
  return (await rides())[0];
}

describe.skipIf(lacksRealData)('on the roads of Jakarta', () => {
  beforeAll(() => importExtract(server.dataDir, realExtract('jakarta-2012')));

  test('the planner says why it has no loop', async () => {
    const phone = await openPhone({
      rider: await server.signIn(),
      path: 'planner',
      permissions: [],
      geolocation: fixAt(SURABAYA),
    });
    await phone.fill(t('planner.distance'), '101');
    await phone.press(t('planner.find'));
    await phone.sees(t('problem.tooBig', { limit: 100 }));
    await phone.fill(t('planner.distance'), ' 12,5');
    await phone.press(t('planner.find'));
    await phone.sees(t('error.start_not_allowed'));

    await phone.context.grantPermissions(['geolocation']);
    const request = phone.page.waitForRequest('**/routes/loop');
    await phone.press(t('planner.find'));
    expect((await request).postDataJSON()).toMatchObject({ ...SURABAYA, distanceKm: 12.5 });
    await phone.sees(t('error.no_roads'));
    await phone.review('planner');
    await phone.context.setOffline(true);
    await phone.press(t('planner.find'));
    await phone.sees(t('error.unreachable'));
  });

  test('acceptance check 6: a 10 km loop is 9 to 11 km and names the pothole near its start', async () => {
    const pothole = await approvedHazard(admin, offsetPoint(PETOJO, 10, 10));
    const rider = await server.signIn();
    const phone = await openPhone({ rider, permissions: ['geolocation'], geolocation: fixAt(PETOJO) });
    await phone.press(`${t('planner.title')}, ${t('planner.hint')}`);
    await phone.press('10 km', 'radio');
    await phone.press(t('planner.find'));
    await phone.sees(t('hazard.near', { type: t('hazard.type.pothole'), place: pothole.place }));
    await phone.sees(ROAD_DATA_CREDIT);
    await phone.review('planner-loop');

    const download = phone.page.waitForResponse(/routes\/[\w-]{36}$/);
    await phone.press(t('common.save'));
    await phone.sees(t('planner.naming.save'));
    await phone.press(t('common.save'));
    await (await download).finished();
    await phone.sees(t('planner.saved'));
    await phone.page.route(/routes\/[\w-]{36}$/, (route) => route.abort());
    await phone.press(t('planner.saved'));
    await phone.sees(t('routes.replay'));
    await phone.page.unrouteAll();
    await phone.press(t('routes.delete'));
    await phone.press(t('common.delete'));
    await phone.sees(t('common.save'));

    await phone.press(t('planner.share'));
    await phone.fill(t('routes.name'), 'Putaran Petojo');
    await phone.press(t('common.save'));
    await phone.sees(t('routes.makeLink'));
    await phone.press(t('common.back'));
    const [saved] = (await rider.get('/routes')).body.items;
    expect(saved.name).toBe('Putaran Petojo');
    expect(Math.abs(saved.lengthM - 10_000)).toBeLessThanOrEqual(1000);
    await phone.sees(formatFor(LANGUAGE).km(saved.lengthM));

    await phone.press(t('routes.ride'));
    await phone.sees(t('record.title.recording'));
    await phone.context.setGeolocation(fixAt(offsetPoint(PETOJO, 1, 1)));
    await phone.sees(t('guidance.hazard', { type: t('hazard.type.pothole') }));
    expect((await saveRide(phone, rider)).routeId).toBe(saved.id);
  });

  test('a rider joins an event, shares its poster, is guided offline, and the log keeps the event', async () => {
    const waypoints = [MENTENG, offsetPoint(MENTENG, 700, -400), offsetPoint(MENTENG, 500, 600)];
    const { polyline, turns } = (await admin.post('/routes/directions', { waypoints })).body;
    const route = measureRoute(decodePolyline(polyline));
    const turn = turns.find(({ street, atM }, index) => street && atM - (turns[index - 1]?.atM ?? 0) > 100);
    const [potholeM, checkpointM] = [turn.atM + 100, route.lengthM - 400];
    await approvedHazard(admin, pointAt(route, potholeM));
    const checkpoints = [{ name: 'Warung Kopi', ...pointAt(route, checkpointM) }];
    const event = await approvedEvent(admin, admin, { routePolyline: polyline, checkpoints });

    const rider = await server.signIn();
    const phone = await openPhone({ rider, path: `events/${event.id}`, ...WITH_RECEIVER });
    await phone.press(t('events.join'));
    await phone.sees(t('events.joinedToast'));
    await phone.press(t('poster.open'));
    const poster = phone.page.waitForEvent('download');
    await phone.press(t('common.share'));
    expect(await qrCodeIn(await (await poster).path())).toBe(event.url);
    await phone.press(t('common.back'));

    await phone.context.setOffline(true);
    await phone.press(t('guidance.startEvent'));
    await phone.sees(t('guidance.approaching.title'));

    await rideAlong(phone, route, 0, turn.atM - 30);
    await phone.sees(t(`guidance.turn.${turn.direction}`));
    await phone.sees(turn.street);
    await phone.sees(t('guidance.hazard', { type: t('hazard.type.pothole') }));
    await phone.review('guidance-turn');
    await rideAlong(phone, route, turn.atM - 30, checkpointM - 100);
    await phone.sees(t('guidance.checkpoint'));

    const fork = pointAt(route, checkpointM - 100);
    const detour = measureRoute([fork, offsetPoint(fork, 250, 0), fork]);
    await rideAlong(phone, detour, 0, 250);
    await phone.sees(t('guidance.offRoute.title'));
    await phone.review('guidance-off-route');
    await rideAlong(phone, detour, 250);
    await rideAlong(phone, route, checkpointM - 100);
    await phone.sees(t('guidance.finished.title'));

    const ride = await saveRide(phone, rider);
    expect(ride.eventId).toBe(event.id);
    expect(ride.distanceM / (route.lengthM + detour.lengthM)).toBeCloseTo(1, 1);
  });
});

test('an event stays joined when the signal goes before it is read again', async () => {
  const event = await approvedEvent(admin, admin);
  const phone = await openPhone({ rider: await server.signIn(), path: `events/${event.id}` });
  await phone.sees(t('events.join'));
  await phone.page.route(`${server.url}/events/${event.id}`, (route) => route.abort());
  await phone.press(t('events.join'));
  await phone.sees(t('events.joinedToast'));
  await phone.page.reload();
  await phone.sees(t('guidance.startEvent'));
});

test('a saved route with many hazards lists the gravest first, and the rest at a press', async () => {
  const atKm = (km) => offsetPoint(SURABAYA, 0, -km * 1000);
  const hintAt = (km) => t('routes.atKm', { km: formatFor(LANGUAGE).number(km, 1) });
  for (let km = 1; km <= 12; km++)
    await approvedHazard(admin, atKm(km), { type: km === 12 ? 'accident_prone' : 'pothole' });
  const rider = await server.signIn();
  const { body: route } = await rider.post('/routes', {
    name: 'Ke Sidoarjo',
    polyline: encodePolyline([SURABAYA, atKm(13)]),
  });
  const phone = await openPhone({ rider, path: `routes/${route.id}` });
  await phone.sees(hintAt(12));
  await phone.lacks(hintAt(11));
  await phone.press(t('briefing.showAll', { count: 6 }));
  await phone.sees(hintAt(11));
});
