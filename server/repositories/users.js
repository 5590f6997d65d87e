/** The account with this verified phone or e-mail address, made now if there is none. */
export function findOrCreateUser(db, { phone, email, language, now }) {
  const column = phone ? 'phone' : 'email';
  return db.one(
    `INSERT INTO users (${column}, language, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (${column}) DO UPDATE SET language = users.language RETURNING *`,
    [phone ?? email, language, now],
  );
}

export const updateUser = (db, id, { displayName = null, regionCode = null, language = null }) =>
  db.one(
    `UPDATE users SET display_name = coalesce($2, display_name), region_code = coalesce($3, region_code),
       language = coalesce($4, language)
     WHERE id = $1 RETURNING *`,
    [id, displayName, regionCode, language],
  );
