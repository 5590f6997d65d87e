export const findAchievements = (db, userId) =>
  db.query('SELECT * FROM achievements WHERE user_id = $1 ORDER BY earned_at DESC, code', [userId]);

export const insertAchievements = (db, userId, codes, now) =>
  db.query(
    `INSERT INTO achievements (user_id, code, earned_at) SELECT $1, unnest($2::text[]), $3
     ON CONFLICT DO NOTHING`,
    [userId, codes, now],
  );

export const markAchievementsSeen = (db, userId, codes) =>
  db.query('UPDATE achievements SET is_new = false WHERE user_id = $1 AND code = ANY($2::text[])', [
    userId,
    codes,
  ]);
