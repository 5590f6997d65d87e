import { storyInput } from '@cyclist-safety/shared/schemas/stories';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Field, IconButton, Notice, Screen, toast } from '../components/index.js';
import { StoryPicture } from '../components/stories/StoryPicture.js';
import { useRider } from '../data/hooks/useRider.js';
import { useForm } from '../hooks/useForm.js';
import { useLeaveGuard } from '../hooks/useLeaveGuard.js';
import { selectIsConnected } from '../store/connection.js';
import { radii } from '../theme/index.js';
import { SourceChoice } from './NewStory/SourceChoice.js';

const captionInput = storyInput.pick({ caption: true });

export function NewStoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { stories } = useRider();
  const isConnected = useSelector(selectIsConnected);
  const [photoId, setPhotoId] = useState(route.params?.photoId ?? null);
  const form = useForm({
    schema: captionInput,
    initialValues: { caption: '' },
    async onSubmit({ caption }) {
      await stories.post({ photoId, caption });
      toast(isConnected ? t('stories.posting') : t('common.queued'));
      releaseGuard();
      navigation.popTo('Tabs', { screen: 'Social' });
    },
  });
  const releaseGuard = useLeaveGuard(form.isDirty || (photoId !== null && photoId !== route.params?.photoId));

  return (
    <Screen
      dark
      title={t('stories.new')}
      actions={
        photoId && (
          <IconButton icon={RefreshCw} label={t('stories.changePhoto')} onPress={() => setPhotoId(null)} />
        )
      }
      footer={photoId && <Button icon={Send} label={t('stories.post')} onPress={form.submit} />}
    >
      {photoId ? (
        <>
          <View style={styles.preview}>
            <StoryPicture story={{ photoId }} label={t('photo.chosen')} />
          </View>
          <Field
            multiline
            label={t('stories.caption')}
            hint={t('stories.audience')}
            inputStyle={styles.caption}
            {...form.field('caption')}
          />
          <Notice kind="danger" message={form.failure} />
        </>
      ) : (
        <SourceChoice onPhoto={setPhotoId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, minHeight: 120, borderRadius: radii.card, overflow: 'hidden' },
  caption: { minHeight: 68, maxHeight: 140 },
});
