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
  let refreshing = null;

  async function save() {
    const saved = keychain.write(serialise({ userId, ...tokens })).then(() => (isUnsaved = false));
    await waitAtMost(clock, KEYCHAIN_WAIT_MS, saved);
  }

  async function adopt({ accessToken, refreshToken }) {
    tokens = { accessToken, refreshToken };
    isUnsaved = true;
    await save();
    onExpiry(false);
  }

  async function current() {
    if (isUnsaved) await save();
    if (tokens) return tokens;
    const stored = await waitAtMost(clock, KEYCHAIN_WAIT_MS, keychain.read().then(deserialise));
    if (stored?.userId === userId) tokens ??= stored;
    onExpiry(!tokens);
    if (!tokens) throw new ApiError(401, 'unauthorized', 'Sign in again');
    return tokens;
  }

  function refresh({ refreshToken }) {
    refreshing ??= call(contract.auth.refresh, { body: { refreshToken } })
      .then(
        // A sign-in or sign-out during the call wins over its reply.
        (renewed) => tokens?.refreshToken === refreshToken && adopt(renewed),
        (error) => {
          if (error.status === 401 && tokens?.refreshToken === refreshToken) onExpiry(true);
          throw error;
        },
      )
      .finally(() => (refreshing = null));
    return refreshing;
  }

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
    api: (endpoint, input) => withToken((accessToken) => call(endpoint, { ...input, accessToken })),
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
