import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { formatFor } from '@cyclist-safety/shared/text/format';
import { i18n } from './index.js';

const MOST_KMS_LISTED = 4;

export const formatKm = (km, language = i18n.language) =>
  formatFor(language).number(km, Number.isInteger(km) ? 0 : 1);

function variantOf(note) {
  if (note.isWholeRide) return 'wholeRide';
  if (note.road) return 'named';
  if (note.code === 'hazard' && !note.place) return 'nowhere';
  return note.kms?.length === 0 ? 'none' : undefined;
}

/** A briefing's note as `{title, body}`, with its times in the zone of the event's region. */
export function describeNote(note, regionCode, language = i18n.language) {
  const t = i18n.getFixedT(language);
  const format = formatFor(language);
  const values = { ...note };
  for (const [name, value] of Object.entries(note)) {
    if (name.endsWith('Km')) values[name] = formatKm(value, language);
    if (name.endsWith('At')) values[name] = format.time(value, zoneOfRegion(regionCode));
  }
  if (note.kms) {
    const places = [...new Set(note.kms)].map((km) => t('briefing.km', { km: formatKm(km, language) }));
    const list = places.slice(0, MOST_KMS_LISTED).join(', ');
    const count = places.length - MOST_KMS_LISTED;
    values.kms = count > 0 ? t('briefing.andMore', { list, count }) : list;
  }
  if (note.type) values.hazard = t(`note.type.${note.type}`);
  if (note.minutes) values.duration = format.duration(note.minutes * 60);

  const options = { context: variantOf(note), replace: values };
  return { title: t(`note.${note.code}.title`, options), body: t(`note.${note.code}.body`, options) };
}
