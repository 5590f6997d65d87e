import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { contract } from '@cyclist-safety/shared/contract';
import { expect, onTestFinished, test } from 'vitest';
import { newPhone } from '../../../server/test/support/client.js';
import { useTestServer } from '../../../server/test/support/useTestServer.js';
import { createFakeDevice } from '../../test/fakeDevice.js';
import { signInApp, startApp } from '../../test/startApp.js';
import { contactChange } from '../data/writes/account.js';

const server = await useTestServer();
const LANDLINE = { body: { name: 'Kantor', phone: '0215551234' } };
const fail = () => Promise.reject(new Error('A fault that the test made'));

/** A signed-in app whose calls pass through `wire.send`, which a test may replace. */
async function openApp() {
  const device = createFakeDevice({ serverUrl: server.url });
  const wire = { direct: device.http, send: device.http, requests: [] };
  device.http = (request) => {
    wire.requests.push(request);
    return wire.send(request);
  };
  const phone = newPhone();
  let core = await startApp(device);
  await signInApp(core, server, phone);
  onTestFinished(() => core.stop());
  return {
    device,
    wire,
    signInAgain: (number = phone) => signInApp(core, server, number),
    signOut: (options) => core.session.signOut(options),
    rider: () => core.session.rider,
    state: () => core.store.getState(),
    statuses: () => core.store.getState().outbox.map((entry) => entry.status),
    profile: () => core.session.rider.api(contract.account.get),
    async restart() {
      await core.stop();
      core = await startApp(device);
    },
  };
}

test('writes made offline outlast a restart, then arrive once and in order', async () => {
  const app = await openApp();
  app.device.network.set(false);
  for (const displayName of ['A', 'B', 'C']) {
    await app.rider().account.change({ displayName });
    app.device.clock.shift(-HOUR_MS);
    await app.restart();
  }
  expect(app.state().session).toMatchObject({ status: 'signedIn', user: { displayName: 'C' } });

  await app.device.clock.advance(0);
  app.wire.requests.length = 0;
  app.device.network.set(true);
  await expect.poll(app.statuses).toEqual([]);
  expect(app.wire.requests.flatMap(({ data }) => data?.displayName ?? [])).toEqual(['A', 'B', 'C']);
});

test.each([
  [200, '<html>Kuota habis</html>'],
  [403, '<html>Kuota habis</html>'],
  [429, { code: 'rate_limited', message: 'Wait' }],
  [500, { code: 'internal', message: 'Broken' }],
])('after a reply of %i %j a write stays queued and is retried in 30 s', async (status, data) => {
  const app = await openApp();
  app.wire.send = async () => ({ status, data, headers: {} });
  app.device.appState.set(false);
  await app.rider().account.change({ displayName: 'Sari' });
  await app.device.clock.advance(29_000);
  expect(app.statuses()).toEqual(['queued']);

  app.wire.send = app.wire.direct;
  await app.device.clock.advance(1000);
  await expect.poll(app.profile).toMatchObject({ displayName: 'Sari' });
});

test('a refused write is kept with its reason and holds nothing back', async () => {
  const app = await openApp();
  await app.rider().outbox.add(contactChange, LANDLINE);
  await app.rider().account.change({ displayName: 'Sari' });
  await expect.poll(app.statuses).toEqual(['refused']);
  await app.restart();
  expect(app.state().outbox).toMatchObject([{ refusal: { details: [{ reason: 'landline' }] } }]);
  expect(await app.profile()).toMatchObject({ displayName: 'Sari' });
});

test('a form gets the reply, the refusal or word that its write is queued', async () => {
  const app = await openApp();
  const { outbox } = app.rider();
  const valid = { body: { name: 'Ibu', phone: newPhone() } };
  await expect(outbox.submit(contactChange, valid)).resolves.toMatchObject({
    isQueued: false,
    reply: valid.body,
  });
  await expect(outbox.submit(contactChange, LANDLINE)).rejects.toMatchObject({ code: 'invalid_input' });
  app.device.network.set(false);
  await expect(outbox.submit(contactChange, valid)).resolves.toEqual({ isQueued: true });
  await expect.poll(app.statuses).toEqual(['queued']);
});

test('a change that cannot be stored fails and is not shown as made', async () => {
  const app = await openApp();
  app.device.storage.setMany = fail;
  await expect(app.rider().account.change({ displayName: 'Sari' })).rejects.toThrow();
  expect(app.state().session.user.displayName).toBe(null);
});

test('calls that meet an expired token share one refresh', async () => {
  const app = await openApp();
  server.advanceClock(2 * HOUR_MS);
  await Promise.all([app.profile(), app.profile(), app.profile()]);
  expect(app.wire.requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
});

test('a keychain error signs nobody out', async () => {
  const app = await openApp();
  const { read } = app.device.keychain;
  app.device.keychain.read = fail;
  await app.restart();
  await app.rider().account.change({ displayName: 'Sari' });
  expect(app.state().session.status).toBe('signedIn');

  app.device.keychain.read = read;
  await app.device.clock.advance(30_000);
  await expect.poll(app.statuses).toEqual([]);
  expect(app.state().session.isExpired).toBe(false);
});

test('a refresh that the keychain cannot store signs nobody out at the next start', async () => {
  const app = await openApp();
  app.device.keychain.write = fail;
  for (let start = 0; start < 3; start++) {
    server.advanceClock(2 * HOUR_MS);
    await expect(app.profile()).resolves.toHaveProperty('id');
    await app.restart();
  }
});

test('unsent writes wait for their own account, and erasing leaves nothing of it', async () => {
  const app = await openApp();
  const { userId } = app.rider();
  app.device.network.set(false);
  await app.rider().account.change({ displayName: 'Sari' });
  await app.signOut();
  app.device.network.set(true);

  await (await app.signInAgain(newPhone())).outbox.retry();
  expect((await app.profile()).displayName).toBe(null);
  await app.signOut();

  await app.signInAgain();
  await expect.poll(app.profile).toMatchObject({ displayName: 'Sari' });
  await expect.poll(() => app.state().session.user.displayName).toBe('Sari');
  await app.signOut({ erase: true });
  expect(JSON.stringify([...app.device.storage.values])).not.toContain(userId);
  expect(await app.device.keychain.read()).toBe(null);
});
