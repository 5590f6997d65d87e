import { setImmediate as otherCalls } from 'node:timers/promises';
import { unpackTrack } from '@cyclist-safety/shared/calc/packedTrack';

/** A ride with its `points` as JSON, a piece at a time, so that a slow reader never has all 20 MB waiting. */
export async function* writeRideJson({ packedPoints, ...ride }) {
  yield `${JSON.stringify(ride).slice(0, -1)},"points":[`;
  for (const [index, chunk] of packedPoints.entries()) {
    yield (index ? ',' : '') + JSON.stringify(unpackTrack([chunk])).slice(1, -1);
    await otherCalls();
  }
  yield ']}';
}
