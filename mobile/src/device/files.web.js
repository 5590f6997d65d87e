import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const dataUris = createAsyncStorage('cyclist-safety-photos');

export const files = {
  list: () => dataUris.getAllKeys(),
  write: (name, base64) => files.adopt(name, `data:image/jpeg;base64,${base64}`),
  adopt: (name, uri) => dataUris.setItem(name, uri),
  has: async (name) => (await files.list()).includes(name),
  uriOf: (name) => dataUris.getItem(name),
  formPartOf: async (name) => (await fetch(await files.uriOf(name))).blob(),
  remove: (name) => dataUris.removeItem(name),
};
