import { inTransaction, perServer } from './context.js';

const lastInLine = perServer(() => new Map());

/**
 * `inTransaction`, after this server's earlier ones of the same `name`. Calls that would wait for one
 * database lock wait here instead, where a flood of them holds one connection and not all.
 */
export function inTurn(ctx, name, work) {
  const lines = lastInLine(ctx);
  const turn = Promise.allSettled([lines.get(name)])
    .then(() => inTransaction(ctx, work))
    .finally(() => lines.get(name) === turn && lines.delete(name));
  lines.set(name, turn);
  return turn;
}
