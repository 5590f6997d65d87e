import { createTokens } from '../auth/tokens.js';
import { createStorage } from '../data/storage.js';
import { reportFault } from '../lib/reportFault.js';
import { expiryChanged } from '../store/session.js';
import { MANAGERS } from './managers.js';

// One manager's fault must not keep the others, above all SOS, from running.
async function runEach(steps, argument) {
  for (const step of steps) {
    try {
      await step?.(argument);
    } catch (error) {
      reportFault(error);
    }
  }
}

/** Builds and starts everything that belongs to one account. Each manager is given the result. */
export async function openRider({ device, store, call, onReconnect, saveAccount }, userId, freshTokens) {
  const cleanUps = [];
  const tokens = createTokens({
    keychain: device.keychain,
    clock: device.clock,
    call,
    userId,
    onExpiry: (isExpired) => rider.isOpen && store.dispatch(expiryChanged(isExpired)),
  });
  const rider = {
    userId,
    device,
    store,
    tokens,
    saveAccount,
    api: tokens.api,
    storage: createStorage(device.storage, `rider/${userId}/`),
    isOpen: true,
    /** `cleanUp({isSigningOut, erase})` runs when the account closes. */
    onClose: (cleanUp) => cleanUps.unshift(cleanUp),
    /** `listener` runs when the network returns, the app comes to the front or a sign-in is renewed. */
    onReconnect: (listener) => rider.onClose(onReconnect(listener)),
    async close(reason = {}) {
      await runEach(cleanUps, reason);
      rider.isOpen = false;
    },
  };

  if (freshTokens) await tokens.adopt(freshTokens);
  for (const [name, create] of Object.entries(MANAGERS)) rider[name] = create(rider);
  await runEach(Object.keys(MANAGERS).map((name) => rider[name].start));
  // Only now, because a write's hooks may call any manager.
  rider.outbox.retry();
  return rider;
}
