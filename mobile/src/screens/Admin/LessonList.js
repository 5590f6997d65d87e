import { contract } from '@cyclist-safety/shared/contract';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ask, Button, Card, IconButton, ListRow, PagedList, Row } from '../../components/index.js';
import { useApiMutation } from '../../data/hooks/useApi.js';
import { useLessons } from '../../data/hooks/useLessons.js';
import { LANGUAGES } from '../../i18n/index.js';

function LessonRow({ lesson: { id, title, audience, isBundled } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useApiMutation(contract.modules.remove);

  async function remove() {
    const question = {
      title: t('lessonEditor.removeTitle'),
      message: t('lessonEditor.removeMessage'),
      yes: t('common.delete'),
      danger: true,
    };
    if (await ask(question)) await removal.mutateAsync({ params: { id } });
  }

  return (
    <Card role="group" aria-label={title}>
      <ListRow
        title={title}
        hint={t(`learn.audience.${audience}`)}
        action={
          !isBundled && (
            <IconButton variant="danger" icon={Trash} label={t('lessonEditor.remove')} onPress={remove} />
          )
        }
      />
      <Row gap={8} wrap>
        {Object.entries(LANGUAGES).map(([language, label]) => (
          <Button
            key={language}
            small
            variant="secondary"
            icon={Pencil}
            label={label}
            onPress={() => navigation.navigate('ModuleEditor', { id, language })}
          />
        ))}
      </Row>
    </Card>
  );
}

export function LessonList() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const lessons = useLessons();
  const add = () => navigation.navigate('ModuleEditor', { language: i18n.language });
  return (
    <PagedList
      list={lessons}
      items={lessons.data?.items ?? []}
      header={<Button small variant="secondary" icon={Plus} label={t('lessonEditor.add')} onPress={add} />}
      renderItem={(lesson) => <LessonRow lesson={lesson} />}
    />
  );
}
