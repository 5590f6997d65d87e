/** Stands in for @dr.pogodin/react-native-fs. `files` maps each path to its content, or to null for a folder. */
export const files = new Map();

export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/documents';

const under = (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));

export const mkdir = jest.fn(async (path) => void files.set(path, null));
export const writeFile = jest.fn(
  async (path, content, encoding) => void files.set(path, Buffer.from(content, encoding)),
);
export const readdir = async (folder) => [
  ...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
];
export const unlink = jest.fn(async (path) => [path, ...under(path)].forEach((gone) => files.delete(gone)));
export const exists = async (path) => files.has(path);
export async function moveFile(uri, path) {
  const from = uri.replace('file://', '');
  files.set(path, files.get(from));
  files.delete(from);
}
