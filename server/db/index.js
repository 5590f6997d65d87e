import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { openEmbedded, openInMemory } from './embedded.js';
import { openPostgres } from './postgres.js';

const migrate = (db, log) =>
  db.withClient((dbClient) =>
    runner({
      dbClient,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      migrationsTable: 'schema_migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    }),
  );

function connect({ isInMemory, databaseUrl, dataDir }, log) {
  if (isInMemory) return openInMemory();
  return databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(dataDir);
}

/**
 * The database as `query(sql, params)`, `one(sql, params)` and `tx(work)`, whichever driver is behind it.
 * Rows have camelCase keys. Pass JSON as `JSON.stringify(value)` to a parameter cast `$1::text::jsonb`.
 */
export async function openDatabase(config, log) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const db = await connect(config, log);
  try {
    if (config.migrateOnStart) await migrate(db, log);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
