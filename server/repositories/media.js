/** The row of this key, made now if there is none. It may be another rider's. */
export const findOrInsertMedia = (db, { key, userId, width, height, discardAt }) =>
  db.one(
    `INSERT INTO media (key, user_id, width, height, discard_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (key) DO UPDATE SET width = media.width RETURNING *`,
    [key, userId, width, height, discardAt],
  );

export const markStored = (db, fileId) =>
  db.query('UPDATE media SET is_stored = true WHERE file_id = $1', [fileId]);

export const findLiveMedia = (db, key, now) =>
  db.one(
    `SELECT media.* FROM media JOIN users ON users.id = user_id
     WHERE key = $1 AND is_stored AND coalesce(discard_at > $2, true) AND deleted_at IS NULL`,
    [key, now],
  );

export const linkMedia = (db, { key, userId, kind, recordId, discardAt, now }) =>
  db.one(
    `UPDATE media SET kind = $3, record_id = $4, discard_at = $5
     WHERE key = $1 AND user_id = $2 AND is_stored AND coalesce(discard_at > $6, true)
       AND (kind IS NULL OR (kind = $3 AND record_id = $4))
     RETURNING *`,
    [key, userId, kind, recordId, discardAt, now],
  );

// The epoch has passed on every server, whatever their clocks say.
export const discardRecordMedia = (db, kind, recordId) =>
  db.query("UPDATE media SET discard_at = 'epoch' WHERE kind = $1 AND record_id = $2", [kind, recordId]);

export const discardUserMedia = (db, userId) =>
  db.query("UPDATE media SET discard_at = 'epoch' WHERE user_id = $1 RETURNING file_id", [userId]);

export const findDiscarded = (db, now, limit) =>
  db.query('SELECT file_id FROM media WHERE discard_at <= $1 LIMIT $2', [now, limit]);

export const findDiscardedByKey = (db, key, now) =>
  db.query('SELECT file_id FROM media WHERE key = $1 AND discard_at <= $2', [key, now]);

export const deleteMedia = (db, fileId) => db.query('DELETE FROM media WHERE file_id = $1', [fileId]);
