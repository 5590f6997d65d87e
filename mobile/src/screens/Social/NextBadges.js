import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badges/Badge.js';
import { badgeName, badgeTask } from '../../components/badges/badgeText.js';
import { nearestBadges, shareOf } from '../../components/badges/nearestBadges.js';
import { Card, ListRow, ProgressBar, Row, Stack, Text } from '../../components/index.js';
import { useAchievements } from '../../data/hooks/useAchievements.js';

/** The count of badges earned, and the one nearest to being earned. */
export function NextBadges() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { badges } = useAchievements();
  const [next] = nearestBadges(badges);
  const tally = { earned: badges.filter((badge) => badge.earnedAt).length, total: badges.length };

  return (
    <Card>
      <ListRow
        icon={Award}
        title={t('achievements.title')}
        hint={badges.length > 0 && t('achievements.tally', tally)}
        onPress={() => navigation.navigate('Achievements')}
      />
      {next && (
        <Row>
          <Badge badge={next} size={64} />
          <Stack gap={4} grow>
            <Text variant="smallStrong">{t('achievements.upNext', { name: badgeName(next) })}</Text>
            <Text variant="small" color="muted">
              {badgeTask(next)}
            </Text>
            <ProgressBar label={badgeName(next)} share={shareOf(next)} height={6} />
          </Stack>
        </Row>
      )}
    </Card>
  );
}
