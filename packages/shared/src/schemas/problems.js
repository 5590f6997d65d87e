const MAX_PROBLEMS_LISTED = 20;

/** Options for zod's `refine`: `message` is for API callers, `reason` selects the app's `problem.*` text. */
export const problem = (reason, message) => ({ message, params: { reason } });

function reasonOf(issue) {
  if (issue.params?.reason) return issue.params.reason;
  if (issue.code === 'too_big') return { string: 'tooLong', array: 'tooMany' }[issue.origin] ?? 'tooBig';
  if (issue.code === 'too_small') return { string: 'required', array: 'tooFew' }[issue.origin] ?? 'tooSmall';
  return 'invalid';
}

/** A zod error as the `details` of a refusal, which forms show beside their fields. */
export function listProblems(zodError) {
  return zodError.issues.slice(0, MAX_PROBLEMS_LISTED).map((issue) => ({
    path: issue.path.join('.'),
    reason: reasonOf(issue),
    message: issue.message,
    limit: issue.maximum ?? issue.minimum,
  }));
}
