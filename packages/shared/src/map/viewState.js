// A view is `{camera, isHeld}`, with what it was last asked to show and whether a person has moved it since.
import { frameView, panBy, zoomBy } from './camera.js';

export const UNFRAMED_VIEW = { camera: null };

/** The view once it shows what is asked for. It is the same object when nothing new is asked, or a finger is down. */
export function followRequest(view, { size, bounds, center, spanM, viewKey, hasButtons }) {
  const request = `${viewKey} ${center ? spanM : bounds}`;
  const target = center ? `${center.lat} ${center.lng}` : null;
  const isOutdated =
    view.request !== request || view.target !== target || (view.size !== size && !view.isMoved);
  if (!size || !isOutdated || view.isHeld) return view;
  const framed = frameView(size, { bounds, center, spanM, hasButtons });
  // A map that follows a rider keeps the zoom that its reader chose.
  const isMoved = view.isMoved && view.request === request;
  return {
    request,
    target,
    size,
    isMoved,
    camera: isMoved ? { ...framed, scale: view.camera.scale } : framed,
  };
}

/** What a person can do to a view. `update` takes a function from the old view to the new one. */
export function movesFor(update, size) {
  const move = (change) => update((view) => ({ ...view, isMoved: true, camera: change(view.camera) }));
  return {
    pan: (rightPx, downPx) => move((camera) => panBy(camera, rightPx, downPx)),
    zoom: (factor, focus) => move((camera) => zoomBy(camera, size, factor, focus)),
    moveTo: (camera) => move(() => camera),
    hold: (isHeld) => update((view) => (view.isHeld === isHeld ? view : { ...view, isHeld })),
  };
}

/** The size after a measurement. A browser measures a covered map as empty, which must not lose its place. */
export function resized(size, measured) {
  const [width, height] = [Math.round(measured.width), Math.round(measured.height)];
  return width && height && (width !== size?.width || height !== size?.height) ? { width, height } : size;
}
