import { DAY_MS, HOUR_MS } from '@cyclist-safety/shared/constants/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newPhone } from '../support/client.js';
import { approvedEvent, eventBody } from '../support/events.js';
import { pointGeometry } from '../support/hazards.js';
import { MONAS } from '../support/rideBody.js';
import { allPages, hideAccount, namesAt, rideOn, signInAll } from '../support/social.js';
import { useTestServer } from '../support/useTestServer.js';

const JAYAPURA = { lat: -2.56, lng: 140.68 };
const JAKARTA_NOON_MS = 5 * HOUR_MS;

const server = await useTestServer();
server.advanceClock(DAY_MS - (Date.now() % DAY_MS) + JAKARTA_NOON_MS);

const streakOf = async (rider) => (await rider.get('/me/streak')).body;
const profileOf = async (rider, viewer = rider) => (await viewer.get(`/users/${rider.id}`)).body;
const badgesOf = async (rider) => (await profileOf(rider)).achievements.map(({ code }) => code).sort();
const rideDays = (rider, days) => Promise.all(days.map((daysAgo) => rideOn(server, rider, daysAgo)));

describe('streaks', () => {
  test('acceptance check 8: a streak of 5 becomes 6 after a gap of 3 days, and 1 after a gap of 4', async () => {
    const [rested, lapsed] = await signInAll(server, ['Rested', 'Lapsed']);
    await Promise.all([rideDays(rested, [7, 6, 5, 4, 3]), rideDays(lapsed, [8, 7, 6, 5, 4])]);
    expect(await streakOf(rested)).toMatchObject({ current: 5, best: 5 });
    expect(await streakOf(lapsed)).toMatchObject({ current: 0, best: 5 });

    const [today] = await Promise.all([rideOn(server, rested, 0), rideOn(server, lapsed, 0)]);
    expect(await streakOf(rested)).toMatchObject({ current: 6, best: 6, lastRideDate: today.localDate });
    expect(await streakOf(lapsed)).toMatchObject({ current: 1, best: 5 });
  });

  test('a late upload mends a streak, and deleting it breaks the streak again', async () => {
    const rider = await server.signIn();
    await rideDays(rider, [7, 6, 0]);
    const bridge = await rideOn(server, rider, 3);
    expect(await streakOf(rider)).toMatchObject({ current: 4, best: 4 });
    await rider.delete(`/rides/${bridge.id}`);
    expect(await streakOf(rider)).toMatchObject({ current: 1, best: 2 });
    expect(await badgesOf(rider)).toContain('streak_3');
  });

  test('short, future and too fast rides earn nothing', async () => {
    const rider = await server.signIn();
    await rideOn(server, rider, 0, { distanceM: 900 });
    await rideOn(server, rider, 0, { distanceM: 900, time: '09:00' });
    await rideOn(server, rider, -1);
    await rideOn(server, rider, 1, { kmh: 70 });
    expect(await streakOf(rider)).toMatchObject({ current: 0, best: 0, lastRideDate: null });
    expect(await badgesOf(rider)).toEqual([]);
  });

  test('a date counts once, in the time zone where the ride starts', async () => {
    const rider = await server.signIn();
    await rideOn(server, rider, 1);
    await rideOn(server, rider, 1, { time: '23:58' });
    expect((await streakOf(rider)).current).toBe(1);
    await rideOn(server, rider, 1, { time: '22:30', start: JAYAPURA });
    expect((await streakOf(rider)).current).toBe(2);
  });

  test('streaks, totals and achievements do not depend on the order in which rides arrive', async () => {
    async function outcomeOf(rides) {
      const [rider, friend] = await signInAll(server, ['Rider', 'Friend']);
      await friend.put(`/follows/${rider.id}`);
      for (const { daysAgo, isCopy, ...ride } of rides) {
        await rideOn(server, isCopy ? friend : rider, daysAgo, {
          ...ride,
          fixEverySec: 20,
          collaboratorIds: [rider.id],
        });
      }
      const { streak, totals } = await profileOf(rider);
      return { streak, totals, badges: await badgesOf(rider) };
    }
    const anyRide = fc.record({
      daysAgo: fc.integer({ min: 1, max: 9 }),
      time: fc.constantFrom('06:00', '06:05', '08:00'),
      distanceM: fc.constantFrom(600, 2000, 26_000, 52_000),
      kmh: fc.constantFrom(20, 30, 70),
      isCopy: fc.boolean(),
    });
    const twoOrders = fc
      .array(anyRide, { minLength: 5, maxLength: 8 })
      .chain((rides) =>
        fc.tuple(fc.constant(rides), fc.shuffledSubarray(rides, { minLength: rides.length })),
      );
    const seen = new Set();

    await fc.assert(
      fc.asyncProperty(twoOrders, async (orders) => {
        const [first, second] = await Promise.all(orders.map(outcomeOf));
        expect(second).toEqual(first);
        first.badges.forEach((code) => seen.add(code));
      }),
      { seed: 8, numRuns: 10 },
    );
    expect([...seen]).toEqual(expect.arrayContaining(['streak_3', 'total_100', 'long_50', 'together_1']));
  });
});

describe('achievements', () => {
  const badge = async (rider, code) =>
    (await rider.get('/me/achievements')).body.items.find((each) => each.code === code);

  test('a badge is awarded once, is new until celebrated, and a locked one shows progress', async () => {
    const rider = await server.signIn();
    const { id } = await rideOn(server, rider, 1, { distanceM: 26_500 });
    expect(await badgesOf(rider)).toEqual(['first_ride', 'long_25']);
    const earned = await badge(rider, 'first_ride');
    expect(earned).toMatchObject({ isNew: true, progress: 1 });

    await rider.post('/me/achievements/seen', { codes: ['first_ride', 'total_100'] });
    await rideOn(server, rider, 1, { id, distanceM: 26_500 });
    await rideOn(server, rider, 0);
    expect(await badge(rider, 'first_ride')).toEqual({ ...earned, isNew: false });
    expect(await badge(rider, 'long_25')).toMatchObject({ isNew: true });
    expect(await badge(rider, 'total_100')).toMatchObject({ earnedAt: null, progress: 28, target: 100 });
  });

  test('others learn the day of an unlock, but not its time', async () => {
    const [rider, viewer] = await signInAll(server, ['Rider', 'Viewer']);
    const { localDate } = await rideOn(server, rider, 0);
    expect((await profileOf(rider, viewer)).achievements).toEqual([
      { userId: rider.id, code: 'first_ride', earnedAt: new Date(`${localDate}T00:00+07:00`).toISOString() },
    ]);
  });

  test('saving a contact and rehearsing an SOS each earn a badge, and a real SOS earns none', async () => {
    const rider = await server.signIn();
    await rider.put('/me/contact', { name: 'Ibu', phone: newPhone() });
    expect(
      (await rider.post('/sos', { ...JAYAPURA, id: crypto.randomUUID(), trigger: 'button' })).status,
    ).toBe(200);
    expect(await badgesOf(rider)).toEqual(['contact_saved']);
    await rider.post('/sos/test');
    expect(await badgesOf(rider)).toEqual(['contact_saved', 'sos_rehearsed']);
  });

  test('a ride counts as shared only if positions went out during it', async () => {
    const rider = await server.signIn();
    await rider.put(`/live/${(await rider.post('/live', {})).body.slug}`, MONAS);
    await rideOn(server, rider, 0);
    expect(await badgesOf(rider)).toEqual(['first_ride']);
    await rideOn(server, rider, 0, { startedAt: server.clock.iso(-60_000) });
    expect(await badgesOf(rider)).toEqual(['first_ride', 'watched_1']);
  });

  test('a hazard report counts once it is approved', async () => {
    const [rider, admin] = [await server.signIn(), await server.signInAdmin()];
    for (const [status, badges] of [
      ['rejected', []],
      ['approved', ['reports_1']],
    ]) {
      const { body } = await rider.post('/hazards', { type: 'pothole', geometry: pointGeometry(MONAS) });
      await admin.post(`/admin/hazards/${body.id}/review`, { status, reason: 'Already mended' });
      expect(await badgesOf(rider)).toEqual(badges);
    }
  });

  test('a lesson counts once, however often its quiz is taken', async () => {
    const rider = await server.signIn();
    const [{ id, quiz }] = (await rider.get('/modules')).body.items;
    for (let round = 0; round < 3; round++)
      await rider.post(`/modules/${id}/results`, { answers: quiz.map(() => 0) });
    expect(await badgesOf(rider)).toEqual(['lessons_1']);
  });

  test('an approved event counts for its host, and for those who ride it on the day', async () => {
    const [host, rider] = await signInAll(server, ['Host', 'Rider']);
    const startsAt = server.clock.iso(3 * HOUR_MS);
    const { body: pending } = await host.post('/events', eventBody({ startsAt }));
    const event = await approvedEvent(host, await server.signInAdmin(), { startsAt });
    expect(await badgesOf(host)).toEqual(['host_1']);
    await rideOn(server, rider, 0, { eventId: pending.id });
    await rideOn(server, rider, 5, { eventId: event.id });
    expect(await badgesOf(rider)).toEqual(['first_ride']);
    await rideOn(server, rider, 0, { eventId: event.id, time: '11:50' });
    expect(await badgesOf(rider)).toEqual(['events_1', 'first_ride']);
  });
});

test('the leaderboard shares ranks, keeps the own rank on every page, and drops lapsed streaks', async () => {
  const names = ['Top', 'Tied', 'Tied', 'Me', 'Lapsed', 'Gone', 'Mover'];
  const riders = await signInAll(server, names, { regionCode: '34' });
  const [top, , , me, lapsed, gone, mover] = riders;
  const days = [[5, 4, 3], [1, 0], [3, 2], [0], [7, 6, 5, 4], [2, 1, 0], [2, 1, 0]];
  await Promise.all(riders.map((rider, index) => rideDays(rider, days[index])));
  await hideAccount(server, gone);
  await mover.patch('/me', { regionCode: '51' });
  const ranking = async (viewer) =>
    (await allPages(viewer, '/leaderboard?limit=2')).map(
      (each) => `${each.rank} ${each.displayName} ${each.current}`,
    );

  expect(await ranking(me)).toEqual(['1 Top 3', '2 Tied 2', '2 Tied 2', '4 Me 1']);
  expect((await me.get('/leaderboard?limit=1')).body.me).toMatchObject({ id: me.id, rank: 4, current: 1 });
  expect((await lapsed.get('/leaderboard')).body.me).toBeNull();
  expect(await namesAt(me, '/leaderboard?regionCode=51')).toEqual(['Mover']);

  await top.put(`/blocks/${lapsed.id}`);
  expect(await ranking(lapsed)).toEqual(['2 Tied 2', '2 Tied 2', '4 Me 1']);
  server.advanceClock(DAY_MS);
  expect(await ranking(await server.renew(me))).toEqual(['1 Tied 2', '1 Tied 2', '3 Me 1']);
});
