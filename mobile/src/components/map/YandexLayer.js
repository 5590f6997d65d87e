import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { answerTap, takesTouches } from './answerTap.js';
import { PinTargets } from './PinTargets.js';
import { YandexMap } from './YandexMap.js';

/** Yandex's map. It loads under the plain one, which goes once `onTiles(true)` says there is something to see. */
export function YandexLayer({
  view,
  size,
  overlays,
  interactive,
  listeners,
  dark,
  yandexKey,
  hasTiles,
  onTiles,
}) {
  useEffect(() => () => onTiles(false), [onTiles]);

  return (
    <>
      <View
        aria-hidden={!hasTiles}
        style={[
          StyleSheet.absoluteFill,
          !(hasTiles && takesTouches(interactive, listeners)) && styles.untouchable,
        ]}
      >
        <YandexMap
          {...{ overlays, interactive, dark, yandexKey }}
          camera={view.camera}
          onTiles={() => onTiles(true)}
          onHold={view.hold}
          onMove={view.moveTo}
          onTap={(point) => answerTap(point, { view, size, overlays, ...listeners })}
          onLongPress={listeners.onLongPress}
        />
      </View>
      {hasTiles && (
        <PinTargets
          pins={overlays.pins}
          camera={view.camera}
          size={size}
          onSelect={listeners.onSelect}
          style={styles.untouchable}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
