import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

const YEAR_1990_MS = Date.UTC(1990, 0);
const YEAR_2200_MS = Date.UTC(2200, 0);

const COLUMNS = {
  t: { isRequired: true, min: YEAR_1990_MS, max: YEAR_2200_MS, meaning: 'a time in milliseconds since 1970' },
  lat: { isRequired: true, min: -90, max: 90, meaning: 'a latitude from -90 to 90' },
  lng: { isRequired: true, min: -180, max: 180, meaning: 'a longitude from -180 to 180' },
  speedMs: { min: -1, max: Infinity, meaning: 'a speed in metres a second' },
  accuracyM: { min: -1, max: Infinity, meaning: 'an accuracy in metres' },
};
const HEADER_LINE = /^(?=.*\blat\b)(?=.*\blng\b).*?([,;\t|])/im;
const NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const UNKNOWN = /^(|-|null|nan|none|#?n\/?a)$/i;

/** A path as the user typed it: npm runs scripts from the project's root, wherever it was called. */
export const userPath = (typed) => path.resolve(process.env.INIT_CWD ?? '.', typed);

function readCell(name, text, line) {
  const { isRequired, min, max, meaning } = COLUMNS[name];
  if (!isRequired && UNKNOWN.test(text)) return null;
  const value = NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (!(value >= min && value <= max))
    throw new Error(`line ${line}: ${name} is "${text}", but must be ${meaning}`);
  if (name === 't' && /^\d[.,]\d{0,8}e/i.test(text)) {
    throw new Error(`line ${line}: t was rounded to "${text}". Save that column as whole numbers`);
  }
  // Phones report an unknown speed or accuracy as -1.
  return !isRequired && value < 0 ? null : value;
}

function parseTrack(text) {
  const found = HEADER_LINE.exec(text);
  if (!found)
    throw new Error(`it must be a UTF-8 CSV file with the header ${Object.keys(COLUMNS).join(',')}`);
  const linesAbove = text.slice(0, found.index).split('\n').length - 1;
  const [header, ...rows] = parse(text.slice(found.index), {
    delimiter: found[1],
    record_delimiter: ['\r\n', '\n', '\r'],
    comment: '#',
    comment_no_infix: true,
    info: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  const titles = header.record.map((title) => title.replace(/[\s_]/g, '').toLowerCase());
  const columns = Object.keys(COLUMNS).map((name) => [name, titles.indexOf(name.toLowerCase())]);
  const missing = columns.find(([name, index]) => index < 0 && COLUMNS[name].isRequired);
  if (missing) throw new Error(`its header has no column "${missing[0]}"`);
  if (rows.length === 0) throw new Error('it has no fixes');

  return rows.map(({ record, info }) => {
    const line = linesAbove + info.lines;
    if (record[titles.length] || record.length > titles.length + 1) {
      throw new Error(`line ${line} has more cells than the header. Write decimals with a point`);
    }
    return Object.fromEntries(
      columns.map(([name, index]) => [name, readCell(name, record[index]?.trim() ?? '', line)]),
    );
  });
}

/** The fixes of a CSV file of `t,lat,lng,speedMs,accuracyM`. An error's message is meant for the user. */
export function readTrack(file) {
  try {
    return parseTrack(new TextDecoder().decode(readFileSync(userPath(file))));
  } catch (error) {
    const reason = error.code === 'ENOENT' ? 'there is no such file' : error.message;
    throw new Error(`Cannot read ${file}: ${reason}.`, { cause: error });
  }
}
