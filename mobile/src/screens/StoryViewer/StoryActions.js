import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ask, Button, IconButton, Row, Tag } from '../../components/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { selectIsConnected } from '../../store/connection.js';

/** The row under the rider's own Story: its viewers, and deleting it. */
export function StoryActions({ story, onOpenViewers }) {
  const { t } = useTranslation();
  const { stories } = useRider();
  const isConnected = useSelector(selectIsConnected);

  async function remove() {
    const question = {
      title: t('stories.deleteTitle'),
      message: t('stories.deleteMessage'),
      yes: t('common.delete'),
      danger: true,
    };
    if (await ask(question)) await stories.remove(story.id);
  }

  return (
    <Row style={styles.row}>
      {story.isPending ? (
        <Tag
          kind="warning"
          icon={CloudUpload}
          label={isConnected ? t('stories.sending') : t('stories.waiting')}
          style={styles.status}
        />
      ) : (
        <Button
          small
          variant="secondary"
          icon={Eye}
          label={t('stories.seenBy', { count: story.viewCount })}
          onPress={onOpenViewers}
          style={styles.status}
        />
      )}
      <IconButton icon={Trash} label={t('stories.delete')} onPress={remove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', minHeight: 68, paddingHorizontal: 12, paddingVertical: 10 },
  status: { alignSelf: 'center', flexShrink: 1 },
});
