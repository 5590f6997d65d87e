const MAX_KEY_LENGTH = 64;
const REORDERED_WORD_COUNT = 5;

// Sorts after every Latin letter, so that keys by sound stay out of a search as typed.
const BY_SOUND = '~';

/** Applied in order, these make one of the ways in which Indonesians spell a name. */
const SAME_SOUNDS = [
  [/oe/g, 'u'],
  [/dj/g, 'j'],
  [/tj/g, 'c'],
  [/[ck]h/g, 'h'],
  [/([dt])h/g, '$1'],
  [/q/g, 'k'],
  [/v/g, 'f'],
  [/[yı]/g, 'i'],
  [/[zß]/g, 's'],
  [/ø/g, 'o'],
  [/ł/g, 'l'],
  [/đ/g, 'd'],
  [/([a-z])\1+/g, '$1'],
  [/\b(m[ou]h(am[ae]d)?|mhd) /g, 'm '],
];

const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘ʼ`]/gu, '')
    .match(/[\p{L}\p{N}]+|\p{So}/gu) ?? [];

const toKey = (words) => [...words.join(' ')].slice(0, MAX_KEY_LENGTH).join('');

/** Text without case, accents or punctuation, in the form of a name's keys. */
export const searchPrefix = (typed) => toKey(wordsOf(typed));

/** The ways a search may begin a name, sorted: with any of its words, and then any other. */
export function nameKeys(name) {
  const words = wordsOf(name);
  const keys = words.flatMap((word, first) => {
    const others = words.filter((_, index) => index !== first);
    const seconds = first < REORDERED_WORD_COUNT ? others.slice(0, REORDERED_WORD_COUNT - 1).keys() : [];
    return [first, ...seconds].map((second) => toKey([word, ...others.slice(second)]));
  });
  return keys.sort().filter((key, index) => !keys[index + 1]?.startsWith(key));
}

/** A key or prefix by its sound: the same for Mochammad Rizqi and M. Rizky. */
export const soundKey = (key) =>
  BY_SOUND + SAME_SOUNDS.reduce((text, [spelling, sound]) => text.replace(spelling, sound), key);

/**
 * What `prefix` would be with one letter dropped, added, changed or swapped. None begins another.
 * `choices` lists the letters worth trying in each place, as far as the typo may lie.
 */
export function typoPrefixes(prefix, choices) {
  const letters = [...prefix];
  const edits = letters.slice(0, choices.length).flatMap((letter, index) => {
    const before = letters.slice(0, index).join('');
    const [next = '', ...rest] = letters.slice(index + 1);
    const after = next + rest.join('');
    return [
      before + after,
      before + next + letter + rest.join(''),
      ...choices[index].flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
  const shortest = [];
  for (const edit of edits.sort()) {
    if (!shortest.length || !edit.startsWith(shortest.at(-1))) shortest.push(edit);
  }
  return shortest;
}

/** For lists held on the phone: whether each typed word begins one of the name's. */
export function nameMatches(name, typed) {
  const words = wordsOf(name);
  return wordsOf(typed).every((start) => words.some((word) => word.startsWith(start)));
}
