import Bike from 'lucide-react-native/icons/bike';
import { StyleSheet, View } from 'react-native';
import { avatarColors } from '../theme/avatarColors.js';
import { colors, radii } from '../theme/index.js';
import { Lettering } from './Lettering.js';

function initialsOf(name) {
  const letters = name.split(' ').flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}

/** A rider's initials, on a colour that stays theirs when they change name. */
export function Avatar({ id, name, size = 44 }) {
  const initials = initialsOf(name ?? '');
  const backgroundColor = avatarColors[parseInt(id.slice(-2), 16) % avatarColors.length];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Lettering text={initials} size={size * 0.38} color={colors.white} />
      ) : (
        <Bike color={colors.white} size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
