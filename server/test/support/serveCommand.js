import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const PROGRAM = fileURLToPath(new URL('../../../bin/cyclist-safety.js', import.meta.url));

/** The real `serve` command in a process of its own, on a free loopback port. */
export async function runServeCommand(env) {
  const child = spawn(process.execPath, [PROGRAM, 'serve'], {
    // Away from any `.env` in the checkout.
    cwd: env.DATA_DIR,
    env: { PORT: '0', LOG_LEVEL: 'error', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const found = /(http:\S+)\/app\//.exec(output);
      if (found) resolve(found[1]);
    });
    exited.then(([code]) => reject(new Error(`The server exited with ${code}`)));
  });
  return {
    url,
    dataDir: env.DATA_DIR,
    stop(signal) {
      child.kill(signal);
      return exited;
    },
  };
}
