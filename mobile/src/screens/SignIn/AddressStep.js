import { email, mobilePhone } from '@cyclist-safety/shared/schemas/address';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ChipChoice, Field, Notice, Text } from '../../components/index.js';
import { useServerSettings } from '../../data/hooks/useServerSettings.js';
import { useForm } from '../../hooks/useForm.js';
import { requestCode } from './address.js';

const METHODS = {
  phone: { channel: 'sms', keyboard: 'tel', schema: z.object({ phone: mobilePhone }) },
  email: { channel: 'email', keyboard: 'email', schema: z.object({ email }) },
};

export function AddressStep({ address, onSent }) {
  const { t } = useTranslation();
  const settings = useServerSettings();
  const [preferred, setPreferred] = useState(address?.email ? 'email' : 'phone');
  const offered = Object.keys(METHODS).filter((name) => settings?.channels[METHODS[name].channel] !== 'off');
  const method = offered.length === 1 ? offered[0] : preferred;
  const { schema, keyboard } = METHODS[method];
  const form = useForm({
    schema,
    initialValues: { phone: '', email: '', ...address },
    onSubmit: (typed) => requestCode(typed).then(() => onSent(typed)),
  });

  return (
    <>
      <Text variant="title">{t('signIn.title')}</Text>
      <Text color="muted">{t('signIn.intro')}</Text>
      {offered.length === 0 && <Notice kind="warning" message={t('signIn.noChannel')} />}
      {offered.length > 1 && (
        <ChipChoice
          label={t('signIn.method')}
          options={offered.map((value) => ({ value, label: t(`signIn.by.${value}`) }))}
          value={method}
          onChange={setPreferred}
        />
      )}
      <Field
        key={method}
        label={t(`signIn.${method}`)}
        placeholder={t(`signIn.example.${method}`)}
        inputMode={keyboard}
        autoComplete={keyboard}
        autoCapitalize="none"
        onSubmitEditing={form.submit}
        {...form.field(method)}
      />
      <Notice kind="danger" message={form.failure} />
      <Button
        label={form.failureCode === 'unreachable' ? t('common.retry') : t('signIn.sendCode')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
