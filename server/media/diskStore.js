import { constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

// A retried upload may write the same bytes again while the first copy is being read.
const WITHOUT_TRUNCATING = constants.O_WRONLY | constants.O_CREAT;

/** Files under `directory`, spread over folders by the start of their names. */
export function createDiskStore(directory) {
  const pathOf = (name) => path.join(directory, name.slice(0, 2), name);
  return {
    async write(name, bytes) {
      await mkdir(path.dirname(pathOf(name)), { recursive: true });
      await writeFile(pathOf(name), bytes, { flag: WITHOUT_TRUNCATING, flush: true });
    },
    read: (name) =>
      readFile(pathOf(name)).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error))),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
