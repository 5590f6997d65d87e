import { contract } from '@cyclist-safety/shared/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, Touchable } from '../../components/index.js';
import { useApiQuery } from '../../data/hooks/useApi.js';
import { useUser } from '../../data/hooks/useUser.js';
import { useFormat } from '../../hooks/useFormat.js';
import { radii, tones } from '../../theme/index.js';

function Tile({ name, icon: Icon, kind, query, field, screen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const figure = query.data && format.number(query.data[field]);
  const spoken = figure ?? (query.error ? t('status.goneTitle') : t('common.loading'));
  return (
    <Touchable
      label={`${spoken}, ${t(`dashboard.${name}`)}`}
      onPress={() => navigation.navigate(screen)}
      style={styles.tile}
    >
      <Row gap={4} style={styles.figure}>
        <Text variant="figure" color={figure ? 'text' : 'muted'}>
          {figure ?? (query.error ? '–' : '…')}
        </Text>
        <Icon color={tones.light[kind]} size={20} />
      </Row>
      <Text variant="caption" color="muted">
        {t(`dashboard.${name}`)}
      </Text>
    </Touchable>
  );
}

/** The region's reported hazards and upcoming events, and the rider's streak. */
export function Dashboard() {
  const { regionCode } = useUser();
  const hazards = useApiQuery(contract.hazards.count, { query: { regionCode } });
  const events = useApiQuery(contract.events.upcoming, { query: { regionCode, limit: 1 } });
  const streak = useApiQuery(contract.streaks.mine);
  return (
    <Row gap={8} style={styles.tiles}>
      <Tile name="hazards" icon={TriangleAlert} kind="danger" query={hazards} field="count" screen="Map" />
      <Tile name="events" icon={CalendarDays} kind="accent" query={events} field="total" screen="Events" />
      <Tile name="streak" icon={Flame} kind="warning" query={streak} field="current" screen="Leaderboard" />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, padding: 10, borderRadius: radii.tile, backgroundColor: tones.light.tile },
  figure: { justifyContent: 'space-between' },
});
