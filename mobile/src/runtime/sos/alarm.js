import { MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { i18n } from '../../i18n/index.js';
import { createTurns } from '../../lib/inTurn.js';
import { reportFault } from '../../lib/reportFault.js';
import { sosChanged } from '../../store/sos.js';

const NOTICE_ID = 'sosAlarm';
// Only Android loops a notification's sound.
const REPEAT_MS = 10_000;
// After this the battery is worth more than the noise.
const LONGEST_ALARM_MS = 15 * MINUTE_MS;

/** The siren of an automatic SOS, which tells passers-by what to do and leaves a notification behind. */
export function createAlarm(rider) {
  const { clock, notifications, haptics, appState } = rider.device;
  const inTurn = createTurns();
  const timers = [];

  const show = (options) =>
    inTurn(() =>
      notifications.show({
        id: NOTICE_ID,
        title: i18n.t('sos.automatic'),
        body: i18n.t('sos.bystander'),
        ...options,
      }),
    ).catch(reportFault);

  function ring() {
    show({ alarm: true, actions: [{ id: 'silence', title: i18n.t('sos.silence') }] });
    inTurn(haptics.alarm).catch(reportFault);
  }

  function clear() {
    timers.splice(0).forEach((cancel) => cancel());
    rider.store.dispatch(sosChanged({ isAlarmOn: false }));
    inTurn(() => notifications.cancel(NOTICE_ID)).catch(reportFault);
  }

  function silence() {
    if (timers.length === 0) return;
    clear();
    show();
  }

  return {
    start() {
      rider.onClose(appState.watch((isInFront) => isInFront && silence()));
      rider.onClose(notifications.onAction((_, noticeId) => noticeId === NOTICE_ID && silence()));
      rider.onClose(silence);
    },
    sound() {
      if (timers.length > 0) return;
      timers.push(clock.every(REPEAT_MS, ring), clock.after(LONGEST_ALARM_MS, silence));
      rider.store.dispatch(sosChanged({ isAlarmOn: true }));
      ring();
    },
    silence,
    clear,
  };
}
