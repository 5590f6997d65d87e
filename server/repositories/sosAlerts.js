/** Links the event to every other account that signed in with the contact's number or address. */
export const insertAppNotices = (db, event, { name, phone, email }, now) =>
  db.query(
    `INSERT INTO sos_notices (sos_id, user_id, kind, channel, address, name, linked_user_id, status, created_at)
     SELECT $1, $2, 'alert', 'app', u.id::text, $3, u.id, 'waiting', $6 FROM users u
     WHERE (u.phone = $4 OR u.email = $5) AND u.id <> $2 AND u.deleted_at IS NULL
     ON CONFLICT DO NOTHING`,
    [event.id, event.userId, name, phone, email, now],
  );

export const findLinkedUsers = (db, sosIds) =>
  db.query(
    "SELECT DISTINCT linked_user_id AS id FROM sos_notices WHERE sos_id = ANY($1::uuid[]) AND channel = 'app'",
    [sosIds],
  );

/** Each rider's latest event that this contact was alerted to: open ones first, then the newest. */
export const findAlerts = (db, linkedUserId, { since, limit }) =>
  db.query(
    `SELECT * FROM (
       SELECT DISTINCT ON (e.user_id) e.*, u.display_name AS rider_name, u.phone AS rider_phone, u.region_code,
         n.status = 'seen' AS is_seen
       FROM sos_notices n JOIN sos_events e ON e.id = n.sos_id JOIN users u ON u.id = e.user_id
       WHERE n.linked_user_id = $1 AND n.created_at > $2 AND u.deleted_at IS NULL
       ORDER BY e.user_id, e.arrival DESC
     ) latest ORDER BY resolved_at IS NULL DESC, arrival DESC LIMIT $3`,
    [linkedUserId, since, limit],
  );

/** Gives the rider's id, or null if this account was not alerted. */
export const markAlertSeen = (db, linkedUserId, sosId) =>
  db.one(
    "UPDATE sos_notices SET status = 'seen' WHERE linked_user_id = $1 AND sos_id = $2 RETURNING user_id",
    [linkedUserId, sosId],
  );
