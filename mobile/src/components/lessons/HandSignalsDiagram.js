import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/index.js';
import { Row, Stack, Text } from '../index.js';

const [LEFT_ON_BAR, RIGHT_ON_BAR] = ['M42 48 33 62l2 12', 'M58 48l9 14-2 12'];
const SIGNALS = {
  turnLeft: { signalling: 'M42 48H6', steering: RIGHT_ON_BAR },
  stop: { signalling: 'M58 48l13-16V7', steering: LEFT_ON_BAR },
  turnRight: { signalling: 'M58 48h36', steering: LEFT_ON_BAR },
};

const CyclistFromBehind = ({ signalling, steering }) => (
  <Svg width="100%" height={130} viewBox="0 0 100 140">
    <G fill="none" stroke={colors.charcoal} strokeWidth={7} strokeLinecap="round" strokeLinejoin="round">
      <Path d="M32 75h36M50 92v43" strokeWidth={4} />
      <Path d={`M45 80l-6 17 1 22M55 80l7 12-2 16${steering}`} />
      <Path d={signalling} stroke={colors.accent} />
    </G>
    <Rect x={39} y={43} width={22} height={41} rx={9} fill={colors.charcoal} />
    <Circle cx={50} cy={31} r={9} fill={colors.charcoal} />
    <Path d="M39 30a11 11 0 0 1 22 0z" fill={colors.warning} />
    <Circle cx={50} cy={92} r={4} fill={colors.sos} />
  </Svg>
);

export function HandSignalsDiagram() {
  const { t } = useTranslation();
  return (
    <>
      <Row gap={4} style={styles.row}>
        {Object.entries(SIGNALS).map(([name, arms]) => (
          <Stack key={name} gap={4} grow>
            <CyclistFromBehind {...arms} />
            <Text variant="smallStrong" center>
              {t(`learn.diagram.${name}`)}
            </Text>
          </Stack>
        ))}
      </Row>
      <Text variant="small" color="muted" center>
        {t('learn.diagram.fromBehind')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
