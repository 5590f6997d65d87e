import { zoneOfRegion } from '../constants/regions.js';
import { MINUTE_MS } from '../constants/time.js';
import { pathLengthM } from './geo.js';
import { localDate } from './localTime.js';
import { packTrack, unpackTrack } from './packedTrack.js';
import { encodePolyline } from './polyline.js';
import { splitSegments } from './segments.js';
import { simplifyLine } from './simplify.js';
import { summariseTrack } from './track.js';

export const FASTEST_RANKED_KMH = 60;
const CLOCK_ALLOWANCE_MS = 10 * MINUTE_MS;
const OUTLINE_POINTS = 400;
const OUTLINE_PIECES = 40;

/** Simplifies a line's pieces, from `toleranceM` up, until they hold at most `mostPoints` between them. */
export function thinPieces(pieces, toleranceM, mostPoints) {
  const thinned = pieces.map((piece) => simplifyLine(piece, toleranceM));
  const count = thinned.reduce((sum, piece) => sum + piece.length, 0);
  return count <= mostPoints ? thinned : thinPieces(thinned, toleranceM * 2, mostPoints);
}

function outlineOf(points) {
  const longest = splitSegments(points)
    .map((piece, order) => ({ piece, order, lengthM: pathLengthM(piece) }))
    .filter(({ lengthM }) => lengthM > 0)
    .sort((a, b) => b.lengthM - a.lengthM)
    .slice(0, OUTLINE_PIECES)
    .sort((a, b) => a.order - b.order)
    .map(({ piece }) => piece);
  return thinPieces(longest, 4, OUTLINE_POINTS).map(encodePolyline);
}

/** The stored form of a track's accepted points and its gaps. */
export const storedTrack = (points, gaps) => ({
  packedPoints: packTrack(points),
  outline: outlineOf(points),
  gaps: gaps.map(({ startT, endT, distanceM }) => ({ startT, endT, distanceM: Math.round(distanceM) })),
});

/** The figures, `start` point and stored form of a summarised track. */
export const describeTrack = ({ points, gaps, distanceM, movingSec, avgKmh, maxKmh }) => ({
  ...{ distanceM, movingSec, avgKmh, maxKmh },
  start: points[0],
  ...storedTrack(points, gaps),
});

export function measureRide({ packedPoints, startedAt }) {
  const startTime = Date.parse(startedAt);
  return describeTrack(summariseTrack(unpackTrack(packedPoints).filter(({ t }) => t >= startTime)));
}

function unrankedReason({ startedAt, avgKmh }, now) {
  if (Date.parse(startedAt) > now + CLOCK_ALLOWANCE_MS) return 'future';
  return avgKmh > FASTEST_RANKED_KMH ? 'too_fast' : null;
}

/** The date that a ride counts for in a province, and why it earns nothing if it does not. */
export function dateRide(ride, regionCode, now) {
  const zone = zoneOfRegion(regionCode);
  return {
    localDate: localDate(ride.startedAt, zone),
    zoneLabel: zone.label,
    unrankedReason: unrankedReason(ride, now),
  };
}
