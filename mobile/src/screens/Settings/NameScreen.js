import { useTranslation } from 'react-i18next';
import { NameField, useNameForm } from '../../components/account/NameField.js';
import { Button, Screen, Text } from '../../components/index.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';

export function NameScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useNameForm(() => {
    releaseGuard();
    navigation.goBack();
  });
  const releaseGuard = useLeaveGuard(form.isDirty);

  return (
    <Screen title={t('profile.name')} footer={<Button label={t('common.save')} onPress={form.submit} />}>
      <Text color="muted">{t('onboarding.name.intro')}</Text>
      <NameField form={form} />
    </Screen>
  );
}
