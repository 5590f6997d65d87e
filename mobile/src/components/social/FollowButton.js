import { useTranslation } from 'react-i18next';
import { useFollowChange } from '../../data/hooks/useFollows.js';
import { useUser } from '../../data/hooks/useUser.js';
import { follow, unfollow } from '../../data/writes/follows.js';
import { Button } from '../Button.js';
import { nameOf } from './RiderRow.js';

export function FollowButton({ person, small = true }) {
  const { t } = useTranslation();
  const change = useFollowChange();
  if (useUser().id === person.id) return null;
  const invitation = person.followsYou && !small ? t('social.followBack') : t('social.follow');
  const label = person.isFollowing ? t('social.followed') : invitation;
  return (
    <Button
      small={small}
      variant={person.isFollowing ? 'secondary' : 'primary'}
      label={label}
      aria-label={`${label}: ${nameOf(person)}`}
      busy={false}
      onPress={() => change(person.isFollowing ? unfollow : follow, person)}
    />
  );
}
