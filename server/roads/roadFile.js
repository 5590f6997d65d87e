import { open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { OperatorError } from '../lib/errors.js';

const FORMAT_VERSION = 1;
const HEADER_BYTES = 4096;
// Small enough that checking one does not hold up a running server.
const CHUNK_BYTES = 4 * 1024 * 1024;
const ARRAY_TYPES = { Uint8Array, Int32Array, Uint32Array, Float32Array, Float64Array };

export const roadFileIn = (dataDir) => path.join(dataDir, 'roads', 'roads.bin');

const bytesOf = (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength);

/** Stores named typed arrays after a JSON header. The old file is replaced only once the new one is whole. */
export async function writeRoadFile(target, arrays) {
  const sections = Object.entries(arrays).map(([name, array]) => ({
    name,
    type: array instanceof Uint8Array ? 'Uint8Array' : array.constructor.name,
    bytes: array.byteLength,
    checksum: crc32(bytesOf(array)),
  }));
  const header = JSON.stringify({ version: FORMAT_VERSION, sections }).padEnd(HEADER_BYTES);
  const draft = `${target}.new`;
  const file = await open(draft, 'w');
  try {
    await file.writeFile([header, ...Object.values(arrays).map(bytesOf)]);
    await file.sync();
    await rename(draft, target);
  } finally {
    await file.close();
    await rm(draft, { force: true });
  }
}

async function readSection(file, offset, { type, bytes, checksum }) {
  const memory = new SharedArrayBuffer(bytes);
  let sum = 0;
  for (let done = 0; done < bytes; done += CHUNK_BYTES) {
    const chunk = new Uint8Array(memory, done, Math.min(CHUNK_BYTES, bytes - done));
    await file.read(chunk, 0, chunk.length, offset + done);
    sum = crc32(chunk, sum);
  }
  return sum === checksum ? new ARRAY_TYPES[type](memory) : null;
}

async function readHeader(file) {
  const { buffer } = await file.read(Buffer.alloc(HEADER_BYTES), 0, HEADER_BYTES, 0);
  try {
    return JSON.parse(buffer);
  } catch {
    return null;
  }
}

/** Loads the arrays whose names pass `isWanted`, into memory that threads can share. */
export async function readRoadFile(source, isWanted = () => true) {
  const unusable = (why) => new OperatorError(`${source} ${why}. Delete it and import the extracts again.`);
  const file = await open(source);
  try {
    const header = await readHeader(file);
    if (!header) throw unusable('is damaged');
    if (header.version !== FORMAT_VERSION)
      throw unusable(`has format ${header.version}, and this version reads format ${FORMAT_VERSION}`);
    const arrays = {};
    let offset = HEADER_BYTES;
    for (const section of header.sections) {
      if (isWanted(section.name)) {
        arrays[section.name] = await readSection(file, offset, section);
        if (!arrays[section.name]) throw unusable('is damaged');
      }
      offset += section.bytes;
    }
    return arrays;
  } finally {
    await file.close();
  }
}
