import { box, columns, inset, REST, rows } from '../../drawing/boxes.js';
import { HEADLINE } from '../../drawing/motifs.js';
import { routeLine, viewOf } from '../../drawing/route.js';
import { fade, fill, rectangle, segment, stroke, translucent } from '../../drawing/shapes.js';
import { landscape } from '../landscape.js';
import { figureRow, masthead } from '../parts.js';

// How much of the dark colour lies over a photo, for light words to keep a contrast of 4.5 on a white one.
const VEIL = 0.72;
const FADE_HEIGHT = 220;
const EASING = [0, 0.15, 0.5, 0.85, 1];

/** A veil that is whole from `fullY` down, and thins out smoothly above it. */
function veil({ area, palette }, fullY) {
  const clearY = fullY - FADE_HEIGHT;
  const shade = (strength) => translucent(palette.night, VEIL * strength);
  const heights = [...EASING.slice(1).map(() => FADE_HEIGHT / (EASING.length - 1)), REST];
  return rows(box(0, clearY, area.w, area.h - clearY), heights).map((band, index) =>
    fade(band, shade(EASING[index]), shade(EASING[index + 1] ?? 1)),
  );
}

/** The rider's photo from edge to edge, over a strip of figures. */
export function photo(card, page) {
  const { night, pop, white } = page.palette;
  const [, heading, figures, foot] = rows(
    page.safe,
    page.pick([REST, 190, 130, 40], [REST, 96, 96, 40]),
    page.pick(44, 32),
  );
  const [title, map] = columns(heading, [REST, card.route ? heading.h : 0], 24);
  const ruleY = (heading.bottom + figures.y) / 2;
  return [
    page.photo
      ? [fill(rectangle(page.area), night), page.photo, veil(page, heading.y)]
      : landscape(page, heading.y - page.pick(50, 24)),
    page.words(card.title, title, {
      ...HEADLINE,
      size: page.pick(104, 68),
      lines: 3,
      color: white,
      valign: 'end',
    }),
    card.route &&
      routeLine(viewOf(card.route, inset(map, 8)), { color: pop, ground: night, width: page.pick(6, 4) }),
    stroke(segment(heading.x, ruleY, heading.right, ruleY), translucent(white, 0.4), 2),
    figureRow(page, [card.distance, ...card.figures.slice(0, 2)], inset(figures, 0, 4), {
      ...{ size: 76, labelSize: page.pick(24, 20), color: white, labelColor: pop },
    }),
    masthead(card, page, foot, white),
  ];
}
