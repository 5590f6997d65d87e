import { PbfReader } from 'pbf';

// Field numbers are those of OpenStreetMap's osmformat.proto.
const GROUP = { node: 1, denseNodes: 2, way: 3 };
const NANODEGREES_PER_UNIT = 100;

/** The end of the length-prefixed value at the reader's position. */
function endOfValue(pbf) {
  const end = pbf.readVarint() + pbf.pos;
  if (end > pbf.length) throw new RangeError('A value runs past its block');
  return end;
}

function readNumbers(pbf) {
  const values = [];
  for (const end = endOfValue(pbf); pbf.pos < end;) values.push(pbf.readVarint());
  return values;
}

function readDeltas(pbf) {
  const values = [];
  let value = 0;
  for (const end = endOfValue(pbf); pbf.pos < end;) values.push((value += pbf.readSVarint()));
  return values;
}

function openBlock(data, keys) {
  const pbf = new PbfReader(data);
  const block = { pbf, groups: [], granularity: 100, latOffset: 0, lngOffset: 0 };
  const strings = [];
  pbf.readFields((field) => {
    if (field === 1) pbf.readFields(() => strings.push(pbf.readString()), null, endOfValue(pbf));
    else if (field === 2) block.groups.push(pbf.pos);
    else if (field === 17) block.granularity = pbf.readVarint();
    else if (field === 19) block.latOffset = pbf.readVarint(true);
    else if (field === 20) block.lngOffset = pbf.readVarint(true);
  });
  if (pbf.pos !== pbf.length) throw new RangeError('A block does not end where it should');
  const isWanted = strings.map((text) => keys.has(text));
  block.withTag = (tags, key, value) => {
    if (!isWanted[key]) return tags;
    (tags ??= {})[strings[key]] = strings[value];
    return tags;
  };
  return block;
}

function eachElement({ pbf, groups }, visit) {
  for (const start of groups) {
    pbf.pos = start;
    pbf.readFields(visit, null, endOfValue(pbf));
  }
}

/** Reads the tags of a way or a lone node, and leaves its other fields to `readField`. */
function readTagged({ pbf, withTag }, readField) {
  let [keys, values] = [[], []];
  pbf.readFields(
    (field) => {
      if (field === 2) keys = readNumbers(pbf);
      else if (field === 3) values = readNumbers(pbf);
      else readField(field);
    },
    null,
    endOfValue(pbf),
  );
  return keys.reduce((tags, key, i) => withTag(tags, key, values[i]), null);
}

function readLoneNode(block, emit) {
  const numbers = {};
  const tags = readTagged(block, (field) => {
    if (field === 1 || field === 8 || field === 9) numbers[field] = block.pbf.readSVarint();
  });
  emit(numbers[1], numbers[8], numbers[9], tags);
}

// The columns are read side by side, so that the nodes of buildings leave no garbage behind.
function readDenseNodes({ pbf, withTag }, emit) {
  const columns = pbf.readFields((field, found) => (found[field] = pbf.readBytes()), {}, endOfValue(pbf));
  const [ids, lats, lngs, pairs] = [1, 8, 9, 10].map((field) => new PbfReader(columns[field]));
  const nextKey = () => (pairs.pos < pairs.length ? pairs.readVarint() : 0);
  for (let id = 0, lat = 0, lng = 0; ids.pos < ids.length;) {
    let tags = null;
    for (let key = nextKey(); key !== 0; key = nextKey()) tags = withTag(tags, key, pairs.readVarint());
    emit((id += ids.readSVarint()), (lat += lats.readSVarint()), (lng += lngs.readSVarint()), tags);
  }
}

/**
 * Calls `onWay(id, tags, nodeIds)` for each way of a block that has a `highway` tag. `tags` holds only `keys`.
 * Tells whether the block also has nodes.
 */
export function readHighways(data, keys, onWay) {
  const block = openBlock(data, keys);
  const { pbf } = block;
  let hasNodes = false;
  eachElement(block, (kind) => {
    hasNodes ||= kind === GROUP.node || kind === GROUP.denseNodes;
    if (kind !== GROUP.way) return;
    let [id, nodesAt] = [0, 0];
    const tags = readTagged(block, (field) => {
      if (field === 1) id = pbf.readVarint(true);
      else if (field === 8) nodesAt = pbf.pos;
    });
    // Most ways are buildings, whose nodes are never decoded.
    if (!tags?.highway || !nodesAt) return;
    const end = pbf.pos;
    pbf.pos = nodesAt;
    onWay(id, tags, readDeltas(pbf));
    pbf.pos = end;
  });
  return hasNodes;
}

/** Calls `onNode(id, lat, lng, tags)` for each node, in units of 1e-7 degree. `tags` is null without `keys`. */
export function readNodes(data, keys, onNode) {
  const block = openBlock(data, keys);
  const { granularity, latOffset, lngOffset } = block;
  function emit(id, storedLat, storedLng, tags) {
    const lat = Math.round((latOffset + granularity * storedLat) / NANODEGREES_PER_UNIT);
    const lng = Math.round((lngOffset + granularity * storedLng) / NANODEGREES_PER_UNIT);
    if (!(Math.abs(lat) <= 90e7 && Math.abs(lng) <= 180e7)) throw new RangeError('A node lies off the globe');
    onNode(id, lat, lng, tags);
  }
  eachElement(block, (kind) => {
    if (kind === GROUP.node) readLoneNode(block, emit);
    else if (kind === GROUP.denseNodes) readDenseNodes(block, emit);
  });
}
