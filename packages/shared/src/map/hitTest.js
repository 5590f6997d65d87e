import { clamp } from '../calc/clamp.js';
import { isInsideRings } from '../calc/rings.js';
import { fromScreen, toScreen } from './camera.js';
import { visibleRuns } from './linePaths.js';

const PIN_REACH_PX = 24;
const LINE_REACH_PX = 16;

function distanceToSegment(spot, from, to) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((spot.x - from.x) * dx + (spot.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = clamp(along, 0, 1);
  return Math.hypot(from.x + share * dx - spot.x, from.y + share * dy - spot.y);
}

/** The overlay under a finger: the nearest pin within reach, else a line, else an area. */
export function overlayAt(spot, { pins, lines, areas }, camera, size) {
  let nearestPin = null;
  let leastPx = PIN_REACH_PX;
  for (const pin of pins) {
    const { x, y } = toScreen(camera, size, pin);
    const awayPx = Math.hypot(x - spot.x, y - spot.y);
    if (awayPx <= leastPx) [nearestPin, leastPx] = [pin, awayPx];
  }
  const isNear = (run) =>
    run.some((to, i) => i > 0 && distanceToSegment(spot, run[i - 1], to) <= LINE_REACH_PX);
  const closed = (ring) => [...ring, ring[0]].map(({ lat, lng }) => [lng, lat]);
  return (
    nearestPin ??
    lines.find(({ points }) => visibleRuns(points, camera, size).some(isNear)) ??
    areas.find(({ rings }) => isInsideRings(fromScreen(camera, size, spot), rings.map(closed)))
  );
}
