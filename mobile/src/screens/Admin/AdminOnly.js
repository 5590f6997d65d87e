import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/index.js';
import { useUser } from '../../data/hooks/useUser.js';

/** Turns away a rider who reached an admin's screen by its link. */
export function AdminOnly({ children }) {
  const { t } = useTranslation();
  if (useUser().role === 'admin') return children;
  return (
    <Screen title={t('admin.title')}>
      <EmptyState icon={Lock} title={t('admin.onlyAdmins')} hint={t('error.forbidden')} />
    </Screen>
  );
}
