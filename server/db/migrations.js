import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { OperatorError } from '../lib/errors.js';

const FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
const TABLE = 'schema_migrations';

export const migrate = (db, log) =>
  db.withClient((dbClient) =>
    runner({
      dbClient,
      dir: FOLDER,
      migrationsTable: TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    }).catch((error) => {
      throw new OperatorError(`Cannot migrate the database: ${error.message.split('\n')[0]}`);
    }),
  );

export async function refusePendingMigrations(db) {
  const { hasTable } = await db.one('SELECT to_regclass($1) IS NOT NULL AS has_table', [TABLE]);
  const applied = hasTable ? await db.query(`SELECT name FROM ${TABLE}`) : [];
  const pending = (await readdir(FOLDER)).find(
    (file) => file.endsWith('.sql') && !applied.some(({ name }) => `${name}.sql` === file),
  );
  if (pending) {
    throw new OperatorError(`The database lacks ${pending}: start one server with MIGRATE_ON_START=true`);
  }
}
