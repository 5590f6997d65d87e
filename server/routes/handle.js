/**
 * Pairs an endpoint of the contract with `run(ctx, {user, params, query, body, language, req, res})`, whose
 * result is the reply. An endpoint that `produces` something else than JSON writes to `res` itself.
 *
 * @param {object} [options] for the few endpoints that are urgent, very busy or very large
 * @param {boolean} [options.isUrgent] the call uses the database connections that no other work can take
 * @param {boolean} [options.checksSession] `run` gets the token's `session` in place of `user`, and must itself
 *   make sure that the session still exists
 * @param {Function} [options.parseBody] `(ctx, {bytes} or {file})` reads the JSON and applies the body's schema
 * @param {Function} [options.writeReply] `(reply, input)` may give the checked reply's JSON in pieces
 */
export const handle = (endpoint, run, options) => ({ endpoint, run, ...options });
