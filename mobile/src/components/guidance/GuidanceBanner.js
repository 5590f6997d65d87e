import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { describeCue } from '../../i18n/describeCue.js';
import { colors, radii } from '../../theme/index.js';
import { Notice, Row, Stack, Text } from '../index.js';

const ICONS = {
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  sharp_left: ArrowDownLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  sharp_right: ArrowDownRight,
  u_turn: RotateCw,
  approaching: Route,
  following: ArrowUp,
  offRoute: RouteOff,
  finished: Flag,
};

const toTens = (metres) => Math.round(metres / 10) * 10;

function Alert({ cue }) {
  const format = useFormat();
  const { title, detail } = describeCue(cue);
  const look = cue.kind === 'hazard' ? { kind: 'warning' } : { icon: Flag };
  const message = toTens(cue.inM) > 0 ? `${format.distance(toTens(cue.inM))} · ${detail}` : detail;
  return <Notice title={title} message={message} {...look} />;
}

/** The next turn of a guided ride, and any hazard or checkpoint that is near. */
export function GuidanceBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const outlook = useSelector((state) => state.guidance);
  if (!outlook) return null;

  const { status, turn, alert, remainingM, awayM } = outlook;
  const distanceM = turn?.inM ?? awayM;
  const { title, detail } = describeCue(turn ?? { kind: status });
  const Icon = ICONS[turn?.direction ?? status];
  const [backgroundColor, ink] =
    status === 'offRoute' ? [colors.warning, colors.black] : [colors.accent, colors.white];
  return (
    <Stack gap={8}>
      <Row style={[styles.banner, { backgroundColor }]}>
        <Stack gap={0} style={styles.sign}>
          <Icon color={ink} size={40} strokeWidth={2.5} />
          {distanceM !== null && (
            <Text variant="strong" color={ink}>
              {format.distance(toTens(distanceM))}
            </Text>
          )}
        </Stack>
        <Stack gap={2} grow>
          <Text variant="figure" color={ink} aria-live="polite">
            {title}
          </Text>
          {detail ? (
            <Text color={ink} numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          {status === 'following' && (
            <Text variant="caption" color={ink}>
              {t('guidance.remaining', { distance: format.distance(toTens(remainingM)) })}
            </Text>
          )}
        </Stack>
      </Row>
      {alert && <Alert cue={alert} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 96, padding: 12, borderRadius: radii.card },
  sign: { alignItems: 'center', minWidth: 64 },
});
