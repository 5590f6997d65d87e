import { expect, test } from 'vitest';
import { listAfterPending } from './pendingFollows.js';
import { block, follow, followerRemoval, unblock, unfollow } from './writes/follows.js';

const pending = (...changes) => changes.map(([{ kind }, id]) => ({ kind, payload: { id } }));
const friends = ['a', 'b'].map((id) => ({ id, isFollowing: true, followsYou: true }));

test.each([
  ['isFollowing', pending([follow, 'c'], [unfollow, 'a'], [follow, 'c']), ['c', 'b']],
  ['isFollowing', pending([unfollow, 'a'], [follow, 'a'], [follow, 'c'], [unfollow, 'c']), ['a', 'b']],
  ['isFollowing', pending([block, 'a'], [unblock, 'a']), ['b']],
  ['followsYou', pending([followerRemoval, 'a'], [follow, 'c']), ['b']],
  ['isBlocked', pending([block, 'c'], [unblock, 'a']), ['c', 'b']],
  [undefined, pending([block, 'a'], [unfollow, 'b'], [follow, 'c']), ['b']],
])('unsent changes apply in order to a list defined by %s (%#)', (flag, changes, ids) => {
  expect(listAfterPending(friends, changes, flag).map(({ id }) => id)).toEqual(ids);
});
