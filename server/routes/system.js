import { contract } from '@cyclist-safety/shared/contract';
import { handle } from './handle.js';

const { system } = contract;

export const systemHandlers = [
  handle(system.health, async ({ db }) => {
    await db.query('SELECT 1');
    return { status: 'ok' };
  }),
  handle(system.settings, ({ config, messenger }) => ({
    production: config.production,
    publicUrl: config.publicUrl,
    browserMapKey: config.browserMapKey,
    channels: messenger.channels,
  })),
];
