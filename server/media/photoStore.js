import path from 'node:path';
import { PHOTO_SIDE_PX } from '@cyclist-safety/shared/constants/media';
import { perServer } from '../lib/context.js';
import { createDiskStore } from './diskStore.js';

// The S3 client is slow to load, and most servers never need it.
const storeOf = perServer(async ({ config }) =>
  config.s3Url
    ? (await import('./bucketStore.js')).createBucketStore(config.s3Url)
    : createDiskStore(path.join(config.dataDir, 'media')),
);

const nameOf = (fileId, size) => `${fileId}.${size}.jpg`;

async function forEachSize(ctx, work) {
  const store = await storeOf(ctx);
  await Promise.all(Object.keys(PHOTO_SIDE_PX).map((size) => work(store, size)));
}

export const writePhoto = (ctx, fileId, bytesBySize) =>
  forEachSize(ctx, (store, size) => store.write(nameOf(fileId, size), bytesBySize[size]));

export const removePhoto = (ctx, fileId) =>
  forEachSize(ctx, (store, size) => store.remove(nameOf(fileId, size)));

/** One size's bytes, or null if the store has lost them. */
export const readPhoto = async (ctx, fileId, size) => (await storeOf(ctx)).read(nameOf(fileId, size));
