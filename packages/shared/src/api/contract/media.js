import { z } from 'zod';
import { MAX_UPLOAD_BYTES, PHOTO_SIDE_PX } from '../../constants/media.js';
import { mediaKey } from '../../schemas/media.js';
import { defineDomain, endpoint } from '../define.js';

export const media = defineDomain('media', {
  upload: endpoint('POST /media', {
    summary:
      'Upload a JPEG, PNG or WebP as the multipart field `file`. An optional field `id` becomes its key',
    form: z.object({ file: z.file(), id: mediaKey.optional() }),
    bodyLimitBytes: MAX_UPLOAD_BYTES,
    rateLimit: { count: 100, perSec: 600 },
    response: z.object({ key: mediaKey, width: z.int(), height: z.int() }),
  }),
  download: endpoint('GET /media/:key', {
    summary: 'A photo, for those who may see the record that it belongs to',
    access: 'optional',
    params: z.object({ key: mediaKey }),
    query: z.object({ size: z.enum(Object.keys(PHOTO_SIDE_PX)).default('full') }),
    produces: 'image/jpeg',
  }),
});
