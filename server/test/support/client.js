import { randomInt } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** A made-up mobile number. It may belong to someone, so it must only ever meet a local gateway. */
export const newPhone = () => `+62812${randomInt(10_000_000, 100_000_000)}`;

/** Calls a server over HTTP. Each method resolves to `{status, body, headers}`. */
export function createClient(url, accessToken) {
  async function call(method, route, body, headers) {
    const response = await fetch(url + route, {
      method,
      headers: { ...(accessToken && { authorization: `Bearer ${accessToken}` }), ...headers },
      body: body === undefined || body instanceof FormData ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    call,
    get: (route, headers) => call('GET', route, undefined, headers),
    post: (...request) => call('POST', ...request),
    put: (...request) => call('PUT', ...request),
    patch: (...request) => call('PATCH', ...request),
    delete: (...request) => call('DELETE', ...request),
  };
}

/** The test deliveries that a server wrote, oldest first, optionally only those `to` one address. */
export function readMessages(dataDir, to) {
  const file = path.join(dataDir, 'messages.jsonl');
  const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n').filter(Boolean) : [];
  return lines.map((line) => JSON.parse(line)).filter((message) => !to || message.to === to);
}

export const codeIn = (text) => /\b\d{6}\b/.exec(text)[0];

/** Signs in through the API. Resolves to a client that also has `id`, `user` and the tokens. */
export async function signIn(
  { url, dataDir },
  { email, phone = email ? undefined : newPhone(), ...profile } = {},
) {
  const guest = createClient(url);
  await guest.post('/auth/otp/request', { phone, email });
  const code = codeIn(readMessages(dataDir, phone ?? email).at(-1).text);
  const { body: tokens } = await guest.post('/auth/otp/verify', { phone, email, code });
  const client = createClient(url, tokens.accessToken);
  const { body: user } = await client.patch('/me', {
    displayName: 'Sari',
    regionCode: '31',
    language: 'en',
    ...profile,
  });
  return { ...client, ...tokens, user, id: user.id };
}
