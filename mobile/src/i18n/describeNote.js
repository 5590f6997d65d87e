import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { formatFor } from '@cyclist-safety/shared/text/format';
import { i18n } from './index.js';

const MOST_KMS_LISTED = 4;

export const formatKm = (km, language = i18n.language) =>
  formatFor(language).number(km, Number.isInteger(km) ? 0 : 1);

/** Places `{atKm, isDark?}` as a phrase such as "km 2, km 5 and km 9". */
export function listKms(places, language = i18n.language) {
  const t = i18n.getFixedT(language);
  const wordsFor = ({ atKm, isDark }) =>
    t(isDark ? 'briefing.darkKm' : 'briefing.km', { km: formatKm(atKm, language) });
  const words = [...new Set(places.map(wordsFor))];
  const count = words.length - MOST_KMS_LISTED;
  if (count > 0) return t('briefing.andMore', { list: words.slice(0, MOST_KMS_LISTED).join(', '), count });
  const last = words.pop();
  return words.length ? t('briefing.and', { list: words.join(', '), last }) : last;
}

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
  if (note.kms)
    values.kms = listKms(
      note.kms.map((atKm) => ({ atKm })),
      language,
    );
  if (note.type) values.hazard = t(`note.type.${note.type}`);
  if (note.minutes) values.duration = format.duration(note.minutes * 60);

  const options = { context: variantOf(note), replace: values };
  return { title: t(`note.${note.code}.title`, options), body: t(`note.${note.code}.body`, options) };
}
