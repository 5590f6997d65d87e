import { z } from 'zod';
import { problem } from '../../schemas/problems.js';
import { defineDomain, endpoint } from '../define.js';

export const confirmedWith = (word) =>
  z.object({
    confirm: z
      .string(`Must be "${word}"`)
      .refine((typed) => typed.trim().toUpperCase() === word, problem('notConfirmed', `Must be "${word}"`)),
  });

export const deletion = defineDomain('deletion', {
  request: endpoint('DELETE /me', {
    summary: 'Delete the account, confirmed with the word DELETE',
    body: confirmedWith('DELETE'),
  }),
});
