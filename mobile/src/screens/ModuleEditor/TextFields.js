import { audience } from '@cyclist-safety/shared/schemas/modules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipChoice, Field, Text } from '../../components/index.js';

export function TextFields({ form }) {
  const { t } = useTranslation();
  const audiences = audience.options.map((value) => ({ value, label: t(`learn.audience.${value}`) }));
  return (
    <>
      <Field label={t('lessonEditor.title')} {...form.field('title')} />
      <Field
        multiline
        label={t('lessonEditor.body')}
        hint={t('lessonEditor.bodyHint')}
        inputStyle={styles.body}
        {...form.field('body')}
      />
      <Text variant="smallStrong" color="muted" aria-hidden>
        {t('learn.audienceLabel')}
      </Text>
      <ChipChoice
        label={t('learn.audienceLabel')}
        options={audiences}
        value={form.values.audience}
        onChange={(value) => form.set('audience', value)}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { height: 340 } });
