import Bookmark from 'lucide-react-native/icons/bookmark';
import Link from 'lucide-react-native/icons/link';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, ListRow, PagedList, Screen, Tag } from '../components/index.js';
import { useRoutes } from '../data/hooks/useRoutes.js';
import { useFormat } from '../hooks/useFormat.js';

export function SavedRoutesScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { list, routes } = useRoutes();
  return (
    <Screen sos title={t('routes.title')} scroll={false}>
      <PagedList
        list={list}
        items={routes}
        renderItem={({ id, name, lengthM, createdAt, shareUrl, isUnsent }) => (
          <Card>
            <ListRow
              icon={Route}
              title={name}
              hint={`${format.distance(lengthM)} · ${format.date(createdAt)}`}
              onPress={() => navigation.navigate('SavedRoute', { id })}
            />
            {shareUrl && <Tag icon={Link} label={t('routes.isShared')} />}
            {isUnsent && <Tag kind="warning" label={t('rides.upload.queued')} />}
          </Card>
        )}
        empty={
          <EmptyState icon={Bookmark} title={t('routes.none')} hint={t('routes.noneHint')}>
            <Button label={t('routes.plan')} onPress={() => navigation.navigate('Planner')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
