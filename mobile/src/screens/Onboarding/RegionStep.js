import { useTranslation } from 'react-i18next';
import { RegionPicker } from '../../components/account/RegionPicker.js';
import { Button } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';
import { StepFrame } from './StepFrame.js';

export function RegionStep({ position, onDone }) {
  const { t } = useTranslation();
  const { account } = useRider();
  const { regionCode } = useUser();
  return (
    <StepFrame
      name="region"
      position={position}
      buttons={<Button grow label={t('common.next')} disabled={!regionCode} onPress={onDone} />}
    >
      <RegionPicker
        detectsAtOnce={!regionCode}
        value={regionCode}
        onChange={(code) => account.change({ regionCode: code })}
      />
    </StepFrame>
  );
}
