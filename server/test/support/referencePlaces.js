import { readFileSync } from 'node:fs';
import { realDataPath } from '../../../packages/shared/test/realData.js';
import { parse } from 'csv-parse/sync';

const KINDS = ['province', 'regency', 'district', 'village'];

/** The Home Affairs Ministry's places that have a position, by kind. Cities count as regencies. */
export function readReferencePlaces() {
  const byKind = Object.fromEntries(KINDS.map((kind) => [kind, []]));
  for (const [code, name, lat, lng] of parse(readFileSync(realDataPath('places/places.csv')), { from: 2 })) {
    const place = { name, lat: Number(lat), lng: Number(lng), regionCode: code.slice(0, 2) };
    if (lat) byKind[KINDS[code.split('.').length - 1]].push(place);
  }
  return byKind;
}
