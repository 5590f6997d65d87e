import { QUIZ_LIMITS } from '@cyclist-safety/shared/schemas/modules';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ask,
  Button,
  Card,
  ChipChoice,
  Field,
  IconButton,
  Notice,
  Row,
  Text,
} from '../../components/index.js';

const NO_ANSWER = -1;
const LETTERS = 'ABCDE';

export const EMPTY_QUESTION = { q: '', options: ['', ''], answerIdx: NO_ANSWER, why: '' };

function withoutOption(question, removed) {
  const kept = [...question.options.keys()].filter((at) => at !== removed);
  return {
    ...question,
    options: kept.map((at) => question.options[at]),
    answerIdx: kept.indexOf(question.answerIdx),
  };
}

function QuestionFields({ form, index }) {
  const { t } = useTranslation();
  const { quiz } = form.values;
  const { options, answerIdx } = quiz[index];
  const path = `quiz.${index}`;
  const title = t('learn.question', { number: index + 1, total: quiz.length });

  async function remove() {
    if (
      await ask({
        title: t('lessonEditor.removeQuestionTitle'),
        message: quiz[index].q,
        yes: t('common.delete'),
        danger: true,
      })
    ) {
      form.set(
        'quiz',
        quiz.filter((_, at) => at !== index),
      );
    }
  }

  return (
    <Card title={title} role="group" aria-label={title}>
      <Field
        multiline
        label={t('lessonEditor.question')}
        inputStyle={styles.twoLines}
        {...form.field(`${path}.q`)}
      />
      {options.map((_, at) => (
        <Row key={at} gap={4}>
          <Field
            label={t('lessonEditor.option', { letter: LETTERS[at] })}
            style={styles.option}
            {...form.field(`${path}.options.${at}`)}
          />
          {options.length > QUIZ_LIMITS.fewestOptions && (
            <IconButton
              variant="plain"
              icon={X}
              label={t('lessonEditor.removeOption', { letter: LETTERS[at] })}
              onPress={() => form.set(path, withoutOption(quiz[index], at))}
              style={styles.remove}
            />
          )}
        </Row>
      ))}
      {options.length < QUIZ_LIMITS.options && (
        <Button
          small
          variant="plain"
          icon={Plus}
          label={t('lessonEditor.addOption')}
          busy={false}
          onPress={() => form.set(`${path}.options`, [...options, ''])}
        />
      )}
      <Text variant="smallStrong" color="muted" aria-hidden>
        {t('learn.rightAnswer')}
      </Text>
      <ChipChoice
        label={t('learn.rightAnswer')}
        options={options.map((_, value) => ({ value, label: LETTERS[value] }))}
        value={answerIdx}
        onChange={(at) => form.set(`${path}.answerIdx`, at)}
      />
      <Notice kind="danger" message={form.errorOf(`${path}.answerIdx`)} />
      <Field
        multiline
        label={t('lessonEditor.why')}
        inputStyle={styles.twoLines}
        {...form.field(`${path}.why`)}
      />
      {quiz.length > 1 && (
        <Button
          small
          variant="danger"
          label={t('lessonEditor.removeQuestion')}
          busy={false}
          onPress={remove}
        />
      )}
    </Card>
  );
}

export function QuizFields({ form }) {
  const { t } = useTranslation();
  const { quiz } = form.values;
  return (
    <>
      {quiz.map((_, index) => (
        <QuestionFields key={index} form={form} index={index} />
      ))}
      {quiz.length < QUIZ_LIMITS.questions && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('lessonEditor.addQuestion')}
          busy={false}
          onPress={() => form.set('quiz', [...quiz, EMPTY_QUESTION])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  twoLines: { minHeight: 68 },
  option: { flex: 1 },
  remove: { alignSelf: 'flex-end' },
});
