import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ask, Card, ListRow } from '../../components/index.js';
import { RouteNameSheet } from '../../components/rides/RouteNameSheet.js';
import { useRider } from '../../data/hooks/useRider.js';
import { routeRemoval, routeRename } from '../../data/writes/routes.js';

export function Actions({ route: { id, name, shareUrl } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useRider();
  const [isRenaming, setIsRenaming] = useState(false);
  const params = { id };

  async function remove() {
    const isSure = await ask({
      title: t('routes.deleteTitle'),
      message: t('routes.deleteMessage'),
      yes: t('common.delete'),
      danger: true,
    });
    if (isSure) await outbox.add(routeRemoval, { params }).then(navigation.goBack);
  }

  return (
    <Card>
      <ListRow
        icon={Link}
        title={t('routes.share')}
        hint={shareUrl && t('routes.isShared')}
        onPress={() => navigation.navigate('RouteLink', params)}
      />
      <ListRow icon={Pencil} title={t('routes.rename')} onPress={() => setIsRenaming(true)} />
      <ListRow icon={Trash} kind="danger" title={t('routes.delete')} onPress={remove} />
      {isRenaming && (
        <RouteNameSheet
          title={t('routes.rename')}
          name={name}
          onSave={(newName) => outbox.add(routeRename, { params, body: { name: newName } })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}
