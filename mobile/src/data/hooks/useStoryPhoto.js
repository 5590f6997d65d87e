import { usePhoto } from './usePhoto.js';

/** The query of a Story's photo, which the phone keeps only until the Story ends. Idle without a Story. */
export const useStoryPhoto = (story, size) =>
  usePhoto({ photoId: story?.photoId, mediaKey: story?.mediaKey, until: story?.endsAt, size });
