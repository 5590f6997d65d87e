import { ROAD_DATA_CREDIT } from '@cyclist-safety/shared/constants/planner';
import { scaleBarOf } from '@cyclist-safety/shared/map/camera';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTone } from '../../theme/Tone.js';
import { IconButton } from '../Button.js';
import { Stack } from '../Stack.js';
import { Text } from '../Text.js';

const THUMBNAIL_PX = 140;

export function ScaleBar({ camera, size }) {
  const tone = useTone();
  if (Math.min(size.width, size.height) < THUMBNAIL_PX) return null;
  const { label, widthPx } = scaleBarOf(camera);
  return (
    <View aria-hidden testID="map-scale" style={styles.scale}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View style={[styles.bar, { width: widthPx, borderColor: tone.muted }]} />
    </View>
  );
}

// Yandex keeps the bottom of its map for its own logo and terms.
export const StreetCredit = ({ isOverTiles }) => (
  <Text
    variant="caption"
    color="muted"
    maxFontSizeMultiplier={1.2}
    style={[styles.credit, isOverTiles ? styles.topLeft : styles.bottomRight]}
  >
    {ROAD_DATA_CREDIT}
  </Text>
);

export const ZoomButtons = memo(function ZoomButtons({ onZoom }) {
  const { t } = useTranslation();
  return (
    <Stack gap={6} style={styles.zoom}>
      <IconButton icon={Plus} label={t('map.zoomIn')} onPress={() => onZoom(2)} />
      <IconButton icon={Minus} label={t('map.zoomOut')} onPress={() => onZoom(0.5)} />
    </Stack>
  );
});

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: 16, bottom: 10, pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
  credit: { position: 'absolute', fontSize: 10, pointerEvents: 'none' },
  topLeft: { top: 2, left: 14 },
  bottomRight: { right: 10, bottom: 0 },
  zoom: { position: 'absolute', top: 12, right: 12 },
});
