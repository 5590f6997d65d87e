/** Every table of the schema, each after those that it refers to. */
async function listTables(db) {
  const tables = await db.query(
    "SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' ORDER BY oid",
  );
  return tables.map(({ relname }) => relname);
}

/** Every row of every table as JSON text, by table. */
export async function dumpTables(db) {
  const dump = {};
  for (const table of await listTables(db)) {
    const rows = await db.query(`SELECT row_to_json(t)::text AS json FROM ${table} t ORDER BY 1`);
    dump[table] = rows.map(({ json }) => json);
  }
  return dump;
}

/** Resolves to a function that puts every table back as it is now, with no rate limit spent. */
export async function saveTables(db) {
  await db.query('DELETE FROM rate_limits');
  await db.query('CREATE SCHEMA saved');
  // The job runner keeps writing to its own tables.
  const tables = (await listTables(db)).filter((table) => !table.startsWith('job'));
  for (const table of tables) await db.query(`CREATE TABLE saved.${table} AS TABLE ${table}`);
  // `xmin` is the transaction that wrote a row, so only what has changed since the last time is touched.
  const removals = tables.map((table) => `DELETE FROM ${table} WHERE xmin::text::bigint > since;`);
  const refills = tables.map(
    (table) => `IF (SELECT count(*) FROM ${table}) < (SELECT count(*) FROM saved.${table}) THEN
      INSERT INTO ${table} OVERRIDING SYSTEM VALUE
      SELECT * FROM saved.${table} s WHERE s::text NOT IN (SELECT t::text FROM ${table} t);
    END IF;`,
  );
  await db.query('CREATE TABLE saved.mark AS SELECT txid_current() AS xid');
  await db.query(
    `CREATE PROCEDURE saved.restore() LANGUAGE plpgsql AS $$
     DECLARE since bigint := (TABLE saved.mark);
     BEGIN
       ${[...removals, ...refills].join('\n')}
       UPDATE saved.mark SET xid = txid_current();
     END $$`,
  );
  return () => db.query('CALL saved.restore()');
}
