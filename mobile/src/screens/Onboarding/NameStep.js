import { useTranslation } from 'react-i18next';
import { NameField, useNameForm } from '../../components/account/NameField.js';
import { Button } from '../../components/index.js';
import { StepFrame } from './StepFrame.js';

export function NameStep({ position, onDone }) {
  const { t } = useTranslation();
  const form = useNameForm(onDone);
  return (
    <StepFrame
      name="name"
      position={position}
      buttons={<Button grow label={t('common.next')} onPress={form.submit} />}
    >
      <NameField form={form} />
    </StepFrame>
  );
}
