import { cropOf } from './photoCrop.js';

// Skia's own enums would import its native module, which browsers and Node do not have.
const STROKE_STYLE = 1;
const ROUND = 1;
const CLIP_INTERSECT = 1;
const TILE_CLAMP = 0;
const FILTER_LINEAR = 1;
const MIPMAP_NEAREST = 1;
const LUMA = [0.2126, 0.7152, 0.0722, 0, 0];
const MONOCHROME = [...LUMA, ...LUMA, ...LUMA, 0, 0, 0, 1, 0];

const skiaRect = ({ x, y, w, h }) => ({ x, y, width: w, height: h });

/** Draws marks on a Skia canvas, and frees all that it made: CanvasKit collects no garbage. */
export function paintMarks({ Skia, fonts }, canvas, marks) {
  const made = [];
  const paths = new Map();
  const own = (object) => made[made.push(object) - 1];

  function pathOf(outline) {
    if (!paths.has(outline)) paths.set(outline, own(Skia.Path.MakeFromSVGString(outline)));
    return paths.get(outline);
  }

  function paintOf(color, strokeWidth) {
    const paint = own(Skia.Paint());
    if (color) paint.setColor(Skia.Color(color));
    if (strokeWidth) {
      paint.setStyle(STROKE_STYLE);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeJoin(ROUND);
    }
    return paint;
  }

  const painters = {
    shape({ outline, color, width, dash, isBlunt }) {
      const paint = paintOf(color, width);
      if (!isBlunt) paint.setStrokeCap(ROUND);
      if (dash) paint.setPathEffect(own(Skia.PathEffect.MakeDash(dash, 0)));
      if (outline) canvas.drawPath(pathOf(outline), paint);
    },
    fade({ area, stops }) {
      const paint = paintOf();
      const ends = [area.y, area.bottom].map((y) => Skia.Point(0, y));
      const colors = stops.map(([, color]) => Skia.Color(color));
      const shares = stops.map(([share]) => share);
      paint.setShader(own(Skia.Shader.MakeLinearGradient(...ends, colors, shares, TILE_CLAMP)));
      canvas.drawRect(skiaRect(area), paint);
    },
    photo({ photo, area }) {
      const paint = paintOf();
      if (photo.isMonochrome) paint.setColorFilter(own(Skia.ColorFilter.MakeMatrix(MONOCHROME)));
      const crop = cropOf(photo, photo.placing, area);
      paint.setAntiAlias(false);
      // Skia uses no mipmaps when given a part of an image to draw, and previews would show moiré.
      canvas.save();
      canvas.clipRect(skiaRect(area), CLIP_INTERSECT, false);
      canvas.translate(area.x, area.y);
      canvas.scale(area.w / crop.width, area.h / crop.height);
      canvas.drawImageOptions(photo.image, -crop.x, -crop.y, FILTER_LINEAR, MIPMAP_NEAREST, paint);
      canvas.restore();
    },
    text({ runs, edges = [] }) {
      for (const { color, width } of edges)
        runs.forEach((run) => fonts.draw(canvas, run, paintOf(color, width)));
      runs.forEach((run) => fonts.draw(canvas, run, paintOf(run.color)));
    },
    group({ clip, turn, move, scale, marks: inner }) {
      canvas.save();
      if (clip) canvas.clipPath(pathOf(clip), CLIP_INTERSECT, true);
      if (turn) canvas.rotate(...turn);
      if (move) canvas.translate(...move);
      if (scale) canvas.scale(scale, scale);
      inner.forEach((mark) => painters[mark.kind](mark));
      canvas.restore();
    },
  };

  try {
    painters.group(marks);
  } finally {
    made.forEach((object) => object.dispose());
  }
}
