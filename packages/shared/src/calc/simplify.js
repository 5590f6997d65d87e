import { METRES_PER_DEGREE, squeezeAt } from './geo.js';

// Douglas-Peucker is quadratic on laps of one circuit. Working in runs bounds that, for one point a run.
const RUN_POINTS = 1024;

function farthestBetween(xs, ys, first, last, tolerance) {
  const dx = xs[last] - xs[first];
  const dy = ys[last] - ys[first];
  const lengthSquared = dx * dx + dy * dy || 1;
  let farthest = -1;
  let farthestSquared = tolerance * tolerance;
  for (let i = first + 1; i < last; i++) {
    const x = xs[i] - xs[first];
    const y = ys[i] - ys[first];
    const along = (x * dx + y * dy) / lengthSquared;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - share * dx;
    const offY = y - share * dy;
    if (offX * offX + offY * offY > farthestSquared) {
      farthest = i;
      farthestSquared = offX * offX + offY * offY;
    }
  }
  return farthest;
}

/** The indices, in order, of the points of a flat line that keep it within `tolerance` of itself. */
export function essentialIndices(xs, ys, tolerance) {
  const kept = xs.length ? [0] : [];
  const ends = [];
  for (let first = 0; first < xs.length - 1;) {
    if (ends.length === 0) ends.push(Math.min(first + RUN_POINTS, xs.length - 1));
    const split = farthestBetween(xs, ys, first, ends[ends.length - 1], tolerance);
    if (split === -1) kept.push((first = ends.pop()));
    else ends.push(split);
  }
  return kept;
}

/** The same line with fewer of its points. None that is left out lies over `toleranceM` from the result. */
export function simplifyLine(points, toleranceM) {
  if (points.length < 3) return points;
  const eastScale = METRES_PER_DEGREE * squeezeAt(points[0].lat);
  const xs = points.map(({ lng }) => lng * eastScale);
  const ys = points.map(({ lat }) => lat * METRES_PER_DEGREE);
  return essentialIndices(xs, ys, toleranceM).map((index) => points[index]);
}
