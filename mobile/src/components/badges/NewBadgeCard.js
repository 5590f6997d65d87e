import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNewBadges } from '../../data/hooks/useAchievements.js';
import { Card, ListRow } from '../index.js';
import { Badge } from './Badge.js';
import { badgeName } from './badgeText.js';

/** Tells of unlocks in the flow of a screen, where a dialog would stand between the rider and SOS. */
export function NewBadgeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badges = useNewBadges();
  if (badges.length === 0) return null;
  return (
    <Card>
      <ListRow
        leading={<Badge badge={badges[0]} size={56} />}
        title={t('achievements.new', { count: badges.length })}
        hint={badges.map(badgeName).join(', ')}
        onPress={() => navigation.navigate('Achievements')}
      />
    </Card>
  );
}
