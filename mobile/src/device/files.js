import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

// Not the cache folder, which the system may empty while a photo still waits to be sent.
const FOLDER = `${DocumentDirectoryPath}/photos`;

const pathOf = (name) => `${FOLDER}/${name}`;
const makeFolder = () => mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });

/** The app's own pictures. Only names are stored elsewhere, because iOS moves the folder at each update. */
export const files = {
  list: () => makeFolder().then(() => readdir(FOLDER)),
  write: (name, base64) => makeFolder().then(() => writeFile(pathOf(name), base64, 'base64')),
  /** Takes over the temporary file that the photo picker gave. */
  adopt: (name, uri) => makeFolder().then(() => moveFile(uri, pathOf(name))),
  has: (name) => exists(pathOf(name)),
  uriOf: async (name) => `file://${pathOf(name)}`,
  /** The file as a value for `FormData`. */
  formPartOf: async (name) => ({ uri: await files.uriOf(name), name, type: 'image/jpeg' }),
  async remove(name) {
    if (await files.has(name)) await unlink(pathOf(name));
  },
};
