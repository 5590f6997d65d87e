import { createSecretKey } from 'node:crypto';
import { openBus } from './db/bus.js';
import { openDatabase } from './db/index.js';
import { refusePendingMigrations } from './db/migrations.js';
import { createClock } from './lib/clock.js';
import { createLog } from './lib/log.js';
import { createMessenger } from './messaging/messenger.js';
import { lastingSecret } from './repositories/secrets.js';

/** Everything that services need, which each takes as its first argument. */
export async function openContext(
  config,
  { clock = createClock(), log = createLog(config.logLevel), print } = {},
) {
  const db = await openDatabase(config, log);
  await refusePendingMigrations(db).catch(async (error) => {
    await db.close();
    throw error;
  });
  const messenger = createMessenger(config, print);
  const cleanUps = [() => db.close(), () => messenger.close()];
  const ctx = {
    config,
    clock,
    log,
    db,
    messenger,
    bus: await openBus(db, log),
    secretKey: createSecretKey(config.tokenSecret ?? (await lastingSecret(db, 'tokens')), 'utf8'),
    onClose: (cleanUp) => cleanUps.push(cleanUp),
    async close() {
      while (cleanUps.length) await cleanUps.pop()();
    },
  };
  ctx.root = ctx;
  return ctx;
}
