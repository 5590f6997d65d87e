import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { allEndpoints, contract } from '@cyclist-safety/shared/contract';
import { errorBody } from '@cyclist-safety/shared/schemas/common';
import { expect, test } from 'vitest';
import { mutationRandom } from '../../../packages/shared/test/mutations.js';
import { countDueJobs } from '../../repositories/jobs.js';
import { fillWithSamples } from '../../standin/sample/index.js';
import { codeIn } from '../support/client.js';
import { dumpTables, saveTables } from '../support/tables.js';
import { useTestServer } from '../support/useTestServer.js';
import { listPathsIn, mutationsOf, replaceAt } from './mutations.js';
import { readEverything, send } from './send.js';
import { validCalls } from './validCalls.js';

const server = await useTestServer();
const sample = await fillWithSamples(server);
const { rider, records } = sample;
const stranger = await server.signIn({ regionCode: rider.user.regionCode });
// An SOS that has ended ignores changes, and would hide what they can do.
records.ownSos = await rider.must.post('/sos', { trigger: 'button' });

const calls = validCalls(sample);
const signIn = calls['auth.verifyCode'].body;
await server.guest.post('/auth/otp/request', signIn);
signIn.code = codeIn(server.messages(signIn.email)[0].text);

await server.runJobs();
// A sweep would erase photos, which putting the tables back cannot undo.
await server.ctx.db.query("UPDATE job_turns SET next_at = 'infinity'");
const restoreTables = await saveTables(server.ctx.db);

async function restore() {
  // A notice that is being sent would write to the tables as they are put back.
  if (await countDueJobs(server.ctx.db, server.clock.iso(HOUR_MS))) await server.runJobs();
  await restoreTables();
}

const SECRETS = [
  rider.user.email,
  rider.user.privacyKey,
  sample.friend.user.phone,
  ...['name', 'phone', 'email'].map((field) => records.contact[field]),
  ...[records.lastRide, records.pendingEvent, records.rejectedEvent].flatMap(({ id, title }) => [id, title]),
  ...[records.pendingHazard, records.rejectedHazard, records.ownReport].flatMap(({ id, note }) => [id, note]),
  records.privateRoute.name,
  records.sharedRoute.shareSlug,
  records.liveShare.slug,
  records.ownSos.id,
  records.ownStory.caption,
];
const secretsIn = ({ text }) => SECRETS.filter((secret) => text.includes(secret));
const isSuccess = ({ status }) => status >= 200 && status < 300;

/** Makes a call, and undoes whatever it has changed. */
async function attempt(endpoint, changes) {
  const reply = await send(server, endpoint, { ...calls[endpoint.id], ...changes });
  if (endpoint.method !== 'GET' && isSuccess(reply)) await restore();
  return reply;
}

async function withCursor(endpoint) {
  const call = calls[endpoint.id];
  if (!endpoint.query?.shape.cursor) return call;
  const query = { ...call.query, limit: 1 };
  const { nextCursor: cursor } = JSON.parse((await attempt(endpoint, { query })).text);
  expect(cursor, 'the samples fill two pages').toBeTruthy();
  return { ...call, query: { ...query, cursor } };
}

test('every endpoint has a valid call', () => {
  expect(Object.keys(calls)).toEqual(allEndpoints.map(({ id }) => id));
});

test('a normal server has neither the fault switch nor the easy code of the stand-in', async () => {
  expect((await server.guest.put('/standin/fault/fail')).status).toBe(404);
  expect((await attempt(contract.auth.verifyCode, { body: { ...signIn, code: '123456' } })).status).toBe(401);
});

test('only these endpoints serve the signed out, and every one under /admin needs that role', () => {
  const idsWith = (access) => allEndpoints.filter((each) => each.access === access).map(({ id }) => id);
  expect(idsWith('public').filter((id) => !/^(auth|system)\./.test(id))).toEqual([
    'events.invitation',
    'live.view',
    'routes.view',
  ]);
  expect(idsWith('optional')).toEqual(['media.download']);
  expect(idsWith('admin')).toEqual(
    allEndpoints.filter(({ path }) => path.startsWith('/admin/')).map(({ id }) => id),
  );
});

test.each(allEndpoints)(
  '$id serves its caller, and tells the signed out and a stranger nothing private',
  async (endpoint) => {
    const call = calls[endpoint.id];
    const own = await attempt(endpoint);
    expect(own).toSatisfy(isSuccess);
    expect(own.text, 'the samples leave no list empty').not.toContain('"items":[]');

    const [guest, wrongToken, other] = [
      await attempt(endpoint, { as: null }),
      await attempt(endpoint, { as: { accessToken: call.as.refreshToken } }),
      await attempt(endpoint, { as: stranger }),
    ];
    const signedOut = endpoint.access === 'public' ? own.status : 401;
    expect([guest.status, wrongToken.status, other.status]).toEqual([
      signedOut,
      signedOut,
      call.stranger ?? own.status,
    ]);
    expect([guest, wrongToken, other].flatMap(secretsIn)).toEqual([]);
  },
);

const takingInput = allEndpoints.filter(({ params, query, body, form }) => params || query || body || form);

test.each(takingInput)('$id answers bad input with no 5xx, then or later', async (endpoint) => {
  const valid = await withCursor(endpoint);
  const failures = [];
  for (const { call: spoilt, label } of mutationsOf(valid, mutationRandom())) {
    let reply = await send(server, endpoint, spoilt);
    if (reply.status === 429) reply = await restore().then(() => send(server, endpoint, spoilt));
    const isClear = isSuccess(reply) || errorBody.safeParse(JSON.parse(reply.text)).success;
    if (reply.status >= 500 || reply.status === 429 || !isClear)
      failures.push(`${reply.status} for ${label}`);

    if (!isSuccess(reply) || endpoint.method === 'GET') continue;
    for (const read of await readEverything(server, calls, { domain: endpoint.domain })) {
      if (read.status >= 500) failures.push(`${read.status} from ${read.endpoint.id} after ${label}`);
    }
    await restore();
  }
  expect(failures).toEqual([]);
});

const takingLists = allEndpoints.filter(({ id }) => listPathsIn(calls[id]?.body).length > 0);

test.each(takingLists)('$id refuses a flooded list without examining each item', (endpoint) => {
  const call = calls[endpoint.id];
  for (const path of listPathsIn(call.body)) {
    const { error } = endpoint.body.safeParse(replaceAt(call.body, path, Array(50_000).fill(false)));
    expect.soft(error.issues.length, path.join('.')).toBeLessThan(10);
  }
});

test("a stranger cannot claim, and so read, a rider's record by giving its id to a create", async () => {
  const taken = {
    'events.request': records.pendingEvent,
    'hazards.report': records.pendingHazard,
    'live.start': records.liveShare,
    'modules.answer': records.quizResults[0],
    'reports.create': records.ownReport,
    'rides.create': records.lastRide,
    'routes.create': records.privateRoute,
    'sos.create': records.ownSos,
    'stories.create': records.ownStory,
  };
  for (const endpoint of allEndpoints.filter(({ id }) => calls[id].body?.id)) {
    const reply = await attempt(endpoint, {
      as: stranger,
      body: { ...calls[endpoint.id].body, id: taken[endpoint.id].id },
    });
    expect.soft([reply.status, secretsIn(reply)], endpoint.id).toEqual([409, []]);
  }
});

test('a null id, and a null address beside the other one, count as left out', async () => {
  const creates = allEndpoints.filter(({ id }) => calls[id].body?.id).map((endpoint) => [endpoint, 'id']);
  const signIns = [
    [contract.auth.requestCode, 'email'],
    [contract.auth.verifyCode, 'phone'],
  ];
  for (const [endpoint, field] of [...creates, ...signIns]) {
    const reply = await attempt(endpoint, { body: { ...calls[endpoint.id].body, [field]: null } });
    expect.soft(reply, endpoint.id).toSatisfy(isSuccess);
  }
});

test("a stranger's writes, all made in turn, change no row of the rider's", async () => {
  const ridersRows = async () =>
    Object.values(await dumpTables(server.ctx.db))
      .flat()
      .filter((row) => row.includes(rider.id));
  await restore();
  const before = await ridersRows();
  const writes = allEndpoints.filter(({ method, domain }) => method !== 'GET' && domain !== 'deletion');
  for (const endpoint of [...writes, contract.deletion.request]) {
    await send(server, endpoint, { ...calls[endpoint.id], as: stranger });
  }
  expect(await ridersRows()).toEqual(before);
});
