import { timeoutManager } from '@tanstack/react-query';
import { createCore } from '../../src/runtime/createCore.js';
import { serialise } from '../../src/data/storage.js';
import { createFakeDevice } from '../fakeDevice.js';
import { createMemoryStorage } from '../fakes/memoryStorage.js';

const NEVER = () => new Promise(() => {});

// The read cache's timers run on real time, which would keep dead apps in memory and make a seed unrepeatable.
const ignore = () => 0;
timeoutManager.setTimeoutProvider({
  setTimeout: ignore,
  clearTimeout: ignore,
  setInterval: ignore,
  clearInterval: ignore,
});

/** One run of the app's process. Once it is dead, nothing that it waits for ever answers. */
function createLife(phone, { clock, dice, ledger }) {
  const device = createFakeDevice({ clock });
  const timers = [];
  const diskQueue = [];
  const life = { device, isDead: false, isStarted: false };

  function passStep() {
    if (!life.isDead && --phone.stepsToLive < 0) {
      life.isDead = true;
      phone.stepsToLive = Infinity;
      timers.forEach((cancel) => cancel());
      ledger.killed();
    }
    return !life.isDead;
  }

  const whileAlive = (schedule) => (delayMs, run) => {
    timers.push(life.isDead ? () => {} : schedule(delayMs, run));
    return timers.at(-1);
  };
  device.clock = { now: clock.now, after: whileAlive(clock.after), every: whileAlive(clock.every) };

  // Calls take their time and their turn, and the app can die just before or after each takes effect.
  function workDisk() {
    device.clock.after(dice.between(0, 30), () => {
      const { run, resolve } = diskQueue.shift();
      if (!passStep()) return;
      const outcome = run();
      outcome.catch(() => {});
      if (!passStep()) return;
      resolve(outcome);
      if (diskQueue.length > 0) workDisk();
      else ledger.diskCaughtUp();
    });
  }

  const onDisk = (part, calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        (...input) =>
          new Promise((resolve) => {
            async function run() {
              if (!phone.broken[part]) return call(...input);
              if (part === 'storage') ledger.storageFailed();
              if (phone.broken[part] === 'hangs') return NEVER();
              throw new Error(`The ${part} failed`);
            }
            if (diskQueue.push({ run, resolve }) === 1) workDisk();
          }),
      ]),
    );
  const { values, ...storage } = createMemoryStorage(phone.stored);
  device.storage = onDisk('storage', storage);
  device.keychain = onDisk('keychain', {
    read: async () => phone.secret,
    write: async (secret) => void (phone.secret = secret),
  });

  device.http = async (request) => {
    if (!passStep()) return NEVER();
    const reply = await new Promise((resolve) => phone.calls.push({ request, resolve }));
    if (!passStep()) return NEVER();
    if (!reply) throw new Error('Network Error');
    return reply;
  };

  const visitOtherApp = () =>
    new Promise((resolve) => {
      device.clock.after(0, () => device.appState.set(false));
      device.clock.after(dice.between(1000, 4000), () => resolve(device.appState.set(true)));
    });
  device.composeSms = () => (dice.chance(0.1) ? Promise.reject(new Error('No SMS app')) : visitOtherApp());
  device.openUrl = async () => {
    if (!life.isDead) ledger.dialled();
    visitOtherApp();
  };
  return life;
}

/** A phone that is signed in. Its disk and keychain outlast the app, which dies after `stepsToLive` steps. */
export function createFaultyPhone(world, { user, tokens }, tamper) {
  let life = { isDead: true };
  const phone = {
    stored: new Map([['app/account', serialise({ user, isOnboarded: true })]]),
    secret: serialise({ userId: user.id, ...tokens }),
    calls: [],
    broken: { storage: null, keychain: null },
    stepsToLive: Infinity,
    isOnline: true,
    isRunning: () => !life.isDead,
    /** The signed-in app, or null while it is dead or starting. */
    app: () => (!life.isDead && life.isStarted ? life.core.session.rider : null),
    setOnline(isOnline) {
      phone.isOnline = isOnline;
      if (!life.isDead) life.device.network.set(isOnline);
    },
    async launch() {
      const own = (life = createLife(phone, world));
      own.device.network.set(phone.isOnline);
      tamper?.(own.device);
      own.core = createCore(own.device);
      await own.core.start();
      // The rider taps "Try again" for as long as the app cannot read its data.
      while (own.core.store.getState().session.status === 'unreadable') {
        await new Promise((resolve) => own.device.clock.after(1000, resolve));
        await own.core.session.restore();
      }
      own.isStarted = true;
    },
  };
  return phone;
}
