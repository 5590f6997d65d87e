const OPAQUE = 255;

function translucentIndices(pixels) {
  const indices = [];
  for (let index = 0, { length } = pixels; index < length; index++) {
    const alpha = pixels[index] >>> 24;
    if (alpha !== OPAQUE && alpha !== 0) indices.push(index);
  }
  return indices;
}

function unpremultiplied(pixel) {
  const alpha = pixel >>> 24;
  const channel = (shift) => Math.round((((pixel >>> shift) & 0xff) * OPAQUE) / alpha) << shift;
  return (alpha << 24) | channel(16) | channel(8) | channel(0);
}

/**
 * CanvasKit blends premultiplied pixels thirty times as fast as plain ones, but encodes plain ones twice as fast.
 * This CanvasKit's surfaces are drawn on in the first form and give snapshots in the second, which differ only
 * in translucent pixels. They start out transparent, as on a phone.
 */
export function withFastSurfaces(CanvasKit) {
  const { AlphaType, ColorSpace, ColorType } = CanvasKit;

  function MakeSurface(width, height) {
    const memory = CanvasKit.Malloc(Int32Array, width * height);
    // Asked for at each use, since a view is cut loose whenever CanvasKit's heap grows.
    const pixels = () => memory.toTypedArray();
    const format = { width, height, colorType: ColorType.RGBA_8888, colorSpace: ColorSpace.SRGB };
    const surfaceOf = (alphaType) =>
      CanvasKit.MakeRasterDirectSurface({ ...format, alphaType }, memory, 4 * width);
    const drawn = surfaceOf(AlphaType.Premul);
    pixels().fill(0);

    function makeImageSnapshot() {
      const translucent = translucentIndices(pixels()).map((index) => ({ index, pixel: pixels()[index] }));
      for (const { index, pixel } of translucent) pixels()[index] = unpremultiplied(pixel);
      const plain = surfaceOf(AlphaType.Unpremul);
      const image = plain.makeImageSnapshot();
      plain.delete();
      for (const { index, pixel } of translucent) pixels()[index] = pixel;
      return image;
    }

    function dispose() {
      drawn.delete();
      CanvasKit.Free(memory);
    }

    return Object.assign(drawn, { makeImageSnapshot, dispose });
  }

  return { ...CanvasKit, MakeSurface };
}
