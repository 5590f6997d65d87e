// The index is `{areas, letters, starts}`. `letters` holds every name without its spaces, and `starts` lists the
// beginnings of their words in alphabetical order. A place's number is its index in `areas`; villages follow.
import { wordsOf } from './names.js';
import { packedRows } from './packedRows.js';

const END = ' ';

const startRows = packedRows({ at: 4, place: 3, area: 2 });

/** Each of `places` is `{names, area}`, where `area` is the place's own number or that of its district. */
export function packSearchIndex(areas, places) {
  const starts = [];
  let letters = END;
  places.forEach(({ names, area }, place) => {
    for (const words of names.map(wordsOf)) {
      words.forEach((word, index) => {
        starts.push({ at: letters.length, place, area, rest: words.slice(index).join('') });
        letters += word;
      });
      letters += END;
    }
  });
  starts.sort((a, b) => (a.rest < b.rest ? -1 : Number(a.rest > b.rest)));
  return { areas, letters, starts: starts.map(startRows.pack).join('') };
}

// A branch is `{low, high, depth}`: the rows from `low` up to `high`, which share their first `depth` letters.
const trunkOf = ({ starts }) => ({ low: 0, high: startRows.count(starts), depth: 0 });

/** 0 if the letters from `at` begin with `text`, and below 0 if they sort before it. */
function compare(letters, at, text) {
  for (let i = 0; i < text.length; i++) {
    const difference = letters.charCodeAt(at + i) - text.charCodeAt(i);
    if (difference !== 0) return difference;
  }
  return 0;
}

/** The first row of a branch whose further letters compare with `text` as `least` or more. */
function firstRow({ letters, starts }, { low, high, depth }, text, least) {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(letters, startRows.at(starts, middle) + depth, text) < least) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Calls `visit({place, area, startsName, endsName})` for each name that has `text` from the start of a word, or
 * after the shared letters of `branch`.
 */
export function forEachMatch(index, text, visit, branch = trunkOf(index)) {
  const { letters, starts } = index;
  for (let row = firstRow(index, branch, text, 0); row < branch.high; row++) {
    const at = startRows.at(starts, row);
    if (compare(letters, at + branch.depth, text) !== 0) return;
    visit({
      place: startRows.place(starts, row),
      area: startRows.area(starts, row),
      startsName: letters[at - 1] === END,
      endsName: letters[at + branch.depth + text.length] === END,
    });
  }
}

/** The same for each text that is one letter added, dropped, changed or swapped away from `text`. */
export function forEachNearMatch(index, text, visit, branch = trunkOf(index)) {
  if (text === '') return;
  const { high, depth } = branch;
  const typed = text[0];
  const rest = text.slice(1);
  forEachMatch(index, rest, visit, branch);
  // Only the letters that come next in some name are worth trying.
  for (let { low } = branch; low < high;) {
    const letter = index.letters[startRows.at(index.starts, low) + depth];
    const twig = { low, high: firstRow(index, { low, high, depth }, letter, 1), depth: depth + 1 };
    low = twig.high;
    if (letter === typed) forEachNearMatch(index, rest, visit, twig);
    else if (letter !== END) {
      forEachMatch(index, rest, visit, twig);
      forEachMatch(index, text, visit, twig);
      if (letter === rest[0]) forEachMatch(index, typed + rest.slice(1), visit, twig);
    }
  }
}
