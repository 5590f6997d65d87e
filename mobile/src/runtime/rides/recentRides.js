import { createTurns } from '../../lib/inTurn.js';
import { reportFault } from '../../lib/reportFault.js';
import { chunkKeys, chunkValues } from './chunks.js';

const KEPT_RIDES = 20;
const INDEX_KEY = 'cache/rides/recent';

const prefixOf = (id) => `cache/rides/${id}`;
const recordKey = (id) => `${prefixOf(id)}/ride`;

/** The rides last saved or opened, with their tracks, for use offline. Nothing here fails its caller. */
export function createRecentRides(rider) {
  const { storage } = rider;
  const inTurn = createTurns();

  async function store({ packedPoints, ...ride }) {
    const others = ((await storage.read(INDEX_KEY)) ?? []).filter((id) => id !== ride.id);
    for (const id of others.splice(KEPT_RIDES - 1)) await storage.removeUnder(prefixOf(id));
    if (!rider.isOpen) return;
    await storage.write({
      ...chunkValues(prefixOf(ride.id), packedPoints),
      [recordKey(ride.id)]: { ride, chunkCount: packedPoints.length },
      [INDEX_KEY]: [ride.id, ...others],
    });
  }

  async function load(id) {
    const record = await storage.read(recordKey(id));
    if (!record) return null;
    const packedPoints = await storage.readMany(chunkKeys(prefixOf(id), record.chunkCount));
    return packedPoints.includes(null) ? null : { ...record.ride, packedPoints };
  }

  return {
    has: (id) => storage.read(recordKey(id)).then(Boolean, reportFault),
    read: (id) => load(id).catch(reportFault),
    remember: (ride) => inTurn(() => store(ride)).catch(reportFault),
    forget: (id) => inTurn(() => storage.removeUnder(`${prefixOf(id)}/`)).catch(reportFault),
  };
}
