import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openEmbedded } from '../../db/embedded.js';

const TEMPLATE_DIR = fileURLToPath(new URL('../../../.cache/empty-database', import.meta.url));

/** Vitest's global set-up. Initialising the embedded database takes seconds, so tests copy an empty one. */
export async function setup() {
  if (process.env.TEST_DATABASE_URL || existsSync(path.join(TEMPLATE_DIR, 'database'))) return;
  await mkdir(TEMPLATE_DIR, { recursive: true });
  await (await openEmbedded(TEMPLATE_DIR)).close();
}

export async function askDatabase(serverUrl, sql) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

/** Settings for an empty database and data folder: on PostgreSQL if there is a URL, else embedded. */
export async function createStorage(serverUrl = process.env.TEST_DATABASE_URL, databaseOptions = '') {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'cyclist-safety-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!serverUrl) {
    if (existsSync(TEMPLATE_DIR)) await cp(TEMPLATE_DIR, DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, remove: removeFolder };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await askDatabase(serverUrl, `CREATE DATABASE ${name} ${databaseOptions}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(name, serverUrl).href },
    remove: () => Promise.all([removeFolder(), askDatabase(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`)]),
  };
}
