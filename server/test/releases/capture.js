// Run at each release, and commit the file that it writes: what this release stores on a server and a phone.
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { serialize } from 'node:v8';
import { gzipSync } from 'node:zlib';
import { allEndpoints } from '@cyclist-safety/shared/contract';
import { createFakeDevice } from '../../../mobile/test/fakeDevice.js';
import { createSimulatedClock } from '../../../mobile/test/fakes/simulatedClock.js';
import { playFixes } from '../../../mobile/test/playRide.js';
import { startApp } from '../../../mobile/test/startApp.js';
import { fillWithSamples } from '../../standin/sample/index.js';
import { codeIn } from '../support/client.js';
import { drawPhoto } from '../support/photos.js';
import { startFrozenServer } from './frozenServer.js';

const server = await startFrozenServer(Date.now(), { DATABASE_URL: '' });
const { db } = server.ctx;
const { rider } = await fillWithSamples(server);

/** A phone with no signal that holds a saved ride, a Story, a new name, an open SOS and a paused ride. */
async function usePhone() {
  const device = createFakeDevice({ serverUrl: server.url, clock: createSimulatedClock(server.clock.now()) });
  const core = await startApp(device);
  const { email } = rider.user;
  await server.guest.post('/auth/otp/request', { email });
  await core.session.signIn({ email, code: codeIn(server.messages(email).at(-1).text) });
  device.network.set(false);
  const { recorder, sos, stories, uploads, account } = core.session.rider;

  async function ride(seconds) {
    await recorder.begin();
    const start = device.clock.now();
    await playFixes(
      device,
      Array.from({ length: seconds }, (_, i) => ({
        t: start + i * 1000,
        lat: -6.2 + i / 20_000,
        lng: 106.8,
        accuracyM: 5,
      })),
    );
  }
  await ride(240);
  await recorder.finish();
  const savedM = core.store.getState().recording.distanceM;
  await recorder.save({ title: 'Unsent ride' });
  const photo = await drawPhoto().jpeg().toBuffer();
  await stories.post({
    caption: 'Unsent Story',
    photoId: await uploads.keepDrawing(photo.toString('base64')),
  });
  await account.change({ displayName: 'Unsent name' });
  await ride(120);
  await sos.raise('button');
  await recorder.pause();
  await device.clock.advance(5000);
  const state = core.store.getState();
  const stored = {
    storage: new Map(device.storage.values),
    files: new Map(device.files.contents),
    keychain: await device.keychain.read(),
  };
  await core.stop();
  return {
    ...stored,
    now: device.clock.now(),
    savedM,
    pausedM: state.recording.distanceM,
    sosId: state.sos.open.id,
  };
}

async function readReplies() {
  const replies = {};
  const lists = allEndpoints.filter(
    ({ method, params, access }) => method === 'GET' && !params && access === 'rider',
  );
  const routes = [...lists.map((endpoint) => endpoint.path), `/users/${rider.id}`];
  for (const route of routes) {
    const { status, body } = await rider.get(route);
    if (status !== 200) continue;
    replies[route] = body;
    for (const { id, mediaKey } of body.items?.slice(0, 2) ?? [])
      routes.push(mediaKey ? `/media/${mediaKey}?size=thumb` : `${route}/${id}`);
  }
  return replies;
}

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => !name.startsWith('database') && statSync(path.join(folder, name)).isFile())
    .sort()
    .map((name) => [name, readFileSync(path.join(folder, name))]);

const phone = await usePhone();
server.advanceClock(phone.now - server.clock.now());
const replies = await readReplies();
const tables = {};
for (const { tablename } of await db.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")) {
  tables[tablename] = (await db.one(`SELECT json_agg(each)::text AS rows FROM ${tablename} AS each`)).rows;
}

const { version, dependencies } = JSON.parse(readFileSync('package.json'));
const release = {
  phone,
  replies,
  tables,
  accessToken: rider.accessToken,
  sequences: await db.query('SELECT sequencename, last_value FROM pg_sequences WHERE last_value IS NOT NULL'),
  migrations: filesIn('server/migrations'),
  files: filesIn(server.dataDir),
  embeddedVersion: dependencies['@electric-sql/pglite'],
};
writeFileSync(new URL(`${version}.gz`, import.meta.url), gzipSync(serialize(release)));
await server.close();
