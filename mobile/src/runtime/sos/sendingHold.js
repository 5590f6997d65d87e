import { sosCreation } from '../../data/writes/sos.js';
import { watchStore } from '../../store/index.js';

/** Keeps Android from suspending the app, and the retries with it, while any word of an SOS is unsent. */
export function createSendingHold(rider) {
  let storingCount = 0;
  let isClosed = false;
  let release = null;

  function match() {
    const isNeeded = !isClosed && (storingCount > 0 || rider.outbox.hasQueued(sosCreation.lane));
    if (isNeeded) return void (release ??= rider.locator.holdService('sosUnsent'));
    release?.();
    release = null;
  }

  return {
    start() {
      rider.onClose(watchStore(rider.store, (state) => state.outbox, match));
      rider.onClose(() => (isClosed = true));
      match();
    },
    /** Holds from before a write is stored, because the service cannot be started from behind the dialer. */
    during(storing) {
      storingCount++;
      match();
      return storing.finally(() => {
        storingCount--;
        match();
      });
    },
  };
}
