import { box } from './boxes.js';
import { circle, fill, group, onDial, polyline, repeat, stroke } from './shapes.js';

/** Small spaced capitals, for labels. */
export const LABEL = { size: 26, tracking: 0.12, capitals: true };

/** Heavy, close-set type for a title that a rider typed. */
export const HEADLINE = { face: 'black', tracking: -0.025, leading: 1.08, smallest: 26 };

/** A laced wheel. It stands in for a route that has nothing to show. */
export function wheel(area, color) {
  const radius = Math.min(area.w, area.h) / 2;
  const spokes = repeat(24, (index) =>
    polyline([
      onDial(area, radius * 0.1, index * 15 + (index % 2 ? 70 : -70)),
      onDial(area, radius * 0.8, index * 15),
    ]),
  );
  return [
    stroke(spokes.join(''), color, radius * 0.012),
    stroke(circle(area.cx, area.cy, radius * 0.97), color, radius * 0.05),
    stroke(circle(area.cx, area.cy, radius * 0.85), color, radius * 0.14),
    stroke(circle(area.cx, area.cy, radius * 0.075), color, radius * 0.08),
  ];
}

/** A rider heading right, `width` long, with the back of the rear tyre at `x` and both tyres on `groundY`. */
export function cyclist(x, groundY, width, { color, jersey = color }) {
  const scale = width / 200;
  return group({ move: [x, groundY - 170 * scale], scale }, [
    stroke(circle(40, 130, 37) + circle(160, 130, 37), color, 6),
    stroke('M40 130L90 133L73 72M40 130L76 84H144L90 133M160 130L141 72H154a9 9 0 0 1 0 18', color, 4.5),
    stroke('M72 58L88 98L76 124h9', color, 10),
    stroke('M72 56L108 86', color, 17),
    stroke('M108 86L99 134h11', color, 11),
    stroke('M118 36L126 64L152 68', color, 9),
    stroke('M73 52Q90 30 117 33', jersey, 24),
    fill(circle(143, 22, 12), color),
    fill('M122 14Q134 0 150 5Q160 10 159 20Z', jersey),
  ]);
}

/** The app's mark and name, at one end or the centre of a box 40 high. */
export function brand(page, name, area, { color, align }) {
  const words = page.words(name, box(area.x + 66, area.y, area.w - 66, area.h), {
    ...{ face: 'italic', size: 27, tracking: 0.02, capitals: true, valign: 'centre' },
    ...{ color, align },
  });
  const mark = group({ move: [words.ink.x - 66, area.cy - 22] }, [
    stroke(circle(12, 29, 10) + circle(42, 29, 10), color, 4),
    stroke('M27 32V23L20 17L29 10L34 16H40', color, 4.5),
    fill(circle(36, 4, 4), color),
  ]);
  return [mark, words];
}
