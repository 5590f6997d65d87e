import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { perServer } from '../lib/context.js';
import { createThreadPool } from '../lib/threadPool.js';
import { TRACK_TASKS } from './tasks.js';

// Up to these sizes, half an hour of riding, the work takes a few milliseconds.
const LARGEST_INLINE_BODY_BYTES = 24 * 1024;
const LARGEST_INLINE_TRACK_CHARS = 24 * 1024;
// Reading the largest ride takes 300 MB.
const THREAD_COUNT = 1;
// In a longer queue callers give up and send again, and the thread never catches up with the repeats.
const MOST_WAITING = 32;

const threads = perServer((ctx) => {
  const pool = createThreadPool(new URL('./worker.js', import.meta.url), null, THREAD_COUNT);
  ctx.onClose(pool.close);
  return pool;
});

// A long ride goes to a thread, where it cannot hold up an SOS. A short one does not wait behind it.
export async function readRideUpload(ctx, body) {
  if (body.bytes?.length <= LARGEST_INLINE_BODY_BYTES) return TRACK_TASKS.readUpload(body);
  if (threads(ctx).countUnfinished() >= MOST_WAITING) {
    throw new ApiError(429, 'rate_limited', 'Too many rides are waiting; try again shortly', {
      retryAfterSec: 30,
    });
  }
  return threads(ctx).run('readUpload', body);
}

/** Runs one of `TRACK_TASKS` on an input that has `packedPoints`. */
export async function workOnTrack(ctx, task, input) {
  const chars = input.packedPoints.reduce((sum, chunk) => sum + chunk.length, 0);
  if (chars <= LARGEST_INLINE_TRACK_CHARS) return TRACK_TASKS[task](input);
  // A ride that has been read is finished before another is begun.
  return threads(ctx).run(task, input, { isUrgent: true });
}
