import { DAY_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import jwt from 'jsonwebtoken';
import { unauthorized } from '../lib/errors.js';
import { inTurn } from '../lib/turns.js';
import {
  deleteSession,
  findSessionUser,
  insertSession,
  lockSession,
  markGenerationSeen,
  rotateSession,
} from '../repositories/sessions.js';
import { withRole } from './accounts.js';

const ACCESS_LIFETIME_MS = 60 * MINUTE_MS;
const IDLE_SESSION_LIFETIME_MS = 365 * DAY_MS;
const REFRESH_GRACE_MS = MINUTE_MS;

const inSeconds = (ms) => Math.floor(ms / 1000);

function issueTokens({ secretKey, clock }, { id, generation }) {
  const sign = (claims) =>
    jwt.sign({ sessionId: id, generation, ...claims }, secretKey, { noTimestamp: true });
  return {
    accessToken: sign({ aud: 'access', exp: inSeconds(clock.now() + ACCESS_LIFETIME_MS) }),
    refreshToken: sign({ aud: 'refresh' }),
  };
}

function readToken({ secretKey, clock }, token, audience) {
  try {
    return jwt.verify(token, secretKey, {
      audience,
      algorithms: ['HS256'],
      clockTimestamp: inSeconds(clock.now()),
    });
  } catch {
    throw unauthorized();
  }
}

const renewal = ({ clock }) => ({ now: clock.iso(), expiresAt: clock.iso(IDLE_SESSION_LIFETIME_MS) });

export const openSession = async (ctx, userId) =>
  issueTokens(ctx, await insertSession(ctx.db, { userId, ...renewal(ctx) }));

/** The session that a valid access token names. It may have ended since. */
export function readAccessToken(ctx, accessToken) {
  const { sessionId, generation } = readToken(ctx, accessToken, 'access');
  return { sessionId, generation };
}

export async function findRider(ctx, { sessionId, generation }) {
  const found = await findSessionUser(ctx.db, sessionId);
  if (!found) throw unauthorized();
  const { seenGeneration, ...user } = found;
  if (seenGeneration < generation) await markGenerationSeen(ctx.db, sessionId, generation);
  return withRole(ctx, user);
}

/** The rider whose access token this is. */
export const authenticate = async (ctx, accessToken) => findRider(ctx, readAccessToken(ctx, accessToken));

// A rider can lose the reply and then ride for hours without signal. That must not sign them out, so the
// previous token stays good until the new pair has been used, and for the grace period in any case.
const mayHaveLostReply = (ctx, session, generation) =>
  generation === session.generation - 1 &&
  (session.seenGeneration < session.generation || ctx.clock.iso(-REFRESH_GRACE_MS) < session.rotatedAt);

/** Rotates the refresh token. Use of a spent one means it was copied, and ends the session. */
export async function refreshSession(ctx, { refreshToken, couldNotStore }) {
  const { sessionId, generation } = readToken(ctx, refreshToken, 'refresh');
  const current = await inTurn(ctx, `session:${sessionId}`, async (ctx) => {
    const session = await lockSession(ctx.db, sessionId, ctx.clock.iso());
    if (!session) return null;
    if (generation === session.generation) return rotateSession(ctx.db, { id: sessionId, ...renewal(ctx) });
    if (mayHaveLostReply(ctx, session, generation))
      return couldNotStore ? { id: sessionId, generation } : session;
    await deleteSession(ctx.db, sessionId);
    return null;
  });
  if (!current) throw unauthorized();
  return issueTokens(ctx, current);
}

export const closeSession = (ctx, refreshToken) =>
  deleteSession(ctx.db, readToken(ctx, refreshToken, 'refresh').sessionId);
