import { z } from 'zod';
import { paragraphs } from './common.js';
import { problem } from './problems.js';

/** An admin's decision on a hazard report or an event request. Add fields with `safeExtend`. */
export const reviewInput = z
  .object({ status: z.enum(['approved', 'rejected']), reason: paragraphs(500).nullish() })
  .refine(({ status, reason }) => status === 'approved' || Boolean(reason), {
    path: ['reason'],
    ...problem('required', 'A rejection needs a reason, which its author will read'),
  });
