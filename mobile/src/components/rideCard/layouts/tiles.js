import { boxAround, columns, inset, REST, rows } from '../../drawing/boxes.js';
import { cyclist, HEADLINE, LABEL } from '../../drawing/motifs.js';
import { arc, circle, fill, mix, onDial, polyline, rectangle, repeat, stroke } from '../../drawing/shapes.js';
import { masthead, routeOrWheel } from '../parts.js';

const GAUGE_TOP_KMH = 60;
const MOTIF = 180;

/** Kawung, the batik pattern of four petals. */
function kawung(area, { night, main, pop }) {
  const r = MOTIF / 2;
  const across = area.w / MOTIF;
  const flower = (index) => {
    const [x, y] = [area.x + (index % across) * MOTIF + r, area.y + Math.floor(index / across) * MOTIF + r];
    const petal = ([dx, dy]) => `M${x} ${y}a${r} ${r} 0 0 1 ${dx} ${dy}a${r} ${r} 0 0 1 ${-dx} ${-dy}`;
    return [
      [
        [r, r],
        [r, -r],
        [-r, r],
        [-r, -r],
      ].map((tip) => fill(petal(tip), main)),
      fill(circle(x, y, 12), pop),
    ];
  };
  return [fill(rectangle(area), night), repeat((across * area.h) / MOTIF, flower)];
}

const needle = (dial, degrees, color) => [
  fill(
    polyline(
      [
        [0.05, -90],
        [0.33, 0],
        [0.05, 90],
      ].map(([reach, turn]) => onDial(dial, dial.w * reach, degrees + turn)),
    ),
    color,
  ),
  fill(circle(dial.cx, dial.cy, dial.w * 0.065), color),
];

/** A speedometer for a speed, and the minute hand of a stopwatch for a time. */
function instrument(dial, { kmh, seconds }, { ground, ink, accent }) {
  const [start, span, share] =
    kmh === undefined ? [0, 360, (seconds / 3600) % 1] : [-135, 270, Math.min(1, kmh / GAUGE_TOP_KMH)];
  const band = (part, color) =>
    stroke(arc(dial, dial.w * 0.44, start, span * part), color, dial.w * 0.12, { isBlunt: true });
  const tick = (index) =>
    polyline([0.3, 0.34].map((reach) => onDial(dial, dial.w * reach, start + (index * span) / 12)));
  return [
    band(1, mix(ground, ink, 0.16)),
    band(share, accent),
    stroke(repeat(13, tick).join(''), mix(ground, ink, 0.45), 3),
    needle(dial, start + span * share, ink),
  ];
}

function dialTile(page, area, figure, colors) {
  const { ground, ink, accent } = colors;
  if (!figure)
    return [
      fill(rectangle(area), ground),
      cyclist(area.cx - 130, area.cy + 110, 260, { color: ink, jersey: accent }),
    ];
  const [dial, value, label] = rows(inset(area, 32), [REST, 76, 28], 4);
  return [
    fill(rectangle(area), ground),
    instrument(boxAround(dial.cx, dial.cy, dial.h - 16), figure, colors),
    page.figure(figure, value, { size: 72, unitScale: 0.36, color: ink, align: 'centre', valign: 'end' }),
    page.words(figure.label, label, { ...LABEL, size: 22, color: ink, align: 'centre' }),
  ];
}

function tallPlan({ area }) {
  const [top, heading, distance, rest, foot] = rows(area, [MOTIF, 310, 290, REST, MOTIF]);
  const [map, dials] = columns(rest, [REST, 360]);
  return { heading, distance, map, dials: rows(dials, [REST, REST, REST]), patterns: [top, foot] };
}

function squarePlan({ area }) {
  const [top, middle, low] = rows(area, [REST, REST, REST]);
  const [heading, patch] = columns(top, [REST, 360]);
  const [map, distance] = columns(middle, [360, REST]);
  return { heading, distance, map, dials: columns(low, [REST, REST, REST]), patterns: [patch] };
}

/** A mosaic from edge to edge, with an instrument for each figure. */
export function tiles(card, page) {
  const { night, main, pop, paper, white } = page.palette;
  const { heading, distance, map, dials, patterns } = page.pick(tallPlan, squarePlan)(page);
  const [top, title] = rows(inset(heading, 56, 44), [40, REST], 12);
  const dialColors = [
    { ground: paper, ink: night, accent: main },
    { ground: night, ink: white, accent: pop },
    { ground: mix(main, white, 0.72), ink: night, accent: main },
  ];
  return [
    patterns.map((area) => kawung(area, page.palette)),
    fill(rectangle(heading), paper),
    masthead(card, page, top, night),
    page.words(card.title, title, { ...HEADLINE, size: 110, lines: 4, color: night, valign: 'end' }),
    fill(rectangle(distance), pop),
    page.figure(card.distance, boxAround(distance.cx, distance.cy + 14, distance.w - 112, 250), {
      size: 250,
      unitScale: 0.32,
      color: night,
      valign: 'centre',
    }),
    fill(rectangle(map), main),
    routeOrWheel(card, inset(map, page.pick(70, 40)), {
      color: white,
      ground: main,
      width: page.pick(12, 7),
    }),
    dials.map((area, index) => dialTile(page, area, card.figures[index], dialColors[index])),
  ];
}
