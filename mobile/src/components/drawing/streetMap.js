import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { flatten, thin } from './route.js';
import { fill, group, mix, polyline, rectangle, repeat, segment, stroke, translucent } from './shapes.js';

const DETAIL_SHARE = 1 / 700;
const GRID_STEP = 60;
const HALO_RINGS = 4;
const HALO_RING_WIDTH = 64;
const HALO_DETAIL = 14;
const SUBPIXELS = 8;

/** The server's `{major, minor}` polylines in a route's own metres. Null when there are none. */
export function prepareStreets(route, streets) {
  if (!route || !(streets?.major.length || streets?.minor.length)) return null;
  const prepare = (encoded) =>
    thin(flatten(route.origin, decodePolyline(encoded)), route.spanM * DETAIL_SHARE);
  return { major: streets.major.map(prepare), minor: streets.minor.map(prepare) };
}

// Graph paper, which nobody can take for real streets.
function surveyGrid(area, faint, clear) {
  const [across, down] = [area.w, area.h].map((length) => Math.ceil(length / GRID_STEP));
  const crosses = repeat(across * down, (index) => {
    const [column, row] = [index % across, Math.floor(index / across)];
    const [x, y] = [area.x + column * GRID_STEP, area.y + row * GRID_STEP];
    return column % 3 || row % 3 ? '' : segment(x - 10, y, x + 10, y) + segment(x, y - 10, x, y + 10);
  });
  const lines = [
    ...repeat(across, (column) => `M${area.x + column * GRID_STEP} ${area.y}v${area.h}`),
    ...repeat(down, (row) => `M${area.x} ${area.y + row * GRID_STEP}h${area.w}`),
  ];
  return [
    stroke(lines.join(''), faint, 2, { isBlunt: true }),
    stroke(crosses.join(''), clear, 2, { isBlunt: true }),
  ];
}

// Rings that brighten towards the route. They follow a rough copy of it, since wide strokes are slow to outline.
function halo({ lines }, ground, ink) {
  const outline = lines.map((line) => polyline(thin(line, HALO_DETAIL))).join('');
  return repeat(HALO_RINGS, (ring) =>
    stroke(outline, mix(ground, ink, 0.07 * (ring + 1) ** 1.5), 2 * HALO_RING_WIDTH * (HALO_RINGS - ring)),
  );
}

const passesThrough = (area) => (line) =>
  line.some(({ x }) => x > area.x) &&
  line.some(({ x }) => x < area.right) &&
  line.some(({ y }) => y > area.y) &&
  line.some(({ y }) => y < area.bottom);

// In whole fractions of a pixel, which Skia parses several times as fast as decimals.
function hairlines(lines, view, area, color) {
  const whole = ({ x, y }) => `${Math.round(x * SUBPIXELS)} ${Math.round(y * SUBPIXELS)}`;
  const outline = lines
    .map((line) => line.map(view.place))
    .filter(passesThrough(area))
    .map((line) => `M${line.map(whole).join('L')}`)
    .join('');
  return group({ scale: 1 / SUBPIXELS }, [stroke(outline, color, SUBPIXELS, { isBlunt: true })]);
}

// Skia draws thousands of hairlines three times over faster than it outlines them once as wide strokes.
const doubled = (mark) =>
  [
    [0, -0.7],
    [-0.6, 0.35],
    [0.6, 0.35],
  ].map((move) => group({ move }, [mark]));

/** The ground of a map: its streets where they are known, and otherwise a grid that the route lights up. */
export const streetMap = (streets, view, area, { ground, ink }) => [
  fill(rectangle(area), ground),
  streets
    ? [
        hairlines(streets.minor, view, area, mix(ground, ink, 0.65)),
        doubled(hairlines(streets.major, view, area, mix(ground, ink, 0.8))),
      ]
    : [view && halo(view, ground, ink), surveyGrid(area, translucent(ink, 0.16), mix(ground, ink, 0.8))],
];
