import { PHOTO_QUALITY_PERCENT, PHOTO_SIDE_PX } from '@cyclist-safety/shared/constants/media';
import { codedError } from '../lib/codedError.js';

const chooseFile = (source) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      // Safari converts HEIC when it is not on this list.
      accept: 'image/jpeg,image/png,image/webp',
      onchange: () => resolve(input.files[0]),
      oncancel: () => resolve(null),
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    input.click();
  });

async function shrink(file) {
  const bitmap = await createImageBitmap(file).catch(() => Promise.reject(codedError('unsupported_image')));
  const scale = Math.min(1, PHOTO_SIDE_PX.full / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' }).drawImage(
    bitmap,
    0,
    0,
    width,
    height,
  );
  bitmap.close();
  return canvas.toDataURL('image/jpeg', PHOTO_QUALITY_PERCENT / 100);
}

export const photos = {
  async pick(source) {
    const file = await chooseFile(source);
    return file ? shrink(file) : null;
  },
};
