export const findRideTotals = (db, userId) =>
  db.one('SELECT * FROM ride_totals WHERE user_id = $1', [userId]);

export const findRankedRides = (db, userId) =>
  db.query(
    `SELECT started_at, ended_at, distance_m, moving_sec, local_date, collab_group_id FROM rides
     WHERE user_id = $1 AND unranked_reason IS NULL`,
    [userId],
  );

export const saveRideTotals = (db, userId, totals) =>
  db.query(
    `INSERT INTO ride_totals
       (user_id, ride_count, distance_m, moving_sec, longest_ride_m, full_ride_count, together_count)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id) DO UPDATE SET ride_count = $2, distance_m = $3, moving_sec = $4,
       longest_ride_m = $5, full_ride_count = $6, together_count = $7`,
    [
      userId,
      totals.rideCount,
      totals.distanceM,
      totals.movingSec,
      totals.longestRideM,
      totals.fullRideCount,
      totals.togetherCount,
    ],
  );
