import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { CallPoliceButton } from '../components/CallPoliceButton.js';
import { Button, EmptyState, Screen } from '../components/index.js';
import { core } from '../core.js';

/** Shown when the phone's storage fails at start-up, which must not look like being signed out. */
export function UnreadableScreen() {
  const { t } = useTranslation();
  return (
    <Screen dark footer={<CallPoliceButton />}>
      <EmptyState
        icon={CircleAlert}
        kind="warning"
        title={t('status.unreadableTitle')}
        hint={t('status.unreadable')}
      >
        <Button label={t('common.retry')} onPress={core.session.restore} />
      </EmptyState>
    </Screen>
  );
}
