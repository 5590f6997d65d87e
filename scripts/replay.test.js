import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { generateRide } from '../packages/shared/test/generatedRides.js';
import { readTrack } from './lib/readTrack.js';
import { ROOT } from './lib/run.js';

const HEADER = 't,lat,lng,speedMs,accuracyM';
const folder = mkdtempSync(path.join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(text) {
  writeFileSync(path.join(folder, 'track.csv'), text);
  return path.join(folder, 'track.csv');
}

test('replay prints the figures, prompts and automatic SOS of a file named from where npm was called', () => {
  saved(
    [
      HEADER,
      ...generateRide([
        [200, 5],
        [400, 0],
      ]).map(Object.values),
    ].join('\n'),
  );
  const { stdout } = spawnSync(process.execPath, ['scripts/replay.js', 'track.csv'], {
    cwd: ROOT,
    env: { ...process.env, INIT_CWD: folder },
  });
  expect(JSON.parse(stdout)).toEqual({
    distanceM: 1000,
    movingSec: 200,
    avgKmh: 18,
    maxKmh: 18,
    prompts: [500],
    autoSos: [560],
  });
});

test.each([
  ['a BOM and CRLF', `\uFEFF${HEADER}\r\n1767484800000,-6.2,106.8,,4.5\r\n\r\n`],
  ['semicolons and decimal commas', 't;lat;lng;speedMs;accuracyM\n1767484800000;-6,2;106,8;;4,5'],
  [
    'a title, spaces and another order',
    'My ride\n\nLNG, Lat, T, accuracyM\n106.8, -6.2, 1767484800000, 4.5\n,,,',
  ],
])('a track saved with %s is read', (_, text) => {
  expect(readTrack(saved(text))).toEqual([
    { t: 1767484800000, lat: -6.2, lng: 106.8, speedMs: null, accuracyM: 4.5 },
  ]);
});

test.each([
  ['<gpx></gpx>', `with the header ${HEADER}`],
  [HEADER, 'it has no fixes'],
  [`${HEADER}\n1767484800,-6.2,106.8,,`, 'line 2: t is "1767484800", but must be a time in milliseconds'],
  [`${HEADER}\n1.76748E+12,-6.2,106.8,,`, 'line 2: t was rounded'],
  [`${HEADER}\n1767484800000,106.8,-6.2,,`, 'line 2: lat is "106.8"'],
  [`${HEADER}\n1767484800000,-6,2,106,8,,`, 'line 2 has more cells than the header'],
])('%j is refused with its cause', (text, cause) => {
  expect(() => readTrack(saved(text))).toThrow(cause);
});
