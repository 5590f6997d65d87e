const names = new Map();

/**
 * Marks a frequent statement that each PostgreSQL connection should plan once instead of on every call. It must name
 * its result's columns, since a `*` fails once a newer server has added one, and one plan must suit all its inputs.
 */
export function prepared(sql) {
  if (!names.has(sql)) names.set(sql, `prepared_${names.size}`);
  return sql;
}

export const preparedName = (sql) => names.get(sql);
