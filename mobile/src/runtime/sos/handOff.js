import { EMERGENCY_NUMBERS } from '@cyclist-safety/shared/constants/sos';
import { i18n } from '../../i18n/index.js';
import { reportFault } from '../../lib/reportFault.js';
import { ownMessage } from './ownMessage.js';

const REMINDER_ID = 'sosCall';
const { police } = EMERGENCY_NUMBERS;

/**
 * Takes the rider to the SMS composer and then the dialer. The event's `composer` and `dialer` are each `none`,
 * `due`, `opened` or `failed`. What is due waits until the app is in front, and outlasts a restart.
 */
export function createHandOff(rider, openEvent) {
  const { device, store } = rider;
  const { notifications } = device;
  let composing = null;
  let isCallWanted = false;

  const withdrawReminder = () => notifications.cancel(REMINDER_ID).catch(reportFault);

  async function open(step, launch) {
    const event = openEvent.get();
    try {
      const launched = launch(event);
      openEvent.change(event.id, { [step]: 'opened' });
      await launched;
    } catch (error) {
      reportFault(error);
      openEvent.change(event.id, { [step]: 'failed' });
    }
  }

  async function compose() {
    const attempt = open('composer', (event) =>
      device.composeSms(store.getState().session.user.contact.phone, ownMessage(rider, 'alert', event)),
    );
    composing = attempt;
    await attempt;
    if (composing !== attempt) return;
    composing = null;
    advance();
  }

  function dial() {
    composing = null;
    isCallWanted = false;
    withdrawReminder();
    open('dialer', () => device.openUrl(`tel:${police}`));
  }

  function advance() {
    if (!openEvent.get() || !device.appState.isInFront()) return;
    const { composer, dialer } = openEvent.get();
    if (dialer === 'due' && isCallWanted) dial();
    else if (composing) return;
    else if (composer === 'due') compose();
    else if (dialer === 'due') dial();
  }

  function callFirst() {
    isCallWanted = openEvent.get()?.dialer === 'due';
    advance();
  }

  return {
    start() {
      rider.onClose(device.appState.watch(advance));
      rider.onClose(notifications.onAction((_, noticeId) => noticeId === REMINDER_ID && callFirst()));
    },
    advance,
    callFirst,
    compose,
    dial,
    isComposing: () => composing !== null,
    /** Android leaves the rider in the SMS app after Send, where only a notification can lead on to the call. */
    remindToCall() {
      const title = i18n.t('sos.call', { number: police });
      const actions = [{ id: 'call', title, opensApp: true }];
      const body = i18n.t('sos.callReminder');
      notifications.show({ id: REMINDER_ID, title, body, urgent: true, actions }).catch(reportFault);
    },
    reset() {
      composing = null;
      isCallWanted = false;
    },
    withdrawReminder,
  };
}
