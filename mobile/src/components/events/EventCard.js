import { wallClock } from '@cyclist-safety/shared/calc/localTime';
import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { radii, tones } from '../../theme/index.js';
import { Card, Row, Stack, Tag, Text } from '../index.js';

const TAG_KINDS = {
  joined: 'success',
  pending: 'warning',
  rejected: 'danger',
  cancelled: 'danger',
  done: 'accent',
};

export function EventCard({ event }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, title, startsAt, status } = event;
  const zone = zoneOfRegion(event.regionCode);
  const [day, month] = [wallClock(startsAt, zone).getUTCDate(), format.month(startsAt, zone)];
  const tag = status === 'approved' ? event.isMember && 'joined' : status;
  const facts = [
    `${format.weekday(startsAt, zone)} ${format.time(startsAt, zone)}`,
    format.distance(event.lengthM),
  ].join(' · ');
  const people = [event.startPlace, t('events.riders', { count: event.memberCount })].join(' · ');
  const label = [`${day} ${month}`, title, facts, people, tag && t(`events.status.${tag}`)]
    .filter(Boolean)
    .join(', ');

  return (
    <Card label={label} onPress={() => navigation.navigate('EventDetail', { id })}>
      <Row>
        <Stack gap={0} style={styles.date}>
          <Text variant="figure" color="accent">
            {day}
          </Text>
          <Text variant="overline" color="accent">
            {month}
          </Text>
        </Stack>
        <Stack gap={2} grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small">{facts}</Text>
          <Text variant="small" color="muted">
            {people}
          </Text>
          {tag && <Tag kind={TAG_KINDS[tag]} label={t(`events.status.${tag}`)} style={styles.tag} />}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 60,
    padding: 8,
    borderRadius: radii.tile,
    backgroundColor: tones.light.accentTint,
  },
  tag: { marginTop: 4 },
});
