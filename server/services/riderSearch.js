import { nameKeys, searchPrefix, typoPrefixes } from '@cyclist-safety/shared/text/nameSearch';
import { z } from 'zod';
import { readCursor, toPage } from '../lib/paging.js';
import { findBranches, findIdsByPrefix } from '../repositories/nameKeys.js';
import { findVisibleRiders } from '../repositories/riders.js';

const MAX_RESULTS = 500;
const MIN_LENGTH_FOR_TYPO = 4;

function sharedLength([...letters], [...previous]) {
  return letters.findIndex((letter, index) => letter !== previous[index]);
}

export const nameKeyRows = (name) =>
  nameKeys(name).map((key, index, keys) => ({ key, sharedLength: sharedLength(key, keys[index - 1] ?? '') }));

/** Names as typed come before near misses, and within each the rider's own region comes first. */
async function findBestIds(ctx, user, prefix, limit) {
  const [asTyped, branches] = await Promise.all([
    findIdsByPrefix(ctx.db, user, [prefix], limit),
    [...prefix].length >= MIN_LENGTH_FOR_TYPO && findBranches(ctx.db, prefix),
  ]);
  if (!branches || asTyped.length === limit) return asTyped;
  const readings = typoPrefixes(prefix, (index) => [...branches[index].letters]);
  const nearMisses = await findIdsByPrefix(ctx.db, user, readings, limit);
  return [...new Set([...asTyped, ...nearMisses])].slice(0, limit);
}

export async function searchRiders(ctx, user, { q, cursor, limit }) {
  const offset = readCursor(cursor, z.int().min(0).max(MAX_RESULTS)) ?? 0;
  const prefix = searchPrefix(q);
  const ids = prefix ? await findBestIds(ctx, user, prefix, Math.min(offset + limit + 1, MAX_RESULTS)) : [];
  const { items, nextCursor } = toPage(ids.slice(offset), limit, () => offset + limit);
  return { items: await findVisibleRiders(ctx.db, user.id, items), nextCursor };
}
