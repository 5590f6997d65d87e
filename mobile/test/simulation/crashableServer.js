import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { createApp } from '../../../server/app.js';
import { loadConfig } from '../../../server/config/index.js';
import { openContext } from '../../../server/context.js';
import { startJobRunner } from '../../../server/jobs/runner.js';
import { sosJobs } from '../../../server/jobs/sos.js';
import { createClock } from '../../../server/lib/clock.js';
import { upsertContact } from '../../../server/repositories/contacts.js';
import { findOrCreateUser } from '../../../server/repositories/users.js';
import { openSession } from '../../../server/services/sessions.js';
import { createStorage } from '../../../server/test/support/database.js';

const TEXT_JOBS = sosJobs
  .filter(({ kind }) => kind.endsWith('sms'))
  .map((job) => ({ ...job, concurrency: 1 }));

/** The database as a server sees it that may die before or after any statement or commit. */
function mortal(db, passStep) {
  const around =
    (run) =>
    async (...input) => {
      passStep();
      const result = await run(...input);
      passStep();
      return result;
    };
  return {
    query: around(db.query),
    one: around(db.one),
    tx: around((work) => db.tx((inner) => work(mortal(inner, passStep)))),
  };
}

/** The real API and notice queue over one database that stays open while they crash and restart. */
export async function openCrashableServer() {
  const storage = await createStorage();
  let [time, aheadMs] = [Date.UTC(2027, 0, 1), 0];
  const config = loadConfig({ ...storage.env, LOG_LEVEL: 'silent', PUBLIC_URL: 'http://127.0.0.1' });
  const lasting = await openContext(config, { clock: createClock(() => time + aheadMs) });
  const cleanUps = [];
  let [ctx, app, riderCount, stepsToLive] = [null, null, 0, Infinity];

  function passStep() {
    if (--stepsToLive < 0) throw new Error('The server has died');
  }

  async function send({ text }) {
    if (server.isGatewayDown) throw new Error('The gateway is down');
    server.texts.push(text);
  }

  async function boot() {
    while (cleanUps.length) await cleanUps.pop()();
    stepsToLive = Infinity;
    ctx = {
      ...lasting,
      db: { ...lasting.db, ...mortal(lasting.db, passStep) },
      messenger: { channels: { sms: 'live', email: 'off' }, send },
      // Jobs run only when the schedule says so.
      bus: { subscribe: () => () => {} },
      onClose: (cleanUp) => cleanUps.push(cleanUp),
    };
    ctx.root = ctx;
    ctx.db.urgent = ctx.db;
    app = createApp(ctx, []);
  }

  async function hasCrashed() {
    if (stepsToLive >= 0) return false;
    server.crashes++;
    await boot();
    return true;
  }

  await boot();
  const listener = createServer({ keepAliveTimeout: 0 }, (req, res) => app(req, res)).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const origin = `http://127.0.0.1:${listener.address().port}`;

  const server = {
    db: lasting.db,
    now: () => time,
    pass: (ms) => void (time += ms),
    expireTokens: () => void (aheadMs += 2 * HOUR_MS),
    crashAfter: (steps) => void (stepsToLive = steps),

    /** Begins a schedule with a new rider, who has a contact and a session. */
    async admitRider() {
      [time, aheadMs] = [time + aheadMs, 0];
      Object.assign(server, { texts: [], crashes: 0, crashesWhileTexting: 0, isGatewayDown: false });
      const email = `rider${++riderCount}@example.com`;
      const { id } = await findOrCreateUser(lasting.db, { email, language: 'en', now: lasting.clock.iso() });
      const contact = await upsertContact(lasting.db, id, { name: 'Ibu', phone: '+6281234500002' });
      return {
        user: { id, email, displayName: null, regionCode: null, contact },
        tokens: await openSession(lasting, id),
      };
    },

    /** Resolves to the reply in the form that axios gives it, or to null if the server died first. */
    async answer({ method, url, data, headers }) {
      const [reply] = await once(
        request(origin + url, { method, headers }).end(JSON.stringify(data)),
        'response',
      );
      const body = await readText(reply);
      return (await hasCrashed())
        ? null
        : { status: reply.statusCode, data: body && JSON.parse(body), headers: {} };
    },

    async runJobs() {
      for (const job of TEXT_JOBS) {
        const textsBefore = server.texts.length;
        const runner = startJobRunner(ctx, [job]);
        await runner.runDue();
        await runner.stop();
        if ((await hasCrashed()) && server.texts.length > textsBefore) server.crashesWhileTexting++;
      }
    },

    async close() {
      listener.close().closeAllConnections();
      await Promise.all(cleanUps.map((cleanUp) => cleanUp()));
      await lasting.close();
      await storage.remove();
    },
  };
  return server;
}
