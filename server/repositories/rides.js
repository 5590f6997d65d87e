import { toIso } from '@cyclist-safety/shared/calc/units';

const RIDES = `SELECT r.*, tagger.display_name AS tagged_by_name, coalesce(t.outline, '[]') AS outline
  FROM rides r
  LEFT JOIN users tagger ON tagger.id = r.tagged_by AND tagger.deleted_at IS NULL
  LEFT JOIN ride_tracks t ON t.ride_id = r.id AND t.recorded_by IN (r.user_id, tagger.id)`;

/** Stores a ride with its `outline`, `packedPoints` and `gaps`. Resolves to `{id}`, or to null if that id is in use. */
export const insertRide = (db, ride) =>
  db.one(
    `WITH added AS (
       INSERT INTO rides (id, user_id, title, started_at, ended_at, distance_m, moving_sec, avg_kmh, max_kmh,
         local_date, zone_label, region_code, unranked_reason, route_id, event_id, collab_group_id, tagged_by)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
       ON CONFLICT DO NOTHING RETURNING id, coalesce(tagged_by, user_id) AS recorded_by
     )
     INSERT INTO ride_tracks (ride_id, recorded_by, outline, packed_points, gaps)
     SELECT id, recorded_by, $18::text::jsonb, $19, $20::text::jsonb FROM added RETURNING ride_id AS id`,
    [
      ride.id,
      ride.userId,
      ride.title,
      toIso(ride.startedAt),
      toIso(ride.endedAt),
      ride.distanceM,
      ride.movingSec,
      ride.avgKmh,
      ride.maxKmh,
      ride.localDate,
      ride.zoneLabel,
      ride.regionCode,
      ride.unrankedReason,
      ride.routeId ?? null,
      ride.eventId ?? null,
      ride.collabGroupId ?? null,
      ride.taggedBy ?? null,
      JSON.stringify(ride.outline),
      ride.packedPoints.join('\n'),
      JSON.stringify(ride.gaps),
    ],
  );

export const findRide = (db, userId, id) =>
  db.one(`${RIDES} WHERE r.user_id = $1 AND r.id = $2`, [userId, id]);

export const findRides = (db, userId, after, limit) =>
  db.query(
    `${RIDES} WHERE r.user_id = $1 AND ($2::timestamptz IS NULL OR (r.started_at, r.id) < ($2, $3::uuid))
     ORDER BY r.started_at DESC, r.id DESC LIMIT $4`,
    [userId, ...(after ?? [null, null]), limit],
  );

/** A copy's track is empty once the rider who recorded it has asked for deletion. */
export async function findTrack(db, rideId) {
  const track = await db.one(
    `SELECT t.packed_points, t.gaps FROM ride_tracks t JOIN users u ON u.id = t.recorded_by
     WHERE t.ride_id = $1 AND u.deleted_at IS NULL`,
    [rideId],
  );
  return { packedPoints: track?.packedPoints ? track.packedPoints.split('\n') : [], gaps: track?.gaps ?? [] };
}

export const deleteRide = (db, userId, id) =>
  db.one(
    `WITH gone AS (DELETE FROM rides WHERE user_id = $1 AND id = $2 RETURNING id, user_id)
     INSERT INTO deleted_rides (id, user_id) SELECT id, user_id FROM gone RETURNING id`,
    [userId, id],
  );

export const findDeletedRide = (db, id) => db.one('SELECT user_id FROM deleted_rides WHERE id = $1', [id]);
