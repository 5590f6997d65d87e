/** Null if this address has had this kind of notice of this event. */
export const insertNotice = (db, { sosId, userId, kind, channel, address, name, status, createdAt }) =>
  db.one(
    `INSERT INTO sos_notices (sos_id, user_id, kind, channel, address, name, status, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING RETURNING *`,
    [sosId, userId, kind, channel, address, name, status, createdAt],
  );

/** The next notice of this event that is still to go to this address. */
export const findNextWaiting = (db, { sosId, channel, address }) =>
  db.one(
    `SELECT id, channel FROM sos_notices
     WHERE sos_id = $1 AND channel = $2 AND address = $3 AND status = 'waiting' ORDER BY id LIMIT 1`,
    [sosId, channel, address],
  );

/** `isOvertaken` says that the same address has since been alerted to another SOS, which is still open. */
export const findWaitingNotice = (db, id) =>
  db.one(
    `SELECT n.*, u.display_name, u.language, u.region_code,
       EXISTS (
         SELECT FROM sos_events newer JOIN sos_notices told ON told.sos_id = newer.id
         WHERE newer.user_id = n.user_id AND newer.arrival > e.arrival AND newer.resolved_at IS NULL
           AND told.address = n.address
       ) AS is_overtaken
     FROM sos_notices n JOIN sos_events e ON e.id = n.sos_id JOIN users u ON u.id = n.user_id
     WHERE n.id = $1 AND n.status = 'waiting'`,
    [id],
  );

export const setNoticeStatus = (db, id, status) =>
  db.query('UPDATE sos_notices SET status = $2 WHERE id = $1', [id, status]);

/** When this rider's alerts of one trigger were last let through to a channel. */
export const findAlertTimes = (db, { userId, trigger }, channel, since) =>
  db.query(
    `SELECT n.created_at FROM sos_notices n JOIN sos_events e ON e.id = n.sos_id
     WHERE n.user_id = $1 AND n.status IN ('waiting', 'accepted', 'test') AND n.created_at > $4
       AND n.kind = 'alert' AND n.channel = $3 AND e.trigger = $2`,
    [userId, trigger, channel, since],
  );

/** Each address that was sent an alert of these events, with the latest of them. */
export const findAlertedAddresses = (db, sosIds) =>
  db.query(
    `SELECT DISTINCT ON (channel, address) sos_id, user_id, channel, address, name FROM sos_notices
     WHERE sos_id = ANY($1::uuid[]) AND kind = 'alert' AND channel <> 'app'
       AND status IN ('waiting', 'accepted', 'test')
     ORDER BY channel, address, id DESC`,
    [sosIds],
  );

/** The app is listed only once the contact has looked, so that an SOS cannot probe who has an account. */
export const findRecipients = (db, sosIds) =>
  db.query(
    `SELECT sos_id, name, channel, status FROM sos_notices
     WHERE sos_id = ANY($1::uuid[]) AND kind = 'alert' AND (channel <> 'app' OR status = 'seen') ORDER BY id`,
    [sosIds],
  );

/** When the text or e-mail that has waited longest for a gateway was queued, or null. */
export async function findOldestUndeliveredNoticeTime(db) {
  const { oldest } = await db.one(
    "SELECT min(created_at) AS oldest FROM sos_notices WHERE status = 'waiting' AND channel <> 'app'",
  );
  return oldest;
}
