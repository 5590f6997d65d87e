import { box, columns, inset, REST, rows } from '../../drawing/boxes.js';
import { HEADLINE } from '../../drawing/motifs.js';
import { routeLine, viewOf } from '../../drawing/route.js';
import { fade, fill, rectangle, segment, stroke, translucent } from '../../drawing/shapes.js';
import { landscape } from '../landscape.js';
import { figureRow, masthead, VEIL } from '../parts.js';

const FADE_HEIGHT = 220;

/** A veil that is whole from `edgeY` to `fullY`, and then thins out smoothly. */
function veil({ area, palette }, edgeY, fullY) {
  const clearY = fullY + Math.sign(fullY - edgeY) * FADE_HEIGHT;
  const band = box(0, Math.min(edgeY, clearY), area.w, Math.abs(clearY - edgeY));
  const stop = (y, strength) => [(y - band.y) / band.h, translucent(palette.night, VEIL * strength)];
  const easing = [1, 0.85, 0.5, 0.15, 0].map((strength, index) =>
    stop(fullY + ((clearY - fullY) * index) / 4, strength),
  );
  return fade(
    band,
    [stop(edgeY, 1.2), ...easing].sort(([a], [b]) => a - b),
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
      ? [fill(rectangle(page.area), night), page.photo, veil(page, page.area.h, heading.y)]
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
