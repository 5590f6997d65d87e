import { afterAll } from 'vitest';
import { startTestServer } from './testServer.js';

/** A server for one test file: `const server = await useTestServer()` at its top. */
export async function useTestServer(env, overrides) {
  const server = await startTestServer(env, overrides);
  afterAll(() => server.close());
  return server;
}
