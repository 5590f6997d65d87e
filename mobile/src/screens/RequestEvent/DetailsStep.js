import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Briefing } from '../../components/briefing/Briefing.js';
import {
  Button,
  ChipChoice,
  Field,
  IconButton,
  Loading,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components/index.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { StartFields } from './StartFields.js';

const PACES_KMH = [15, 20, 25, 30];

export function DetailsStep({ form, drawing, preview, onBack }) {
  const { t } = useTranslation();
  useBackButton(onBack);
  const checkpointError = (index) =>
    form.errorOf(`checkpoints.${index}.name`) ?? form.errorOf(`checkpoints.${index}.lat`);
  // The fields may have scrolled out of sight above the briefing.
  const hasFieldError =
    form.errorOf('title') ||
    form.errorOf('startsAt') ||
    drawing.checkpoints.some((_, index) => checkpointError(index));
  const footer = (
    <>
      <Notice
        kind="danger"
        message={form.errorOf('routePolyline') ?? (hasFieldError ? t('events.form.mend') : form.failure)}
      />
      <Button label={t('events.form.submit')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen title={t('events.request')} onBack={onBack} footer={footer}>
      <Field label={t('events.form.title')} placeholder={t('events.form.example')} {...form.field('title')} />
      <StartFields form={form} zone={drawing.zone} />
      <Stack gap={6}>
        <Text variant="smallStrong" color="muted">
          {t('events.form.pace')}
        </Text>
        <ChipChoice
          label={t('events.form.pace')}
          options={PACES_KMH.map((value) => ({ value, label: String(value), style: { flexGrow: 1 } }))}
          value={form.values.paceKmh}
          onChange={(pace) => form.set('paceKmh', pace)}
        />
      </Stack>
      {drawing.checkpoints.map(({ id, name }, index) => (
        <Row key={id} gap={8} style={{ alignItems: 'flex-end' }}>
          <Stack grow>
            <Field
              label={t('briefing.checkpoint', { number: index + 1 })}
              {...form.field(`names.${id}`)}
              value={form.values.names[id] ?? name}
              error={checkpointError(index)}
            />
          </Stack>
          <IconButton
            icon={Trash}
            size={52}
            label={t('events.form.removeCheckpoint', { number: index + 1 })}
            onPress={() => drawing.remove(id)}
          />
        </Row>
      ))}
      {preview && (
        <>
          <Text variant="heading" style={{ marginTop: 12 }}>
            {t('events.form.preview')}
          </Text>
          {preview.data ? (
            <Briefing event={preview.data} />
          ) : preview.error ? (
            <Notice kind="warning" message={t('events.form.noPreview')} />
          ) : (
            <Loading />
          )}
        </>
      )}
    </Screen>
  );
}
