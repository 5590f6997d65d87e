import { useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { alertTitle } from '../../runtime/sos/createAlerts.js';
import { colors } from '../../theme/index.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

const MAX_ALERTS_SHOWN = 3;

const Strip = ({ label, onPress, style }) => (
  <Touchable label={label} onPress={onPress} style={[style, { backgroundColor: colors.sos }]}>
    <Siren color={colors.white} size={18} />
    <Text variant="smallStrong" color={colors.white} numberOfLines={2} style={{ flex: 1 }}>
      {label}
    </Text>
    <ChevronRight color={colors.white} size={18} />
  </Touchable>
);

/** The way back, from any screen, to the rider's own open SOS and to those they were alerted to. */
export function SosStrip({ navigation, style }) {
  const { t } = useTranslation();
  const route = useRoute();
  const isOpen = useSelector((state) => state.sos.open !== null);
  const alerts = useSelector((state) => state.sos.alerts);
  if (route.name === 'SosGuide') return null;
  return (
    <>
      {isOpen && (
        <Strip label={t('sos.stillOpen')} style={style} onPress={() => navigation.navigate('SosGuide')} />
      )}
      {alerts
        ?.filter(({ id, resolvedAt }) => !resolvedAt && id !== route.params?.id)
        .slice(0, MAX_ALERTS_SHOWN)
        .map((alert) => (
          <Strip
            key={alert.id}
            label={alertTitle(alert)}
            style={style}
            onPress={() => navigation.navigate('SosAlert', { id: alert.id })}
          />
        ))}
    </>
  );
}
