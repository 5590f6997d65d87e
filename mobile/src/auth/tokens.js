import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { contract } from '@cyclist-safety/shared/contract';
import { deserialise, serialise } from '../data/storage.js';
import { reportFault } from '../lib/reportFault.js';
import { waitAtMost } from '../lib/waitAtMost.js';

// An SOS may be waiting for the token.
const KEYCHAIN_WAIT_MS = 5000;

/**
 * One rider's tokens, and `api`, which makes calls with them. `onExpiry(isExpired)` only tells that a new
 * sign-in is needed: nothing here signs a rider out.
 */
export function createTokens({ keychain, clock, call, userId, onExpiry }) {
  let tokens = null;
  let isUnsaved = false;
  let isExpired = false;
  let refreshing = null;

  const setExpired = (value) => onExpiry((isExpired = value));

  const store = (pair) =>
    waitAtMost(
      clock,
      KEYCHAIN_WAIT_MS,
      keychain.write(serialise({ userId, ...pair })).then(() => true),
    );

  async function save() {
    if (await store(tokens)) isUnsaved = false;
  }

  async function adopt({ accessToken, refreshToken }) {
    tokens = { accessToken, refreshToken };
    isUnsaved = true;
    await save();
    setExpired(false);
  }

  async function current() {
    if (isUnsaved) await save();
    if (tokens) return tokens;
    const stored = await waitAtMost(clock, KEYCHAIN_WAIT_MS, keychain.read().then(deserialise));
    if (stored?.userId === userId) tokens ??= stored;
    setExpired(!tokens);
    if (!tokens) throw new ApiError(401, 'unauthorized', 'Sign in again');
    return tokens;
  }

  async function renew({ refreshToken }) {
    // A sign-in or sign-out during a call wins over its reply.
    const isStillHeld = () => tokens?.refreshToken === refreshToken;
    try {
      let renewed = await call(contract.auth.refresh, { body: { refreshToken } });
      // Using the new pair would spend the stored one, and the next start would find the rider signed out.
      if (isStillHeld() && !(await store(renewed))) {
        renewed = await call(contract.auth.refresh, { body: { refreshToken, couldNotStore: true } });
      }
      if (!isStillHeld()) return;
      tokens = renewed;
      setExpired(false);
    } catch (error) {
      if (error.status === 401 && isStillHeld()) setExpired(true);
      throw error;
    }
  }

  const refresh = (used) => (refreshing ??= renew(used).finally(() => (refreshing = null)));

  /** Runs `attempt(accessToken)`, and once more with a new token if it throws an error of status 401. */
  async function withToken(attempt) {
    const used = await current();
    try {
      return await attempt(used.accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
      if (used === tokens) await refresh(used);
      return attempt((await current()).accessToken);
    }
  }

  return {
    adopt,
    withToken,
    async api(endpoint, input) {
      const reply = await withToken((accessToken) => call(endpoint, { ...input, accessToken }));
      // A server that refused good tokens for a while takes them again.
      if (isExpired && endpoint.access === 'rider') setExpired(false);
      return reply;
    },
    async revoke() {
      const spent = await current().catch(() => null);
      tokens = null;
      isUnsaved = false;
      await keychain.clear().catch(reportFault);
      // Not awaited, and its failure is harmless: the token now exists nowhere but in this call.
      if (spent) call(contract.auth.signOut, { body: { refreshToken: spent.refreshToken } }).catch(() => {});
    },
  };
}
