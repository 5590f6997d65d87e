import { contract } from '@cyclist-safety/shared/contract';
import { testMessage } from '@cyclist-safety/shared/text/sosMessage';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Notice, Screen, Text } from '../../components/index.js';
import { RecipientLines } from '../../components/sos/StatusLine.js';
import { useApiMutation } from '../../data/hooks/useApi.js';
import { useUser } from '../../data/hooks/useUser.js';
import { composeSms } from '../../device/composeSms.js';
import { describeError } from '../../i18n/describeError.js';

/** Rehearses both ways to the contact, the server's and the phone's own, and dials nobody. */
export function TestMessageScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { contact, displayName } = useUser();
  const test = useApiMutation(contract.sos.sendTest, { refreshes: ['achievements'] });
  const { text } = testMessage({ name: displayName, language: i18n.language });

  if (!contact) {
    return (
      <Screen title={t('rehearsal.title')}>
        <EmptyState icon={HeartHandshake} title={t('readiness.noContact.title')} hint={t('error.no_contact')}>
          <Button small label={t('sos.addContact')} onPress={() => navigation.navigate('Contact')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('rehearsal.title')}
      footer={<Button label={t('rehearsal.send')} busy={test.isPending} onPress={() => test.mutate()} />}
    >
      <Notice kind="danger" message={test.error && describeError(test.error)} />
      {test.data && (
        <Card title={t('sos.delivery')} role="status">
          <RecipientLines recipients={test.data.recipients} />
        </Card>
      )}
      <Text color="muted">{t('rehearsal.intro', { name: contact.name })}</Text>
      <Card title={t('rehearsal.preview')}>
        <Text>{text}</Text>
      </Card>
      <Button
        small
        variant="secondary"
        label={t('rehearsal.ownSms')}
        onPress={() => composeSms(contact.phone, text)}
      />
    </Screen>
  );
}
