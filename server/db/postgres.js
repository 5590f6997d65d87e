import pg from 'pg';
import { OperatorError } from '../lib/errors.js';
import { preparedName } from '../lib/preparedSql.js';
import { keepListening } from './listener.js';
import { watchForOutage } from './outage.js';
import { PARSERS, createHandle } from './rows.js';

const ORDINARY = { size: 14, patienceMs: 60_000 };
const URGENT = { size: 6, patienceMs: 10_000 };
const KEPT_OPEN = 2;
const CONNECT_TIMEOUT_MS = 10_000;
const PROBE_AFTER_MS = 10_000;

const types = { getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format) };

function openPool(settings, { size, patienceMs }, outage) {
  const pool = new pg.Pool({
    ...settings,
    min: KEPT_OPEN,
    max: size,
    // Each side gives up on the other, so a vanished server frees its locks and a vanished database our calls.
    query_timeout: patienceMs,
    statement_timeout: patienceMs,
    idle_in_transaction_session_timeout: patienceMs,
    // PostgreSQL's JIT spends over 100 ms on compiling route checks that then run in 3.
    options: '-c jit=off',
  });
  // An error event with no listener ends the process.
  pool.on('error', outage.note);
  pool.on('connect', (client) => client.on('error', outage.note));

  const runOn = (target) => (text, values) =>
    target.query({ name: preparedName(text), text, values, rowMode: 'array' }).catch(outage.rethrow);

  async function tx(work) {
    const client = await pool.connect().catch(outage.rethrow);
    const run = runOn(client);
    let damage;
    try {
      await run('BEGIN');
      const result = await work(createHandle(run));
      await run('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((failure) => (damage = failure));
      throw error;
    } finally {
      client.release(damage);
    }
  }

  return { handle: createHandle(runOn(pool), tx), close: () => pool.end() };
}

async function refuseNarrowEncoding(client) {
  const [{ server_encoding: encoding }] = (await client.query('SHOW server_encoding')).rows;
  // SQL_ASCII, which `initdb` chooses on a machine with no locale, stores UTF-8 unchanged.
  if (!['UTF8', 'SQL_ASCII'].includes(encoding)) {
    throw new OperatorError(`The database in DATABASE_URL is encoded as ${encoding}: create it as UTF8`);
  }
}

/** A PostgreSQL server. Connections that it drops are replaced, the listening one too. */
export async function openPostgres(connectionString, log) {
  const outage = watchForOutage(log);
  const settings = {
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER_MS,
  };

  /** Lends a connection of its own, on which a statement may take any time. */
  async function withClient(work) {
    const client = new pg.Client(settings).on('error', outage.note);
    await client.connect().catch((error) => {
      throw new OperatorError(`Cannot reach the database in DATABASE_URL: ${error.message || error.code}`);
    });
    return work(client).finally(() => client.end());
  }

  await withClient(refuseNarrowEncoding);
  const [ordinary, urgent] = [ORDINARY, URGENT].map((limits) => openPool(settings, limits, outage));
  const closers = [ordinary.close, urgent.close];

  return {
    ...ordinary.handle,
    urgent: urgent.handle,
    withClient,
    async listen(channel, listeners) {
      const impatient = { ...settings, query_timeout: URGENT.patienceMs };
      closers.push(await keepListening(impatient, channel, { ...listeners, onError: outage.note }));
    },
    close: () => Promise.all(closers.map((close) => close())),
  };
}
