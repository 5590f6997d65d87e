import { RADIANS_PER_DEGREE, squeezeAt } from './geo.js';
import { measureRoute, pointAt } from './routeMeasure.js';
import { simplifyLine } from './simplify.js';

const LOOK_M = 20;
const WOBBLE_M = 6;
const SAME_CORNER_M = 25;
const CLEAR_TURN_DEG = 45;
const SLIGHT_BELOW_DEG = 55;
const SHARP_FROM_DEG = 125;
const U_TURN_FROM_DEG = 160;

/** Degrees clockwise from north, between two points near each other. */
export const headingDeg = (from, to) =>
  Math.atan2((to.lng - from.lng) * squeezeAt(from.lat), to.lat - from.lat) / RADIANS_PER_DEGREE;

/** From -180 to 180, positive to the right. */
export const headingChangeDeg = (before, after) => ((after - before + 540) % 360) - 180;

/** How far a route's heading changes between entering `fromM` and leaving `toM`. */
const bendDeg = (route, fromM, toM = fromM) =>
  headingChangeDeg(
    headingDeg(pointAt(route, fromM - LOOK_M), pointAt(route, fromM)),
    headingDeg(pointAt(route, toM), pointAt(route, toM + LOOK_M)),
  );

// A corner shows in both lines: GPS wobble bends only the whole line, and a wide curve only its outline.
function findBends(route, minDeg) {
  const corners = simplifyLine(
    route.points.map(({ lat, lng }, index) => ({ lat, lng, atM: route.alongM[index] })),
    WOBBLE_M,
  );
  const outline = measureRoute(corners);
  return corners.flatMap((corner, index) => {
    if (index === 0 || index === corners.length - 1) return [];
    const deg = bendDeg(route, corner.atM);
    const isBend = Math.min(Math.abs(deg), Math.abs(bendDeg(outline, outline.alongM[index]))) >= minDeg;
    return isBend ? [{ ...corner, deg }] : [];
  });
}

function groupIntoCorners(bends) {
  const corners = [];
  for (const bend of bends) {
    const open = corners[corners.length - 1];
    const continues = open && bend.atM - open.first.atM <= SAME_CORNER_M && bend.deg * open.first.deg > 0;
    if (continues) open.last = bend;
    else corners.push({ first: bend, last: bend });
  }
  return corners;
}

function directionOf(route, { first, last }) {
  const deg = Math.abs(bendDeg(route, first.atM, last.atM));
  const side = first.deg > 0 ? 'right' : 'left';
  if (deg >= U_TURN_FROM_DEG) return 'u_turn';
  if (deg >= SHARP_FROM_DEG) return `sharp_${side}`;
  return deg < SLIGHT_BELOW_DEG ? `slight_${side}` : side;
}

/** The turns of a measured route, from its shape alone. */
export const findTurns = (route, minDeg = CLEAR_TURN_DEG) =>
  groupIntoCorners(findBends(route, minDeg)).map((corner) => ({
    atM: Math.round(corner.first.atM),
    lat: corner.first.lat,
    lng: corner.first.lng,
    direction: directionOf(route, corner),
    street: null,
  }));
