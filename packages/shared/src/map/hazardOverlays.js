import { anchorOf, chainsOf, toPoint } from '../calc/geometry.js';

/** Each colour keeps a contrast of 3 with white and with the dark base, and each type has a shape of its own. */
export const HAZARD_LOOKS = {
  accident_prone: { color: '#DC2626', shape: 'alertTriangle' },
  pothole: { color: '#C76A00', shape: 'holeDiamond' },
  safe_path: { color: '#05875F', shape: 'tickSquare' },
};

const shapes = new WeakMap();

// The same arrays each time, which is how a map knows that a line has not changed.
function shapeOf(geometry) {
  if (!shapes.has(geometry))
    shapes.set(geometry, {
      anchor: anchorOf(geometry),
      rings: chainsOf(geometry).map((chain) => chain.map(toPoint)),
    });
  return shapes.get(geometry);
}

/**
 * Hazards, or warnings of them, as a map's `{pins, lines, areas}` under each hazard's id. Each has a pin, and a
 * pending report is hollow and dashed. `labelOf(item)` gives what a screen reader says.
 */
export function hazardOverlays(items, { selectedId, labelOf } = {}) {
  const overlays = { pins: [], lines: [], areas: [] };
  for (const item of items) {
    const { hazardId: id = item.id, type, geometry, status } = item;
    if (!HAZARD_LOOKS[type]) continue;
    const { color, shape } = HAZARD_LOOKS[type];
    const { anchor, rings } = geometry ? shapeOf(geometry) : {};
    const { lat, lng } = item.lat === undefined ? anchor : item;
    const dashed = status === 'pending';
    overlays.pins.push({
      id,
      lat,
      lng,
      color,
      shape,
      hollow: dashed,
      selected: id === selectedId,
      label: labelOf?.(item),
    });
    if (geometry?.type === 'LineString')
      overlays.lines.push({ id, points: rings[0], color, width: 6, dashed });
    if (geometry?.type === 'Polygon') overlays.areas.push({ id, rings, color, dashed });
  }
  return overlays;
}
