import { generateRide, START_TIME } from '../../packages/shared/test/generatedRides.js';
import { createFakeDevice } from './fakeDevice.js';
import { createMemoryStorage } from './fakes/memoryStorage.js';
import { createSimulatedClock } from './fakes/simulatedClock.js';
import { startOfflineRider } from './playRide.js';

async function boot(time, values, road, prepare) {
  const device = {
    ...createFakeDevice({ clock: createSimulatedClock(time) }),
    storage: createMemoryStorage(values),
  };
  prepare?.(device);
  const rider = await startOfflineRider(device);
  return {
    ...device,
    rider,
    recorder: rider.recorder,
    state: rider.store.getState,
    /** Rides the next `seconds` of the road. */
    async ride(seconds) {
      for (const fix of road.splice(0, seconds)) {
        await device.clock.advance(1000);
        device.location.emit({ ...fix, t: device.clock.now() });
      }
      await device.clock.advance(0);
    },
    /** The rider goes on while the app is frozen. */
    freeze(seconds) {
      road.splice(0, seconds);
      device.clock.freeze(seconds * 1000);
    },
    /** The app as it starts after being killed now. */
    restart: ({ afterMs = 0, prepare } = {}) =>
      boot(device.clock.now() + afterMs, new Map(values), road, prepare),
  };
}

/** An offline app on which Start has been pressed, with a road ahead made by `generateRide`. */
export async function startRiding(spells, { prepare, ...noise } = {}) {
  const phone = await boot(START_TIME, new Map(), generateRide(spells, noise).slice(1), prepare);
  await phone.recorder.begin();
  await phone.clock.advance(0);
  return phone;
}
