import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Metric, Row } from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { radii } from '../../theme/index.js';
import { Tone } from '../../theme/Tone.js';

export function ProfileFigures({ totals, streak }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Tone dark>
      <Card style={styles.card}>
        <Metric label={t('social.totalKm')} value={format.km(totals.distanceM)} />
        <Row wrap style={styles.figures}>
          <Metric size="figure" label={t('social.rideCount')} value={format.number(totals.rideCount)} />
          <Metric
            size="figure"
            label={t('social.movingHours')}
            value={format.number(totals.movingSec / 3600, 1)}
          />
          <Metric size="figure" label={t('streak.current')} value={format.number(streak.current)} />
          <Metric size="figure" label={t('streak.best')} value={format.number(streak.best)} />
        </Row>
      </Card>
    </Tone>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 20, borderRadius: radii.sheet },
  figures: { justifyContent: 'space-between' },
});
