import { MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { CachesDirectoryPath, mkdir, readdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { codedError } from '../lib/codedError.js';
import { reportFault } from '../lib/reportFault.js';

/** How long another app may take to read a file that it was handed. */
export const HANDOVER_MS = 10 * MINUTE_MS;

const FOLDER = `${CachesDirectoryPath}/exports`;
// Android's errno, then the numbers that iOS gives for a file and for the photo library.
const DISK_FULL = /ENOSPC|NSCocoaErrorDomain:640|PHPhotosErrorDomain\D*3305/;

let written = 0;

/** Throws `error` again, with a code that the app has words for if the cause is a full disk. */
export function explainFullDisk(error) {
  throw DISK_FULL.test(`${error.code} ${error.message}`) ? codedError('disk_full') : error;
}

// An app that was killed in the middle of a share leaves its file behind.
async function removeLeftovers() {
  const isOld = (entry) => Date.now() - parseInt(entry, 10) > HANDOVER_MS;
  await Promise.all((await readdir(FOLDER)).filter(isOld).map((entry) => unlink(`${FOLDER}/${entry}`)));
}

/** Writes a file for another app, and resolves to its `url` and the function that removes it. */
export async function writeExport({ name, base64, text }) {
  const folder = `${FOLDER}/${Date.now()}-${written++}`;
  // The name ends up in a path and in an unescaped URL.
  const path = `${folder}/${name.replace(/[^\w.-]+/g, '-')}`;
  const remove = () => unlink(folder).catch(reportFault);
  await mkdir(folder).catch(explainFullDisk);
  await removeLeftovers().catch(reportFault);
  await writeFile(path, base64 ?? text, base64 ? 'base64' : 'utf8').catch(async (error) => {
    await remove();
    explainFullDisk(error);
  });
  return { url: `file://${path}`, remove };
}
