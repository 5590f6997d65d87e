import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { contract } from '@cyclist-safety/shared/contract';
import { cameraAt, toScreen, viewBoxOf, zoomOf } from '@cyclist-safety/shared/map/camera';
import { uncutPath } from '@cyclist-safety/shared/map/linePaths';
import { keepPreviousData } from '@tanstack/react-query';
import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { useApiQuery } from '../../data/hooks/useApi.js';
import { useSettled } from '../../hooks/useSettled.js';
import { snapOutward } from './viewBox.js';

const WIDEST_ZOOM = 11;
const TRACING_ZOOM = 15;
const WIDTHS_PX = { minor: 0.5, major: 0.9 };
const NO_SIZE = { width: 0, height: 0 };

// Thousands of lines are too many to project for each view, so they become two paths that are moved and scaled.
function trace({ minor, major }) {
  const first = major[0] ?? minor[0];
  if (!first) return null;
  const [origin] = decodePolyline(first);
  const camera = cameraAt(origin, TRACING_ZOOM);
  const pathOf = (polylines) => uncutPath(polylines.map(decodePolyline), camera, NO_SIZE);
  return { origin, scale: camera.scale, paths: { minor: pathOf(minor), major: pathOf(major) } };
}

/** The server's own roads, as part of a map's drawing. There are none offline, or where it has no road data. */
export const Streets = memo(function Streets({ camera, size, base }) {
  const zoom = zoomOf(camera);
  const bbox = useSettled(zoom >= WIDEST_ZOOM ? snapOutward(viewBoxOf(camera, size)).join() : null);
  const { data: traced } = useApiQuery(
    contract.planner.streets,
    { query: { bbox } },
    {
      enabled: Boolean(bbox),
      persist: false,
      staleTime: Infinity,
      placeholderData: keepPreviousData,
      select: trace,
    },
  );
  if (!bbox || !traced) return null;

  const { x, y } = toScreen(camera, size, traced.origin);
  const scale = camera.scale / traced.scale;
  const boldness = 1 + Math.max(0, zoom - WIDEST_ZOOM) * 0.9;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill="none" strokeLinejoin="round">
      {Object.entries(traced.paths).map(([kind, d]) => (
        <Path
          key={kind}
          testID="map-streets"
          d={d}
          stroke={base[kind]}
          strokeWidth={(WIDTHS_PX[kind] * boldness) / scale}
        />
      ))}
    </G>
  );
});
