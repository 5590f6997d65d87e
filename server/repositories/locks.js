/** Makes other transactions that take the same `name` wait until this one ends, on every server. */
export const takeLock = (db, name) =>
  db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);

/** Held while a rider's streak, totals or badges are worked out, so that each count sees the last one's rows. */
export const lockRider = (db, userId) => takeLock(db, `rider:${userId}`);
