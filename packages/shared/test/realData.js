import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';

/** A file of the public rides, roads and places that lie beside the checkout. */
export const realDataPath = (file) =>
  fileURLToPath(new URL(`../../../../shared/data/${file}`, import.meta.url));

/** For `test.skipIf`. CI always has the data, so there a test that needs it fails instead of skipping. */
export const lacksRealData = !process.env.CI && !existsSync(realDataPath('rides'));

/** The fixes of a recorded ride, with null for what the device did not report. */
export const readRealRide = (name) =>
  parse(readFileSync(realDataPath(`rides/${name}.csv`)), {
    columns: true,
    cast: (value, { header }) => (header ? value : value === '' ? null : Number(value)),
  });
