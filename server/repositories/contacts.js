export const findContact = (db, userId) =>
  db.one('SELECT * FROM emergency_contacts WHERE user_id = $1', [userId]);

export const upsertContact = (db, userId, { name, phone, email = null }) =>
  db.one(
    `INSERT INTO emergency_contacts (user_id, name, phone, email) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET name = $2, phone = $3, email = $4 RETURNING *`,
    [userId, name, phone, email],
  );

export const deleteContact = (db, userId) =>
  db.query('DELETE FROM emergency_contacts WHERE user_id = $1', [userId]);
