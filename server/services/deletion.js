import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { inTransaction } from '../lib/context.js';
import { closeAccount, eraseAccount } from '../repositories/deletion.js';
import { endRiderShares } from '../repositories/liveShares.js';
import { enqueueJob } from './jobQueue.js';
import { removeAccountMedia } from './media.js';

export const PURGE_JOB = 'purgeAccount';

// Time for members to see that the rider's events are cancelled, and a day to spare of the promised 72 h.
const PURGE_AFTER_MS = 48 * HOUR_MS;

export const deleteAccount = (ctx, user) =>
  inTransaction(ctx, async (ctx) => {
    await closeAccount(ctx.db, user.id, ctx.clock.iso());
    await endRiderShares(ctx.db, user.id);
    await enqueueJob(ctx, PURGE_JOB, { userId: user.id }, ctx.clock.iso(PURGE_AFTER_MS));
  });

export async function purgeAccount(ctx, { userId }) {
  // Files first: once the rows are gone, nothing names them.
  await removeAccountMedia(ctx, userId);
  await ctx.db.tx((db) => eraseAccount(db, userId));
}
