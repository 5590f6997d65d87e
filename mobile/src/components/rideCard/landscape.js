import { box } from '../drawing/boxes.js';
import { cyclist } from '../drawing/motifs.js';
import { circle, fill, group, mix, rectangle, repeat, stroke } from '../drawing/shapes.js';

const SKY_BANDS = 6;
const FROND = 'M0 0Q60 -52 132 6Q66 -18 0 0Z';
const MIRRORED_FROND = 'M0 0Q-60 -52 -132 6Q-66 -18 0 0Z';

const palm = (x, y, scale, color) =>
  group({ move: [x, y], scale }, [
    fill('M-5 0Q-6 190 34 380H56Q10 190 5 0Z', color),
    [-52, -16, 20, 54].map((degrees) => [
      group({ turn: [degrees, 0, 0] }, [fill(FROND, color)]),
      group({ turn: [-degrees, 0, 0] }, [fill(MIRRORED_FROND, color)]),
    ]),
  ]);

/** Sunrise between two volcanoes, with a rider on the road at `roadY`. It stands in for a photo. */
export function landscape({ area, palette }, roadY) {
  const { night, main, pop, paper } = palette;
  const band = (index) => circle(560, -330, 1010 - index * 135);
  return [
    fill(rectangle(box(0, 0, area.w, roadY)), main),
    group({ move: [0, roadY] }, [
      repeat(SKY_BANDS, (index) => stroke(band(index), mix(main, paper, 0.012 * (index + 1) ** 2), 137)),
      fill(circle(560, -330, 270), pop),
      fill(
        'M-40 -250Q110 -330 196 -520L226 -508L250 -522L276 -512Q390 -240 700 -110V0H-40Z',
        mix(main, night, 0.3),
      ),
      fill(
        'M250 -522L276 -512Q390 -240 700 -110V0H330Q380 -170 290 -300Q300 -400 250 -522Z',
        mix(main, night, 0.45),
      ),
      fill('M420 -70Q760 -190 868 -420L900 -410L934 -424Q1000 -280 1120 -220V0H420Z', mix(main, night, 0.2)),
      fill('M934 -424Q1000 -280 1120 -220V0H900Q990 -140 930 -260Q950 -340 934 -424Z', mix(main, night, 0.4)),
      fill('M0 -150Q240 -200 520 -130T1080 -150V0H0Z', mix(main, paper, 0.16)),
      fill('M0 -84Q300 -60 560 -88T1080 -70V0H0Z', mix(main, paper, 0.3)),
      fill('M0 -30Q260 -56 600 -34T1080 -40V0H0Z', mix(main, paper, 0.44)),
      palm(92, -372, 1, night),
      palm(960, -262, 0.7, night),
      cyclist(370, 2, 380, { color: night }),
    ]),
    fill(rectangle(box(0, roadY, area.w, area.h - roadY)), night),
  ];
}
