import { takeLock } from './locks.js';

/** Makes changes to one rider's events take turns. It is no row lock, so a long ride upload cannot hold it. */
export const lockRiderSos = (db, userId) => takeLock(db, `sos:${userId}`);

/** Null if the id is in use. */
export const insertSos = (db, { id, userId, trigger, lat, lng, accuracyM, fixAt, createdAt, receivedAt }) =>
  db.one(
    `INSERT INTO sos_events (id, user_id, trigger, lat, lng, accuracy_m, fix_at, created_at, received_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (id) DO NOTHING RETURNING *`,
    [id, userId, trigger, lat, lng, accuracyM, fixAt, createdAt, receivedAt],
  );

export const findSos = (db, userId, id) =>
  db.one('SELECT * FROM sos_events WHERE user_id = $1 AND id = $2', [userId, id]);

export const findLatestSosOfEach = (db, userIds) =>
  db.query(
    `SELECT latest.* FROM unnest($1::uuid[]) AS rider,
       LATERAL (SELECT * FROM sos_events WHERE user_id = rider ORDER BY arrival DESC LIMIT 1) AS latest`,
    [userIds],
  );

export const findSosPage = (db, userId, { before, limit }) =>
  db.query(
    `SELECT * FROM sos_events WHERE user_id = $1 AND ($2::bigint IS NULL OR arrival < $2)
     ORDER BY arrival DESC LIMIT $3`,
    [userId, before, limit],
  );

export const moveSos = (db, id, { lat, lng, accuracyM, fixAt }) =>
  db.query('UPDATE sos_events SET lat = $2, lng = $3, accuracy_m = $4, fix_at = $5 WHERE id = $1', [
    id,
    lat,
    lng,
    accuracyM,
    fixAt,
  ]);

/** Ends this event and the rider's earlier open ones, and gives their ids. */
export async function resolveSosUpTo(db, { userId, arrival }, resolvedAt) {
  const ended = await db.query(
    `UPDATE sos_events SET resolved_at = greatest(created_at, $3)
     WHERE user_id = $1 AND arrival <= $2 AND resolved_at IS NULL RETURNING id`,
    [userId, arrival, resolvedAt],
  );
  return ended.map(({ id }) => id);
}

export const recordRehearsal = (db, userId, now) =>
  db.query('INSERT INTO sos_rehearsals (user_id, created_at) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    userId,
    now,
  ]);
