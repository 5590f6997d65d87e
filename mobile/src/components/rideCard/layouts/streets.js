import { columns, inset, REST, rows } from '../../drawing/boxes.js';
import { brand, HEADLINE, LABEL, wheel } from '../../drawing/motifs.js';
import { routeLine, viewOf } from '../../drawing/route.js';
import { fill, group, mix, rectangle, segment, stroke } from '../../drawing/shapes.js';
import { streetMap } from '../../drawing/streetMap.js';
import { figureRow } from '../parts.js';

const LONGEST_SCALE_BAR = 200;
const ARROW = 'M36 0L72 42H48V100H24V42H0Z';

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

function signboard({ area, palette: { night, main, white } }, board) {
  const post = (x) => segment(x, board.cy, x, area.bottom);
  return [
    stroke(post(board.x + 170) + post(board.right - 170), mix(night, white, 0.45), 26),
    fill(rectangle(board, 36), main),
    stroke(rectangle(inset(board, 14), 24), white, 6),
  ];
}

function roadSign(card, page, board) {
  const { pop, white } = page.palette;
  const [heading, foot] = rows(
    inset(board, 52, page.pick(44, 32)),
    [REST, page.pick(116, 88)],
    page.pick(20, 10),
  );
  const arrowHeight = page.pick(110, 72);
  const [arrow, title] = columns(heading, [arrowHeight, REST]);
  const [distance, figures] = columns(foot, [350, REST], 36);
  return [
    signboard(page, board),
    group({ move: [arrow.x, arrow.cy - arrowHeight / 2], scale: arrowHeight / 100 }, [fill(ARROW, white)]),
    page.words(card.title, title, {
      ...HEADLINE,
      size: page.pick(96, 68),
      lines: 3,
      color: white,
      valign: 'centre',
    }),
    page.figure(card.distance, distance, { size: 130, unitScale: 0.36, color: pop, valign: 'end' }),
    figureRow(page, card.figures.slice(0, 2), inset(figures, 0, page.pick(12, 2)), {
      ...{ size: 54, labelSize: 20, color: white, labelColor: pop },
    }),
  ];
}

/** The route lit up on a night map of the streets around it, behind a road sign. */
export function streets(card, page) {
  const { night, main, pop, white } = page.palette;
  const [top, map, legend, board] = rows(page.safe, [64, REST, 30, page.pick(380, 250)], page.pick(22, 14));
  const [plate, , date] = columns(top, [366, REST, 270]);
  const [scale, credit] = columns(inset(legend, 8, 0), [360, REST]);
  const frame = inset(map, 40, page.pick(50, 22));
  const view = card.route && viewOf(card.route, frame);
  const small = { face: 'medium', size: 22, color: white, valign: 'centre' };
  const onPlate = { color: night, align: 'centre', valign: 'centre' };
  return [
    streetMap(card.streets, view, page.area, { ground: night, ink: mix(main, white, 0.25) }),
    view
      ? routeLine(view, { color: pop, ground: night, width: page.pick(12, 9), casing: 7 })
      : wheel(inset(frame, 40), pop),
    view && scaleBar(card, page, view, scale, small),
    card.streets && page.words(card.streetCredit, credit, { ...small, align: 'end' }),
    fill(rectangle(plate, 32), white),
    brand(page, card.brand, inset(plate, 20, 12), onPlate),
    card.date && [
      fill(rectangle(date, 32), pop),
      page.words(card.date, inset(date, 20, 12), { ...LABEL, ...onPlate }),
    ],
    roadSign(card, page, board),
  ];
}
