import { FASTEST_RANKED_KMH } from '@cyclist-safety/shared/calc/ride';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../../components/index.js';
import { RiderRow } from '../../components/social/RiderRow.js';
import { useFormat } from '../../hooks/useFormat.js';

/** What the figures alone do not tell: gaps, why the ride earns nothing, and who came along. */
export function Remarks({ ride: { gaps, unrankedReason, taggedByName, coRiders } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = (measure) => gaps.reduce((sum, gap) => sum + measure(gap), 0);
  return (
    <>
      {unrankedReason && (
        <Notice
          kind="warning"
          title={t('rides.unranked.title')}
          message={t(`rides.unranked.${unrankedReason}`, { limit: FASTEST_RANKED_KMH })}
        />
      )}
      {gaps.length > 0 && (
        <Notice
          message={t('rides.gaps', {
            duration: format.duration(total((gap) => gap.endT - gap.startT) / 1000),
            distance: format.distance(total((gap) => gap.distanceM)),
          })}
        />
      )}
      {taggedByName && <Notice message={t('rides.copy', { name: taggedByName })} />}
      {coRiders?.length > 0 && (
        <Card title={t('coRiders.title')}>
          {coRiders.map((person) => (
            <RiderRow key={person.id} person={person} />
          ))}
        </Card>
      )}
    </>
  );
}
