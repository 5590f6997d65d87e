/** The part of AsyncStorage that the app uses, over a `Map` that tests can look into. */
export const createMemoryStorage = (values = new Map()) => ({
  values,
  getItem: async (key) => values.get(key) ?? null,
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
  setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
  removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  getAllKeys: async () => [...values.keys()],
});
