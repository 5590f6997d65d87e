import { z } from 'zod';
import { pathLengthM } from '../calc/geo.js';
import { decodePolyline } from '../calc/polyline.js';
import { problem } from './problems.js';

const MAX_CHARACTERS = 200_000;
const SHORTEST_M = 100;
const LONGEST_M = 1_500_000;

/** Room for the longest polyline, each character escaped, and the fields beside it. */
export const ROUTE_BODY_LIMIT_BYTES = 512 * 1024;

// The codec reads any text as some line. A whole one has pairs of numbers, each ending in one of `?` to `^`.
const isWellFormed = (text) =>
  /^[?-~]*[?-^]$/.test(text) && !/[_-~]{6}/.test(text) && text.replace(/[_-~]/g, '').length % 2 === 0;

function problemOf(text) {
  if (text === '') return problem('noRoute', 'A route needs at least two points');
  const points = isWellFormed(text) ? decodePolyline(text) : null;
  if (!points?.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    return problem('brokenLine', 'Not an encoded polyline of precision 5');
  }
  const lengthM = pathLengthM(points);
  if (lengthM < SHORTEST_M)
    return problem('noRoute', `A route needs two or more points and at least ${SHORTEST_M} m`);
  return lengthM > LONGEST_M
    ? problem('routeTooLong', `A route may be at most ${LONGEST_M / 1000} km`)
    : null;
}

/** A route as an encoded polyline. It stays the text that was sent. */
export const routeLine = z
  .string()
  .trim()
  .max(MAX_CHARACTERS, { abort: true })
  .superRefine((text, context) => {
    const found = problemOf(text);
    if (found) context.addIssue({ code: 'custom', continue: false, ...found });
  });
