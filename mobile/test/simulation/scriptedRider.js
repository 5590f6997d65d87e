const DEGREES_A_SECOND = 0.00005;
const FALL_SEC = 375;
// Below the server's cap on texts, so that every event is owed its alert.
const MAX_PRESSES = 3;
// Closer presses are one double tap.
const PRESS_GAP_SEC = 4;

/** A rider who acts only on what the app shows, and notes in the ledger what it told them. */
export function createScriptedRider({ dice, ledger, clock, server }, phone) {
  const hasSatelliteTime = dice.chance(0.5);
  let [strides, secondsDown, secondsSincePress] = [0, 0, Infinity];

  const stateOf = (app) => app.store.getState();
  const attempt = (action) => action.catch(() => {});

  function press(app) {
    if (ledger.counts.presses === MAX_PRESSES || secondsSincePress < PRESS_GAP_SEC) return;
    secondsSincePress = 0;
    ledger.pressed();
    app.sos.raise('button');
  }

  function endSos(app) {
    const { open } = stateOf(app).sos;
    if (open && open.dialer !== 'due') app.sos.resolve().then(() => ledger.endedSos(open.id));
  }

  function fall(app) {
    if (stateOf(app).recording.status !== 'recording' || ledger.counts.falls > 0) return;
    ledger.counts.falls++;
    secondsDown = FALL_SEC;
  }

  const ride = (app) =>
    attempt(stateOf(app).recording.status === 'idle' ? app.recorder.begin() : app.recorder.resume());
  const save = (app) => attempt(app.recorder.save().then((id) => id && ledger.savedRide(id)));
  const pause = (app) => attempt(app.recorder.pause());
  const lock = (app) => app.device.appState.set(false);
  const unlock = (app) => app.device.appState.set(true);

  return {
    ride,
    save,
    unlock,
    isDown: () => secondsDown > 0,
    act(app) {
      if (!app.device.appState.isInFront()) return dice.pick([unlock, unlock, press])(app);
      const choice = dice.chance(0.03)
        ? fall
        : dice.pick([press, press, endSos, ride, ride, ride, pause, save, lock]);
      choice(app);
    },

    /** One second of the day: a fix arrives, and the rider glances at the screen. */
    liveSecond() {
      secondsSincePress++;
      if (secondsDown > 0) secondsDown--;
      else strides++;
      const app = phone.app();
      if (!app) return;
      const { recording, stillness } = stateOf(app);
      const fix = {
        lat: -6.2 + strides * DEGREES_A_SECOND,
        lng: 106.8,
        t: hasSatelliteTime ? server.now() : clock.now(),
      };
      if (recording.status === 'recording' && secondsDown === 0) ledger.rode(recording.id, fix);
      if (recording.status === 'recording' || dice.chance(0.2)) app.device.location.emit(fix);
      if (app.device.appState.isInFront()) ledger.spentSecondInFront();
      if (stillness.secondsLeft !== null && secondsDown === 0) app.stillness.answerFine();
    },

    /** The guide on the screen is the app's word that the SOS is in its care. */
    watchForGuide(app, sawSos) {
      const { open, isGuideDue } = stateOf(app).sos;
      if (!isGuideDue) return;
      if (open) sawSos(open.id);
      app.sos.guideShown();
    },
  };
}
