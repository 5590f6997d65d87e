import { publish } from '../db/bus.js';
import { insertJob } from '../repositories/jobs.js';

export const JOB_ADDED = 'job';

/** Queues work for any server. Call it in the transaction that causes the work, so neither exists alone. */
export async function enqueueJob(ctx, kind, payload, runAt = ctx.clock.iso()) {
  await insertJob(ctx.db, { kind, payload, runAt });
  await publish(ctx.db, JOB_ADDED, kind);
}
