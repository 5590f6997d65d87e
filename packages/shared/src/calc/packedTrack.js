const POINTS_PER_CHUNK = 10_000;
const CODES_PER_PIECE = 2000;
const RADIX = 32;
// Two runs of 32 characters that JSON need not escape: one continues a number and the other ends it.
const [LAST_DIGIT, MORE_DIGITS] = [40, 93];
const [DEGREE_STEPS, SPEED_STEPS, ACCURACY_STEPS] = [1e7, 100, 100];
const UNKNOWN = -1;
const COLUMN_COUNT = 6;

const isKnown = (measure) => measure != null && measure >= 0;

const toColumns = ({ t, lat, lng, speedMs, accuracyM, segment }) => [
  Math.round(t),
  Math.round(lat * DEGREE_STEPS),
  Math.round(lng * DEGREE_STEPS),
  isKnown(speedMs) ? Math.round(speedMs * SPEED_STEPS) : UNKNOWN,
  isKnown(accuracyM) ? Math.round(accuracyM * ACCURACY_STEPS) : UNKNOWN,
  segment ?? 0,
];

const fromColumns = (columns) => ({
  t: columns[0],
  lat: columns[1] / DEGREE_STEPS,
  lng: columns[2] / DEGREE_STEPS,
  speedMs: columns[3] === UNKNOWN ? null : columns[3] / SPEED_STEPS,
  accuracyM: columns[4] === UNKNOWN ? null : columns[4] / ACCURACY_STEPS,
  segment: columns[5],
});

// Division instead of shifts, because times exceed 32 bits.
function packNumber(value, codes) {
  let rest = value < 0 ? -2 * value - 1 : 2 * value;
  while (rest >= RADIX) {
    const higher = Math.floor(rest / RADIX);
    codes.push(MORE_DIGITS + ((rest - higher * RADIX) | 0));
    rest = higher;
  }
  codes.push(LAST_DIGIT + (rest | 0));
}

function packChunk(points) {
  const pieces = [];
  let codes = [];
  let previous = Array(COLUMN_COUNT).fill(0);
  points.forEach((point, index) => {
    const columns = toColumns(point);
    for (let i = 0; i < COLUMN_COUNT; i++) packNumber(columns[i] - previous[i], codes);
    previous = columns;
    if (codes.length < CODES_PER_PIECE && index < points.length - 1) return;
    pieces.push(String.fromCharCode(...codes));
    codes = [];
  });
  return pieces.join('');
}

/** Track points as a list of texts of about 12 characters a point, exact to a centimetre and a millisecond. */
export const packTrack = (points) =>
  Array.from({ length: Math.ceil(points.length / POINTS_PER_CHUNK) }, (_, index) =>
    packChunk(points.slice(index * POINTS_PER_CHUNK, (index + 1) * POINTS_PER_CHUNK)),
  );

/** How many points a chunk holds, or NaN if it is not one. */
export function countPackedPoints(chunk) {
  let [numbers, isWhole] = [0, true];
  for (let i = 0; i < chunk.length; i++) {
    const code = chunk.charCodeAt(i);
    isWhole = code >= LAST_DIGIT && code < LAST_DIGIT + RADIX;
    if (isWhole) numbers++;
    else if (code < MORE_DIGITS || code >= MORE_DIGITS + RADIX) return NaN;
  }
  return isWhole && numbers % COLUMN_COUNT === 0 ? numbers / COLUMN_COUNT : NaN;
}

export function unpackTrack(chunks) {
  const points = [];
  for (const chunk of chunks) {
    const columns = new Float64Array(COLUMN_COUNT);
    let [column, value, weight] = [0, 0, 1];
    for (let i = 0; i < chunk.length; i++) {
      const code = chunk.charCodeAt(i);
      if (code >= MORE_DIGITS) {
        value += (code - MORE_DIGITS) * weight;
        weight *= RADIX;
        continue;
      }
      value += (code - LAST_DIGIT) * weight;
      const size = Math.ceil(value / 2);
      columns[column] += 2 * size === value ? size : -size;
      column = (column + 1) % COLUMN_COUNT;
      value = 0;
      weight = 1;
      if (column === 0) points.push(fromColumns(columns));
    }
  }
  return points;
}
