import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createClient } from '../test/support/client.js';

const home = mkdtempSync(path.join(tmpdir(), 'cyclist-safety-'));
const onOperatorContact = vi.fn((connection) => connection.destroy());
const operatorServices = createServer(onOperatorContact);
await once(operatorServices.listen(0, '127.0.0.1'), 'listening');
const operator = `user:secret@127.0.0.1:${operatorServices.address().port}`;

const child = spawn(process.execPath, [fileURLToPath(new URL('./start.js', import.meta.url))], {
  cwd: home,
  stdio: ['ignore', 'pipe', 'inherit'],
  env: {
    PORT: '0',
    TMPDIR: home,
    NODE_ENV: 'production',
    DATA_DIR: path.join(home, 'real'),
    DATABASE_URL: `postgres://${operator}/real`,
    SMTP_URL: `smtp://${operator}`,
    SMPP_URL: `smpp://${operator}`,
    S3_URL: `http://${operator}/real`,
  },
});
afterAll(() => {
  child.kill();
  operatorServices.close();
  rmSync(home, { recursive: true, force: true });
});

let printed = '';
child.stdout.on('data', (output) => (printed += output));
const [, url] = await vi.waitUntil(() => /(http:\S+)\/app\/[^]+DELETE/.exec(printed), { timeout: 90_000 });
const guest = createClient(url);

async function signInAsPrinted(role) {
  const [email] = new RegExp(`\\S+(?= +the sample ${role})`).exec(printed);
  await guest.post('/auth/otp/request', { email });
  const { body } = await guest.post('/auth/otp/verify', { email, code: /code (\d+)/.exec(printed)[1] });
  return { ...createClient(url, body.accessToken), ...body };
}

const rider = await signInAsPrinted('rider');
const statusOf = async (route) => (await rider.get(route)).status;
afterEach(() => child.killed || guest.delete('/standin/fault'));

test('the printed addresses and code sign in as a rider with sample content, and as an admin', async () => {
  expect(rider.user).toMatchObject({ role: 'rider', displayName: 'Sari Sample' });
  expect((await signInAsPrinted('admin')).user.role).toBe('admin');
  for (const route of [
    '/rides',
    '/routes',
    '/hazards',
    '/events',
    '/me/events',
    '/stories',
    '/leaderboard',
  ]) {
    const { items } = (await rider.get(route)).body;
    expect(items.length).toBeGreaterThan(1);
    for (const { title, name, note, caption, displayName } of items) {
      expect(title ?? name ?? note ?? caption ?? displayName).toMatch(/sample/i);
    }
  }
});

test('delay holds a call until its time is up or the switch moves', async () => {
  await guest.put('/standin/fault/delay?ms=60000&only=rides');
  const held = statusOf('/rides');
  expect(await Promise.race([held, rider.get('/routes').then(() => 'overtaken')])).toBe('overtaken');
  await guest.put('/standin/fault/delay?ms=1');
  expect([await held, await statusOf('/rides')]).toEqual([200, 200]);
});

test('fail answers 500 and cuts sockets, everywhere or for one endpoint', async () => {
  const openSocket = () => new WebSocket(`${url.replace('http', 'ws')}/push`);
  const socket = openSocket();
  await once(socket, 'open');
  await Promise.all([once(socket, 'close'), guest.put('/standin/fault/fail')]);
  await expect(once(openSocket(), 'open')).rejects.toThrow();
  expect(await rider.get('/me')).toMatchObject({ status: 500, body: { code: 'internal' } });

  await guest.put('/standin/fault/fail?only=hazards.get');
  expect([await statusOf('/hazards/any'), await statusOf('/hazards/count')]).toEqual([500, 200]);
});

test('401 refuses every token without ending its session', async () => {
  await guest.put('/standin/fault/401');
  expect([await statusOf('/me'), await statusOf('/health')]).toEqual([401, 200]);
  expect((await guest.post('/auth/refresh', { refreshToken: rider.refreshToken })).status).toBe(401);
  await guest.delete('/standin/fault');
  expect(await statusOf('/me')).toBe(200);
});

test('lose-reply does a write and hides that it did', async () => {
  await guest.put('/standin/fault/lose-reply');
  expect((await rider.patch('/me', { regionCode: '51' })).status).toBe(504);
  expect((await rider.get('/me')).body.regionCode).toBe('51');
});

test.each(['explode', 'delay?ms=soon', 'delay?seconds=3', 'fail?only=bikes'])(
  'the switch refuses %s',
  async (fault) => {
    expect((await guest.put(`/standin/fault/${fault}`)).status).toBe(400);
    expect((await guest.get('/standin/fault')).body).toEqual({ fault: null });
  },
);

test("it uses none of the operator's services, and leaves nothing behind", async () => {
  expect((await rider.post('/sos', { trigger: 'button', lat: -7.8, lng: 110.4 })).status).toBe(200);
  await expect.poll(() => printed).toMatch(/\[test sms to \+120255501\d\d\].*-7\.80000/);
  expect(readdirSync(home, { recursive: true }).filter((file) => /database|real/.test(file))).toEqual([]);

  child.kill('SIGINT');
  expect(await once(child, 'exit')).toEqual([0, null]);
  expect(readdirSync(home)).toEqual([]);
  expect(onOperatorContact).not.toHaveBeenCalled();
});
