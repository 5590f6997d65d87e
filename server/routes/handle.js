/**
 * Pairs an endpoint of the contract with `run(ctx, {user, params, query, body, language, req, res})`, whose
 * result is the reply. An endpoint that `produces` something else than JSON writes to `res` itself.
 * With the option `checksSession`, `run` gets the token's `session` in place of `user`, and must itself make
 * sure that the session still exists.
 */
export const handle = (endpoint, run, options) => ({ endpoint, run, ...options });
