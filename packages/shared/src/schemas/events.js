import { z } from 'zod';
import { placeCheckpoints } from '../briefing/checkpoints.js';
import { decodePolyline } from '../calc/polyline.js';
import { measureRoute } from '../calc/routeMeasure.js';
import { DEFAULT_PACE_KMH, FARTHEST_CHECKPOINT_M, MAX_CHECKPOINTS } from '../constants/events.js';
import { id, latitude, line, longitude, omissible, timestamp, typedNumber } from './common.js';
import { mediaKey } from './media.js';
import { turn } from './planner.js';
import { problem } from './problems.js';
import { routeLine } from './routeLine.js';

const checkpoint = z.object({ name: line(60).min(1), lat: latitude, lng: longitude });

/** What a briefing is compiled from. */
export const eventPlan = z
  .object({
    startsAt: timestamp,
    routePolyline: routeLine,
    checkpoints: z.array(checkpoint).max(MAX_CHECKPOINTS, { abort: true }).default([]),
    paceKmh: typedNumber(z.number().min(8).max(45)).default(DEFAULT_PACE_KMH),
  })
  .superRefine(({ routePolyline, checkpoints }, context) => {
    const placed = placeCheckpoints(measureRoute(decodePolyline(routePolyline)), checkpoints);
    for (const [index, { name, atM }] of placed.entries()) {
      const found = problem('farFromRoute', `"${name}" lies over ${FARTHEST_CHECKPOINT_M} m from the route`);
      if (atM === null) context.addIssue({ code: 'custom', path: ['checkpoints', index, 'lat'], ...found });
    }
  });

export const eventRequest = eventPlan.safeExtend({ id: omissible(id), title: line(100).min(1) });

/** Not part of the schema, because the phone and the server each judge it by their own clock. */
export const pastStartProblem = (startsAt, now) =>
  Date.parse(startsAt) > now
    ? null
    : { path: 'startsAt', reason: 'pastStart', message: 'This time has passed; choose a later one' };

// A note's further values depend on its code: docs/events.md lists them.
const note = z.looseObject({
  code: z.string(),
  severity: z.enum(['danger', 'caution', 'advice']),
  lesson: z.string().nullable(),
});

export const briefing = z.object({
  lengthM: z.int(),
  regionCode: z.string().nullable(),
  startPlace: z.string().nullable(),
  warnings: z.array(note),
  etiquette: z.array(note),
  plan: z.object({
    paceKmh: z.number(),
    stopMin: z.number(),
    finishAt: z.iso.datetime(),
    stops: z.array(checkpoint.extend({ atKm: z.number(), arrivesAt: z.iso.datetime() })),
  }),
});

export const eventSummary = z.object({
  id,
  requesterId: id,
  organiserName: z.string().nullable(),
  title: z.string(),
  startsAt: z.iso.datetime(),
  timeZone: z.string(),
  regionCode: z.string().nullable(),
  startPlace: z.string().nullable(),
  lengthM: z.int(),
  status: z.enum(['pending', 'approved', 'rejected', 'cancelled', 'done']),
  rejectReason: z.string().nullable(),
  memberCount: z.int(),
  isMember: z.boolean(),
});

export const event = eventSummary.extend({
  ...briefing.shape,
  routePolyline: z.string(),
  checkpoints: z.array(checkpoint),
  turns: z.array(turn),
  clearedHazardCount: z.int(),
  url: z.string(),
  posterKey: mediaKey.nullable(),
});

export const eventPoster = z.object({ posterKey: mediaKey });

/** What anyone with the link may see. It names no rider. */
export const invitation = event
  .pick({
    id: true,
    title: true,
    startsAt: true,
    regionCode: true,
    startPlace: true,
    lengthM: true,
    status: true,
    routePolyline: true,
    plan: true,
    posterKey: true,
  })
  .extend({ hazardCount: z.int(), needsLights: z.boolean() });
