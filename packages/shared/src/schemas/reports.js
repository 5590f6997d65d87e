import { z } from 'zod';
import { id, omissible, paragraphs, timestamp } from './common.js';
import { mediaKey } from './media.js';
import { problem } from './problems.js';

export const REPORT_REASONS = ['spam', 'harassment', 'explicit', 'dangerous', 'impersonation', 'other'];

export const reportGrounds = z.object({ reason: z.enum(REPORT_REASONS), note: paragraphs(500).default('') });

export const reportInput = reportGrounds
  .extend({ id: omissible(id), storyId: omissible(id), userId: omissible(id) })
  .refine(({ storyId, userId }) => !storyId !== !userId, problem('invalid', 'Give either storyId or userId'));

export const report = z.object({
  id,
  userId: id,
  storyId: id.nullable(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  status: z.enum(['pending', 'dismissed', 'removed']),
  createdAt: timestamp,
});

/** The Story's fields are null for a profile, and for a Story that has ended. */
export const queuedReport = report.extend({
  displayName: z.string().nullable(),
  mediaKey: mediaKey.nullable(),
  caption: z.string().nullable(),
  expiresAt: timestamp.nullable(),
});
