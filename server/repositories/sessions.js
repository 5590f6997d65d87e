import { prepared } from '../lib/preparedSql.js';

export const insertSession = (db, { userId, now, expiresAt }) =>
  db.one('INSERT INTO sessions (user_id, rotated_at, expires_at) VALUES ($1, $2, $3) RETURNING *', [
    userId,
    now,
    expiresAt,
  ]);

export const lockSession = (db, id, now) =>
  db.one('SELECT * FROM sessions WHERE id = $1 AND expires_at > $2 FOR UPDATE', [id, now]);

export const rotateSession = (db, { id, now, expiresAt }) =>
  db.one(
    `UPDATE sessions SET seen_generation = generation, generation = generation + 1, rotated_at = $2, expires_at = $3
     WHERE id = $1 RETURNING *`,
    [id, now, expiresAt],
  );

export const markGenerationSeen = (db, id, generation) =>
  db.query('UPDATE sessions SET seen_generation = $2 WHERE id = $1 AND seen_generation < $2', [
    id,
    generation,
  ]);

export const findSessionUser = (db, id) =>
  db.one(
    prepared(`SELECT u.id, u.phone, u.email, u.display_name, u.region_code, u.language, u.created_at, u.privacy_key,
       s.seen_generation
     FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = $1 AND u.deleted_at IS NULL`),
    [id],
  );

export const deleteSession = (db, id) => db.query('DELETE FROM sessions WHERE id = $1', [id]);

export const deleteExpiredSessions = (db, now) =>
  db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
