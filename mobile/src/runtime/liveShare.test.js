import { HOUR_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { expect, test } from 'vitest';
import { MONAS } from '../../../server/test/support/rideBody.js';
import { useTestServer } from '../../../server/test/support/useTestServer.js';
import { signedInPhone } from '../../test/signedInPhone.js';

const server = await useTestServer();
const positionsSent = (phone) => phone.requests.filter(({ method }) => method === 'PUT');
const untilNotLocating = ({ device }) => expect.poll(() => device.location.watchers.size).toBe(0);

async function startSharing(knownPhone) {
  const phone = knownPhone ?? (await signedInPhone(server));
  await Promise.all([phone.rider.live.begin(), phone.rider.live.begin()]);
  const path = `/live/${phone.state().live.share.slug}`;
  const { location, clock } = phone.device;
  return Object.assign(phone, {
    view: async () => (await server.guest.get(path)).body,
    async moveTo(lat) {
      await expect.poll(() => location.watchers.size).toBe(1);
      clock.freeze(5000);
      location.emit({ ...MONAS, lat });
      await expect.poll(() => phone.state().live.sentFixAt).toBe(clock.now());
    },
  });
}

test('positions go out every 5 s in the background, and again after a restart', async () => {
  const phone = await startSharing();
  phone.device.appState.set(false);
  await phone.moveTo(-6.1);
  for (let second = 1; second <= 4; second++) {
    await phone.device.clock.advance(1000);
    phone.device.location.emit({ ...MONAS, lat: -6.2 });
  }
  phone.device.location.emit({ lat: 0, lng: 0 });
  phone.device.location.emit({ ...MONAS, lat: -7, accuracyM: 2000 });
  expect(positionsSent(phone)).toHaveLength(1);
  await phone.device.clock.advance(1000);
  await expect.poll(() => positionsSent(phone).map(({ data }) => data.lat)).toEqual([-6.1, -6.2]);

  await phone.restart();
  await expect.poll(() => phone.state().live.sentFixAt).not.toBeNull();
  await phone.moveTo(-6.3);
  expect(await phone.view()).toMatchObject({ active: true, lastLat: -6.3 });
});

test('a stop made offline ends sending at once, and stays pending across a restart until the link closes', async () => {
  const phone = await startSharing();
  await phone.moveTo(-6.1);
  phone.device.network.set(false);
  await phone.rider.live.stop();
  await untilNotLocating(phone);
  await phone.restart();
  await phone.device.clock.advance(MINUTE_MS);
  expect(phone.state()).toMatchObject({
    live: { share: null },
    outbox: [{ kind: 'live.stop', status: 'queued' }],
  });
  expect((await phone.view()).active).toBe(true);

  phone.device.network.set(true);
  await phone.untilSent();
  expect(await phone.view()).toMatchObject({ active: false, lastLat: null });
  expect(positionsSent(phone)).toHaveLength(1);
});

test('after 12 h the phone stops locating by itself, even offline, and says so', async () => {
  const phone = await startSharing();
  await phone.moveTo(-6.1);
  phone.device.network.set(false);
  phone.device.clock.freeze(12 * HOUR_MS - MINUTE_MS);
  await phone.device.clock.advance(1000);
  expect(phone.device.location.watchers.size).toBe(1);
  await phone.device.clock.advance(MINUTE_MS);
  await untilNotLocating(phone);
  expect(phone.device.notifications.shown.has('live-ended')).toBe(true);
});

test('a share that was ended elsewhere stops on the phone too', async () => {
  const phone = await startSharing();
  await phone.moveTo(-6.1);
  await phone.api.delete(`/live/${phone.state().live.share.slug}`);
  await phone.device.clock.advance(5000);
  await untilNotLocating(phone);
  expect(phone.state().live.share).toBeNull();
});

test('a fix from before sharing is never sent, and signing out closes the link', async () => {
  const phone = await signedInPhone(server);
  phone.device.location.emit(MONAS);
  await phone.rider.locator.once();
  await phone.device.clock.advance(MINUTE_MS);
  await startSharing(phone);
  await phone.device.clock.advance(10_000);
  expect(positionsSent(phone)).toEqual([]);

  await phone.core.session.signOut();
  expect((await phone.view()).active).toBe(false);
});

test('without location permission no link is made', async () => {
  const phone = await signedInPhone(server);
  phone.device.location.allow('blocked');
  await phone.rider.live.begin();
  expect(phone.state().live).toMatchObject({ share: null, lacksPermission: true });
  expect(phone.requests.filter(({ url }) => url === '/live')).toEqual([]);
});
