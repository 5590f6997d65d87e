import { randomBytes } from 'node:crypto';

/** A random secret made at first use. It lives in the database so that all servers share it. */
export async function lastingSecret(db, name) {
  const { value } = await db.one(
    `INSERT INTO secrets (name, value) VALUES ($1, $2)
     ON CONFLICT (name) DO UPDATE SET name = excluded.name RETURNING value`,
    [name, randomBytes(32).toString('base64url')],
  );
  return value;
}
