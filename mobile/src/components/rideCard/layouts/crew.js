import { box, boxAround, columns, REST, rows } from '../../drawing/boxes.js';
import { cyclist, HEADLINE, LABEL } from '../../drawing/motifs.js';
import {
  arc,
  circle,
  fill,
  group,
  mix,
  onDial,
  polyline,
  rectangle,
  repeat,
  stroke,
} from '../../drawing/shapes.js';
import { figureRow, masthead } from '../parts.js';

const TEETH = 44;
const MOST_DRAWN_RIDERS = 6;
const MOST_NAMES = 10;
const CLIMB_DEGREES = -5;

function chainring(page, dial, { value, caption }) {
  const { night, main, pop, white } = page.palette;
  const radius = dial.w / 2;
  const tooth = (index) =>
    [
      [0, 0.94],
      [0.2, 0.95],
      [0.4, 1],
      [0.6, 1],
      [0.8, 0.95],
    ].map(([along, reach]) => onDial(dial, radius * reach, ((index + along) * 360) / TEETH));
  const [number, words] = rows(boxAround(dial.cx, dial.cy, radius * 0.98, radius * 0.82), [
    REST,
    radius * 0.19,
  ]);
  return [
    fill(polyline(repeat(TEETH, tooth).flat()), night),
    stroke(repeat(5, (index) => arc(dial, radius * 0.79, index * 72 + 13, 46)).join(''), pop, radius * 0.1),
    repeat(5, (index) => onDial(dial, radius * 0.79, index * 72)).map(({ x, y }) =>
      fill(circle(x, y, radius * 0.035), pop),
    ),
    fill(circle(dial.cx, dial.cy, radius * 0.66), main),
    page.figure({ value }, number, { size: radius, color: white, align: 'centre', valign: 'end' }),
    page.words(caption, words, {
      ...LABEL,
      size: Math.max(20, radius * 0.09),
      tracking: 0.06,
      lines: 2,
      color: pop,
      align: 'centre',
    }),
  ];
}

/** As many whole names as fit, and a count of the rest. */
function rollCall(card, page, area, style) {
  for (let count = Math.min(card.coRiders.length, MOST_NAMES); ; count--) {
    const names = page.words(card.describeCompany(count), area, style);
    if (count <= 1 || !names.runs.at(-1).text.endsWith('…')) return names;
  }
}

/** The streak on a chainring, over the bunch that rode together. */
export function crew(card, page) {
  const { night, main, pop, white } = page.palette;
  const [top, sky, , title, names, figures] = rows(
    page.safe,
    page.pick([40, REST, 50, 150, 110, 116], [40, REST, 36, 84, 70, 92]),
    page.pick(20, 14),
  );
  const [medal, road] = page.pick(rows(sky, [REST, 270]), columns(sky, [420, REST]));
  const count = Math.min(card.coRiders.length + 1, MOST_DRAWN_RIDERS);
  const overlap = count > 3 ? 0.62 : 1.04;
  const width = Math.min(280, road.w / (1 + (count - 1) * overlap));
  const firstX = road.cx - (width * (1 + (count - 1) * overlap)) / 2;
  const isBehind = (index) => overlap < 1 && (count - index) % 2 === 0;
  const rider = (index) =>
    cyclist(
      firstX + index * width * overlap,
      sky.bottom + 1,
      width,
      isBehind(index) ? { color: mix(pop, night, 0.35) } : { color: night, jersey: main },
    );
  const shown = card.streak ? [card.distance, ...card.figures.slice(0, 2)] : card.figures;
  return [
    fill(rectangle(page.area), pop),
    masthead(card, page, top, night),
    chainring(
      page,
      boxAround(medal.cx, medal.cy, Math.min(medal.w, medal.h) - 30),
      card.streak ?? { value: card.distance.value, caption: card.distance.longUnit },
    ),
    group({ turn: [CLIMB_DEGREES, page.area.cx, sky.bottom] }, [
      repeat(count, (index) => isBehind(index) && rider(index)),
      repeat(count, (index) => !isBehind(index) && rider(index)),
      fill(rectangle(box(-200, sky.bottom, page.area.w + 400, page.area.h)), night),
    ]),
    page.words(card.title, title, {
      ...HEADLINE,
      size: page.pick(96, 64),
      lines: 3,
      color: white,
      valign: 'end',
    }),
    rollCall(card, page, names, {
      face: 'medium',
      size: page.pick(36, 28),
      smallest: 24,
      lines: 3,
      leading: 1.25,
      color: white,
    }),
    figureRow(page, shown, figures, {
      size: 68,
      labelSize: page.pick(24, 20),
      color: white,
      labelColor: pop,
    }),
  ];
}
