import { contract } from '@cyclist-safety/shared/contract';
import { reportPosition, startShare, stopShare } from '../services/liveShares.js';
import { viewShare } from '../services/liveView.js';
import { handle } from './handle.js';

const { live } = contract;

export const liveHandlers = [
  handle(live.start, (ctx, { user, body }) => startShare(ctx, user, body.id)),
  handle(live.move, (ctx, { session, params, body }) => reportPosition(ctx, session, params.slug, body), {
    checksSession: true,
  }),
  handle(live.stop, (ctx, { user, params }) => stopShare(ctx, user, params.slug)),
  handle(live.view, (ctx, { params }) => viewShare(ctx, params.slug)),
];
