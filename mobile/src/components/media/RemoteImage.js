import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isRefusal } from '../../data/client.js';
import { usePhoto } from '../../data/hooks/usePhoto.js';
import { Picture } from '../../device/Picture.js';
import { radii } from '../../theme/index.js';
import { useTone } from '../../theme/Tone.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';

/** The server's photo `mediaKey`, or the unsent `photoId`, in a 4:3 frame unless `style` says otherwise. */
export function RemoteImage({ label, contentFit = 'cover', style, ...source }) {
  const { t } = useTranslation();
  const tone = useTone();
  const { data: uri, error, isLoading, refetch } = usePhoto(source);
  return (
    <View style={[styles.frame, { backgroundColor: tone.tile }, style]}>
      {uri && <Picture uri={uri} label={label} contentFit={contentFit} style={StyleSheet.absoluteFill} />}
      {isLoading && <ActivityIndicator color={tone.muted} aria-label={t('common.loading')} />}
      {error && (
        <>
          <ImageOff color={tone.muted} size={24} />
          <Text variant="small" color="muted" center>
            {isRefusal(error) ? t('photo.gone') : t('photo.failed')}
          </Text>
          {!isRefusal(error) && <Button small variant="plain" label={t('common.retry')} onPress={refetch} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
});
