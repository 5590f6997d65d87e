import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { MAX_FOLLOWING } from '@cyclist-safety/shared/constants/social';
import { inTransaction } from '../lib/context.js';
import { invalidField, notFound } from '../lib/errors.js';
import {
  countOtherFollowees,
  deleteBlock,
  deleteFollow,
  insertBlock,
  insertFollow,
} from '../repositories/follows.js';
import { takeLock } from '../repositories/locks.js';
import { findVisibleRiders, riderExists } from '../repositories/riders.js';

export async function requireVisibleRider(ctx, user, riderId) {
  const [rider] = await findVisibleRiders(ctx.db, user.id, [riderId]);
  if (!rider) throw notFound('rider');
  return rider;
}

// One change to a pair at a time, or a follow that races a block could outlive it.
function changePair(ctx, user, otherId, change) {
  if (otherId === user.id) throw invalidField('userId', 'yourself', 'Must be another rider');
  return inTransaction(ctx, async (ctx) => {
    await takeLock(ctx.db, `pair:${[user.id, otherId].sort()}`);
    await change(ctx);
  });
}

export const follow = (ctx, user, otherId) =>
  changePair(ctx, user, otherId, async (ctx) => {
    await requireVisibleRider(ctx, user, otherId);
    if ((await countOtherFollowees(ctx.db, user.id, otherId)) >= MAX_FOLLOWING) {
      throw new ApiError(409, 'following_full', `A rider can follow at most ${MAX_FOLLOWING} others`, {
        limit: MAX_FOLLOWING,
      });
    }
    await insertFollow(ctx.db, user.id, otherId, ctx.clock.iso());
  });

export const unfollow = (ctx, user, otherId) => deleteFollow(ctx.db, user.id, otherId);

export const removeFollower = (ctx, user, otherId) => deleteFollow(ctx.db, otherId, user.id);

export const block = (ctx, user, otherId) =>
  changePair(ctx, user, otherId, async (ctx) => {
    if (!(await riderExists(ctx.db, otherId))) throw notFound('rider');
    await insertBlock(ctx.db, user.id, otherId, ctx.clock.iso());
    await unfollow(ctx, user, otherId);
    await removeFollower(ctx, user, otherId);
  });

export const unblock = (ctx, user, otherId) => deleteBlock(ctx.db, user.id, otherId);
