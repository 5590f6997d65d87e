import { existsSync } from 'node:fs';
import { refuseUnsafeProduction } from '../config/productionChecks.js';
import { roadFileIn } from '../roads/roadFile.js';
import { startServer } from '../server.js';

function printWhatIsMissing({ config, messenger: { channels } }) {
  if (Object.values(channels).includes('test')) {
    console.log('Sign-in codes and alerts that have no gateway are printed here instead of being sent.');
  }
  if (channels.sms === 'off') {
    console.log('SMPP_URL is not set: nobody can sign in by phone, and an automatic SOS sends no SMS.');
  }
  if (channels.email === 'off') {
    console.log('SMTP_URL is not set: nobody can sign in by e-mail, and an SOS sends no e-mail.');
  }
  if (config.adminAccounts.size === 0) {
    console.log('ADMIN_ACCOUNTS is not set: nobody can approve hazards and events, or review abuse.');
  }
  if (!existsSync(roadFileIn(config.dataDir))) {
    console.log('The route planner has no roads yet. Add an OpenStreetMap extract (see docs/roads.md) with:');
    console.log(`  node ${process.argv[1]} roads import FILE.osm.pbf`);
  }
}

export async function serve(config) {
  refuseUnsafeProduction(config);
  const server = await startServer(config);
  console.log(`Cyclist Safety is ready: ${server.ctx.config.publicUrl}/app/`);
  printWhatIsMissing(server.ctx);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit(0)));
  }
}
