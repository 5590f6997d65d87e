import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { allWrites } from '../data/writes/index.js';
import { i18n, pickLanguage } from './index.js';
import { TEXTS } from './text/index.js';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const entriesOf = (language) => TEXTS.flatMap((text) => flatten(text[language]));
const placeholders = (text) => [...new Set(text.match(/{{\w+/g))].sort();
const isMissing = (key) => !i18n.exists(key) && !i18n.exists(`${key}_other`);

test('both languages have the same keys with the same placeholders', () => {
  // Indonesian takes the bare key, which also works on Hermes, where `Intl.PluralRules` is missing.
  const shapeOf = (entries) => Object.fromEntries(entries.map(([key, text]) => [key, placeholders(text)]));
  const english = entriesOf('en').flatMap(([key, text]) =>
    key.endsWith('_one') ? [] : [[key.replace(/_other$/, ''), text]],
  );
  expect(shapeOf(entriesOf('id'))).toEqual(shapeOf(english));
});

test('no key is defined twice, and every English plural has its singular', () => {
  const keys = entriesOf('en').map(([key]) => key);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  expect(
    keys.filter((key) => key.endsWith('_other') && !keys.includes(key.replace(/_other$/, '_one'))),
  ).toEqual([]);
});

test('every key that the source names exists', () => {
  const folder = fileURLToPath(new URL('..', import.meta.url));
  const named = readdirSync(folder, { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap((file) =>
      [...readFileSync(folder + file, 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g)].map((match) => match[1]),
    );
  expect(named.length).toBeGreaterThan(50);
  expect(named.filter(isMissing)).toEqual([]);
});

test('every kind of write has a name for the list of unsent changes', () => {
  expect(allWrites.map(({ kind }) => `write.${kind}`).filter(isMissing)).toEqual([]);
});

test.each([
  [['en', 'id'], 'en'],
  [['id', 'en'], 'id'],
  [['jv', 'en'], 'id'],
  [[], 'id'],
])('a phone set to %j gets %s', (phoneLanguages, expected) => {
  expect(pickLanguage(phoneLanguages)).toBe(expected);
});
