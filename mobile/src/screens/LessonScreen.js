import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../components/index.js';
import { LessonBody } from '../components/lessons/LessonBody.js';
import { WithLesson } from './Learn/WithLesson.js';

export function LessonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { topic } = route.params;
  return (
    <WithLesson topic={topic}>
      {(lesson) => (
        <Screen
          title={lesson.title}
          subtitle={t(`learn.audience.${lesson.audience}`)}
          footer={
            <Button label={t('learn.takeQuiz')} onPress={() => navigation.navigate('Quiz', { topic })} />
          }
        >
          <LessonBody markdown={lesson.body} />
        </Screen>
      )}
    </WithLesson>
  );
}
