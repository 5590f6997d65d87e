import { StyleSheet } from 'react-native';
import { Badge } from '../../components/badges/Badge.js';
import { badgeName, badgeStatus, badgeTask } from '../../components/badges/badgeText.js';
import { shareOf } from '../../components/badges/nearestBadges.js';
import { Card, ProgressBar, Row, Stack, Text } from '../../components/index.js';

function BadgeTile({ badge, onPress }) {
  const [name, status] = [badgeName(badge), badgeStatus(badge)];
  return (
    <Card label={`${name}, ${badgeTask(badge)} ${status}`} onPress={onPress} style={styles.tile}>
      <Stack gap={4} style={styles.top}>
        <Badge badge={badge} size={80} />
        <Text variant="smallStrong" center>
          {name}
        </Text>
        <Text variant="caption" color="muted" center>
          {badgeTask(badge)}
        </Text>
      </Stack>
      <ProgressBar label={name} share={shareOf(badge)} height={6} />
      <Text variant="caption" color="muted" center>
        {status}
      </Text>
    </Card>
  );
}

/** A titled grid of badges not yet earned, each with its task and progress. */
export const LockedBadges = ({ title, badges, onOpen }) =>
  badges.length > 0 && (
    <Stack gap={8} style={styles.section}>
      <Text variant="overline" color="muted" role="heading">
        {title}
      </Text>
      <Row gap={8} wrap style={styles.grid}>
        {badges.map((badge) => (
          <BadgeTile key={badge.code} badge={badge} onPress={() => onOpen(badge)} />
        ))}
      </Row>
    </Stack>
  );

const styles = StyleSheet.create({
  section: { marginTop: 4 },
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '40%', maxWidth: '49%', padding: 12 },
  top: { flexGrow: 1, alignItems: 'center' },
});
