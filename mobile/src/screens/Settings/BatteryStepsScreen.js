import { useTranslation } from 'react-i18next';
import { Card, Screen, Text } from '../../components/index.js';
import { BatterySteps } from '../../components/readiness/BatterySteps.js';

export function BatteryStepsScreen() {
  const { t } = useTranslation();
  return (
    <Screen sos title={t('battery.title')}>
      <Text color="muted">{t('battery.intro')}</Text>
      <Card>
        <BatterySteps />
      </Card>
    </Screen>
  );
}
