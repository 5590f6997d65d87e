import { splitsEvery } from '@cyclist-safety/shared/calc/splits';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Row, Text } from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { radii, tones } from '../../theme/index.js';

const SPLIT_M = 1000;
const [FIRST_ROWS, MORE_ROWS] = [10, 100];

const Columns = ({ values: [km, time, speed], share, variant = 'smallStrong', color, ...props }) => (
  <Row gap={8} {...props}>
    <Text {...{ variant, color }} style={styles.narrow}>
      {km}
    </Text>
    <Text {...{ variant, color }} style={styles.wide}>
      {time}
    </Text>
    <View style={styles.lane}>
      {share > 0 && <View style={[styles.bar, { width: `${share * 100}%` }]} />}
    </View>
    <Text {...{ variant, color }} style={[styles.wide, styles.last]}>
      {speed}
    </Text>
  </Row>
);

export function Splits({ progress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  const splits = useMemo(() => splitsEvery(progress, SPLIT_M), [progress]);
  if (splits.length === 0) return null;
  const fastestKmh = splits.reduce((most, { kmh }) => Math.max(most, kmh), 0);

  return (
    <Card title={t('rides.splits')}>
      <Columns
        aria-hidden
        variant="caption"
        color="muted"
        values={[t('rides.km'), t('rides.time'), t('rides.kmh')]}
      />
      {splits.slice(0, rowCount).map(({ toM, movingSec, kmh }) => {
        const [km, time, speed] = [
          format.km(toM, toM % SPLIT_M ? 1 : 0),
          format.stopwatch(Math.round(movingSec)),
          format.number(kmh, 1),
        ];
        return (
          <Columns
            key={toM}
            accessible
            role="group"
            aria-label={t('rides.split', { km, time, speed })}
            values={[km, time, speed]}
            share={kmh / fastestKmh}
          />
        );
      })}
      {splits.length > rowCount && (
        <Button
          small
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + MORE_ROWS)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  narrow: { flex: 3, fontVariant: ['tabular-nums'] },
  wide: { flex: 4, fontVariant: ['tabular-nums'] },
  last: { textAlign: 'right' },
  lane: { flex: 6 },
  bar: { height: 10, borderRadius: radii.pill, backgroundColor: tones.dark.accent },
});
