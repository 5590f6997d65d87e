import pg from 'pg';
import { OperatorError } from '../lib/errors.js';
import { PARSERS, createHandle } from './rows.js';

const POOL_SIZE = 20;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_AFTER_MS = 500;

const types = { getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format) };
const runOn = (target) => (text, values) => target.query({ text, values, rowMode: 'array' });

/** A PostgreSQL server. Connections that it drops are replaced, the listening one too. */
export async function openPostgres(connectionString, log) {
  const settings = { connectionString, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  // PostgreSQL's JIT spends over 100 ms on compiling route checks that then run in 3.
  const pool = new pg.Pool({ ...settings, max: POOL_SIZE, options: '-c jit=off' });
  const reportLoss = (err) => log.warn({ err }, 'A database connection was lost');
  // The pool repeats an idle connection's error, and an error event with no listener ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', reportLoss));
  await pool.query('SELECT 1').catch((error) => {
    throw new OperatorError(`Cannot reach the database in DATABASE_URL: ${error.message || error.code}`);
  });

  async function withClient(work) {
    const client = await pool.connect();
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  const tx = (work) =>
    withClient(async (client) => {
      await client.query('BEGIN');
      try {
        const result = await work(createHandle(runOn(client)));
        await client.query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK').catch(reportLoss);
        throw error;
      }
    });

  let listener;
  let isClosed = false;

  async function listen(channel, { onPayload, onGap }) {
    listener = new pg.Client(settings);
    listener.on('error', reportLoss);
    listener.on('notification', ({ payload }) => onPayload(payload));
    listener.once('end', () => {
      const again = () => isClosed || listen(channel, { onPayload, onGap }).then(onGap, reportLoss);
      setTimeout(again, RELISTEN_AFTER_MS).unref();
    });
    await listener.connect();
    await listener.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
  }

  return {
    ...createHandle(runOn(pool), tx),
    withClient,
    listen,
    async close() {
      isClosed = true;
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}
