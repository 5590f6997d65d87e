/** `device.files` over a `Map` of names and bytes, and a picker that gives what a test put in `photos.next`. */
export function createFakePhotoLibrary() {
  const contents = new Map();
  const write = async (name, base64) => void contents.set(name, Buffer.from(base64, 'base64'));
  const photos = { next: null, pick: async () => photos.next?.toString('base64') ?? null };
  const files = {
    contents,
    write,
    adopt: write,
    list: async () => [...contents.keys()],
    has: async (name) => contents.has(name),
    uriOf: async (name) => name,
    formPartOf: async (name) => new Blob([contents.get(name)]),
    remove: async (name) => void contents.delete(name),
  };
  return { files, photos };
}
