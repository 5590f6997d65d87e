import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const [GROWTH_BYTES, GROWTH_SHARE] = [8 * 1024 * 1024, 0.05];

let collect;
let leastBytes = Infinity;

/** Frees dead arrays now. V8 paces itself by its own heap, in which an array of any size is a few bytes. */
export function collectGarbage() {
  setFlagsFromString('--expose-gc');
  (collect ??= runInNewContext('gc'))();
}

/** The same, if arrays have grown enough since they were at their smallest to be worth the time. */
export function freeSpentArrays() {
  const { arrayBuffers } = process.memoryUsage();
  leastBytes = Math.min(leastBytes, arrayBuffers);
  if (arrayBuffers - leastBytes < Math.max(GROWTH_BYTES, leastBytes * GROWTH_SHARE)) return;
  collectGarbage();
  leastBytes = process.memoryUsage().arrayBuffers;
}
