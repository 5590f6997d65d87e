import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, PagedList, Row, Screen, Stack, Text } from '../components/index.js';
import { RideTag } from '../components/rides/RideTag.js';
import { useRideWords } from '../components/rides/useRideWords.js';
import { useRideHistory } from '../data/hooks/useRideHistory.js';
import { useFormat } from '../hooks/useFormat.js';
import { Thumbnail } from './RideHistory/Thumbnail.js';

function RideRow({ ride, onPress }) {
  const format = useFormat();
  const { title, when } = useRideWords(ride);
  const figures = `${format.distance(ride.distanceM)} · ${format.duration(ride.movingSec)}`;
  return (
    <Card label={[when, title, figures].join(', ')} onPress={onPress} style={{ padding: 12 }}>
      <Row>
        <Thumbnail outline={ride.outline} />
        <Stack gap={2} grow>
          <Text variant="caption" color="muted">
            {when}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small">{figures}</Text>
          <RideTag ride={ride} />
        </Stack>
      </Row>
    </Card>
  );
}

export function RideHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { list, rides } = useRideHistory();
  return (
    <Screen sos title={t('rides.history')} scroll={false}>
      <PagedList
        list={list}
        items={rides}
        renderItem={(ride) => (
          <RideRow ride={ride} onPress={() => navigation.navigate('RideDetail', { id: ride.id })} />
        )}
        empty={
          <EmptyState icon={Bike} title={t('rides.none')} hint={t('rides.noneHint')}>
            <Button label={t('rides.record')} onPress={() => navigation.navigate('Record')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
