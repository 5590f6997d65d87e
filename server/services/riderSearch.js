import { nameKeys, searchPrefix, soundKey, typoPrefixes } from '@cyclist-safety/shared/text/nameSearch';
import { z } from 'zod';
import { readCursor, toPage } from '../lib/paging.js';
import { findBranches, findRidersByPrefix } from '../repositories/nameKeys.js';

const MAX_RESULTS = 500;
const MIN_LENGTH_FOR_TYPO = 4;

function sharedLength([...letters], [...previous]) {
  return letters.findIndex((letter, index) => letter !== previous[index]);
}

export function nameKeyRows(name) {
  const spelled = nameKeys(name);
  const keys = [...new Set([...spelled, ...spelled.map(soundKey)])].sort();
  return keys.map((key, index) => ({ key, sharedLength: sharedLength(key, keys[index - 1] ?? '') }));
}

// A typo cannot lie beyond the first letter with which no name goes on. The branches tell that only up to z.
function typoChoices([...typed], branches) {
  const choices = branches.map(({ letters }) => [...letters]);
  const deadEnd = typed.findIndex((letter, index) => letter > 'z' || !choices[index].includes(letter));
  return typed[deadEnd] <= 'z' ? choices.slice(0, deadEnd + 1) : choices;
}

/** Names as typed come before near misses, and within each the rider's own region comes first. */
async function findBest(ctx, user, prefix, limit) {
  const [asTyped, branches] = await Promise.all([
    findRidersByPrefix(ctx.db, user, [prefix], limit),
    [...prefix].length >= MIN_LENGTH_FOR_TYPO && findBranches(ctx.db, prefix),
  ]);
  if (!branches || asTyped.length === limit) return asTyped;
  const readings = [soundKey(prefix), ...typoPrefixes(prefix, typoChoices(prefix, branches))];
  const nearMisses = await findRidersByPrefix(ctx.db, user, readings, limit);
  const byId = new Map([...asTyped, ...nearMisses].map((rider) => [rider.id, rider]));
  return [...byId.values()].slice(0, limit);
}

export async function searchRiders(ctx, user, { q, cursor, limit }) {
  const offset = readCursor(cursor, z.int().min(0).max(MAX_RESULTS)) ?? 0;
  const prefix = searchPrefix(q);
  const riders = prefix ? await findBest(ctx, user, prefix, Math.min(offset + limit + 1, MAX_RESULTS)) : [];
  return toPage(riders.slice(offset), limit, () => offset + limit);
}
