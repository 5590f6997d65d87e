import { gradePosition, NO_POSITION } from '@cyclist-safety/shared/calc/sosPosition';
import { toIso } from '@cyclist-safety/shared/calc/units';
import { sosUpdate } from '../../data/writes/sos.js';

const FIRST_FIX_WAIT_MS = 2000;
const ROUGH_FIX_DELAY_MS = 30_000;

export const positionIn = ({ lat, lng, accuracyM, fixAt }) => ({ lat, lng, accuracyM, fixAt });

/** A fix dated in the future was taken before the clock was set back, and must not pass for a fresh one. */
export function positionFrom(fix, now) {
  if (!fix) return NO_POSITION;
  const fixAt = toIso(now - Math.abs(now - fix.t));
  return { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM >= 0 ? fix.accuracyM : null, fixAt };
}

const isUsable = (grade) => grade === 'good' || grade === 'rough';

/**
 * Keeps locating until the open event has a good position, and sends that on. `firstFix` resolves once it has
 * any fresh one, or it is no use waiting longer.
 */
export function startLocating({ device, locator }, openEvent) {
  const { clock, appState } = device;
  const { id, createdAt } = openEvent.get();
  const gradeAtFirst = gradePosition(openEvent.get());
  const cleanUps = [];
  const stop = () => cleanUps.splice(0).forEach((cleanUp) => cleanUp());
  let isUnsent = false;
  let hasWaited = false;

  function send() {
    isUnsent = false;
    openEvent.queue(sosUpdate, { params: { id }, body: positionIn(openEvent.get()) });
  }

  function consider(fix) {
    if (!openEvent.isLive()) stop();
    if (!fix || cleanUps.length === 0) return;
    const known = openEvent.get();
    const position = positionFrom(fix, clock.now());
    const grade = gradePosition({ ...position, createdAt: toIso(clock.now()) });
    const lacksFreshFix = !isUsable(gradePosition(known));
    if (!isUsable(grade)) {
      const isLater = known.fixAt === null || position.fixAt > known.fixAt;
      if (lacksFreshFix && isLater && !hasWaited) openEvent.change(id, position);
      return;
    }
    const isNews = grade === 'good' || lacksFreshFix || position.accuracyM < known.accuracyM / 2;
    if (!isNews) return;
    openEvent.change(id, { ...position, fixAt: position.fixAt > createdAt ? position.fixAt : createdAt });
    isUnsent = true;
    if (grade !== 'good') return;
    send();
    stop();
  }

  // A rough fix waits a little, because a good one usually follows and then the contact needs only one text.
  function sendRoughFix() {
    if (!openEvent.isLive()) stop();
    else if (isUnsent) send();
  }

  const firstFix = new Promise((resolve) => {
    if (isUsable(gradeAtFirst)) resolve();
    if (gradeAtFirst === 'good') return;

    function take(fix) {
      consider(fix);
      if (isUnsent) resolve();
    }

    cleanUps.push(
      resolve,
      locator.hold('sos', take),
      clock.every(ROUGH_FIX_DELAY_MS, sendRoughFix),
      // Behind the dialer Android may stop the app's timers, and with them the end of this wait.
      appState.watch(resolve),
    );
    // Outside a ride our own last fix can be days old, and a cold receiver needs longer than this wait.
    locator.lastFixOfPhone().then(take);
    locator.once({ timeoutMs: FIRST_FIX_WAIT_MS }).then(consider).finally(resolve);
  });
  firstFix.then(() => (hasWaited = true));

  return { firstFix, stop, hasWaited: () => hasWaited };
}
