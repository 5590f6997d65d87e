import { build } from './lib/buildSteps.js';

const USAGE = 'Usage: npm run -s replay -- TRACK.csv';
const LONGEST_DAYS = 14;

function fail(message) {
  console.error(message);
  process.exit(1);
}

const [file, ...extra] = process.argv.slice(2);
if (!file || file.startsWith('--') || extra.length > 0) fail(USAGE);

// Everything below needs packages that a fresh clone lacks until this has run.
build(['packages', 'appPackages', 'places']);
const { DAY_MS } = await import('@cyclist-safety/shared/constants/time');
const { readTrack } = await import('./lib/readTrack.js');
const { replayRide } = await import('../mobile/test/playRide.js');

try {
  const fixes = readTrack(file);
  const late = fixes.find(({ t }) => t - fixes[0].t > LONGEST_DAYS * DAY_MS);
  if (late) fail(`Cannot replay ${file}: the fix at ${late.t} is over ${LONGEST_DAYS} days after the first.`);
  if (fixes.at(-1).t < fixes[0].t) fail(`Cannot replay ${file}: it ends before it starts. Sort it by t.`);
  console.log(JSON.stringify(await replayRide(fixes)));
} catch (error) {
  fail(error.message);
}
