import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar.js';
import { NewBadgeCard } from '../components/badges/NewBadgeCard.js';
import { Button, IconButton, Screen, Touchable } from '../components/index.js';
import { StoryStrip } from '../components/stories/StoryStrip.js';
import { useRider } from '../data/hooks/useRider.js';
import { useUser } from '../data/hooks/useUser.js';
import { NextBadges } from './Social/NextBadges.js';
import { StreakCard } from './Social/StreakCard.js';
import { Suggestions } from './Social/Suggestions.js';

export function SocialScreen({ navigation }) {
  const { t } = useTranslation();
  const { queries } = useRider();
  const { id, displayName } = useUser();
  const findRiders = () => navigation.navigate('FindRiders');
  return (
    <Screen
      title={t('tabs.social')}
      onRefresh={() => queries.refresh(['stories', 'follows', 'streaks', 'achievements'])}
      actions={
        <>
          <IconButton icon={Search} label={t('social.find')} onPress={findRiders} />
          <Touchable label={t('social.myProfile')} onPress={() => navigation.navigate('Profile', { id })}>
            <Avatar id={id} name={displayName} size={48} />
          </Touchable>
        </>
      }
    >
      <StoryStrip />
      <NewBadgeCard />
      <StreakCard />
      <NextBadges />
      <Suggestions limit={5}>
        <Button small variant="secondary" icon={Search} label={t('social.find')} onPress={findRiders} />
      </Suggestions>
    </Screen>
  );
}
