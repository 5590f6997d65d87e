import { StyleSheet } from 'react-native';
import { radii } from '../theme/index.js';
import { useTone } from '../theme/Tone.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

/** A short status. `kind` is `accent`, `success`, `warning` or `danger`. */
export function Tag({ label, kind = 'accent', icon: Icon, style }) {
  const tone = useTone();
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: tone[`${kind}Tint`] }, style]}>
      {Icon && <Icon color={tone[kind]} size={14} />}
      <Text variant="caption" color={kind} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
