import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { NewBadgeCard } from '../../components/badges/NewBadgeCard.js';
import { Button, Card, Metric, Notice, Row, Screen, Text } from '../../components/index.js';

const LESSON_AND_QUIZ = 2;

function Review({ question: { q, options, answerIdx, why }, answer }) {
  const { t } = useTranslation();
  const isRight = answer === answerIdx;
  return (
    <Card>
      <Text variant="strong">{q}</Text>
      {!isRight && (
        <Notice kind="warning" icon={CircleX} title={t('learn.yourAnswer')} message={options[answer]} />
      )}
      <Notice
        kind="success"
        title={isRight ? t('learn.right') : t('learn.rightAnswer')}
        message={options[answerIdx]}
      />
      {why ? (
        <Text variant="small" color="muted">
          {why}
        </Text>
      ) : null}
    </Card>
  );
}

export function Score({ lesson, result: { answers, score, total, isQueued }, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <Row gap={8}>
      <Button grow variant="secondary" label={t('learn.again')} onPress={onRetry} />
      <Button grow label={t('common.done')} onPress={() => navigation.pop(LESSON_AND_QUIZ)} />
    </Row>
  );
  return (
    <Screen title={t('learn.result')} subtitle={lesson.title} footer={footer}>
      <Card>
        <Metric
          center
          size="hero"
          color={score === total ? 'success' : 'accent'}
          label={t('learn.rightAnswers')}
          value={`${score}/${total}`}
        />
        <Text center color="muted">
          {score === total ? t('learn.perfect') : t('learn.reviewBelow')}
        </Text>
      </Card>
      <NewBadgeCard />
      <Notice message={isQueued && t('common.queued')} />
      {lesson.quiz.map((question, index) => (
        <Review key={index} question={question} answer={answers[index]} />
      ))}
    </Screen>
  );
}
