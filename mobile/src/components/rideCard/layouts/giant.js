import { box, boxAround, columns, inset, REST, rows } from '../../drawing/boxes.js';
import { brand, cyclist, HEADLINE, LABEL } from '../../drawing/motifs.js';
import { fill, group, rectangle, segment, stroke } from '../../drawing/shapes.js';
import { figureRow, labelledFigures, masthead, routeOrWheel } from '../parts.js';

const LANE_LINE = { dash: [96, 56], isBlunt: true };

/** The distance, with the lane's painted cyclist over its unit. On a photo it has a dark edge instead. */
function marking(card, page, area, valign) {
  const { night, pop, white } = page.palette;
  const figure = page.figure(card.distance, area, {
    ...{ face: 'italic', size: 700, tracking: -0.03, unitScale: 0.24, color: pop, unitColor: white, valign },
    edges: page.photo ? [{ color: night, width: 20 }] : undefined,
  });
  const { size, runs } = figure;
  const unit = runs.at(-1);
  const length = Math.min(0.4 * size, area.right + 30 - unit.x);
  return [figure, !page.photo && cyclist(unit.x, unit.y - 0.3 * size, length, { color: white })];
}

function upright(card, page) {
  const { night, main, pop, white } = page.palette;
  const [lane, , side] = columns(page.safe, [590, 24, REST]);
  const [top, date, body, ...cells] = rows(side, [40, 60, REST, ...card.figures.map(() => 124)], 34);
  const edgeX = lane.right - 30;
  const title = page.words(card.title, box(body.x, date.bottom + 14, body.w + 24, body.h - 340), {
    ...{ ...HEADLINE, size: 88, lines: 10, color: white },
  });
  const map = box(body.x, title.ink.bottom, body.w + 24, body.bottom - title.ink.bottom);
  return [
    fill(rectangle(page.area), night),
    fill(rectangle(box(0, 0, edgeX, page.area.h)), main),
    stroke(segment(edgeX, 0, edgeX, page.area.h), white, 14, LANE_LINE),
    group({ turn: [-90, lane.cx, lane.cy] }, [
      marking(card, page, boxAround(lane.cx, lane.cy - 46, lane.h, lane.w - 50), 'end'),
    ]),
    brand(page, card.brand, top, { color: white }),
    card.date && page.words(card.date, date, { ...LABEL, color: pop, valign: 'end' }),
    title,
    routeOrWheel(card, inset(map, 6, 44), { color: pop, ground: night, width: 8 }),
    labelledFigures(page, card.figures, cells, { size: 82, color: white, labelColor: pop }),
  ];
}

function level(card, page) {
  const { night, main, pop, white } = page.palette;
  const [lane, edge, heading, figures, foot] = rows(
    page.safe,
    page.pick([REST, 40, 130, 116, 40], [REST, 30, 120, 104, 40]),
    page.pick(24, 20),
  );
  const [title, map] = columns(heading, [REST, 170], 24);
  return [
    fill(rectangle(box(0, 0, page.area.w, edge.bottom)), main),
    page.photo,
    fill(rectangle(box(0, lane.bottom, page.area.w, page.area.h - lane.bottom)), night),
    stroke(segment(0, edge.cy, page.area.w, edge.cy), white, 14, LANE_LINE),
    page.photo
      ? marking(card, page, box(lane.x, lane.y, page.pick(lane.w, 640), lane.h), 'end')
      : marking(card, page, box(lane.x, lane.y + 30, lane.w, lane.h - 30), 'centre'),
    page.words(card.title, title, { ...HEADLINE, size: 80, lines: 3, color: white, valign: 'centre' }),
    routeOrWheel(card, map, { color: pop, ground: night, width: 5 }),
    figureRow(page, card.figures, figures, { size: 72, color: white, labelColor: pop }),
    masthead(card, page, foot, white),
  ];
}

/** The distance, painted along a cycle lane as large as the page allows. It lies level to leave a photo clear. */
export const giant = (card, page) => (page.photo ? level : page.pick(upright, level))(card, page);
