import sharp from 'sharp';
import { expect, test } from 'vitest';
import { contentOfTrack } from '../../../../scripts/lib/cardContent.js';
import { openKit } from '../../../../scripts/lib/drawingKit.js';
import { loopFixes, straightFixes, townStreets } from '../../../test/cardRides.js';
import { watchForNativeFaults } from '../../../test/nativeSkia.js';
import { faintWords, pixelsOf, textFaults, textsOf, wordsOf } from '../../../test/pictureChecks.js';
import { drawPhoto } from '../../device/skiaPhoto.js';
import { CARD_PALETTES } from '../../theme/cardPalettes.js';
import { createKit, SIZES } from '../drawing/createKit.js';
import { CENTRED } from '../drawing/photoCrop.js';
import { repeat } from '../drawing/shapes.js';
import { prepareStreets } from '../drawing/streetMap.js';
import { describeRide } from './describeRide.js';
import { LAYOUTS, PHOTO_LAYOUTS } from './layouts/index.js';

const kit = await openKit();
const LONG_TITLE = 'Gowes subuh Yogyakarta ke Parangtritis pulang pergi bareng teman-teman komunitas';
const loop = loopFixes(42_700, 1500);
const coRiders = (count, name = 'Pesepeda') =>
  repeat(count, (index) => ({ displayName: `${name} ${index + 1}` }));
const plain = contentOfTrack(loop, { title: 'Sunday loop' });
const full = {
  ...contentOfTrack(loop, { title: 'Sunday loop', coRiders: coRiders(3) }),
  streets: prepareStreets(plain.route, townStreets(42_700)),
  streakDays: 1234,
};

const RIDES = {
  'a ride with no optional data': plain,
  'a ride with streets, a streak and co-riders': full,
  'a 300 m ride, with no track left after trimming': contentOfTrack(straightFixes(300, 0, 40)),
  'a 600 km ride': contentOfTrack(loopFixes(600_000, 6000), { title: LONG_TITLE }),
  'a straight north-south line': contentOfTrack(straightFixes(0, 12_000, 400)),
  'a ride that never moved': contentOfTrack(loop.slice(0, 1)),
  'a co-rider’s copy that has lost its track': contentOfTrack(loop, { points: [] }),
  'an 80-character title': contentOfTrack(loop, { title: LONG_TITLE }),
  'a title of one 100-letter word': contentOfTrack(loop, { title: 'W'.repeat(100) }),
  emoji: contentOfTrack(loop, { title: 'Kopi ☕️ pagi 🚴🏽‍♀️🇮🇩 自転車', coRiders: [{ displayName: '🦄' }] }),
  'ten co-riders': contentOfTrack(loop, { coRiders: coRiders(10) }),
  'fifty co-riders with long names': contentOfTrack(loop, { coRiders: coRiders(50, 'M'.repeat(37)) }),
};

function draw(
  content,
  { layouts = Object.keys(LAYOUTS), size = 'story', palette = 'cobalt', photo, ...choices } = {},
) {
  const card = describeRide(kit, content, { language: 'en', showsSpeed: true, showsDate: true, ...choices });
  return layouts.map((name) => ({
    name,
    ...kit.compose(LAYOUTS[name], card, { size, palette: CARD_PALETTES[palette], photo }),
  }));
}

const inBothSizes = (content, options) =>
  Object.keys(SIZES).flatMap((size) => draw(content, { ...options, size }));
const faultsIn = (pictures, check) =>
  pictures.flatMap((picture) => check(picture).map((fault) => `${picture.name} ${picture.height}: ${fault}`));
const wordsOn = (name, content, options) => wordsOf(draw(content, { ...options, layouts: [name] })[0]);

async function plainPhoto(background) {
  const png = await sharp({ create: { width: 8, height: 6, channels: 3, background } })
    .png()
    .toBuffer();
  return { ...(await kit.openPhoto(`data:image/png;base64,${png.toString('base64')}`)), placing: CENTRED };
}

test.each(Object.keys(RIDES))('no text leaves its box or overlaps other text for %s', (name) => {
  const pictures = ['id', 'en'].flatMap((language) =>
    [true, false].flatMap((shows) =>
      inBothSizes(RIDES[name], { language, showsSpeed: shows, showsDate: shows }),
    ),
  );
  expect(pictures).toHaveLength(72);
  expect(pictures.map(wordsOf).join()).not.toMatch(/\b(undefined|NaN|null|false)\b|{{|cards\./i);
  expect(faultsIn(pictures, textFaults)).toEqual([]);
});

test.each(Object.keys(RIDES))('all text is drawn on a ground that it stands out from for %s', (name) => {
  expect(
    faultsIn(inBothSizes(RIDES[name], { language: 'id' }), (picture) => faintWords(kit, picture)),
  ).toEqual([]);
});

test.each(Object.keys(CARD_PALETTES))(
  'text stands out in %s, also on a white and a black photo',
  async (palette) => {
    const pictures = draw(plain, { palette });
    for (const background of ['white', 'black']) {
      const photo = await plainPhoto(background);
      pictures.push(
        ...inBothSizes(RIDES['an 80-character title'], { palette, photo, layouts: PHOTO_LAYOUTS }),
      );
    }
    expect(faultsIn(pictures, (picture) => [...faintWords(kit, picture), ...textFaults(picture)])).toEqual(
      [],
    );
  },
);

test.each(Object.keys(LAYOUTS))(
  '%s shows a long title whole, follows the language and keeps what is hidden off',
  (name) => {
    expect(LONG_TITLE).toHaveLength(80);
    expect(wordsOn(name, RIDES['an 80-character title']).toLowerCase()).toContain(LONG_TITLE.toLowerCase());
    expect(wordsOn(name, RIDES.emoji)).toMatch(/^kopi pagi$/im);
    // The ride starts on 2 January by UTC.
    expect(wordsOn(name, full)).toMatch(/^(?=.*42\.\d)(?=.*3 jan\w* 2027)/is);
    expect(wordsOn(name, full, { language: 'id' })).toMatch(/42,\d/);
    expect(wordsOn(name, full, { showsSpeed: false, showsDate: false })).not.toMatch(/km\/h|2027|05:42/i);
  },
);

test('no text lies under the controls that apps lay over the top and bottom of a story', () => {
  const { safe } = SIZES.story;
  const covered = (picture) =>
    textsOf(picture)
      .filter(({ corners }) => corners.some(([, y]) => y < safe.y || y > safe.bottom))
      .map(({ words }) => words);
  expect(faultsIn(draw(full), covered)).toEqual([]);
});

test('the speed chart is numbered only when speed is shown', () => {
  expect(wordsOn('pace', plain)).toContain('KM/H\n10\n20\n30\n');
  expect(wordsOn('pace', plain, { showsSpeed: false })).not.toMatch(/^\d+$/m);
});

test('the speed chart never passes the ride’s top speed, and a ride in metres has its splits in metres', () => {
  expect(Math.max(...contentOfTrack(loop, { maxKmh: 25 }).pace.profile)).toBe(25);
  expect(wordsOn('pace', contentOfTrack(straightFixes(260, 0, 40)))).toMatch(/^100–200 m$/m);
});

test.each(['photo', 'giant'])('%s leaves the upper part of a photo in its own colours', async (name) => {
  for (const picture of inBothSizes(plain, { photo: await plainPhoto('lime'), layouts: [name] }))
    expect([...pixelsOf(kit, picture, 216)([540, picture.height / 4])]).toEqual([0, 255, 0, 255]);
});

test('the map credits OpenStreetMap exactly when it shows its streets', () => {
  expect(wordsOn('streets', full)).toContain('© OpenStreetMap contributors');
  expect(wordsOn('streets', plain)).not.toContain('OpenStreetMap');
});

test('the crew card names ten co-riders, and counts those that it has no room or letters for', () => {
  expect(wordsOn('crew', RIDES['ten co-riders'])).toMatch(/Pesepeda 1, .*Pesepeda 10$/m);
  const crowded = wordsOn('crew', RIDES['fifty co-riders with long names']);
  expect(crowded.match(/M{37}/g).length + Number(/and (\d+) more/.exec(crowded)[1])).toBe(50);
  expect(wordsOn('crew', RIDES.emoji)).toContain('With one other rider');
  expect(wordsOn('crew', full)).toContain('1,234\nDAY STREAK');
});

test('splits are left out when the track lacks its ends, since their kilometres would be wrong', () => {
  expect(wordsOn('pace', plain)).toContain('10–20 km');
  expect(wordsOn('pace', contentOfTrack(loop, { points: loop.slice(20, -20) }))).not.toContain('10–20 km');
});

test('the photo shows everywhere around the receipt', async () => {
  const photo = await plainPhoto('lime');
  for (const picture of inBothSizes(plain, { photo, layouts: ['receipt'] })) {
    const pixelAt = pixelsOf(kit, picture, 216);
    const [right, bottom] = [picture.width - 1, picture.height - 1];
    const border = repeat(101, (index) => index / 100).flatMap((share) => [
      [share * right, 0],
      [share * right, bottom],
      [0, share * bottom],
      [right, share * bottom],
    ]);
    expect(new Set(border.map((point) => pixelAt(point).join()))).toEqual(new Set(['0,255,0,255']));
  }
});

test('drawing and export ask nothing of Skia that its C++ bindings for phones lack', async () => {
  const { Skia, calls, faults } = watchForNativeFaults(kit.Skia);
  const watchedKit = createKit({ Skia, fontFiles: kit.fontFiles, drawPhoto });
  const photo = { ...(await plainPhoto('white')), isMonochrome: true };
  const canvas = Skia.Surface.Make(9, 16).getCanvas();
  for (const picture of [...inBothSizes(full, { photo }), ...inBothSizes(RIDES['a ride that never moved'])])
    watchedKit.draw(canvas, picture, 9);
  const words = (_, page) => [page.words('Café', page.safe, { size: 40 })];
  watchedKit.encode({ ...watchedKit.compose(words, null, { size: 'square' }), width: 9, height: 9 });
  expect([...calls]).toEqual(expect.arrayContaining(['JsiSkParagraph.paint', 'JsiSkImage.encodeToBase64']));
  expect([...faults]).toEqual([]);

  canvas.translate(undefined, 0);
  Skia.ParagraphBuilder.Make({}, Skia.TypefaceFontProvider.Make()).dispose();
  expect([...faults]).toEqual([
    'JsiSkCanvas.translate is given undefined or NaN',
    'JsiSkParagraphBuilder.dispose is not on phones',
  ]);
});
