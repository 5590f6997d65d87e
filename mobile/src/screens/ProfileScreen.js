import { contract } from '@cyclist-safety/shared/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { BadgeShelf } from '../components/badges/BadgeShelf.js';
import { Button, IconButton, Notice, QueryState, Screen } from '../components/index.js';
import { hasData } from '../components/QueryState.js';
import { FollowButton } from '../components/social/FollowButton.js';
import { nameOf } from '../components/social/RiderRow.js';
import { toBadges } from '../data/hooks/useAchievements.js';
import { useApiQuery } from '../data/hooks/useApi.js';
import { usePendingFollows } from '../data/hooks/useFollows.js';
import { useUser } from '../data/hooks/useUser.js';
import { afterPending } from '../data/pendingFollows.js';
import { ProfileFigures } from './Profile/ProfileFigures.js';
import { ProfileHeader } from './Profile/ProfileHeader.js';
import { ProfileMenu } from './Profile/ProfileMenu.js';

function profileAfterPending(profile, pending) {
  const person = afterPending(profile, pending);
  const gained = Number(person.isFollowing) - Number(profile.isFollowing);
  return { ...person, followerCount: profile.followerCount + gained };
}

export function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { id: ownId, displayName, regionCode } = useUser();
  const isOwn = ownId === id;
  // Rides and badges change a profile too, so it is read afresh on each visit.
  const query = useApiQuery(contract.follows.profile, { params: { id } }, { staleTime: 0 });
  const pending = usePendingFollows();
  const person = hasData(query) && {
    ...profileAfterPending(query.data, pending),
    ...(isOwn && { displayName, regionCode }),
  };

  return (
    <Screen
      title={isOwn ? t('social.myProfile') : t('social.profile')}
      actions={
        isOwn ? (
          <IconButton
            icon={Pencil}
            label={t('social.changeName')}
            onPress={() => navigation.navigate('Name')}
          />
        ) : (
          person && <ProfileMenu person={person} onBlocked={navigation.goBack} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() => (
          <>
            <ProfileHeader person={person} />
            {person.isBlocked ? (
              <Notice message={t('social.block.done', { name: nameOf(person) })} />
            ) : (
              <FollowButton person={person} small={false} />
            )}
            <ProfileFigures totals={person.totals} streak={person.streak} />
            <BadgeShelf title={t('achievements.title')} badges={toBadges(person.achievements)}>
              {isOwn && (
                <Button
                  small
                  variant="secondary"
                  label={t('achievements.seeAll')}
                  onPress={() => navigation.navigate('Achievements')}
                />
              )}
            </BadgeShelf>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
