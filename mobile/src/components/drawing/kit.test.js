import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openKit } from '../../../../scripts/lib/drawingKit.js';
import { loopFixes, townStreets } from '../../../test/cardRides.js';
import { pixelsOf, textFaults, textsOf, wordsOf } from '../../../test/pictureChecks.js';
import { drawPhoto } from '../../device/skiaPhoto.js';
import { CARD_PALETTES } from '../../theme/cardPalettes.js';
import { describeEvent } from '../poster/describeEvent.js';
import { poster } from '../poster/poster.js';
import { box } from './boxes.js';
import { createKit } from './createKit.js';
import { CENTRED, cropOf, dragged, zoomed } from './photoCrop.js';
import { prepareRoute, viewOf } from './route.js';
import { fill, rectangle, repeat } from './shapes.js';
import { prepareStreets } from './streetMap.js';

const kit = await openKit();
const phoneKit = { ...kit, ...createKit({ ...kit, drawPhoto }) };
const LOOK = { size: 'story', palette: CARD_PALETTES.cobalt };
const FACES = ['light', 'medium', 'bold', 'black', 'italic'];
const pictureOf = (write) => kit.compose((_, page) => [write(page)], null, LOOK);
const between = (min, max) => fc.integer({ min, max });
const holdsFor = (...parts) => fc.assert(fc.property(...parts), { seed: 4, numRuns: 150 });

test('any text stays inside any box', () => {
  const words = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' }),
    fc.string({ maxLength: 100, size: 'max' }),
    fc.lorem({ maxCount: 30 }),
  );
  holdsFor(
    words,
    between(120, 900),
    between(30, 400),
    between(1, 5),
    fc.constantFrom(...FACES),
    (text, w, h, lines, face) => {
      const picture = pictureOf((page) =>
        page.words(`A${text}`, box(50, 50, w, h), { size: 90, lines, face, align: 'centre' }),
      );
      expect(textFaults(picture)).toEqual([]);
    },
  );
});

test.each(FACES)('the pixels of %s text fill the box that was measured, and no more', (face) => {
  const style = { face, size: 120, color: '#000000', tracking: -0.03, lines: 2 };
  const area = box(30, 30, 420, 170);
  for (const write of [
    (page) => page.words('Énjoy Åwy gowes, Jogja WAVY', area, style),
    (page) => page.figure({ value: '407,7' }, area, style),
  ]) {
    const picture = { ...pictureOf(write), width: 480, height: 230 };
    const [{ ink }] = textsOf(picture);
    const pixelAt = pixelsOf(kit, picture);
    const inked = repeat(480 * 230, (index) => [index % 480, Math.floor(index / 480)]).filter(
      (point) => pixelAt(point)[3] > 127,
    );
    expect(
      inked.filter(([x, y]) => x < ink.x - 1 || x > ink.right + 1 || y < ink.y - 1 || y > ink.bottom + 1),
    ).toEqual([]);
    expect(inked.some(([x]) => x > ink.right - 0.05 * ink.w)).toBe(true);
  }
});

test.each([
  ['Gowes & Kopi (JKT) → 100% “séru”', 'Gowes & Kopi (JKT) → 100% “séru”'],
  ['Cafe\u0301\tride\n2', 'Café ride 2'],
  ['👨‍👩‍👧 ❤️ 🇮🇩 自転車', ''],
  ['No. 1️⃣ \u202Eride', 'No. 1 ride'],
  ['Jakarta➡️Bogor❤️Puncak', 'Jakarta→Bogor Puncak'],
  ['𝓖𝓸𝔀𝓮𝓼 𝐌𝐢𝐧𝐠𝐠𝐮 ｐａｇｉ, 5 km²', 'Gowes Minggu pagi, 5 km²'],
  ['🚴 - Mantap 🔥🔥! Kopi (☕) (🥐 roti) - 🎉', 'Mantap! Kopi (roti)'],
  ['الحمد لله (骑行) - 🚴!', ''],
  ['- :) -', '- :) -'],
])('%j is drawn as %j', (typed, drawn) => {
  expect(kit.drawable(typed)).toBe(drawn);
});

test('an itinerary breaks after its dashes and stays large', () => {
  const [{ runs, size }] = textsOf(
    pictureOf((page) => page.words('Jakarta-Bogor→Puncak', box(0, 0, 340, 600), { size: 72, lines: 5 })),
  );
  expect(runs.map(({ text }) => text)).toEqual(['Jakarta-', 'Bogor→', 'Puncak']);
  expect(size).toBe(72);
});

test('a route keeps its true proportions, north up and inside its box, at any latitude', () => {
  holdsFor(between(-60, 60), between(300, 20_000), between(300, 20_000), (lat, eastM, northM) => {
    const start = { lat, lng: 110 };
    const route = prepareRoute([[start, offsetPoint(start, 0, northM), offsetPoint(start, eastM, northM)]]);
    const view = viewOf(route, box(0, 0, 800, 500));
    const [width, height] = [view.end.x - view.start.x, view.start.y - view.end.y];
    expect(width / height / (eastM / northM)).toBeCloseTo(1, 2);
    expect(Math.max(width / 800, height / 500)).toBeCloseTo(1, 5);
  });
});

test('a route is never joined across a cut, and has no more points than a picture can show', () => {
  const fixes = loopFixes(100_000, 43_200);
  const route = prepareRoute([fixes.slice(0, 20_000), fixes.slice(22_000)]);
  expect(viewOf(route, box(0, 0, 900, 900)).outline.match(/M/g)).toHaveLength(2);
  expect(route.lines.flat().length).toBeLessThan(400);
  expect(prepareRoute([[fixes[0]], []])).toBeNull();
});

test('a photo follows the finger, and covers its frame however it is dragged and zoomed', () => {
  const frame = { w: 1080, h: 1920 };
  const wide = { width: 2000, height: 960 };
  expect(cropOf(wide, dragged(wide, CENTRED, frame, { dx: 200, dy: 50 }), frame)).toEqual({
    x: expect.closeTo(630),
    y: 0,
    width: 540,
    height: 960,
  });
  holdsFor(
    between(10, 4000),
    between(10, 4000),
    between(-9000, 9000),
    between(1, 50),
    (width, height, dx, tenths) => {
      const photo = { width, height };
      const crop = cropOf(photo, dragged(photo, zoomed(CENTRED, tenths / 10), frame, { dx, dy: -dx }), frame);
      expect(
        Math.min(crop.x, crop.y, width - crop.x - crop.width, height - crop.y - crop.height),
      ).toBeGreaterThan(-1e-6);
      expect(crop.width / crop.height).toBeCloseTo(1080 / 1920);
    },
  );
});

async function pictureOfPhoto(bytes, raw, choices) {
  const png = await sharp(bytes, { raw }).png().toBuffer();
  const opened = await kit.openPhoto(`data:image/png;base64,${png.toString('base64')}`);
  const photo = { ...opened, placing: CENTRED, ...choices };
  return kit.compose((_, page) => [page.photo], null, { ...LOOK, photo });
}

test.each([
  ['a browser', kit],
  ['a phone', phoneKit],
])('fine stripes in a photo blend to an even grey in a small preview, scaled as on %s', async (_, scaler) => {
  const stripes = Buffer.alloc(1080 * 1920, Buffer.from([0, 255]));
  const picture = await pictureOfPhoto(stripes, { width: 1080, height: 1920, channels: 1 });
  const pixelAt = pixelsOf(scaler, picture, 83);
  expect(Math.max(...repeat(80, (index) => Math.abs(pixelAt([index * 13, 900])[0] - 128)))).toBeLessThan(4);
});

test.each([
  ['shrunk', 108, {}],
  ['moved and enlarged', 216, { placing: { x: 0.9, y: 0.2, zoom: 3 } }],
  ['in black and white', 216, { isMonochrome: true }],
])('a photo %s by the browser’s code looks as it does by Skia’s own', async (_, width, choices) => {
  const raw = { width: 600, height: 480, channels: 3 };
  const waves = repeat(raw.width * raw.height, (index) => {
    const [x, y] = [index % raw.width, Math.floor(index / raw.width)];
    return [x / 5, y / 7, (x + y) / 11].map((angle) => 128 + 120 * Math.sin(angle));
  });
  const picture = await pictureOfPhoto(Buffer.from(waves.flat()), raw, choices);
  const [ownAt, skiasAt] = [kit, phoneKit].map((scaler) => pixelsOf(scaler, picture, width));
  const points = repeat(84 * 102, (index) => [13 * (index % 84), 19 * Math.floor(index / 84)]);
  const differs = (point) =>
    ownAt(point).some((byte, channel) => Math.abs(byte - skiasAt(point)[channel]) > 3);
  expect(points.filter(differs)).toEqual([]);
});

test('an export keeps the colour of translucent pixels, and nothing of the picture before it', async () => {
  const exportOf = (color, width) => {
    const picture = pictureOf(() => fill(rectangle(box(0, 0, width, 1)), color));
    return Buffer.from(kit.encode({ ...picture, width: 2, height: 1 }), 'base64');
  };
  exportOf('#FFFFFF', 2);
  expect([...(await sharp(exportOf('#FF990055', 1)).raw().toBuffer())]).toEqual([
    255, 153, 0, 85, 0, 0, 0, 0,
  ]);
});

test.each([
  ['en', '05:30 WITA', 'Bring lights and reflective wear'],
  ['id', '05.30 WITA', 'Bawa lampu dan pakaian reflektif'],
])('a crowded event still fits its poster in %s', (language, time, lights) => {
  const line = loopFixes(80_000, 400);
  const route = prepareRoute([line]);
  const event = {
    title: 'Gowes bareng '.repeat(7),
    startsAt: '2027-01-09T21:30:00Z',
    regionCode: '51',
    startPlace: 'Dauh Puri Kangin, Denpasar Barat',
    lengthM: 80_000,
    plan: { stops: repeat(20, (index) => line[index * 2]) },
    warnings: [
      { code: 'lights', severity: 'caution' },
      ...repeat(60, (index) => ({ ...line[index * 6], code: 'hazard', severity: 'danger' })),
    ],
  };
  const streets = prepareStreets(route, townStreets(80_000));
  const picture = kit.compose(
    poster,
    describeEvent(kit, { event, route, streets, code: [[1]] }, language),
    LOOK,
  );
  expect(textFaults(picture)).toEqual([]);
  for (const words of [time, lights, '10 Januar', event.startPlace, '60 ', 'OpenStreetMap'])
    expect(wordsOf(picture)).toContain(words);
});

test('a poster pins the meeting point at the start of its route', () => {
  const start = { lat: -7.78, lng: 110.37 };
  const route = prepareRoute([[start, offsetPoint(start, 5000, 0)]]);
  const event = {
    title: 'Gowes',
    startsAt: '2027-01-09T23:00:00Z',
    regionCode: '34',
    lengthM: 5000,
    plan: { stops: [] },
    warnings: [],
  };
  const picture = kit.compose(poster, describeEvent(kit, { event, route, code: [[1]] }, 'id'), LOOK);
  const pixelAt = pixelsOf(kit, picture);
  const isPinned = (x) => pixelAt([x, 980]).every((byte) => byte === 255);
  expect([110, 970].map(isPinned)).toEqual([true, false]);
});
