import { squeezeAt } from '@cyclist-safety/shared/calc/geo';
import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, radii } from '../../theme/index.js';

const SIZE = 76;
const MARGIN = 12;

function pathOf(outline) {
  const pieces = outline.map(decodePolyline);
  const squeeze = squeezeAt(pieces[0]?.[0].lat);
  const flat = pieces.map((piece) => piece.map(({ lat, lng }) => [lng * squeeze, -lat]));
  const ranges = [0, 1].map((axis) => {
    const values = flat.flat().map((point) => point[axis]);
    return [Math.min(...values), Math.max(...values)];
  });
  const scale = (SIZE - 2 * MARGIN) / (Math.max(...ranges.map(([low, high]) => high - low)) || 1);
  const place = (point) =>
    ranges.map(([low, high], axis) => (SIZE / 2 + (point[axis] - (low + high) / 2) * scale).toFixed(1));
  return flat.map((piece) => `M${piece.map(place).join('L')}`).join('');
}

/** A ride's shape, far cheaper in a list than a map. */
export function Thumbnail({ outline }) {
  const path = useMemo(() => pathOf(outline), [outline]);
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Rect width={SIZE} height={SIZE} rx={radii.tile} fill={colors.charcoal} />
      <Path
        d={path}
        fill="none"
        stroke={colors.white}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
