import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { radii } from '../theme/index.js';
import { useTone } from '../theme/Tone.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';

const ICONS = { accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** A message in the flow of a screen, with any buttons as children. Without a `message` it is not shown. */
export function Notice({ kind = 'accent', icon, title, message, children }) {
  const tone = useTone();
  const Icon = icon ?? ICONS[kind];
  if (!message) return null;
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: tone[`${kind}Tint`] }]}>
      <Icon color={tone[kind]} size={20} />
      <Stack gap={8} grow style={styles.body}>
        <Stack gap={2} role={kind === 'danger' ? 'alert' : undefined} aria-live="polite" style={styles.words}>
          {title ? (
            <Text variant="smallStrong" color={kind}>
              {title}
            </Text>
          ) : null}
          <Text variant="small">{message}</Text>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: 12, borderRadius: radii.tile },
  body: { alignItems: 'flex-start' },
  words: { alignSelf: 'stretch' },
});
