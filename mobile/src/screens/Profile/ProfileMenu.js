import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Sheet, toast } from '../../components/index.js';
import { ReportSheet } from '../../components/reports/ReportSheet.js';
import { nameOf } from '../../components/social/RiderRow.js';
import { useCutTies } from './useCutTies.js';

export function ProfileMenu({ person, onBlocked }) {
  const { t } = useTranslation();
  const cutTies = useCutTies();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  function removeFollower() {
    close();
    return cutTies.removeFollower(person);
  }

  async function block() {
    close();
    if (!(await cutTies.block(person))) return;
    toast(t('social.block.done', { name: nameOf(person) }));
    onBlocked();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('social.more')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title={nameOf(person)} onClose={close}>
          {person.followsYou && (
            <ListRow icon={UserMinus} title={t('social.removeFollower.action')} onPress={removeFollower} />
          )}
          <ListRow
            icon={Flag}
            kind="warning"
            title={t('reports.profile')}
            onPress={() => setSheet('report')}
          />
          <ListRow icon={Ban} kind="danger" title={t('social.block.action')} onPress={block} />
        </Sheet>
      )}
      {sheet === 'report' && <ReportSheet subject={{ userId: person.id }} onClose={close} />}
    </>
  );
}
