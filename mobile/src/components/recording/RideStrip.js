import { useRoute } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../theme/index.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { useOpenRide } from './useOpenRide.js';

/** The way back to an unfinished ride from the other tabs. The Ride tab has `StartRide` instead. */
export function RideStrip({ style }) {
  const route = useRoute();
  const { status, words, open } = useOpenRide();
  if (!words || route.name === 'Ride') return null;
  return (
    <View style={style}>
      <Touchable label={words} onPress={open} style={styles.strip}>
        <Bike color={status === 'recording' ? tones.dark.success : tones.dark.warning} size={20} />
        <Text variant="smallStrong" color={colors.white} style={styles.words}>
          {words}
        </Text>
        <ChevronRight color={colors.white} size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 8,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    backgroundColor: colors.charcoal,
  },
  words: { flex: 1, paddingVertical: 6 },
});
