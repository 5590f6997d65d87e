import { afterEach, expect, test, vi } from 'vitest';
import { generateRide, laps, START } from '../../../packages/shared/test/generatedRides.js';
import { startRiding } from '../../test/startRiding.js';

const ROAD = [[3600, 5]];
const figuresOf = ({ distanceM, movingSec, avgKmh, maxKmh }) => ({ distanceM, movingSec, avgKmh, maxKmh });
const uploads = (phone) => phone.state().outbox.filter(({ kind }) => kind === 'rides.create');
const rideKeys = (phone) => [...phone.storage.values.keys()].filter((key) => key.includes('/recording/'));

afterEach(() => vi.restoreAllMocks());

test('location runs only while recording, under a notification with distance, time and SOS', async () => {
  const phone = await startRiding(ROAD);
  await phone.ride(245);
  expect(phone.state().recording).toMatchObject({
    distanceM: 1220,
    elapsedSec: 245,
    speedKmh: 18,
    avgKmh: 18,
  });
  expect(phone.location.watchers.size).toBe(1);
  const { body, actions } = phone.notifications.shown.get('ongoing');
  expect([body, actions[0].title]).toEqual(['1.2 km · 4 min', 'SOS']);

  await phone.recorder.pause();
  await phone.ride(100);
  expect(
    [phone.location.watchers, phone.notifications.shown, phone.notifications.scheduled].map(
      ({ size }) => size,
    ),
  ).toEqual([0, 0, 0]);

  await phone.recorder.resume();
  await phone.ride(101);
  await phone.recorder.finish();
  expect(phone.state().recording).toMatchObject({ status: 'finished', distanceM: 1720, elapsedSec: 346 });
});

test.each(['denied', 'blocked', 'coarse'])(
  'Start with location %s starts nothing and says why',
  async (permission) => {
    const phone = await startRiding(ROAD, { prepare: ({ location }) => location.allow(permission) });
    expect(phone.state().recording).toMatchObject({ status: 'idle', refusedBy: permission });
    expect([phone.location.watchers.size, phone.notifications.shown.size]).toEqual([0, 0]);
    phone.location.allow('precise');
    await phone.recorder.begin();
    expect(phone.state().recording).toMatchObject({ status: 'recording', refusedBy: null });
  },
);

test('a fix cached before Start is not part of the ride', async () => {
  const phone = await startRiding(ROAD);
  phone.location.emit({ lat: START.lat - 0.005, lng: START.lng, t: phone.clock.now() - 120_000 });
  await phone.ride(101);
  await phone.recorder.finish();
  expect(phone.state().recording.distanceM).toBe(500);
});

test.each([2400, 2401, 2402])(
  'killed after %i s, the ride comes back paused with at most 5 s lost',
  async (seconds) => {
    const killed = await startRiding(ROAD);
    await killed.ride(seconds);
    const phone = await killed.restart({ afterMs: 600_000 });
    const { distanceM, ...ride } = phone.state().recording;
    expect(ride).toMatchObject({ id: killed.state().recording.id, status: 'paused', wasInterrupted: true });
    expect(distanceM).toBeGreaterThanOrEqual((seconds - 1 - 5) * 5);
    expect(phone.location.watchers.size).toBe(0);

    await phone.recorder.resume();
    await phone.ride(401);
    await phone.recorder.finish();
    expect((await phone.restart()).state().recording).toMatchObject({
      status: 'finished',
      distanceM: distanceM + 2000,
    });
  },
);

test('the "recording has stopped" notification is always a minute or more away while the app lives', async () => {
  const phone = await startRiding(ROAD);
  for (let round = 0; round < 10; round++) {
    await phone.ride(17);
    const awayMs = phone.notifications.scheduled.get('recordingStopped').time - phone.clock.now();
    expect(awayMs).toBeGreaterThanOrEqual(60_000);
    expect(awayMs).toBeLessThanOrEqual(90_000);
  }
  const revivedInPocket = await phone.restart({ prepare: ({ appState }) => appState.set(false) });
  await revivedInPocket.clock.advance(0);
  expect([...revivedInPocket.notifications.shown.keys()]).toEqual(['recordingStopped']);
});

test('a freeze of eight minutes leaves a dashed gap, and no prompt', async () => {
  const phone = await startRiding(ROAD);
  await phone.ride(100);
  phone.freeze(499);
  await phone.ride(101);
  expect(phone.haptics.felt).toEqual([]);
  await phone.recorder.finish();
  expect(phone.state().recording.distanceM).toBe(3495);
  expect(phone.recorder.gaps()).toMatchObject([{ distanceM: 2500 }]);
  expect(phone.recorder.trail().filter(({ isGap }) => isGap)).toHaveLength(1);
});

test.each([-3_600_000, -7000, 3_600_000])(
  'setting the clock by %i ms loses no distance and asks nothing',
  async (shiftMs) => {
    const phone = await startRiding(ROAD);
    await phone.ride(400);
    phone.clock.shift(shiftMs);
    await phone.ride(401);
    await phone.recorder.finish();
    expect(phone.state().recording.distanceM).toBe(4000);
    expect(Math.abs(phone.state().recording.movingSec - 800)).toBeLessThanOrEqual(2);
    expect(phone.haptics.felt).toEqual([]);
  },
);

test('a noisy ride is saved once, with the figures that the summary showed', async () => {
  const phone = await startRiding(ROAD, { driftM: 3, scatterM: 2, strayShare: 0.02 });
  await phone.ride(700);
  await phone.recorder.finish();
  const shown = phone.state().recording;
  const ids = await Promise.all([
    phone.recorder.save({ title: 'Pagi' }),
    phone.recorder.save({ title: 'Pagi' }),
  ]);
  expect(ids).toEqual([shown.id, shown.id]);
  expect(await phone.rider.rides.read(shown.id)).toMatchObject({ title: 'Pagi', ...figuresOf(shown) });

  const restarted = await phone.restart();
  expect(uploads(restarted)).toHaveLength(1);
  expect([restarted.state().recording.status, rideKeys(restarted)]).toEqual(['idle', []]);
});

test('a discarded ride leaves nothing', async () => {
  const phone = await startRiding(ROAD);
  await phone.ride(400);
  await phone.recorder.discard();
  await phone.ride(10);
  expect([phone.state().recording.status, rideKeys(phone), uploads(phone)]).toEqual(['idle', [], []]);
});

test('a full phone is reported, and loses nothing once there is room', async () => {
  const phone = await startRiding(ROAD);
  vi.spyOn(console, 'warn').mockReturnValue();
  const write = vi.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await phone.ride(701);
  expect(phone.state().recording.isStorageFailing).toBe(true);
  await expect(phone.recorder.save()).rejects.toThrow('Disk full');

  write.mockRestore();
  await phone.recorder.resume();
  expect(phone.state().recording.isStorageFailing).toBe(false);
  expect((await phone.restart()).state().recording.distanceM).toBe(3500);
});

test('signing out pauses the ride and keeps it', async () => {
  const phone = await startRiding(ROAD);
  await phone.ride(101);
  await phone.rider.close({ isSigningOut: true });
  expect([phone.location.watchers.size, phone.notifications.shown.size]).toEqual([0, 0]);
  expect((await phone.restart()).state().recording).toMatchObject({
    status: 'paused',
    wasInterrupted: false,
    distanceM: 500,
  });
});

test('a 12 h ride loads whole, from small values, and its map stays small', async () => {
  const phone = await startRiding(ROAD);
  phone.appState.set(false);
  for (const [index, fix] of generateRide([[43_200, 5]], { shape: laps(400) }).entries()) {
    phone.clock.freeze(fix.t - phone.clock.now());
    phone.location.emit(fix);
    if (index % 300 === 0) await phone.clock.advance(0);
  }
  expect(phone.recorder.trail().flatMap(({ points }) => points).length).toBeLessThan(300);
  expect(Math.max(...[...phone.storage.values.values()].map(({ length }) => length))).toBeLessThan(10_000);
  expect((await phone.restart()).state().recording.distanceM / 216_000).toBeCloseTo(1, 3);
});
