import { z } from 'zod';
import { line, page, timestamp } from '../../schemas/common.js';
import { defineDomain, endpoint } from '../define.js';

export const achievements = defineDomain('achievements', {
  mine: endpoint('GET /me/achievements', {
    summary: 'Every badge, with the progress made towards it',
    response: page(
      z.object({
        code: z.string(),
        category: z.string(),
        tier: z.string(),
        target: z.int(),
        progress: z.int(),
        earnedAt: timestamp.nullable(),
        isNew: z.boolean(),
      }),
    ),
  }),
  markSeen: endpoint('POST /me/achievements/seen', {
    summary: 'Note that these unlocks have been celebrated',
    body: z.object({ codes: z.array(line(40)).max(200) }),
  }),
});
