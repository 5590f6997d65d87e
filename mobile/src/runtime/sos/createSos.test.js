import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { contract } from '@cyclist-safety/shared/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newPhone } from '../../../../server/test/support/client.js';
import { useTestServer } from '../../../../server/test/support/useTestServer.js';
import { createFakeDevice } from '../../../test/fakeDevice.js';
import { signInApp, startApp } from '../../../test/startApp.js';

const server = await useTestServer();
const JAKARTA = { lat: -6.2, lng: 106.816666 };
const fail = () => Promise.reject(new Error('A fault that the test made'));
const hang = () => new Promise(() => {});

/** A signed-in app with a contact and a fresh fix. Its calls pass through `wire.send`, which a test may replace. */
async function openApp({ phone, contact = newPhone(), fix = JAKARTA } = {}) {
  const device = createFakeDevice({ serverUrl: server.url });
  const wire = { direct: device.http, send: device.http, calls: [] };
  device.http = (request) => {
    wire.calls.push(`${request.method} ${request.url}`);
    return wire.send(request);
  };
  let core = await startApp(device);
  const rider = await signInApp(core, server, phone);
  onTestFinished(() => core.stop());
  await rider.account.change({ displayName: 'Sari' });
  if (contact) await rider.account.saveContact({ name: 'Ibu', phone: contact });
  await expect.poll(() => core.store.getState().outbox, { interval: 5 }).toEqual([]);
  if (fix) device.location.emit(fix);
  if (fix) await rider.locator.once();

  return {
    ...device,
    device,
    wire,
    rider: () => core.session.rider,
    state: () => core.store.getState().sos,
    open: () => core.store.getState().sos.open,
    onServer: async () => (await core.session.rider.api(contract.sos.list)).items,
    async raise(trigger = 'button', thenWaitMs = 0) {
      core.session.rider.sos.raise(trigger);
      await device.clock.advance(thenWaitMs);
    },
    async serverTexts(to = contact) {
      await expect.poll(() => core.store.getState().outbox, { interval: 5 }).toEqual([]);
      await server.runJobs();
      return server.messages(to).map(({ text }) => text);
    },
    async restart() {
      await core.stop();
      core = await startApp(device);
      await device.clock.advance(0);
    },
  };
}

describe('a press', () => {
  test('stores, posts, shows the guide, opens the composer, and dials once when that closes', async () => {
    const app = await openApp();
    const steps = [];
    const { setMany } = app.storage;
    let closeComposer;
    app.storage.setMany = (entries) => setMany(entries).then(() => steps.push('stored'));
    app.wire.send = () => steps.push('posted') && hang();
    app.device.composeSms = () => {
      steps.push(app.state().isGuideDue && 'guide', 'composer');
      return new Promise((resolve) => (closeComposer = resolve));
    };
    await app.raise();
    await app.raise();
    expect([...new Set(steps)]).toEqual(['stored', 'posted', 'guide', 'composer']);
    expect(app.notifications.shown.get('sosCall')).toMatchObject({ title: 'Call 110', urgent: true });
    expect(app.openedUrls).toEqual([]);

    await app.notifications.press('call', 'sosCall');
    closeComposer();
    app.appState.set(true);
    await app.clock.advance(0);
    expect(app.openedUrls).toEqual(['tel:110']);
    expect([...app.notifications.shown.keys()]).toEqual(['ongoing']);
  });

  test.each([
    ['storage that fails', ({ storage }) => Object.assign(storage, { setMany: fail, removeMany: fail })],
    ['storage that hangs', ({ storage }) => Object.assign(storage, { setMany: hang, removeMany: hang })],
    ['a composer that fails', (device) => (device.composeSms = fail)],
    [
      'notifications that hang',
      ({ notifications }) => Object.assign(notifications, { show: hang, cancel: hang }),
    ],
  ])('reaches the dialer and the server in spite of %s', async (_, damage) => {
    const app = await openApp();
    const healthy = { storage: { ...app.storage }, notifications: { ...app.notifications } };
    damage(app.device);
    await app.raise('button', 500);
    expect(app.openedUrls).toEqual(['tel:110']);
    await expect.poll(app.open).toMatchObject({ delivered: 'sent' });
    for (const part in healthy) Object.assign(app[part], healthy[part]);
  });

  test('within 60 s reuses the event, and gets past a composer that never returns', async () => {
    const app = await openApp();
    app.device.composeSms = hang;
    await app.raise('button', 60_000);
    const { id } = app.open();
    await app.raise('button', 1);
    expect([app.open().id, app.openedUrls]).toEqual([id, ['tel:110']]);
    await app.raise('button', 2000);
    await expect.poll(app.onServer).toHaveLength(2);
  });

  test('is no double tap just because the clock was set back', async () => {
    const app = await openApp();
    await app.raise('button', 20_000);
    app.clock.shift(-20_000);
    await app.raise();
    expect(app.openedUrls).toEqual(['tel:110', 'tel:110']);
  });

  test('with no contact dials without waiting for a fix, and a contact added later is alerted', async () => {
    const app = await openApp({ contact: null, fix: null });
    await app.raise();
    expect([app.openedUrls, app.composedTexts]).toEqual([['tel:110'], []]);
    app.appState.set(false);
    await expect.poll(app.open).toMatchObject({ delivered: 'sent', recipients: [] });
    const phone = newPhone();
    await app.rider().account.saveContact({ name: 'Ibu', phone });
    expect(await app.serverTexts(phone)).toEqual([expect.stringContaining('Sari needs help')]);
  });

  test('on a locked phone is sent at once, and owes its composer and dialer even after a restart', async () => {
    const app = await openApp();
    app.appState.set(false);
    await app.raise();
    expect(await app.serverTexts()).toHaveLength(1);
    await app.restart();
    expect([app.composedTexts, app.openedUrls]).toEqual([[], []]);
    app.appState.set(true);
    await app.clock.advance(0);
    expect([app.composedTexts.length, app.openedUrls]).toEqual([1, ['tel:110']]);
  });
});

describe('the position', () => {
  test('a fix that comes within 2 s is in both texts, with no follow-up', async () => {
    const app = await openApp({ fix: null });
    await app.raise('button', 1500);
    app.location.emit(JAKARTA);
    expect(await app.serverTexts()).toEqual([expect.stringMatching(/^SOS -6\.20000, 106\.81667\n/)]);
    expect(app.composedTexts[0].text).toMatch(/^SOS -6\.20000, 106\.81667\n/);
  });

  test('after 2 s an old fix goes out with its age, and locating lasts until a good one follows', async () => {
    const app = await openApp();
    app.clock.freeze(10 * MINUTE_MS);
    await app.raise('button', 1999);
    expect(app.composedTexts).toEqual([]);
    await app.clock.advance(1);
    expect(app.composedTexts[0].text).toContain('last known, 10 min before');
    expect(await app.serverTexts()).toEqual([expect.stringContaining('last known, 10 min before')]);

    for (const fix of [{ lat: 0, lng: 0 }, { lat: -6.3, accuracyM: 400 }, { lat: -6.4 }, { lat: -6.5 }])
      app.location.emit({ ...JAKARTA, ...fix });
    await app.clock.advance(MINUTE_MS);
    expect((await app.serverTexts()).slice(1)).toEqual([
      expect.stringMatching(/^SOS -6\.40000, 106\.81667\n/),
    ]);
    expect(await app.onServer()).toMatchObject([{ lat: -6.4 }]);
    expect(app.location.watchers.size).toBe(0);
  });

  test.each([
    [25_000, 0, 'SOS -6.90000, 107.60000\n'],
    [3 * MINUTE_MS, 2000, 'SOS -6.90000, 107.60000 (last known, 3 min before the SOS)\n'],
  ])("the phone's own fix of %i ms ago beats the end of the last ride", async (ageMs, waitMs, start) => {
    const app = await openApp();
    app.clock.freeze(3 * DAY_MS);
    app.location.emit({ lat: -6.9, lng: 107.6 });
    app.clock.freeze(ageMs);
    await app.raise('button', waitMs);
    expect(app.composedTexts[0].text).toContain(start);
    expect(await app.serverTexts()).toEqual([expect.stringContaining(start)]);
  });

  test('with location denied nothing waits, and a rough fix is sent on once it is allowed', async () => {
    const app = await openApp({ fix: null });
    app.location.allow('blocked');
    await app.raise();
    expect(app.composedTexts[0].text).toContain('Location unavailable');
    expect(await app.serverTexts()).toHaveLength(1);

    app.location.allow('coarse');
    app.appState.set(true);
    await app.clock.advance(0);
    app.location.emit({ ...JAKARTA, accuracyM: 2000 });
    await app.clock.advance(30_000);
    expect((await app.serverTexts())[1]).toContain('(accurate to 2.0 km)');

    app.clock.freeze(DAY_MS);
    app.location.emit({ lat: -6.9, lng: 107.6 });
    await app.clock.advance(0);
    expect([app.open().lat, app.location.watchers.size]).toEqual([-6.2, 0]);
  });
});

describe('delivery', () => {
  test.each([
    [200, '<html>Kuota habis</html>'],
    [401, { code: 'unauthorized', message: 'Sign in again' }],
    [429, { code: 'rate_limited', message: 'Wait' }],
    [503, { code: 'internal', message: 'Broken' }],
  ])('stays queued after %i %j, and is tried again in 30 s', async (status, data) => {
    const app = await openApp();
    app.appState.set(false);
    app.wire.send = async () => ({ status, data, headers: {} });
    await app.raise();
    expect(app.open().delivered).toBe('queued');
    app.wire.send = app.wire.direct;
    await app.clock.advance(30_000);
    await expect.poll(app.open).toMatchObject({ delivered: 'sent' });
  });

  test('keeps the service, but not the receiver, running behind the dialer until all is sent', async () => {
    const app = await openApp({ fix: null });
    await app.raise('button', 2000);
    expect(await app.serverTexts()).toHaveLength(1);
    app.appState.set(false);
    app.network.set(false);
    app.location.emit(JAKARTA);
    await app.clock.advance(MINUTE_MS);
    expect(app.notifications.shown.get('ongoing').title).toBe('An SOS message is not sent yet');
    expect(app.location.watchers.size).toBe(0);

    app.network.set(true);
    expect(await app.serverTexts()).toHaveLength(2);
    expect(app.notifications.shown.has('ongoing')).toBe(false);
  });

  test('fails only on a refusal, after which a press makes a new event', async () => {
    const app = await openApp();
    app.wire.send = async () => ({ status: 409, data: { code: 'id_taken', message: 'In use' }, headers: {} });
    await app.raise();
    expect(app.open().delivered).toBe('failed');
    app.wire.send = app.wire.direct;
    await app.raise();
    await expect.poll(app.open).toMatchObject({ delivered: 'sent', recipients: [{ status: 'test' }] });
  });

  test('makes one event and one notice when the app dies during the call and restarts offline', async () => {
    const app = await openApp();
    // The socket would bring the acknowledgement that this test withholds.
    app.device.openSocket = () => ({ close() {} });
    app.rider().push.register();
    await new Promise((arrived) => {
      app.wire.send = (request) =>
        request.url === '/sos' ? app.wire.direct(request).then(arrived).then(hang) : hang();
      app.raise();
    });
    app.network.set(false);
    app.wire.send = app.wire.direct;
    await app.restart();
    expect(app.open().delivered).toBe('queued');
    app.network.set(true);
    await expect.poll(app.open).toMatchObject({ delivered: 'sent' });
    expect(
      [await app.serverTexts(), await app.onServer(), app.openedUrls].map((list) => list.length),
    ).toEqual([1, 1, 1]);
  });

  test('"I\'m safe" follows the SOS in order, and is offered as a text where the server cannot tell', async () => {
    const app = await openApp();
    app.network.set(false);
    await app.raise();
    await app.rider().sos.resolve();
    expect(app.composedTexts[1].text).toContain('Sari is safe');
    await app.restart();
    expect(app.open()).toBe(null);
    app.network.set(true);
    expect(await app.serverTexts()).toEqual([
      expect.stringContaining('needs help'),
      expect.stringContaining('is safe'),
    ]);
  });
});

test('an automatic SOS on a locked phone refreshes its token once, sounds an alarm and never dials', async () => {
  const app = await openApp();
  app.appState.set(false);
  server.advanceClock(2 * HOUR_MS);
  await app.raise('inactivity');
  expect(await app.serverTexts()).toEqual([expect.stringContaining('is not responding')]);
  expect(app.wire.calls.filter((call) => call === 'POST /auth/refresh')).toHaveLength(1);
  expect(app.notifications.shown.get('sosAlarm').alarm).toBe(true);
  expect(app.composedTexts).toEqual([]);

  app.appState.set(true);
  await app.clock.advance(MINUTE_MS);
  expect([app.composedTexts.length, app.openedUrls]).toEqual([1, []]);
  expect(app.notifications.shown.get('sosAlarm')).not.toHaveProperty('alarm');
});

test("a contact's app hears an SOS through an expired token, keeps it offline, and can do without sockets", async () => {
  const phone = newPhone();
  const [contact, rider] = [await openApp({ phone }), await openApp({ contact: phone })];
  await expect.poll(() => contact.state().alerts).toEqual([]);
  server.advanceClock(2 * HOUR_MS);
  await rider.raise();
  const { id } = rider.open();
  await expect.poll(() => contact.state().alerts).toMatchObject([{ id, isSeen: false }]);
  expect(contact.notifications.shown.get(`alert:${id}`)).toMatchObject({
    title: 'Sari needs help',
    urgent: true,
  });

  contact.network.set(false);
  contact.device.openSocket = () => ({ close() {} });
  await contact.restart();
  expect(contact.state().alerts).toMatchObject([JAKARTA]);
  await rider.rider().sos.resolve();
  await rider.serverTexts();
  contact.network.set(true);
  await expect.poll(() => contact.notifications.shown.get(`alert:${id}`).title).toBe('Sari is safe');
});
