/**
 * Pairs an endpoint of the contract with `run(ctx, {user, params, query, body, language, req, res})`, whose
 * result is the reply. An endpoint that `produces` something else than JSON writes to `res` itself.
 */
export const handle = (endpoint, run) => ({ endpoint, run });
