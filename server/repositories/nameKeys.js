import { prepared } from '../lib/preparedSql.js';
import { HIDDEN_IDS, RIDER_COLUMNS } from './riders.js';

export async function replaceNameKeys(db, { id, regionCode }, rows) {
  await db.query('DELETE FROM name_keys WHERE user_id = $1', [id]);
  await db.query(
    `INSERT INTO name_keys (user_id, region_code, key, shared_length)
     SELECT $1, $2, * FROM unnest($3::text[], $4::integer[])`,
    [id, regionCode, rows.map((row) => row.key), rows.map((row) => row.sharedLength)],
  );
}

// Not `chr()`, which refuses it in a database encoded as SQL_ASCII.
const LAST_CHARACTER = '\u{10FFFF}';

const turnsWhere = (condition) => `
  SELECT user_id, row_number() OVER (ORDER BY key, user_id ROWS UNBOUNDED PRECEDING) AS turn FROM name_keys
  WHERE ${condition} AND key >= prefix AND key < prefix || '${LAST_CHARACTER}' AND shared_length < length(prefix)
    AND user_id <> $1 AND user_id NOT IN (TABLE hidden)
  ORDER BY key, user_id LIMIT $3`;

/**
 * The first `limit` other riders with a key that starts with one of `prefixes`, the viewer's region first. The
 * prefixes take turns, so that one common name cannot crowd out the other readings of a typo.
 */
export const findRidersByPrefix = (db, viewer, prefixes, limit) =>
  db.query(
    prepared(`WITH hidden AS (${HIDDEN_IDS}), best AS (
       SELECT user_id AS id, min(turn) AS turn FROM unnest($2::text[]) AS prefix, LATERAL (
         (${turnsWhere('region_code = $4')})
         UNION ALL SELECT user_id, turn + $3 FROM (${turnsWhere('true')}) AS anywhere
       ) AS found
       GROUP BY user_id ORDER BY min(turn), user_id LIMIT $3
     )
     SELECT ${RIDER_COLUMNS} FROM best JOIN users USING (id) ORDER BY turn, id`),
    [viewer.id, prefixes, limit, viewer.regionCode],
  );

/**
 * For each place in `prefix`, the `letters` from space to z with which any key goes on from there. It hops from
 * one letter to the next in the index, which costs far less than trying the whole alphabet in every place.
 */
export const findBranches = (db, prefix) =>
  db.query(
    prepared(`WITH RECURSIVE branches (place, stem, letter) AS (
       SELECT place::int, left($1, place::int - 1), chr(31) COLLATE "C"
       FROM unnest(string_to_array($1, NULL)) WITH ORDINALITY AS typed (letter, place)
       UNION ALL SELECT place, stem, next.letter FROM branches, LATERAL (
         SELECT substr(key, place, 1) AS letter FROM name_keys
         WHERE key >= stem || chr(ascii(branches.letter) + 1) AND key < stem || '{' ORDER BY key LIMIT 1
       ) AS next
     )
     SELECT replace(string_agg(letter, ''), chr(31), '') AS letters FROM branches GROUP BY place ORDER BY place`),
    [prefix],
  );
