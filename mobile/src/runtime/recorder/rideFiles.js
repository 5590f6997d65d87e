import { packTrack, unpackTrack } from '@cyclist-safety/shared/calc/packedTrack';
import { createTurns } from '../../lib/inTurn.js';
import { reportFault } from '../../lib/reportFault.js';

const PREFIX = 'recording/';
const FIXES_PER_CHUNK = 300;

const folderOf = (id) => `${PREFIX}${id}/`;
const headerKey = (id) => `${folderOf(id)}ride`;
const chunkKey = (id, index) => `${folderOf(id)}fixes/${String(index).padStart(6, '0')}`;

async function readOrClear(storage, id, keys) {
  const chunkKeys = keys.filter((key) => key.startsWith(`${folderOf(id)}fixes/`));
  const header = await storage.read(headerKey(id));
  if (header) return { header, fixes: unpackTrack(await storage.readMany(chunkKeys)) };
  await storage.remove([...chunkKeys, headerKey(id)]);
}

/** The `{header, fixes}` of a ride that was neither saved nor discarded, or null. It clears up after the others. */
export async function readUnsavedRide(storage) {
  const keys = await storage.keys(PREFIX);
  for (const id of new Set(keys.map((key) => key.split('/')[1]))) {
    const ride = await readOrClear(storage, id, keys).catch(reportFault);
    if (ride) return ride;
  }
  return null;
}

/** Keeps a ride on the phone as a header and small chunks of fixes, of which only the last is ever rewritten. */
export function createRideFiles(storage, { header, fixes }) {
  const inTurn = createTurns();
  let storedCount = fixes.length;
  let isClosed = false;

  async function store() {
    if (isClosed) return;
    const count = fixes.length;
    const values = { [headerKey(header.id)]: header };
    for (let index = Math.floor(storedCount / FIXES_PER_CHUNK); index * FIXES_PER_CHUNK < count; index++) {
      [values[chunkKey(header.id, index)]] = packTrack(
        fixes.slice(index * FIXES_PER_CHUNK, (index + 1) * FIXES_PER_CHUNK),
      );
    }
    await storage.write(values);
    storedCount = count;
  }

  return {
    /** Stores what is new, and whatever an earlier call failed to. */
    store: () => inTurn(store),
    /** `write(values)` must store the values, which end this ride, in one step with whatever replaces it. */
    close: (write) =>
      inTurn(async () => {
        if (isClosed) return;
        await write({ [headerKey(header.id)]: null });
        isClosed = true;
      }),
  };
}
