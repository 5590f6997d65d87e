import { cropOf } from './photoCrop.js';

// Skia's own enums would import its native module, which browsers and Node do not have.
const STROKE_STYLE = 1;
const ROUND = 1;
const CLIP_INTERSECT = 1;
const TILE_CLAMP = 0;

const skiaRect = ({ x, y, w, h }) => ({ x, y, width: w, height: h });

/** Draws marks on a Skia canvas, and frees all that it made: CanvasKit collects no garbage. */
export function paintMarks({ Skia, fonts, drawPhoto }, canvas, marks) {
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

  function gradientOf(area, from, to) {
    const paint = paintOf();
    const ends = [area.y, area.bottom].map((y) => Skia.Point(0, y));
    const colors = [from, to].map((color) => Skia.Color(color));
    paint.setShader(own(Skia.Shader.MakeLinearGradient(...ends, colors, [0, 1], TILE_CLAMP)));
    return paint;
  }

  const painters = {
    shape({ outline, color, width, dash, isBlunt }) {
      const paint = paintOf(color, width);
      if (!isBlunt) paint.setStrokeCap(ROUND);
      if (dash) paint.setPathEffect(own(Skia.PathEffect.MakeDash(dash, 0)));
      if (outline) canvas.drawPath(pathOf(outline), paint);
    },
    fade({ area, from, to }) {
      // A flat colour is blended many times as fast as a gradient.
      const paint = from === to ? paintOf(from) : gradientOf(area, from, to);
      // Hard edges let fades meet without a seam.
      paint.setAntiAlias(false);
      canvas.drawRect(skiaRect(area), paint);
    },
    photo({ photo, area }) {
      const { scale } = marks;
      const crop = cropOf(photo, photo.placing, area);
      canvas.save();
      canvas.translate(area.x, area.y);
      canvas.scale(1 / scale, 1 / scale);
      drawPhoto(Skia, canvas, { ...photo, crop }, { width: area.w * scale, height: area.h * scale });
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
