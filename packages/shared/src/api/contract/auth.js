import { z } from 'zod';
import { profile } from '../../schemas/account.js';
import { email, mobilePhone } from '../../schemas/address.js';
import { omissible } from '../../schemas/common.js';
import { problem } from '../../schemas/problems.js';
import { defineDomain, endpoint } from '../define.js';

export const CODE_DIGITS = 6;

// Carriers put thousands of riders behind one address, so the tight limits are per phone or e-mail.
const PER_NETWORK_ADDRESS = { count: 1200, perSec: 60 };

const withOneAddress = (fields) =>
  z
    .object({ phone: omissible(mobilePhone), email: omissible(email), ...fields })
    .refine((body) => !body.phone !== !body.email, problem('required', 'Send either phone or email'));

const code = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine(
    (typed) => /^\d+$/.test(typed) && typed.length === CODE_DIGITS,
    problem('invalidCode', 'Must be six digits'),
  );

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
const refreshBody = z.object({ refreshToken: z.string().max(1000) });

export const auth = defineDomain('auth', {
  requestCode: endpoint('POST /auth/otp/request', {
    summary: 'Send a one-time code to a phone or e-mail address',
    access: 'public',
    rateLimit: PER_NETWORK_ADDRESS,
    body: withOneAddress({}),
    response: z.object({ expiresInSec: z.int() }),
  }),
  verifyCode: endpoint('POST /auth/otp/verify', {
    summary: 'Exchange a one-time code for tokens, creating the account if it is new',
    access: 'public',
    rateLimit: PER_NETWORK_ADDRESS,
    body: withOneAddress({ code }),
    response: tokens.extend({ user: profile }),
  }),
  refresh: endpoint('POST /auth/refresh', {
    summary: 'Exchange a refresh token for a new pair',
    access: 'public',
    // An SOS may be waiting on this call, and a forged token is refused without touching the database.
    rateLimit: null,
    body: refreshBody.extend({
      couldNotStore: z
        .boolean()
        .optional()
        .describe('The new pair was not stored, so this token stays in use'),
    }),
    response: tokens,
  }),
  signOut: endpoint('POST /auth/sign-out', {
    summary: "Revoke one device's tokens",
    access: 'public',
    rateLimit: PER_NETWORK_ADDRESS,
    body: refreshBody,
  }),
});
