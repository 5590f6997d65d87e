import { readFileSync } from 'node:fs';
import path from 'node:path';
import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { parse } from 'csv-parse/sync';
import { ROOT } from '../lib/run.js';

// A few villages were geocoded by name, and landed on a namesake in another province.
const STRAY_M = 50_000;

const readPackageFile = (file) => readFileSync(path.join(ROOT, 'node_modules', file), 'utf8');

const officialNames = (level) =>
  new Map(
    parse(readPackageFile(`idn-area-data/data/${level}.csv`), { from: 2 }).map(([code, , name]) => [
      code,
      name,
    ]),
  );

// Plain ASCII keeps the table at one byte a character in every JavaScript engine.
const tidy = (name) =>
  name
    .replace(/[’`]/g, "'")
    .normalize('NFD')
    .replace(/[^ -{]/g, '')
    .replace(/ Administrasi\b/, '')
    .replace(/\s+/g, ' ')
    .trim();

const lettersOf = (name) => name.toLowerCase().replace(/[^a-z]/g, '');
const middleOf = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

export const centreOf = (points) => ({
  lat: middleOf(points.map(({ lat }) => lat)),
  lng: middleOf(points.map(({ lng }) => lng)),
});

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Points from `geografis` under today's names and provinces from `idn-area-data`, as `packPlaceTable` takes them. */
export function readVillages() {
  const names = { villages: officialNames('villages'), districts: officialNames('districts') };
  const regencies = [...officialNames('regencies')];

  // Papua was divided after `geografis` was made, which changed codes there but not names.
  function regencyIndexOf({ code, city }) {
    const index = regencies.findIndex(([official, name]) =>
      code.startsWith('9') ? lettersOf(name) === lettersOf(city) : code.startsWith(official),
    );
    if (index === -1) throw new Error(`No regency of today matches ${city} (${code})`);
    return index;
  }

  const districts = [];
  const villages = [];
  for (const rows of groupBy(JSON.parse(readPackageFile('geografis/data/json/data.json')), ({ code }) =>
    code.slice(0, 8),
  )) {
    const regency = regencyIndexOf(rows[0]);
    const codeToday = (code) => regencies[regency][0] + code.slice(5);
    const district =
      districts.push(tidy(names.districts.get(codeToday(rows[0].code).slice(0, 8)) ?? rows[0].district)) - 1;
    const points = rows.map(({ latitude, longitude }) => ({ lat: latitude, lng: longitude }));
    const centre = centreOf(points);
    rows.forEach(({ code, village, geometry: isSurveyed }, index) => {
      if (!isSurveyed && haversineM(points[index], centre) > STRAY_M) return;
      villages.push({
        ...points[index],
        name: tidy(names.villages.get(codeToday(code)) ?? village),
        district,
        regency,
      });
    });
  }
  return { villages, districts, regencies: regencies.map(([code, name]) => [code.slice(0, 2), tidy(name)]) };
}
