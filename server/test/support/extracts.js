import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { PbfWriter } from 'pbf';
import { realDataPath } from '../../../packages/shared/test/realData.js';
import { importExtract } from '../../roads/import/importExtract.js';

function encode(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

/** One block of an .osm.pbf file around its contents. `level` 0 leaves them uncompressed. */
function frame(type, contents, level = 1) {
  const blob = encode((pbf) => {
    pbf.writeVarintField(2, contents.length);
    pbf.writeBytesField(level ? 3 : 1, level ? deflateSync(contents, { level }) : contents);
  });
  const header = encode((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

export const headerBlock = (features = ['OsmSchema-V0.6', 'DenseNodes']) =>
  frame(
    'OSMHeader',
    encode((pbf) => features.forEach((feature) => pbf.writeStringField(4, feature))),
  );

function dataBlock(writeGroup, level) {
  const strings = new Map([['', 0]]);
  const numberOf = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
  const group = encode((pbf) => writeGroup(pbf, numberOf));
  const contents = encode((pbf) => {
    pbf.writeMessage(1, () => strings.forEach((_, text) => pbf.writeStringField(1, text)));
    pbf.writeBytesField(2, group);
  });
  return frame('OSMData', contents, level);
}

const deltas = (values) => values.map((value, i) => value - (i ? values[i - 1] : 0));

/** A block of nodes `{id, lat, lng, tags?}`. */
export const nodeBlock = (nodes, level) =>
  dataBlock((pbf, numberOf) => {
    pbf.writeMessage(2, () => {
      pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
      pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
      pbf.writePackedSVarint(9, deltas(nodes.map(({ lng }) => Math.round(lng * 1e7))));
      if (!nodes.some(({ tags }) => tags)) return;
      pbf.writePackedVarint(
        10,
        nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(numberOf), 0]),
      );
    });
  }, level);

/** A block of ways `{id, tags, nodeIds}`. */
export const wayBlock = (ways, level) =>
  dataBlock((pbf, numberOf) => {
    for (const { id, tags, nodeIds } of ways) {
      pbf.writeMessage(3, () => {
        pbf.writeVarintField(1, id);
        pbf.writePackedVarint(2, Object.keys(tags).map(numberOf));
        pbf.writePackedVarint(3, Object.values(tags).map(numberOf));
        pbf.writePackedSVarint(8, deltas(nodeIds));
      });
    }
  }, level);

const YOGYAKARTA = { lat: -7.8, lng: 110.36 };

/** A point of the made-up town that sketched extracts describe. */
export const townPoint = (eastM, northM) => offsetPoint(YOGYAKARTA, eastM, northM);

/** A residential way, unless `tags` say otherwise, through points `[eastM, northM, nodeTags?]` of the town. */
export const road = (points, { id, ...tags } = {}) => ({
  id,
  points,
  tags: { highway: 'residential', ...tags },
});

/** The same from `'east,north east,north'`. A point that ends in `!` gets the tags in `node`. */
export const street = (text, { node, ...tags } = {}) =>
  road(
    text
      .split(' ')
      .map((pair) => [...pair.split(',').map(parseFloat), pair.endsWith('!') ? node : undefined]),
    tags,
  );

/** A square of streets 200 m apart, one way for each block. */
export function streetGrid(blocks, eastM = 0) {
  const roads = [];
  for (let line = 0; line <= blocks; line++) {
    for (let block = 0; block < blocks; block++) {
      const ends = [block * 200, block * 200 + 200];
      roads.push(
        road(
          ends.map((along) => [eastM + along, line * 200]),
          { name: `Jalan Mawar ${line}` },
        ),
        road(
          ends.map((along) => [eastM + line * 200, along]),
          { name: `Jalan Melati ${line}` },
        ),
      );
    }
  }
  return roads;
}

/** An extract of `roads`. Node ids exceed 32 bits, as real ones do. A node tagged `missing` is left out. */
export function sketchExtract(roads, level) {
  const nodes = new Map();
  const ways = roads.map(({ id, points, tags }, index) => ({
    id: id ?? index + 1,
    tags,
    nodeIds: points.map(([eastM, northM, nodeTags]) => {
      const key = `${eastM} ${northM}`;
      if (!nodes.has(key)) nodes.set(key, { id: 2 ** 33 + nodes.size, ...townPoint(eastM, northM) });
      nodes.get(key).tags ??= nodeTags;
      return nodes.get(key).id;
    }),
  }));
  const present = [...nodes.values()].filter(({ tags }) => !tags?.missing);
  return Buffer.concat([headerBlock(), nodeBlock(present, level), wayBlock(ways, level)]);
}

export function importBytes(dataDir, bytes) {
  const file = path.join(dataDir, 'sketch.osm.pbf');
  writeFileSync(file, bytes);
  return importExtract(dataDir, file);
}

export const realExtract = (name) => realDataPath(`roads/${name}.osm.pbf`);
