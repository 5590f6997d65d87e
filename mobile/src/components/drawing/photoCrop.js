import { clamp } from '@cyclist-safety/shared/calc/clamp';

const MAX_ZOOM = 3;

/** How a photo lies in its frame. `x` and `y` say how much of the part that is cut off lies left and above. */
export const CENTRED = { x: 0.5, y: 0.5, zoom: 1 };

/** The part of a photo, in its own pixels, that covers a frame. */
export function cropOf(photo, { x, y, zoom }, frame) {
  const scale = Math.max(frame.w / photo.width, frame.h / photo.height) * zoom;
  const [width, height] = [frame.w / scale, frame.h / scale];
  return { x: (photo.width - width) * x, y: (photo.height - height) * y, width, height };
}

/** The placing after a drag of `dx`, `dy` across the frame. The photo never leaves an edge bare. */
export function dragged(photo, placing, frame, { dx, dy }) {
  const crop = cropOf(photo, placing, frame);
  const shift = (share, distance, spare) =>
    spare < 1 ? share : clamp(share - (distance * crop.width) / frame.w / spare, 0, 1);
  return {
    ...placing,
    x: shift(placing.x, dx, photo.width - crop.width),
    y: shift(placing.y, dy, photo.height - crop.height),
  };
}

export const zoomed = (placing, factor) => ({ ...placing, zoom: clamp(placing.zoom * factor, 1, MAX_ZOOM) });
