import { block, follow, followerRemoval, unblock, unfollow } from './writes/follows.js';

export const FOLLOW_WRITES = [follow, unfollow, followerRemoval, block, unblock];

const EFFECTS = {
  [follow.kind]: { isFollowing: true },
  [unfollow.kind]: { isFollowing: false },
  [followerRemoval.kind]: { followsYou: false },
  [block.kind]: { isBlocked: true, isFollowing: false, followsYou: false },
  [unblock.kind]: { isBlocked: false },
};

/** Another rider as they will stand once the `pending` outbox entries have been sent. */
export const afterPending = (person, pending) =>
  pending.reduce(
    (changed, { kind, payload }) => (payload.id === person.id ? { ...changed, ...EFFECTS[kind] } : changed),
    person,
  );

/** A list likewise. One of the rider's own is defined by a `flag`, such as `isFollowing`, and can also grow. */
export function listAfterPending(people, pending, flag) {
  if (!flag)
    return people.map((person) => afterPending(person, pending)).filter((person) => !person.isBlocked);
  const listedIds = new Set(people.map((person) => person.id));
  const unlisted = new Map(
    pending.filter(({ payload }) => !listedIds.has(payload.id)).map(({ payload }) => [payload.id, payload]),
  );
  return [...unlisted.values(), ...people.map((person) => ({ ...person, [flag]: true }))]
    .map((person) => afterPending(person, pending))
    .filter((person) => person[flag]);
}
