import { toScreen } from './camera.js';
import { lookOf, PIN_BOX_PX } from './looks.js';

const HIDDEN_WITHIN_PX = 12;

/**
 * The pins in view as `{key, pin, spots}`, one for each look, so that hundreds cost a few paths.
 * A pin that one of the same look all but covers is left out.
 */
export function pinBatches(pins, camera, size) {
  const batches = new Map();
  const taken = new Set();
  for (const pin of pins) {
    const { x, y } = toScreen(camera, size, pin);
    if (!(Math.min(x, y, size.width - x, size.height - y) > -PIN_BOX_PX)) continue;
    const key = lookOf(pin);
    const cell = `${key} ${Math.round(x / HIDDEN_WITHIN_PX)} ${Math.round(y / HIDDEN_WITHIN_PX)}`;
    if (taken.has(cell)) continue;
    taken.add(cell);
    if (!batches.has(key)) batches.set(key, { key, pin, spots: [] });
    batches.get(key).spots.push({ x: Math.round(x), y: Math.round(y) });
  }
  return [...batches.values()];
}
