import { z } from 'zod';
import { id, line, timestamp } from './common.js';
import { hazardWarning, turn } from './planner.js';

export const routeNaming = z.object({ name: line(100).min(1) });

export const routeListing = z.object({
  id,
  ownerId: id,
  name: z.string(),
  lengthM: z.int(),
  shareSlug: z.string().nullable(),
  shareUrl: z.string().nullable(),
  showsEnds: z.boolean(),
  createdAt: timestamp,
});

export const route = routeListing.extend({ polyline: z.string() });

export const guidedRoute = route.extend({ turns: z.array(turn), warnings: z.array(hazardWarning) });

/** `lengthM` is the whole route's. `polylines` are the pieces shown, along which the warnings are measured. */
export const sharedRoute = z.object({
  name: z.string(),
  lengthM: z.int(),
  showsEnds: z.boolean(),
  polylines: z.array(z.string()),
  warnings: z.array(hazardWarning),
});
