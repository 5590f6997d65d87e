// How overlays look, for every renderer. Paths are relative to the pin's position, so they follow any `M x y`.
export const PIN_BOX_PX = 44;
export const LINE_WIDTH_PX = 4;
export const AREA_EDGE_PX = 2;
export const AREA_OPACITY = 0.22;
export const GRID_CELLS_PX = { fine: 24, bold: 96 };

/** The map's own base, for when Yandex has no tiles to show. */
export const MAP_BASES = {
  light: {
    ground: '#EEF1F5',
    fine: '#E6EAF0',
    bold: '#D8DEE8',
    minor: '#D8DEE8',
    major: '#CDD4E0',
    name: '#4A5160',
  },
  dark: {
    ground: '#111318',
    fine: '#181B22',
    bold: '#242832',
    minor: '#2C313D',
    major: '#3D4352',
    name: '#8B91A0',
  },
};

const PAPER = '#FFFFFF';
const CHARCOAL = '#191B20';

const disc = (r) => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const TRIANGLE = 'm0-14l14 24h-28z';
const DIAMOND = 'm0-14l14 14l-14 14l-14-14z';
const SQUARE = 'm-7-11h14q4 0 4 4v14q0 4-4 4h-14q-4 0-4-4v-14q0-4 4-4z';

const SHAPES = {
  circle: { body: disc(11) },
  square: { body: SQUARE },
  diamond: { body: DIAMOND },
  triangle: { body: TRIANGLE },
  dot: { body: disc(6) },
  position: { body: disc(7), glow: disc(20) },
  alertTriangle: { body: TRIANGLE, mark: 'm0-5v6m0 4.6v.1' },
  holeDiamond: { body: DIAMOND, mark: 'm-8-2h3l1.5 5.5l3-2l3 2.5l2.5-6h3' },
  tickSquare: { body: SQUARE, mark: 'm-5 0l3.5 4l6.5-8' },
};

export const dashesOf = (width) => [width * 1.5, width * 2];

/** A line's SVG attributes. */
export const lineStroke = ({ color, width = LINE_WIDTH_PX, dashed }) => ({
  fill: 'none',
  stroke: color,
  strokeWidth: width,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  ...(dashed && { strokeDasharray: dashesOf(width).join(' ') }),
});

export const areaStroke = ({ color, dashed }) => ({
  ...lineStroke({ color, dashed, width: AREA_EDGE_PX }),
  fill: color,
  fillOpacity: AREA_OPACITY,
  fillRule: 'evenodd',
});

/** Everything that decides how a pin is drawn, as a key. */
export const lookOf = ({ shape, color, hollow, selected, text }) =>
  [shape, color, hollow, selected, text].join();

function inkOf({ color, hollow }) {
  if (color === PAPER) return CHARCOAL;
  return hollow ? color : PAPER;
}

/** The attributes of the SVG paths, from the bottom up, that draw one look of pin at each of `spots`. */
export function pinStrokes(pin, spots) {
  const { body, mark, glow = pin.selected && disc(PIN_BOX_PX / 2) } = SHAPES[pin.shape] ?? SHAPES.circle;
  const repeated = (path) => spots.map(({ x, y }) => `M${x} ${y}${path}`).join('');
  const pen = { stroke: inkOf(pin), strokeLinejoin: 'round', strokeLinecap: 'round' };
  return [
    glow && { d: repeated(glow), fill: pin.color, fillOpacity: 0.25 },
    { d: repeated(body), fill: pen.stroke, ...pen, strokeWidth: 4.5 },
    { d: repeated(body), fill: pin.hollow ? PAPER : pin.color },
    mark && !pin.text && { d: repeated(mark), fill: 'none', ...pen, strokeWidth: 2.2 },
  ].filter(Boolean);
}

/** The attributes of the SVG text on a pin. */
export const pinText = (pin, { x, y }) => ({
  x,
  y: y + 4.3,
  fill: inkOf(pin),
  fontSize: 12,
  fontWeight: '800',
  textAnchor: 'middle',
});
