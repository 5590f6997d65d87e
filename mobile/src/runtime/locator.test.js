import { expect, test, vi } from 'vitest';
import { START } from '../../../packages/shared/test/generatedRides.js';
import { createFakeDevice } from '../../test/fakeDevice.js';
import { startOfflineRider } from '../../test/playRide.js';

async function start() {
  const device = createFakeDevice();
  const { locator } = await startOfflineRider(device);
  const settle = () => device.clock.advance(0);
  return { ...device, device, locator, settle };
}

test('all holders share one watcher and one notification, which end with the last', async () => {
  const { locator, location, notifications, settle } = await start();
  const heard = vi.fn();
  const releases = [locator.hold('live', heard), locator.hold('recording', heard)];
  await settle();
  location.emit(START);
  location.emit({ lat: 0, lng: 0 });
  expect([location.watchers.size, heard.mock.calls.length]).toEqual([1, 2]);
  expect(notifications.shown.get('ongoing')).toMatchObject({
    title: 'Recording your ride',
    body: 'Sharing live location',
  });

  releases.pop()();
  await settle();
  expect(notifications.shown.get('ongoing').title).toBe('Sharing live location');
  releases.pop()();
  await settle();
  expect([location.watchers.size, notifications.shown.size]).toEqual([0, 0]);
});

test('a hold without permission starts no service, and begins when the rider comes back with one', async () => {
  const { locator, location, notifications, appState, settle } = await start();
  location.allow('blocked');
  locator.hold('sos');
  expect(await locator.once()).toBeNull();
  expect([location.watchers.size, notifications.shown.size]).toEqual([0, 0]);
  location.allow('coarse');
  appState.set(true);
  await settle();
  expect([location.watchers.size, notifications.shown.size]).toEqual([1, 1]);
});

test('a watcher that failed is started again', async () => {
  const { locator, location, clock, settle } = await start();
  locator.hold('live');
  await settle();
  const [failed] = location.watchers;
  location.fail();
  await clock.advance(10_000);
  expect([location.watchers.size, location.watchers.has(failed)]).toEqual([1, false]);
});

test.each([-7_200_000, 7_200_000])(
  "fixes timed %i ms from the phone's clock are put on it",
  async (skewMs) => {
    const { locator, location, clock } = await start();
    locator.hold('live');
    for (let second = 0; second < 2; second++) {
      await clock.advance(1000);
      location.emit({ ...START, t: clock.now() + skewMs });
    }
    expect(locator.lastFix().t).toBe(clock.now());
  },
);

test('fixes delivered together after a freeze keep their own times', async () => {
  const { locator, location, clock, settle } = await start();
  const ages = [];
  locator.hold('live', ({ t }) => ages.push(clock.now() - t));
  await settle();
  for (const ageMs of [50_000, 49_000, 48_000]) location.emit({ ...START, t: clock.now() - ageMs });
  expect(ages).toEqual([50_000, 49_000, 48_000]);
});

test('a single fix starts no watcher, gives up in time, and is remembered over a restart', async () => {
  const { device, locator, location, clock, settle } = await start();
  const missed = locator.once({ timeoutMs: 2000 });
  await clock.advance(2000);
  expect(await missed).toBeNull();

  const found = locator.once();
  await settle();
  expect(location.watchers.size).toBe(0);
  location.emit(START);
  expect(await found).toMatchObject(START);
  expect((await startOfflineRider(device)).locator.lastFix()).toEqual(await found);
});
