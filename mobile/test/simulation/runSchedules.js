import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { deserialise } from '../../src/data/storage.js';
import { sosCreation } from '../../src/data/writes/sos.js';
import { createSimulatedClock } from '../fakes/simulatedClock.js';
import { createDice } from './dice.js';
import { createFaultyPhone } from './faultyPhone.js';
import { createLedger } from './ledger.js';
import { createScriptedRider } from './scriptedRider.js';

const TROUBLED_SEC = 45;
const WRAP_UP_SEC = 32;
const RECOVERY_SEC = 120;
const PORTAL = { status: 200, data: '<html>Kuota habis</html>', headers: {} };
const SHIFTS_MS = [20 * SECOND_MS, 10 * MINUTE_MS, 7 * HOUR_MS, 400 * DAY_MS];

function createFaults({ dice, clock, server }, phone) {
  const forAWhile = (begin, end) => () => {
    begin();
    clock.after(dice.between(1, 12) * SECOND_MS, end);
  };
  const breaking = (part, ways) =>
    forAWhile(
      () => (phone.broken[part] = dice.pick(ways)),
      () => (phone.broken[part] = null),
    );
  const kill = () => (phone.stepsToLive = dice.between(0, dice.pick([4, 16, 60])));

  function freeze() {
    const ms = dice.between(5, 500) * SECOND_MS;
    clock.freeze(ms);
    server.pass(ms);
  }

  return [
    ...[kill, kill, kill, freeze, server.expireTokens],
    () => clock.shift(dice.pick([-1, 1]) * dice.pick(SHIFTS_MS)),
    () => server.crashAfter(dice.between(0, 40)),
    () => (server.isGatewayDown = !server.isGatewayDown),
    forAWhile(
      () => phone.setOnline(false),
      () => phone.setOnline(true),
    ),
    breaking('keychain', ['fails', 'hangs']),
    ...(dice.chance(0.25) ? [breaking('storage', ['fails'])] : []),
  ];
}

/**
 * Plays one seed's mix of riding and faults, lets everything recover, and resolves to `{faults, counts}`.
 * `tamper(device)` may damage each run of the app, to show that the damage is noticed.
 */
async function runSchedule(server, seed, tamper) {
  const world = {
    server,
    dice: createDice(seed),
    clock: createSimulatedClock(server.now()),
    ledger: createLedger(),
  };
  const { dice, clock, ledger } = world;
  const account = await server.admitRider();
  const phone = createFaultyPhone(world, account, tamper);
  const rider = createScriptedRider(world, phone);
  const faults = createFaults(world, phone);
  let watched = null;
  let lossRate = dice.pick([0, 0.1, 0.3]);

  async function carry(request) {
    // Other features' reads would be most of the cost, and bear on nothing here but the shared token.
    const isAside = request.method === 'GET' && !request.url.startsWith('/sos') && dice.chance(0.97);
    if (!phone.isOnline || isAside) return null;
    if (dice.chance(lossRate)) return dice.pick([null, PORTAL]);
    const reply = await server.answer(request);
    if (request.url === '/rides' && request.data) ledger.uploaded(request.data);
    if (reply?.status >= 500) ledger.fault('the server failed');
    if (reply?.status === 401 && request.url === '/auth/refresh') ledger.fault('the rider was signed out');
    return dice.chance(lossRate) ? null : reply;
  }

  function noteStoredSos() {
    for (const [key, text] of phone.stored) {
      const entry = key.includes('/outbox/') && deserialise(text);
      if (entry.kind === sosCreation.kind) ledger.storedSos(entry.payload.body.id);
    }
  }

  async function passSecond(act) {
    if (!phone.isRunning() && dice.chance(0.6)) phone.launch();
    const app = phone.app();
    if (app && app !== watched) {
      const sawSos = ledger.witnessSos();
      app.store.subscribe(() => rider.watchForGuide(app, sawSos));
    }
    watched = app;
    if (app && !rider.isDown()) act(app);
    // Calls overtake each other, and some stay on the air until after their app has died.
    for (const call of phone.calls.splice(0)) {
      if (dice.chance(lossRate)) phone.calls.push(call);
      else call.resolve(await carry(call.request));
    }
    await clock.advance(SECOND_MS);
    server.pass(SECOND_MS);
    rider.liveSecond();
    noteStoredSos();
  }

  while (!phone.app()) await passSecond(rider.ride);
  await passSecond(rider.ride);
  for (let second = 0; second < TROUBLED_SEC; second += rider.isDown() ? 0 : 1) {
    if (dice.chance(rider.isDown() ? 0.005 : 0.2)) dice.pick(faults)();
    if (!rider.isDown() && dice.chance(0.05)) await server.runJobs();
    await passSecond((app) => dice.chance(0.25) && rider.act(app));
  }

  lossRate = 0;
  phone.stepsToLive = Infinity;
  server.isGatewayDown = false;
  server.crashAfter(Infinity);
  const isSettled = () => phone.app().store.getState().outbox.length === 0;
  for (let second = 0; second < RECOVERY_SEC && (second < WRAP_UP_SEC || !isSettled()); second++) {
    await passSecond((app) => ({ 20: rider.unlock, 24: rider.save, 27: rider.save })[second]?.(app));
  }
  // Long enough for the lease on a dead server's job to run out.
  server.pass(MINUTE_MS);
  await server.runJobs();
  const { outbox, sos } = phone.app().store.getState();
  if (outbox.length > 0) ledger.fault('a write was never taken');
  if (sos.open && sos.open.delivered !== 'sent') ledger.fault('the guide never showed "sent"');
  return ledger.audit(server, account.user.id);
}

/** Runs consecutive seeds. Resolves to the totals of what happened, and each fault with its seed. */
export async function runSchedules(server, { firstSeed = 1, count, tamper }) {
  const [totals, failures] = [{}, []];
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const { faults, counts } = await runSchedule(server, seed, tamper);
    failures.push(...faults.map((fault) => ({ seed, fault })));
    for (const name in counts) totals[name] = (totals[name] ?? 0) + counts[name];
  }
  return { totals, failures };
}
