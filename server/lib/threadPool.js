import os from 'node:os';
import { parentPort, Worker } from 'node:worker_threads';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';

// Two cores are left to the server and its database.
const MAX_WORKERS = Math.max(1, Math.min(4, os.availableParallelism() - 2));

/** Threads that run `file`, which calls `serveTasks`. Each starts when it is first needed. */
export function createThreadPool(file, workerData, size = MAX_WORKERS) {
  const running = new Map();
  const idle = new Set();
  const [urgent, ordinary] = [[], []];
  const unfinished = new Set();

  function startWorker() {
    const worker = new Worker(file, { workerData, execArgv: [] });
    function settle(outcome) {
      if (running.has(worker)) outcome(running.get(worker));
      running.delete(worker);
      dispatch();
    }
    worker.on('message', ({ result, refusal }) => {
      idle.add(worker);
      settle((job) => (refusal ? job.reject(new ApiError(...refusal)) : job.resolve(result)));
    });
    // A thread that has thrown is gone, and the next job starts another.
    worker.on('error', (error) => {
      idle.delete(worker);
      settle((job) => job.reject(error));
    });
    return worker;
  }

  function dispatch() {
    while (running.size < size && urgent.length + ordinary.length > 0) {
      const [worker = startWorker()] = idle;
      const job = urgent.shift() ?? ordinary.shift();
      idle.delete(worker);
      running.set(worker, job);
      worker.postMessage(job.message);
    }
  }

  return {
    run(task, input, { isUrgent } = {}) {
      const outcome = new Promise((resolve, reject) => {
        (isUrgent ? urgent : ordinary).push({ message: { task, input }, resolve, reject });
      }).finally(() => unfinished.delete(outcome));
      unfinished.add(outcome);
      dispatch();
      return outcome;
    },
    countUnfinished: () => unfinished.size,
    /** Ends the threads once the jobs in hand are done. */
    async close() {
      while (unfinished.size > 0) await Promise.allSettled(unfinished);
      await Promise.all([...idle].map((worker) => worker.terminate()));
    },
  };
}

/** Answers a pool's jobs from inside one of its threads. */
export function serveTasks(tasks) {
  // Threads give way to an SOS. Only Linux has a priority per thread; elsewhere this would slow the server.
  if (process.platform === 'linux')
    os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));

  parentPort.on('message', ({ task, input }) => {
    try {
      parentPort.postMessage({ result: tasks[task](input) });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      parentPort.postMessage({ refusal: [error.status, error.code, error.message, error.details] });
    }
  });
}
