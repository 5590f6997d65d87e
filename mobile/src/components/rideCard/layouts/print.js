import { boxAround, inset, REST, rows } from '../../drawing/boxes.js';
import { brand, LABEL } from '../../drawing/motifs.js';
import { circle, fill, mix, onDial, polyline, rectangle, repeat, stroke } from '../../drawing/shapes.js';
import { figureRow, routeOrWheel } from '../parts.js';

function compass(dial, color) {
  const radius = dial.w / 2;
  const tick = (index) =>
    polyline([onDial(dial, radius - (index % 6 ? 20 : 6), index * 5), onDial(dial, radius - 30, index * 5)]);
  return [
    stroke(repeat(72, tick).slice(1).join(''), color, 2.5),
    fill(`M${dial.cx} ${dial.y - 6}l13 36h-26Z`, color),
  ];
}

/** The route on a compass disc, framed like a gallery print. */
export function print(card, page) {
  const { night, main, paper } = page.palette;
  const muted = mix(night, paper, 0.3);
  const [art, title, date, figures, foot] = rows(
    inset(page.safe, 24, page.pick(0, 14)),
    page.pick([REST, 250, 70, 150, 40], [REST, 110, 44, 104, 40]),
    page.pick(24, 8),
  );
  const dial = boxAround(art.cx, art.cy, Math.min(art.w + 20, art.h));
  return [
    fill(rectangle(page.area), paper),
    stroke(rectangle(inset(page.area, page.pick(44, 32))), night, 3),
    compass(dial, night),
    fill(circle(dial.cx, dial.cy, dial.w / 2 - 44), main),
    routeOrWheel(card, inset(dial, page.pick(96, 80)), {
      color: paper,
      ground: main,
      width: page.pick(12, 9),
      isRound: true,
    }),
    page.words(card.title, title, {
      ...{
        face: 'light',
        size: page.pick(88, 60),
        tracking: 0.06,
        capitals: true,
        lines: 4,
        leading: 1.16,
        smallest: 26,
      },
      ...{ color: night, align: 'centre', valign: 'centre' },
    }),
    card.longDate &&
      page.words(card.longDate, date, { ...LABEL, size: page.pick(26, 22), color: main, align: 'centre' }),
    figureRow(page, [card.distance, ...card.figures.slice(0, 2)], figures, {
      ...{
        face: 'bold',
        size: page.pick(60, 46),
        labelSize: page.pick(22, 20),
        color: night,
        labelColor: muted,
        align: 'centre',
      },
    }),
    brand(page, card.brand, foot, { color: night, align: 'centre' }),
  ];
}
