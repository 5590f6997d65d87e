import { access, constants, mkdir } from 'node:fs/promises';
import { OperatorError } from '../lib/errors.js';
import { openEmbedded, openInMemory } from './embedded.js';
import { migrate } from './migrations.js';
import { openPostgres } from './postgres.js';

async function prepareDataDir(dataDir) {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`Cannot write to DATA_DIR: ${error.message}`);
  }
}

function connect({ isInMemory, databaseUrl, dataDir }, log) {
  if (isInMemory) return openInMemory();
  return databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(dataDir);
}

/**
 * The database as `query(sql, params)`, `one(sql, params)` and `tx(work)`, whichever driver is behind it.
 * Rows have camelCase keys. Pass JSON as `JSON.stringify(value)` to a parameter cast `$1::text::jsonb`.
 */
export async function openDatabase(config, log) {
  await prepareDataDir(config.dataDir);
  const db = await connect(config, log);
  try {
    if (config.migrateOnStart) await migrate(db, log);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
