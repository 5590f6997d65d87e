import Check from 'lucide-react-native/icons/check';
import { memo, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/index.js';
import { PictureView } from '../../components/pictures/PictureView.js';
import { LAYOUTS } from '../../components/rideCard/layouts/index.js';
import { colors, layout as sizes, radii, tones } from '../../theme/index.js';

const TILE_WIDTH = 74;
const THUMBNAIL_HEIGHT = 72;

const Tile = memo(function Tile({ kit, name, picture, isChosen, onChange }) {
  const { t } = useTranslation();
  const label = t(`cards.layout.${name}`);
  const width = Math.min(TILE_WIDTH - 12, (THUMBNAIL_HEIGHT * picture.width) / picture.height);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={label}
      onPress={() => onChange(name)}
      style={styles.tile}
    >
      <View style={[styles.ring, isChosen && styles.chosen]}>
        <PictureView kit={kit} picture={picture} width={Math.floor(width)} />
        {isChosen && (
          <View style={styles.tick}>
            <Check color={colors.white} size={12} strokeWidth={4} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={isChosen ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** A thumbnail of each layout, with the chosen one kept in view. */
export function LayoutStrip({ kit, pictureOf, layout, onChange }) {
  const { t } = useTranslation();
  const thumbnailOf = useDeferredValue(pictureOf);
  const scroller = useRef(null);
  const hasOpened = useRef(false);
  const [width, setWidth] = useState(0);
  const names = Object.keys(LAYOUTS);
  const x = Math.max(0, (names.indexOf(layout) + 0.5) * TILE_WIDTH - width / 2);
  useEffect(() => {
    if (!width) return;
    // The first pictures are being drawn as the strip opens, which would stall a glide halfway.
    scroller.current.scrollTo({ x, animated: hasOpened.current });
    hasOpened.current = true;
  }, [width, x]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={t('cards.layouts')}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {names.map((name) => (
        <Tile
          key={name}
          {...{ kit, name, onChange }}
          picture={thumbnailOf(name)}
          isChosen={name === layout}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
  tiles: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 8, paddingTop: 6 },
  tile: { width: TILE_WIDTH, alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: 10 },
  chosen: { borderColor: tones.dark.accent },
  tick: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.white,
    backgroundColor: colors.accent,
  },
});
