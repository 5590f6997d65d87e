import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { openUrl } from '../device/openUrl.js';
import { Button } from './Button.js';

/** Help where the full SOS cannot run: before sign-in, and after a failure. */
export function CallPoliceButton() {
  const { t } = useTranslation();
  return (
    <Button
      small
      variant="danger"
      icon={Phone}
      label={t('signIn.emergency')}
      onPress={() => openUrl('tel:110')}
    />
  );
}
