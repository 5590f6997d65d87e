import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { straightFixes } from '../mobile/test/cardRides.js';
import { contentOfTrack } from './lib/cardContent.js';
import { ROOT } from './lib/run.js';

const folder = mkdtempSync(path.join(tmpdir(), 'cards-'));
afterAll(() => rmSync(folder, { recursive: true }));
const fixes = straightFixes(0, 5000, 300);
const run = (...words) =>
  spawnSync('node', ['scripts/cards.js', ...words], {
    cwd: ROOT,
    env: { ...process.env, INIT_CWD: folder },
    encoding: 'utf8',
  });

test('the command writes nine different PNGs into a new folder, relative to where it was called', async () => {
  const lines = fixes.map(({ t, lat, lng }) => `${t},${lat},${lng},,`);
  writeFileSync(path.join(folder, 'ride.csv'), ['t,lat,lng,speedMs,accuracyM', ...lines].join('\n'));
  expect(run('ride.csv', 'my/cards', 'Gowes & Kopi ☕').status).toBe(0);
  const pictures = new Set();
  for (const name of readdirSync(path.join(folder, 'my/cards'))) {
    const png = sharp(path.join(folder, 'my/cards', name));
    expect(await png.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1920 });
    pictures.add((await png.resize(9).raw().toBuffer()).toString('hex'));
  }
  expect(pictures.size).toBe(9);
});

test('a missing track is named, and nothing is written', () => {
  expect(run('gone.csv', 'none')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Cannot read gone.csv'),
  });
  expect(existsSync(path.join(folder, 'none'))).toBe(false);
});

test('the ends of the line are hidden while the figures stay whole', () => {
  const { ride, route } = contentOfTrack(fixes);
  expect(ride.distanceM).toBe(5000);
  expect(route.heightM).toBeLessThanOrEqual(5000 - 2 * 300);
  expect(contentOfTrack(straightFixes(300, 0, 40)).route).toBeNull();
});
