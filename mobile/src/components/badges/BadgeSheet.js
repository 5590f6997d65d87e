import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar, Sheet, Stack, Text } from '../index.js';
import { Badge } from './Badge.js';
import { badgeName, badgeStatus, badgeTask } from './badgeText.js';
import { shareOf } from './nearestBadges.js';

/** One badge up close. Its children are the button that leads towards it. */
export function BadgeSheet({ badge, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Sheet title={badgeName(badge)} onClose={onClose}>
      <Stack gap={8} style={styles.centre}>
        <Badge badge={badge} size={140} />
        <Text variant="overline" color="muted">
          {t(`badge.tier.${badge.tier}`)}
        </Text>
        <Text center>{badgeTask(badge)}</Text>
      </Stack>
      {!badge.earnedAt && <ProgressBar label={badgeName(badge)} share={shareOf(badge)} />}
      <Text variant="smallStrong" color={badge.earnedAt ? 'success' : 'muted'} center>
        {badgeStatus(badge)}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' } });
