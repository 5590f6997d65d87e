import { toScreen } from '@cyclist-safety/shared/map/camera';
import { overlayAt } from '@cyclist-safety/shared/map/hitTest';

/** Selects what lies at `point`, or reports the press. Someone who draws must be able to tap on lines and areas. */
export function answerTap(point, { view: { camera }, size, overlays, onSelect, onPress }) {
  const selectable = onPress ? { ...overlays, lines: [], areas: [] } : overlays;
  const overlay = onSelect && overlayAt(toScreen(camera, size, point), selectable, camera, size);
  if (overlay) onSelect(overlay.id);
  else onPress?.(point);
}

/** A map that is only a picture must leave touches to the card or list around it. */
export const takesTouches = (interactive, { onPress, onSelect, onLongPress }) =>
  Boolean(interactive || onPress || onSelect || onLongPress);
