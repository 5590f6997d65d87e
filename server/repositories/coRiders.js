import { HIDDEN_IDS } from './riders.js';

export async function findTaggableIds(db, userId, ids) {
  const rows = await db.query(
    `SELECT followee_id FROM follows
     WHERE follower_id = $1 AND followee_id = ANY($2::uuid[]) AND followee_id NOT IN (${HIDDEN_IDS})`,
    [userId, ids],
  );
  return rows.map((row) => row.followeeId);
}

/** The others who still have this ride in their log, the one who recorded it first. */
export const findCoRiders = (db, { userId, collabGroupId }) =>
  db.query(
    `SELECT users.id, display_name, users.region_code FROM rides JOIN users ON users.id = user_id
     WHERE collab_group_id = $2 AND user_id <> $1 AND user_id NOT IN (${HIDDEN_IDS})
     ORDER BY tagged_by NULLS FIRST, lower(display_name), users.id`,
    [userId, collabGroupId],
  );
