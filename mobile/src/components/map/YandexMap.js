import { cameraAt, centreOf, zoomOf } from '@cyclist-safety/shared/map/camera';
import {
  AREA_EDGE_PX,
  AREA_OPACITY,
  dashesOf,
  LINE_WIDTH_PX,
  lookOf,
  PIN_BOX_PX,
} from '@cyclist-safety/shared/map/looks';
import { thinLine } from '@cyclist-safety/shared/map/thinLine';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker, Polygon, Polyline, Yamap } from '../../device/mapKit.js';
import { PinIcon } from './PinMarks.js';

const FILL_ALPHA = Math.round(AREA_OPACITY * 255).toString(16);
const PINS_Z_INDEX = 100_000;

const toMapKit = ({ lat, lng }) => ({ lat, lon: lng });
const fromMapKit = ({ lat, lon }) => ({ lat, lng: lon });

const Line = memo(function Line({ points, color, width = LINE_WIDTH_PX, dashed, zIndex }) {
  const [dashLength, gapLength] = dashed ? dashesOf(width) : [];
  if (points.length < 2) return null;
  return (
    <Polyline
      points={thinLine(points).map(toMapKit)}
      strokeColor={color}
      strokeWidth={width}
      handled={false}
      {...{ dashLength, gapLength, zIndex }}
    />
  );
});

const Area = memo(function Area({ rings, color }) {
  const [outer, ...holes] = rings.map((ring) => ring.map(toMapKit));
  return (
    <Polygon
      points={outer}
      innerRings={holes}
      fillColor={color + FILL_ALPHA}
      strokeColor={color}
      strokeWidth={AREA_EDGE_PX}
      handled={false}
      zIndex={0}
    />
  );
});

// MapKit takes one picture of a marker's view, so its key holds its look and only its position can change.
const Pin = memo(
  function Pin({ pin }) {
    return (
      <Marker point={toMapKit(pin)} handled={false} zIndex={PINS_Z_INDEX}>
        <View collapsable={false} style={styles.pin}>
          <PinIcon pin={pin} size={PIN_BOX_PX} />
        </View>
      </Marker>
    );
  },
  (before, after) => before.pin.lat === after.pin.lat && before.pin.lng === after.pin.lng,
);

/** MapKit's view. No overlay handles its own tap, so that one hit test serves every renderer. */
export function YandexMap({
  camera,
  overlays,
  dark,
  interactive,
  onTiles,
  onHold,
  onMove,
  onTap,
  onLongPress,
}) {
  const map = useRef(null);
  const shownCamera = useRef(camera);
  const [initialRegion] = useState(() => ({ ...toMapKit(centreOf(camera)), zoom: zoomOf(camera) }));

  useEffect(() => {
    if (shownCamera.current !== camera) map.current.setCenter(toMapKit(centreOf(camera)), zoomOf(camera));
    shownCamera.current = camera;
  }, [camera]);

  function settle({ nativeEvent: { point, zoom, reason } }) {
    if (reason === 'GESTURES') onMove((shownCamera.current = cameraAt(fromMapKit(point), zoom)));
    onHold(false);
  }

  return (
    <Yamap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      nightMode={Boolean(dark)}
      logoPosition={{ horizontal: 'center', vertical: 'bottom' }}
      rotateGesturesDisabled
      tiltGesturesDisabled
      scrollGesturesDisabled={!interactive}
      zoomGesturesDisabled={!interactive}
      onMapLoaded={onTiles}
      onCameraPositionChange={({ nativeEvent: { reason, finished } }) =>
        onHold(reason === 'GESTURES' && !finished)
      }
      onCameraPositionChangeEnd={settle}
      onMapPress={({ nativeEvent }) => onTap(fromMapKit(nativeEvent))}
      onMapLongPress={({ nativeEvent }) => onLongPress?.(fromMapKit(nativeEvent))}
    >
      {overlays.areas.map(({ id, rings, color }) => (
        <Area key={id} {...{ rings, color }} />
      ))}
      {overlays.lines.map(({ id, points, color, width, dashed }, index) => (
        <Line key={id} zIndex={index + 1} {...{ points, color, width, dashed }} />
      ))}
      {overlays.pins.map((pin) => (
        <Pin key={`${pin.id} ${lookOf(pin)}`} pin={pin} />
      ))}
    </Yamap>
  );
}

const styles = StyleSheet.create({ pin: { width: PIN_BOX_PX, height: PIN_BOX_PX } });
