import { box, columns, inset, REST, rows } from '../../drawing/boxes.js';
import { cyclist, HEADLINE, LABEL } from '../../drawing/motifs.js';
import { fill, mix, rectangle, repeat, segment, stroke } from '../../drawing/shapes.js';
import { figureRow, masthead, routeOrWheel } from '../parts.js';

const SCALE_STEPS_KMH = [2, 5, 10, 20, 50];

/** Lines across the plot at round speeds, each numbered in `margin`. */
function speedScale(page, plot, margin, fastest) {
  const { main, white } = page.palette;
  const step = SCALE_STEPS_KMH.find((kmh) => fastest / kmh < page.pick(5, 4)) ?? SCALE_STEPS_KMH.at(-1);
  return repeat(Math.floor(fastest / step), (index) => {
    const kmh = (index + 1) * step;
    const y = plot.bottom - (plot.h * kmh) / fastest;
    return [
      stroke(segment(plot.x, y, plot.right, y), mix(main, white, 0.3), 2),
      page.words(String(kmh), box(margin.x, y - 15, margin.w, 30), { size: 24, color: white, align: 'end' }),
    ];
  });
}

/** The faster half of the ride is lit. */
function speedBars({ profile, profileUnit, distance, words }, page, area) {
  const { main, pop, white } = page.palette;
  const [left, margin] = columns(area, [REST, profileUnit ? 52 : 0]);
  const [heading, plot, axis] = rows(left, [34, REST, 28], 14);
  const fastest = Math.max(...profile);
  const middling = [...profile].sort((a, b) => a - b)[Math.floor(profile.length / 2)];
  const label = { ...LABEL, size: 22, color: white };
  const [from, to] = columns(axis, [REST, REST]);
  return [
    page.words([words.speedAlong, profileUnit].filter(Boolean).join(' · '), heading, label),
    profileUnit && speedScale(page, plot, margin, fastest),
    columns(
      plot,
      profile.map(() => REST),
      6,
    ).map((slot, index) => {
      const height = Math.max(slot.w, (plot.h * profile[index]) / fastest);
      const color = profile[index] >= middling ? pop : mix(main, white, 0.35);
      return fill(rectangle(box(slot.x, plot.bottom - height, slot.w, height), slot.w / 2), color);
    }),
    page.words(`0 ${distance.unit}`, from, label),
    page.words(`${distance.value} ${distance.unit}`, to, { ...label, align: 'end' }),
  ];
}

function splitTable({ splits }, page, area) {
  const { night, pop, white } = page.palette;
  const best = splits.findIndex(({ share }) => share === 1);
  return rows(
    area,
    splits.map(() => REST),
  ).map((row, index) => {
    const { stretch, result, share } = splits[index];
    const [name, track, value] = columns(row, [210, REST, 190], 20);
    const color = index === best ? pop : white;
    const bar = (length) => segment(track.x + 8, row.cy, track.x + 8 + (track.w - 16) * length, row.cy);
    return [
      page.words(stretch, name, { face: 'medium', size: page.pick(30, 26), color, valign: 'centre' }),
      stroke(bar(1), mix(night, white, 0.1), 16),
      stroke(bar(share), index === best ? pop : mix(night, white, 0.55), 16),
      page.figure(result, value, {
        size: page.pick(46, 34),
        unitScale: 0.55,
        color,
        align: 'end',
        valign: 'centre',
      }),
    ];
  });
}

/** Speed along the ride as a chart, over a table of splits. */
export function pace(card, page) {
  const { night, main, pop, white } = page.palette;
  const tableHeight = card.splits.length * page.pick(66, 42);
  const [top, title, distance, chart, , table, , figures] = rows(
    page.safe,
    page.pick([40, 160, 210, REST, 40, tableHeight, 10, 116], [40, 120, 0, REST, 28, tableHeight, 8, 92]),
    page.pick(26, 14),
  );
  const [words, map] = columns(box(title.x, title.y, title.w, distance.bottom - title.y), [REST, 270], 40);
  const [name, lead] = page.pick(rows(words, [title.h, REST], 16), columns(title, [REST, 360], 24));
  const edgeY = (chart.bottom + table.y) / 2;
  const riderWidth = Math.min(chart.h, 640);
  return [
    fill(rectangle(box(0, 0, page.area.w, edgeY + 1)), main),
    fill(rectangle(box(0, edgeY, page.area.w, page.area.h - edgeY)), night),
    masthead(card, page, top, white),
    page.words(card.title, name, {
      ...HEADLINE,
      size: page.pick(76, 52),
      lines: 3,
      color: white,
      valign: page.pick('end', 'centre'),
    }),
    page.figure(card.distance, lead, {
      size: 214,
      unitScale: 0.32,
      color: pop,
      unitColor: white,
      align: page.pick('start', 'end'),
      valign: page.pick('start', 'end'),
    }),
    page.pick(routeOrWheel(card, inset(map, 8, 36), { color: white, ground: main, width: 7 }), null),
    card.profile.length > 0
      ? speedBars(card, page, chart)
      : cyclist(chart.cx - riderWidth / 2, edgeY, riderWidth, { color: night, jersey: pop }),
    splitTable(card, page, table),
    figureRow(page, card.figures, inset(figures, 0, 2), {
      size: 68,
      labelSize: page.pick(24, 20),
      color: white,
      labelColor: pop,
    }),
  ];
}
