import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { notifications } from '../../device/notifications.js';
import { Button, ChipChoice, Row, Stack, Text } from '../index.js';

const MAKERS = [
  { label: 'Xiaomi', pattern: /xiaomi|redmi|poco/i, steps: ['noRestriction', 'autostart', 'lock'] },
  { label: 'Samsung', pattern: /samsung/i, steps: ['optimisation', 'neverSleeping'] },
  { label: 'Oppo', pattern: /oppo/i, steps: ['background', 'autostart', 'optimisation', 'lock'] },
  { label: 'Vivo', pattern: /vivo/i, steps: ['autostart', 'highPower', 'lock'] },
  { label: 'realme', pattern: /realme/i, steps: ['background', 'autostart'] },
  {
    label: 'Tecno, Infinix, itel',
    pattern: /tecno|infinix|itel/i,
    steps: ['batteryLab', 'phoneMaster', 'lock'],
  },
  { pattern: /^/, steps: ['optimisation', 'background'] },
];

const OWN_MAKER = MAKERS.findIndex(({ pattern }) => pattern.test(Platform.constants?.Manufacturer ?? ''));

/** How to keep this make of phone from freezing the app during a ride. */
export function BatterySteps() {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(OWN_MAKER);
  if (Platform.OS === 'ios') return <Text>{t('battery.iphone')}</Text>;

  return (
    <Stack>
      <ChipChoice
        label={t('battery.maker')}
        options={MAKERS.map(({ label = t('battery.other') }, value) => ({ label, value }))}
        value={chosen}
        onChange={setChosen}
      />
      <Stack gap={8} aria-live="polite">
        {MAKERS[chosen].steps.map((step, index) => (
          <Row key={step} style={{ alignItems: 'baseline' }}>
            <Text variant="strong" color="accent">
              {index + 1}
            </Text>
            <Text style={{ flex: 1 }}>{t(`battery.step.${step}`)}</Text>
          </Row>
        ))}
      </Stack>
      <Text variant="small" color="muted">
        {t('battery.namesVary')}
      </Text>
      {Platform.OS === 'android' && (
        <Button
          small
          variant="secondary"
          label={t('battery.open')}
          onPress={notifications.openBatterySettings}
        />
      )}
    </Stack>
  );
}
