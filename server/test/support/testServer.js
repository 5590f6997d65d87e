import { loadConfig } from '../../config/index.js';
import { createClock } from '../../lib/clock.js';
import { startServer } from '../../server.js';
import { createClient, readMessages, signIn } from './client.js';
import { createStorage } from './database.js';

const ADMIN_EMAIL = 'admin@example.com';

/** The real server on an empty database and a free port, with a clock that tests can move. */
export async function startTestServer(env = {}, overrides = {}) {
  const storage = await createStorage();
  let clockOffsetMs = 0;
  const clock = createClock(() => Date.now() + clockOffsetMs);
  const start = (PORT) =>
    startServer(
      loadConfig({ PORT, LOG_LEVEL: 'error', ADMIN_ACCOUNTS: ADMIN_EMAIL, ...storage.env, ...env }),
      {
        clock,
        print() {},
        ...overrides,
      },
    );

  let running = await start('0');
  const { url } = running;
  const dataDir = storage.env.DATA_DIR;

  return {
    url,
    dataDir,
    metricsUrl: running.metricsUrl,
    clock,
    get ctx() {
      return running.ctx;
    },
    guest: createClient(url),
    signIn: (profile) => signIn({ url, dataDir }, profile),
    signInAdmin: () => signIn({ url, dataDir }, { email: ADMIN_EMAIL, displayName: 'Admin' }),
    /** The same rider with fresh tokens: access tokens last an hour of the server's clock. */
    async renew(rider) {
      const { body: tokens } = await createClient(url).post('/auth/refresh', {
        refreshToken: rider.refreshToken,
      });
      return Object.assign(rider, createClient(url, tokens.accessToken), tokens);
    },
    messages: (to) => readMessages(dataDir, to),
    advanceClock(ms) {
      clockOffsetMs += ms;
    },
    runJobs: () => running.jobs.runDue(),
    async restart() {
      await running.close();
      running = await start(new URL(url).port);
    },
    async close() {
      await running.close();
      await storage.remove();
    },
  };
}
