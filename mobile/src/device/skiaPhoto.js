// Skia's own enums would import its native module, which tests in Node do not have.
const CLIP_INTERSECT = 1;
const FILTER_LINEAR = 1;
const MIPMAP_NEAREST = 1;
const LUMA = [0.2126, 0.7152, 0.0722, 0, 0];
const MONOCHROME = [...LUMA, ...LUMA, ...LUMA, 0, 0, 0, 1, 0];

/** Draws the `crop` of a photo at the canvas's origin, at the size `{width, height}`. */
export function drawPhoto(Skia, canvas, { image, isMonochrome, crop }, size) {
  const paint = Skia.Paint();
  if (isMonochrome) paint.setColorFilter(Skia.ColorFilter.MakeMatrix(MONOCHROME));
  paint.setAntiAlias(false);
  // Skia uses no mipmaps when given a part of an image to draw, and previews would show moiré.
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, ...size }, CLIP_INTERSECT, false);
  canvas.scale(size.width / crop.width, size.height / crop.height);
  canvas.drawImageOptions(image, -crop.x, -crop.y, FILTER_LINEAR, MIPMAP_NEAREST, paint);
  canvas.restore();
}
