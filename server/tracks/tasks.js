import { readFileSync } from 'node:fs';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { hideEnds } from '@cyclist-safety/shared/calc/hideEnds';
import { unpackTrack } from '@cyclist-safety/shared/calc/packedTrack';
import { measureRide, storedTrack } from '@cyclist-safety/shared/calc/ride';
import { listProblems } from '@cyclist-safety/shared/schemas/problems';
import { MAX_POINTS, rideInput } from '@cyclist-safety/shared/schemas/ride';
import { invalidInput } from '../lib/errors.js';

const MOST_OPENINGS = MAX_POINTS + 1000;
const MOST_FIELDS_A_POINT = 12;
const MOST_MARKS = Object.entries({
  '{': MOST_OPENINGS,
  '[': MOST_OPENINGS,
  ',': MOST_FIELDS_A_POINT * MOST_OPENINGS,
});

// Parsing millions of tiny values would take gigabytes, and counting their punctuation takes nothing.
function hasTooMany(bytes, mark, most) {
  const code = mark.charCodeAt(0);
  let count = 0;
  for (let at = bytes.indexOf(code); at >= 0 && count <= most; at = bytes.indexOf(code, at + 1)) count++;
  return count > most;
}

function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes) || '{}');
  } catch {
    throw new ApiError(400, 'invalid_json', 'The body is not valid JSON');
  }
}

/** The work that grows with a track's length. Inputs and results are packed, so they cross threads cheaply. */
export const TRACK_TASKS = {
  readUpload({ file, bytes = readFileSync(file) }) {
    if (MOST_MARKS.some(([mark, most]) => hasTooMany(bytes, mark, most))) {
      const message = `A ride may have at most ${MAX_POINTS} points`;
      throw invalidInput([{ path: 'points', reason: 'tooMany', message, limit: MAX_POINTS }]);
    }
    const { data, error } = rideInput.safeParse(parseJson(bytes));
    if (error) throw invalidInput(listProblems(error));
    return data;
  },
  measure: measureRide,
  hideEnds: ({ packedPoints, gaps, privacyKey }) =>
    storedTrack(hideEnds(unpackTrack(packedPoints), privacyKey), gaps),
};
