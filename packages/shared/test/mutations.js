import { seededRandom } from './generatedRides.js';

const ODD_PIECES = [
  '\0',
  '\ud83d',
  '\ufeff',
  '\r',
  '\n',
  '\t',
  ' ',
  '"',
  "'",
  ',',
  ':',
  '-',
  '.',
  '#',
  '|',
  '\\',
  '~',
  '0',
  '9',
  'e9',
  'é',
  '🚲',
];

/** `MUTATION_SEED` gives a run other mutations than the usual ones. */
export const mutationRandom = () => seededRandom(Number(process.env.MUTATION_SEED ?? 1));

export const pickFrom = (list, random) => list[Math.floor(random() * list.length)];

/** `text` with one piece replaced, added, dropped or repeated, or with its end cut off. */
export function mutateText(text, random) {
  const start = Math.floor(random() * text.length);
  const end = start + 1 + Math.floor(random() ** 3 * 12);
  const [head, piece, tail] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const endings = [
    pickFrom(ODD_PIECES, random) + tail,
    pickFrom(ODD_PIECES, random) + piece + tail,
    pickFrom(text, random) + piece.slice(1) + tail,
    piece.repeat(2 + Math.floor(random() ** 3 * 300)) + tail,
    tail,
    '',
  ];
  return head + pickFrom(endings, random);
}

/** `count` seeded copies of `text`, each with one to three mutations. */
export function mutantsOf(text, count) {
  const random = mutationRandom();
  return Array.from({ length: count }, (_, index) =>
    Array.from({ length: 1 + (index % 3) }).reduce((mutant) => mutateText(mutant, random), text),
  );
}
