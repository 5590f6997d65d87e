import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { packPlaceTable } from '@cyclist-safety/shared/places/placeTable';
import { aggregateFeature } from '@rapideditor/country-coder';
import { ROOT } from './lib/run.js';
import { buildSearchIndex } from './places/buildSearchIndex.js';
import { readVillages } from './places/readVillages.js';

function write(file, value) {
  mkdirSync(path.join(ROOT, path.dirname(file)), { recursive: true });
  writeFileSync(path.join(ROOT, file), JSON.stringify(value));
}

const table = packPlaceTable({ ...readVillages(), outline: aggregateFeature('ID').geometry.coordinates });
write('server/generated/placeSearch.json', buildSearchIndex(table));
for (const home of ['mobile/src', 'mobile/public', 'server']) write(`${home}/generated/places.json`, table);
