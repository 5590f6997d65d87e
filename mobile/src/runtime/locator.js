import { isOnEarth } from '@cyclist-safety/shared/calc/fix';
import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { createTurns } from '../lib/inTurn.js';
import { reportFault } from '../lib/reportFault.js';
import { locationChanged, selectIsLocationFailing } from '../store/location.js';
import { createFixTimes } from './locator/fixTimes.js';
import { createOngoingNotice, sosAction } from './locator/ongoingNotice.js';

const LAST_FIX_KEY = 'cache/lastFix';
const STORE_EVERY_MS = 30_000;
const FRESH_MS = 10_000;
const REWATCH_MS = 10_000;

export const allowsLocation = (permission) => permission === 'precise' || permission === 'coarse';

/** The only user of the phone's location: one watcher and one notification, for as long as anything holds it. */
export function createLocator(rider) {
  const { device, storage, store } = rider;
  const holds = new Set();
  const notice = createOngoingNotice(device);
  const inTurn = createTurns();
  const onPhoneClock = createFixTimes(device.clock);
  let source = device.location;
  let stopWatching = null;
  let hasFailed = false;
  let hasDelivered = false;
  let lastFix = null;
  let storedAt = -Infinity;

  async function storeLastFix() {
    if (!lastFix || source !== device.location) return;
    storedAt = lastFix.t;
    await storage.write({ [LAST_FIX_KEY]: lastFix }).catch(reportFault);
  }

  function remember(reported) {
    if (!reported || !isOnEarth(reported)) return null;
    const fix = onPhoneClock(reported, !hasDelivered);
    const isOutdated = lastFix && fix.t < lastFix.t && lastFix.t <= device.clock.now();
    if (!isOutdated) lastFix = fix;
    if (rider.isOpen && Math.abs(lastFix.t - storedAt) >= STORE_EVERY_MS) storeLastFix();
    return fix;
  }

  function noteFailing(isFailing) {
    hasFailed = isFailing;
    if (isFailing !== selectIsLocationFailing(store.getState()))
      store.dispatch(locationChanged({ isFailing }));
  }

  function deliver(reported) {
    noteFailing(false);
    const fix = remember(reported);
    if (!fix) return;
    hasDelivered = true;
    for (const { onFix } of [...holds]) {
      try {
        onFix?.(fix);
      } catch (error) {
        reportFault(error);
      }
    }
  }

  function unwatch() {
    stopWatching?.();
    stopWatching = null;
    hasDelivered = false;
    hasFailed = false;
  }

  async function matchHolds({ ask }) {
    const isHeld = holds.size > 0 && allowsLocation(await source.permission());
    if (isHeld && [...holds].some((hold) => hold.needsFixes)) {
      // A watcher that began with location switched off never starts by itself.
      if (hasFailed) unwatch();
      stopWatching ??= source.watch(deliver, () => noteFailing(true), { ask });
    } else {
      if (stopWatching) storeLastFix();
      unwatch();
      noteFailing(false);
    }
    await (isHeld ? notice.show([...holds]) : notice.end());
  }

  const refresh = (ask = false) => inTurn(() => matchHolds({ ask })).catch(reportFault);

  function addHold(hold, { ask }) {
    holds.add(hold);
    refresh(ask);
    return () => void (holds.delete(hold) && refresh());
  }

  async function locate({ timeoutMs, ask }) {
    const permission = await (ask ? source.requestPermission() : source.permission());
    if (!allowsLocation(permission)) return null;
    if (ask) refresh();
    if (lastFix && stopWatching && Math.abs(device.clock.now() - lastFix.t) <= FRESH_MS) return lastFix;
    return remember(await source.once({ timeoutMs, maxAgeMs: FRESH_MS, ask }));
  }

  async function readPhoneCache() {
    if (!allowsLocation(await source.permission())) return null;
    const fix = await source.once({ timeoutMs: 1, maxAgeMs: DAY_MS, ask: false });
    return fix && isOnEarth(fix) ? fix : null;
  }

  return {
    async start() {
      rider.onClose(device.appState.watch((isInFront) => isInFront && refresh()));
      rider.onClose(device.clock.every(REWATCH_MS, () => hasFailed && refresh()));
      rider.onClose(
        device.notifications.onAction((action) => action === sosAction().id && rider.sos.raise('button')),
      );
      rider.onClose(() => {
        holds.clear();
        return refresh();
      });
      inTurn(notice.clearLeftover).catch(reportFault);
      const stored = await storage.read(LAST_FIX_KEY);
      lastFix ??= stored;
    },

    /**
     * Keeps location running, also with the screen off, until the returned function is called. It asks for no
     * permission, and begins once there is one. `reason` is `recording`, `live` or `sos`.
     */
    hold(reason, onFix) {
      // No dialog may come between an SOS and the dialer.
      return addHold({ reason, onFix, needsFixes: true }, { ask: reason !== 'sos' });
    },
    /** Like `hold`, but for the notification and its Android service alone: it takes no fixes. */
    holdService: (reason) => addHold({ reason, needsFixes: false }, { ask: false }),
    /** Puts `detail` in the notification for as long as `reason` holds location. */
    describe(reason, detail) {
      const hold = [...holds].find((each) => each.reason === reason);
      if (!hold || hold.detail === detail) return;
      hold.detail = detail;
      refresh();
    },
    /** Starts a watcher that could not run before. With `ask`, Android offers to switch Location on. */
    retry: ({ ask = false } = {}) => void refresh(ask),
    /** The newest fix of any age and accuracy, also from before a restart, or null. */
    lastFix: () => lastFix,
    /** The last fix that the phone took for any app, or null. It is not kept, and never throws or asks. */
    lastFixOfPhone: () => readPhoneCache().catch(reportFault),
    permission: () => source.permission(),
    requestPermission: () => source.requestPermission(),
    /** One fresh fix, or null. It never throws, and shows a permission dialog only with `ask`. */
    once: ({ timeoutMs = 15_000, ask = false } = {}) =>
      new Promise((resolve) => {
        const cancelTimeout = ask ? null : device.clock.after(timeoutMs, () => resolve(null));
        locate({ timeoutMs, ask })
          .catch(reportFault)
          .then((fix) => {
            cancelTimeout?.();
            resolve(fix ?? null);
          });
      }),
    /** Takes fixes from `simulated`, which has the shape of `device.location`, or with null from the phone again. */
    simulate(simulated) {
      if (source === (simulated ?? device.location)) return;
      unwatch();
      source = simulated ?? device.location;
      lastFix = null;
      refresh();
    },
  };
}
