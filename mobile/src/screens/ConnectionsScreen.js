import { contract } from '@cyclist-safety/shared/contract';
import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button, ChipChoice, EmptyState, IconButton, PagedList, Screen } from '../components/index.js';
import { hasData } from '../components/QueryState.js';
import { FollowButton } from '../components/social/FollowButton.js';
import { nameOf, RiderRow } from '../components/social/RiderRow.js';
import { useSteadyRows } from '../components/social/useSteadyRows.js';
import { useApiList, useApiQuery } from '../data/hooks/useApi.js';
import { useFollowChange, useRiders } from '../data/hooks/useFollows.js';
import { useUser } from '../data/hooks/useUser.js';
import { follow } from '../data/writes/follows.js';
import { useCutTies } from './Profile/useCutTies.js';

const OWN_LIST_FLAGS = { followers: 'followsYou', following: 'isFollowing' };

function OwnFollower({ person }) {
  const { t } = useTranslation();
  const { removeFollower } = useCutTies();
  const change = useFollowChange();
  const actions = (
    <>
      {!person.isFollowing && (
        <IconButton
          icon={UserPlus}
          variant="primary"
          label={`${t('social.followBack')}: ${nameOf(person)}`}
          onPress={() => change(follow, person)}
        />
      )}
      <IconButton
        icon={UserMinus}
        label={`${t('social.removeFollower.action')}: ${nameOf(person)}`}
        onPress={() => removeFollower(person)}
      />
    </>
  );
  return <RiderRow person={person} hint={person.isFollowing && t('social.mutual')} action={actions} />;
}

function Connections({ id, shown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useUser().id === id;
  const list = useApiList(contract.follows[shown], { params: { id } }, { staleTime: 0 });
  const people = useRiders(hasData(list) ? list.items : [], isOwn && OWN_LIST_FLAGS[shown]);
  const { rows, hold } = useSteadyRows(people);

  return (
    <PagedList
      list={list}
      items={rows}
      renderItem={(person) =>
        isOwn && shown === 'followers' ? (
          <OwnFollower person={person} />
        ) : (
          <RiderRow person={person} action={<FollowButton person={person} onChange={hold} />} />
        )
      }
      header={
        <ChipChoice
          label={t('social.whichList')}
          options={Object.keys(OWN_LIST_FLAGS).map((value) => ({ value, label: t(`social.${value}`) }))}
          value={shown}
          onChange={(chosen) => navigation.setParams({ list: chosen })}
        />
      }
      empty={
        <EmptyState icon={Users} title={t(`social.empty.${shown}`)} hint={isOwn && t('social.empty.hint')}>
          {isOwn && (
            <Button small label={t('social.find')} onPress={() => navigation.navigate('FindRiders')} />
          )}
        </EmptyState>
      }
    />
  );
}

/** Who follows a rider, and whom they follow. */
export function ConnectionsScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const shown = route.params.list === 'following' ? 'following' : 'followers';
  const owner = useApiQuery(contract.follows.profile, { params: { id } });
  return (
    <Screen title={t(`social.${shown}`)} subtitle={hasData(owner) && nameOf(owner.data)} scroll={false}>
      <Connections key={shown} id={id} shown={shown} />
    </Screen>
  );
}
