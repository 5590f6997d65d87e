import { DELETED_IDS, HIDDEN_IDS, RIDER_COLUMNS } from './riders.js';

const LISTS = {
  followers: { table: 'follows', owner: 'followee_id', member: 'follower_id', leftOut: HIDDEN_IDS },
  following: { table: 'follows', owner: 'follower_id', member: 'followee_id', leftOut: HIDDEN_IDS },
  blocked: { table: 'blocks', owner: 'blocker_id', member: 'blocked_id', leftOut: DELETED_IDS },
};

/** One of a rider's `LISTS` as the viewer may see it, newest first, from `after`: `[listedAt, id]`. */
export function findListedRiders(db, viewerId, { list, ownerId, after, limit }) {
  const { table, owner, member, leftOut } = LISTS[list];
  return db.query(
    `SELECT ${RIDER_COLUMNS}, listed_at FROM (
       SELECT ${member} AS id, created_at AS listed_at FROM ${table}
       WHERE ${owner} = $2 AND ${member} NOT IN (${leftOut})
         ${after ? `AND (created_at, ${member}) < ($4, $5)` : ''}
       ORDER BY created_at DESC, ${member} DESC LIMIT $3
     ) AS listed JOIN users USING (id) ORDER BY listed_at DESC, id DESC`,
    [viewerId, ownerId, limit, ...(after ?? [])],
  );
}

export const countFollows = (db, userId) =>
  db.one(
    `SELECT
       (SELECT count(*) FROM follows WHERE followee_id = $1 AND follower_id NOT IN (${DELETED_IDS})) AS follower_count,
       (SELECT count(*) FROM follows WHERE follower_id = $1 AND followee_id NOT IN (${DELETED_IDS})) AS following_count`,
    [userId],
  );
