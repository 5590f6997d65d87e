import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { allEndpoints } from '@cyclist-safety/shared/contract';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../scripts/lib/localPostgres.js';
import { loadConfig } from '../../config/index.js';
import { OperatorError } from '../../lib/errors.js';
import { startServer } from '../../server.js';
import { createClient, newPhone, signIn } from '../support/client.js';
import { createStorage } from '../support/database.js';
import { uploadPhoto } from '../support/photos.js';
import { rideBody } from '../support/rideBody.js';
import { runServeCommand } from '../support/serveCommand.js';
import { startTestServer } from '../support/testServer.js';
import { useTestServer } from '../support/useTestServer.js';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

// Nothing listens at the gateway's port, so texts stay undelivered.
const server = await useTestServer({
  METRICS_PORT: '0',
  SMPP_URL: `smpp://user:secret@127.0.0.1:${await freePort()}`,
});

test('the OpenAPI document is valid and holds every endpoint', async () => {
  const { body: document } = await server.guest.get('/openapi.json');
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  expect(Object.values(document.paths).flatMap(Object.keys)).toHaveLength(allEndpoints.length);
  expect(document.paths['/events'].post.requestBody.content['application/json'].schema.required).toEqual([
    'startsAt',
    'routePolyline',
    'title',
  ]);
});

test('metrics are not public, and give the age of the oldest undelivered SOS notice', async () => {
  const scrape = async () => (await fetch(server.metricsUrl)).text();
  const ageIn = (text) => Number(/^cyclist_safety_oldest_undelivered_sos_notice_seconds (.+)/m.exec(text)[1]);
  expect(ageIn(await scrape())).toBe(0);

  const rider = await server.signIn({ email: 'sari@example.com' });
  await rider.put('/me/contact', { name: 'Ibu', phone: newPhone() });
  await rider.post('/sos', { id: randomUUID(), lat: -6.2, lng: 106.8, trigger: 'button' });
  server.advanceClock(120_000);
  const text = await scrape();
  expect(ageIn(text)).toBeGreaterThanOrEqual(120);
  expect(text).toContain('request_seconds_count{method="POST",route="/sos",status="200"} 1');
  expect((await server.guest.get('/metrics')).status).toBe(404);
});

test('behind a proxy, limits go by the address that the proxy saw and not one that the caller claims', async () => {
  await server.guest.post(
    '/auth/otp/request',
    { email: 'budi@example.com' },
    { 'x-forwarded-for': '198.51.100.1, 203.0.113.9' },
  );
  const keys = (await server.ctx.db.query('SELECT key FROM rate_limits')).map(({ key }) => key).join();
  expect(keys).toContain('auth.requestCode:203.0.113.9');
  expect(keys).not.toContain('198.51.100.1');
});

async function expectRefusal(env, words) {
  const error = await startServer(loadConfig({ PORT: '0', ...env })).catch((refusal) => refusal);
  expect(error).toBeInstanceOf(OperatorError);
  expect(error.message).toContain(words);
}

test('a server that cannot use its storage names the setting to mend', async () => {
  const { env, remove } = await createStorage();
  onTestFinished(remove);
  await expectRefusal({ ...env, DATA_DIR: `${process.execPath}/data` }, 'DATA_DIR');
  await expectRefusal({ ...env, MIGRATE_ON_START: 'false' }, 'MIGRATE_ON_START');
});

test.runIf(POSTGRES_URL)('a database made with no locale works, and a Latin one is refused', async () => {
  async function storageIn(encoding) {
    const { env, remove } = await createStorage(
      POSTGRES_URL,
      `TEMPLATE template0 LOCALE 'C' ENCODING ${encoding}`,
    );
    onTestFinished(remove);
    return env;
  }
  await expectRefusal(await storageIn('LATIN1'), 'UTF8');
  const { DATABASE_URL } = await storageIn('SQL_ASCII');
  const plain = await startTestServer({ DATABASE_URL });
  onTestFinished(plain.close);
  const [sari, budi] = [await plain.signIn(), await plain.signIn()];
  await sari.patch('/me', { displayName: 'Sari Иванова' });
  for (const typed of ['sari', 'иванвоа']) {
    expect((await budi.get(`/users?q=${typed}`)).body.items).toMatchObject([{ displayName: 'Sari Иванова' }]);
  }
});

test('a server that is told to stop finishes its calls, and its backup restores elsewhere', async () => {
  const [original, restored] = [await createStorage(), await createStorage()];
  onTestFinished(() => Promise.all([original.remove(), restored.remove()]));
  const first = await runServeCommand(original.env);
  onTestFinished(() => first.stop('SIGKILL'));
  const rider = await signIn(first);
  const photoKey = (await uploadPhoto(rider)).body.key;

  const upload = request(`${first.url}/rides`, {
    method: 'POST',
    headers: { authorization: `Bearer ${rider.accessToken}`, expect: '100-continue' },
  });
  await once(upload, 'continue');
  const stopped = first.stop('SIGTERM');
  await expect.poll(() => fetch(`${first.url}/health`).catch(() => 'refused')).toBe('refused');
  const [reply] = await once(upload.end(JSON.stringify({ ...rideBody(), title: 'Last call' })), 'response');
  expect([reply.resume().statusCode, await stopped]).toEqual([200, [0, null]]);

  await rm(restored.env.DATA_DIR, { recursive: true });
  await cp(original.env.DATA_DIR, restored.env.DATA_DIR, { recursive: true });
  if (original.env.DATABASE_URL) {
    const input = execFileSync('pg_dump', ['--format=custom', original.env.DATABASE_URL]);
    execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', restored.env.DATABASE_URL], {
      input,
    });
  }
  const second = await runServeCommand(restored.env);
  onTestFinished(() => second.stop('SIGKILL'));
  const sameRider = createClient(second.url, rider.accessToken);
  expect((await sameRider.get('/rides')).body.items).toMatchObject([{ title: 'Last call' }]);
  expect((await sameRider.get(`/media/${photoKey}`)).status).toBe(200);
});
