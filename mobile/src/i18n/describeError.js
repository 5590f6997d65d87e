import { formatFor } from '@cyclist-safety/shared/text/format';
import { i18n } from './index.js';

/** One entry of `listProblems`, in the rider's language. */
export const describeProblem = ({ reason, ...values }) =>
  i18n.t([`problem.${reason}`, 'problem.invalid'], { replace: values });

/** Any failure in the rider's language, by its `code`. */
export function describeError({ code, details }) {
  if (code === 'invalid_input') return describeProblem(details[0]);
  const wait = formatFor(i18n.language).duration(details?.retryAfterSec ?? 0);
  return i18n.t([`error.${code}`, 'error.unknown'], { replace: { ...details, wait } });
}
