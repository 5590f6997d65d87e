import { perServer } from '../lib/context.js';
import { createThreadPool } from '../lib/threadPool.js';
import { TRACK_TASKS } from './tasks.js';

// Up to these sizes, half an hour of riding, the work takes a few milliseconds.
const LARGEST_INLINE_BODY_BYTES = 24 * 1024;
const LARGEST_INLINE_TRACK_CHARS = 24 * 1024;
// Reading the largest ride takes 300 MB.
const THREAD_COUNT = 1;

const threads = perServer((ctx) => {
  const pool = createThreadPool(new URL('./worker.js', import.meta.url), null, THREAD_COUNT);
  ctx.onClose(pool.close);
  return pool;
});

// A long ride goes to a thread, where it cannot hold up an SOS. A short one does not wait behind it.
const run = async (ctx, isLarge, task, input, options) =>
  isLarge ? threads(ctx).run(task, input, options) : TRACK_TASKS[task](input);

export const readRideUpload = (ctx, body) =>
  run(ctx, !body.bytes || body.bytes.length > LARGEST_INLINE_BODY_BYTES, 'readUpload', body);

/** Runs one of `TRACK_TASKS` on an input that has `packedPoints`. */
export function workOnTrack(ctx, task, input) {
  const chars = input.packedPoints.reduce((sum, chunk) => sum + chunk.length, 0);
  // A ride that is in memory is finished before another is read from disk.
  return run(ctx, chars > LARGEST_INLINE_TRACK_CHARS, task, input, { isUrgent: true });
}
