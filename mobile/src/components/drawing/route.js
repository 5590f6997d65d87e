import { METRES_PER_DEGREE, offsetPoint, squeezeAt } from '@cyclist-safety/shared/calc/geo';
import { essentialIndices } from '@cyclist-safety/shared/calc/simplify';
import { circle, fill, polyline, stroke } from './shapes.js';

// A shorter line is not blown up to fill its box, where it would show only the receiver's jitter.
const SMALLEST_SPAN_M = 250;
const FINEST_DETAIL_SHARE = 1 / 900;
const MOST_ROUTE_POINTS = 1200;

/** `{lat, lng}` points as metres east and south of `origin`. */
export function flatten(origin, points) {
  const eastScale = METRES_PER_DEGREE * squeezeAt(origin.lat);
  return points.map(({ lat, lng }) => ({
    x: (lng - origin.lng) * eastScale,
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  }));
}

export const thin = (line, toleranceM) =>
  essentialIndices(
    line.map(({ x }) => x),
    line.map(({ y }) => y),
    toleranceM,
  ).map((index) => line[index]);

function rangeOf(points, key) {
  let [low, high] = [Infinity, -Infinity];
  for (const point of points) {
    if (point[key] < low) low = point[key];
    if (point[key] > high) high = point[key];
  }
  return { low, middle: (low + high) / 2 };
}

/**
 * Lines of `{lat, lng}` made ready for any box, with no more points than a picture can show. Null when there is
 * nothing to draw.
 */
export function prepareRoute(allLines) {
  const drawn = allLines.filter((line) => line.length > 1);
  if (drawn.length === 0) return null;
  const [lats, lngs] = ['lat', 'lng'].map((key) => rangeOf(drawn.flat(), key));
  const origin = { lat: lats.middle, lng: lngs.middle };
  const [corner] = flatten(origin, [{ lat: lats.low, lng: lngs.low }]);
  const [widthM, heightM] = [-2 * corner.x, 2 * corner.y];
  const spanM = Math.max(widthM, heightM, SMALLEST_SPAN_M);

  let lines = drawn.map((line) => flatten(origin, line));
  let toleranceM = spanM * FINEST_DETAIL_SHARE;
  do {
    lines = lines.map((line) => thin(line, toleranceM));
    toleranceM *= 1.5;
  } while (lines.flat().length > MOST_ROUTE_POINTS && toleranceM < spanM / 50);
  const radiusM = lines.flat().reduce((most, { x, y }) => Math.max(most, Math.hypot(x, y)), spanM / 2);
  return { origin, lines, widthM, heightM, spanM, radiusM };
}

/** Centres a route in a box, or with `isRound` in the circle inside it, at one scale for both directions. */
export function viewOf(route, area, { isRound } = {}) {
  const side = Math.min(area.w, area.h);
  const metresPerPixel = isRound
    ? (2 * route.radiusM) / side
    : Math.max(route.widthM / area.w, route.heightM / area.h, SMALLEST_SPAN_M / side);
  const place = ({ x, y }) => ({ x: area.cx + x / metresPerPixel, y: area.cy + y / metresPerPixel });
  const lines = route.lines.map((line) => line.map(place));
  return {
    ...{ metresPerPixel, place, lines },
    outline: lines.map(polyline).join(''),
    start: lines[0][0],
    end: lines.at(-1).at(-1),
  };
}

/** A route's line, with a ring where it starts and a dot where it ends. `casing` sets it off from its ground. */
export const routeLine = ({ outline, start, end }, { color, ground, width, casing }) => [
  casing && stroke(outline, ground, width + 2 * casing),
  stroke(outline, color, width),
  fill(circle(end.x, end.y, width * 1.25), color),
  fill(circle(start.x, start.y, width * 1.5), color),
  fill(circle(start.x, start.y, width * 0.7), ground),
];

/** The `[west, south, east, north]` that a full-page map of the route can show. */
export function surroundingsOf({ origin, widthM, heightM, spanM }) {
  const pageWidthM = Math.max(spanM * 1.5, widthM * 1.5, heightM * 2.2);
  const pageHeightM = Math.max(spanM * 2.8, widthM * 3.2);
  const [low, high] = [-0.5, 0.5].map((side) => offsetPoint(origin, side * pageWidthM, side * pageHeightM));
  return [low.lng, low.lat, high.lng, high.lat];
}
