import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from './lib/buildSteps.js';

const [file, folder, ...titleWords] = process.argv.slice(2);
if (!file || !folder) {
  console.error('Usage: npm run -s cards -- TRACK.csv OUT_DIR [TITLE]');
  process.exit(1);
}

build(['packages', 'appPackages', 'places']);
const { readTrack, userPath } = await import('./lib/readTrack.js');
const { drawCards } = await import('./lib/drawCards.js');

try {
  const fixes = readTrack(file);
  const language = /^en/i.test(process.env.LC_ALL || process.env.LANG) ? 'en' : 'id';
  const cards = await drawCards(fixes, titleWords.join(' '), language);
  mkdirSync(userPath(folder), { recursive: true });
  for (const [index, { layout, png }] of cards.entries()) {
    const target = path.join(userPath(folder), `${index + 1}-${layout}.png`);
    writeFileSync(target, png);
    console.log(target);
  }
} catch (error) {
  console.error(error.syscall ? `Cannot write to the folder ${folder}: ${error.message}.` : error.message);
  process.exitCode = 1;
}
