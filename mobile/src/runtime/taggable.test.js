import { expect, test } from 'vitest';
import { rideBody } from '../../../server/test/support/rideBody.js';
import { namesAt, signInAll } from '../../../server/test/support/social.js';
import { useTestServer } from '../../../server/test/support/useTestServer.js';
import { createFakeDevice } from '../../test/fakeDevice.js';
import { signedInPhone } from '../../test/signedInPhone.js';
import { signInApp, startApp } from '../../test/startApp.js';
import { block, follow } from '../data/writes/follows.js';

const server = await useTestServer();

test('after an offline start, riders followed earlier and just now are tagged, named and given copies', async () => {
  const [budi, citra] = await signInAll(server, ['Budi', 'Citra']);
  const device = createFakeDevice({ serverUrl: server.url });
  const online = await startApp(device);
  await (await signInApp(online, server)).outbox.add(follow, budi.user);
  await expect.poll(() => online.session.rider.taggable.find([budi.id])).toHaveLength(1);
  await expect.poll(() => online.store.getState().outbox).toEqual([]);
  await online.stop();

  device.network.set(false);
  const core = await startApp(device);
  const { outbox, rides, taggable } = core.session.rider;
  await expect.poll(() => taggable.find([budi.id])).toHaveLength(1);
  await outbox.add(follow, citra.user);
  const id = await rides.keep(rideBody({ collaboratorIds: [budi.id, citra.id] }));
  expect((await rides.read(id)).coRiders).toMatchObject([{ displayName: 'Citra' }, { displayName: 'Budi' }]);

  device.network.set(true);
  for (const coRider of [budi, citra]) {
    await expect.poll(async () => (await coRider.get('/rides')).body.items).toHaveLength(1);
  }
  await core.stop();
});

/** Keeps the phone's requests to `route` on the way until the returned function is called. */
function holdBack(phone, route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.beforeRequest = (called) => called.startsWith(route) && released;
  return release;
}

test('a block does not wait for a ride that is still uploading', async () => {
  const [phone, stalker] = await Promise.all([signedInPhone(server), server.signIn()]);
  await stalker.put(`/follows/${phone.api.id}`);
  const finishUpload = holdBack(phone, 'POST /rides');
  await phone.rider.rides.keep(rideBody());
  await phone.rider.outbox.add(block, stalker.user);
  await expect.poll(() => namesAt(stalker, '/me/following')).toEqual([]);
  finishUpload();
  await phone.untilSent();
});

test('a ride waits for the slow follow of a rider whom it tags, and then goes at once', async () => {
  const [phone, friend] = await Promise.all([signedInPhone(server), server.signIn()]);
  const finishFollow = holdBack(phone, 'PUT /follows');
  await phone.rider.outbox.add(follow, friend.user);
  await phone.rider.rides.keep(rideBody({ collaboratorIds: [friend.id] }));
  await phone.rider.outbox.retry();
  expect(phone.requests.map(({ url }) => url)).not.toContain('/rides');
  finishFollow();
  await phone.untilSent();
  expect((await friend.get('/rides')).body.items).toHaveLength(1);
});
