import { DELETED_IDS } from './riders.js';

export const findReport = (db, id) => db.one('SELECT * FROM reports WHERE id = $1', [id]);

/** Does nothing if the id is in use, or the reporter already has a pending report of the same thing. */
export const insertReport = (db, { id, reporterId, userId, storyId, reason, note, now }) =>
  db.query(
    `INSERT INTO reports (id, reporter_id, user_id, story_id, reason, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
    [id, reporterId, userId, storyId, reason, note, now],
  );

export const findLatestReportOf = (db, reporterId, subjectId) =>
  db.one(
    'SELECT * FROM reports WHERE reporter_id = $1 AND coalesce(story_id, user_id) = $2 ORDER BY created_at DESC LIMIT 1',
    [reporterId, subjectId],
  );

export const findPendingReports = (db, { now, after, limit }) =>
  db.query(
    `SELECT reports.*, (SELECT display_name FROM users WHERE id = reports.user_id), media_key, caption, expires_at
     FROM reports LEFT JOIN stories ON stories.id = story_id AND expires_at > $1
     WHERE status = 'pending' AND reports.user_id NOT IN (${DELETED_IDS}) AND reporter_id NOT IN (${DELETED_IDS})
       AND ($3::timestamptz IS NULL OR (reports.created_at, reports.id) > ($3, $4))
     ORDER BY reports.created_at, reports.id LIMIT $2`,
    [now, limit, ...(after ?? [null, null])],
  );

export const isAwaitingReview = async (db, storyId) =>
  Boolean(
    await db.one("SELECT id FROM reports WHERE story_id = $1 AND status = 'pending' LIMIT 1", [storyId]),
  );

/** Decides one pending report, and with a `storyId` every other of that Story. Resolves to those decided. */
export const decideReports = (db, { id, storyId, status }) =>
  db.query(
    "UPDATE reports SET status = $3 WHERE status = 'pending' AND (id = $1 OR story_id = $2) RETURNING *",
    [id, storyId, status],
  );
