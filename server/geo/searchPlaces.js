import { answersTo, wordsOf } from '@cyclist-safety/shared/places/names';
import { villageAt, withoutRank } from '@cyclist-safety/shared/places/placeTable';
import { forEachMatch, forEachNearMatch } from '@cyclist-safety/shared/places/searchIndex';
import { placeTable, searchIndex } from './placeData.js';

const { areas } = searchIndex;

const MOST_RESULTS = 20;
const MOST_WORDS = 12;

const AS_TYPED = {
  find: forEachMatch,
  leastLetters: 2,
  leastLettersOfPart: 2,
  points: { whole: 100, part: 95, start: 55, inner: 40 },
};
const WITH_TYPO = {
  find: forEachNearMatch,
  leastLetters: 4,
  leastLettersOfPart: 6,
  points: { whole: 50, part: 15, start: 15, inner: 0 },
};

// A district at home outranks a far city of the same name, and a village at home does not.
const POINTS = {
  kind: { city: 30, province: 27, regency: 24, district: 10, village: 0 },
  inRegion: 22,
  ofKindAsked: 40,
  splitName: -25,
};
const BEYOND_DOUBT = AS_TYPED.points.whole + POINTS.inRegion;

const KIND_WORDS = new Map(
  Object.entries({
    province: ['provinsi', 'propinsi', 'prov'],
    regency: ['kabupaten', 'kab'],
    city: ['kota', 'kotamadya', 'kodya'],
    district: ['kecamatan', 'kec', 'distrik'],
    village: ['kelurahan', 'kel', 'desa', 'ds'],
  }).flatMap(([kind, words]) => words.map((word) => [word, kind])),
);
const IDLE_WORDS = new Set(['administrasi', 'adm', 'indonesia']);

// A street, a house, a neighbourhood's number and a postcode, none of which the table has.
const FINER_THAN_VILLAGE = /\b(jl|jln|jalan|gg|gang|no|rt|rw)(?![a-z])[^,]*,|\b\d{5}\b/gi;

const COMPASS_POINT = / (Barat|Timur|Utara|Selatan|Tengah|Pusat|Tenggara|Barat Daya)$/;

// An island or town such as Lombok or Cikarang has no entry of its own, only parts such as "Lombok Barat".
const isPartOf = (text, area) =>
  area && wordsOf(withoutRank(area.name).replace(COMPASS_POINT, '')).join('') === text;

const lineageOf = (area) => (area === null ? [] : [areas[area], ...lineageOf(areas[area].parent)]);

/** The ways to read the words as a name followed by where it lies. "Kota" may be a rank or begin a name. */
function* readingsOf(words) {
  for (const first of KIND_WORDS.has(words[0]) ? [0, 1] : [0]) {
    for (let end = words.length; end > first; end--) {
      yield {
        kindAsked: first ? KIND_WORDS.get(words[0]) : null,
        text: words.slice(first, end).join(''),
        surroundings: words.slice(end).filter((word) => !KIND_WORDS.has(word)),
      };
    }
  }
}

function scoreReading({ kindAsked, text, surroundings }, way, regionCode, scores) {
  if (text.length < way.leastLetters) return;
  // Whoever has gone on to say where a place lies has finished typing its name.
  const isWholeOnly = surroundings.length > 0 || text.length < way.leastLettersOfPart;
  const answers = new Map();
  function isWithin(area, word) {
    if (area === null) return false;
    const key = `${area} ${word}`;
    if (!answers.has(key))
      answers.set(key, isWithin(areas[area].parent, word) || answersTo(areas[area].name, word));
    return answers.get(key);
  }

  way.find(searchIndex, text, ({ place, area, startsName, endsName }) => {
    const fit = startsName ? (endsName ? 'whole' : 'start') : 'inner';
    if (isWholeOnly && fit !== 'whole') return;
    if (!surroundings.every((word) => isWithin(place === area ? areas[area].parent : area, word))) return;
    const kind = areas[place]?.kind ?? 'village';
    const score =
      way.points[fit === 'start' && isPartOf(text, areas[place]) ? 'part' : fit] +
      POINTS.kind[kind] +
      (areas[area].regionCode === regionCode ? POINTS.inRegion : 0) +
      (kind === kindAsked ? POINTS.ofKindAsked : 0) +
      (surroundings.length ? POINTS.splitName : 0);
    if (score > (scores.get(place) ?? -Infinity)) scores.set(place, score);
  });
}

function describe(place) {
  if (place < areas.length) {
    const { kind, name, parent, regionCode, lat, lng } = areas[place];
    const within = lineageOf(parent)
      .map((area) => area.name)
      .join(', ');
    return { kind, name, within, regionCode, lat, lng };
  }
  const { village, district, regency, regionCode, lat, lng } = villageAt(placeTable, place - areas.length);
  return { kind: 'village', name: village, within: `${district}, ${regency}`, regionCode, lat, lng };
}

function scorePlaces(typed, regionCode) {
  const words = wordsOf(typed).filter((word) => !IDLE_WORDS.has(word));
  const scores = new Map();
  const readings = [...readingsOf(words.slice(0, MOST_WORDS))];
  for (const reading of readings) scoreReading(reading, AS_TYPED, regionCode, scores);
  if (![...scores.values()].some((score) => score >= BEYOND_DOUBT))
    for (const reading of readings) scoreReading(reading, WITH_TYPO, regionCode, scores);
  return scores;
}

/** The places that best answer what someone typed, those in `regionCode` sooner. */
export function searchPlaces(typed, regionCode) {
  let scores = scorePlaces(typed, regionCode);
  // Tried second, because some villages are called "Jalan" too.
  const area = typed.replace(FINER_THAN_VILLAGE, '');
  if (scores.size === 0 && area !== typed) scores = scorePlaces(area, regionCode);
  return [...scores]
    .sort((a, b) => b[1] - a[1] || a[0] - b[0])
    .slice(0, MOST_RESULTS)
    .map(([place]) => describe(place));
}
