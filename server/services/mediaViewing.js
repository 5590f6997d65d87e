import { notFound, unauthorized } from '../lib/errors.js';
import { readPhoto } from '../media/photoStore.js';
import { findLiveMedia } from '../repositories/media.js';
import { MEDIA_AUDIENCES } from './mediaAudiences.js';

const maySee = (ctx, user, { userId, kind, recordId }) =>
  userId === user?.id || MEDIA_AUDIENCES[kind]?.(ctx, user, recordId);

export async function viewMedia(ctx, user, key, size) {
  const media = await findLiveMedia(ctx.db, key, ctx.clock.iso());
  const bytes = media && (await maySee(ctx, user, media)) && (await readPhoto(ctx, media.fileId, size));
  if (!bytes) throw user ? notFound('photo') : unauthorized();
  return bytes;
}
