import { regionOf } from '@cyclist-safety/shared/constants/regions';
import { useNavigation } from '@react-navigation/native';
import { i18n } from '../../i18n/index.js';
import { Avatar } from '../Avatar.js';
import { ListRow } from '../ListRow.js';

export const nameOf = (person) => person.displayName ?? i18n.t('social.unnamed');

const describe = (person) =>
  person.followsYou ? i18n.t('social.followsYou') : regionOf(person.regionCode)?.name;

/** Another rider in a list. It opens their profile. */
export function RiderRow({ person, hint = describe(person), ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar id={person.id} name={person.displayName} />}
      title={nameOf(person)}
      hint={hint}
      onPress={() => navigation.push('Profile', { id: person.id })}
      {...props}
    />
  );
}
