import { boxAround, inset, REST, rows } from '../../drawing/boxes.js';
import { HEADLINE, LABEL, wheel } from '../../drawing/motifs.js';
import { routeLine, viewOf } from '../../drawing/route.js';
import { circle, fill, group, rectangle, stroke } from '../../drawing/shapes.js';
import { figureRow } from '../parts.js';

const INK_EDGE = 11;
const CUT_EDGE = 22;

/** Die-cut lettering and route on nothing, to lay over any picture. A dark and a white edge set each off. */
export function sticker(card, page) {
  const { night, main, pop, white } = page.palette;
  const [art, lead, title, plate] = rows(
    inset(page.safe, page.pick(30, 100), page.pick(10, 14)),
    page.pick([REST, 310, 210, 190], [REST, 220, 130, 150]),
    page.pick(12, 6),
  );
  const edges = [
    { color: white, width: 2 * CUT_EDGE },
    { color: night, width: 2 * INK_EDGE },
  ];
  const edged = (outline, width) => edges.map((edge) => stroke(outline, edge.color, edge.width + width));
  const frame = inset(art, 50, page.pick(56, 40));
  const view = card.route && viewOf(card.route, frame);
  const width = page.pick(15, 10);
  const disc = circle(frame.cx, frame.cy, Math.min(frame.w, frame.h) / 2);
  const badge = inset(boxAround(plate.cx, plate.cy, card.figures.length * 240 + 50, plate.h), 0, -4);
  const [figures, credit] = rows(inset(badge, 24, page.pick(24, 16)), [REST, 26], 4);

  return [
    view
      ? [
          edged(view.outline + [view.start, view.end].map(({ x, y }) => circle(x, y, width)).join(''), width),
          routeLine(view, { color: pop, ground: night, width }),
        ]
      : [edged(disc, 0), fill(disc, night), wheel(inset(frame, 8), pop)],
    group({ turn: [-4, title.cx, title.cy] }, [
      page.figure(card.distance, inset(lead, 10, 0), {
        face: 'italic',
        size: 330,
        tracking: -0.01,
        unitScale: 0.32,
        color: pop,
        edges,
        align: 'centre',
        valign: 'end',
      }),
      page.words(card.title, inset(title, 20, 22), {
        ...HEADLINE,
        face: 'italic',
        size: 76,
        lines: 3,
        smallest: 22,
        color: white,
        edges: edges.slice(1),
        align: 'centre',
        valign: 'centre',
      }),
      edged(rectangle(badge, 28), 0),
      fill(rectangle(badge, 28), main),
      figureRow(page, card.figures, figures, {
        size: 58,
        labelSize: 21,
        color: white,
        labelColor: pop,
        align: 'centre',
      }),
      page.words([card.brand, card.date].filter(Boolean).join(' · '), credit, {
        ...LABEL,
        size: 20,
        color: white,
        align: 'centre',
      }),
    ]),
  ];
}

sticker.isTransparent = true;
