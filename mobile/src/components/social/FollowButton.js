import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFollowChange } from '../../data/hooks/useFollows.js';
import { useUser } from '../../data/hooks/useUser.js';
import { follow, unfollow } from '../../data/writes/follows.js';
import { Button } from '../Button.js';
import { nameOf } from './RiderRow.js';

export function FollowButton({ person, small = true, onChange }) {
  const { t } = useTranslation();
  const change = useFollowChange();
  if (useUser().id === person.id) return null;
  const invitation = person.followsYou && !small ? t('social.followBack') : t('social.follow');
  const label = person.isFollowing ? t('social.followed') : invitation;

  async function toggle() {
    onChange?.({ ...person, isFollowing: !person.isFollowing });
    await change(person.isFollowing ? unfollow : follow, person);
  }

  return (
    <Button
      icon={person.isFollowing && !small && Check}
      small={small}
      variant={person.isFollowing ? 'secondary' : 'primary'}
      label={label}
      aria-label={`${label}: ${nameOf(person)}`}
      busy={false}
      onPress={toggle}
      style={styles.button}
    />
  );
}

// Wide enough for either label, so that a press does not make the name beside it wrap anew.
const styles = StyleSheet.create({ button: { minWidth: 92, paddingHorizontal: 12 } });
