import { contract } from '@cyclist-safety/shared/contract';
import { moduleInput } from '@cyclist-safety/shared/schemas/modules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ask, Button, ChipChoice, Notice, Screen, Text, toast } from '../../components/index.js';
import { LessonBody } from '../../components/lessons/LessonBody.js';
import { useApiMutation } from '../../data/hooks/useApi.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { LANGUAGES } from '../../i18n/index.js';
import { EMPTY_QUESTION, QuizFields } from './QuizFields.js';
import { TextFields } from './TextFields.js';

const EMPTY_LESSON = { title: '', audience: 'cyclist', body: '', quiz: [EMPTY_QUESTION] };

const Preview = ({ form }) => (
  <>
    <Text variant="title">{form.values.title}</Text>
    <LessonBody markdown={form.values.body} />
  </>
);

const PARTS = { text: TextFields, quiz: QuizFields, preview: Preview };

/** Edits the lesson `id` in `language`. A `lesson` in the other language is the starting point of a translation. */
export function ModuleForm({ id, language, lesson = EMPTY_LESSON }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [part, setPart] = useState('text');
  const [revision] = useState(lesson.language === language ? lesson.revision : 0);
  const saving = useApiMutation(contract.modules.save);
  const save = (body) => saving.mutateAsync({ params: { id, language }, body });

  const form = useForm({
    schema: moduleInput,
    initialValues: lesson,
    async onSubmit(content) {
      await save({ ...content, revision }).catch(async (error) => {
        const question = {
          title: t('lessonEditor.overwriteTitle'),
          message: t('error.edited_meanwhile'),
          yes: t('lessonEditor.overwrite'),
          danger: true,
        };
        if (error.code !== 'edited_meanwhile' || !(await ask(question))) throw error;
        await save(content);
      });
      toast(t('lessonEditor.saved'));
      releaseGuard();
      navigation.goBack();
    },
  });
  const releaseGuard = useLeaveGuard(form.isDirty);

  function submit() {
    const faultyField = moduleInput.safeParse(form.values).error?.issues[0].path[0];
    if (faultyField) {
      setPart(faultyField === 'quiz' ? 'quiz' : 'text');
      toast(t('lessonEditor.incomplete'));
    }
    return form.submit();
  }

  const Part = PARTS[part];
  const parts = Object.keys(PARTS).map((value) => ({ value, label: t(`lessonEditor.part.${value}`) }));
  const footer = (
    <>
      <Notice kind="danger" message={form.failure} />
      <Button label={t('common.save')} onPress={submit} />
    </>
  );
  return (
    <Screen
      title={lesson === EMPTY_LESSON ? t('lessonEditor.add') : t('lessonEditor.screen')}
      subtitle={LANGUAGES[language]}
      footer={footer}
    >
      <ChipChoice label={t('lessonEditor.screen')} options={parts} value={part} onChange={setPart} />
      <Part form={form} />
    </Screen>
  );
}
