import { toIso } from '@cyclist-safety/shared/calc/units';
import { contract } from '@cyclist-safety/shared/contract';
import { sosCreation, sosToNewContact, sosUpdate } from '../../data/writes/sos.js';
import { newId } from '../../lib/newId.js';
import { reportFault } from '../../lib/reportFault.js';
import { selectIsConnected } from '../../store/connection.js';
import { sosChanged } from '../../store/sos.js';
import { createAlarm } from './alarm.js';
import { createHandOff } from './handOff.js';
import { positionFrom, positionIn, startLocating } from './locating.js';
import { createOpenEvent } from './openEvent.js';
import { ownMessage } from './ownMessage.js';
import { createSendingHold } from './sendingHold.js';

const REUSE_MS = 60_000;
const DOUBLE_TAP_MS = 3000;

/** The rider's own SOS, from the press to "I'm safe". */
export function createSos(rider) {
  const { device, store } = rider;
  const { clock } = device;
  const sendingHold = createSendingHold(rider);
  const openEvent = createOpenEvent(rider, sendingHold);
  const handOff = createHandOff(rider, openEvent);
  const alarm = createAlarm(rider);
  const contact = () => store.getState().session.user.contact;
  const showGuide = () => store.dispatch(sosChanged({ isGuideDue: true }));
  let locating = null;
  let pressedAt = -Infinity;

  const queueCreation = ({ id, trigger, createdAt, ...event }) =>
    openEvent.queue(sosCreation, { body: { id, trigger, createdAt, ...positionIn(event) } });

  function newEvent(trigger) {
    const now = clock.now();
    return {
      id: newId(),
      trigger,
      createdAt: toIso(now),
      ...positionFrom(rider.locator.lastFix(), now),
      delivered: 'queued',
      recipients: [],
      composer: contact() ? 'due' : 'none',
      // A press on a locked phone is still owed its call when an automatic SOS follows it.
      dialer:
        trigger === 'button' || (openEvent.isLive() && openEvent.get().dialer === 'due') ? 'due' : 'none',
    };
  }

  async function begin(trigger) {
    locating?.stop();
    handOff.reset();
    openEvent.set(newEvent(trigger));
    locating = startLocating(rider, openEvent);
    await queueCreation(openEvent.get());
    showGuide();
    // Only the text needs a position. Even a settled promise would hold the composer until the guide is drawn.
    if (contact() && !locating.hasWaited()) locating.firstFix.then(handOff.advance);
    else handOff.advance();
  }

  function pressAgain({ id }) {
    // A rider who can reach the button is not in the composer, whatever its library believes.
    const isStuck = handOff.isComposing();
    openEvent.change(id, { dialer: 'due', ...(contact() && !isStuck && { composer: 'due' }) });
    if (isStuck) handOff.callFirst();
    else handOff.advance();
  }

  /** `trigger` is `button` or `inactivity`. Resolves once the SOS is stored and on its way. */
  async function raise(trigger) {
    const isPress = trigger === 'button';
    const isDoubleTap = isPress && Math.abs(clock.now() - pressedAt) < DOUBLE_TAP_MS;
    if (!isPress) alarm.sound();
    else if (!isDoubleTap) {
      pressedAt = clock.now();
      // The time alone would swallow a later press if the clock were set back to this moment.
      clock.after(DOUBLE_TAP_MS, () => (pressedAt = -Infinity));
      alarm.silence();
      if (contact() || !device.appState.isInFront()) handOff.remindToCall();
    }
    const event = openEvent.get();
    if (!event || event.delivered === 'failed' || openEvent.ageMs() > REUSE_MS) return begin(trigger);
    showGuide();
    if (isPress && !isDoubleTap) pressAgain(event);
  }

  function close() {
    pressedAt = -Infinity;
    locating?.stop();
    alarm.clear();
    handOff.withdrawReminder();
    store.dispatch(sosChanged({ open: null, isGuideDue: false }));
  }

  async function resolve() {
    const event = openEvent.get();
    if (!event) return;
    const resolvedAt = toIso(clock.now());
    close();
    await openEvent.queue(sosUpdate, { params: { id: event.id }, body: { resolvedAt } });
    // A contact who was alarmed by the rider's own text may hear the good news no other way.
    const willServerTell =
      selectIsConnected(store.getState()) && event.recipients.some(({ status }) => status === 'accepted');
    if (event.composer !== 'opened' || willServerTell || !contact()) return;
    device
      .composeSms(contact().phone, ownMessage(rider, 'safe', { ...event, resolvedAt }))
      .catch(reportFault);
  }

  function takeStatus({ id, resolvedAt, recipients }) {
    if (resolvedAt && openEvent.get()?.id === id) close();
    else openEvent.change(id, { delivered: 'sent', recipients });
  }

  async function refresh() {
    const id = openEvent.get()?.id;
    if (id) await rider.api(contract.sos.get, { params: { id } }).then(takeStatus, () => {});
  }

  async function resume() {
    const event = await openEvent.restore();
    if (!event) return;
    // The event can have reached storage after its write failed to.
    if (event.delivered === 'queued' && !rider.outbox.hasQueued(sosCreation.lane)) queueCreation(event);
    if (openEvent.isLive()) locating = startLocating(rider, openEvent);
    if ([event.composer, event.dialer].includes('due')) showGuide();
    handOff.advance();
  }

  return {
    start() {
      handOff.start();
      alarm.start();
      sendingHold.start();
      rider.onReconnect(refresh);
      rider.onClose(rider.push.onMessage(({ type, event }) => type === 'sos' && takeStatus(event)));
      rider.onClose(() => locating?.stop());
      return resume();
    },
    raise,
    resolve,
    refresh,
    callPolice() {
      alarm.silence();
      handOff.dial();
    },
    textContact: handOff.compose,
    silence: alarm.silence,
    message: () => ownMessage(rider, 'alert', openEvent.get()),
    guideShown: () => store.dispatch(sosChanged({ isGuideDue: false })),

    // The rest is for the outbox's writes.
    async newestPosition(id) {
      await locating?.firstFix;
      return openEvent.get()?.id === id ? positionIn(openEvent.get()) : null;
    },
    // The socket can bring newer news before the reply arrives.
    acknowledged: (reply) => openEvent.get()?.delivered !== 'sent' && takeStatus(reply),
    refused: (id) => openEvent.change(id, { delivered: 'failed' }),
    contactSaved: () =>
      openEvent.isLive() && openEvent.queue(sosToNewContact, { params: { id: openEvent.get().id } }),
  };
}
