import { statSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { collectGarbage } from '../lib/collectGarbage.js';
import { perServer } from '../lib/context.js';
import { createThreadPool } from '../lib/threadPool.js';
import { readRoadFile, roadFileIn } from './roadFile.js';

const ONLY_FOR_IMPORTS = ['wayId', 'blocked'];

/** Planning threads on one shared copy of a road file. */
export const openRoads = async (file) =>
  createThreadPool(
    new URL('./planning/worker.js', import.meta.url),
    await readRoadFile(file, (name) => !ONLY_FOR_IMPORTS.includes(name)),
  );

function editionOf(file) {
  const stats = statSync(file, { throwIfNoEntry: false });
  return stats && `${stats.ino}:${stats.ctimeMs}:${stats.size}`;
}

const watchRoadFile = perServer((ctx) => {
  const file = roadFileIn(ctx.config.dataDir);
  let ready = Promise.resolve();
  let edition;
  let pool = null;

  async function release() {
    await pool?.close();
    pool = null;
  }

  async function reload() {
    // V8 does not count shared memory as a reason to collect, so each import would leave a country's roads behind.
    if (pool) await release().then(nextTurn).then(collectGarbage);
    try {
      if (edition) pool = await openRoads(file);
    } catch (err) {
      ctx.log.error({ err }, 'The road data cannot be read');
      // A fault of the system may pass, unlike one of the file.
      if (err.syscall) edition = undefined;
    }
  }

  ctx.onClose(() => ready.then(release));
  return (...job) => {
    const found = editionOf(file);
    if (found !== edition) [edition, ready] = [found, ready.then(reload)];
    return ready.then(() => pool?.run(...job));
  };
});

/** Runs a planning task on the road file as it is now. Resolves to nothing when the server has no roads. */
export const askRoads = (ctx, ...job) => watchRoadFile(ctx)(...job);
