import { afterAll, expect, test, vi } from 'vitest';
import { openCrashableServer } from './crashableServer.js';
import { runSchedules } from './runSchedules.js';

const server = await openCrashableServer();
afterAll(() => server.close());
vi.setConfig({ testTimeout: 600_000 });
// The app reports every fault that it survives.
vi.spyOn(console, 'warn').mockImplementation(() => {});

/** The app goes on as if an SOS were stored, and the write follows two seconds later. */
function removeStoreFirst({ storage, clock }) {
  const { setMany } = storage;
  storage.setMany = async (entries) => {
    if (!Object.keys(entries).some((key) => key.endsWith('sos/open'))) return setMany(entries);
    clock.after(2000, () => setMany(entries).catch(() => {}));
  };
}

test('no schedule of faults loses or doubles an SOS, a ride or over 5 s of track', async () => {
  const { totals, failures } = await runSchedules(server, { count: 200 });
  expect(failures).toEqual([]);
  for (const name of ['kills', 'sosEvents', 'dials', 'rides', 'serverCrashes'])
    expect(totals[name]).toBeGreaterThan(50);
  expect(totals.falls).toBeGreaterThan(5);
});

test('without store-first, the simulation finds a lost SOS, and the same one again', async () => {
  const run = (options) => runSchedules(server, { ...options, tamper: removeStoreFirst });
  const lost = (await run({ count: 25 })).failures.find(({ fault }) => fault === 'an SOS was lost');
  expect((await run({ firstSeed: lost.seed, count: 1 })).failures).toContainEqual(lost);
});
