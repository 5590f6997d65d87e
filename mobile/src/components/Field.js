import { createContext, useContext, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fonts, radii } from '../theme/index.js';
import { useTone } from '../theme/Tone.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';

/** A sheet swaps in its own input, which lifts it above the keyboard. */
export const InputContext = createContext(TextInput);

/**
 * A labelled text input with its error beneath. With an `icon`, as for search, the label is its placeholder.
 * `action` is a control at the end of the box.
 */
export function Field({
  label,
  hint,
  error,
  icon: Icon,
  action,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const tone = useTone();
  const Input = useContext(InputContext);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? tone.danger : isFocused ? tone.accent : tone.border;
  const setFocus = (value, listener) => (event) => {
    setIsFocused(value);
    listener?.(event);
  };

  return (
    <Stack gap={6} style={style}>
      {!Icon && (
        <Text variant="smallStrong" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <Row gap={10} style={[styles.box, Icon && styles.search, { backgroundColor: tone.card, borderColor }]}>
        {Icon && <Icon color={tone.muted} size={20} />}
        <Input
          aria-label={label}
          placeholder={Icon && label}
          placeholderTextColor={tone.muted}
          keyboardAppearance={tone.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={setFocus(true, onFocus)}
          onBlur={setFocus(false, onBlur)}
          style={[styles.input, props.multiline && styles.multiline, { color: tone.text }, inputStyle]}
          {...props}
        />
        {action}
      </Row>
      {error || hint ? (
        <Text
          variant="small"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, borderWidth: 1.5, borderRadius: radii.field },
  search: { borderRadius: radii.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontSize: fonts.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
