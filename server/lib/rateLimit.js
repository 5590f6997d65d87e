import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

/**
 * Counts one use of the budget named `key`, in the database so that it holds across servers.
 * Resolves to 0 within the budget, and past it to the seconds until it is renewed.
 */
async function spend(db, key, { count, perSec }) {
  const limiter = new RateLimiterPostgres({
    storeClient: { query: async ({ text, values }) => ({ rows: await db.query(text, values) }) },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: count,
    duration: perSec,
  });
  const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
  return consumedPoints > count ? Math.max(1, Math.ceil(msBeforeNext / 1000)) : 0;
}

export async function spendOrRefuse(db, key, budget) {
  const retryAfterSec = await spend(db, key, budget);
  if (retryAfterSec) {
    throw new ApiError(429, 'rate_limited', `Too many tries; wait ${retryAfterSec} s`, { retryAfterSec });
  }
}

// The limiter stamps its rows with the system's time, not the server's clock.
export const deleteRenewedBudgets = (db) =>
  db.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
