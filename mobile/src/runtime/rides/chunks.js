/** A packed track is stored as one value per chunk, since Android cannot read back a value of 2 MB. */
export const chunkKeys = (prefix, chunkCount) =>
  Array.from({ length: chunkCount }, (_, index) => `${prefix}/${index}`);

export const chunkValues = (prefix, chunks) =>
  Object.fromEntries(chunkKeys(prefix, chunks.length).map((key, index) => [key, chunks[index]]));
