import { formatKm } from '../../i18n/describeNote.js';
import { i18n } from '../../i18n/index.js';
import { byImportance, densestStretch } from './digest.js';

/** All of a route's hazards as one worded note, so that sixty of them cannot bury the other warnings. */
export function summariseHazards(hazards) {
  if (hazards.length === 0)
    return {
      code: 'no_hazards',
      severity: 'advice',
      title: i18n.t('briefing.noHazards'),
      body: i18n.t('briefing.stayAlert'),
    };

  const counts = ['accident_prone', 'pothole'].flatMap((type) => {
    const count = hazards.filter((hazard) => hazard.type === type).length;
    return count ? i18n.t(`briefing.count.${type}`, { count }) : [];
  });
  const densest = densestStretch(hazards);
  const where = densest
    ? i18n.t('briefing.densest', {
        count: densest.count,
        fromKm: formatKm(densest.fromKm),
        toKm: formatKm(densest.toKm),
      })
    : i18n.t('briefing.firstAt', { count: hazards.length, km: formatKm(hazards[0].atKm) });
  return {
    code: 'hazard',
    severity: byImportance(hazards)[0].severity,
    isNew: hazards.every(({ isNew }) => isNew),
    title: i18n.t('briefing.hazards', { count: hazards.length }),
    body: `${counts.join(', ')}. ${where}`,
  };
}
