import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRoute, pointAt } from '@cyclist-safety/shared/calc/routeMeasure';
import { repeat } from '../src/components/drawing/shapes.js';

const CENTRE = { lat: -7.78, lng: 110.37 };
const SUNDAY_MORNING = Date.parse('2027-01-03T05:42:00+07:00');
// prettier-ignore
const LOOP_CORNERS = [[0, -12], [-8, -12], [-8, -6], [-14, -6], [-14, 3], [-6, 3], [-6, 8], [-9, 8], [-9, 15], [3, 15], [3, 10], [12, 10], [12, 1], [6, 1], [6, -4], [11, -4], [11, -15], [4, -15], [4, -12], [0, -12]];

// An invented town: a grid of blocks, bent so that no street is straight.
const junction = (blockM, x, y) =>
  offsetPoint(
    CENTRE,
    blockM * (x + 0.22 * y + 1.5 * Math.sin(y / 3.7) + 0.25 * Math.sin(y * 1.1 + x / 2)),
    blockM * (y - 0.16 * x + 1.4 * Math.sin(x / 3.1 + 1) + 0.25 * Math.sin(x * 0.9 - y / 3)),
  );

const street = (blockM, [x1, y1], [x2, y2]) => {
  const steps = 3 * Math.max(Math.abs(x2 - x1), Math.abs(y2 - y1));
  return repeat(steps + 1, (step) =>
    junction(blockM, x1 + ((x2 - x1) * step) / steps, y1 + ((y2 - y1) * step) / steps),
  );
};

const loopOf = (blockM) =>
  LOOP_CORNERS.slice(1).flatMap((corner, index) => street(blockM, LOOP_CORNERS[index], corner));
const blockFor = (distanceM) => distanceM / measureRoute(loopOf(1)).lengthM;

function fixesAlong(line, count) {
  const route = measureRoute(line);
  let t = SUNDAY_MORNING;
  return repeat(count, (index) => {
    const share = index / (count - 1);
    const speedMs =
      7 + 1.7 * Math.sin(share * 9 - 3.4) + 1.1 * Math.sin(share * 31) + 0.7 * Math.sin(share * 83);
    t += index && Math.round((1000 * route.lengthM) / (count - 1) / speedMs);
    return { ...pointAt(route, share * route.lengthM), t, speedMs, accuracyM: 5 };
  });
}

/** A loop through the invented town, at a speed that keeps changing. */
export const loopFixes = (distanceM, count) => fixesAlong(loopOf(blockFor(distanceM)), count);

export const straightFixes = (eastM, northM, count) =>
  fixesAlong([CENTRE, offsetPoint(CENTRE, eastM, northM)], count);

/** The streets around `loopFixes(distanceM)`, as the server would send them. */
export function townStreets(distanceM) {
  const encode = (from, to) => encodePolyline(street(blockM, from, to));
  const blockM = blockFor(distanceM);
  const isBuilt = (x, y, way) =>
    Math.abs(Math.sin(x * 12.9898 + y * 78.233 + way) * 43758.5453) % 1 < 0.95 - Math.hypot(x, y * 0.7) / 55;
  return {
    major: [-24, -14, -6, 3, 12, 22].flatMap((line) => [
      encode([line, -50], [line, 50]),
      encode([-40, line], [40, line]),
    ]),
    minor: repeat(61 * 91, (index) => [(index % 61) - 30, Math.floor(index / 61) - 45]).flatMap(([x, y]) =>
      [0, 1].filter((way) => isBuilt(x, y, way)).map((way) => encode([x, y], [x + way, y + 1 - way])),
    ),
  };
}
