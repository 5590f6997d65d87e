import { Pressable, StyleSheet } from 'react-native';
import { describeError } from '../i18n/describeError.js';
import { toast } from '../lib/feedback.js';
import { reportFault } from '../lib/reportFault.js';
import { layout } from '../theme/index.js';

/** The base of everything that is pressed. If `onPress` fails, the rider is told. */
export function Touchable({ label, role = 'button', disabled, onPress, style, ...props }) {
  async function press() {
    try {
      await onPress?.();
    } catch (error) {
      if (!error.code) reportFault(error);
      toast(describeError(error));
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, minWidth: layout.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
