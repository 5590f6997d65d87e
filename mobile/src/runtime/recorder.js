import { SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { MAX_POINTS } from '@cyclist-safety/shared/schemas/ride';
import { formatFor } from '@cyclist-safety/shared/text/format';
import { i18n } from '../i18n/index.js';
import { newId } from '../lib/newId.js';
import { reportFault } from '../lib/reportFault.js';
import { recordingChanged, recordingCleared } from '../store/recording.js';
import { createRide } from './recorder/ride.js';
import { createRideFiles, readUnsavedRide } from './recorder/rideFiles.js';
import { createSimulatedLocation } from './recorder/simulatedLocation.js';
import { createStoppedNotice } from './recorder/stoppedNotice.js';

// Short enough that a crash during a write still loses under 5 s.
const STORE_EVERY_MS = 3000;
const DESCRIBE_EVERY_MS = 10_000;

/** Past some 55 hours, a ride is thinned so that the server still takes it. */
function withinUploadLimit(fixes) {
  const keptOneIn = Math.ceil(fixes.length / MAX_POINTS);
  return fixes.filter((_, index) => index % keptOneIn === 0);
}

/** Records one ride at a time, and keeps it on the phone until it is saved or discarded. */
export function createRecorder(rider) {
  const { device, store, storage } = rider;
  const stoppedNotice = createStoppedNotice(device);
  const listeners = new Set();
  const lastDoneAt = new Map();
  let [ride, files, simulation] = [null, null, null];
  let stopRunning = [];

  const is = (...statuses) => statuses.includes(ride?.header.status ?? 'idle');
  const announce = (changes) => rider.isOpen && store.dispatch(recordingChanged(changes));
  const publish = () => announce(ride.readout());

  async function persist() {
    const failure = await files.store().catch((error) => error);
    if (failure) reportFault(failure);
    announce({ isStorageFailing: Boolean(failure) });
  }

  function describe() {
    const format = formatFor(i18n.language);
    const { distanceM, elapsedSec } = ride.readout();
    rider.locator.describe('recording', `${format.distance(distanceM)} · ${format.duration(elapsedSec)}`);
  }

  function whenDue(periodMs, chore) {
    if (Math.abs(device.clock.now() - lastDoneAt.get(chore)) < periodMs) return;
    lastDoneAt.set(chore, device.clock.now());
    chore();
  }

  // Runs on fixes as well as on a timer, because some phones freeze timers while fixes still arrive.
  function tick() {
    ride.countTime();
    whenDue(STORE_EVERY_MS, persist);
    whenDue(DESCRIBE_EVERY_MS, describe);
    stoppedNotice.pushBack();
    if (device.appState.isInFront()) publish();
  }

  function takeFix(reported) {
    const fix = ride.add(reported);
    tick();
    if (fix) listeners.forEach((listener) => listener(fix));
  }

  function open(stored) {
    ride = createRide(device.clock, stored);
    files = createRideFiles(storage, stored);
  }

  async function run() {
    ride.resume();
    if (ride.header.isSimulated) simulation ??= createSimulatedLocation(device.clock, ride.fixes.at(-1));
    rider.locator.simulate(simulation);
    stopRunning = [
      rider.locator.hold('recording', takeFix),
      device.clock.every(SECOND_MS, tick),
      device.appState.watch(tick),
    ];
    stoppedNotice.pushBack();
    publish();
    await persist();
    return true;
  }

  async function halt(status) {
    stopRunning.splice(0).forEach((stop) => stop());
    stoppedNotice.cancel();
    ride.halt(status);
    publish();
    await persist();
  }

  /** Approximate location is refused too: no fix of it would count, and a moving rider would seem still. */
  async function mayLocate(isSimulated) {
    const permission = isSimulated ? 'precise' : await device.location.requestPermission();
    announce({ refusedBy: permission === 'precise' ? null : permission });
    if (permission === 'precise') device.notifications.requestPermission().catch(reportFault);
    return permission === 'precise' && rider.isOpen;
  }

  async function restore() {
    const stored = await readUnsavedRide(storage);
    if (!stored || ride) return;
    if (stored.header.status === 'recording') {
      Object.assign(stored.header, { status: 'paused', wasInterrupted: true });
      stoppedNotice.cancel();
      if (!device.appState.isInFront()) stoppedNotice.show();
    }
    open(stored);
    publish();
    await persist();
  }

  async function close(write) {
    const closing = ride;
    await recorder.finish();
    await files.close(write);
    if (ride !== closing) return;
    [ride, simulation] = [null, null];
    rider.locator.simulate(null);
    store.dispatch(recordingCleared());
    await restore().catch(reportFault);
  }

  const recorder = {
    async start() {
      rider.onClose(recorder.pause);
      await restore();
    },

    /** Resolves to whether a new ride began. If not, there already is one, or `state.recording.refusedBy` says why. */
    async begin({ routeId = null, eventId = null, isSimulated = false } = {}) {
      if (!is('idle') || !(await mayLocate(isSimulated)) || !is('idle')) return false;
      const now = device.clock.now();
      const times = { startedAt: now, endedAt: now, elapsedMs: 0 };
      open({ header: { id: newId(), routeId, eventId, isSimulated, segment: -1, ...times }, fixes: [] });
      return run();
    },
    /** Gives the ride in hand an `eventId` or a `routeId`. */
    async link({ eventId, routeId }) {
      Object.assign(ride.header, eventId && { eventId }, routeId && { routeId });
      publish();
      await persist();
    },
    pause: async () => void (is('recording') && (await halt('paused'))),
    /** Also takes a finished ride up again. */
    async resume() {
      const isHalted = () => is('paused', 'finished');
      return isHalted() && (await mayLocate(ride.header.isSimulated)) && isHalted() && run();
    },
    finish: async () => void (is('recording', 'paused') && (await halt('finished'))),

    /** Resolves to the saved ride's id. If it throws, the ride is still here. */
    async save({ title, collaboratorIds } = {}) {
      if (!ride) return null;
      const { header, fixes, summary } = ride;
      await close((alsoStore) => {
        const { id, startedAt, endedAt, routeId, eventId } = header;
        const [points, track] = [withinUploadLimit(fixes), summary()];
        return rider.rides.keep(
          { id, title, startedAt, endedAt, routeId, eventId, collaboratorIds, points, track },
          alsoStore,
        );
      });
      return header.id;
    },
    discard: async () => void (ride && (await close(storage.write))),

    /** Calls `listener(fix)` for each precise fix of a ride. Returns the function that stops it. */
    onFix(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** The track as `{id, points, isGap}` pieces: while recording those near the rider, and otherwise all. */
    trail: () => ride?.trail() ?? [],
    gaps: () => ride?.gaps ?? [],
    setSimulatedMoving: (isMoving) => simulation && Object.assign(simulation, { isMoving }),
  };
  return recorder;
}
