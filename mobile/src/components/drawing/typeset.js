import { box } from './boxes.js';

// How far Inter's ink reaches from the baseline, at size 1. Figures need no room for accents.
const RISE = { words: 1.02, figure: 0.78 };
const DROP = 0.22;
const SHARES = { start: 0, centre: 0.5, end: 1 };
const SHRINK = 0.96;
const SMALLEST_SIZE = 18;
const UNIT_STYLE = { face: 'bold', tracking: 0 };
const UNIT_GAP = 0.12;
const LONGEST_UNBROKEN_WORD = 12;

// Italics lean past their last letter's width, and tight tracking takes a little more off both ends.
const overhangOf = ({ face, tracking }) => (face === 'italic' ? 0.06 : 0) + Math.max(0, -tracking);

// An itinerary such as Jakarta-Bogor-Puncak may break after its dashes, while teman-teman stays whole.
const piecesOf = (word) => (word.length > LONGEST_UNBROKEN_WORD ? word.match(/.+?(?:[-–—/>→]+|$)/g) : [word]);

function wrap(text, room, widthOf) {
  const lines = [];
  let used = Infinity;
  for (const word of text.split(' '))
    for (const [index, piece] of piecesOf(word).entries()) {
      used += (index ? 0 : widthOf(' ')) + widthOf(piece);
      if (used <= room) lines.push(lines.pop() + (index ? '' : ' ') + piece);
      else {
        lines.push(piece);
        used = widthOf(piece);
      }
    }
  return lines;
}

/** The longest start of `text` that fits when followed by `ending`. */
function longestStart(text, ending, room, widthOf) {
  const characters = [...text];
  let [low, high] = [1, characters.length];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (widthOf(characters.slice(0, middle).join('') + ending) <= room) low = middle;
    else high = middle - 1;
  }
  return characters.slice(0, low).join('');
}

/** For text that is too long at its smallest size: breaks inside words, and ends in an ellipsis if it must. */
function squeeze(text, room, lineCount, widthOf) {
  if (widthOf(text) <= room) return [text];
  if (lineCount <= 1) return [`${longestStart(text, '…', room, widthOf).trimEnd()}…`];
  const first = longestStart(wrap(text, room, widthOf)[0], '', room, widthOf);
  return [first, ...squeeze(text.slice(first.length).trimStart(), room, lineCount - 1, widthOf)];
}

/** The same number of lines, as even in length as the words allow. */
function balance(text, room, widthOf) {
  const count = wrap(text, room, widthOf).length;
  let narrowest = room;
  while (narrowest > room / 2 && wrap(text, narrowest * SHRINK, widthOf).length === count)
    narrowest *= SHRINK;
  return wrap(text, narrowest, widthOf);
}

function fit(text, area, style, widthOf) {
  const { lines: mostLines, leading, smallest } = style;
  for (let size = Math.min(style.size, area.h / (RISE.words + DROP)); ; size *= SHRINK) {
    const room = area.w / size - overhangOf(style);
    const lineCount = Math.min(
      mostLines,
      1 + Math.floor(Math.max(0, area.h / size - RISE.words - DROP) / leading),
    );
    if (wrap(text, room, widthOf).length <= lineCount) {
      const lines = balance(text, room, widthOf);
      if (lines.every((line) => widthOf(line) <= room)) return { size, lines };
    }
    if (size * SHRINK < smallest) return { size, lines: squeeze(text, room, lineCount, widthOf) };
  }
}

const place = (area, w, h, { align = 'start', valign = 'start' }) =>
  box(area.x + (area.w - w) * SHARES[align], area.y + (area.h - h) * SHARES[valign], w, h);

/**
 * Sets words in a box. They wrap to at most `lines`, and shrink from `size` as far as `smallest` before any are
 * cut. `edges` are outlines, each `{color, width}`. The mark's `ink` is the part of the box that the words cover.
 */
export function setWords(fonts, words, area, options) {
  const style = { face: 'bold', tracking: 0, lines: 1, leading: 1.1, smallest: SMALLEST_SIZE, ...options };
  const { face, tracking, color, leading } = style;
  const widthOf = (text) => fonts.widthOf(text, style);
  const { size, lines } = fit(
    fonts.drawable(style.capitals ? words.toUpperCase() : words),
    area,
    style,
    widthOf,
  );
  const widths = lines.map((line) => (widthOf(line) + overhangOf(style)) * size);
  const ink = place(
    area,
    Math.max(...widths),
    size * (RISE.words + DROP + leading * (lines.length - 1)),
    style,
  );
  const runs = lines.map((text, index) => ({
    ...{ text, face, tracking, color, size },
    x: place(area, widths[index], 0, style).x + Math.max(0, -tracking / 2) * size,
    y: ink.y + size * (RISE.words + leading * index),
  }));
  return { kind: 'text', runs: runs.filter(({ text }) => text), area, ink, size, edges: style.edges };
}

/** Sets a number on one line, with any `unit` small beside it. It shrinks to fit, and is never cut. */
export function setFigure(fonts, { value, unit }, area, options) {
  const style = { face: 'black', tracking: -0.035, unitScale: 0.4, ...options };
  const { face, tracking, color, unitScale } = style;
  const valueWidth = fonts.widthOf(value, style) + overhangOf(style);
  const width = valueWidth + (unit ? UNIT_GAP + unitScale * fonts.widthOf(unit, UNIT_STYLE) : 0);
  const size = Math.min(style.size, area.w / width, area.h / (RISE.figure + DROP));
  const ink = place(area, width * size, (RISE.figure + DROP) * size, style);
  const y = ink.y + RISE.figure * size;
  const runs = [{ text: value, face, tracking, color, size, x: ink.x - (tracking / 2) * size, y }];
  if (unit) {
    const x = ink.x + (valueWidth + UNIT_GAP) * size;
    runs.push({ ...UNIT_STYLE, text: unit, color: style.unitColor ?? color, size: size * unitScale, x, y });
  }
  return { kind: 'text', runs, area, ink, size, edges: style.edges };
}
