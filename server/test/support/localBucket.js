import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'minio';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../../../scripts/lib/localPostgres.js';

const KEYS = { accessKey: 'test', secretKey: 'made/up+secret' };
const BUCKET = 'photos';
const PARTS = ['master', 'volume', 'filer', 's3'];

/** For `test.skipIf`. CI installs SeaweedFS, so there a test that needs it fails instead of skipping. */
export const lacksSeaweed =
  !process.env.CI &&
  !process.env.PATH.split(path.delimiter).some((folder) => existsSync(path.join(folder, 'weed')));

/** An empty bucket on a throwaway SeaweedFS on loopback, which lasts for the current test. */
export async function startLocalBucket() {
  const home = await mkdtemp(path.join(tmpdir(), 'cyclist-safety-s3-'));
  const identities = [{ name: 'test', credentials: [KEYS], actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(path.join(home, 's3.json'), JSON.stringify({ identities }));
  const flags = {
    dir: home,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    s3: true,
    's3.config': path.join(home, 's3.json'),
    's3.port.iceberg': 0,
    's3.localSocket': path.join(home, 's3.sock'),
    'filer.localSocket': path.join(home, 'filer.sock'),
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 8,
    'volume.max': 30,
  };
  for (const part of PARTS) {
    for (const port of ['port', 'port.grpc']) flags[`${part}.${port}`] = await freePort();
  }
  const options = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn('weed', ['server', ...options], {
    cwd: home,
    env: { ...process.env, TMPDIR: home },
    stdio: 'ignore',
  });
  await once(weed, 'spawn');
  const exit = once(weed, 'exit');

  async function stop() {
    weed.kill('SIGKILL');
    await exit;
    const sockets = PARTS.map((part) => `/tmp/seaweedfs-${part}-grpc-${flags[`${part}.port.grpc`]}.sock`);
    for (const leftOver of [home, ...sockets]) await rm(leftOver, { recursive: true, force: true });
  }
  onTestFinished(stop);

  const port = flags['s3.port'];
  const client = new Client({ endPoint: '127.0.0.1', port, useSSL: false, ...KEYS });
  await vi.waitFor(() => client.makeBucket(BUCKET), { timeout: 50_000, interval: 200 });
  return {
    url: `http://${KEYS.accessKey}:${encodeURIComponent(KEYS.secretKey)}@127.0.0.1:${port}/${BUCKET}`,
    listObjects: () => client.listObjectsV2(BUCKET, '', true).toArray(),
    stop,
  };
}
