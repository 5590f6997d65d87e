import { prepared } from '../lib/preparedSql.js';

export const insertJob = (db, { kind, payload, runAt }) =>
  db.query('INSERT INTO jobs (kind, payload, run_at) VALUES ($1, $2::text::jsonb, $3)', [
    kind,
    JSON.stringify(payload),
    runAt,
  ]);

/** Takes the next due job by moving it to `leaseEnd`, when it comes due again if this server has died. */
export const leaseDueJob = (db, { kind, now, leaseEnd }) =>
  db.one(
    prepared(`WITH due AS (
       SELECT id FROM jobs WHERE kind = $1 AND run_at <= $2 ORDER BY run_at, id LIMIT 1 FOR UPDATE SKIP LOCKED
     )
     UPDATE jobs SET run_at = $3, attempt = attempt + 1 FROM due WHERE jobs.id = due.id
     RETURNING jobs.id, payload, attempt`),
    [kind, now, leaseEnd],
  );

export const countDueJobs = async (db, now) =>
  (await db.one('SELECT count(*) FROM jobs WHERE run_at <= $1', [now])).count;

export const postponeJob = (db, id, runAt) =>
  db.query('UPDATE jobs SET run_at = $2 WHERE id = $1', [id, runAt]);

export const deleteJob = (db, id) => db.query('DELETE FROM jobs WHERE id = $1', [id]);

/** True for the one server that gets this turn of a recurring job. */
export async function takeTurn(db, { kind, now, nextAt }) {
  const turn = await db.one(
    `INSERT INTO job_turns (kind, next_at) VALUES ($1, $3)
     ON CONFLICT (kind) DO UPDATE SET next_at = $3 WHERE job_turns.next_at <= $2 RETURNING kind`,
    [kind, now, nextAt],
  );
  return turn !== null;
}
