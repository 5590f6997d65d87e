// A camera is `{x, y, scale}`: its centre on a Mercator world of side 1, and that side's length in pixels.
import { clamp } from '../calc/clamp.js';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, squeezeAt } from '../calc/geo.js';
import { boundsOf } from '../calc/geometry.js';

const TILE_PX = 256;
const SMALLEST_SCALE = TILE_PX * 2 ** 2;
const LARGEST_SCALE = TILE_PX * 2 ** 20;
const EQUATOR_M = 360 * METRES_PER_DEGREE;
const MERCATOR_LIMIT_DEGREES = 85;
const FIT_PADDING_PX = 40;
// With the padding, this clears the column of buttons on the right.
const BUTTONS_PADDING_PX = 32;
const TIGHTEST_FIT_M = 300;
const USUAL_SPAN_M = 1500;
const INDONESIA = [95, -11, 141, 6];

export const worldX = (lng) => lng / 360 + 0.5;

export function worldY(lat) {
  const sine = Math.sin(clamp(lat, -MERCATOR_LIMIT_DEGREES, MERCATOR_LIMIT_DEGREES) * RADIANS_PER_DEGREE);
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

export const centreOf = ({ x, y }) => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lng: clamp((x - 0.5) * 360, -180, 180),
});

export const zoomOf = ({ scale }) => Math.log2(scale / TILE_PX);

export const cameraAt = ({ lat, lng }, zoom) => ({
  x: worldX(lng),
  y: worldY(lat),
  scale: TILE_PX * 2 ** zoom,
});

const worldWidthM = (position) => EQUATOR_M * squeezeAt(centreOf(position).lat);

export const toScreen = (camera, { width, height }, { lat, lng }) => ({
  x: (worldX(lng) - camera.x) * camera.scale + width / 2,
  y: (worldY(lat) - camera.y) * camera.scale + height / 2,
});

export const fromScreen = (camera, { width, height }, { x, y }) =>
  centreOf({ x: camera.x + (x - width / 2) / camera.scale, y: camera.y + (y - height / 2) / camera.scale });

/** What the camera sees, as `[west, south, east, north]`. */
export function viewBoxOf(camera, size) {
  const southWest = fromScreen(camera, size, { x: 0, y: size.height });
  const northEast = fromScreen(camera, size, { x: size.width, y: 0 });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export const panBy = ({ x, y, scale }, rightPx, downPx) => ({
  x: clamp(x - rightPx / scale, 0, 1),
  y: clamp(y - downPx / scale, 0, 1),
  scale,
});

/** Zooms so that what lies under the screen position `focus` stays there. */
export function zoomBy(camera, { width, height }, factor, focus = { x: width / 2, y: height / 2 }) {
  const scale = clamp(camera.scale * factor, SMALLEST_SCALE, LARGEST_SCALE);
  const growth = scale / camera.scale - 1;
  return panBy({ ...camera, scale }, (width / 2 - focus.x) * growth, (height / 2 - focus.y) * growth);
}

/** The zoom factor of a wheel event. A trackpad's pinch comes with `ctrlKey` and in far smaller steps. */
export const wheelFactor = ({ deltaY, deltaMode, ctrlKey }) =>
  2 ** clamp(-deltaY / (deltaMode ? 6 : ctrlKey ? 60 : 240), -1, 1);

/** The camera that shows `spanM` across the shorter side around `center`, else all of `bounds`, else Indonesia. */
export function frameView({ width, height }, { bounds, center, spanM = USUAL_SPAN_M, hasButtons }) {
  const shorter = Math.min(width, height);
  const [west, south, east, north] = center ? boundsOf([center]) : (bounds ?? INDONESIA);
  const middle = { x: (worldX(west) + worldX(east)) / 2, y: (worldY(south) + worldY(north)) / 2 };
  const padding = 2 * Math.min(FIT_PADDING_PX, shorter / 6);
  const buttonsPx = hasButtons && !center ? BUTTONS_PADDING_PX : 0;
  const scale = Math.min(
    (shorter * worldWidthM(middle)) / (center ? spanM : TIGHTEST_FIT_M),
    (width - padding - buttonsPx) / (worldX(east) - worldX(west)),
    (height - padding) / (worldY(south) - worldY(north)),
  );
  return panBy({ ...middle, scale: clamp(scale, SMALLEST_SCALE, LARGEST_SCALE) }, -buttonsPx / 2, 0);
}

/** The longest round distance that fits in `mostPx`, as `{label, widthPx}`. */
export function scaleBarOf(camera, mostPx = 96) {
  const metresPerPx = worldWidthM(camera) / camera.scale;
  const decade = 10 ** Math.floor(Math.log10(mostPx * metresPerPx));
  const metres = decade * ([5, 2].find((step) => step * decade <= mostPx * metresPerPx) ?? 1);
  return { label: metres < 1000 ? `${metres} m` : `${metres / 1000} km`, widthPx: metres / metresPerPx };
}
