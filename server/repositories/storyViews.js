import { HIDDEN_IDS } from './riders.js';

// The lock makes a view of a Story that is being deleted do nothing, instead of breaking the reference.
export const insertView = (db, { viewerId, storyId, now }) =>
  db.query(
    `INSERT INTO story_views (viewer_id, story_id, viewed_at)
     SELECT $1, id, $3 FROM stories WHERE id = $2 FOR KEY SHARE ON CONFLICT DO NOTHING`,
    [viewerId, storyId, now],
  );

export const findViewers = (db, authorId, storyId, { after, limit }) =>
  db.query(
    `SELECT viewer_id AS id, (SELECT display_name FROM users WHERE id = viewer_id), viewed_at FROM story_views
     WHERE story_id = $2 AND viewer_id <> $1 AND viewer_id NOT IN (${HIDDEN_IDS})
       AND ($4::timestamptz IS NULL OR (viewed_at, viewer_id) < ($4, $5))
     ORDER BY viewed_at DESC, viewer_id DESC LIMIT $3`,
    [authorId, storyId, limit, ...(after ?? [null, null])],
  );

export const findWatchedStory = (db, viewerId, storyId) =>
  db.one('SELECT stories.* FROM story_views JOIN stories ON id = story_id WHERE viewer_id = $1 AND id = $2', [
    viewerId,
    storyId,
  ]);
