import { localDate } from '@cyclist-safety/shared/calc/localTime';
import { regionOf, zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { contract } from '@cyclist-safety/shared/contract';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow, Metric, Row, Text } from '../../components/index.js';
import { useApiList, useApiQuery } from '../../data/hooks/useApi.js';
import { useUser } from '../../data/hooks/useUser.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { radii } from '../../theme/index.js';
import { Tone } from '../../theme/Tone.js';

function Deadline({ rideBy, zone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLastDay = rideBy === localDate(useNow(MINUTE_MS), zone);
  if (isLastDay) {
    return (
      <Text variant="smallStrong" color="warning">
        {t('streak.rideToday')}
      </Text>
    );
  }
  return (
    <Text variant="small" color="muted">
      {rideBy ? t('streak.rideBy', { day: format.weekday(rideBy, zone) }) : t('streak.rule')}
    </Text>
  );
}

export function StreakCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const region = regionOf(useUser().regionCode);
  const streak = useApiQuery(contract.streaks.mine).data;
  const rank = useApiList(contract.streaks.leaderboard, { query: { regionCode: region?.code } }).data
    ?.pages[0].me?.rank;
  const figure = (value) => (value === undefined ? '–' : format.number(value));

  return (
    <Tone dark>
      <Card style={styles.card}>
        <Row style={styles.figures}>
          <Metric grow label={t('streak.current')} value={figure(streak?.current)} />
          <Metric grow label={t('streak.best')} value={figure(streak?.best)} />
          <Metric grow label={t('streak.rank')} value={figure(rank)} />
        </Row>
        <Deadline rideBy={streak?.rideBy} zone={zoneOfRegion(region?.code)} />
        <ListRow
          icon={Trophy}
          title={t('leaderboard.title')}
          hint={region?.name}
          onPress={() => navigation.navigate('Leaderboard')}
        />
      </Card>
    </Tone>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, paddingBottom: 14, borderRadius: radii.sheet },
  figures: { alignItems: 'flex-end' },
});
