import { essentialIndices } from '../calc/simplify.js';
import { toScreen, worldX, worldY } from './camera.js';

const PIECE_POINTS = 512;
const TOLERANCE_PX = 0.6;
const BLEED_PX = 16;

const piecesByLine = new WeakMap();

function projectPiece(points, first) {
  const count = Math.min(PIECE_POINTS + 1, points.length - first);
  const xs = new Float64Array(count);
  const ys = new Float64Array(count);
  let [left, top, right, bottom] = [1, 1, 0, 0];
  for (let i = 0; i < count; i++) {
    const x = (xs[i] = worldX(points[first + i].lng));
    const y = (ys[i] = worldY(points[first + i].lat));
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { xs, ys, left, top, right, bottom, keptByLevel: {} };
}

// A line is projected once. After that a view costs only the pieces that it shows, at the detail that it shows.
function piecesOf(points) {
  if (piecesByLine.get(points)?.pointCount !== points.length) {
    const pieces = [];
    for (let first = 0; first < points.length - 1; first += PIECE_POINTS)
      pieces.push(projectPiece(points, first));
    piecesByLine.set(points, { pieces, pointCount: points.length });
  }
  return piecesByLine.get(points).pieces;
}

function shareInside(from, to, length) {
  if (from === to) return from < -BLEED_PX || from > length + BLEED_PX ? [1, 0] : [0, 1];
  const ends = [(-BLEED_PX - from) / (to - from), (length + BLEED_PX - from) / (to - from)];
  return from < to ? ends : ends.reverse();
}

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

// Cut at the edge, because a renderer would otherwise lay out every dash of a segment a million pixels long.
function addSegment(runs, from, to, { width, height }) {
  const across = shareInside(from.x, to.x, width);
  const down = shareInside(from.y, to.y, height);
  const enters = Math.max(0, across[0], down[0]);
  const leaves = Math.min(1, across[1], down[1]);
  if (enters > leaves) return;
  const run = runs[runs.length - 1];
  const last = run?.[run.length - 1];
  const end = leaves === 1 ? to : between(from, to, leaves);
  if (last?.x === from.x && last.y === from.y) run.push(end);
  else runs.push([between(from, to, enters), end]);
}

/** The parts of a line that the camera sees, as runs of screen positions. */
export function visibleRuns(points, camera, size) {
  const { scale } = camera;
  const level = Math.ceil(Math.log2(scale));
  const reachX = (size.width / 2 + BLEED_PX) / scale;
  const reachY = (size.height / 2 + BLEED_PX) / scale;
  const runs = [];
  for (const { xs, ys, left, top, right, bottom, keptByLevel } of piecesOf(points)) {
    if (left > camera.x + reachX || right < camera.x - reachX) continue;
    if (top > camera.y + reachY || bottom < camera.y - reachY) continue;
    keptByLevel[level] ??= essentialIndices(xs, ys, TOLERANCE_PX / 2 ** level);
    const spots = keptByLevel[level].map((i) => ({
      x: (xs[i] - camera.x) * scale + size.width / 2,
      y: (ys[i] - camera.y) * scale + size.height / 2,
    }));
    for (let i = 1; i < spots.length; i++) addSegment(runs, spots[i - 1], spots[i], size);
  }
  return runs;
}

const tenths = (px) => Math.round(px * 10) / 10;
const runPath = (run) => `M${run.map(({ x, y }) => `${tenths(x)} ${tenths(y)}`).join('L')}`;

/** SVG path data for a line of `{lat, lng}`. */
export const linePath = (points, camera, size) => visibleRuns(points, camera, size).map(runPath).join('');

/** SVG path data for all of many lines, whether the camera sees them or not. */
export const uncutPath = (lines, camera, size) =>
  lines.map((points) => runPath(points.map((point) => toScreen(camera, size, point)))).join('');

/** SVG path data for rings of `{lat, lng}`, to be filled by the even-odd rule. */
export const areaPath = (rings, camera, size) =>
  rings.map((ring) => `${uncutPath([ring], camera, size)}Z`).join('');

/** SVG path data for a grid that is fixed to the ground, with cells of `leastPx` to twice that. */
export function gridPath({ x, y, scale }, { width, height }, leastPx) {
  const cellPx = scale / 2 ** Math.floor(Math.log2(scale / leastPx));
  let path = '';
  for (let left = (width / 2 - x * scale) % cellPx; left < width; left += cellPx)
    path += `M${tenths(left)} 0V${height}`;
  for (let top = (height / 2 - y * scale) % cellPx; top < height; top += cellPx)
    path += `M0 ${tenths(top)}H${width}`;
  return path;
}
