const FORMAT_VERSION = 1;

export const serialise = (value) => JSON.stringify({ version: FORMAT_VERSION, value });

export function deserialise(text) {
  if (text == null) return null;
  const { version, value } = JSON.parse(text);
  if (version !== FORMAT_VERSION) throw new Error(`Stored data of format ${version} needs a newer app`);
  return value;
}

/** JSON values under one prefix of the phone's storage, each with its format version. Keep each under 1 MB. */
export function createStorage(backend, prefix) {
  const fullKeys = (keys) => keys.map((key) => prefix + key);
  const storage = {
    read: async (key) => deserialise(await backend.getItem(prefix + key)),
    async readMany(keys) {
      const found = await backend.getMany(fullKeys(keys));
      return keys.map((key) => deserialise(found[prefix + key]));
    },
    /** Stores every value of `{key: value}`, or none of them. */
    write: async (values) =>
      backend.setMany(
        Object.fromEntries(Object.entries(values).map(([key, value]) => [prefix + key, serialise(value)])),
      ),
    remove: async (keys) => backend.removeMany(fullKeys(keys)),
    /** The keys that begin with `start`, sorted. */
    keys: async (start = '') =>
      (await backend.getAllKeys())
        .filter((key) => key.startsWith(prefix + start))
        .map((key) => key.slice(prefix.length))
        .sort(),
    removeUnder: async (start) => storage.remove(await storage.keys(start)),
  };
  return storage;
}
