import { serialise } from '../src/data/storage.js';
import { createCore } from '../src/runtime/createCore.js';
import { watchStore } from '../src/store/index.js';
import { createFakeDevice } from './fakeDevice.js';
import { createSimulatedClock } from './fakes/simulatedClock.js';

const USER = {
  id: '0d9f6f0e-52c1-4d0b-8a55-3c2a7e41b6d2',
  displayName: 'Replay',
  role: 'rider',
  regionCode: '31',
  language: 'en',
  contact: null,
};

/** Starts the app on a fake device, for a rider who signed in earlier. It needs no server. */
export async function startOfflineRider(device) {
  await device.storage.setMany({ 'app/account': serialise({ user: USER, isOnboarded: true }) });
  const core = createCore(device);
  await core.start();
  return core.session.rider;
}

/** Delivers each fix when the device's simulated clock reaches its time. */
export async function playFixes({ clock, location }, fixes) {
  for (const fix of fixes) {
    await clock.advance(Math.max(0, fix.t - clock.now()));
    location.emit(fix);
  }
}

/** Records fixes with the phone in a pocket, answering no prompt. Times are seconds since the first fix. */
export async function replayRide(fixes) {
  const device = createFakeDevice({ clock: createSimulatedClock(fixes[0].t) });
  const { recorder, store, close } = await startOfflineRider(device);
  const timesOf = (select) => {
    const times = [];
    watchStore(
      store,
      select,
      (value) => value && times.push(Math.round((device.clock.now() - fixes[0].t) / 1000)),
    );
    return times;
  };
  const prompts = timesOf(({ stillness }) => stillness.secondsLeft !== null);
  const autoSos = timesOf(({ sos }) => sos.open?.id);

  await recorder.begin();
  device.appState.set(false);
  await playFixes(device, fixes);
  await recorder.finish();
  const { distanceM, movingSec, avgKmh, maxKmh } = store.getState().recording;
  await close();
  return { distanceM, movingSec, avgKmh, maxKmh, prompts, autoSos };
}
