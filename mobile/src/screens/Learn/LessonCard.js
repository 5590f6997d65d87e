import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import Signpost from 'lucide-react-native/icons/signpost';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Row, Stack, Tag, Text } from '../../components/index.js';

const WORDS_PER_MINUTE = 150;
const TOPIC_ICONS = {
  road_sharing: Signpost,
  blind_spots: Truck,
  night_riding: Moon,
  group_riding: Users,
  legal_rights: Scale,
  maintenance: Wrench,
};

export function LessonCard({ lesson, best, onPress }) {
  const { t } = useTranslation();
  const minutes = Math.ceil(lesson.body.split(/\s+/).length / WORDS_PER_MINUTE);
  const hint = `${t(`learn.audience.${lesson.audience}`)} · ${t('learn.minutes', { minutes })}`;
  const score = best && t('learn.best', { score: best.score, total: best.total });
  return (
    <Card label={[lesson.title, hint, score].filter(Boolean).join(', ')} onPress={onPress}>
      <Row>
        <IconDisc icon={TOPIC_ICONS[lesson.topic] ?? BookOpen} size={52} />
        <Stack gap={4} grow>
          <Text variant="strong">{lesson.title}</Text>
          <Text variant="small" color="muted">
            {hint}
          </Text>
          {best && (
            <Tag icon={CircleCheck} kind={best.score === best.total ? 'success' : 'accent'} label={score} />
          )}
        </Stack>
      </Row>
    </Card>
  );
}
