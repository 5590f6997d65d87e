import { contract } from '@cyclist-safety/shared/contract';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, PagedList, Screen, toast } from '../../components/index.js';
import { nameOf, RiderRow } from '../../components/social/RiderRow.js';
import { useApiList } from '../../data/hooks/useApi.js';
import { useFollowChange, useRiders } from '../../data/hooks/useFollows.js';
import { unblock } from '../../data/writes/follows.js';

function UnblockButton({ person }) {
  const { t } = useTranslation();
  const change = useFollowChange();
  const [label, name] = [t('blocked.unblock'), nameOf(person)];

  async function press() {
    await change(unblock, person);
    toast(t('blocked.unblocked', { name }));
  }

  return <Button small variant="secondary" label={label} aria-label={`${label}: ${name}`} onPress={press} />;
}

export function BlockedScreen() {
  const { t } = useTranslation();
  const list = useApiList(contract.follows.blocked);
  return (
    <Screen title={t('blocked.title')} scroll={false}>
      <PagedList
        list={list}
        items={useRiders(list.items, 'isBlocked')}
        renderItem={(person) => (
          <RiderRow person={person} onPress={null} action={<UnblockButton person={person} />} />
        )}
        empty={<EmptyState icon={Ban} title={t('blocked.empty')} hint={t('blocked.emptyHint')} />}
      />
    </Screen>
  );
}
