import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRiders, useTaggableQuery } from '../../data/hooks/useFollows.js';
import { Card, ListRow, QueryState, Sheet } from '../index.js';
import { CoRiderChoices } from './CoRiderChoices.js';
import { nameOf } from './RiderRow.js';

/** Picks co-riders among the riders followed, with or without a network. `value` is their ids. */
export function CoRiderField({ value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const query = useTaggableQuery();
  const followed = useRiders(query.data?.items, 'isFollowing');
  const names = followed.filter(({ id }) => value.includes(id)).map(nameOf);
  const close = () => setIsOpen(false);

  return (
    <Card>
      <ListRow
        icon={Users}
        title={t('coRiders.tag')}
        hint={names.join(', ') || t('coRiders.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('coRiders.tag')} onClose={close}>
          <QueryState query={query}>
            {() => <CoRiderChoices {...{ followed, value, onChange }} onDone={close} />}
          </QueryState>
        </Sheet>
      )}
    </Card>
  );
}
