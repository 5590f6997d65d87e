import { z } from 'zod';

/** `street` is the one turned into. */
export const turn = z.object({
  atM: z.number(),
  lat: z.number(),
  lng: z.number(),
  direction: z.enum(['slight_left', 'left', 'sharp_left', 'slight_right', 'right', 'sharp_right', 'u_turn']),
  street: z.string().nullable(),
});

/** A part of a route that follows trunk or primary roads. */
export const mainRoadStretch = z.object({
  fromKm: z.number(),
  toKm: z.number(),
  name: z.string().nullable(),
});
