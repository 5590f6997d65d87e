import { startServer } from '../server.js';

export async function serve(config) {
  const server = await startServer(config);
  console.log(`Cyclist Safety is ready: ${server.ctx.config.publicUrl}/app/`);
  if (Object.values(server.ctx.messenger.channels).includes('test')) {
    console.log('Sign-in codes and alerts that have no gateway are printed here instead of being sent.');
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit(0)));
  }
}
