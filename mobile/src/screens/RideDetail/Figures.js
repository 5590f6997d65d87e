import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Metric, Row } from '../../components/index.js';
import { useRideWords } from '../../components/rides/useRideWords.js';
import { useFormat } from '../../hooks/useFormat.js';
import { colors, radii } from '../../theme/index.js';

export function Figures({ ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [distance, movingTime, average] = useRideWords(ride).figures;
  const totalSec = (Date.parse(ride.endedAt) - Date.parse(ride.startedAt)) / 1000;
  const tiles = [
    movingTime,
    { label: t('rides.totalTime'), value: format.stopwatch(totalSec) },
    average,
    { label: t('rides.topSpeed'), value: format.number(ride.maxKmh, 1) },
  ];
  return (
    <>
      <Metric size="hero" {...distance} />
      <Row gap={8} wrap style={styles.grid}>
        {tiles.map((figure) => (
          <Metric key={figure.label} size="figure" style={styles.tile} {...figure} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.charcoal,
  },
});
