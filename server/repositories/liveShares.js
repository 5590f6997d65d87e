import { CHANNEL } from '../db/bus.js';
import { prepared } from '../lib/preparedSql.js';
import { takeLock } from './locks.js';

/** Carries a share's new position, or null when it has ended. */
export const shareTopic = (id) => `live:${id}`;

export const lockRiderShares = (db, userId) => takeLock(db, `live:${userId}`);

/** Null if the id is in use. */
export const insertShare = (db, { id, userId, slug, startedAt, expiresAt }) =>
  db.one(
    `INSERT INTO live_shares (id, user_id, slug, started_at, expires_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING RETURNING *`,
    [id, userId, slug, startedAt, expiresAt],
  );

export const findOwnShare = (db, userId, id) =>
  db.one('SELECT * FROM live_shares WHERE user_id = $1 AND id = $2', [userId, id]);

export const findRunningShare = (db, userId, now) =>
  db.one('SELECT * FROM live_shares WHERE user_id = $1 AND active AND expires_at > $2', [userId, now]);

export const findShares = (db, slugs) =>
  db.query(
    `SELECT l.*, u.display_name AS rider_name, u.region_code
     FROM live_shares l JOIN users u ON u.id = l.user_id WHERE l.slug = ANY($1::text[]) AND u.deleted_at IS NULL`,
    [slugs],
  );

const endWhere = (condition) => (db, value) =>
  db.query(
    `UPDATE live_shares SET active = false, last_lat = NULL, last_lng = NULL, accuracy_m = NULL, last_at = NULL
     WHERE active AND ${condition} RETURNING pg_notify($2, json_build_array($3::text || id, NULL)::text)`,
    [value, CHANNEL, shareTopic('')],
  );

/** These erase the position and tell the viewers. */
export const endShare = endWhere('id = $1');
export const endRiderShares = endWhere('user_id = $1');
export const endExpiredShares = endWhere('expires_at <= $1');

/**
 * Checks the session and ownership of many positions, stores them and tells their viewers, in one statement.
 * Resolves to whether each was allowed. A fix that the phone dates up to a minute before the stored one was
 * overtaken on the way; one dated further back means that the phone's clock was changed.
 */
export async function storePositions(db, positions, now) {
  const allowed = await db.query(
    prepared(`WITH allowed AS (
       SELECT p.*, l.id
       FROM jsonb_to_recordset($1::text::jsonb) AS p(index integer, slug text, "sessionId" uuid,
         generation integer, lat float8, lng float8, "accuracyM" float8, at timestamptz, "phoneAt" timestamptz,
         "heardAt" timestamptz),
       LATERAL (
         SELECT l.id FROM live_shares l
         WHERE l.slug = p.slug AND l.active AND l.expires_at > $2 AND l.user_id = (
           SELECT u.id FROM sessions s JOIN users u ON u.id = s.user_id
           WHERE s.id = p."sessionId" AND s.seen_generation >= p.generation AND u.deleted_at IS NULL)
         FOR NO KEY UPDATE
       ) l
     ), moved AS (
       UPDATE live_shares l SET last_lat = p.lat, last_lng = p.lng, accuracy_m = p."accuracyM",
         last_at = CASE WHEN p."phoneAt" = l.phone_at THEN l.last_at ELSE p.at END,
         phone_at = p."phoneAt", heard_at = p."heardAt"
       FROM (SELECT DISTINCT ON (id) * FROM allowed ORDER BY id, "phoneAt" DESC, index DESC) p
       -- The list of ids adds no condition. It keeps the planner from scanning the table for the join.
       WHERE l.id = ANY (ARRAY(SELECT id FROM allowed)) AND l.id = p.id
         AND (l.last_at IS NULL OR p."phoneAt" = l.phone_at
           OR (p.at >= l.last_at AND p."phoneAt" NOT BETWEEN l.phone_at - interval '1 minute' AND l.phone_at))
       RETURNING pg_notify($3, json_build_array($4::text || l.id, json_build_object('lastLat', l.last_lat,
         'lastLng', l.last_lng, 'accuracyM', l.accuracy_m, 'lastAt', l.last_at, 'heardAt', l.heard_at))::text)
     )
     SELECT index FROM allowed`),
    [
      // Sorted, so that servers lock rows in the same order.
      JSON.stringify(
        positions
          .map((position, index) => ({ ...position, index }))
          .sort((a, b) => (a.slug < b.slug ? -1 : 1)),
      ),
      now,
      CHANNEL,
      shareTopic(''),
    ],
  );
  const indices = new Set(allowed.map(({ index }) => index));
  return positions.map((_, index) => indices.has(index));
}
