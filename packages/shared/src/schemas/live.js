import { z } from 'zod';
import { isOnEarth } from '../calc/fix.js';
import { id, latitude, longitude, timestamp } from './common.js';
import { problem } from './problems.js';

export const slugParams = z.object({ slug: z.string().regex(/^[\w-]{1,64}$/, 'Not a link of this server') });

/** `sentAt` is the phone's time at sending, by which the server corrects `at` for a wrong clock. */
export const livePosition = z
  .object({
    lat: latitude,
    lng: longitude,
    accuracyM: z.number().min(0).nullish(),
    at: timestamp.nullish(),
    sentAt: timestamp.nullish(),
  })
  .refine(isOnEarth, problem('invalid', '0,0 is what a receiver reports when it has no position'));

const lastPosition = {
  lastLat: latitude.nullable().default(null),
  lastLng: longitude.nullable().default(null),
  lastAt: timestamp.nullable().default(null),
};

export const liveShare = z.object({
  id,
  userId: id,
  slug: z.string(),
  url: z.string(),
  startedAt: timestamp,
  expiresAt: timestamp,
  active: z.boolean(),
  ...lastPosition,
});

const liveSos = z.object({
  trigger: z.string(),
  createdAt: timestamp,
  resolvedAt: timestamp.nullable(),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  accuracyM: z.number().nullable(),
  fixAt: timestamp.nullable(),
  place: z.string().nullable(),
});

/** What anyone with the link sees. `now` is the server's time, and `heardAt` the phone's last sign of life. */
export const liveView = z.object({
  active: z.boolean(),
  now: timestamp,
  ...lastPosition,
  sos: liveSos.nullable().default(null),
  riderName: z.string().nullish(),
  zoneLabel: z.string().optional(),
  expiresAt: timestamp.optional(),
  accuracyM: z.number().nullish(),
  heardAt: timestamp.nullish(),
  place: z.string().nullish(),
});
