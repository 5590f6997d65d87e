import { ScrollView, StyleSheet } from 'react-native';
import { colors, gutter, radii } from '../theme/index.js';
import { useTone } from '../theme/Tone.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

function Chip({ label, icon: Icon, selected, style, ...props }) {
  const tone = useTone();
  const ink = selected ? colors.white : tone.accent;
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={Boolean(selected)}
      style={[styles.chip, { backgroundColor: selected ? colors.accent : tone.accentTint }, style]}
      {...props}
    >
      {Icon && <Icon color={ink} size={16} />}
      <Text variant="smallStrong" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice among `options`, each `{value, label, icon?}`. */
export const ChipChoice = ({ label, options, value, onChange }) => (
  <Row gap={8} wrap role="radiogroup" aria-label={label}>
    {options.map(({ value: own, ...option }) => (
      <Chip
        key={String(own)}
        role="radio"
        selected={own === value}
        onPress={() => onChange(own)}
        {...option}
      />
    ))}
  </Row>
);

/** A `ChipChoice` on one line, which scrolls from edge to edge. */
export const ChipStrip = ({ style, ...choice }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={[styles.strip, style]}
    contentContainerStyle={styles.stripContent}
  >
    <ChipChoice {...choice} />
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { paddingHorizontal: gutter },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: 16,
    borderRadius: radii.pill,
  },
});
