import { displayName } from '@cyclist-safety/shared/schemas/account';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';
import { useForm } from '../../hooks/useForm.js';
import { Field, Notice } from '../index.js';

const schema = z.object({ displayName });

export function useNameForm(onSaved) {
  const { account } = useRider();
  return useForm({
    schema,
    initialValues: { displayName: useUser().displayName ?? '' },
    onSubmit: (changes) => account.change(changes).then(onSaved),
  });
}

export function NameField({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        label={t('profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
      <Notice kind="danger" message={form.failure} />
    </>
  );
}
