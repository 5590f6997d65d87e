import { routeNaming } from '@cyclist-safety/shared/schemas/route';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm.js';
import { Button, Field, Notice, Sheet } from '../index.js';

/** Asks for a route's name, and closes once `onSave(name)` has succeeded. */
export function RouteNameSheet({ title, name, note, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: routeNaming,
    initialValues: { name },
    onSubmit: (values) => onSave(values.name).then(onClose),
  });
  return (
    <Sheet title={title} holdsInput onClose={onClose}>
      <Notice message={note} />
      <Field
        label={t('routes.name')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <Notice kind="danger" message={form.failure} />
      <Button label={t('common.save')} onPress={form.submit} />
    </Sheet>
  );
}
