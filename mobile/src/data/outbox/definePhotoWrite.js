import { defineWrite } from './defineWrite.js';

/**
 * A write whose payload `{params, body, photoId}` may carry a photo from `rider.uploads`. The photo is sent
 * first, and its key becomes `body[keyField]`. Its file stays until the write is taken or discarded.
 */
export const definePhotoWrite = (endpoint, keyField, options) =>
  defineWrite(endpoint, {
    // A slow upload holds back only its own kind.
    lane: endpoint.domain,
    async send(rider, { photoId, body, ...input }) {
      const photo = photoId && { [keyField]: await rider.uploads.send(photoId) };
      return rider.api(endpoint, { ...input, body: { ...body, ...photo } });
    },
    onRemoved: (rider, { photoId }) => photoId && rider.uploads.remove(photoId),
    ...options,
  });
