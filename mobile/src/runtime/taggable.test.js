import { expect, test } from 'vitest';
import { rideBody } from '../../../server/test/support/rideBody.js';
import { signInAll } from '../../../server/test/support/social.js';
import { useTestServer } from '../../../server/test/support/useTestServer.js';
import { createFakeDevice } from '../../test/fakeDevice.js';
import { signInApp, startApp } from '../../test/startApp.js';
import { follow } from '../data/writes/follows.js';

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
