import { StyleSheet } from 'react-native';
import { IconDisc } from './IconDisc.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** Says why there is nothing to show. Its children are the buttons for what to do next. */
export const EmptyState = ({ icon, kind, title, hint, children }) => (
  <Stack style={styles.empty}>
    <IconDisc icon={icon} kind={kind} size={80} />
    <Stack gap={4}>
      <Text variant="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text color="muted" center style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 24,
    paddingHorizontal: 8,
  },
  hint: { alignSelf: 'center', maxWidth: 320 },
});
