import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo's tools from calling its servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a fixed command line with its output shown, and tells whether it succeeded. */
export const succeeds = (commandLine, { cwd = '.', env } = {}) =>
  spawnSync(commandLine, {
    shell: true,
    stdio: 'inherit',
    cwd: path.join(ROOT, cwd),
    env: { ...process.env, ...env },
  }).status === 0;

export function runOrExit(commandLine, options) {
  if (succeeds(commandLine, options)) return;
  console.error(`Failed: ${commandLine}`);
  process.exit(1);
}
