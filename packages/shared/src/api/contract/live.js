import { z } from 'zod';
import { id } from '../../schemas/common.js';
import { livePosition, liveShare, liveView, slugParams } from '../../schemas/live.js';
import { defineDomain, endpoint } from '../define.js';

export const live = defineDomain('live', {
  start: endpoint('POST /live', {
    summary: 'Start sharing. A new id replaces a running share; with no id, a running share is returned',
    body: z.object({ id: id.nullish() }),
    response: liveShare,
  }),
  move: endpoint('PUT /live/:slug', {
    summary: 'Report a position. An older one than the last is ignored',
    params: slugParams,
    body: livePosition,
    // Positions are written in batches, one at a time, so counting them would cost more than taking them.
    rateLimit: null,
  }),
  stop: endpoint('DELETE /live/:slug', {
    summary: 'Stop sharing and erase the position',
    params: slugParams,
  }),
  view: endpoint('GET /live/:slug', {
    summary: 'The shared position and SOS state. A WebSocket on this path sends the same on every change',
    access: 'public',
    params: slugParams,
    response: liveView,
  }),
});
