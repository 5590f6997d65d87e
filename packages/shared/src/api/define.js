const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const DEFAULT_WRITE_LIMIT = { count: 120, perSec: 60 };

/**
 * Describes one endpoint for both the server and the app.
 *
 * @param {string} route method and path, such as `GET /rides/:id`
 * @param {object} description
 * @param {string} description.summary one line for the API reference
 * @param {'public'|'optional'|'rider'|'admin'} [description.access] `optional` serves the signed out too
 * @param [description.params] zod schema of the path parameters; `query` and `body` likewise
 * @param [description.form] the fields of a multipart body, for the API reference
 * @param [description.response] zod schema of the reply, which drops every field it does not name;
 *   without it and `produces`, the reply is 204
 * @param {string} [description.produces] content type of a reply that is not JSON
 * @param {{count: number, perSec: number, isPerServer?: boolean}|null} [description.rateLimit] per account,
 *   else per address. One that only guards a server's processor `isPerServer`, and costs no database write
 */
export function endpoint(route, description) {
  const [method, path] = route.split(' ');
  return {
    method,
    path,
    access: 'rider',
    bodyLimitBytes: DEFAULT_BODY_LIMIT_BYTES,
    rateLimit: method === 'GET' ? null : DEFAULT_WRITE_LIMIT,
    ...description,
  };
}

/** Groups endpoints and gives each the id, such as `rides.create`, that limits, logs and caches go by. */
export function defineDomain(domain, endpoints) {
  return Object.fromEntries(
    Object.entries(endpoints).map(([name, each]) => [
      name,
      { ...each, domain, name, id: `${domain}.${name}` },
    ]),
  );
}
