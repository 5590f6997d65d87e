import { RADIANS_PER_DEGREE } from '@cyclist-safety/shared/calc/geo';

// A picture is a list of plain marks, and an outline is SVG path data, so a layout needs no Skia to be made.

export const fill = (outline, color) => ({ kind: 'shape', outline, color });

/** `style` may hold a `dash` pattern, and `isBlunt` for square ends. */
export const stroke = (outline, color, width, style) => ({ kind: 'shape', outline, color, width, ...style });

/** A box whose colour runs `from` one at its top `to` another at its bottom. */
export const fade = (area, from, to) => ({ kind: 'fade', area, from, to });

/** Marks that share any of: a `clip` outline, a `turn` of `[degrees, x, y]`, a `move` of `[x, y]`, a `scale`. */
export const group = (changes, marks) => ({
  kind: 'group',
  ...changes,
  marks: marks.flat(Infinity).filter(Boolean),
});

const pair = ({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export const polyline = (points) => `M${points.map(pair).join('L')}`;

export const segment = (x1, y1, x2, y2) => `M${x1} ${y1}L${x2} ${y2}`;

export const circle = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

export function rectangle({ x, y, right, bottom }, r = 0) {
  if (r === 0) return `M${x} ${y}H${right}V${bottom}H${x}Z`;
  const corner = `a${r} ${r} 0 0 1`;
  return `M${x + r} ${y}H${right - r}${corner} ${r} ${r}V${bottom - r}${corner} ${-r} ${r}H${x + r}${corner} ${-r} ${-r}V${y + r}${corner} ${r} ${-r}Z`;
}

/** The point at `radius` from a box's centre, `degrees` clockwise from straight up. */
export const onDial = ({ cx, cy }, radius, degrees) => ({
  x: cx + radius * Math.sin(degrees * RADIANS_PER_DEGREE),
  y: cy - radius * Math.cos(degrees * RADIANS_PER_DEGREE),
});

export function arc(dial, radius, fromDegrees, sweepDegrees) {
  const [from, half, to] = [0, 0.5, 1].map((share) =>
    pair(onDial(dial, radius, fromDegrees + share * sweepDegrees)),
  );
  return `M${from}A${radius} ${radius} 0 0 1 ${half}A${radius} ${radius} 0 0 1 ${to}`;
}

export const repeat = (count, make) => Array.from({ length: count }, (_, index) => make(index));

const hexByte = (value) => Math.round(value).toString(16).padStart(2, '0');
const channel = (color, index) => parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);

export const mix = (from, to, share) =>
  `#${repeat(3, (index) => hexByte(channel(from, index) * (1 - share) + channel(to, index) * share)).join('')}`;

export const translucent = (color, opacity) => color + hexByte(opacity * 255);
