import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../components/index.js';
import { UnlessLocationOff } from '../../components/readiness/UnlessLocationOff.js';
import { usePhoneChecks } from '../../components/readiness/usePhoneChecks.js';

/** Under a position that is not good yet: that the search goes on, or how to let it. */
export function Locating() {
  const { t } = useTranslation();
  const { checks, allow } = usePhoneChecks();
  if (!checks) return null;
  if (checks.location === 'precise') {
    return (
      <UnlessLocationOff>
        <Text variant="small">{t('sos.locating')}</Text>
      </UnlessLocationOff>
    );
  }
  return (
    <Button small variant="secondary" label={t('sos.allowLocation')} onPress={() => allow('location')} />
  );
}
