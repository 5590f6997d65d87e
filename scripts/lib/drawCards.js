import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { describeRide } from '../../mobile/src/components/rideCard/describeRide.js';
import { LAYOUTS } from '../../mobile/src/components/rideCard/layouts/index.js';
import { CARD_PALETTES } from '../../mobile/src/theme/cardPalettes.js';
import { nearestPlace } from '../../server/geo/places.js';
import { contentOfTrack } from './cardContent.js';
import { openKit } from './drawingKit.js';

const LONGEST_TITLE = 1000;

/** Resolves to `{layout, png}` for each layout, as the editor first offers it. */
export async function drawCards(fixes, title, language) {
  if (title.length > LONGEST_TITLE)
    throw new Error(`The title may have at most ${LONGEST_TITLE} characters.`);
  if (fixes.at(-1).t < fixes[0].t) throw new Error('The track ends before it starts. Sort it by t.');
  const content = contentOfTrack(fixes, { title });
  const [start] = content.ride.points;
  content.ride.zoneLabel = zoneOfRegion(start && nearestPlace(start)?.regionCode).label;

  const kit = await openKit();
  const card = describeRide(kit, content, { language, showsSpeed: true, showsDate: true });
  return Object.entries(LAYOUTS).map(([layout, compose]) => {
    const picture = kit.compose(compose, card, { size: 'story', palette: CARD_PALETTES.cobalt });
    return { layout, png: Buffer.from(kit.encode(picture), 'base64') };
  });
}
