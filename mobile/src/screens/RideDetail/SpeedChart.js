import { speedProfile } from '@cyclist-safety/shared/calc/splits';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card, Row, Stack, Text } from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTone } from '../../theme/Tone.js';

const [WIDTH, HEIGHT] = [300, 136];
// Half a label's height, so that the top and bottom rules meet the middle of their labels.
const MARGIN = 8;
const MOST_SAMPLES = 80;
const SHORTEST_SAMPLE_M = 50;
const AXIS_STEP_KMH = 10;
const TICKS = [0, 0.5, 1];

const Axis = ({ labels, style }) => (
  <View style={[styles.axis, style]}>
    {labels.map((label, index) => (
      <Text key={index} variant="caption" color="muted">
        {label}
      </Text>
    ))}
  </View>
);

/** Speed while moving against distance, with the average as a dashed rule. */
export function SpeedChart({ progress, avgKmh }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = useTone();
  const totalM = progress.at(-1).atM;
  const speeds = useMemo(
    () => speedProfile(progress, Math.min(MOST_SAMPLES, Math.floor(totalM / SHORTEST_SAMPLE_M))),
    [progress, totalM],
  );
  if (speeds.length < 2) return null;

  const [slowest, fastest] = [Math.min(...speeds), Math.max(...speeds)];
  const topKmh = (Math.floor(Math.max(fastest, avgKmh) / AXIS_STEP_KMH) + 1) * AXIS_STEP_KMH;
  const yOf = (kmh) => (MARGIN + (HEIGHT - 2 * MARGIN) * (1 - kmh / topKmh)).toFixed(1);
  const rule = (kmh) => `M0 ${yOf(kmh)}H${WIDTH}`;
  const line = `M${speeds.map((kmh, index) => `${((WIDTH * index) / (speeds.length - 1)).toFixed(1)} ${yOf(kmh)}`).join('L')}`;
  const description = t('rides.speedRange', {
    slowest: format.number(slowest),
    fastest: format.number(fastest),
  });

  return (
    <Card title={t('rides.speed')}>
      <Row gap={8} accessible role="img" aria-label={description} style={styles.chart}>
        <Axis labels={TICKS.map((share) => format.number(topKmh * (1 - share)))} style={styles.upright} />
        <Stack gap={0} grow>
          <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
            <Path d={`${line}V${yOf(0)}H0Z`} fill={tone.accentTint} />
            <Path d={TICKS.map((share) => rule(topKmh * share)).join('')} stroke={tone.border} />
            <Path d={rule(avgKmh)} stroke={tone.muted} strokeDasharray="4 4" />
            <Path d={line} fill="none" stroke={tone.accent} strokeWidth={2} strokeLinejoin="round" />
          </Svg>
          <Axis
            labels={TICKS.map((share) => (share ? format.distance(totalM * share) : 0))}
            style={styles.level}
          />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  axis: { justifyContent: 'space-between' },
  upright: { alignItems: 'flex-end', height: HEIGHT },
  level: { flexDirection: 'row' },
});
