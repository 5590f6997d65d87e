import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { inTransaction } from '../lib/context.js';
import { findEvent, replacePosterKey } from '../repositories/events.js';
import { findVisibleEvent } from './eventReads.js';
import { notOpen } from './events.js';
import { attachMedia, releaseMedia } from './media.js';

export async function setPoster(ctx, user, eventId, { posterKey }) {
  const { requesterId, status } = await findVisibleEvent(ctx, user, eventId);
  if (requesterId !== user.id)
    throw new ApiError(403, 'forbidden', "Only its organiser can set an event's poster");
  if (status !== 'approved') throw notOpen(status);
  await inTransaction(ctx, async (ctx) => {
    if (!(await replacePosterKey(ctx.db, eventId, posterKey))) return;
    await releaseMedia(ctx, 'poster', eventId);
    await attachMedia(ctx, user, posterKey, 'poster', eventId, { field: 'posterKey' });
  });
  return { posterKey };
}

/** A poster is public, like its event's page, until cancelling the event takes it down. */
export async function maySeePoster({ db }, _user, eventId) {
  const event = await findEvent(db, null, eventId);
  return Boolean(event) && !event.cancelledAt;
}
