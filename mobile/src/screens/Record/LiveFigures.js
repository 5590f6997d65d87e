import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Metric, Row, Stack } from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';

export function LiveFigures() {
  const { t } = useTranslation();
  const format = useFormat();
  const { distanceM, elapsedSec, speedKmh, avgKmh } = useSelector((state) => state.recording);
  const speed = speedKmh === null ? '–' : format.number(speedKmh, 1);
  return (
    <Stack gap={4}>
      <Metric size="hero" label={t('record.distance')} value={format.km(distanceM, 2)} />
      <Row wrap style={styles.row}>
        <Metric label={t('record.time')} value={format.stopwatch(elapsedSec)} style={styles.figure} />
        <Metric label={t('record.speed')} value={speed} style={styles.figure} />
        <Metric label={t('record.average')} value={format.number(avgKmh, 1)} style={styles.figure} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' }, figure: { flexGrow: 1 } });
