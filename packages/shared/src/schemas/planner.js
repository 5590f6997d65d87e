import { z } from 'zod';
import { pathLengthM } from '../calc/geo.js';
import { MAX_LOOP_KM, MAX_WAYPOINTS, MIN_LOOP_KM } from '../constants/planner.js';
import { bboxQuery } from './bbox.js';
import { latitude, longitude, typedNumber } from './common.js';
import { storedGeometry } from './geometry.js';
import { problem } from './problems.js';

const LONGEST_DIRECTIONS_KM = 1000;
const WIDEST_STREETS_DEG = 5;

/** `street` is the one turned into. */
export const turn = z.object({
  atM: z.number(),
  lat: z.number(),
  lng: z.number(),
  direction: z.enum(['slight_left', 'left', 'sharp_left', 'slight_right', 'right', 'sharp_right', 'u_turn']),
  street: z.string().nullable(),
});

export const loopRequest = z.object({
  lat: latitude,
  lng: longitude,
  distanceKm: typedNumber(z.number().min(MIN_LOOP_KM).max(MAX_LOOP_KM)),
  variant: z.int().min(0).max(1_000_000).default(0),
});

export const directionsRequest = z.object({
  waypoints: z
    .array(z.object({ lat: latitude, lng: longitude }))
    .min(2)
    .max(MAX_WAYPOINTS)
    .refine(
      (points) => !(pathLengthM(points) > LONGEST_DIRECTIONS_KM * 1000),
      problem('routeTooLong', `The waypoints may span at most ${LONGEST_DIRECTIONS_KM} km`),
    ),
});

export const streetsQuery = z.object({
  bbox: bboxQuery.refine(
    ([west, south, east, north]) => Math.max(east - west, north - south) <= WIDEST_STREETS_DEG,
    problem('invalid', `Must be at most ${WIDEST_STREETS_DEG} degrees across`),
  ),
});

export const plannedRoute = z.object({ polyline: z.string(), lengthM: z.int(), turns: z.array(turn) });

export const hazardWarning = z.object({
  code: z.literal('hazard'),
  hazardId: z.string(),
  type: z.string(),
  place: z.string(),
  atKm: z.number(),
  untilKm: z.number(),
  lat: z.number(),
  lng: z.number(),
  geometry: storedGeometry,
});

export const plannedLoop = plannedRoute.extend({ repeatedM: z.int(), warnings: z.array(hazardWarning) });
