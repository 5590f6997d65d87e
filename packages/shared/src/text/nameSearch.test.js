import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameKeys, nameMatches, searchPrefix, typoPrefixes } from './nameSearch.js';

test('a name can be begun with any two of its words', () => {
  expect(nameKeys('Ni  Luh-Ayu')).toEqual([
    'ayu luh',
    'ayu ni luh',
    'luh ayu',
    'luh ni ayu',
    'ni ayu',
    'ni luh ayu',
  ]);
});

test('even a name of thirty words has few keys', () => {
  expect(nameKeys([...'abcdefghijklmnopqrstuvwxyz0123'].join(' ')).length).toBeLessThanOrEqual(50);
});

test.each([
  [' JOSÉ  Ma’ruf. ', 'jose maruf'],
  ['𝓢𝓪𝓻𝓲', 'sari'],
  ['%_\\', ''],
])('%s is searched as "%s"', (typed, prefix) => {
  expect(searchPrefix(typed)).toBe(prefix);
});

test('any one slip of the thumb still leads to the name', () => {
  const slips = [
    (rest) => rest.slice(1),
    (rest, letter) => letter + rest,
    (rest, letter) => letter + rest.slice(1),
    (rest) => rest.slice(1, 2) + rest[0] + rest.slice(2),
  ];
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{5,12}$/),
      fc.nat(),
      fc.constantFrom(...slips),
      fc.stringMatching(/^[a-z0-9]$/),
      (name, place, slip, letter) => {
        const typed = name.slice(0, place % name.length) + slip(name.slice(place % name.length), letter);
        const choices = [...typed].map((_, index) => [...name.charAt(index)]);
        expect(typoPrefixes(typed, choices).filter((prefix) => name.startsWith(prefix))).toHaveLength(1);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test('a list on the phone is filtered by the beginnings of words', () => {
  const names = ['Déwi Lestari', 'Sadewa', 'Tari Dewi'];
  expect(names.filter((name) => nameMatches(name, 'DEW'))).toEqual(['Déwi Lestari', 'Tari Dewi']);
  expect(names.filter((name) => nameMatches(name, 'les de'))).toEqual(['Déwi Lestari']);
});
