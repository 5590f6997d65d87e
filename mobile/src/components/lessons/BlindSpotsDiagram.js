import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Rect, Text as Label } from 'react-native-svg';
import { colors, tones } from '../../theme/index.js';
import { Text } from '../index.js';

const tone = tones.light;
const BLIND_AREAS = [
  'M152 84 138 30h84l-14 54z',
  'M148 92 30 108v196l118-76z',
  'M212 132l60 44v72l-60-30z',
  'M152 244h56l22 66H130z',
];
const LABELS = { front: [180, 60], left: [88, 136], right: [242, 204], behind: [180, 296] };

/** A truck from above, heading up the page, with its driver on the right. */
export function BlindSpotsDiagram() {
  const { t } = useTranslation();
  return (
    <>
      <Svg width="100%" height={300} viewBox="14 20 292 300">
        {BLIND_AREAS.map((outline) => (
          <Path
            key={outline}
            d={outline}
            fill={tone.dangerTint}
            stroke={tone.danger}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        ))}
        <Rect x={153} y={88} width={54} height={36} rx={8} fill={tone.muted} />
        <Rect x={159} y={93} width={42} height={7} rx={3} fill={tone.border} />
        <Rect x={151} y={127} width={58} height={113} rx={4} fill={colors.charcoal} />
        <Circle cx={194} cy={111} r={7} fill={colors.warning} />
        <Path d="M201 111h25" stroke={tone.text} strokeWidth={1.5} />
        <G stroke={colors.accent} strokeLinecap="round" fill="none">
          <Path d="M104 160v54M93 172h22" strokeWidth={4} />
          <Path d="M94 173l2 14h16l2-14" strokeWidth={5} strokeLinejoin="round" />
          <Circle cx={104} cy={185} r={7} fill={colors.white} strokeWidth={3} />
        </G>
        <G fontFamily="sans-serif" fontSize={13} fontWeight="700" textAnchor="middle">
          {Object.entries(LABELS).map(([side, [x, y]]) => (
            <Label key={side} x={x} y={y} fill={tone.danger}>
              {t(`learn.diagram.${side}`)}
            </Label>
          ))}
          <Label x={230} y={115} textAnchor="start" fill={tone.text}>
            {t('learn.diagram.driver')}
          </Label>
          <Label x={66} y={192} fill={colors.accent}>
            {t('learn.diagram.you')}
          </Label>
        </G>
      </Svg>
      <Text variant="small" color="muted" center>
        {t('learn.diagram.blindAreas')}
      </Text>
    </>
  );
}
