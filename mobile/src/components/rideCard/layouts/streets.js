import { box, columns, inset, REST, rows } from '../../drawing/boxes.js';
import { brand, HEADLINE, LABEL, wheel } from '../../drawing/motifs.js';
import { routeLine, viewOf } from '../../drawing/route.js';
import { fill, mix, rectangle, stroke } from '../../drawing/shapes.js';
import { streetMap } from '../../drawing/streetMap.js';
import { figureRow } from '../parts.js';

const LONGEST_SCALE_BAR = 200;

function scaleBar(card, page, { metresPerPixel }, area, style) {
  const mostM = metresPerPixel * LONGEST_SCALE_BAR;
  const decade = 10 ** Math.floor(Math.log10(mostM));
  const metres = decade * [5, 2, 1].find((step) => step * decade <= mostM);
  const [bar, label] = columns(area, [metres / metresPerPixel, REST], 14);
  return [
    stroke(`M${bar.x} ${bar.cy - 7}v14h${bar.w}v-14`, style.color, 3),
    page.words(card.describeLength(metres), label, style),
  ];
}

/** The route lit up on a night map of the streets around it. */
export function streets(card, page) {
  const { night, main, pop, white } = page.palette;
  const [top, map, legend, panel] = rows(page.safe, [64, REST, 30, page.pick(370, 270)], page.pick(22, 14));
  const [date, title, figures] = rows(
    inset(panel, 44, page.pick(40, 28)),
    page.pick([30, REST, 104], [26, REST, 88]),
    6,
  );
  const [scale, credit] = columns(inset(legend, 8, 0), [360, REST]);
  const plate = box(top.x, top.y, 366, top.h);
  const frame = inset(map, 40, page.pick(50, 22));
  const view = card.route && viewOf(card.route, frame);
  const small = { face: 'medium', size: 22, color: white, valign: 'centre' };
  return [
    streetMap(card.streets, view, page.area, { ground: night, ink: mix(main, white, 0.25) }),
    view
      ? routeLine(view, { color: pop, ground: night, width: page.pick(12, 9), casing: 7 })
      : wheel(inset(frame, 40), pop),
    view && scaleBar(card, page, view, scale, small),
    card.streets && page.words(card.streetCredit, credit, { ...small, align: 'end' }),
    fill(rectangle(plate, 32), white),
    brand(page, card.brand, inset(plate, 20, 12), { color: night, align: 'centre' }),
    fill(rectangle(panel, 40), white),
    card.longDate && page.words(card.longDate, date, { ...LABEL, size: 24, color: main }),
    page.words(card.title, title, {
      ...HEADLINE,
      size: page.pick(68, 54),
      lines: 3,
      color: night,
      valign: card.longDate ? 'centre' : 'start',
    }),
    figureRow(page, [card.distance, ...card.figures.slice(0, 2)], figures, {
      ...{ size: 64, labelSize: 22, color: night, labelColor: mix(night, white, 0.35) },
    }),
  ];
}
