import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { contract } from '@cyclist-safety/shared/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { loadConfig } from '../../config/index.js';
import { openContext } from '../../context.js';
import { startJobRunner } from '../../jobs/runner.js';
import { lockRiderSos } from '../../repositories/sos.js';
import { enqueueJob } from '../../services/jobQueue.js';
import { createClient, newPhone, signIn } from '../support/client.js';
import { createStorage } from '../support/database.js';
import { startSmsGateway } from '../support/gateways.js';
import { startRelay } from '../support/relay.js';
import { MONAS, rideBody } from '../support/rideBody.js';
import { runServeCommand } from '../support/serveCommand.js';

// The embedded database belongs to one process.
describe.runIf(process.env.TEST_DATABASE_URL)(
  'two processes that started together on an empty database',
  () => {
    let storage, relay, gateway, servers, ctx;

    beforeAll(async () => {
      [storage, gateway] = [await createStorage(), await startSmsGateway()];
      relay = await startRelay(storage.env.DATABASE_URL);
      const env = { ...storage.env, DATABASE_URL: relay.url, SMPP_URL: gateway.url };
      servers = await Promise.all([runServeCommand(env), runServeCommand(env)]);
      ctx = await openContext(loadConfig({ ...storage.env, LOG_LEVEL: 'error' }));
    });

    afterAll(async () => {
      await Promise.all([ctx.close(), ...servers.map((server) => server.stop('SIGKILL'))]);
      [relay, gateway].forEach((each) => each.close());
      await storage.remove();
    });

    const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index % 2)));
    const raise = (client, id = randomUUID()) => client.post('/sos', { id, ...MONAS, trigger: 'button' });

    async function listenOnSecond(path, greeting) {
      const socket = new WebSocket(servers[1].url.replace('http', 'ws') + path);
      const line = { socket };
      onTestFinished(() => socket.terminate());
      socket.on('open', () => greeting && socket.send(JSON.stringify(greeting)));
      socket.on('message', (data) => (line.latest = JSON.parse(data)));
      await once(socket, 'message');
      return line;
    }

    /** A sharing rider, whose viewer and contact listen on the second server. `on` has a client for each. */
    async function startRider() {
      const [own, email] = [`${randomUUID()}@example.com`, `${randomUUID()}@example.com`];
      const [rider, contact] = [
        await signIn(servers[0], { email: own }),
        await signIn(servers[1], { email }),
      ];
      const phone = newPhone();
      await rider.put('/me/contact', { name: 'Ibu', phone, email });
      const path = `/live/${(await rider.post('/live', {})).body.slug}`;
      return {
        id: rider.id,
        path,
        on: servers.map(({ url }) => createClient(url, rider.accessToken)),
        viewer: await listenOnSecond(path),
        contact: await listenOnSecond('/push', { accessToken: contact.accessToken }),
        texts: () => gateway.received.filter(({ to }) => to === phone),
      };
    }

    test('take the same SOS and ride at once, and store and text each once', async () => {
      const rider = await startRider();
      const id = randomUUID();
      const replies = [
        ...(await times(6, (server) => raise(rider.on[server], id))),
        ...(await times(6, (server) => rider.on[server].post('/rides', rideBody({ id })))),
      ];
      expect(replies.map(({ body }) => body.id)).toEqual(Array(12).fill(id));
      await expect.poll(() => ctx.db.query('SELECT kind FROM jobs')).toEqual([]);
      expect(rider.texts()).toHaveLength(1);
      expect((await rider.on[1].get('/rides')).body.items).toHaveLength(1);
    });

    test('keep one rate limit between them', async () => {
      const rider = await startRider();
      const { count } = contract.rides.remove.rateLimit;
      const replies = await times(count + 4, (server) => rider.on[server].delete(`/rides/${randomUUID()}`));
      expect(replies.filter(({ status }) => status === 429)).toHaveLength(4);
    });

    test('pass a position and an SOS across while other calls, and a flood of SOS, are stuck', async () => {
      const [rider, flooder] = [await startRider(), await startRider()];
      const countStuck = async () =>
        (
          await ctx.db.query(
            "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'",
          )
        ).length;
      const stuck = await ctx.db.tx(async (db) => {
        await db.query('LOCK TABLE rides');
        await lockRiderSos(db, flooder.id);
        const calls = [
          times(60, (server) => flooder.on[server].get('/rides')),
          times(30, (server) => raise(flooder.on[server])),
        ];
        await expect.poll(countStuck).toBe(2 * 14);

        await rider.on[0].put(rider.path, MONAS);
        const { id } = (await raise(rider.on[0])).body;
        await expect.poll(() => rider.contact.latest.alerts).toMatchObject([{ id }]);
        await expect.poll(() => rider.viewer.latest).toMatchObject({ lastLng: MONAS.lng, sos: MONAS });
        await expect.poll(rider.texts).toHaveLength(1);
        return calls;
      });
      expect((await Promise.all(stuck)).flat().filter(({ status }) => status !== 200)).toEqual([]);
    });

    test('answer 503 and drop their sockets while the database is away, and recover by themselves', async () => {
      const rider = await startRider();
      const dropped = once(rider.viewer.socket, 'close');
      relay.cut();
      const [client] = rider.on;
      for (const reply of await Promise.all([
        raise(client),
        client.put(rider.path, MONAS),
        client.get('/health'),
      ]))
        expect([reply.status, reply.body.code, reply.headers.get('retry-after')]).toEqual([
          503,
          'unavailable',
          '2',
        ]);
      await dropped;

      const mendedAt = new Date();
      relay.mend();
      const listeners = () =>
        ctx.db.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle' AND backend_start > $1",
          [mendedAt],
        );
      await expect.poll(listeners).toHaveLength(2);
      expect((await rider.on[1].get('/health')).status).toBe(200);
      const viewer = await listenOnSecond(rider.path);
      await raise(client);
      await expect.poll(() => viewer.latest.sos).toMatchObject(MONAS);
      await expect.poll(rider.texts).toHaveLength(1);
    });

    test('leave a slow job to the runner that has it, which keeps renewing its lease', async () => {
      let finish;
      const runner = startJobRunner(ctx, [
        { kind: 'slow', run: () => new Promise((resolve) => (finish = resolve)) },
      ]);
      await enqueueJob(ctx, 'slow', {});
      await expect.poll(() => finish).toBeDefined();
      const leaseEnd = async () =>
        Date.parse((await ctx.db.one("SELECT run_at FROM jobs WHERE kind = 'slow'")).runAt);
      const firstEnd = await leaseEnd();
      await expect.poll(leaseEnd).toBeGreaterThan(firstEnd);
      expect(Date.now()).toBeLessThan(firstEnd);
      finish();
      await runner.stop();
    });
  },
);
