import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { HAZARD_LOOKS } from '@cyclist-safety/shared/map/hazardOverlays';
import { formatFor } from '@cyclist-safety/shared/text/format';
import { describeNote, formatKm, listKms } from '../../i18n/describeNote.js';
import { i18n } from '../../i18n/index.js';
import { colors } from '../../theme/index.js';

/** The same pin stands for a waypoint on the map, on the strip and in the list. */
export function pinOf({ kind, type, number }) {
  if (kind === 'hazard') return HAZARD_LOOKS[type];
  if (kind === 'checkpoint') return { color: colors.accent, text: String(number) };
  return { color: colors.charcoal, shape: 'square', text: i18n.t(`briefing.${kind}`)[0] };
}

export function describeWaypoint(waypoint, regionCode) {
  const { kind, name, number, atKm, arrivesAt, isDark, laterPasses } = waypoint;
  const time = formatFor(i18n.language).time(arrivesAt, zoneOfRegion(regionCode));
  const join = (...parts) => parts.filter(Boolean).join(' · ');
  const when = join(
    i18n.t('briefing.km', { km: formatKm(atKm) }),
    time,
    isDark && i18n.t('briefing.inTheDark'),
  );
  return {
    title:
      kind === 'hazard'
        ? describeNote(waypoint, regionCode).title
        : join(i18n.t(`briefing.${kind}`, { number }), name),
    hint: laterPasses?.length ? `${when}\n${i18n.t('briefing.again', { kms: listKms(laterPasses) })}` : when,
  };
}
