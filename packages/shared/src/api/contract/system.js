import { z } from 'zod';
import { defineDomain, endpoint } from '../define.js';

/** `live` reaches people, `test` only writes the message on the server, `off` does nothing. */
const channelState = z.enum(['live', 'test', 'off']);

export const system = defineDomain('system', {
  health: endpoint('GET /health', {
    summary: '200 when the server is ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  openApi: endpoint('GET /openapi.json', {
    summary: 'This API as an OpenAPI 3.1 document',
    access: 'public',
    response: z.looseObject({ openapi: z.string() }),
  }),
  settings: endpoint('GET /settings', {
    summary: 'What this server can deliver, and the key for browser maps',
    access: 'public',
    response: z.object({
      production: z.boolean(),
      publicUrl: z.string(),
      channels: z.object({ sms: channelState, email: channelState }),
      browserMapKey: z.string().nullable(),
    }),
  }),
});
