import { COUNTDOWN_MS, createMovementLog, STILL_MS } from '@cyclist-safety/shared/calc/stillness';
import { HOUR_MS, SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { i18n } from '../i18n/index.js';
import { createTurns } from '../lib/inTurn.js';
import { reportFault } from '../lib/reportFault.js';
import { watchStore } from '../store/index.js';
import { stillnessChanged } from '../store/recording.js';
import { sosAction } from './locator/ongoingNotice.js';
import { createSteadyClock } from './recorder/steadyClock.js';

const DEADLINE_KEY = 'stillness/deadline';
const NOTICE_ID = 'stillness';
const FINE_ACTION = 'stillnessFine';
const FREEZE_MS = 10_000;
const WAKE_GRACE_MS = 3000;
// A clock that is set forward looks like a freeze, after which a rider needs time to cover 20 m.
const RIDING_GRACE_MS = 20_000;
const PULSE_EVERY_SEC = 2;
const NEW_SPELL = { afterMs: 30_000, fixes: 4 };

const isRecording = (state) => state.recording.status === 'recording';

/** Asks "Are you OK?" after five minutes of recording without movement, and raises an SOS if nobody answers. */
export function createStillness(rider) {
  const { device, store, storage } = rider;
  const clock = createSteadyClock(device.clock);
  const [notifyInTurn, storeInTurn] = [createTurns(), createTurns()];
  let spell = null;
  let deadline = null;
  let checkedAt = clock.now();
  let [stopTicking, stopLocating] = [[], null];

  const announce = (changes) => rider.isOpen && store.dispatch(stillnessChanged(changes));
  const storeDeadline = () =>
    storeInTurn(() => storage.write({ [DEADLINE_KEY]: deadline })).catch(reportFault);

  function tickAsNeeded() {
    if (!spell && deadline === null) return stopTicking.splice(0).forEach((stop) => stop());
    if (stopTicking.length > 0) return;
    checkedAt = clock.now();
    stopTicking = [device.clock.every(SECOND_MS, check), device.appState.watch(check), device.stayAwake()];
  }

  function beginSpell({ isSpent = false } = {}) {
    const isWatching = isRecording(store.getState());
    const movement = createMovementLog(spell?.movement.lastPlace());
    spell = isWatching ? { movement, askFrom: clock.now() + STILL_MS, isSpent } : null;
    announce({ isSpent: isWatching && isSpent });
    tickAsNeeded();
  }

  function prompt(until = clock.now() + COUNTDOWN_MS) {
    if (deadline !== null) return;
    deadline = until;
    storeDeadline();
    const notice = {
      id: NOTICE_ID,
      title: i18n.t('stillness.title'),
      body: i18n.t('stillness.notice'),
      alarm: true,
      actions: [{ id: FINE_ACTION, title: i18n.t('stillness.fine') }, sosAction()],
    };
    notifyInTurn(() => device.notifications.show(notice)).catch(reportFault);
    tickAsNeeded();
    countDown();
  }

  function closePrompt() {
    deadline = null;
    announce({ secondsLeft: null });
    notifyInTurn(() => device.notifications.cancel(NOTICE_ID)).catch(reportFault);
  }

  function answer(outcome) {
    if (deadline !== null) {
      closePrompt();
      storeDeadline();
    }
    beginSpell(outcome);
  }

  // The stored deadline goes only once the SOS is stored, so that a crash in between loses neither.
  async function raise(trigger) {
    closePrompt();
    beginSpell({ isSpent: true });
    await rider.sos.raise(trigger);
    await storeDeadline();
  }

  function countDown() {
    const secondsLeft = Math.ceil((deadline - clock.now()) / SECOND_MS);
    if (secondsLeft <= 0) return void raise('inactivity').catch(reportFault);
    if (secondsLeft === store.getState().stillness.secondsLeft) return;
    announce({ secondsLeft });
    if (secondsLeft % PULSE_EVERY_SEC === 0) device.haptics.alarm();
  }

  function check() {
    const now = clock.now();
    const wasFrozen = now - checkedAt > FREEZE_MS;
    checkedAt = now;
    if (deadline !== null) return countDown();
    if (!spell || spell.isSpent || now < spell.askFrom) return;
    if (spell.movement.hasMoved(now)) return void (spell.hasWaited = false);
    if (!wasFrozen || spell.hasWaited) return prompt();
    // On waking, timers run before the first fix. It is waited for once, or a drowsy phone would never ask.
    const graceMs = spell.movement.wasRiding() ? RIDING_GRACE_MS : WAKE_GRACE_MS;
    Object.assign(spell, { askFrom: now + graceMs, hasWaited: true });
  }

  /** A spell that has had its SOS ends only with movement that lasts, so that drift cannot send a second. */
  function watchForNewSpell() {
    const now = clock.now();
    if (!spell.movement.hasMoved(now)) return void (spell.moving = null);
    spell.moving ??= { since: now, fixes: 0 };
    if (++spell.moving.fixes < NEW_SPELL.fixes || now - spell.moving.since < NEW_SPELL.afterMs) return;
    spell.isSpent = false;
    announce({ isSpent: false });
  }

  function takeFix(fix) {
    spell.movement.add(clock.stamp(fix));
    if (spell.isSpent) watchForNewSpell();
    check();
  }

  function followRecording(isOn) {
    stopLocating?.();
    stopLocating = isOn ? rider.locator.hold('recording', takeFix) : null;
    answer();
  }

  function takeAction(action) {
    if (action === FINE_ACTION) answer();
    if (action === sosAction().id) answer({ isSpent: true });
  }

  /** The death of the app is no answer. A countdown that ran out meanwhile starts again, since nobody could answer it. */
  async function restore() {
    const stored = await storage.read(DEADLINE_KEY);
    if (stored === null) return;
    const leftMs = stored - clock.now();
    const wasRaised = Date.parse(store.getState().sos.open?.createdAt) >= stored - COUNTDOWN_MS;
    if (!wasRaised && leftMs > -HOUR_MS)
      return prompt(leftMs > 0 && leftMs < COUNTDOWN_MS ? stored : undefined);
    closePrompt();
    await storeDeadline();
  }

  return {
    async start() {
      rider.onClose(watchStore(store, isRecording, followRecording));
      await restore().catch(reportFault);
      const selectSosId = (state) => state.sos.open?.id;
      rider.onClose(watchStore(store, selectSosId, (id) => answer({ isSpent: Boolean(id) })));
      rider.onClose(device.notifications.onAction(takeAction));
      rider.onClose(() => {
        followRecording(false);
        spell = null;
        tickAsNeeded();
      });
    },
    answerFine: () => answer(),
    askForHelp: () => raise('button'),
    /** For the simulated ride: asks now instead of in five minutes. */
    promptNow: () => spell && prompt(),
  };
}
