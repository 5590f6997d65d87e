import { useTranslation } from 'react-i18next';
import { Screen } from '../components/index.js';

export function EventsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.events')} />;
}
