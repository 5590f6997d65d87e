import { HIDDEN_IDS, RIDER_COLUMNS } from './riders.js';

// Each source is read only this deep, so that a popular rider's suggestions cost no more than anyone's.
const DEPTH = 30;

const RECENT_CO_RIDERS = `
  SELECT theirs.user_id AS id, max(mine.started_at) AS rode_at FROM (
    SELECT collab_group_id, started_at FROM rides WHERE user_id = $1 AND collab_group_id IS NOT NULL
    ORDER BY started_at DESC LIMIT ${DEPTH}
  ) AS mine JOIN rides AS theirs USING (collab_group_id) GROUP BY theirs.user_id`;

const newestFollowees = (follower) =>
  `SELECT followee_id AS id FROM follows WHERE follower_id = ${follower} ORDER BY created_at DESC LIMIT ${DEPTH}`;

export const findAllFollowees = (db, userId) =>
  db.query(
    `SELECT users.id, display_name, region_code FROM follows JOIN users ON users.id = followee_id
     LEFT JOIN (${RECENT_CO_RIDERS}) AS co_riders ON co_riders.id = users.id
     WHERE follower_id = $1 AND deleted_at IS NULL ORDER BY rode_at DESC NULLS LAST, lower(display_name), users.id`,
    [userId],
  );

export const findSuggestions = (db, { id, regionCode }, { dates, limit }) =>
  db.query(
    `WITH candidates (id, reason, closeness) AS (
       SELECT id, 'coRider', 4 FROM (${RECENT_CO_RIDERS}) AS co_riders
       UNION ALL (
         SELECT follower_id, 'follower', 3 FROM follows WHERE followee_id = $1 ORDER BY created_at DESC LIMIT ${DEPTH})
       UNION ALL SELECT theirs.id, 'mutual', 2
         FROM (${newestFollowees('$1')}) AS mine, LATERAL (${newestFollowees('mine.id')}) AS theirs
       UNION ALL SELECT user_id, 'region', 1 FROM unnest($3::date[]) AS day, LATERAL (
         SELECT user_id FROM streaks WHERE region_code = $2 AND last_ride_date = day
         ORDER BY latest DESC LIMIT ${DEPTH}) AS active
     ), chosen AS (
       SELECT id, (array_agg(reason ORDER BY closeness DESC))[1] AS reason, max(closeness) AS closeness,
         count(*) FILTER (WHERE reason = 'mutual') AS mutual_count
       FROM candidates
       WHERE id <> $1 AND id NOT IN (${HIDDEN_IDS} UNION ALL SELECT followee_id FROM follows WHERE follower_id = $1)
       GROUP BY id ORDER BY closeness DESC, mutual_count DESC, id LIMIT $4
     )
     SELECT ${RIDER_COLUMNS}, reason, mutual_count FROM chosen JOIN users USING (id)
     ORDER BY closeness DESC, mutual_count DESC, id`,
    [id, regionCode, dates, limit],
  );
