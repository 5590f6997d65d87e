import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme/index.js';
import { useTone } from '../theme/Tone.js';
import { IconDisc } from './IconDisc.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `trailing` is part of the row's own button; `action` is a separate control beside it. */
export function ListRow({ title, hint, icon, kind, leading, trailing, action, ...props }) {
  const tone = useTone();
  const content = (
    <>
      {icon ? <IconDisc icon={icon} kind={kind} /> : leading}
      <Stack gap={0} grow>
        <Text style={styles.title}>{title}</Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (props.onPress && !action && <ChevronRight color={tone.muted} size={20} />)}
    </>
  );
  return (
    <Row gap={8}>
      {props.onPress ? (
        <Touchable label={hint ? `${title}, ${hint}` : title} style={styles.row} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Row>
  );
}

/** One option of a list in which one is chosen. */
export function ChoiceRow({ selected, ...props }) {
  const tone = useTone();
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      trailing={selected && <Check color={tone.accent} size={22} strokeWidth={3} />}
      {...props}
    />
  );
}

export function SwitchRow({ value, onChange, ...props }) {
  const tone = useTone();
  const track = (
    <View style={[styles.track, value ? styles.on : { backgroundColor: tone.muted }]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 4 },
  title: { fontWeight: '600' },
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.white },
});
