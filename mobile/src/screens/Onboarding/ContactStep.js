import { useTranslation } from 'react-i18next';
import { ContactFields, useContactForm } from '../../components/account/ContactFields.js';
import { Button } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { StepFrame } from './StepFrame.js';

export function ContactStep({ position }) {
  const { t } = useTranslation();
  const { finishOnboarding } = useRider().account;
  const form = useContactForm(finishOnboarding);
  const buttons = (
    <>
      <Button variant="secondary" label={t('onboarding.skip')} onPress={finishOnboarding} />
      <Button grow label={t('onboarding.finish')} onPress={form.submit} />
    </>
  );
  return (
    <StepFrame name="contact" position={position} buttons={buttons}>
      <ContactFields form={form} />
    </StepFrame>
  );
}
