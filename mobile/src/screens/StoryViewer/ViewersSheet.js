import { contract } from '@cyclist-safety/shared/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.js';
import { Button, EmptyState, ListRow, QueryState, Sheet, Stack, Text } from '../../components/index.js';
import { nameOf } from '../../components/social/RiderRow.js';
import { useApiList } from '../../data/hooks/useApi.js';
import { useAge } from './useAge.js';

export function ViewersSheet({ story, onOpenProfile, onClose }) {
  const { t } = useTranslation();
  const ageOf = useAge();
  const list = useApiList(
    contract.stories.viewers,
    { params: { id: story.id } },
    { persist: false, gcTime: 0 },
  );
  const phoneAheadMs = story.postedAt - Date.parse(story.createdAt);

  const rows = list.items.map(({ id, displayName, viewedAt }) => (
    <ListRow
      key={id}
      leading={<Avatar id={id} name={displayName} />}
      title={nameOf({ displayName })}
      hint={ageOf(Date.parse(viewedAt) + phoneAheadMs)}
      onPress={() => onOpenProfile(id)}
    />
  ));

  return (
    <Sheet title={t('stories.viewers')} onClose={onClose}>
      <Text variant="small" color="muted">
        {t('stories.viewersHint')}
      </Text>
      <QueryState query={list}>
        {() =>
          rows.length > 0 ? (
            <Stack gap={4}>{rows}</Stack>
          ) : (
            <EmptyState icon={EyeOff} title={t('stories.noViewers')} hint={t('stories.noViewersHint')} />
          )
        }
      </QueryState>
      {list.hasNextPage && (
        <Button variant="plain" label={t('common.showMore')} onPress={list.fetchNextPage} />
      )}
    </Sheet>
  );
}
