import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { DAY_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { findOldestUndeliveredNoticeTime } from '../../repositories/sosNotices.js';
import { codeIn, createClient, newPhone } from '../support/client.js';
import { useServerWithGateways } from '../support/useTestServer.js';

const { server, sms, mail } = await useServerWithGateways();

const JAKARTA = { lat: -6.2, lng: 106.816666 };
const NOWHERE = { lat: null, lng: null };

async function signIn(phone = newPhone()) {
  await server.guest.post('/auth/otp/request', { phone });
  const [{ text }] = sms.received.splice(
    sms.received.findLastIndex(({ to }) => to === phone),
    1,
  );
  const { body: tokens } = await server.guest.post('/auth/otp/verify', { phone, code: codeIn(text) });
  const client = createClient(server.url, tokens.accessToken);
  await client.patch('/me', { displayName: 'Sari', regionCode: '31', language: 'en' });
  return { ...client, ...tokens };
}

async function textsTo(phone) {
  await server.runJobs();
  return sms.received.filter(({ to }) => to === phone).map(({ text }) => text);
}

async function riderWithContact(details) {
  const rider = await signIn();
  const contact = { name: 'Ibu', phone: newPhone(), ...details };
  await rider.put('/me/contact', contact);
  return Object.assign(rider, {
    contact,
    texts: () => textsTo(contact.phone),
    raise: async (body) => (await rider.post('/sos', { trigger: 'button', ...JAKARTA, ...body })).body,
    resolve: (id) => rider.patch(`/sos/${id}`, { resolvedAt: server.clock.iso() }),
    async statuses(id) {
      await server.runJobs();
      return (await rider.get(`/sos/${id}`)).body.recipients.map((to) => `${to.channel} ${to.status}`);
    },
  });
}

async function listen(accessToken) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/push`);
  const heard = [];
  socket.on('message', (data) => heard.push(JSON.parse(data)));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  const closeCode = once(socket, 'close').then(([code]) => code);
  await Promise.race([once(socket, 'message'), closeCode]);
  return { heard, closeCode };
}

function cutGateway() {
  sms.isDown = true;
  onTestFinished(() => void (sms.isDown = false));
  return async (outageMs) => {
    await server.runJobs();
    sms.isDown = false;
    server.advanceClock(outageMs);
  };
}

describe('an SOS', () => {
  test('makes one event, one text and one e-mail, however its retries race', async () => {
    const rider = await riderWithContact({ email: 'ibu@example.com' });
    const id = randomUUID();
    const replies = await Promise.all(Array.from({ length: 10 }, () => rider.raise({ id })));
    for (const reply of replies) expect(reply).toMatchObject({ id, ...JAKARTA, delivered: 'sent' });
    expect((await rider.get('/sos')).body.items).toHaveLength(1);
    expect(await rider.texts()).toEqual([
      expect.stringMatching(/^SOS -6\.20000, 106\.81667\n.*\n.* WIB\. Sari/),
    ]);
    expect(mail.received).toEqual([{ to: 'ibu@example.com', raw: expect.stringContaining('-6.20000') }]);
    expect(await rider.statuses(id)).toEqual(['sms accepted', 'email accepted']);
  });

  test("cannot be read, changed or claimed by anyone else, the rider's contact included", async () => {
    const rider = await riderWithContact();
    const { id } = await rider.raise();
    for (const other of [await signIn(), await signIn(rider.contact.phone)]) {
      expect((await other.get(`/sos/${id}`)).status).toBe(404);
      expect((await other.patch(`/sos/${id}`, { resolvedAt: server.clock.iso() })).status).toBe(404);
      expect((await other.post(`/sos/${id}/recipients`)).status).toBe(404);
      expect((await other.post('/sos', { id, trigger: 'button', lat: 1, lng: 2 })).body.code).toBe(
        'id_taken',
      );
      expect((await other.get('/sos')).body.items).toEqual([]);
    }
    expect((await rider.get(`/sos/${id}`)).body).toMatchObject({ ...JAKARTA, resolvedAt: null });
  });

  test('is taken with no position, with 0,0 as none, and with no contact', async () => {
    const rider = await signIn();
    for (const position of [{}, NOWHERE, { lat: 0, lng: 0, accuracyM: 5 }]) {
      const { body } = await rider.post('/sos', { trigger: 'inactivity', ...position });
      expect(body).toMatchObject({ ...NOWHERE, delivered: 'sent', recipients: [] });
    }
  });

  test('refuses malformed input by name', async () => {
    const rider = await riderWithContact();
    for (const body of [{ lat: 91 }, { lng: null }, { trigger: 'shake' }, { id: '1' }, { createdAt: 'now' }])
      expect((await rider.raise(body)).code).toBe('invalid_input');
    const { id } = await rider.raise();
    for (const body of [{}, { lat: 1 }, { lat: 0, lng: 0 }])
      expect((await rider.patch(`/sos/${id}`, body)).status).toBe(400);
    expect((await rider.get('/sos?cursor=x')).status).toBe(400);
  });

  test.each(['+07:00', ':00+0700'])('takes a time that ends in minutes and %s', async (ending) => {
    const rider = await riderWithContact();
    const time = Math.floor(server.clock.now() / MINUTE_MS - 5) * MINUTE_MS;
    const inJakarta = new Date(time + 7 * 60 * MINUTE_MS).toISOString().slice(0, 16);
    expect(Date.parse((await rider.raise({ createdAt: inJakarta + ending })).createdAt)).toBe(time);
  });

  test('from a phone with a wrong clock gets the right time', async () => {
    const rider = await riderWithContact();
    const minutesAgo = (time) => Math.round((server.clock.now() - Date.parse(time)) / MINUTE_MS);
    for (const year of ['1969', '2001', '2300']) {
      const [fixAt, createdAt, sentAt] = ['00', '04', '14'].map((minute) => `${year}-01-01T00:${minute}:00Z`);
      const corrected = await rider.raise({ fixAt, createdAt, sentAt });
      expect([corrected.createdAt, corrected.fixAt].map(minutesAgo)).toEqual([10, 14]);
      const guessed = await rider.raise({ fixAt, createdAt });
      expect([guessed.createdAt, guessed.fixAt].map(minutesAgo)).toEqual([0, 4]);
    }
  });

  test("is timed in the zone of its position, and worded in the rider's language", async () => {
    const rider = await riderWithContact();
    await rider.patch('/me', { language: 'id' });
    await rider.raise({ lat: -8.65, lng: 115.22 });
    expect((await rider.texts())[0]).toMatch(/^SOS -8\.65000, 115\.22000\n.*\n.* WITA\. Sari butuh bantuan/);
  });
});

describe('notices', () => {
  test('a better fix brings one follow-up, and "safe" goes once to the same recipient', async () => {
    const rider = await riderWithContact();
    const { id } = await rider.raise(NOWHERE);
    expect(await rider.texts()).toEqual([expect.stringContaining('Location unavailable')]);
    const successor = newPhone();
    await rider.put('/me/contact', { name: 'Budi', phone: successor });
    for (const lat of [-6.2, -6.2, -6.3]) await rider.patch(`/sos/${id}`, { ...JAKARTA, lat });
    await Promise.all([rider.resolve(id), rider.resolve(id)]);
    expect((await rider.patch(`/sos/${id}`, JAKARTA)).body.lat).toBe(-6.3);
    expect((await rider.texts()).slice(1)).toEqual([
      expect.stringContaining('Updated position of Sari'),
      expect.stringContaining('Sari is safe'),
    ]);
    expect(await textsTo(successor)).toEqual([]);
  });

  test('a rough fix does not use up the follow-up for the good one', async () => {
    const rider = await riderWithContact();
    const { id } = await rider.raise(NOWHERE);
    for (const accuracyM of [900, 400, 8]) {
      await server.runJobs();
      await rider.patch(`/sos/${id}`, { ...JAKARTA, accuracyM });
    }
    expect((await rider.texts()).map((text) => text.split('\n')[0])).toEqual([
      'SOS Location unavailable',
      'SOS -6.20000, 106.81667 (accurate to 900 m)',
      'SOS -6.20000, 106.81667',
    ]);
  });

  test('they outlast a gateway outage and a restart, arrive in order and say that they are late', async () => {
    const rider = await riderWithContact();
    const restoreAfter = cutGateway();
    const { id } = await rider.raise();
    await rider.resolve(id);
    expect(await rider.statuses(id)).toEqual(['sms waiting']);
    expect(await findOldestUndeliveredNoticeTime(server.ctx.db)).not.toBe(null);
    await server.restart();
    await restoreAfter(20 * MINUTE_MS);
    expect(await rider.texts()).toEqual([
      expect.stringMatching(/needs help.*happened 20 min ago.*since ended/),
      expect.stringContaining('is safe'),
    ]);
    expect(await findOldestUndeliveredNoticeTime(server.ctx.db)).toBe(null);
  });

  test('a delayed "safe" never calls off a newer SOS', async () => {
    const rider = await riderWithContact();
    const restoreAfter = cutGateway();
    await rider.resolve((await rider.raise()).id);
    await rider.raise();
    await restoreAfter(MINUTE_MS);
    expect(await rider.texts()).toEqual(Array(2).fill(expect.stringContaining('needs help')));
  });

  test('a notice that no gateway takes in three days is reported as failed', async () => {
    const rider = await riderWithContact();
    const restoreAfter = cutGateway();
    const { id } = await rider.raise();
    await restoreAfter(3 * DAY_MS + MINUTE_MS);
    await server.renew(rider);
    expect(await rider.statuses(id)).toEqual(['sms failed']);
  });

  test('only texts are capped, and neither the automatic alert nor another rider pays for it', async () => {
    const rider = await riderWithContact();
    const burst = await Promise.all(Array.from({ length: 125 }, () => rider.raise()));
    expect(burst.filter(({ delivered }) => delivered === 'sent')).toHaveLength(125);
    expect(burst.filter(({ recipients }) => recipients[0].status === 'capped')).toHaveLength(119);
    expect(await rider.texts()).toHaveLength(6);

    const automatic = await rider.raise({ trigger: 'inactivity' });
    await (await riderWithContact(rider.contact)).raise();
    expect(await rider.texts()).toHaveLength(8);

    await rider.resolve(automatic.id);
    expect(await rider.texts()).toHaveLength(9);
    const first = (await rider.get('/sos?limit=100')).body;
    const second = (await rider.get(`/sos?cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items].filter(({ resolvedAt }) => resolvedAt)).toHaveLength(126);
  });

  test('a contact saved after the SOS is alerted on request, once', async () => {
    const [rider, phone] = [await signIn(), newPhone()];
    const { body: event } = await rider.post('/sos', { trigger: 'button', ...JAKARTA });
    await rider.put('/me/contact', { name: 'Ibu', phone });
    await Promise.all([1, 2].map(() => rider.post(`/sos/${event.id}/recipients`)));
    expect(await textsTo(phone)).toHaveLength(1);
  });

  test.each(['test', 'off'])('a channel that is %s is never reported as accepted', async (state) => {
    const rider = await riderWithContact();
    server.ctx.messenger.channels.sms = state;
    onTestFinished(() => void (server.ctx.messenger.channels.sms = 'live'));
    expect(await rider.statuses((await rider.raise()).id)).toEqual([`sms ${state}`]);
    expect(await rider.texts()).toEqual([]);
  });

  test('test messages are marked, make no event and have a budget of their own', async () => {
    expect((await (await signIn()).post('/sos/test')).body.code).toBe('no_contact');
    const rider = await riderWithContact();
    const statuses = [];
    while (statuses.length < 4) statuses.push((await rider.post('/sos/test')).status);
    expect(statuses).toEqual([200, 200, 200, 429]);
    expect(await rider.texts()).toEqual(Array(3).fill(expect.stringMatching(/^TEST, not an emergency/)));
    expect((await rider.get('/sos')).body.items).toEqual([]);
    expect(await rider.statuses((await rider.raise()).id)).toEqual(['sms accepted']);
  });
});

describe('a contact with the app', () => {
  test('hears each change, and is revealed to the rider only by looking', async () => {
    const rider = await riderWithContact();
    const [contact, stranger] = [await signIn(rider.contact.phone), await signIn()];
    const [own, linked, unrelated] = await Promise.all(
      [rider, contact, stranger].map(({ accessToken }) => listen(accessToken)),
    );
    const { id } = await rider.raise();
    const alert = {
      id,
      ...JAKARTA,
      riderName: 'Sari',
      riderPhone: rider.user.phone,
      place: expect.any(String),
    };
    await expect.poll(() => linked.heard.at(-1).alerts).toMatchObject([{ ...alert, isSeen: false }]);
    expect((await listen(contact.accessToken)).heard).toMatchObject([{ alerts: [alert] }]);
    expect(await rider.statuses(id)).toEqual(['sms accepted']);

    expect((await stranger.put(`/alerts/${id}/seen`)).status).toBe(404);
    await contact.put(`/alerts/${id}/seen`);
    await expect
      .poll(() => own.heard.at(-1).event.recipients)
      .toContainEqual({ name: 'Ibu', channel: 'app', status: 'seen' });

    await rider.resolve(id);
    await expect.poll(() => linked.heard.at(-1).alerts[0].resolvedAt).not.toBe(null);
    expect(unrelated.heard).toEqual([{ type: 'alerts', alerts: [] }]);
    expect((await stranger.get('/alerts')).body.items).toEqual([]);
  });

  test('hears nothing without a token, or after signing out', async () => {
    expect(await (await listen(undefined)).closeCode).toBe(4401);
    const rider = await riderWithContact();
    const contact = await signIn(rider.contact.phone);
    const line = await listen(contact.accessToken);
    await server.guest.post('/auth/sign-out', { refreshToken: contact.refreshToken });
    await rider.raise();
    expect(await line.closeCode).toBe(4401);
    expect(line.heard).toEqual([{ type: 'alerts', alerts: [] }]);
  });
});
