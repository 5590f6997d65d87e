import { greyed, mipmapsOf, resampled } from '../lib/bitmaps.js';

const OPAQUE_RGBA = { alphaType: 1, colorType: 4 };
const mipmaps = new WeakMap();

function readMipmaps(image) {
  const size = { width: image.width(), height: image.height() };
  const { buffer } = image.readPixels(0, 0, { ...size, ...OPAQUE_RGBA });
  return mipmapsOf({ ...size, pixels: new Int32Array(buffer) });
}

// CanvasKit is built without SIMD and takes ten times as long to scale a photo, so it gets pixels that fit.
export function drawPhoto(Skia, canvas, { image, isMonochrome, crop }, size) {
  if (!mipmaps.has(image)) mipmaps.set(image, readMipmaps(image));
  const whole = { width: Math.round(size.width), height: Math.round(size.height) };
  const { pixels } = resampled(mipmaps.get(image), crop, whole);
  const bytes = new Uint8Array((isMonochrome ? greyed(pixels) : pixels).buffer);
  const fitted = Skia.Image.MakeImage(
    { ...whole, ...OPAQUE_RGBA },
    Skia.Data.fromBytes(bytes),
    4 * whole.width,
  );
  canvas.drawImage(fitted, 0, 0);
  fitted.dispose();
}
