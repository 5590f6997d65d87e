import { z } from 'zod';
import { id, omissible, paragraphs, timestamp } from './common.js';
import { mediaKey } from './media.js';

export const storyInput = z.object({
  id: omissible(id),
  mediaKey,
  caption: paragraphs(500)
    .nullish()
    .transform((caption) => caption?.replace(/\n\s*\n/g, '\n\n') ?? ''),
});

export const story = z.object({
  id,
  userId: id,
  displayName: z.string().nullable(),
  mediaKey,
  caption: z.string(),
  createdAt: timestamp,
  expiresAt: timestamp,
  isSeen: z.boolean(),
  /** Null for everyone but the author. */
  viewCount: z.int().nullable(),
});

export const storyViewer = z.object({ id, displayName: z.string().nullable(), viewedAt: timestamp });
