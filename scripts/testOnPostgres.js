import { startLocalPostgres } from './lib/localPostgres.js';
import { succeeds } from './lib/run.js';

const postgres = await startLocalPostgres({ fsync: 'off' });
process.exitCode = succeeds('npx vitest run --project server', { env: { TEST_DATABASE_URL: postgres.url } })
  ? 0
  : 1;
postgres.remove();
