import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import {
  MAX_UPLOAD_MEGAPIXELS,
  PHOTO_QUALITY_PERCENT,
  PHOTO_SIDE_PX,
} from '@cyclist-safety/shared/constants/media';
import sharp from 'sharp';
import { atMost } from './atMost.js';

const MAX_SIDE_PX = 30_000;
// A ride card with no background has white lettering.
const BEHIND_TRANSPARENCY = '#0A0A0A';
/** The first bytes of a JPEG, a PNG and a WebP. Nothing else reaches a decoder. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Fitting Huffman tables to a photo takes two thirds of the encoding. MozJPEG's quantisation saves as many bytes.
const ENCODING = { quality: PHOTO_QUALITY_PERCENT, optimiseCoding: false, quantisationTable: 3 };

// No file is read twice, and the cache would hold deleted uploads open.
sharp.cache(false);

// Two at a time bound the memory, and leave half of Node's threads to files and name lookups.
const inTurn = atMost(2);

function refuseDamaged() {
  throw new ApiError(422, 'damaged_image', 'The photo is damaged or cut short');
}

async function checkPhoto(file) {
  const start = await buffer(createReadStream(file, { end: 11 }));
  if (!SIGNATURES.test(start.toString('hex'))) {
    throw new ApiError(
      415,
      'unsupported_image',
      'The file must be a JPEG, PNG or WebP photo; convert HEIC to JPEG first',
    );
  }
  const { width, height } = await sharp(file, { failOn: 'truncated', limitInputPixels: false })
    .metadata()
    .catch(refuseDamaged);
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6 || Math.max(width, height) > MAX_SIDE_PX) {
    const message = `A photo may have at most ${MAX_UPLOAD_MEGAPIXELS} megapixels, and ${MAX_SIDE_PX} pixels a side`;
    throw new ApiError(413, 'too_many_pixels', message, { limit: MAX_UPLOAD_MEGAPIXELS });
  }
}

const encode = (image, sidePx) =>
  image
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true, kernel: 'cubic' })
    .flatten({ background: BEHIND_TRANSPARENCY })
    .jpeg(ENCODING)
    .toBuffer({ resolveWithObject: true });

/** The photo in `file` as upright sRGB JPEGs with no metadata: `{width, height, bytesBySize}`. */
export async function cleanPhoto(file) {
  await checkPhoto(file);
  return inTurn(async () => {
    // Some phones write JPEGs that draw a harmless warning, which sharp's default would refuse.
    const upload = sharp(file, { failOn: 'truncated', autoOrient: true });
    const { data: full, info } = await encode(upload, PHOTO_SIDE_PX.full).catch(refuseDamaged);
    const { data: thumb } = await encode(sharp(full), PHOTO_SIDE_PX.thumb);
    return { width: info.width, height: info.height, bytesBySize: { full, thumb } };
  });
}
