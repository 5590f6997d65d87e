// Whole numbers as fixed-width printable text. A table in this form is used as it is loaded, with no parsing.
const FIRST_DIGIT = '#'.charCodeAt(0);
const BASE = 92;

function packNumber(value, width) {
  if (!(value >= 0 && value < BASE ** width))
    throw new RangeError(`${value} does not fit in ${width} digits`);
  let text = '';
  for (let rest = value; text.length < width; rest = Math.floor(rest / BASE))
    text = String.fromCharCode(FIRST_DIGIT + (rest % BASE)) + text;
  return text;
}

function readNumber(text, start, width) {
  let value = 0;
  for (let i = start; i < start + width; i++) value = value * BASE + text.charCodeAt(i) - FIRST_DIGIT;
  return value;
}

/** Describes rows of numbers by each column's width. Gives `pack(row)`, `count(text)` and a reader a column. */
export function packedRows(widths) {
  const columns = Object.entries(widths);
  const rowWidth = columns.reduce((sum, [, width]) => sum + width, 0);
  const rows = {
    pack: (row) => columns.map(([name, width]) => packNumber(row[name], width)).join(''),
    count: (text) => text.length / rowWidth,
  };
  columns.reduce((start, [name, width]) => {
    rows[name] = (text, index) => readNumber(text, index * rowWidth + start, width);
    return start + width;
  }, 0);
  return rows;
}
