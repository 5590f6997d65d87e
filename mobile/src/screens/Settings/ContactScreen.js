import { useTranslation } from 'react-i18next';
import { ContactFields, useContactForm } from '../../components/account/ContactFields.js';
import { ask, Button, Screen, Text, toast } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';

export function ContactScreen({ navigation }) {
  const { t } = useTranslation();
  const { account } = useRider();
  const { contact } = useUser();
  const form = useContactForm(() => {
    toast(t('contact.saved'));
    leave();
  });
  const releaseGuard = useLeaveGuard(form.isDirty);

  function leave() {
    releaseGuard();
    navigation.goBack();
  }

  async function remove() {
    const question = {
      title: t('contact.removeTitle'),
      message: t('contact.removeMessage'),
      yes: t('contact.remove'),
      danger: true,
    };
    if (await ask(question)) await account.removeContact().then(leave);
  }

  return (
    <Screen title={t('contact.title')} footer={<Button label={t('common.save')} onPress={form.submit} />}>
      <Text color="muted">{t('onboarding.contact.intro')}</Text>
      <ContactFields form={form} />
      {contact && <Button small variant="danger" label={t('contact.remove')} busy={false} onPress={remove} />}
    </Screen>
  );
}
