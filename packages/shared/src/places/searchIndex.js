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

function firstNotBefore({ letters, starts }, text, [low, high]) {
  while (low < high) {
    const middle = (low + high) >> 1;
    const at = startRows.at(starts, middle);
    let same = 0;
    while (same < text.length && letters.charCodeAt(at + same) === text.charCodeAt(same)) same++;
    if (same < text.length && letters.charCodeAt(at + same) < text.charCodeAt(same)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function rangeOf(index, text, within = [0, startRows.count(index.starts)]) {
  const low = firstNotBefore(index, text, within);
  const isFound = low < within[1] && index.letters.startsWith(text, startRows.at(index.starts, low));
  return [low, isFound ? firstNotBefore(index, `${text}~`, [low, within[1]]) : low];
}

/** Calls `visit({place, area, startsName, endsName})` for each name that has `text` from the start of a word. */
export function forEachMatch(index, text, visit, within) {
  const { letters, starts } = index;
  const [low, high] = rangeOf(index, text, within);
  for (let row = low; row < high; row++) {
    const at = startRows.at(starts, row);
    visit({
      place: startRows.place(starts, row),
      area: startRows.area(starts, row),
      startsName: letters[at - 1] === END,
      endsName: letters[at + text.length] === END,
    });
  }
}

/** The same for each text that is one letter added, dropped, changed or swapped away from `text`. */
export function forEachNearMatch(index, text, visit) {
  let within;
  for (let slip = 0; slip < text.length; slip++) {
    const [head, typed, rest] = [text.slice(0, slip), text[slip], text.slice(slip + 1)];
    within = rangeOf(index, head, within);
    forEachMatch(index, head + rest, visit, within);
    // Only the letters that follow `head` in some name are worth trying.
    for (let row = within[0]; row < within[1];) {
      const letter = index.letters[startRows.at(index.starts, row) + slip];
      const branch = [row, (row = firstNotBefore(index, `${head}${letter}~`, [row, within[1]]))];
      if (letter === END || letter === typed) continue;
      forEachMatch(index, head + letter + rest, visit, branch);
      forEachMatch(index, head + letter + typed + rest, visit, branch);
      if (letter === rest[0]) forEachMatch(index, head + letter + typed + rest.slice(1), visit, branch);
    }
  }
}
