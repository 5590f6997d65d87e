/**
 * Lets `Skia.Surface.Make` on CanvasKit take a third argument, `isOpaque`, which phones ignore. CanvasKit blends
 * premultiplied pixels thirty times as fast as plain ones, but encodes plain ones twice as fast. Opaque pixels
 * are the same in both forms, so they are drawn as one and read as the other.
 */
export function withOpaqueSurfaces(Skia) {
  const { CanvasKit } = globalThis;
  const seed = Skia.Surface.Make(1, 1);
  const [Surface, Image] = [seed, seed.makeImageSnapshot()].map((wrapper) => wrapper.constructor);

  function Make(width, height, isOpaque) {
    if (!isOpaque) return Skia.Surface.Make(width, height);
    const formatOf = (alpha) => ({
      width,
      height,
      alphaType: CanvasKit.AlphaType[alpha],
      colorType: CanvasKit.ColorType.RGBA_8888,
      colorSpace: CanvasKit.ColorSpace.SRGB,
    });
    const surface = seed.ref.makeSurface(formatOf('Premul'));
    return Object.assign(new Surface(CanvasKit, surface), {
      makeImageSnapshot() {
        const pixels = surface.getCanvas().readPixels(0, 0, formatOf('Premul'));
        return new Image(CanvasKit, CanvasKit.MakeImage(formatOf('Unpremul'), pixels, 4 * width));
      },
    });
  }

  return { ...Skia, Surface: { Make } };
}
