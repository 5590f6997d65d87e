import { MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { expect, test } from 'vitest';
import { rideBody } from '../../../../server/test/support/rideBody.js';
import { useTestServer } from '../../../../server/test/support/useTestServer.js';
import { signedInPhone } from '../../../test/signedInPhone.js';

const server = await useTestServer();
const storedKeys = ({ device }, part) =>
  [...device.storage.values.keys()].filter((key) => key.includes(part));
const ridesOnServer = async ({ api }) => (await api.get('/rides')).body.items;

async function uploadLosingReply() {
  const phone = await signedInPhone(server);
  phone.losesReplies = true;
  const id = await phone.rider.rides.keep(rideBody());
  await expect.poll(() => ridesOnServer(phone)).toHaveLength(1);
  return { phone, id };
}

test('a 40 h ride at one fix a second is kept offline, uploads after a restart, and opens', async () => {
  const phone = await signedInPhone(server);
  phone.device.network.set(false);
  const id = await phone.rider.rides.keep(rideBody({ distanceM: 720_000, kmh: 18, fixEverySec: 1 }));
  expect(Math.max(...[...phone.device.storage.values.values()].map((value) => value.length))).toBeLessThan(
    200_000,
  );

  await phone.restart();
  const unsent = await phone.rider.rides.read(id);
  expect([unsent.synced, unsent.movingSec, unsent.points.length]).toEqual([false, 144_000, 144_001]);

  phone.device.network.set(true);
  await phone.untilSent();
  const upload = phone.requests.findLast(({ method, url }) => `${method} ${url}` === 'POST /rides');
  const slowUplinkBytesPerMinute = (24_000 / 8) * 60;
  expect(upload.timeout / MINUTE_MS).toBeGreaterThan(
    JSON.stringify(upload.data).length / slowUplinkBytesPerMinute,
  );
  expect(storedKeys(phone, 'rides/upload')).toEqual([]);

  await phone.rider.rides.forget(id);
  const { synced, distanceM, points } = await phone.rider.rides.read(id);
  expect([synced, distanceM, points.length, points.at(-1)]).toEqual([
    true,
    unsent.distanceM,
    144_001,
    unsent.points.at(-1),
  ]);
});

test('a ride deleted after its upload lost the reply is gone from phone and server', async () => {
  const { phone, id } = await uploadLosingReply();
  await phone.rider.rides.remove(id);
  phone.losesReplies = false;
  await phone.rider.outbox.retry();
  await phone.untilSent();
  expect(await ridesOnServer(phone)).toEqual([]);
  expect(storedKeys(phone, id)).toEqual([]);
});

test('a retry of a ride that was deleted elsewhere ends quietly', async () => {
  const { phone, id } = await uploadLosingReply();
  await phone.api.delete(`/rides/${id}`);
  phone.losesReplies = false;
  await phone.restart();
  await phone.untilSent();
  await expect(phone.rider.rides.read(id)).rejects.toMatchObject({ status: 404 });
  expect(storedKeys(phone, id)).toEqual([]);
});

test('the 20 most recent rides open offline, and signing out keeps only the unsent', async () => {
  const phone = await signedInPhone(server);
  const ids = [];
  for (let count = 0; count < 20; count++)
    ids.push((await phone.api.post('/rides', rideBody({ distanceM: 100 }))).body.id);
  await phone.rider.rides.prepareOffline(ids);
  phone.device.network.set(false);
  const unsentId = await phone.rider.rides.keep(rideBody());
  expect((await phone.rider.rides.read(ids[1])).points).toHaveLength(5);
  await expect(phone.rider.rides.read(ids[0])).rejects.toMatchObject({ code: 'unreachable' });

  await phone.core.session.signOut();
  expect(storedKeys(phone, 'rides/')).toEqual([expect.stringContaining(`upload/${unsentId}`)]);
});

test('a ride during which the clock was set back is still taken', async () => {
  const phone = await signedInPhone(server);
  await phone.rider.rides.keep({ ...rideBody(), startedAt: Date.now(), endedAt: Date.now() - MINUTE_MS });
  await phone.untilSent();
  expect(await ridesOnServer(phone)).toMatchObject([{ movingSec: 400 }]);
});
