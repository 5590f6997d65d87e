import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

const debianFolders = existsSync(DEBIAN_HOME)
  ? readdirSync(DEBIAN_HOME).map((version) => `${DEBIAN_HOME}/${version}/bin`)
  : [];
const programs = [...process.env.PATH.split(path.delimiter), ...debianFolders].find((folder) =>
  existsSync(path.join(folder, 'initdb')),
);

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL server on loopback, for tests and benchmarks. `settings` are PostgreSQL's own. */
export async function startLocalPostgres(settings = {}) {
  if (!programs) throw new Error("PostgreSQL's initdb is not on the path; install PostgreSQL 15 or later");
  const home = mkdtempSync(path.join(tmpdir(), 'cyclist-safety-pg-'));
  const data = path.join(home, 'data');
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'nobody', '--'] : [];
  if (asOwner.length) chmodSync(home, 0o777);

  function call(program, ...options) {
    const [command, ...rest] = [...asOwner, path.join(programs, program), '-D', data, ...options];
    execFileSync(command, rest, { cwd: home, stdio: ['ignore', 'ignore', 'inherit'] });
  }
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: home,
    max_connections: 300,
    ...settings,
  });
  const start = (waiting) =>
    call(
      'pg_ctl',
      waiting,
      '-l',
      path.join(home, 'log'),
      '-o',
      flags.map(([name, value]) => `-c ${name}=${value}`).join(' '),
      'start',
    );
  const stop = (mode) => call('pg_ctl', '-m', mode, 'stop');

  call('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  start('--wait');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash: () => stop('immediate'),
    beginRecovery: () => start('--no-wait'),
    remove() {
      stop('fast');
      rmSync(home, { recursive: true });
    },
  };
}
