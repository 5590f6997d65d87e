import { deleteJob, leaseDueJobs, postponeJob, takeTurn } from '../repositories/jobs.js';
import { JOB_ADDED } from '../services/jobQueue.js';

const POLL_MS = 1000;
const LEASE_MS = 45_000;
const LONGEST_RETRY_MS = 30_000;

const retryDelayMs = (attempt) => Math.min(LONGEST_RETRY_MS, 1000 * 2 ** attempt);

/**
 * Runs background work. A kind is `{kind, run(ctx, payload, attempt), concurrency?}` for queued jobs, which
 * are retried until `run` stops throwing, or `{kind, everyMs, run(ctx)}` for recurring ones.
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
    const { kind, run } = definition;
    while (!isStopped) {
      const [job] = await leaseDueJobs(db, {
        kind,
        now: clock.iso(),
        leaseEnd: clock.iso(LEASE_MS),
        limit: 1,
      });
      if (!job) return;
      wake(definition);
      try {
        await run(ctx, job.payload, job.attempt);
        await deleteJob(db, job.id);
      } catch (err) {
        log.warn({ err, kind, attempt: job.attempt }, 'A job failed and will be retried');
        await postponeJob(db, job.id, clock.iso(retryDelayMs(job.attempt)));
      }
    }
  }

  function wake(definition) {
    const busy = slots.get(definition);
    if (isStopped || busy.size >= (definition.concurrency ?? 1)) return;
    const work = (definition.everyMs ? runRecurring(definition) : runQueued(definition))
      .catch((err) => log.error({ err, kind: definition.kind }, 'Background work failed'))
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
