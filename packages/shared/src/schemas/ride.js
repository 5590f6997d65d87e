import { z } from 'zod';
import { countPackedPoints, packTrack, unpackTrack } from '../calc/packedTrack.js';
import { TIME_ZONES } from '../constants/regions.js';
import { id, latitude, line, longitude, timestamp } from './common.js';
import { problem } from './problems.js';
import { namedRider } from './social.js';

export const MAX_POINTS = 200_000;
const MAX_CHUNKS = 200;
export const MAX_COLLABORATORS = 50;

export const rideTitle = line(100);

// Phones report an unknown speed or accuracy as a negative number.
const measure = z.number().max(1e9).nullish();

const trackPoint = z.object({
  t: z.number('Must be a time in epoch milliseconds').min(0).max(Date.UTC(2200, 0)),
  lat: latitude,
  lng: longitude,
  speedMs: measure,
  accuracyM: measure,
  segment: z.int().min(0).max(1e9).nullish(),
});

// Stops at the first bad point: listing the faults of every one would cost far more than reading a good ride.
function checkPoints(points, context) {
  if (!Array.isArray(points)) return points;
  if (points.length > MAX_POINTS) {
    context.addIssue({ code: 'too_big', origin: 'array', maximum: MAX_POINTS, inclusive: true });
    return z.NEVER;
  }
  const index = points.findIndex((point) => !trackPoint.safeParse(point).success);
  if (index < 0) return points;
  const [issue] = trackPoint.safeParse(points[index]).error.issues;
  context.addIssue({ ...issue, path: [index, ...issue.path] });
  return z.NEVER;
}

const packedPoints = z
  .array(z.string())
  .max(MAX_CHUNKS, { abort: true })
  .refine((chunks) => chunks.reduce((sum, chunk) => sum + countPackedPoints(chunk), 0) <= MAX_POINTS, {
    ...problem('invalid', `Not a packed track of at most ${MAX_POINTS} points`),
    abort: true,
  })
  .superRefine((chunks, context) => void checkPoints(unpackTrack(chunks), context));

// The filter would keep only the first of them, and save a ride of 0 m.
const isNewestFirst = (points) => points?.length > 2 && points.slice(1).every(({ t }, i) => t < points[i].t);

/** A finished ride with its `points`, or with the far smaller `packedPoints`. It gives the latter. */
export const rideInput = z
  .object({
    id: id.nullish(),
    title: rideTitle.nullish(),
    startedAt: timestamp,
    endedAt: timestamp,
    points: z.preprocess(checkPoints, z.array(trackPoint)).optional(),
    packedPoints: packedPoints.optional(),
    routeId: id.nullish(),
    eventId: id.nullish(),
    collaboratorIds: z.array(id).max(MAX_COLLABORATORS).nullish(),
  })
  .refine((ride) => !ride.points !== !ride.packedPoints, {
    path: ['points'],
    ...problem('required', 'Send either points or packedPoints'),
  })
  .refine((ride) => !(Date.parse(ride.endedAt) < Date.parse(ride.startedAt)), {
    path: ['endedAt'],
    ...problem('invalid', 'Must not be before startedAt'),
  })
  .refine(({ points, startedAt }) => !points?.length || !points.every(({ t }) => t < Date.parse(startedAt)), {
    path: ['points'],
    ...problem('invalid', 'Every point is from before startedAt; t must be in epoch milliseconds'),
  })
  .refine(({ points }) => !isNewestFirst(points), {
    path: ['points'],
    ...problem('invalid', 'Must be in order of time, the oldest first'),
  })
  .transform(({ points, ...ride }) => ({
    ...ride,
    title: ride.title ?? '',
    collaboratorIds: ride.collaboratorIds ?? [],
    packedPoints: ride.packedPoints ?? packTrack(points),
  }));

export const ride = z.object({
  id,
  userId: id,
  title: z.string(),
  startedAt: timestamp,
  endedAt: timestamp,
  distanceM: z.int(),
  movingSec: z.int(),
  avgKmh: z.number(),
  maxKmh: z.number(),
  routeId: id.nullable(),
  eventId: id.nullable(),
  collabGroupId: id.nullable(),
  taggedBy: id.nullable(),
  taggedByName: z.string().nullable(),
  /** Left out of lists. */
  coRiders: z.array(namedRider).optional(),
  status: z.literal('saved').default('saved'),
  synced: z.boolean().default(true),
  localDate: z.string(),
  zoneLabel: z.enum(Object.keys(TIME_ZONES)),
  regionCode: z.string().nullable(),
  unrankedReason: z.enum(['future', 'too_fast']).nullable(),
  /** A rough drawing for lists: one encoded polyline per piece of the track. */
  outline: z.array(z.string()),
});

export const rideWithTrack = ride.extend({
  gaps: z.array(z.object({ startT: z.number(), endT: z.number(), distanceM: z.number() })).optional(),
  points: z.array(trackPoint).optional(),
  packedPoints: z.array(z.string()).optional(),
});
