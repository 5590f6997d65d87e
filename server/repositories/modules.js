const TEXTS = `SELECT id, topic, audience, position, position IS NOT NULL AS is_bundled,
    language, title, body, quiz, revision, md5(quiz::text) AS quiz_version
  FROM modules JOIN module_texts ON module_id = id`;

/** Each lesson in `language`, or in the other one if it has not been translated. */
export const findModules = (db, { language, audience = null }) =>
  db.query(
    `SELECT * FROM (
       SELECT DISTINCT ON (id) * FROM (${TEXTS}) texts
       WHERE $2::text IS NULL OR audience IN ($2, 'both') ORDER BY id, language <> $1
     ) chosen ORDER BY position, title`,
    [language, audience],
  );

/** One lesson in each of its languages, `language` first. */
export const findModuleTexts = (db, id, language) =>
  db.query(`${TEXTS} WHERE id = $1 ORDER BY language <> $2`, [id, language]);

export const countModules = async (db) => (await db.one('SELECT count(*) FROM modules')).count;

export const upsertBundledModule = (db, { topic, position, audience, language, title, body, quiz }) =>
  db.query(
    `WITH lesson AS (
       INSERT INTO modules (topic, position, audience) VALUES ($1, $2, $3)
       ON CONFLICT (topic) DO UPDATE
       SET position = $2, audience = CASE WHEN modules.is_edited THEN modules.audience ELSE $3 END
       RETURNING id
     )
     INSERT INTO module_texts AS stored (module_id, language, title, body, quiz)
     SELECT id, $4, $5, $6, $7::text::jsonb FROM lesson
     ON CONFLICT (module_id, language) DO UPDATE
     SET title = $5, body = $6, quiz = excluded.quiz, revision = stored.revision + 1
     WHERE NOT stored.is_edited AND (stored.title, stored.body, stored.quiz) <> ($5, $6, excluded.quiz)`,
    [topic, position, audience, language, title, body, JSON.stringify(quiz)],
  );

/** Resolves to null if the stored text is no longer at `revision`. A new lesson's topic is its id. */
export const upsertEditedModule = (db, { id, language, audience, title, body, quiz, revision = null }) =>
  db.one(
    `WITH lesson AS (
       INSERT INTO modules (id, topic, audience, is_edited) VALUES ($1::uuid, $1::uuid::text, $3, true)
       ON CONFLICT (id) DO UPDATE SET audience = $3, is_edited = true RETURNING id
     )
     INSERT INTO module_texts AS stored (module_id, language, title, body, quiz, is_edited)
     SELECT id, $2, $4, $5, $6::text::jsonb, true FROM lesson
     ON CONFLICT (module_id, language) DO UPDATE
     SET title = $4, body = $5, quiz = excluded.quiz, is_edited = true, revision = stored.revision + 1
     WHERE stored.revision = coalesce($7, stored.revision)
       OR (stored.title, stored.body, stored.quiz) = ($4, $5, excluded.quiz)
     RETURNING revision`,
    [id, language, audience, title, body, JSON.stringify(quiz), revision],
  );

/** Makes writers of lessons take turns until the transaction ends. Readers are not held up. */
export const lockModules = (db) => db.query('LOCK TABLE modules IN SHARE ROW EXCLUSIVE MODE');

export const deleteModule = (db, id) => db.query('DELETE FROM modules WHERE id = $1', [id]);
