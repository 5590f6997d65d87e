import { urgently } from '../lib/context.js';
import { logFailure } from '../lib/log.js';
import { deleteJob, leaseDueJob, postponeJob, takeTurn } from '../repositories/jobs.js';
import { JOB_ADDED } from '../services/jobQueue.js';

const POLL_MS = 1000;
const LEASE_MS = 10_000;
const RENEW_EVERY_MS = 3000;
const LONGEST_RETRY_MS = 10_000;

const retryDelayMs = (attempt) => Math.min(LONGEST_RETRY_MS, 1000 * 2 ** attempt);

// The lease is short, so that a dead server's alert is soon taken over, and renewed, so that a slow one is not.
async function runLeased(ctx, { kind, run }, { id, payload, attempt }) {
  const { db, clock, log } = ctx;
  const postpone = (ms) => postponeJob(db, id, clock.iso(ms));
  const renewal = setInterval(
    () => postpone(LEASE_MS).catch((err) => logFailure(log, { err, kind }, 'A lease could not be renewed')),
    RENEW_EVERY_MS,
  );
  try {
    await run(ctx, payload, attempt);
    await deleteJob(db, id);
  } catch (err) {
    log.warn({ err, kind, attempt }, 'A job failed and will be retried');
    await postpone(retryDelayMs(attempt));
  } finally {
    clearInterval(renewal);
  }
}

/**
 * Runs background work. A kind is `{kind, run(ctx, payload, attempt), concurrency?, isUrgent?}` for queued
 * jobs, which are retried until `run` stops throwing, or `{kind, everyMs, run(ctx)}` for recurring ones.
 * Each kind has its own slots, so a long sweep never holds back a notice.
 */
export function startJobRunner(ctx, kinds) {
  const { db, clock, log } = ctx;
  const slots = new Map(kinds.map((definition) => [definition, new Set()]));
  let isStopped = false;

  async function runRecurring({ kind, everyMs, run }) {
    if (await takeTurn(db, { kind, now: clock.iso(), nextAt: clock.iso(everyMs) })) await run(ctx);
  }

  async function runQueued(definition) {
    const { kind, isUrgent } = definition;
    const own = isUrgent ? urgently(ctx) : ctx;
    while (!isStopped) {
      const job = await leaseDueJob(own.db, { kind, now: clock.iso(), leaseEnd: clock.iso(LEASE_MS) });
      if (!job) return;
      wake(definition);
      await runLeased(own, definition, job);
    }
  }

  function wake(definition) {
    const busy = slots.get(definition);
    if (isStopped || busy.size >= (definition.concurrency ?? 1)) return;
    const work = (definition.everyMs ? runRecurring(definition) : runQueued(definition))
      .catch((err) => logFailure(log, { err, kind: definition.kind }, 'Background work failed'))
      .finally(() => busy.delete(work));
    busy.add(work);
  }

  async function untilIdle() {
    const running = () => [...slots.values()].flatMap((busy) => [...busy]);
    while (running().length) await Promise.all(running());
  }

  const poll = setInterval(() => kinds.forEach(wake), POLL_MS);
  const unsubscribe = ctx.bus.subscribe(JOB_ADDED, (added) =>
    kinds.filter(({ kind }) => kind === added).forEach(wake),
  );

  return {
    /** Resolves when everything that is due has run. */
    async runDue() {
      await untilIdle();
      kinds.forEach(wake);
      await untilIdle();
    },
    async stop() {
      isStopped = true;
      clearInterval(poll);
      unsubscribe();
      await untilIdle();
    },
  };
}
