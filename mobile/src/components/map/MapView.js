import { MAP_BASES } from '@cyclist-safety/shared/map/looks';
import { resized } from '@cyclist-safety/shared/map/viewState';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tone } from '../../theme/Tone.js';
import { ScaleBar, StreetCredit, ZoomButtons } from './MapControls.js';
import { PlainMap } from './PlainMap.js';
import { useCamera } from './useCamera.js';
import { useYandexKey } from './useYandexKey.js';
import { YandexLayer } from './YandexLayer.js';

const NONE = [];

/**
 * The app's map. It needs a size from `style`, and shows `center` with `spanM` across, or else all of `fit`.
 * It is framed again when those change in value, or when `viewKey` does.
 *
 * - `lines`: `{id, points, color, width?, dashed?}`. Keep a line's `points` array, and it is not worked out again.
 * - `areas`: `{id, rings, color, dashed?}`, with rings of `{lat, lng}`; those after the first are holes.
 * - `pins`: `{id, lat, lng, color, shape?, text?, label?, hollow?, selected?}`. Screen readers get the `label`.
 *
 * A tap on an overlay calls `onSelect(id)`, and any other `onPress(point)`. Given both, only pins are selected.
 * `onViewChange([west, south, east, north])` follows each move. Children lie over the map.
 * `withStreets` draws the server's roads for as long as Yandex shows no tiles. `showsRoute` keeps their credit
 * after that too, for a line that was planned on them.
 */
export function MapView({
  dark,
  style,
  label,
  interactive,
  withStreets,
  showsRoute,
  fit,
  center,
  spanM,
  viewKey,
  lines = NONE,
  areas = NONE,
  pins = NONE,
  onViewChange,
  children,
  ...listeners
}) {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);
  const view = useCamera({ size, fit, center, spanM, viewKey, onViewChange, hasButtons: interactive });
  const overlays = useMemo(() => ({ lines, areas, pins }), [lines, areas, pins]);
  const base = MAP_BASES[dark ? 'dark' : 'light'];
  const scene = { view, size, overlays, interactive, listeners };
  const yandexKey = useYandexKey();
  const [hasTiles, setHasTiles] = useState(false);

  return (
    <Tone dark={dark}>
      <View
        role="group"
        aria-label={label ?? t('tabs.map')}
        onLayout={({ nativeEvent: { layout } }) => setSize((old) => resized(old, layout))}
        style={[styles.frame, { backgroundColor: base.ground }, style]}
      >
        {view.camera && (
          <>
            {yandexKey && <YandexLayer {...{ yandexKey, dark, hasTiles }} {...scene} onTiles={setHasTiles} />}
            {!hasTiles && <PlainMap {...{ base, withStreets }} {...scene} />}
            {(showsRoute || (withStreets && !hasTiles)) && <StreetCredit isOverTiles={hasTiles} />}
            <ScaleBar camera={view.camera} size={size} />
            {interactive && <ZoomButtons onZoom={view.zoom} />}
          </>
        )}
        {children}
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', userSelect: 'none' } });
