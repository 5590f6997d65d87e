import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow.js';
import { useLiveStatus } from './useLiveStatus.js';

export function LiveShareRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, summary } = useLiveStatus();
  return (
    <ListRow
      icon={Radio}
      kind={kind}
      title={t('live.title')}
      hint={summary}
      onPress={() => navigation.navigate('LiveShare')}
    />
  );
}
