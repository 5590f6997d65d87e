import { useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsConnected } from '../../store/connection.js';
import { radii } from '../../theme/index.js';
import { useTone } from '../../theme/Tone.js';
import { SosStrip } from '../sos/SosStrip.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

function useNeededAction() {
  const { t } = useTranslation();
  const isExpired = useSelector((state) => state.session.isExpired);
  const count = useSelector((state) => state.outbox.filter((entry) => entry.status === 'refused').length);
  if (isExpired) return { message: t('status.expired'), screen: 'SignInAgain' };
  return count > 0 ? { message: t('status.refused', { count }), screen: 'Unsent' } : null;
}

/** Tells on every screen when an SOS is open, its data may be old, a change was refused or the sign-in has expired. */
export function StatusStrip({ navigation, style }) {
  const { t } = useTranslation();
  const tone = useTone();
  const route = useRoute();
  const needed = useNeededAction();
  const isOnline = useSelector((state) => state.connection.isOnline);
  const isConnected = useSelector(selectIsConnected);

  return (
    <View aria-live="polite" style={style}>
      <SosStrip navigation={navigation} style={styles.strip} />
      {needed && needed.screen !== route.name && (
        <Touchable
          label={needed.message}
          onPress={() => navigation.navigate(needed.screen)}
          style={[styles.strip, { backgroundColor: tone.dangerTint }]}
        >
          <Text variant="smallStrong" color="danger" style={styles.message}>
            {needed.message}
          </Text>
          <ChevronRight color={tone.danger} size={18} />
        </Touchable>
      )}
      {/* The SOS guide tells its own delivery, and its position is not saved data. */}
      {!isConnected && route.name !== 'SosGuide' && (
        <View style={[styles.strip, { backgroundColor: tone.warningTint }]}>
          <CloudOff color={tone.warning} size={16} />
          <Text variant="caption" color="warning" style={styles.message}>
            {isOnline ? t('status.unreachable') : t('status.offline')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.tile,
  },
  message: { flex: 1 },
});
