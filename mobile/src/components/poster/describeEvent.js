import { ROAD_DATA_CREDIT } from '@cyclist-safety/shared/constants/planner';
import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { formatFor } from '@cyclist-safety/shared/text/format';
import { describeNote } from '../../i18n/describeNote.js';
import { i18n } from '../../i18n/index.js';
import { byImportance } from '../briefing/digest.js';
import { flatten } from '../drawing/route.js';

const MOST_WARNINGS = 3;
const MOST_HAZARD_SIGNS = 12;

/** What an event's poster shows. `code` is its QR code, as rows of dark and light modules. */
export function describeEvent(kit, { event, route, streets, code }, language) {
  const [t, format] = [i18n.getFixedT(language), formatFor(language)];
  const zone = zoneOfRegion(event.regionCode);
  const warnings = byImportance(event.warnings);
  const hazards = warnings.filter((note) => note.code === 'hazard');
  const others = warnings.filter((note) => note.code !== 'hazard').slice(0, MOST_WARNINGS - 1);
  return {
    ...{ route, streets, code },
    brand: t('appName'),
    title: kit.drawable(event.title) || t('poster.words.kind'),
    date: format.longDate(event.startsAt, zone),
    time: format.time(event.startsAt, zone),
    length: format.distance(event.lengthM),
    place: event.startPlace ? t('poster.near', { place: event.startPlace }) : t('poster.atStart'),
    notes: [
      ...others.map((note) => ({
        isWarning: true,
        text: describeNote(note, event.regionCode, language).title,
      })),
      {
        isWarning: hazards.length > 0,
        text: hazards.length ? t('briefing.hazards', { count: hazards.length }) : t('briefing.noHazards'),
      },
    ],
    stops: flatten(route.origin, event.plan.stops),
    hazards: flatten(route.origin, hazards.slice(0, MOST_HAZARD_SIGNS)),
    streetCredit: ROAD_DATA_CREDIT,
    words: t('poster.words', { returnObjects: true }),
  };
}
