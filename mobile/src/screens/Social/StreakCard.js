import { regionOf, TIME_ZONES } from '@cyclist-safety/shared/constants/regions';
import { contract } from '@cyclist-safety/shared/contract';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow, Metric, Row, Text } from '../../components/index.js';
import { useApiList, useApiQuery } from '../../data/hooks/useApi.js';
import { useUser } from '../../data/hooks/useUser.js';
import { useFormat } from '../../hooks/useFormat.js';
import { radii } from '../../theme/index.js';
import { Tone } from '../../theme/Tone.js';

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
        <Text variant="small" color="muted">
          {streak?.rideBy
            ? t('streak.rideBy', { date: format.longDate(streak.rideBy, TIME_ZONES.WIB) })
            : t('streak.rule')}
        </Text>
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
