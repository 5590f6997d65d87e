import { StyleSheet, View } from 'react-native';
import { gutter, radii, shadows } from '../theme/index.js';
import { useTone } from '../theme/Tone.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** With `onPress` the whole card is a button, and needs a `label`. */
export function Card({ title, children, style, ...props }) {
  const tone = useTone();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[styles.card, { backgroundColor: tone.card, borderColor: tone.border }, style]}
      {...props}
    >
      {title ? (
        <Text variant="overline" color="muted" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: gutter,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.card,
  },
});
