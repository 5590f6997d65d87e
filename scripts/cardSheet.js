// Redraws the README's sheet of the nine layouts, from a generated ride.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { prepareStreets } from '../mobile/src/components/drawing/streetMap.js';
import { describeRide } from '../mobile/src/components/rideCard/describeRide.js';
import { LAYOUTS } from '../mobile/src/components/rideCard/layouts/index.js';
import { CARD_PALETTES } from '../mobile/src/theme/cardPalettes.js';
import { loopFixes, townStreets } from '../mobile/test/cardRides.js';
import { contentOfTrack } from './lib/cardContent.js';
import { openKit } from './lib/drawingKit.js';
import { ROOT } from './lib/run.js';

const [WIDTH, HEIGHT, GAP, ACROSS] = [297, 528, 12, 5];
const PALETTES = ['cobalt', 'sunset', 'cobalt', 'sunset', 'cobalt', 'cobalt', 'sunset', 'lagoon', 'forest'];
const DISTANCE_M = 42_700;

const kit = await openKit();
const coRiders = Array(3).fill({ displayName: '' });
const content = contentOfTrack(loopFixes(DISTANCE_M, 3000), { title: 'Sunday sunrise loop', coRiders });
const streets = prepareStreets(content.route, townStreets(DISTANCE_M));
const card = describeRide(
  kit,
  { ...content, streets, streakDays: 12 },
  { language: 'en', showsSpeed: true, showsDate: true },
);
// These streets are invented, and owe OpenStreetMap nothing.
card.streetCredit = '';

const tiles = Object.values(LAYOUTS).map(async (layout, index) => {
  const picture = kit.compose(layout, card, { size: 'story', palette: CARD_PALETTES[PALETTES[index]] });
  const row = Math.floor(index / ACROSS);
  return {
    input: await sharp(Buffer.from(kit.encode(picture), 'base64'))
      .resize(WIDTH)
      .toBuffer(),
    left: Math.round(GAP + ((index % ACROSS) + row / 2) * (WIDTH + GAP)),
    top: GAP + row * (HEIGHT + GAP),
  };
});

const size = { width: GAP + ACROSS * (WIDTH + GAP), height: GAP + 2 * (HEIGHT + GAP) };
mkdirSync(path.join(ROOT, 'docs/images'), { recursive: true });
await sharp({ create: { ...size, channels: 3, background: '#33353C' } })
  .composite(await Promise.all(tiles))
  .png({ palette: true, dither: 0 })
  .toFile(path.join(ROOT, 'docs/images/ride-cards.png'));
