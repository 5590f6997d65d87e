const untitleCopies = (db, userId) => db.query("UPDATE rides SET title = '' WHERE tagged_by = $1", [userId]);

/** Frees the phone and address too, so that signing in with them makes a new, empty account. */
export async function closeAccount(db, userId, now) {
  await db.query('UPDATE users SET deleted_at = $2, phone = NULL, email = NULL WHERE id = $1', [userId, now]);
  await db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await db.query('DELETE FROM event_members WHERE user_id = $1', [userId]);
  await untitleCopies(db, userId);
  await db.query(
    `UPDATE events SET cancelled_at = $2
     WHERE requester_id = $1 AND cancelled_at IS NULL AND (starts_at > $2 OR status = 'pending')`,
    [userId, now],
  );
}

/** Blanks the rider's words in what outlives them. The rest goes with their row, by its foreign keys. */
export async function eraseAccount(db, userId) {
  await db.query("DELETE FROM hazards WHERE reporter_id = $1 AND status <> 'approved'", [userId]);
  await db.query(
    "UPDATE hazards SET note = '', photo_key = NULL, created_at = reviewed_at WHERE reporter_id = $1",
    [userId],
  );
  // Again, for a ride whose upload was under way when the account closed.
  await untitleCopies(db, userId);
  await db.query(
    'UPDATE rides SET event_id = NULL WHERE event_id IN (SELECT id FROM events WHERE requester_id = $1)',
    [userId],
  );
  await db.query("DELETE FROM rate_limits WHERE key LIKE '%' || $1", [userId]);
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}
