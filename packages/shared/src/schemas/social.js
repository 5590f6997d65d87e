import { z } from 'zod';
import { id } from './common.js';

/** All that one rider learns of another in a list. */
export const namedRider = z.object({
  id,
  displayName: z.string().nullable(),
  regionCode: z.string().nullable(),
});

export const relatedRider = namedRider.extend({ isFollowing: z.boolean(), followsYou: z.boolean() });

export const streakLengths = z.object({ current: z.int(), best: z.int() });
