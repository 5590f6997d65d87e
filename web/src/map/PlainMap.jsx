import { areaPath, gridPath, linePath } from '@cyclist-safety/shared/map/linePaths';
import {
  areaStroke,
  GRID_CELLS_PX,
  lineStroke,
  MAP_BASES,
  pinStrokes,
  pinText,
} from '@cyclist-safety/shared/map/looks';
import { pinBatches } from '@cyclist-safety/shared/map/pinBatches';
import { listenForWheelAndKeys } from '@cyclist-safety/shared/map/wheelAndKeys';
import { memo, useEffect, useRef } from 'react';
import { listenForPointers } from './listenForPointers.js';

const BASE = MAP_BASES.light;

export const PlainMap = memo(function PlainMap({ camera, size, moves, lines, areas, pins }) {
  const surface = useRef(null);
  useEffect(() => listenForPointers(surface.current, moves), [moves]);
  useEffect(() => listenForWheelAndKeys(surface.current, moves), [moves]);

  return (
    <div ref={surface} className="map-layer map-plain" style={{ background: BASE.ground }}>
      <svg {...size} aria-hidden>
        {Object.entries(GRID_CELLS_PX).map(([weight, cellPx]) => (
          <path key={weight} d={gridPath(camera, size, cellPx)} stroke={BASE[weight]} />
        ))}
        {areas.map((area) => (
          <path
            key={area.id}
            className="map-area"
            d={areaPath(area.rings, camera, size)}
            {...areaStroke(area)}
          />
        ))}
        {lines.map((line) => (
          <path
            key={line.id}
            className="map-line"
            d={linePath(line.points, camera, size)}
            {...lineStroke(line)}
          />
        ))}
        {pinBatches(pins, camera, size).map(({ key, pin, spots }) => (
          <g key={key} className="map-pin">
            {pinStrokes(pin, spots).map((stroke, layer) => (
              <path key={layer} {...stroke} />
            ))}
            {pin.text &&
              spots.map((spot, index) => (
                <text key={index} {...pinText(pin, spot)}>
                  {pin.text}
                </text>
              ))}
          </g>
        ))}
      </svg>
    </div>
  );
});
