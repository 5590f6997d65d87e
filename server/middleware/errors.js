import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { bodyTooLarge } from '../lib/errors.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') return bodyTooLarge(error.limit);
  if (error.type === 'entity.parse.failed')
    return new ApiError(400, 'invalid_json', 'The body is not valid JSON');
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      error.status,
      error.status === 404 ? 'not_found' : 'bad_request',
      'The request cannot be served',
    );
  }
  return null;
}

export function refuseUnknownPath() {
  throw new ApiError(404, 'not_found', 'No such endpoint');
}

/** Gives every failure the one shape `{code, message, details?}`. */
export const renderErrors = (log) => (err, req, res, _next) => {
  const refusal = toApiError(err);
  const hasCallerLeft = err.code === 'ERR_STREAM_PREMATURE_CLOSE' && res.destroyed;
  if (!refusal && !hasCallerLeft) log.error({ err, route: req.route?.path }, 'A request failed');
  if (res.headersSent) return res.destroy();
  const reply = refusal ?? new ApiError(500, 'internal', 'Something went wrong on the server');
  if (reply.details?.retryAfterSec) res.setHeader('Retry-After', reply.details.retryAfterSec);
  res.status(reply.status).json(reply);
};
