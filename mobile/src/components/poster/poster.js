import { colors } from '../../theme/colors.js';
import { box, boxAround, columns, inset, REST, rows } from '../drawing/boxes.js';
import { brand, HEADLINE, LABEL } from '../drawing/motifs.js';
import { routeLine, viewOf } from '../drawing/route.js';
import { circle, fill, group, mix, rectangle, stroke } from '../drawing/shapes.js';
import { streetMap } from '../drawing/streetMap.js';

// The blank border that the QR standard asks for.
const QUIET_MODULES = 4;
const STOP_SIZE = 44;
const PIN = 'M0 0L-19 -29A23 23 0 1 1 19 -29Z';

/** On whole pixels, so that its edges survive a chat app's compression. */
function qrCode(modules, area, { night, white }) {
  const unit = Math.floor(area.w / (modules.length + 2 * QUIET_MODULES));
  const [left, top] = [area.cx, area.cy].map((centre) => Math.round(centre - (modules.length * unit) / 2));
  const squares = modules.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? rectangle(box(left + x * unit, top + y * unit, unit, unit)) : '')),
  );
  return [fill(rectangle(area, 20), white), fill(squares.join(''), night)];
}

const warningSign = ({ x, y }, ink) =>
  group({ move: [x, y] }, [
    stroke('M0 -19L21 17H-21Z', ink, 7),
    fill('M0 -19L21 17H-21Z', colors.warning),
    stroke('M0 -6V3M0 11v0.1', ink, 4.5),
  ]);

/** With its tip at the point. */
const pin = ({ x, y }, scale, color, ground) =>
  group({ move: [x, y], scale }, [stroke(PIN, ground, 8), fill(PIN, color), fill(circle(0, -42, 9), ground)]);

function stopMarkers(page, spots) {
  const { night, white } = page.palette;
  const drawn = [];
  return spots.map(({ x, y }, index) => {
    if (drawn.some((other) => Math.hypot(other.x - x, other.y - y) < STOP_SIZE)) return null;
    drawn.push({ x, y });
    return [
      fill(circle(x, y, STOP_SIZE / 2 + 4), night),
      fill(circle(x, y, STOP_SIZE / 2), white),
      page.figure({ value: String(index + 1) }, boxAround(x, y + 2, 30), {
        size: 26,
        color: night,
        align: 'centre',
        valign: 'centre',
      }),
    ];
  });
}

function routeMap({ route, streets, stops, hazards, streetCredit }, page, area) {
  const { night, main, pop, white } = page.palette;
  const view = viewOf(route, inset(area, 110, 84));
  return group({ clip: rectangle(area) }, [
    streetMap(streets, view, area, { ground: night, ink: mix(main, white, 0.25) }),
    routeLine(view, { color: pop, ground: night, width: 11, casing: 6 }),
    pin(view.start, 1.1, white, night),
    hazards.map((spot) => warningSign(view.place(spot), night)),
    stopMarkers(page, stops.map(view.place)),
    streets &&
      page.words(streetCredit, inset(area, 24, 14), {
        face: 'medium',
        size: 22,
        color: white,
        align: 'end',
        valign: 'end',
      }),
  ]);
}

function heading(event, page, area) {
  const { main, pop, white } = page.palette;
  const [, top, title, date, figures] = rows(inset(area, 72, 40), [30, 40, REST, 56, 100], 16);
  const [left, right] = columns(top, [REST, REST]);
  const [time, length] = columns(figures, [REST, 340], 30);
  return [
    fill(rectangle(area), main),
    brand(page, event.brand, left, { color: white }),
    page.words(event.words.kind, right, { ...LABEL, color: pop, align: 'end', valign: 'centre' }),
    page.words(event.title, title, {
      ...HEADLINE,
      face: 'italic',
      size: 124,
      leading: 1,
      lines: 4,
      capitals: true,
      color: white,
      valign: 'centre',
    }),
    page.words(event.date, date, { size: 44, color: white }),
    page.figure({ value: event.time }, time, { size: 96, color: pop, valign: 'end' }),
    page.figure({ value: event.length }, inset(length, 0, 7), {
      size: 64,
      color: white,
      align: 'end',
      valign: 'end',
    }),
  ];
}

function details({ place, notes, code, words }, page, area) {
  const { night, main, paper } = page.palette;
  const [left, right] = columns(inset(area, 72, 60), [REST, 372], 36);
  const [placeLabel, placeRow, notesLabel, ...noteRows] = rows(left, [32, 130, 40, 70, 70, 70], 6);
  const [placeSign, placeName] = columns(inset(placeRow, 0, 6), [48, REST], 16);
  const [square, invitation] = rows(right, [right.w, REST], 18);
  const label = { ...LABEL, size: 24, color: main };
  return [
    fill(rectangle(area), paper),
    page.words(words.meetingPoint, placeLabel, label),
    pin({ x: placeSign.cx, y: placeSign.cy + 28 }, 0.9, main, paper),
    page.words(place, placeName, { ...HEADLINE, size: 44, lines: 3, color: night, valign: 'centre' }),
    page.words(words.takeCare, notesLabel, { ...label, valign: 'end' }),
    notes.map(({ text, isWarning }, index) => {
      const [sign, line] = columns(noteRows[index], [48, REST], 16);
      return [
        isWarning ? warningSign({ x: sign.cx, y: sign.cy }, night) : fill(circle(sign.cx, sign.cy, 9), main),
        page.words(text, line, { size: 28, lines: 2, smallest: 22, color: night, valign: 'centre' }),
      ];
    }),
    qrCode(code, square, page.palette),
    page.words(words.scan, invitation, { ...label, color: night, align: 'centre' }),
  ];
}

/** What and when, then the route, then where to meet and how to join. */
export function poster(event, page) {
  const [top, map, foot] = rows(page.area, [660, REST, 570]);
  return [routeMap(event, page, map), heading(event, page, top), details(event, page, foot)];
}
