import { HOUR_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { describe, expect, test } from 'vitest';
import { codeIn, createClient, newPhone } from '../support/client.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const { guest } = server;

async function requestCode(phone = newPhone()) {
  await guest.post('/auth/otp/request', { phone });
  return { phone, code: codeIn(server.messages(phone).at(-1).text) };
}
const verify = (body) => guest.post('/auth/otp/verify', body);
const refresh = ({ refreshToken }) => guest.post('/auth/refresh', { refreshToken });
const readMe = ({ accessToken }) => createClient(server.url, accessToken).get('/me');
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe('one-time codes', () => {
  test('a number is one account however it is typed', async () => {
    await guest.post('/auth/otp/request', { phone: '0812-3456-7890' });
    const code = codeIn(server.messages('+6281234567890').at(-1).text);
    const first = await verify({
      phone: '+62 (0) 812 3456 7890',
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    const second = await verify(await requestCode('+6281234567890'));
    expect(first.body.user).toMatchObject({
      phone: '+6281234567890',
      role: 'rider',
      id: second.body.user.id,
    });
  });

  test('known and unknown accounts get the same reply', async () => {
    const { user } = await server.signIn();
    for (const phone of [user.phone, newPhone()]) {
      expect((await guest.post('/auth/otp/request', { phone })).body).toEqual({ expiresInSec: 300 });
    }
  });

  test('a code works once, also when two tries race', async () => {
    const attempt = await requestCode();
    const replies = await Promise.all([verify(attempt), verify(attempt)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (wrongTries, status) => {
    const { phone, code } = await requestCode();
    for (let i = 0; i < wrongTries; i++) {
      expect((await verify({ phone, code: otherThan(code) })).body.code).toBe('wrong_code');
    }
    expect((await verify({ phone, code })).status).toBe(status);
  });

  test('a code lasts five minutes', async () => {
    const attempt = await requestCode();
    server.advanceClock(5 * MINUTE_MS);
    expect((await verify(attempt)).status).toBe(401);
  });

  test('neither code nor address is stored readable', async () => {
    const { phone, code } = await requestCode();
    const stored = JSON.stringify(
      await server.ctx.db.query('SELECT address_hash, code_hash FROM sign_in_codes'),
    );
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(phone);
  });

  test('the sixth code for one address is refused while others are served', async () => {
    const phone = newPhone();
    for (let i = 0; i < 5; i++) await requestCode(phone);
    const refused = await guest.post('/auth/otp/request', { phone });
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await guest.post('/auth/otp/request', { phone: newPhone() })).status).toBe(200);
  });
});

describe('tokens', () => {
  test('an expired access token is refused, and a refreshed one works', async () => {
    const rider = await server.signIn();
    server.advanceClock(HOUR_MS + 1000);
    expect((await readMe(rider)).status).toBe(401);
    expect((await readMe((await refresh(rider)).body)).body.id).toBe(rider.id);
  });

  test('one kind of token does not stand in for the other', async () => {
    const { accessToken, refreshToken } = await server.signIn();
    expect((await readMe({ accessToken: refreshToken })).status).toBe(401);
    expect((await refresh({ refreshToken: accessToken })).status).toBe(401);
  });

  test('a refresh whose reply was lost can be repeated hours later', async () => {
    const rider = await server.signIn();
    await refresh(rider);
    server.advanceClock(5 * HOUR_MS);
    expect((await readMe((await refresh(rider)).body)).status).toBe(200);
  });

  test('a spent refresh token ends the session once its successor is in use', async () => {
    const rider = await server.signIn();
    const { body: next } = await refresh(rider);
    await readMe(next);
    server.advanceClock(2 * MINUTE_MS);
    expect((await refresh(rider)).status).toBe(401);
    expect((await readMe(next)).status).toBe(401);
  });

  test('signing out revokes that device only', async () => {
    const phone = newPhone();
    const [first, second] = [await server.signIn({ phone }), await server.signIn({ phone })];
    await guest.post('/auth/sign-out', { refreshToken: first.refreshToken });
    expect([(await readMe(first)).status, (await readMe(second)).status]).toEqual([401, 200]);
  });
});

test('only ADMIN_ACCOUNTS gives the admin role', async () => {
  const rider = await server.signIn();
  expect((await rider.patch('/me', { role: 'admin' })).body.role).toBe('rider');
  expect((await server.signInAdmin()).user.role).toBe('admin');
});
