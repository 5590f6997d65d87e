import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../components/index.js';
import { usePhoneChecks } from '../../components/readiness/usePhoneChecks.js';

/** Under a position that is not good yet: that the search goes on, or how to let it. */
export function Locating() {
  const { t } = useTranslation();
  const { checks, allow } = usePhoneChecks();
  if (!checks) return null;
  if (checks.location === 'precise') return <Text variant="small">{t('sos.locating')}</Text>;
  return (
    <Button small variant="secondary" label={t('sos.allowLocation')} onPress={() => allow('location')} />
  );
}
