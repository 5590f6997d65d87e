const TIMEOUT_MS = 10_000;

/** A public record, or null if our server says that there is none. Throws for anything else, such as a portal's page. */
export async function readJson(path) {
  const call = new AbortController();
  const timeout = setTimeout(() => call.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(path, { signal: call.signal });
    const body = await response.json();
    if (response.ok) return body;
    if (body.code === 'not_found' || body.code === 'invalid_input') return null;
    throw new Error(body.message);
  } finally {
    clearTimeout(timeout);
  }
}
