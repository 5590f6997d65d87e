import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '../../components/index.js';
import { useLessons } from '../../data/hooks/useLessons.js';

/** Shows the screen `children(lesson)`, or else one that says why the lesson on `topic` is not at hand. */
export function WithLesson({ topic, children }) {
  const { t } = useTranslation();
  const lessons = useLessons();
  const lesson = lessons.data?.items.find((each) => each.topic === topic);
  if (lesson) return children(lesson);
  return (
    <Screen title={t('tabs.learn')}>
      <QueryState query={lessons}>
        {() => <EmptyState icon={SearchX} title={t('status.goneTitle')} hint={t('error.not_found')} />}
      </QueryState>
    </Screen>
  );
}
