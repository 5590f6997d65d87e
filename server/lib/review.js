import { ApiError } from '@cyclist-safety/shared/api/ApiError';

export const alreadyReviewed = () =>
  new ApiError(409, 'already_reviewed', 'An admin has already decided on this');
