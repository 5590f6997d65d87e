import { lockRider } from '../repositories/locks.js';
import { replaceNameKeys } from '../repositories/nameKeys.js';
import { moveStreak } from '../repositories/streaks.js';
import { nameKeyRows } from './riderSearch.js';

/** Lists a rider in search and on the leaderboard under their present name and region. */
export async function relistRider(ctx, user) {
  await lockRider(ctx.db, user.id);
  await replaceNameKeys(ctx.db, user, nameKeyRows(user.displayName ?? ''));
  await moveStreak(ctx.db, user);
}
