import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { ShortList } from '../briefing/ShortList.js';
import { Card, ListRow, Text } from '../index.js';
import { HazardIcon } from '../map/HazardIcon.js';

/** The hazards that a route meets. */
export function WarningList({ warnings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const renderWarning = ({ hazardId, type, place, atKm }) => (
    <ListRow
      key={hazardId}
      leading={<HazardIcon type={type} />}
      title={t('hazard.near', { type: t(`hazard.type.${type}`), place })}
      hint={t('routes.atKm', { km: format.number(atKm, 1) })}
    />
  );
  return (
    <Card title={t('routes.warnings')}>
      {warnings.length === 0 ? (
        <Text color="muted">{t('routes.noWarnings')}</Text>
      ) : (
        <ShortList waypoints={warnings} renderItem={renderWarning} />
      )}
    </Card>
  );
}
