import { clamp } from '@cyclist-safety/shared/calc/clamp';

// A bitmap is `{width, height, pixels}`, with each opaque RGBA pixel as one element of an Int32Array.

const RED_AND_BLUE = 0xff00ff;
const GREEN = 0xff00;
const OPAQUE = 0xff << 24;
const WHOLE_WEIGHT = 256;

// Red and blue lie a byte apart, so one multiplication serves both.
function blend(from, to, weight) {
  const rest = WHOLE_WEIGHT - weight;
  const redAndBlue = Math.imul(from & RED_AND_BLUE, rest) + Math.imul(to & RED_AND_BLUE, weight) + 0x800080;
  const green = Math.imul(from & GREEN, rest) + Math.imul(to & GREEN, weight) + 0x8000;
  return OPAQUE | ((redAndBlue >> 8) & RED_AND_BLUE) | ((green >> 8) & GREEN);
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

function blendRow(row, upper, lower, lowerWeight, { firsts, seconds, weights }) {
  for (let x = 0; x < row.length; x++) {
    const above = blend(upper[firsts[x]], upper[seconds[x]], weights[x]);
    const below = blend(lower[firsts[x]], lower[seconds[x]], weights[x]);
    row[x] = blend(above, below, lowerWeight);
  }
}

const rowOf = ({ pixels, width }, y) => pixels.subarray(y * width, (y + 1) * width);

function bilinear(source, crop, { width, height }) {
  const across = samplesAlong(crop.x, crop.width, width, source.width);
  const { firsts, seconds, weights } = samplesAlong(crop.y, crop.height, height, source.height);
  const result = { width, height, pixels: new Int32Array(width * height) };
  for (let y = 0; y < height; y++)
    blendRow(rowOf(result, y), rowOf(source, firsts[y]), rowOf(source, seconds[y]), weights[y], across);
  return result;
}

/** A bitmap, followed by copies of it that are each half as large as the one before. */
export function mipmapsOf(bitmap) {
  const { width, height } = bitmap;
  if (Math.min(width, height) < 2) return [bitmap];
  const half = { width: width >> 1, height: height >> 1 };
  const evenPart = { x: 0, y: 0, width: 2 * half.width, height: 2 * half.height };
  return [bitmap, ...mipmapsOf(bilinear(bitmap, evenPart, half))];
}

/** A `crop` at a new `size`, read from the mipmap in which no pixel is skipped, since that would show as moiré. */
export function resampled(mipmaps, crop, size) {
  const level = clamp(Math.floor(Math.log2(crop.width / size.width)), 0, mipmaps.length - 1);
  const shrunk = Object.entries(crop).map(([side, length]) => [side, length / 2 ** level]);
  return bilinear(mipmaps[level], Object.fromEntries(shrunk), size);
}

/** Rec. 709 luma, in 256ths. */
export function greyed(pixels) {
  const greys = new Int32Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const luma = (54 * (pixel & 0xff) + 183 * ((pixel >> 8) & 0xff) + 19 * ((pixel >> 16) & 0xff) + 128) >> 8;
    greys[index] = OPAQUE | (luma * 0x010101);
  }
  return greys;
}
