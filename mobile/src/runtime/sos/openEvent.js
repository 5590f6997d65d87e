import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import { createTurns } from '../../lib/inTurn.js';
import { reportFault } from '../../lib/reportFault.js';
import { sosChanged } from '../../store/sos.js';

const KEY = 'sos/open';
const FORGOTTEN_AFTER_MS = 24 * HOUR_MS;

/** The SOS that has not been ended, kept in the store and on the phone. Storage can fail it but never hold it up. */
export function createOpenEvent(rider, sendingHold) {
  const { store, storage, device } = rider;
  const inTurn = createTurns();
  const get = () => (rider.isOpen ? store.getState().sos.open : null);
  const set = (open) => store.dispatch(sosChanged({ open }));
  const ageMs = () => Math.abs(device.clock.now() - Date.parse(get().createdAt));

  return {
    get,
    set,
    ageMs,
    /** An SOS that nobody ended must not, days later, send out where the rider lives. */
    isLive: () => get() !== null && ageMs() < FORGOTTEN_AFTER_MS,
    /** Does nothing if event `id` is no longer the open one. */
    change(id, changes) {
      if (get()?.id !== id) return;
      set({ ...get(), ...changes });
      storage.write({ [KEY]: get() }).catch(reportFault);
    },
    /** Stores a write together with the event as it now is, and starts sending it. */
    queue: (write, payload) =>
      sendingHold.during(inTurn(() => rider.outbox.add(write, payload, { [KEY]: get() }))),
    /** Resolves to the stored event, unless there is none or a press has come first. */
    async restore() {
      const stored = await storage.read(KEY);
      if (!stored || get()) return null;
      set(stored);
      return stored;
    },
  };
}
