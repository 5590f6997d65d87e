import { expect, test } from 'vitest';
import { codeIn, newPhone } from '../support/client.js';
import { useServerWithGateways } from '../support/useTestServer.js';

const { server, sms, mail } = await useServerWithGateways();
const { guest } = server;

test('a code sent over SMPP signs in, and nothing is written to the message file', async () => {
  const phone = newPhone();
  await guest.post('/auth/otp/request', { phone });
  const { to, text } = sms.received.at(-1);
  expect(to).toBe(phone);
  expect((await guest.post('/auth/otp/verify', { phone, code: codeIn(text) })).status).toBe(200);
  expect(server.messages()).toEqual([]);
});

test("a code sent over SMTP signs in, in the caller's language", async () => {
  await guest.post('/auth/otp/request', { email: ' Sari@Example.com ' }, { 'accept-language': 'en-US' });
  const { to, raw } = mail.received.at(-1);
  expect(to).toBe('sari@example.com');
  expect(raw).toContain('Subject: Your Cyclist Safety code');
  const code = codeIn(raw.split('\r\n\r\n')[1]);
  expect((await guest.post('/auth/otp/verify', { email: to, code })).status).toBe(200);
});

test.each(['Gowes & Kopi (JKT) [pagi] ~ '.repeat(12), 'Sari 🚴 butuh bantuan', 'Désirée_Ayu @ 5°'])(
  'a text arrives whole: %s',
  async (text) => {
    await server.ctx.messenger.send({ channel: 'sms', to: newPhone(), text });
    expect(sms.received.at(-1).text).toBe(text);
  },
);

test('a gateway outage is reported, and sending recovers by itself', async () => {
  sms.isDown = true;
  expect((await guest.post('/auth/otp/request', { phone: newPhone() })).body.code).toBe('code_not_sent');
  sms.isDown = false;
  expect((await guest.post('/auth/otp/request', { phone: newPhone() })).status).toBe(200);
});
