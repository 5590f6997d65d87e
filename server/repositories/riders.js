// These fragments take the viewer's id as `$1`.

export const DELETED_IDS = 'SELECT id FROM users WHERE deleted_at IS NOT NULL';

/** Accounts being deleted, and riders on either side of a block with the viewer. */
export const HIDDEN_IDS = `${DELETED_IDS}
  UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = $1
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1`;

export const RIDER_COLUMNS = `users.id, users.display_name, users.region_code,
  (SELECT count(*) > 0 FROM follows WHERE follower_id = $1 AND followee_id = users.id) AS is_following,
  (SELECT count(*) > 0 FROM follows WHERE follower_id = users.id AND followee_id = $1) AS follows_you`;

/** Those of these riders whom the viewer may see, in the order given. */
export const findVisibleRiders = (db, viewerId, ids) =>
  db.query(
    `SELECT ${RIDER_COLUMNS} FROM unnest($2::uuid[]) WITH ORDINALITY AS wanted (id, position)
     JOIN users USING (id) WHERE users.id NOT IN (${HIDDEN_IDS}) ORDER BY position`,
    [viewerId, ids],
  );

export const riderExists = async (db, id) =>
  Boolean(await db.one('SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL', [id]));
