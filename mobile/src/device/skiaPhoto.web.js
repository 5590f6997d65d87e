import { mipmapsOf, resample, turnGrey } from '../lib/bitmaps.js';

// Skia's AlphaType.Opaque and ColorType.RGBA_8888.
const OPAQUE_RGBA = { alphaType: 1, colorType: 4 };

const mipmaps = new WeakMap();
// Used again, since megabytes of garbage for each frame of a drag set off full collections.
let scratch = new Int32Array();

function readMipmaps(image) {
  const size = { width: image.width(), height: image.height() };
  const { buffer } = image.readPixels(0, 0, { ...size, ...OPAQUE_RGBA });
  return mipmapsOf({ ...size, pixels: new Int32Array(buffer) });
}

// CanvasKit takes nearly ten times as long to scale a photo as JavaScript does, so it gets pixels that fit.
export function drawPhoto(Skia, canvas, { image, isMonochrome, crop }, size) {
  if (!mipmaps.has(image)) mipmaps.set(image, readMipmaps(image));
  const [width, height] = [size.width, size.height].map(Math.round);
  if (scratch.length < width * height) scratch = new Int32Array(width * height);
  const bitmap = { width, height, pixels: scratch.subarray(0, width * height) };
  resample(mipmaps.get(image), crop, bitmap);
  if (isMonochrome) turnGrey(bitmap);

  const data = Skia.Data.fromBytes(new Uint8Array(scratch.buffer, 0, bitmap.pixels.byteLength));
  const fitted = Skia.Image.MakeImage({ width, height, ...OPAQUE_RGBA }, data, 4 * width);
  canvas.drawImage(fitted, 0, 0);
  fitted.dispose();
}
