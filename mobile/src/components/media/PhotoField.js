import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRider } from '../../data/hooks/useRider.js';
import { Button, IconButton } from '../Button.js';
import { Row, Stack } from '../Stack.js';
import { Text } from '../Text.js';
import { RemoteImage } from './RemoteImage.js';

export const PHOTO_SOURCES = Object.entries({ camera: Camera, gallery: Images });

/** A form's optional photo. `value` is a `photoId` for a write made with `definePhotoWrite`, or null. */
export function PhotoField({ label, value, onChange }) {
  const { t } = useTranslation();
  const { uploads } = useRider();

  async function pick(source) {
    const photoId = await uploads.pick(source);
    if (photoId) onChange(photoId);
  }

  function remove() {
    onChange(null);
    return uploads.remove(value);
  }

  return (
    <Stack gap={6}>
      <Text variant="smallStrong" color="muted">
        {label}
      </Text>
      {value ? (
        <View>
          <RemoteImage photoId={value} label={t('photo.chosen')} style={styles.preview} />
          <IconButton icon={X} label={t('photo.remove')} onPress={remove} style={styles.remove} />
        </View>
      ) : (
        <Row gap={8} wrap>
          {PHOTO_SOURCES.map(([source, icon]) => (
            <Button
              key={source}
              small
              grow
              variant="secondary"
              icon={icon}
              label={t(`photo.${source}`)}
              onPress={() => pick(source)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 16 / 9 },
  remove: { position: 'absolute', top: 8, right: 8 },
});
