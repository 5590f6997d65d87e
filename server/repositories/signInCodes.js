export const replaceCode = (db, { addressHash, codeHash, expiresAt }) =>
  db.query(
    `INSERT INTO sign_in_codes (address_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (address_hash) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
    [addressHash, codeHash, expiresAt],
  );

/** Counts a try and says whether it was right. A right one uses up all the rest, so the code works once. */
export async function tryCode(db, { addressHash, codeHash, now, maxTries }) {
  const attempt = await db.one(
    `UPDATE sign_in_codes SET tries = CASE WHEN code_hash = $2 THEN $4 ELSE tries + 1 END
     WHERE address_hash = $1 AND expires_at > $3 AND tries < $4 RETURNING code_hash = $2 AS is_right`,
    [addressHash, codeHash, now, maxTries],
  );
  return attempt?.isRight === true;
}

export const deleteExpiredCodes = (db, now) =>
  db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
