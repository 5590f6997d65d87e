import { existsSync } from 'node:fs';
import { refuseUnsafeProduction } from '../config/productionChecks.js';
import { roadFileIn } from '../roads/roadFile.js';
import { startServer } from '../server.js';

export async function serve(config) {
  refuseUnsafeProduction(config);
  const server = await startServer(config);
  console.log(`Cyclist Safety is ready: ${server.ctx.config.publicUrl}/app/`);
  if (Object.values(server.ctx.messenger.channels).includes('test')) {
    console.log('Sign-in codes and alerts that have no gateway are printed here instead of being sent.');
  }
  if (server.ctx.messenger.channels.sms === 'off') {
    console.log('SMPP_URL is not set: nobody can sign in by phone, and an automatic SOS sends no SMS.');
  }
  if (!existsSync(roadFileIn(config.dataDir))) {
    console.log('The route planner has no roads yet. Add an OpenStreetMap extract (see docs/roads.md) with:');
    console.log('  node bin/cyclist-safety.js roads import FILE.osm.pbf');
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit(0)));
  }
}
