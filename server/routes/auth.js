import { contract } from '@cyclist-safety/shared/contract';
import { closeSession, refreshSession } from '../services/sessions.js';
import { sendCode, signInWithCode } from '../services/signIn.js';
import { handle } from './handle.js';

const { auth } = contract;

export const authHandlers = [
  handle(auth.requestCode, (ctx, { body, language }) => sendCode(ctx, body, language)),
  handle(auth.verifyCode, (ctx, { body, language }) => signInWithCode(ctx, body, language)),
  // An SOS may be waiting for a new token.
  handle(auth.refresh, (ctx, { body }) => refreshSession(ctx, body), { isUrgent: true }),
  handle(auth.signOut, (ctx, { body }) => closeSession(ctx, body.refreshToken)),
];
