import { id, timestamp } from '@cyclist-safety/shared/schemas/common';
import { z } from 'zod';
import { invalidField } from './errors.js';

/**
 * Cuts a page from rows that were fetched with `LIMIT limit + 1`.
 * `positionOf(row)` gives the sort values that the next page continues after.
 */
export function toPage(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit ? Buffer.from(JSON.stringify(positionOf(items.at(-1)))).toString('base64url') : null;
  return { items, nextCursor };
}

/** The position inside a cursor, checked against `schema`, or null for the first page. */
export function readCursor(cursor, schema) {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'invalid', 'Not a cursor of this list');
  }
}

const timePosition = z.tuple([timestamp, id]);

/** For a list sorted by a time and then by id: those two, or null for the first page. */
export const readTimeCursor = (cursor) => readCursor(cursor, timePosition);
