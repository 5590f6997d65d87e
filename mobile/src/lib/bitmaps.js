import { clamp } from '@cyclist-safety/shared/calc/clamp';

// A bitmap is `{width, height, pixels}`, with each opaque RGBA pixel as one element of an Int32Array.

const RED_AND_BLUE = 0xff00ff;
const GREEN = 0xff00;
const OPAQUE = 0xff << 24;
const WHOLE_WEIGHT = 256;

// Red and blue lie a byte apart, so one multiplication serves both.
function blend(from, to, weight) {
  const redAndBlue = from & RED_AND_BLUE;
  const green = from & GREEN;
  const redAndBlueStep = (Math.imul((to & RED_AND_BLUE) - redAndBlue, weight) + 0x800080) >> 8;
  const greenStep = (Math.imul((to & GREEN) - green, weight) + 0x8000) >> 8;
  return OPAQUE | ((redAndBlue + redAndBlueStep) & RED_AND_BLUE) | ((green + greenStep) & GREEN);
}

/** For `count` even steps along a stretch of an axis: the two pixels around each, and the second one's weight. */
function samplesAlong(start, length, count, axisLength) {
  const [firsts, seconds, weights] = [0, 1, 2].map(() => new Int32Array(count));
  for (let step = 0; step < count; step++) {
    const at = clamp(start + ((step + 0.5) * length) / count - 0.5, 0, axisLength - 1);
    firsts[step] = Math.floor(at);
    seconds[step] = Math.ceil(at);
    weights[step] = Math.round((at % 1) * WHOLE_WEIGHT);
  }
  return { firsts, seconds, weights };
}

function blendDown(between, upper, lower, weight, { firsts, seconds }) {
  for (let x = firsts[0], last = seconds.at(-1); x <= last; x++)
    between[x] = blend(upper[x], lower[x], weight);
}

function blendAcross(row, between, { firsts, seconds, weights }) {
  for (let x = 0, { length } = row; x < length; x++)
    row[x] = blend(between[firsts[x]], between[seconds[x]], weights[x]);
}

const rowOf = ({ pixels, width }, y) => pixels.subarray(y * width, (y + 1) * width);

function bilinear(source, crop, result) {
  const { width, height } = result;
  const across = samplesAlong(crop.x, crop.width, width, source.width);
  const { firsts, seconds, weights } = samplesAlong(crop.y, crop.height, height, source.height);
  const between = new Int32Array(source.width);
  for (let y = 0; y < height; y++) {
    blendDown(between, rowOf(source, firsts[y]), rowOf(source, seconds[y]), weights[y], across);
    blendAcross(rowOf(result, y), between, across);
  }
  return result;
}

/** A bitmap, followed by copies of it that are each half as large as the one before. */
export function mipmapsOf(bitmap) {
  const { width, height } = bitmap;
  if (Math.min(width, height) < 2) return [bitmap];
  const half = { width: width >> 1, height: height >> 1 };
  const evenPart = { x: 0, y: 0, width: 2 * half.width, height: 2 * half.height };
  const pixels = new Int32Array(half.width * half.height);
  return [bitmap, ...mipmapsOf(bilinear(bitmap, evenPart, { ...half, pixels }))];
}

/** Fills the bitmap `result` with a `crop`, from the mipmap in which no pixel is skipped, since that would show as moiré. */
export function resample(mipmaps, crop, result) {
  const level = clamp(Math.floor(Math.log2(crop.width / result.width)), 0, mipmaps.length - 1);
  const shrunk = Object.entries(crop).map(([side, length]) => [side, length / 2 ** level]);
  bilinear(mipmaps[level], Object.fromEntries(shrunk), result);
}

/** The weights are those of Rec. 709 luma, in 256ths. */
export function turnGrey({ pixels }) {
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const luma = (54 * (pixel & 0xff) + 183 * ((pixel >> 8) & 0xff) + 19 * ((pixel >> 16) & 0xff) + 128) >> 8;
    pixels[index] = OPAQUE | (luma * 0x010101);
  }
}
