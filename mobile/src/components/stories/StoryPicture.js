import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../../data/client.js';
import { useStoryPhoto } from '../../data/hooks/useStoryPhoto.js';
import { Picture } from '../../device/Picture.js';
import { describeError } from '../../i18n/describeError.js';
import { colors } from '../../theme/index.js';
import { Button, EmptyState, Loading } from '../index.js';

// Less than a ride card's margins, so that filling the frame never cuts into its text.
const MAX_CROPPED_SHARE = 0.12;

function FittedPicture(props) {
  const [frame, setFrame] = useState(null);
  const [photo, setPhoto] = useState(null);
  const stretch = frame && photo && frame.width / frame.height / (photo.width / photo.height);
  const fillsFrame = stretch && 1 - Math.min(stretch, 1 / stretch) <= MAX_CROPPED_SHARE;
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <Picture
        contentFit={fillsFrame ? 'cover' : 'contain'}
        onLoad={({ source }) => setPhoto(source)}
        style={StyleSheet.absoluteFill}
        {...props}
      />
    </View>
  );
}

/** Fills its parent with a Story's photo, over a blur of itself where the two differ in shape. */
export function StoryPicture({ story, label }) {
  const { t } = useTranslation();
  const thumb = useStoryPhoto(story, 'thumb');
  const { data: uri, error, refetch } = useStoryPhoto(story, 'full');

  return (
    <View style={[StyleSheet.absoluteFill, styles.ground]}>
      {thumb.data && !error && <Picture uri={thumb.data} blurRadius={24} style={styles.blur} />}
      {uri && <FittedPicture uri={uri} label={label} />}
      {!uri && !error && <Loading />}
      {isRefusal(error) && <EmptyState icon={ImageOff} title={t('stories.ended')} />}
      {error && !isRefusal(error) && (
        <EmptyState
          icon={ImageOff}
          kind="warning"
          title={t('status.failedTitle')}
          hint={describeError(error)}
        >
          <Button small variant="solid" label={t('common.retry')} onPress={refetch} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.charcoal, overflow: 'hidden' },
  blur: { position: 'absolute', inset: -48, opacity: 0.55, pointerEvents: 'none' },
});
