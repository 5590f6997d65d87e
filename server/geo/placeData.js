import { readFileSync } from 'node:fs';

const readGenerated = (name) =>
  JSON.parse(readFileSync(new URL(`../generated/${name}.json`, import.meta.url), 'utf8'));

// Both are searched as they are loaded, so no request ever waits for an index to be built.
export const placeTable = readGenerated('places');
export const searchIndex = readGenerated('placeSearch');
