import { i18n } from '../../i18n/index.js';
import { createTurns } from '../../lib/inTurn.js';
import { reportFault } from '../../lib/reportFault.js';

const ID = 'recordingStopped';
const DELAY_MS = 90_000;
const PUSH_BACK_EVERY_MS = 30_000;

const notice = () => ({
  id: ID,
  title: i18n.t('record.stoppedTitle'),
  body: i18n.t('record.stoppedBody'),
  urgent: true,
});

/** A notification that the system shows unless the app keeps putting it off: a dead app can post nothing itself. */
export function createStoppedNotice({ notifications, clock }) {
  const inTurn = createTurns();
  const run = (step) => inTurn(step).catch(reportFault);
  let pushedAt = -Infinity;

  function cancel() {
    pushedAt = -Infinity;
    run(() => notifications.cancel(ID));
  }

  return {
    cancel,
    show: () => run(() => notifications.show(notice())),
    pushBack() {
      const sinceMs = Math.abs(clock.now() - pushedAt);
      if (sinceMs < PUSH_BACK_EVERY_MS) return;
      // After a freeze it is already showing, and no longer true.
      if (sinceMs >= DELAY_MS) cancel();
      pushedAt = clock.now();
      run(() => notifications.schedule(notice(), clock.now() + DELAY_MS));
    },
  };
}
