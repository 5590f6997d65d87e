export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;
export const MAX_UPLOAD_MEGAPIXELS = 65;

/** The longest side of each stored size. The phone shrinks a photo to `full` before sending it. */
export const PHOTO_SIDE_PX = { full: 2048, thumb: 320 };
export const PHOTO_QUALITY_PERCENT = 82;
