import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import { idTaken, invalidField } from '../lib/errors.js';
import { cleanPhoto } from '../media/cleanPhoto.js';
import { removePhoto, writePhoto } from '../media/photoStore.js';
import {
  deleteMedia,
  discardRecordMedia,
  discardUserMedia,
  findDiscarded,
  findDiscardedByKey,
  findOrInsertMedia,
  linkMedia,
  markStored,
} from '../repositories/media.js';

const UNATTACHED_LIFE_MS = DAY_MS;
const SWEEP_BATCH = 200;

// Files go first: a row that outlives a failure is found again, and a file that outlives its row is not.
async function erase(ctx, rows) {
  for (const { fileId } of rows) {
    await removePhoto(ctx, fileId);
    await deleteMedia(ctx.db, fileId);
  }
}

export async function uploadMedia(ctx, user, { file, id: key = randomUUID() }) {
  const { db, clock } = ctx;
  const [{ width, height, bytesBySize }] = await Promise.all([
    cleanPhoto(file),
    findDiscardedByKey(db, key, clock.iso()).then((rows) => erase(ctx, rows)),
  ]);
  const discardAt = clock.iso(UNATTACHED_LIFE_MS);
  const media = await findOrInsertMedia(db, { key, userId: user.id, width, height, discardAt });
  if (media.userId !== user.id) throw idTaken();
  if (!media.isStored) {
    await writePhoto(ctx, media.fileId, bytesBySize);
    await markStored(db, media.fileId);
  }
  return media;
}

/**
 * Ties the user's own upload to one record of a kind in `MEDIA_AUDIENCES`, or refuses the input's `field`.
 * Call it in the transaction that creates the record. With `until` the photo is discarded at that time.
 */
export async function attachMedia(ctx, user, key, kind, recordId, { field = 'photoKey', until = null } = {}) {
  const link = { key, userId: user.id, kind, recordId, discardAt: until, now: ctx.clock.iso() };
  const media = await linkMedia(ctx.db, link);
  if (!media)
    throw invalidField(field, 'unknownPhoto', 'Must be the key of an unused photo that you uploaded');
  return media;
}

/** Hides a record's photos at once, and leaves their files to the next sweep. Safe in a transaction. */
export const releaseMedia = (ctx, kind, recordId) => discardRecordMedia(ctx.db, kind, recordId);

/** Erases every photo of an account. Call it outside a transaction, before the account's row is deleted. */
export const removeAccountMedia = async (ctx, userId) => erase(ctx, await discardUserMedia(ctx.db, userId));

export async function sweepMedia(ctx) {
  let due;
  do {
    due = await findDiscarded(ctx.db, ctx.clock.iso(), SWEEP_BATCH);
    await erase(ctx, due);
  } while (due.length === SWEEP_BATCH);
}
