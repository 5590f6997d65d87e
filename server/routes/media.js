import { contract } from '@cyclist-safety/shared/contract';
import { withUpload } from '../media/uploads.js';
import { uploadMedia } from '../services/media.js';
import { viewMedia } from '../services/mediaViewing.js';
import { handle } from './handle.js';

const { media } = contract;

export const mediaHandlers = [
  handle(media.upload, (ctx, call) => withUpload(ctx, call, (upload) => uploadMedia(ctx, call.user, upload))),
  handle(media.download, async (ctx, { user, params, query, res }) => {
    const bytes = await viewMedia(ctx, user, params.key, query.size);
    res.type(media.download.produces).send(bytes);
  }),
];
