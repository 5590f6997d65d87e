import { HIDDEN_IDS } from './riders.js';

// These fragments take the reader's id as `$1`.
const READER_COLUMNS = `stories.*,
  (SELECT display_name FROM users WHERE id = stories.user_id),
  CASE WHEN stories.user_id = $1 THEN (
    SELECT count(*) FROM story_views
    WHERE story_id = stories.id AND viewer_id <> $1 AND viewer_id NOT IN (${HIDDEN_IDS})
  ) END AS view_count`;
const VIEWED_AT = '(SELECT viewed_at FROM story_views WHERE viewer_id = $1 AND story_id = stories.id)';

/** A running Story, if the reader is its author or follows them. */
export const findVisibleStory = (db, readerId, id, now) =>
  db.one(
    `SELECT ${READER_COLUMNS}, ${VIEWED_AT} IS NOT NULL AS is_seen FROM stories
     WHERE id = $2 AND expires_at > $3 AND user_id NOT IN (${HIDDEN_IDS})
       AND (user_id = $1 OR (SELECT true FROM follows WHERE follower_id = $1 AND followee_id = user_id))`,
    [readerId, id, now],
  );

/**
 * The feed after the position `[asOf, tier, latestAt, userId, createdAt, id]`. Later pages rank authors as
 * they stood at `asOf`, so that watching or posting in between skips nobody.
 */
export const findFeed = (db, readerId, { now, after, limit }) =>
  db.query(
    // OFFSET 0 makes the planner look up each followed author, so the cost follows the reader's own follows.
    `WITH running AS (
       SELECT found.* FROM (SELECT followee_id AS id FROM follows WHERE follower_id = $1 UNION ALL SELECT $1) authors,
       LATERAL (
         SELECT id, user_id, created_at, ${VIEWED_AT} FROM stories
         WHERE user_id = authors.id AND expires_at > $2 AND created_at <= $4 OFFSET 0
       ) found
       WHERE found.user_id NOT IN (${HIDDEN_IDS})
         AND found.id NOT IN (SELECT story_id FROM reports WHERE reporter_id = $1 AND story_id IS NOT NULL)
     ), ranked AS (
       SELECT *, max(created_at) OVER author AS latest_at,
         CASE WHEN user_id = $1 THEN 2 WHEN bool_or(coalesce(viewed_at > $4, true)) OVER author THEN 1 ELSE 0 END AS tier
       FROM running WINDOW author AS (PARTITION BY user_id)
     ), page AS (
       SELECT * FROM ranked
       WHERE $5::int IS NULL OR (tier, latest_at, user_id, created_at, id) < ($5, $6, $7, $8, $9)
       ORDER BY tier DESC, latest_at DESC, user_id DESC, created_at DESC, id DESC LIMIT $3
     )
     SELECT ${READER_COLUMNS}, viewed_at IS NOT NULL AS is_seen, tier, latest_at
     FROM page, LATERAL (SELECT * FROM stories WHERE id = page.id OFFSET 0) stories
     ORDER BY tier DESC, latest_at DESC, page.user_id DESC, page.created_at DESC, page.id DESC`,
    [readerId, now, limit, ...(after ?? ['infinity', null, null, null, null, null])],
  );

/** Makes one author's posts take turns, so that a repeat and the daily limit are both judged exactly. */
export const lockAuthor = (db, userId) =>
  db.query('SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);

/** Whose a running or ended Story is, or null for an id that is free. */
export async function findAuthorId(db, id) {
  const found = await db.one(
    'SELECT user_id FROM stories WHERE id = $1 UNION ALL SELECT user_id FROM ended_stories WHERE id = $1',
    [id],
  );
  return found?.userId ?? null;
}

export const countRunningStories = async (db, userId, now) =>
  (await db.one('SELECT count(*) FROM stories WHERE user_id = $1 AND expires_at > $2', [userId, now])).count;

export const insertStory = (db, { id, userId, mediaKey, caption, createdAt, expiresAt }) =>
  db.one(
    `INSERT INTO stories (id, user_id, media_key, caption, created_at, expires_at) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT DO NOTHING RETURNING id`,
    [id, userId, mediaKey, caption, createdAt, expiresAt],
  );

const endStories = (db, condition, params) =>
  db.query(
    `WITH ended AS (DELETE FROM stories WHERE ${condition} RETURNING id, user_id)
     INSERT INTO ended_stories SELECT id, user_id, $1::timestamptz FROM ended ON CONFLICT DO NOTHING`,
    params,
  );

export const endStory = (db, id, now) => endStories(db, 'id = $2', [now, id]);

export const endExpiredStories = (db, now) => endStories(db, 'expires_at <= $1', [now]);

export const forgetEndedStories = (db, before) =>
  db.query('DELETE FROM ended_stories WHERE ended_at < $1', [before]);
