import { contract } from '@cyclist-safety/shared/contract';
import { perServer } from '../lib/context.js';
import { describeApi } from '../lib/openApi.js';
import { handle } from './handle.js';

const { system } = contract;

export const systemHandlers = [
  handle(system.health, async ({ db }) => {
    await db.query('SELECT 1');
    return { status: 'ok' };
  }),
  handle(
    system.openApi,
    perServer(({ config }) => describeApi(config.publicUrl)),
  ),
  handle(system.settings, ({ config, messenger }) => ({
    production: config.production,
    publicUrl: config.publicUrl,
    browserMapKey: config.browserMapKey,
    channels: messenger.channels,
  })),
];
