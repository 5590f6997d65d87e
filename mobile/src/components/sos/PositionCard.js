import { isPrecise } from '@cyclist-safety/shared/calc/fix';
import { formatCoordinate } from '@cyclist-safety/shared/calc/geo';
import { staleFixAgeMs } from '@cyclist-safety/shared/calc/sosPosition';
import { SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { Card, Notice, Row, Stack, Text } from '../index.js';

function Coordinate({ label, degrees }) {
  const { t } = useTranslation();
  const digits = formatCoordinate(degrees);
  // An Indonesian screen reader would take the point for a thousands separator.
  const spoken = [...digits].map((sign) => ({ '-': t('sos.minus'), '.': t('sos.point') })[sign] ?? sign);
  return (
    <Stack
      gap={0}
      accessible
      role="group"
      aria-label={`${label}: ${spoken.join(' ')}`}
      style={{ flexGrow: 1 }}
    >
      <Text variant="smallStrong">{label}</Text>
      <Text variant="figure" selectable>
        {digits}
      </Text>
    </Stack>
  );
}

/** Where an SOS is, and how far to trust that. */
export function PositionCard({ event, place, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const staleMs = staleFixAgeMs(event);
  const accuracy = event.accuracyM > 0 && t('sos.accuracy', { distance: format.distance(event.accuracyM) });

  return (
    <Card title={t('sos.position')}>
      {event.lat === null ? (
        <Text variant="figure">{t('sos.unavailable')}</Text>
      ) : (
        <Row wrap>
          <Coordinate label={t('sos.latitude')} degrees={event.lat} />
          <Coordinate label={t('sos.longitude')} degrees={event.lng} />
        </Row>
      )}
      {place ? <Text variant="strong">{t('sos.near', { place })}</Text> : null}
      {accuracy &&
        (isPrecise(event) ? (
          <Text variant="small">{accuracy}</Text>
        ) : (
          <Notice kind="warning" message={accuracy} />
        ))}
      {staleMs > 0 && (
        <Notice kind="warning" message={t('sos.stale', { age: format.duration(staleMs / SECOND_MS) })} />
      )}
      {children}
    </Card>
  );
}
