import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows } from '../theme/index.js';
import { useTone } from '../theme/Tone.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const looksIn = (tone) => ({
  primary: { ink: colors.white, backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  secondary: { ink: tone.text, backgroundColor: tone.card, borderColor: tone.border, borderWidth: 1 },
  solid: { ink: tone.page, backgroundColor: tone.text },
  danger: { ink: tone.danger, backgroundColor: tone.dangerTint },
  sos: { ink: colors.white, backgroundColor: colors.sos },
  plain: { ink: tone.accent },
});

/** A pill. While an async `onPress` runs it is busy and takes no second press. */
export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  small,
  grow,
  busy,
  onPress,
  style,
  ...props
}) {
  const { ink, ...look } = looksIn(useTone())[variant];
  const [isRunning, setIsRunning] = useState(false);
  const isBusy = busy ?? isRunning;

  async function press() {
    if (isBusy) return;
    const work = onPress();
    if (!work?.finally) return;
    setIsRunning(true);
    await work.finally(() => setIsRunning(false));
  }

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={press}
      style={[styles.pill, look, small && styles.small, grow && styles.grow, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        Icon && <Icon color={ink} size={small ? 18 : 20} />
      )}
      <Text variant={small ? 'smallStrong' : 'strong'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button whose `label` only screen readers give. */
export function IconButton({ icon: Icon, variant = 'secondary', size = 48, style, ...props }) {
  const { ink, ...look } = looksIn(useTone())[variant];
  return (
    <Touchable style={[styles.round, look, { width: size, height: size }, style]} {...props}>
      <Icon color={ink} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 56,
    paddingVertical: 8,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
  },
  small: { minHeight: 44, paddingHorizontal: 16, boxShadow: 'none' },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
