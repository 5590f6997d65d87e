import { useTranslation } from 'react-i18next';
import { Screen } from '../components/index.js';

export function LearnScreen() {
  const { t } = useTranslation();
  return <Screen title={t('tabs.learn')} />;
}
