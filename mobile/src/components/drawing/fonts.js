import { drawableText } from './drawableText.js';

const MEASURING_SIZE = 200;
const UNBROKEN_WIDTH = 1e6;
const REMEMBERED_WIDTHS = 4000;

/** Shapes single lines of text. `files` holds the Skia data of each face by its name. */
export function createFonts(Skia, files) {
  const provider = Skia.TypefaceFontProvider.Make();
  const [anyTypeface] = Object.entries(files).map(([face, data]) => {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    provider.registerFont(typeface, face);
    return typeface;
  });
  // One builder serves every line, because in browsers each new one leaks its font collection.
  const builder = Skia.ParagraphBuilder.Make({ disableHinting: true }, provider);
  const noBackground = Skia.Paint();
  noBackground.setAlphaf(0);
  const widths = new Map();

  function withShaped({ text, face, size, tracking }, paint, work) {
    builder.reset();
    builder.pushStyle(
      { fontFamilies: [face], fontSize: size, letterSpacing: tracking * size },
      paint,
      noBackground,
    );
    const line = builder.addText(text).build();
    line.layout(UNBROKEN_WIDTH);
    const result = work(line);
    line.dispose();
    return result;
  }

  return {
    /** The text without the characters that would be drawn as boxes. */
    drawable: (text) => drawableText(text, (character) => anyTypeface.getGlyphIDs(character)[0]),
    /** The width of a line at size 1. */
    widthOf(text, { face, tracking }) {
      const key = `${face} ${tracking} ${text}`;
      if (!widths.has(key)) {
        if (widths.size >= REMEMBERED_WIDTHS) widths.clear();
        const run = { text, face, tracking, size: MEASURING_SIZE };
        widths.set(
          key,
          withShaped(run, noBackground, (line) => line.getMaxIntrinsicWidth()) / MEASURING_SIZE,
        );
      }
      return widths.get(key);
    },
    /** Draws a line that starts at `run.x` and stands on `run.y`. */
    draw: (canvas, run, paint) =>
      withShaped(run, paint, (line) => line.paint(canvas, run.x, run.y - line.getLineMetrics()[0].baseline)),
  };
}
