// How overlays look, for every renderer. Paths are relative to the pin's position, so they follow any `M x y`.
export const PIN_BOX_PX = 44;
export const LINE_WIDTH_PX = 4;
export const AREA_EDGE_PX = 2;
export const AREA_OPACITY = 0.22;
export const GRID_CELLS_PX = { fine: 24, bold: 96 };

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
  holeDiamond: { body: DIAMOND, mark: 'm-7-1.5h2.5c1 7.5 8 7.5 9 0h2.5' },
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

/** A pin as SVG paths from the bottom up, each `{d, fill, …}`. A `hollow` pin is an outline on `paper`. */
export function pinStrokes({ shape, color, hollow, selected, text }, paper) {
  const { body, mark, glow = selected && disc(PIN_BOX_PX / 2) } = SHAPES[shape] ?? SHAPES.circle;
  const ink = inkOf({ color, hollow }, paper);
  const pen = { stroke: ink, strokeLinejoin: 'round', strokeLinecap: 'round' };
  return [
    glow && { d: glow, fill: color, fillOpacity: 0.25 },
    { d: body, fill: ink, ...pen, strokeWidth: 4.5 },
    { d: body, fill: hollow ? paper : color },
    mark && !text && { d: mark, fill: 'none', ...pen, strokeWidth: 2.4 },
  ].filter(Boolean);
}

/** The colour of a pin's rim and text. A pin of the paper's own colour needs a dark one. */
export function inkOf({ color, hollow }, paper) {
  if (color === paper) return '#191B20';
  return hollow ? color : paper;
}
