import { toScreen } from '@cyclist-safety/shared/map/camera';
import { overlayAt } from '@cyclist-safety/shared/map/hitTest';

/** Selects what lies at `point`, or reports the press. Someone who draws must be able to tap on lines and areas. */
export function answerTap(point, { view: { camera }, size, overlays, onSelect, onPress }) {
  const selectable = onPress ? { ...overlays, lines: [], areas: [] } : overlays;
  const overlay = onSelect && overlayAt(toScreen(camera, size, point), selectable, camera, size);
  if (overlay) onSelect(overlay.id);
  else onPress?.(point);
}
