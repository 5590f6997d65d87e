import Bike from 'lucide-react-native/icons/bike';
import { StyleSheet, View } from 'react-native';
import { avatarColors } from '../theme/avatarColors.js';
import { colors, radii } from '../theme/index.js';
import { Text } from './Text.js';

function initialsOf(name) {
  const letters = name.split(' ').flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}

/** A rider's initials, on a colour that stays theirs when they change name. */
export function Avatar({ id, name, size = 44 }) {
  const initials = initialsOf(name ?? '');
  const backgroundColor = avatarColors[parseInt(id.slice(-2), 16) % avatarColors.length];
  const type = { fontSize: size * 0.38, lineHeight: size * 0.5, fontWeight: '800' };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text color={colors.white} allowFontScaling={false} style={type}>
          {initials}
        </Text>
      ) : (
        <Bike color={colors.white} size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
