import { expect, test } from 'vitest';
import { generateRide, switchbacks } from '../../packages/shared/test/generatedRides.js';
import { lacksRealData, readRealRide } from '../../packages/shared/test/realData.js';
import { createClient, newPhone } from '../../server/test/support/client.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import { onboard } from './support/onboard.js';
import { t } from './support/phone.js';
import { playTrack, stayStill, watcherCount, WITH_RECEIVER } from './support/ride.js';
import { usePhones } from './support/usePhones.js';

const server = await useTestServer();
const openPhone = await usePhones(server);

const listOf = (rider, path) => async () => (await rider.get(path)).body.items;

/** Taps twice on the upper right of a button, which is where Pause or SOS comes to lie. */
async function tapTwice({ page }, name) {
  const button = page.getByRole('button', { name, exact: true }).last();
  await button.dblclick({ position: { x: (await button.boundingBox()).width - 40, y: 25 }, delay: 60 });
}

async function startRide(phone) {
  await phone.press(t('record.open.idle'));
  await tapTwice(phone, t('record.start'));
  await phone.sees(t('record.checkOn'));
}

test.skipIf(lacksRealData)(
  'a new rider records a real ride, finds it after a server restart, and presses SOS',
  async () => {
    const phone = await openPhone(WITH_RECEIVER);
    await onboard(phone, server, { contact: { name: 'Ibu', phone: newPhone() } });
    const tokens = await phone.page.evaluate(
      () => JSON.parse(localStorage.getItem('cyclist-safety.tokens')).value,
    );
    const rider = createClient(server.url, tokens.accessToken);
    const fixes = readRealRide('android-ride');
    await startRide(phone);
    await playTrack(phone, fixes.slice(0, 720));
    await phone.review('record-riding');
    await playTrack(phone, fixes.slice(720));
    await phone.press(t('record.stop'));
    await phone.fill(t('summary.rideTitle'), 'Gowes & Kopi');
    await phone.review('record-summary');
    await phone.press(t('summary.save'));
    await expect.poll(listOf(rider, '/rides')).toHaveLength(1);

    await server.restart();
    const [ride] = await listOf(rider, '/rides')();
    expect(Math.abs(ride.distanceM / 3575 - 1)).toBeLessThan(0.05);
    await phone.page.waitForURL(`**/${ride.id}/card`);
    await phone.open('rides');
    await phone.sees('Gowes & Kopi');

    await phone.press(t('sos.button'));
    await expect
      .poll(listOf(rider, '/sos'))
      .toMatchObject([{ trigger: 'button', lat: expect.closeTo(fixes.at(-1).lat, 3) }]);
    await expect.poll(phone.openedLinks).toContainEqual(expect.stringMatching(/^sms:/));
  },
);

async function stopAfterRiding() {
  const rider = await server.signIn();
  await rider.put('/me/contact', { name: 'Ibu', phone: newPhone() });
  const phone = await openPhone({ rider, ...WITH_RECEIVER });
  const fixes = generateRide([[120, 6]]);
  const stay = (seconds) => stayStill(phone, fixes.at(-1), seconds);
  await startRide(phone);
  await playTrack(phone, fixes);
  await stay(280);
  await phone.lacks(t('stillness.title'));
  await stay(21);
  await phone.sees(t('stillness.title'));
  return { phone, stay, place: fixes.at(-1), sosEvents: listOf(rider, '/sos') };
}

test('acceptance check 3: five still minutes show the countdown, and ignoring it raises an SOS', async () => {
  const { phone, stay, place, sosEvents } = await stopAfterRiding();
  expect(await sosEvents()).toEqual([]);
  await stay(60);
  await expect
    .poll(sosEvents)
    .toMatchObject([
      { trigger: 'inactivity', lat: expect.closeTo(place.lat, 5), lng: expect.closeTo(place.lng, 5) },
    ]);
  await phone.lacks(t('stillness.title'));
  expect(await phone.openedLinks()).not.toContain('tel:110');
});

test('acceptance check 4: "I\'m fine" during the countdown creates no SOS', async () => {
  const { phone, stay, sosEvents } = await stopAfterRiding();
  await stay(20);
  await phone.review('record-prompt');
  await tapTwice(phone, t('stillness.fine'));
  await stay(200);
  await phone.press(t('record.stop'));
  await phone.press(t('common.discard'));
  await phone.press(t('summary.discard'));
  await phone.sees(t('record.open.idle'));
  expect([await sosEvents(), await phone.openedLinks()]).toEqual([[], []]);
});

test('a ride is reached from the tabs, outlives the app, and names its gap', async () => {
  const phone = await openPhone({ rider: await server.signIn(), ...WITH_RECEIVER });
  const fixes = generateRide([[3700, 7]], { shape: switchbacks(4000, 500), driftM: 2 }).toSpliced(600, 480);
  await startRide(phone);
  await playTrack(phone, fixes);
  await phone.press(t('common.back'));
  await phone.press(t('settings.title'));
  await phone.press(t('settings.signOut'));
  await phone.page.getByText(t('record.signOutWarning')).waitFor();
  await phone.press(t('common.cancel'));
  await phone.press(t('common.back'));
  await phone.press(t('tabs.events'), 'tab');
  await phone.review('record-strip');
  await phone.page
    .getByRole('button', { name: t('record.strip.recording', { km: '|' }).split('|')[0] })
    .click();
  await phone.sees(t('record.checkOn'));

  await phone.open('');
  await phone.sees(t('record.interrupted'));
  await phone.review('record-interrupted');
  await phone.press(t('record.open.paused'));
  await phone.sees(t('record.checkOff'));
  expect(await watcherCount(phone)).toBe(0);
  await phone.review('record-paused');
  await phone.press(t('record.resume'));
  await expect.poll(() => watcherCount(phone)).toBe(1);
  await phone.press(t('record.stop'));
  await phone.sees(t('summary.gaps', { count: 1 }));
  await phone.review('record-gap');
  await phone.press(t('summary.batterySteps'));
  await phone.sees(t('battery.title'));
});

test('Start with location denied explains why, and a simulated ride works without it', async () => {
  const phone = await openPhone({ rider: await server.signIn(), path: 'record', permissions: [] });
  await phone.sees(t('record.check.title'));
  await phone.review('record-idle');
  await phone.press(t('record.start'));
  await phone.sees(t('record.denied.title'));
  await phone.press(t('simulation.start'));
  await phone.sees(t('record.signal.simulated'));
  await phone.page.getByTestId('map-line').first().waitFor({ state: 'attached' });
  await phone.press(t('simulation.promptNow'));
  await phone.press(t('stillness.pause'));
  await phone.sees(t('record.checkOff'));
});
