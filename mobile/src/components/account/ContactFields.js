import { contactInput, ownAddressProblem } from '@cyclist-safety/shared/schemas/account';
import { formatPhone } from '@cyclist-safety/shared/schemas/address';
import { useTranslation } from 'react-i18next';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';
import { useForm } from '../../hooks/useForm.js';
import { Field, Notice, Stack } from '../index.js';

export function useContactForm(onSaved) {
  const { account } = useRider();
  const user = useUser();
  const { name = '', phone, email } = user.contact ?? {};
  return useForm({
    schema: contactInput.superRefine((contact, context) => {
      const found = ownAddressProblem(user, contact);
      if (found) context.addIssue({ code: 'custom', path: [found.path], params: found });
    }),
    initialValues: { name, phone: phone ? formatPhone(phone) : '', email: email ?? '' },
    onSubmit: (contact) => account.saveContact(contact).then(onSaved),
  });
}

export function ContactFields({ form }) {
  const { t } = useTranslation();
  return (
    <Stack gap={16}>
      <Field label={t('contact.name')} autoCapitalize="words" autoComplete="off" {...form.field('name')} />
      <Field label={t('contact.phone')} inputMode="tel" autoComplete="off" {...form.field('phone')} />
      <Field
        label={t('contact.email')}
        hint={t('contact.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <Notice kind="danger" message={form.failure} />
    </Stack>
  );
}
