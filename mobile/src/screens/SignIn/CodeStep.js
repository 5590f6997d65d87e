import { contract } from '@cyclist-safety/shared/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Field, Notice, Row, Text, toast } from '../../components/index.js';
import { core } from '../../core.js';
import { useServerSettings } from '../../data/hooks/useServerSettings.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useForm } from '../../hooks/useForm.js';
import { describeAddress, requestCode } from './address.js';

export function CodeStep({ address, onBack, onSignedIn }) {
  const { t } = useTranslation();
  const isTestDelivery = useServerSettings()?.channels[address.phone ? 'sms' : 'email'] === 'test';
  const form = useForm({
    schema: contract.auth.verifyCode.body,
    initialValues: { ...address, code: '' },
    onSubmit: (body) => core.session.signIn(body).then(onSignedIn),
  });
  useBackButton(onBack);

  return (
    <>
      <Text variant="title">{t('signIn.codeTitle')}</Text>
      <Text color="muted">{t('signIn.codeSent', { address: describeAddress(address) })}</Text>
      {isTestDelivery && <Notice kind="warning" message={t('signIn.testDelivery')} />}
      <Field
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <Notice kind="danger" message={form.failure} />
      <Button
        label={form.failureCode === 'unreachable' ? t('common.retry') : t('signIn.verify')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Row wrap gap={0}>
        {onBack && <Button small grow variant="plain" label={t('common.back')} onPress={onBack} />}
        <Button
          small
          grow
          variant="plain"
          label={t('signIn.resend')}
          onPress={() => requestCode(address).then(() => toast(t('signIn.resent')))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 28, fontWeight: '800', letterSpacing: 8, textAlign: 'center' },
});
