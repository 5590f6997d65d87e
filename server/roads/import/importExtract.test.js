import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lacksRealData } from '../../../packages/shared/test/realData.js';
import { OperatorError } from '../../lib/errors.js';
import {
  headerBlock,
  importBytes,
  realExtract,
  sketchExtract,
  street,
  streetGrid,
} from '../../test/support/extracts.js';
import { readWithPeer } from '../../test/support/roadAudit.js';
import { useDataDir, useRoads } from '../../test/support/useRoads.js';
import { ExtractError, listBlocks, visitBlocks } from '../pbf/blocks.js';
import { readHighways, readNodes } from '../pbf/elements.js';
import { readRoadFile, roadFileIn } from '../roadFile.js';
import { buildGraph } from './buildGraph.js';
import { importExtract } from './importExtract.js';
import { mergeWays } from './mergeWays.js';
import { readWays } from './readWays.js';
import { createIdFinder, distinctIds } from './sortedIds.js';

const TOWN = sketchExtract(streetGrid(3));

describe('reading', () => {
  test.skipIf(lacksRealData).each(['denpasar-centre', 'north-bayreuth'])(
    '%s reads the same as with osm-pbf-parser-node',
    async (name) => {
      const everyKey = { has: () => true };
      const ours = [];
      const file = await open(realExtract(name));
      await visitBlocks(file, await listBlocks(file), (data) => {
        readNodes(data, everyKey, (id, lat, lng, tags) => ours.push([id, lat, lng, tags ?? {}]));
        readHighways(data, everyKey, (...way) => ours.push(way));
      });
      await file.close();
      const { nodes, ways } = await readWithPeer(realExtract(name));
      expect(ours.length).toBeGreaterThan(10_000);
      expect(ours).toEqual([
        ...[...nodes].map(([id, { lat, lng, tags }]) => [
          id,
          Math.round(lat * 1e7),
          Math.round(lng * 1e7),
          tags ?? {},
        ]),
        ...ways.map(({ id, tags, refs }) => [id, tags, refs]),
      ]);
    },
  );

  async function outcomeOf(bytes) {
    const file = {
      stat: async () => ({ size: bytes.length }),
      read: async (buffer, _, length, from) => ({
        buffer,
        bytesRead: bytes.subarray(from, from + length).copy(buffer),
      }),
    };
    try {
      return buildGraph(mergeWays(null, await readWays(file, () => {})));
    } catch (error) {
      if (!(error instanceof ExtractError)) throw error;
      return error;
    }
  }

  test('a file that is cut off at any byte is refused', async () => {
    for (let length = 0; length < TOWN.length; length++) {
      expect((await outcomeOf(TOWN.subarray(0, length))).message).toMatch(/cut off|not an OpenStreetMap/);
    }
  });

  test('mutated bytes give a sound graph or a refusal, and nothing else', async () => {
    const plain = sketchExtract(
      [...streetGrid(2), street('0,0 -50,0! -90,0', { node: { barrier: 'wall' } })],
      0,
    );
    const changes = fc.array(fc.tuple(fc.noBias(fc.nat(plain.length - 1)), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    });
    await fc.assert(
      fc.asyncProperty(changes, async (list) => {
        const bytes = Buffer.from(plain);
        for (const [at, value] of list) bytes[at] = value;
        const outcome = await outcomeOf(bytes);
        return outcome instanceof ExtractError || outcome.edgeLengthM.every((lengthM) => lengthM > 0);
      }),
      { seed: 11, numRuns: 1000 },
    );
  });

  test('ids are found in any order of asking', () => {
    const ids = fc.array(fc.integer({ min: -40, max: 40 }), { maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(ids, ids, (known, asked) => {
        const sorted = distinctIds(Float64Array.from(known));
        expect(asked.map(createIdFinder(sorted))).toEqual(asked.map((id) => sorted.indexOf(id)));
      }),
      { seed: 5 },
    );
  });
});

describe('a failed import', () => {
  test.each([
    ['XML', Buffer.from('<?xml version="1.0"?><osm></osm>'), /is not an OpenStreetMap extract/],
    ['a gzipped extract', gzipSync(TOWN), /is not an OpenStreetMap extract/],
    ['a damaged block', Buffer.from(TOWN).fill(7, TOWN.length - 30), /is damaged near byte \d+/],
    ['a history file', headerBlock(['HistoricalInformation']), /needs "HistoricalInformation"/],
    ['an extract without roads', headerBlock(), /holds no roads/],
  ])('of %s names the cause and leaves the data whole', async (_, bytes, message) => {
    const dataDir = useDataDir();
    await importBytes(dataDir, TOWN);
    const before = readFileSync(roadFileIn(dataDir));
    const error = await importBytes(dataDir, bytes).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(OperatorError);
    expect(error.message).toMatch(message);
    expect(readFileSync(roadFileIn(dataDir)).equals(before)).toBe(true);
    expect(readdirSync(path.dirname(roadFileIn(dataDir)))).toEqual(['roads.bin']);
  });

  test('names a missing file, a folder and another running import', async () => {
    const dataDir = useDataDir();
    await expect(importExtract(dataDir, path.join(dataDir, 'none.pbf'))).rejects.toThrow(/no such file/);
    await expect(importExtract(dataDir, dataDir)).rejects.toThrow(/is not an OpenStreetMap extract/);
    const both = await Promise.allSettled([importBytes(dataDir, TOWN), importBytes(dataDir, TOWN)]);
    expect(both.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      expect.stringMatching(/Another import/),
    ]);
  });

  test('stored roads of another format, or with a changed byte, are not used', async () => {
    const dataDir = useDataDir();
    await importBytes(dataDir, TOWN);
    const file = roadFileIn(dataDir);
    const stored = readFileSync(file, 'latin1');
    writeFileSync(file, stored.replace('"version":1', '"version":9'), 'latin1');
    await expect(importBytes(dataDir, TOWN)).rejects.toThrow(/has format 9.*import the extracts again/);
    writeFileSync(file, stored.replace('Mawar', 'Mawas'), 'latin1');
    await expect(readRoadFile(file)).rejects.toThrow(/is damaged/);
  });
});

describe('extracts add up', () => {
  test('importing one again changes nothing', async () => {
    const dataDir = useDataDir();
    await importBytes(dataDir, TOWN);
    const once = readFileSync(roadFileIn(dataDir));
    await importBytes(dataDir, TOWN);
    expect(readFileSync(roadFileIn(dataDir)).equals(once)).toBe(true);
  });

  test('neighbours join where they meet, though their ids clash', async () => {
    const { between } = await useRoads(streetGrid(3), streetGrid(3, 600));
    expect(between([0, 200], [1200, 200])).toBe(1200);
  });

  test('the same roads under other ids count once', async () => {
    const dataDir = useDataDir();
    const once = await importBytes(dataDir, TOWN);
    const renumbered = streetGrid(3).map((each, index) => ({ ...each, id: 900 + index }));
    expect(await importBytes(dataDir, sketchExtract(renumbered))).toEqual(once);
  });

  test('a road that a later extract closes is closed, and the others stay', async () => {
    const { between } = await useRoads(
      [street('0,0 200,0 400,0'), street('0,0 0,100 400,100 400,0')],
      [street('0,0 200,0 400,0', { access: 'private' })],
    );
    expect(between([0, 0], [400, 0])).toBe(600);
  });

  test('a new edition drops a deleted road, while other roads of the same area add to it', async () => {
    const shortcut = street('1400,1400 1600,1600', { id: 9000 });
    const grid = streetGrid(15).map((each, index) => ({ ...each, id: index + 1 }));
    expect((await useRoads([...grid, shortcut], grid)).between([1400, 1400], [1600, 1600])).toBe(400);
    const halves = [0, 1].map((parity) => [...grid, shortcut].filter(({ id }) => id % 2 === parity));
    expect((await useRoads(...halves)).between([1400, 1200], [1600, 1600])).toBe(480);
  });

  test('a way is cut at a node that its extract lacks, and does not replace the whole one', async () => {
    const clipped = [street('0,0 100,0 1000,1200! 1900,0 2000,0', { node: { missing: 'yes' } })];
    expect((await useRoads(clipped)).between([0, 0], [2000, 0])).toBe('no_route');
    const whole = [street('0,0 100,0 1000,1200 1900,0 2000,0')];
    expect((await useRoads(whole, clipped)).between([0, 0], [2000, 0])).toBe(3200);
  });
});
