import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { prepared } from './preparedSql.js';

async function spendIn(limiter, key) {
  const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
  if (consumedPoints <= limiter.points) return;
  const retryAfterSec = Math.max(1, Math.ceil(msBeforeNext / 1000));
  throw new ApiError(429, 'rate_limited', `Too many tries; wait ${retryAfterSec} s`, { retryAfterSec });
}

/** Counts one use of the budget named `key`, in the database so that it holds across servers. */
export function spendOrRefuse(db, key, { count, perSec }) {
  const limiter = new RateLimiterPostgres({
    storeClient: { query: async ({ text, values }) => ({ rows: await db.query(prepared(text), values) }) },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: count,
    duration: perSec,
  });
  return spendIn(limiter, key);
}

/** Gives `spend(key)` for an endpoint's `rateLimit`. */
export function createBudget(db, budget) {
  if (!budget.isPerServer) return (key) => spendOrRefuse(db, key, budget);
  const limiter = new RateLimiterMemory({ points: budget.count, duration: budget.perSec });
  return (key) => spendIn(limiter, key);
}

// The limiter stamps its rows with the system's time, not the server's clock.
export const deleteRenewedBudgets = (db) =>
  db.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
