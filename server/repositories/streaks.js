export const findStreak = (db, userId) => db.one('SELECT * FROM streaks WHERE user_id = $1', [userId]);
