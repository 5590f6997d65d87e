import { haversineM, pathLengthM } from './geo.js';
import { encodePolyline } from './polyline.js';
import { thinPieces } from './ride.js';
import { splitSegments } from './segments.js';

const LONGEST_JOIN_M = 200;
const TOLERANCE_M = 3;
const MOST_POINTS = 15_000;

/**
 * A track as one line to ride again. Where the rider moved on while paused, there is no line to follow, so the
 * route `isPartial`: the longest stretch that is unbroken.
 */
export function routeOfRide(points) {
  const stretches = [];
  for (const piece of splitSegments(points)) {
    const last = stretches.at(-1);
    if (last && haversineM(last.at(-1).at(-1), piece[0]) <= LONGEST_JOIN_M) last.push(piece);
    else stretches.push([piece]);
  }
  const [longest] = stretches
    .map((pieces) => pieces.flat())
    .map((line) => ({ line, lengthM: pathLengthM(line) }))
    .sort((a, b) => b.lengthM - a.lengthM);
  const [line] = thinPieces([longest?.line ?? []], TOLERANCE_M, MOST_POINTS);
  return { polyline: encodePolyline(line), isPartial: stretches.length > 1 };
}
