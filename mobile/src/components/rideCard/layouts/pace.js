import { box, columns, inset, REST, rows } from '../../drawing/boxes.js';
import { cyclist, HEADLINE, LABEL } from '../../drawing/motifs.js';
import { fill, mix, rectangle, segment, stroke } from '../../drawing/shapes.js';
import { figureRow, masthead } from '../parts.js';

function speedBars({ profile, distance, words }, page, area) {
  const { night, main, paper } = page.palette;
  const [heading, plot, axis] = rows(area, [30, REST, 28], 14);
  const fastest = Math.max(...profile);
  const label = { ...LABEL, size: 22, color: mix(night, paper, 0.3) };
  const [from, to] = columns(axis, [REST, REST]);
  return [
    page.words(words.speedAlong, heading, label),
    columns(
      plot,
      profile.map(() => REST),
      7,
    ).map((slot, index) => {
      const height = Math.max(slot.w, (plot.h * profile[index]) / fastest);
      const color =
        index === profile.indexOf(fastest)
          ? night
          : mix(paper, main, 0.3 + 0.7 * (profile[index] / fastest) ** 1.5);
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
  const { night, main, pop, paper, white } = page.palette;
  const tableHeight = card.splits.length * page.pick(70, 42);
  const [top, title, distance, chart, , table, , figures] = rows(
    page.safe,
    page.pick([40, 160, 210, REST, 40, tableHeight, 10, 116], [40, 120, 0, REST, 28, tableHeight, 8, 92]),
    page.pick(26, 14),
  );
  const [name, lead] = page.pick([title, distance], columns(title, [REST, 360], 24));
  const edgeY = (chart.bottom + table.y) / 2;
  const riderWidth = Math.min(chart.h, 640);
  return [
    fill(rectangle(box(0, 0, page.area.w, edgeY + 1)), paper),
    fill(rectangle(box(0, edgeY, page.area.w, page.area.h - edgeY)), night),
    masthead(card, page, top, night),
    page.words(card.title, name, {
      ...HEADLINE,
      size: page.pick(68, 52),
      lines: 3,
      color: night,
      valign: page.pick('end', 'centre'),
    }),
    page.figure(card.distance, lead, {
      size: 214,
      unitScale: 0.32,
      color: main,
      align: page.pick('start', 'end'),
      valign: 'end',
    }),
    card.profile.length > 0
      ? speedBars(card, page, chart)
      : cyclist(chart.cx - riderWidth / 2, edgeY, riderWidth, { color: night, jersey: main }),
    splitTable(card, page, table),
    figureRow(page, card.figures, inset(figures, 0, 2), {
      size: 68,
      labelSize: page.pick(24, 20),
      color: white,
      labelColor: pop,
    }),
  ];
}
