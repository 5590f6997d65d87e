import { box, boxAround, columns, inset, REST, rows } from '../../drawing/boxes.js';
import { brand, HEADLINE, LABEL } from '../../drawing/motifs.js';
import { fill, group, mix, rectangle, repeat, segment, stroke } from '../../drawing/shapes.js';
import { routeOrWheel } from '../parts.js';

const TEETH = 24;
const CHECK = 135;
const SHADOW = [16, 18];

function tornSlip({ x, y, w, h }) {
  const half = w / TEETH / 2;
  const edge = (way) => `l${way * half} ${-way * 14}l${way * half} ${way * 14}`.repeat(TEETH);
  return `M${x} ${y}${edge(1)}v${h}${edge(-1)}Z`;
}

// The gingham of a roadside stall's table.
function tablecloth({ area, palette: { main, white } }) {
  const across = area.w / CHECK;
  return repeat(across * Math.ceil(area.h / CHECK), (index) => {
    const [column, row] = [index % across, Math.floor(index / across)];
    return fill(
      rectangle(box(column * CHECK, row * CHECK, CHECK, CHECK)),
      mix(main, white, 0.17 * ((column % 2) + (row % 2))),
    );
  });
}

// Decoration: its bars come from the ride's figures, so no two receipts look alike.
function barcode(seed, area, color) {
  const widths = repeat(75, (index) => 1 + (((seed.charCodeAt(index % seed.length) * (index + 3)) % 7) % 3));
  const unit = area.w / widths.reduce((sum, width) => sum + width);
  const bars = columns(
    area,
    widths.map((width) => width * unit),
  ).filter((_, index) => index % 2 === 0);
  return fill(bars.map((bar) => rectangle(bar)).join(''), color);
}

function item(page, { label, value, unit }, row) {
  const { night, paper } = page.palette;
  const [left, right] = columns(row, [REST, page.pick(290, 190)], 8);
  const style = { size: page.pick(31, 24), color: night, valign: 'centre' };
  const name = page.words(label, left, { ...style, face: 'medium', capitals: true, tracking: 0.04 });
  const price = page.words(unit ? `${value} ${unit}` : value, right, { ...style, align: 'end' });
  const { y } = price.runs[0];
  return [
    name,
    stroke(segment(name.ink.right + 12, y, price.ink.x - 12, y), mix(night, paper, 0.5), 3, {
      dash: [0.1, 10],
    }),
    price,
  ];
}

function stamp(page, words, area) {
  const { main } = page.palette;
  return group({ turn: [-9, area.cx, area.cy] }, [
    stroke(rectangle(area, 14), main, 6),
    stroke(rectangle(inset(area, 9), 7), main, 2),
    page.words(words, inset(area, 20, 14), {
      face: 'black',
      size: 40,
      lines: 2,
      leading: 1,
      capitals: true,
      color: main,
      align: 'centre',
      valign: 'centre',
    }),
  ]);
}

/** The bill from a roadside stall, on which the ride cost no fuel. */
export function receipt(card, page) {
  const { night, paper } = page.palette;
  const slip = inset(page.safe, page.pick(70, 50), page.pick(-10, 14));
  const [top, title, date, body, total, foot] = rows(
    inset(slip, 56, page.pick(60, 40)),
    page.pick([40, 150, 50, REST, 190, 140], [40, 100, 40, REST, 140, 104]),
    page.pick(20, 12),
  );
  const items = [...card.figures, card.fuel];
  const [map, list] = page.pick(rows(body, [REST, items.length * 58], 16), columns(body, [270, REST], 24));
  const [totalLabel, totalValue] = columns(inset(total, 0, 24), [170, REST]);
  const [footLeft, stampArea] = columns(foot, [REST, 230], 36);
  const [bars, thanks] = rows(footLeft, [REST, 28], 12);
  const centred = { color: night, align: 'centre' };
  const rule = (y) => stroke(segment(body.x, y, body.right, y), night, 3, { dash: [14, 10], isBlunt: true });
  return [
    page.photo ? [fill(rectangle(page.area), night), page.photo] : tablecloth(page),
    group({ turn: [page.pick(2.5, 2), slip.cx, slip.cy] }, [
      group({ move: SHADOW }, [fill(tornSlip(slip), night)]),
      fill(tornSlip(slip), paper),
      brand(page, card.brand, top, centred),
      page.words(card.title, title, {
        ...HEADLINE,
        ...centred,
        size: 62,
        lines: 3,
        capitals: true,
        valign: 'centre',
      }),
      card.date &&
        page.words(`${card.date} · ${card.startTime}`, date, {
          ...LABEL,
          ...centred,
          face: 'medium',
          size: 24,
        }),
      rule(date.bottom),
      routeOrWheel(card, inset(map, 26), { color: night, ground: paper, width: page.pick(8, 6) }),
      rows(
        list,
        items.map(() => REST),
      ).map((row, index) => item(page, items[index], row)),
      rule(total.y),
      page.words(card.words.total, totalLabel, {
        face: 'black',
        size: 44,
        capitals: true,
        color: night,
        valign: 'centre',
      }),
      page.figure(card.distance, box(totalValue.x, totalValue.y + 10, totalValue.w, totalValue.h), {
        size: 140,
        color: night,
        align: 'end',
        valign: 'centre',
      }),
      rule(total.bottom - 6),
      barcode(card.distance.value + card.figures[0].value, inset(bars, 0, 6), night),
      page.words(card.words.thanks, thanks, {
        ...LABEL,
        ...centred,
        face: 'medium',
        size: 21,
        tracking: 0.06,
      }),
      stamp(
        page,
        card.words.paid,
        boxAround(stampArea.cx, stampArea.cy + 6, stampArea.w, page.pick(112, 92)),
      ),
    ]),
  ];
}
