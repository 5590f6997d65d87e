export const findResult = (db, id) => db.one('SELECT * FROM quiz_results WHERE id = $1', [id]);

/** The result of this id, stored now if there is none. It may be another rider's. */
export const findOrInsertResult = (db, { id, userId, moduleId, score, total, now }) =>
  db.one(
    `INSERT INTO quiz_results (id, user_id, module_id, score, total, taken_at) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET score = quiz_results.score RETURNING *`,
    [id, userId, moduleId, score, total, now],
  );

export const findBestResults = (db, userId) =>
  db.query(
    `SELECT DISTINCT ON (module_id) * FROM quiz_results WHERE user_id = $1
     ORDER BY module_id, score::float / total DESC, taken_at DESC`,
    [userId],
  );
