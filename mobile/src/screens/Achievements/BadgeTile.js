import { StyleSheet } from 'react-native';
import { Badge } from '../../components/badges/Badge.js';
import { badgeName, badgeStatus, badgeTask } from '../../components/badges/badgeText.js';
import { Card, ProgressBar, Stack, Text } from '../../components/index.js';
import { colors } from '../../theme/index.js';

export function BadgeTile({ badge, onPress }) {
  const [name, status] = [badgeName(badge), badgeStatus(badge)];
  return (
    <Card label={`${name}, ${badgeTask(badge)} ${status}`} onPress={onPress} style={styles.tile}>
      <Stack gap={4} style={styles.top}>
        <Badge badge={badge} size={100} />
        <Text variant="smallStrong" center>
          {name}
        </Text>
        <Text variant="caption" color="muted" center>
          {badgeTask(badge)}
        </Text>
      </Stack>
      <ProgressBar
        label={name}
        share={badge.progress / badge.target}
        color={badge.earnedAt ? colors.success : colors.accent}
        height={6}
      />
      <Text variant="caption" color={badge.earnedAt ? 'success' : 'muted'} center>
        {status}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', maxWidth: '49%', padding: 12 },
  top: { flexGrow: 1, alignItems: 'center' },
});
