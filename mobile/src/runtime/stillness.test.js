import { expect, test, vi } from 'vitest';
import { startRiding } from '../../test/startRiding.js';

const FALL = [
  [60, 5],
  [2000, 0],
];
const secondsLeft = (phone) => phone.state().stillness.secondsLeft;
const triggers = (phone) =>
  phone.state().outbox.flatMap(({ kind, payload }) => (kind === 'sos.create' ? payload.body.trigger : []));

async function prompted(spells = FALL, noise) {
  const phone = await startRiding(spells, noise);
  phone.appState.set(false);
  await phone.ride(360);
  expect(secondsLeft(phone)).toBe(60);
  return phone;
}

test('a still phone with drift and strays prompts at 300 s, and sends one SOS at 360 s', async () => {
  const phone = await startRiding([[2000, 0]], { driftM: 3, strayShare: 0.01 });
  await phone.ride(299);
  expect(secondsLeft(phone)).toBeNull();
  await phone.ride(1);
  expect(phone.notifications.shown.get('stillness')).toMatchObject({ title: 'Are you OK?', alarm: true });
  await phone.ride(59);
  expect([secondsLeft(phone), triggers(phone), phone.haptics.felt.length]).toEqual([1, [], 30]);
  await phone.ride(1);
  expect([secondsLeft(phone), triggers(phone)]).toEqual([null, ['inactivity']]);
  expect(phone.notifications.shown.has('stillness')).toBe(false);
  await phone.ride(1600);
  expect(triggers(phone)).toEqual(['inactivity']);
});

test.each([0, 60])('the prompt comes 300 s after the last of %i fixes', async (count) => {
  const phone = await startRiding(FALL);
  await phone.ride(count);
  await phone.clock.advance(299_000);
  expect(secondsLeft(phone)).toBeNull();
  await phone.clock.advance(1000);
  expect(secondsLeft(phone)).toBe(60);
});

test('"I\'m fine" on a locked phone opens nothing and restarts the 300 s', async () => {
  const phone = await prompted();
  const { actions } = phone.notifications.shown.get('stillness');
  expect(actions.map(({ title, opensApp }) => [title, opensApp])).toEqual([
    ["I'm fine", undefined],
    ['SOS', undefined],
  ]);
  await phone.notifications.press(actions[0].id, 'stillness');
  await phone.ride(299);
  expect([secondsLeft(phone), triggers(phone), phone.notifications.shown.has('stillness')]).toEqual([
    null,
    [],
    false,
  ]);
  await phone.ride(1);
  expect(secondsLeft(phone)).toBe(60);
});

test('SOS on the notification is an answer, and no automatic SOS follows it', async () => {
  const phone = await prompted();
  await phone.notifications.press(phone.notifications.shown.get('stillness').actions[1].id, 'stillness');
  await phone.ride(800);
  expect(triggers(phone)).toEqual(['button']);
});

test('Pause is an answer, and switches the check off until Resume', async () => {
  const phone = await prompted();
  await phone.recorder.pause();
  await phone.ride(800);
  await phone.recorder.resume();
  await phone.ride(299);
  expect([secondsLeft(phone), triggers(phone)]).toEqual([null, []]);
  await phone.ride(1);
  expect(secondsLeft(phone)).toBe(60);
});

test('movement is no answer', async () => {
  const phone = await prompted([
    [60, 5],
    [305, 0],
    [200, 5],
  ]);
  await phone.ride(60);
  expect(triggers(phone)).toEqual(['inactivity']);
});

test('riding on, or "I\'m safe", begins a new spell', async () => {
  const phone = await prompted([
    [60, 5],
    [400, 0],
    [60, 5],
    [1000, 0],
  ]);
  await phone.ride(160 + 360);
  expect(triggers(phone)).toHaveLength(2);
  await phone.rider.sos.resolve();
  await phone.ride(360);
  expect(triggers(phone)).toHaveLength(3);
});

test('a countdown that was shown and ran out during a freeze fires on waking', async () => {
  const phone = await prompted();
  phone.freeze(480);
  await phone.clock.advance(0);
  expect(triggers(phone)).toEqual(['inactivity']);
});

test('a countdown that a freeze kept from showing gets its full 60 s', async () => {
  const phone = await startRiding(FALL);
  await phone.ride(100);
  phone.freeze(900);
  await phone.ride(3);
  expect([secondsLeft(phone), triggers(phone)]).toEqual([60, []]);
});

test('a phone that wakes only once a minute still asks and still sends', async () => {
  const phone = await startRiding(FALL);
  for (let minute = 0; minute < 7; minute++) {
    phone.freeze(60);
    await phone.clock.advance(0);
  }
  expect(triggers(phone)).toEqual(['inactivity']);
});

test('setting the clock back does not put off the SOS', async () => {
  const phone = await prompted();
  phone.clock.shift(-3_600_000);
  await phone.ride(61);
  expect(triggers(phone)).toEqual(['inactivity']);
});

test('storage and notifications that hang do not hold back the SOS', async () => {
  const phone = await startRiding(FALL);
  const raise = vi.spyOn(phone.rider.sos, 'raise');
  phone.storage.setMany = phone.notifications.show = () => new Promise(() => {});
  await phone.ride(420);
  expect(raise.mock.calls).toEqual([['inactivity']]);
});

test.each([
  [10_000, 50],
  [600_000, 60],
])('an app killed in the countdown and back after %i ms goes on with %i s', async (afterMs, expected) => {
  const phone = await (await prompted()).restart({ afterMs });
  expect(secondsLeft(phone)).toBe(expected);
  await phone.clock.advance(expected * 1000);
  expect(triggers(phone)).toEqual(['inactivity']);
  expect(secondsLeft(await phone.restart())).toBeNull();
});
