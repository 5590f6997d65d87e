import { scoreQuiz } from '@cyclist-safety/shared/calc/quiz';
import { useState } from 'react';
import { useRider } from '../data/hooks/useRider.js';
import { quizAttempt } from '../data/writes/modules.js';
import { newId } from '../lib/newId.js';
import { WithLesson } from './Learn/WithLesson.js';
import { Questions } from './Quiz/Questions.js';
import { Score } from './Quiz/Score.js';

function Quiz({ lesson }) {
  const { outbox } = useRider();
  const [result, setResult] = useState(null);

  async function finish(answers) {
    const expected = scoreQuiz(lesson.quiz, answers);
    const body = { id: newId(), answers, quizVersion: lesson.quizVersion };
    const { isQueued, reply } = await outbox.submit(quizAttempt, {
      params: { id: lesson.id },
      body,
      expected,
    });
    setResult({ ...(reply ?? expected), answers, isQueued });
  }

  return result ? (
    <Score lesson={lesson} result={result} onRetry={() => setResult(null)} />
  ) : (
    <Questions lesson={lesson} onFinish={finish} />
  );
}

// A quiz that an admin has changed starts again, since the answers so far belong to other questions.
export const QuizScreen = ({ route }) => (
  <WithLesson topic={route.params.topic}>
    {(lesson) => <Quiz key={lesson.quizVersion} lesson={lesson} />}
  </WithLesson>
);
