import { box, boxAround, columns, inset, REST, rows } from '../../drawing/boxes.js';
import { brand, HEADLINE, LABEL } from '../../drawing/motifs.js';
import { fill, group, rectangle, segment, stroke, translucent } from '../../drawing/shapes.js';
import { figureRow, labelledFigures, masthead, routeOrWheel, VEIL } from '../parts.js';

const LANE_LINE = { dash: [96, 56], isBlunt: true };

const marking = (card, page, area) =>
  page.figure(card.distance, area, {
    face: 'italic',
    size: 700,
    tracking: -0.03,
    unitScale: 0.24,
    color: page.palette.pop,
    unitColor: page.palette.white,
    valign: page.pick('end', 'centre'),
  });

function upright(card, page) {
  const { night, pop, white } = page.palette;
  const [lane, , side] = columns(page.safe, [590, 24, REST]);
  const [top, date, title, map, ...cells] = rows(
    side,
    [40, 60, REST, 320, ...card.figures.map(() => 124)],
    34,
  );
  const edgeX = lane.right - 40;
  return {
    lane: box(0, 0, edgeX, page.area.h),
    marks: [
      stroke(segment(edgeX, 0, edgeX, page.area.h), white, 14, LANE_LINE),
      group({ turn: [-90, lane.cx, lane.cy] }, [
        marking(card, page, boxAround(lane.cx, lane.cy - 46, lane.h, lane.w - 50)),
      ]),
      brand(page, card.brand, top, { color: white }),
      card.date && page.words(card.date, date, { ...LABEL, color: pop, valign: 'end' }),
      page.words(card.title, box(title.x, date.bottom + 14, title.w + 24, title.h), {
        ...HEADLINE,
        size: 72,
        lines: 10,
        color: white,
      }),
      routeOrWheel(card, inset(map, 10, 24), { color: white, ground: night, width: 6 }),
      labelledFigures(page, card.figures, cells, { size: 82, color: white, labelColor: pop }),
    ],
  };
}

function level(card, page) {
  const { pop, white } = page.palette;
  const [top, lane, edge, title, foot] = rows(page.safe, [40, REST, 60, 130, 116], 24);
  return {
    lane: box(0, 0, page.area.w, edge.cy),
    marks: [
      stroke(segment(0, edge.cy, page.area.w, edge.cy), white, 14, LANE_LINE),
      masthead(card, page, top, white),
      marking(card, page, boxAround(lane.cx, lane.cy + 50, lane.w, lane.h - 30)),
      page.words(card.title, title, { ...HEADLINE, size: 68, lines: 3, color: white, valign: 'centre' }),
      figureRow(page, card.figures, foot, { size: 72, color: white, labelColor: pop }),
    ],
  };
}

/** The distance, painted along a cycle lane as large as the page allows. */
export function giant(card, page) {
  const { night, main } = page.palette;
  const { lane, marks } = page.pick(upright, level)(card, page);
  return [
    fill(rectangle(page.area), night),
    page.photo
      ? [page.photo, fill(rectangle(page.area), translucent(night, VEIL))]
      : fill(rectangle(lane), main),
    marks,
  ];
}
