import { createHmac, randomInt } from 'node:crypto';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { CODE_DIGITS } from '@cyclist-safety/shared/api/contract/auth';
import { spendOrRefuse } from '../lib/rateLimit.js';
import { replaceCode, tryCode } from '../repositories/signInCodes.js';
import { findOrCreateUser } from '../repositories/users.js';
import { readProfile, withRole } from './accounts.js';
import { openSession } from './sessions.js';

const CODE_LIFETIME_SEC = 300;
const MAX_TRIES = 5;
const CODE_BUDGETS = [
  { count: 5, perSec: 15 * 60 },
  { count: 20, perSec: 24 * 3600 },
];

const MESSAGES = {
  id: (code) => ({
    subject: 'Kode masuk Cyclist Safety',
    text: `${code} adalah kode masuk Cyclist Safety Anda. Berlaku lima menit. Jangan berikan kepada siapa pun.`,
  }),
  en: (code) => ({
    subject: 'Your Cyclist Safety code',
    text: `${code} is your Cyclist Safety code. It lasts five minutes. Do not share it.`,
  }),
};

// Keyed, because a million codes, or every phone number, could be hashed in moments.
const hash = ({ secretKey }, ...parts) =>
  createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');

export async function sendCode(ctx, { phone, email }, language) {
  const [to, channel] = phone ? [phone, 'sms'] : [email, 'email'];
  if (ctx.messenger.channels[channel] === 'off') {
    throw new ApiError(400, 'channel_off', `This server cannot send codes by ${channel}`);
  }
  const addressHash = hash(ctx, to);
  for (const budget of CODE_BUDGETS)
    await spendOrRefuse(ctx.db, `code:${budget.perSec}:${addressHash}`, budget);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const expiresAt = ctx.clock.iso(CODE_LIFETIME_SEC * 1000);
  await replaceCode(ctx.db, { addressHash, codeHash: hash(ctx, to, code), expiresAt });
  try {
    await ctx.messenger.send({ to, channel, ...MESSAGES[language](code) });
  } catch (err) {
    ctx.log.error({ err, channel }, 'A sign-in code could not be sent');
    throw new ApiError(503, 'code_not_sent', 'The code could not be sent; try again shortly');
  }
  return { expiresInSec: CODE_LIFETIME_SEC };
}

export async function signInWithCode(ctx, { phone, email, code }, language) {
  const address = phone ?? email;
  const now = ctx.clock.iso();
  const attempt = {
    addressHash: hash(ctx, address),
    codeHash: hash(ctx, address, code),
    now,
    maxTries: MAX_TRIES,
  };
  if (!(await tryCode(ctx.db, attempt)))
    throw new ApiError(401, 'wrong_code', 'The code is wrong or has expired');
  const user = withRole(ctx, await findOrCreateUser(ctx.db, { phone, email, language, now }));
  return { ...(await openSession(ctx, user.id)), user: await readProfile(ctx, user) };
}
