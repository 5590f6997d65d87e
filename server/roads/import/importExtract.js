import { existsSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';
import { lockDirectory } from '../../db/directoryLock.js';
import { freeSpentArrays } from '../../lib/collectGarbage.js';
import { OperatorError } from '../../lib/errors.js';
import { ExtractError } from '../pbf/blocks.js';
import { readRoadFile, roadFileIn, writeRoadFile } from '../roadFile.js';
import { buildGraph } from './buildGraph.js';
import { mergeWays } from './mergeWays.js';
import { readWays } from './readWays.js';
import { WAY_ARRAYS } from './wayTable.js';

async function withStoredWays(target, file, onProgress) {
  const added = await readWays(file, onProgress);
  freeSpentArrays();
  onProgress('Building the bicycle graph');
  const stored = existsSync(target) ? await readRoadFile(target, (name) => WAY_ARRAYS.includes(name)) : null;
  return mergeWays(stored, added);
}

async function addToRoadFile(target, file, onProgress) {
  await mkdir(path.dirname(target), { recursive: true });
  const unlock = await lockDirectory(path.dirname(target), 'Another import is running. Wait for it to end.');
  try {
    const graph = buildGraph(await withStoredWays(target, file, onProgress));
    onProgress('Saving');
    await writeRoadFile(target, graph);
    return { lengthM: graph.edgeLengthM.reduce((sum, lengthM) => sum + lengthM, 0) };
  } finally {
    await unlock();
  }
}

/**
 * Adds an extract to the roads in `dataDir`, and resolves to the length of all roads now open to bicycles.
 * `onProgress(step, share)` has no share for a step that cannot tell.
 */
export async function importExtract(dataDir, extract, onProgress = () => {}) {
  let file;
  try {
    file = await open(extract);
    return await addToRoadFile(roadFileIn(dataDir), file, onProgress);
  } catch (error) {
    if (!(error instanceof ExtractError || error.syscall)) throw error;
    const cause = error.syscall ? `cannot be imported (${error.message})` : error.message;
    throw new OperatorError(`${extract} ${cause}. The road data is unchanged.`);
  } finally {
    await file?.close();
  }
}
