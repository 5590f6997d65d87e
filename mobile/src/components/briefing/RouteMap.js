import { hazardOverlays } from '@cyclist-safety/shared/map/hazardOverlays';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { MapView } from '../map/MapView.js';
import { pinOf } from './waypointLooks.js';

const CLOSE_UP_M = 1200;
const MOST_FULL_PINS = 15;

const layerOf = ({ type }) => ['pothole', 'accident_prone', undefined].indexOf(type);

/** The whole route with its waypoints, or a close-up of the `selected` one. */
export function RouteMap({ points, waypoints, selected, onSelect }) {
  const { t } = useTranslation();
  const overlays = useMemo(() => {
    const { lines, areas } = hazardOverlays(waypoints);
    // Later pins lie on top, so the start covers the finish of a loop.
    const stacked = [...waypoints].reverse().sort((a, b) => layerOf(a) - layerOf(b));
    const isCrowded = !selected && waypoints.length > MOST_FULL_PINS;
    return {
      areas,
      lines: [{ id: 'start', points, color: colors.accent }, ...lines],
      pins: stacked.map((each) => ({
        id: each.id,
        lat: each.lat,
        lng: each.lng,
        selected: each === selected,
        ...pinOf(each),
        ...(isCrowded && each.type === 'pothole' && { shape: 'dot' }),
      })),
    };
  }, [points, waypoints, selected]);

  const view = selected
    ? { center: selected, spanM: CLOSE_UP_M, viewKey: selected.id, interactive: true }
    : { fit: points };
  return (
    <MapView
      withStreets
      showsRoute
      label={t('briefing.map')}
      {...view}
      {...overlays}
      onSelect={onSelect}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 240, borderRadius: radii.tile } });
