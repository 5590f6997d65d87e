import { columns, REST, rows } from '../drawing/boxes.js';
import { brand, LABEL, wheel } from '../drawing/motifs.js';
import { routeLine, viewOf } from '../drawing/route.js';

/** The app's name on the left and the date on the right. */
export function masthead(card, page, area, color) {
  const [left, right] = columns(area, [REST, REST]);
  return [
    brand(page, card.brand, left, { color }),
    card.date && page.words(card.date, right, { ...LABEL, color, align: 'end', valign: 'centre' }),
  ];
}

/** Figures of one size under their labels, one in each of `cells`. */
export function labelledFigures(page, figures, cells, { labelColor, labelSize = 24, ...style }) {
  const parts = cells.map((cell) => rows(cell, [labelSize * 1.25, REST], labelSize * 0.5));
  const labelStyle = { ...LABEL, size: labelSize, color: labelColor, align: style.align, smallest: 14 };
  const setEvenly = (set) => {
    const size = Math.min(...figures.map((figure, index) => set(figure, parts[index]).size));
    return figures.map((figure, index) => set(figure, parts[index], { size }));
  };
  return [
    setEvenly((figure, [top], even) => page.words(figure.label, top, { ...labelStyle, ...even })),
    setEvenly((figure, [, rest], even) => page.figure(figure, rest, { ...style, ...even })),
  ];
}

export const figureRow = (page, figures, area, style) =>
  labelledFigures(
    page,
    figures,
    columns(
      area,
      figures.map(() => REST),
      40,
    ),
    style,
  );

/** The route in a box, or a wheel when none of it may be shown. */
export const routeOrWheel = ({ route }, area, style) =>
  route ? routeLine(viewOf(route, area, style), style) : wheel(area, style.color);
