import { confirmedWith } from '@cyclist-safety/shared/api/contract/deletion';
import { contract } from '@cyclist-safety/shared/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Notice, Screen, toast } from '../../components/index.js';
import { core } from '../../core.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useForm } from '../../hooks/useForm.js';
import { Statements } from './Statements.js';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { api } = useRider();
  const wasRequested = useRef(false);
  const word = t('deletion.word');

  async function requestDeletion() {
    try {
      // Proves that the sign-in held, so that a later 401 can only mean a deletion whose reply was lost.
      await api(contract.account.get);
      wasRequested.current = true;
      await api(contract.deletion.request, { body: { confirm: 'DELETE' } }).catch(async (error) => {
        await api(contract.account.get);
        throw error;
      });
    } catch (error) {
      if (error.status !== 401 || !wasRequested.current) throw error;
    }
    await core.session.signOut({ erase: true });
    toast(t('deletion.done'));
  }

  const form = useForm({
    schema: confirmedWith(word),
    initialValues: { confirm: '' },
    onSubmit: requestDeletion,
  });
  const footer = (
    <>
      <Field
        label={t('deletion.confirm', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('confirm')}
      />
      <Notice kind="danger" message={form.failure} />
      <Button variant="danger" label={t('deletion.submit')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <Statements subject="deletion.effects" />
    </Screen>
  );
}
