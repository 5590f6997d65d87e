export const insertRoute = (db, { id, ownerId, name, polyline, lengthM, createdAt }) =>
  db.query(
    `INSERT INTO routes (id, owner_id, name, polyline, length_m, created_at) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING`,
    [id, ownerId, name, polyline, lengthM, createdAt],
  );

export const findRoute = (db, ownerId, id) =>
  db.one('SELECT * FROM routes WHERE owner_id = $1 AND id = $2', [ownerId, id]);

export const findRoutes = (db, ownerId, after, limit) =>
  db.query(
    `SELECT id, owner_id, name, length_m, share_slug, shows_ends, created_at FROM routes
     WHERE owner_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
     ORDER BY created_at DESC, id DESC LIMIT $4`,
    [ownerId, ...(after ?? [null, null]), limit],
  );

export const findSharedRoute = (db, slug) =>
  db.one(
    `SELECT r.*, u.privacy_key FROM routes r JOIN users u ON u.id = r.owner_id
     WHERE r.share_slug = $1 AND u.deleted_at IS NULL`,
    [slug],
  );

const setting =
  (assignments) =>
  (db, ownerId, id, ...values) =>
    db.one(`UPDATE routes SET ${assignments} WHERE owner_id = $1 AND id = $2 RETURNING *`, [
      ownerId,
      id,
      ...values,
    ]);

export const setRouteName = setting('name = $3');
export const setRouteLink = setting('share_slug = coalesce(share_slug, $3), shows_ends = $4');
export const clearRouteLink = setting('share_slug = NULL, shows_ends = false');

export const deleteRoute = (db, ownerId, id) =>
  db.one('DELETE FROM routes WHERE owner_id = $1 AND id = $2 RETURNING id', [ownerId, id]);
