import { openCrashableServer } from '../mobile/test/simulation/crashableServer.js';
import { runSchedules } from '../mobile/test/simulation/runSchedules.js';

const [count = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![count, firstSeed].every((number) => Number.isInteger(number) && number > 0)) {
  console.error('Usage: npm run simulate -- [SCHEDULES] [FIRST_SEED]');
  process.exit(1);
}

// The app reports every fault that it survives.
console.warn = () => {};
console.log(`Running ${count} schedules from seed ${firstSeed}`);
const server = await openCrashableServer();
const { totals, failures } = await runSchedules(server, { firstSeed, count }).finally(server.close);

console.table(totals);
for (const { seed, fault } of failures) console.log(`Seed ${seed}: ${fault}`);
console.log(`${count} schedules, ${new Set(failures.map(({ seed }) => seed)).size} failed`);
// The apps that were killed have left timers behind, which would keep this process alive.
process.exit(failures.length > 0 ? 1 : 0);
