import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { shareText } from '../../device/share.js';
import { ListRow, toast } from '../index.js';

/** Hands `compose()` to the share sheet, for people who have data but no SMS credit. */
export function ShareRow({ compose }) {
  const { t } = useTranslation();
  async function share() {
    if ((await shareText(compose())) === 'copied') toast(t('sos.copied'));
  }
  return <ListRow icon={Share2} title={t('sos.share')} hint={t('sos.shareHint')} onPress={share} />;
}
