import { z } from 'zod';
import { haversineM } from '../calc/geo.js';
import { boundsOf, chainsOf, outlineOf, toPoint } from '../calc/geometry.js';
import { isInsideRings, isSimpleRing } from '../calc/rings.js';
import { problem } from './problems.js';

const MOST_POSITIONS = 2000;
const MOST_NUMBERS = 4 * MOST_POSITIONS;
const WIDEST_M = 100_000;
const TOO_DETAILED = problem('tooDetailed', `A geometry may have at most ${MOST_POSITIONS} positions`);

const ORDER = 'A position is [longitude, latitude], in that order';
const degrees = (limit) => z.number(ORDER).min(-limit, ORDER).max(limit, ORDER);

// GeoJSON allows an altitude, which nothing here needs.
const position = z
  .tuple([degrees(180), degrees(90)], z.number(), ORDER)
  .overwrite((values) => values.slice(0, 2));

const shapeOf = (type, coordinates) => z.object({ type: z.literal(type), coordinates });
const isClosed = (ring) => String(ring[0]) === String(ring[ring.length - 1]);

function problemOf(geometry) {
  const [outer, ...holes] = chainsOf(geometry);
  if (outer.length + holes.flat().length > MOST_POSITIONS) return TOO_DETAILED;
  const [west, south, east, north] = boundsOf(outlineOf(geometry));
  const acrossM = haversineM({ lat: south, lng: west }, { lat: north, lng: east });
  if (acrossM > WIDEST_M) return problem('tooWide', `A geometry may be at most ${WIDEST_M / 1000} km across`);
  if (geometry.type === 'LineString' && acrossM === 0)
    return problem('noLength', 'A line needs two different positions');
  if (geometry.type !== 'Polygon') return null;
  if (!geometry.coordinates.every(isClosed))
    return problem('invalid', 'A ring must end at its first position');
  if (!geometry.coordinates.every(isSimpleRing))
    return problem('tangledArea', 'A ring must enclose an area and may not cross itself');
  const areHolesInside = holes.flat().every((corner) => isInsideRings(toPoint(corner), [outer]));
  return areHolesInside ? null : problem('invalid', "A polygon's holes must lie inside its first ring");
}

// Counted first, because naming the fault of each of 100,000 values would hold up the server.
function refuseFlood(geometry, context) {
  if ([geometry?.coordinates].flat(4).length <= MOST_NUMBERS) return geometry;
  context.addIssue({ code: 'custom', ...TOO_DETAILED });
  return z.NEVER;
}

const checkedShape = z
  .discriminatedUnion(
    'type',
    [
      shapeOf('Point', position),
      shapeOf('LineString', z.array(position).min(2)),
      shapeOf('Polygon', z.array(z.array(position).min(4)).min(1)),
    ],
    'Must be a GeoJSON Point, LineString or Polygon',
  )
  .superRefine((geometry, context) => {
    const found = context.issues.length === 0 && problemOf(geometry);
    if (found) context.addIssue({ code: 'custom', ...found });
  });

/** A GeoJSON Point, LineString or Polygon from a caller. */
export const geometryInput = z.preprocess(refuseFlood, checkedShape);

/** One that was checked when it was stored. */
export const storedGeometry = z.object({
  type: z.enum(['Point', 'LineString', 'Polygon']),
  coordinates: z.array(z.unknown()),
});
