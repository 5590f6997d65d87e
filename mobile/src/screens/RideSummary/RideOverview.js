import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Metric, Row } from '../../components/index.js';
import { MapView } from '../../components/map/MapView.js';
import { trailLines } from '../../components/recording/trailLines.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useFormat } from '../../hooks/useFormat.js';
import { colors, gutter, radii } from '../../theme/index.js';

export function RideOverview({ ride }) {
  const { t } = useTranslation();
  const { recorder } = useRider();
  const format = useFormat();
  const lines = useMemo(() => trailLines(recorder.trail()), [recorder]);
  const fit = useMemo(() => lines.flatMap(({ points }) => points), [lines]);
  const figures = {
    distance: format.km(ride.distanceM, 2),
    movingTime: format.stopwatch(ride.movingSec),
    average: format.number(ride.avgKmh, 1),
    top: format.number(ride.maxKmh, 1),
  };
  return (
    <View style={styles.card}>
      {lines.length > 0 && <MapView dark label={t('record.map')} style={styles.map} {...{ lines, fit }} />}
      <Row wrap style={styles.figures}>
        {Object.entries(figures).map(([name, value]) => (
          <Metric key={name} label={t(`record.${name}`)} value={value} style={styles.figure} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.charcoal },
  map: { height: 200 },
  figures: { alignItems: 'flex-end', padding: gutter },
  figure: { minWidth: '47%' },
});
