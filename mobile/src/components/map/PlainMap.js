import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { takesTouches } from './answerTap.js';
import { MapDrawing } from './MapDrawing.js';
import { PinTargets } from './PinTargets.js';
import { useMapGesture } from './useMapGesture.js';
import { usePlaceNames } from './usePlaceNames.js';
import { useWheelAndKeys } from './useWheelAndKeys.js';

const MARGIN_PX = 120;
const MOST_STRETCH = 2;

/**
 * The drawing is larger than the map, and is slid and stretched under the fingers. It is drawn again only when
 * its edge would show, or when a zoom ends.
 */
function useSheet({ camera, isHeld }, size) {
  const fresh = () => ({
    camera,
    mapSize: size,
    size: { width: size.width + 2 * MARGIN_PX, height: size.height + 2 * MARGIN_PX },
  });
  const [sheet, setSheet] = useState(fresh);
  const scale = camera.scale / sheet.camera.scale;
  const translateX = (sheet.camera.x - camera.x) * camera.scale;
  const translateY = (sheet.camera.y - camera.y) * camera.scale;
  const covers =
    sheet.size.width * scale - 2 * Math.abs(translateX) >= size.width &&
    sheet.size.height * scale - 2 * Math.abs(translateY) >= size.height;
  const isSharp = isHeld ? scale < MOST_STRETCH : Math.abs(scale - 1) < 0.001;
  if (sheet.mapSize !== size || (sheet.camera !== camera && !(covers && isSharp))) setSheet(fresh());
  return { sheet, transform: [{ translateX }, { translateY }, { scale }] };
}

/** The map without Yandex: a grid, nearby place names and every overlay. */
export function PlainMap({ view, size, overlays, base, withStreets, interactive, listeners }) {
  const { sheet, transform } = useSheet(view, size);
  const gesture = useMapGesture({ view, size, overlays, interactive, ...listeners });
  const surface = useWheelAndKeys(view, interactive);
  const names = usePlaceNames(sheet, interactive && !view.isHeld);
  const isTouchable = takesTouches(interactive, listeners);

  const map = (
    <View
      ref={surface}
      collapsable={false}
      style={[styles.surface, { backgroundColor: base.ground }, !isTouchable && styles.untouchable]}
    >
      <View aria-hidden style={[styles.sheet, styles.untouchable, sheet.size, { transform }]}>
        <MapDrawing camera={sheet.camera} size={sheet.size} {...{ base, names, withStreets }} {...overlays} />
      </View>
      <PinTargets
        pins={overlays.pins}
        camera={view.camera}
        isHeld={view.isHeld}
        size={size}
        onSelect={listeners.onSelect}
      />
    </View>
  );
  if (!isTouchable) return map;
  return (
    <GestureDetector gesture={gesture} touchAction={interactive ? 'none' : 'manipulation'}>
      {map}
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, outlineOffset: -2 },
  sheet: { position: 'absolute', top: -MARGIN_PX, left: -MARGIN_PX },
  untouchable: { pointerEvents: 'none' },
});
