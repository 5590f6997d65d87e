import { perServer } from '../lib/context.js';
import { createThreadPool } from '../lib/threadPool.js';
import { TRACK_TASKS } from './tasks.js';

// Up to these sizes, an hour or two of riding, the work takes a few milliseconds.
const LARGEST_INLINE_BODY_BYTES = 128 * 1024;
const LARGEST_INLINE_TRACK_CHARS = 64 * 1024;

const threads = perServer((ctx) => {
  const pool = createThreadPool(new URL('./worker.js', import.meta.url));
  ctx.onClose(pool.close);
  return pool;
});

// A long ride goes to a thread, where it cannot hold up an SOS. A short one does not wait behind it.
const run = async (ctx, isLarge, task, input) =>
  isLarge ? threads(ctx).run(task, input) : TRACK_TASKS[task](input);

export const readRideUpload = (ctx, bytes) =>
  run(ctx, bytes.length > LARGEST_INLINE_BODY_BYTES, 'readUpload', bytes);

/** Runs one of `TRACK_TASKS` on an input that has `packedPoints`. */
export function workOnTrack(ctx, task, input) {
  const chars = input.packedPoints.reduce((sum, chunk) => sum + chunk.length, 0);
  return run(ctx, chars > LARGEST_INLINE_TRACK_CHARS, task, input);
}
