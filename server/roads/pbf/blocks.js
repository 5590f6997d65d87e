import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { PbfReader } from 'pbf';
import { freeSpentArrays } from '../../lib/collectGarbage.js';

const inflate = promisify(zlib.inflate);

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const BLOCKS_READ_AHEAD = 4;

/** What is wrong with an extract, worded to follow its file name. */
export class ExtractError extends Error {}

const notAnExtract = () => new ExtractError('is not an OpenStreetMap extract in the .osm.pbf format');
const cutOff = () => new ExtractError('is cut off; download it again');
const damaged = (offset) => new ExtractError(`is damaged near byte ${offset}; download it again`);

async function readAt(file, offset, length) {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
  if (bytesRead < length) throw cutOff();
  return buffer;
}

/** Runs a decoder, any of whose failures means that the bytes at `offset` are not what they should be. */
async function decodeAt(offset, decode) {
  try {
    return await decode();
  } catch (error) {
    throw error instanceof ExtractError ? error : damaged(offset);
  }
}

async function readFrame(file, offset) {
  const headerBytes = (await readAt(file, offset, 4)).readUInt32BE();
  if (headerBytes > MAX_HEADER_BYTES) throw damaged(offset);
  const frame = new PbfReader(await readAt(file, offset + 4, headerBytes)).readFields(
    (field, found, pbf) => {
      if (field === 1) found.type = pbf.readString();
      if (field === 3) found.bytes = pbf.readVarint();
    },
    { offset: offset + 4 + headerBytes },
  );
  if (!['OSMHeader', 'OSMData'].includes(frame.type) || !(frame.bytes <= MAX_BLOCK_BYTES))
    throw damaged(offset);
  return frame;
}

async function unpack(file, { offset, bytes }) {
  const blob = new PbfReader(await readAt(file, offset, bytes)).readFields((field, found, pbf) => {
    if (field === 1) found.raw = pbf.readBytes();
    else if (field === 2) found.rawBytes = pbf.readVarint();
    else if (field === 3) found.deflated = pbf.readBytes();
    else if (field >= 4 && field <= 7)
      throw new ExtractError('is not compressed with zlib; convert it with "osmium cat"');
  }, {});
  // Room for all of it at once, so that no pieces are made and joined.
  const chunkSize = Math.min(blob.rawBytes ?? 0, MAX_BLOCK_BYTES) + zlib.constants.Z_DEFAULT_CHUNK;
  return blob.raw ?? inflate(blob.deflated, { maxOutputLength: MAX_BLOCK_BYTES, chunkSize });
}

function checkFeatures(header) {
  new PbfReader(header).readFields((field, _, pbf) => {
    if (field !== 4) return;
    const feature = pbf.readString();
    if (!KNOWN_FEATURES.includes(feature))
      throw new ExtractError(`needs ${JSON.stringify(feature)}, which is not supported; use a plain extract`);
  });
}

/** Where each data block of an open file lies. It unpacks none of them, so a cut-off file fails at once. */
export async function listBlocks(file) {
  const { size } = await file.stat();
  const frames = [await readFrame(file, 0).catch(() => null)];
  if (frames[0]?.type !== 'OSMHeader') throw notAnExtract();
  for (;;) {
    const end = frames.at(-1).offset + frames.at(-1).bytes;
    if (end > size) throw cutOff();
    if (end === size) break;
    frames.push(await decodeAt(end, () => readFrame(file, end)));
  }
  await decodeAt(0, async () => checkFeatures(await unpack(file, frames[0])));
  return frames.filter(({ type }) => type === 'OSMData');
}

/** Calls `visit(data, block, index)` for each block in turn, while the next ones are unpacked. */
export async function visitBlocks(file, blocks, visit) {
  const unpacking = [];
  let started = 0;
  for (const [index, block] of blocks.entries()) {
    while (started < blocks.length && unpacking.length < BLOCKS_READ_AHEAD) {
      const data = unpack(file, blocks[started++]);
      // Its failure is reported when its turn comes.
      data.catch(() => {});
      unpacking.push(data);
    }
    await decodeAt(block.offset, async () => visit(await unpacking.shift(), block, index));
    // Left to V8, spent blocks pile up, and an extract's buildings would cost memory.
    freeSpentArrays();
  }
}
