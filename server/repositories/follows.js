export const insertFollow = (db, followerId, followeeId, now) =>
  db.query(
    'INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [followerId, followeeId, now],
  );

export const deleteFollow = (db, followerId, followeeId) =>
  db.query('DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2', [followerId, followeeId]);

export async function countOtherFollowees(db, followerId, followeeId) {
  const { count } = await db.one(
    'SELECT count(*) FROM follows WHERE follower_id = $1 AND followee_id <> $2',
    [followerId, followeeId],
  );
  return count;
}

export const insertBlock = (db, blockerId, blockedId, now) =>
  db.query(
    'INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [blockerId, blockedId, now],
  );

export const deleteBlock = (db, blockerId, blockedId) =>
  db.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [blockerId, blockedId]);
