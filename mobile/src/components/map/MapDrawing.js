import { toScreen } from '@cyclist-safety/shared/map/camera';
import { areaPath, gridPath, linePath } from '@cyclist-safety/shared/map/linePaths';
import { areaStroke, GRID_CELLS_PX, lineStroke } from '@cyclist-safety/shared/map/looks';
import { pinBatches } from '@cyclist-safety/shared/map/pinBatches';
import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { MAP_FONT, PinMarks } from './PinMarks.js';
import { Streets } from './Streets.js';

const Ground = memo(function Ground({ camera, size, base, names, withStreets }) {
  return (
    <>
      {Object.entries(GRID_CELLS_PX).map(([weight, cellPx]) => (
        <Path key={weight} d={gridPath(camera, size, cellPx)} stroke={base[weight]} fill="none" />
      ))}
      {withStreets && <Streets {...{ camera, size, base }} />}
      {names.map((place) => (
        <Text
          key={place.name}
          {...toScreen(camera, size, place)}
          fill={base.name}
          fontWeight="500"
          fontFamily={MAP_FONT}
          fontSize={12}
          textAnchor="middle"
        >
          {place.name}
        </Text>
      ))}
    </>
  );
});

const Line = memo(function Line({ points, camera, size, ...look }) {
  const d = linePath(points, camera, size);
  return d ? <Path testID="map-line" d={d} {...lineStroke(look)} /> : null;
});

const Area = memo(function Area({ rings, camera, size, ...look }) {
  return <Path testID="map-area" d={areaPath(rings, camera, size)} {...areaStroke(look)} />;
});

export const MapDrawing = memo(function MapDrawing({
  base,
  names,
  withStreets,
  lines,
  areas,
  pins,
  ...view
}) {
  return (
    <Svg {...view.size}>
      <Ground {...view} {...{ base, names, withStreets }} />
      {areas.map(({ id, rings, color, dashed }) => (
        <Area key={id} {...view} {...{ rings, color, dashed }} />
      ))}
      {lines.map(({ id, points, color, width, dashed }) => (
        <Line key={id} {...view} {...{ points, color, width, dashed }} />
      ))}
      {pinBatches(pins, view.camera, view.size).map(({ key, ...batch }) => (
        <PinMarks key={key} {...batch} />
      ))}
    </Svg>
  );
});
