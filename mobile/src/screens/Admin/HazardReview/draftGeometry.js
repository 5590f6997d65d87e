import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { anchorOf, toPosition } from '@cyclist-safety/shared/calc/geometry';

const CIRCLE_CORNERS = 24;

const polygonOf = (corners) => ({ type: 'Polygon', coordinates: [[...corners, corners[0]].map(toPosition)] });

function circleAround(centre, radiusM) {
  const angles = Array.from(
    { length: CIRCLE_CORNERS },
    (_, corner) => (2 * Math.PI * corner) / CIRCLE_CORNERS,
  );
  return polygonOf(
    angles.map((angle) => offsetPoint(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle))),
  );
}

/** The ways in which an admin can shape a report. Each gives a geometry, or null while it needs more taps. */
export const SHAPES = {
  reported: ({ reported }) => reported,
  circle: ({ reported, taps, radiusM }) => circleAround(taps.at(-1) ?? anchorOf(reported), radiusM),
  area: ({ taps }) => (taps.length < 3 ? null : polygonOf(taps)),
  path: ({ taps }) => (taps.length < 2 ? null : { type: 'LineString', coordinates: taps.map(toPosition) }),
};
