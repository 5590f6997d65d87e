import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice, EmptyState, QueryState, Screen } from '../components/index.js';
import { useBestScores } from '../data/hooks/useBestScores.js';
import { useLessons } from '../data/hooks/useLessons.js';
import { LessonCard } from './Learn/LessonCard.js';

const FILTERS = ['all', 'cyclist', 'motorcyclist'];

export function LearnScreen({ navigation }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const query = useLessons();
  const bestScores = useBestScores();
  const lessons = query.data?.items ?? [];
  const shown = lessons.filter(
    ({ audience }) => filter === 'all' || audience === filter || audience === 'both',
  );
  const done = lessons.filter(({ id }) => bestScores.has(id)).length;

  const cards = shown.map((lesson) => (
    <LessonCard
      key={lesson.id}
      lesson={lesson}
      best={bestScores.get(lesson.id)}
      onPress={() => navigation.navigate('Lesson', { topic: lesson.topic })}
    />
  ));

  return (
    <Screen
      title={t('tabs.learn')}
      subtitle={query.data && t('learn.progress', { done, total: lessons.length })}
      onRefresh={query.refetch}
    >
      <ChipChoice
        label={t('learn.audienceLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`learn.audience.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryState query={query}>
        {() =>
          cards.length > 0 ? (
            cards
          ) : (
            <EmptyState icon={BookOpen} title={t('learn.none')} hint={t('learn.noneHint')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
