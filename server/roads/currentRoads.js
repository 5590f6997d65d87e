import { statSync } from 'node:fs';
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
  let current = { edition: undefined, pool: null };

  async function replace(previous, edition) {
    let pool;
    try {
      pool = edition && (await openRoads(file));
    } catch (err) {
      ctx.log.error({ err }, 'The road data cannot be read');
      return previous;
    }
    await (await previous)?.close();
    return pool;
  }

  ctx.onClose(async () => (await current.pool)?.close());
  return () => {
    const edition = editionOf(file);
    if (edition !== current.edition) current = { edition, pool: replace(current.pool, edition) };
    return current.pool;
  };
});

/** Resolves to the planning threads on the road file as it is now, or to nothing when the server has no roads. */
export const currentRoads = (ctx) => watchRoadFile(ctx)();
