import { ApiError } from '@cyclist-safety/shared/api/ApiError';

/** A fault that the operator can mend. The command line prints its message without a stack. */
export class OperatorError extends Error {}

/** The database is out of reach or overloaded. The call may or may not have taken effect. */
export class Unavailable extends ApiError {
  constructor() {
    super(503, 'unavailable', 'The server cannot answer just now; try again shortly', { retryAfterSec: 2 });
  }
}

/** Also the answer for a record the caller may not see, so that its existence stays unknown. */
export const notFound = (what) => new ApiError(404, 'not_found', `No such ${what}`);

export const bodyTooLarge = (limitBytes) =>
  new ApiError(413, 'too_large', `The body may be at most ${limitBytes} bytes`);

export const idTaken = () => new ApiError(409, 'id_taken', 'This id is in use; make a new one');

export const unauthorized = () => new ApiError(401, 'unauthorized', 'Sign in again');

export function invalidInput(problems) {
  const [{ path, message }] = problems;
  return new ApiError(400, 'invalid_input', path ? `${path}: ${message}` : message, problems);
}

/** Refuses one field for a cause that its schema cannot see. `reason` selects the app's `problem.*` text. */
export const invalidField = (path, reason, message) => invalidInput([{ path, reason, message }]);
