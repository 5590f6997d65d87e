const [INT8, DATE, TIMESTAMPTZ, NUMERIC] = [20, 1082, 1184, 1700];

/** Makes both drivers agree: counts are numbers, dates are `YYYY-MM-DD` and timestamps are ISO strings. */
export const PARSERS = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (text) => text,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
};

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function toRecords({ fields, rows }) {
  const names = fields.map((field) => camelCase(field.name));
  return rows.map((row) => {
    const record = {};
    for (let i = 0; i < names.length; i++) record[names[i]] = row[i];
    return record;
  });
}

/**
 * What repositories see of a driver. `run` gives rows as arrays. Without `tx`, the handle is already
 * inside a transaction, and a nested one joins it.
 */
export function createHandle(run, tx) {
  const handle = {
    query: async (sql, params = []) => toRecords(await run(sql, params)),
    one: async (sql, params) => (await handle.query(sql, params))[0] ?? null,
    tx: tx ?? ((work) => work(handle)),
  };
  return handle;
}
