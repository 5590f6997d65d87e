import { afterAll } from 'vitest';
import { startMailServer, startSmsGateway } from './gateways.js';
import { startTestServer } from './testServer.js';

/** A server for one test file: `const server = await useTestServer()` at its top. */
export async function useTestServer(env, overrides) {
  const server = await startTestServer(env, overrides);
  afterAll(() => server.close());
  return server;
}

/** The same, sending through a local SMS gateway and mail server. */
export async function useServerWithGateways() {
  const [sms, mail] = [await startSmsGateway(), await startMailServer()];
  const server = await useTestServer({ SMPP_URL: sms.url, SMTP_URL: mail.url, LOG_LEVEL: 'silent' });
  afterAll(() => [sms, mail].forEach((gateway) => gateway.close()));
  return { server, sms, mail };
}
