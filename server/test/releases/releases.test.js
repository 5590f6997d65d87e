import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize } from 'node:v8';
import { gunzipSync } from 'node:zlib';
import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createFakeDevice } from '../../../mobile/test/fakeDevice.js';
import { createSimulatedClock } from '../../../mobile/test/fakes/simulatedClock.js';
import { startApp } from '../../../mobile/test/startApp.js';
import { loadConfig } from '../../config/index.js';
import { openDatabase } from '../../db/index.js';
import { readBundledLessons } from '../../lessons/index.js';
import { createLog } from '../../lib/log.js';
import { createClient } from '../support/client.js';
import { createStorage } from '../support/database.js';
import { startFrozenServer } from './frozenServer.js';

const read = (file) => readFileSync(new URL(file, import.meta.url));

/** An upgrade brings the bundled lessons up to date, and changes no other reply. */
function upgraded(reply) {
  if (reply.items) return { ...reply, items: reply.items.map(upgraded) };
  if (!reply.isBundled) return reply;
  const { title, audience, body, quiz } = readBundledLessons().find(
    ({ topic, language }) => topic === reply.topic && language === reply.language,
  );
  return {
    ...reply,
    title,
    audience,
    body,
    quiz,
    revision: expect.any(Number),
    quizVersion: expect.any(String),
  };
}

/** Rebuilds the database and files as that release left them, with its own migrations. */
async function restore({ migrations, tables, sequences, files }, env) {
  const db = await openDatabase(loadConfig({ ...env, MIGRATE_ON_START: 'false' }), createLog('error'));
  await db.withClient(async (client) => {
    await client.query(
      'CREATE TABLE schema_migrations (id serial PRIMARY KEY, name varchar(255), run_on timestamp)',
    );
    for (const [, sql] of migrations) await client.query(String(sql));
    // Lets the tables be filled in any order.
    await client.query('SET session_replication_role = replica');
    for (const [name, rows] of Object.entries(tables)) {
      await client.query(
        `INSERT INTO ${name} OVERRIDING SYSTEM VALUE SELECT * FROM json_populate_recordset(NULL::${name}, $1::text::json)`,
        [rows],
      );
    }
    for (const { sequencename, lastValue } of sequences)
      await client.query('SELECT setval($1, $2)', [sequencename, lastValue]);
  });
  await db.close();
  for (const [name, bytes] of files) {
    mkdirSync(path.dirname(path.join(env.DATA_DIR, name)), { recursive: true });
    writeFileSync(path.join(env.DATA_DIR, name), bytes);
  }
}

describe.each(readdirSync(new URL('.', import.meta.url)).filter((file) => file.endsWith('.gz')))(
  'the data in %s',
  (file) => {
    const release = deserialize(gunzipSync(read(file)));
    const { phone, replies } = release;
    let storage, server, rider;

    beforeAll(async () => {
      storage = await createStorage();
      await restore(release, storage.env);
      server = await startFrozenServer(phone.now, storage.env);
      rider = createClient(server.url, release.accessToken);
    });
    afterAll(() => server.close().then(storage.remove));

    test('still has its migrations unchanged, and an embedded database that can open its folder', () => {
      for (const [name, sql] of release.migrations)
        expect(String(read(`../../migrations/${name}`))).toBe(String(sql));
      // PGlite cannot open a folder of another minor version, so raising it needs a migration of its own.
      const { dependencies } = JSON.parse(read('../../../package.json'));
      expect(parseFloat(dependencies['@electric-sql/pglite'])).toBe(parseFloat(release.embeddedVersion));
    });

    test('gives the replies that it gave then, and its roads still make loops', async () => {
      expect(Object.keys(replies).length).toBeGreaterThan(20);
      for (const [route, reply] of Object.entries(replies))
        expect((await rider.get(route)).body, route).toMatchObject(upgraded(reply));
      const [start] = decodePolyline(
        Object.values(replies).find(({ routePolyline }) => routePolyline).routePolyline,
      );
      expect((await rider.post('/routes/loop', { ...start, distanceKm: 10 })).status).toBe(200);
    });

    test('opens on the phone, which then sends everything that it held', async () => {
      const device = createFakeDevice({ serverUrl: server.url, clock: createSimulatedClock(phone.now) });
      await device.storage.setMany(Object.fromEntries(phone.storage));
      await device.keychain.write(phone.keychain);
      for (const [name, bytes] of phone.files) await device.files.write(name, bytes.toString('base64'));
      const core = await startApp(device);
      onTestFinished(core.stop);
      expect(core.store.getState()).toMatchObject({
        session: { status: 'signedIn', user: { contact: replies['/me'].contact } },
        recording: { status: 'paused', distanceM: phone.pausedM },
        sos: { open: { id: phone.sosId } },
      });

      await expect.poll(() => core.store.getState().outbox).toEqual([]);
      const holds = async (route, fields) =>
        expect((await rider.get(route)).body.items).toContainEqual(expect.objectContaining(fields));
      await holds('/rides', { title: 'Unsent ride', distanceM: phone.savedM });
      await holds('/sos', { id: phone.sosId });
      await holds('/stories', { caption: 'Unsent Story' });
      expect((await rider.get('/me')).body.displayName).toBe('Unsent name');
    });
  },
);
