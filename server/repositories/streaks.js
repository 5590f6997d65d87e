import { DELETED_IDS, HIDDEN_IDS } from './riders.js';

export const findStreak = (db, userId) => db.one('SELECT * FROM streaks WHERE user_id = $1', [userId]);

export const saveStreak = (db, userId, { latest, best, lastRideDate }) =>
  db.query(
    `INSERT INTO streaks (user_id, region_code, latest, best, last_ride_date)
     SELECT id, region_code, $2, $3, $4 FROM users WHERE id = $1
     ON CONFLICT (user_id) DO UPDATE SET latest = $2, best = $3, last_ride_date = $4`,
    [userId, latest, best, lastRideDate],
  );

export const moveStreak = (db, { id, regionCode }) =>
  db.query('UPDATE streaks SET region_code = $2 WHERE user_id = $1', [id, regionCode]);

/** A region's longest streaks that end on one of `dates`, from `after`: `[current, id]`. */
export const findLeaders = (db, viewerId, { regionCode, dates, after, limit }) =>
  db.query(
    `SELECT id, display_name, region_code, latest AS current FROM (
       SELECT user_id AS id, latest FROM unnest($3::date[]) AS day, LATERAL (
         SELECT user_id, latest FROM streaks
         WHERE region_code = $2 AND last_ride_date = day AND user_id NOT IN (${HIDDEN_IDS})
           ${after ? 'AND (latest, user_id) < ($5, $6)' : ''}
         ORDER BY latest DESC, user_id DESC LIMIT $4
       ) AS of_day ORDER BY latest DESC, user_id DESC LIMIT $4
     ) AS leaders JOIN users USING (id) ORDER BY latest DESC, id DESC`,
    [viewerId, regionCode, dates, limit, ...(after ?? [])],
  );

/** How many of a region's riders hold each streak that is longer than `length`. */
export const tallyLongerStreaks = (db, { regionCode, dates }, length) =>
  db.query(
    `SELECT latest AS current, count(*) FROM streaks
     WHERE region_code = $1 AND last_ride_date = ANY($2::date[]) AND latest > $3
       AND user_id NOT IN (${DELETED_IDS})
     GROUP BY latest`,
    [regionCode, dates, length],
  );
