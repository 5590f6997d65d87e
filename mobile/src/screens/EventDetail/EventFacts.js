import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Metric, Notice, Row, Tag, Text } from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { radii } from '../../theme/index.js';
import { Tone } from '../../theme/Tone.js';

const NOTICE_KINDS = {
  pending: 'warning',
  cancelling: 'warning',
  rejected: 'danger',
  cancelled: 'danger',
  done: 'accent',
};

export function EventFacts({ event }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = zoneOfRegion(event.regionCode);
  const status = event.isCancelling && event.status !== 'cancelled' ? 'cancelling' : event.status;

  return (
    <>
      {status !== 'approved' && (
        <Notice
          kind={NOTICE_KINDS[status]}
          title={t(`events.status.${status}`)}
          message={event.rejectReason ?? t(`events.statusHint.${status}`)}
        />
      )}
      <Tone dark>
        <Card title={format.longDate(event.startsAt, zone)} style={styles.card}>
          <Text variant="figure" role="heading">
            {event.title}
          </Text>
          <Text variant="small" color="muted">
            {t('events.from', { place: event.startPlace })}
            {event.organiserName && ` · ${t('events.by', { name: event.organiserName })}`}
          </Text>
          <Row wrap gap={16} style={styles.figures}>
            <Metric size="figure" label={t('briefing.start')} value={format.time(event.startsAt, zone)} />
            <Metric size="figure" label={t('events.distanceKm')} value={format.km(event.lengthM)} />
            <Metric size="figure" label={t('events.riderCount')} value={format.number(event.memberCount)} />
          </Row>
          {status === 'approved' && event.isMember && (
            <Tag kind="success" label={t('events.status.joined')} />
          )}
        </Card>
      </Tone>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: radii.sheet },
  figures: { justifyContent: 'space-between', marginTop: 4 },
});
