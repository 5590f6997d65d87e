import { packTrack, unpackTrack } from '@cyclist-safety/shared/calc/packedTrack';
import { dateRide, describeTrack, measureRide } from '@cyclist-safety/shared/calc/ride';
import { summariseTrack } from '@cyclist-safety/shared/calc/track';
import { toIso } from '@cyclist-safety/shared/calc/units';
import { MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { contract } from '@cyclist-safety/shared/contract';
import { isRefusal } from '../../data/client.js';
import { rideRemoval, rideUpload } from '../../data/writes/rides.js';
import { createTurns } from '../../lib/inTurn.js';
import { newId } from '../../lib/newId.js';
import { chunkKeys, chunkValues } from './chunks.js';
import { createRecentRides } from './recentRides.js';

// A chunk is about 120 KB, which takes a minute at 16 kbit/s.
const TIMEOUT_PER_CHUNK_MS = MINUTE_MS;
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

const uploadPrefix = (id) => `rides/upload/${id}`;
const uploadKeys = ({ body, chunkCount }) => chunkKeys(uploadPrefix(body.id), chunkCount);
const withPoints = ({ packedPoints, ...ride }) => ({ ...ride, points: unpackTrack(packedPoints) });

/** The outbox entry of a ride that the server does not have. */
export const findUnsentRide = ({ outbox }, id) =>
  outbox.find(
    ({ kind, status, payload }) => kind === rideUpload.kind && status !== 'sent' && payload.body.id === id,
  );

/** A rider's saved rides, whether or not the server has them yet. */
export function createRides(rider) {
  const { storage, store, device } = rider;
  const recent = createRecentRides(rider);
  const inTurn = createTurns();
  const unsentEntry = (id) => findUnsentRide(store.getState(), id);

  async function readUpload(payload) {
    const packedPoints = await storage.readMany(uploadKeys(payload));
    return packedPoints.includes(null) ? null : { ...payload.body, packedPoints };
  }

  async function readOnPhone(id, unsent) {
    const stored = await recent.read(id);
    if (stored || !unsent) return stored;
    const upload = await readUpload(unsent);
    return upload && { ...unsent.ride, ...measureRide(upload) };
  }

  async function download(id, stored) {
    // An own track never changes. A co-rider's goes when they delete their account.
    const hasTrack = stored && !stored.taggedBy;
    const request = hasTrack
      ? { query: { track: 'none' } }
      : { query: { track: 'packed' }, timeout: DOWNLOAD_TIMEOUT_MS };
    const ride = { ...stored, ...(await rider.api(contract.rides.get, { params: { id }, ...request })) };
    await recent.remember(ride);
    return ride;
  }

  return {
    /**
     * Stores a finished ride, in one step with the `{key: value}` of `alsoStore`, and queues its upload.
     * It takes the fields of `POST /rides`, with times in ISO form or epoch milliseconds. Resolves to its id.
     * `track` is the summary of `points`, where that is at hand: on a phone it takes seconds for a long ride.
     */
    async keep(
      { id = newId(), title = '', points, track, routeId = null, eventId = null, collaboratorIds, ...times },
      alsoStore,
    ) {
      // The phone's clock may have been changed during the ride, and that must not get it refused.
      const startTime = Math.min(new Date(times.startedAt).getTime(), points[0]?.t ?? Infinity);
      const startedAt = toIso(startTime);
      const endedAt = toIso(Math.max(new Date(times.endedAt).getTime(), startTime));
      const fields = { id, title, startedAt, endedAt, routeId, eventId };
      const chunks = packTrack(points);
      const { packedPoints, gaps, start, ...figures } = describeTrack(track ?? summariseTrack(points));
      const ride = { ...fields, ...figures, userId: rider.userId, status: 'saved', synced: false };
      Object.assign(ride, dateRide(ride, store.getState().session.user.regionCode, device.clock.now()));
      ride.coRiders = rider.taggable.find(collaboratorIds ?? []);
      await rider.outbox.add(
        rideUpload,
        { body: { ...fields, collaboratorIds }, chunkCount: chunks.length, ride },
        { ...alsoStore, ...chunkValues(uploadPrefix(id), chunks) },
      );
      await recent.remember({ ...ride, packedPoints, gaps });
      return id;
    },

    /** A ride with its `points`. `onStored(ride)` gets the phone's copy while the server is being asked. */
    async read(id, onStored) {
      const unsent = unsentEntry(id)?.payload;
      const stored = await readOnPhone(id, unsent);
      const shown = stored && withPoints(stored);
      if (shown && unsent) return shown;
      if (shown) onStored?.(shown);
      try {
        const { packedPoints, ...ride } = await download(id, stored);
        return {
          ...ride,
          points: packedPoints === stored?.packedPoints ? shown.points : unpackTrack(packedPoints),
        };
      } catch (error) {
        if (isRefusal(error)) await recent.forget(id);
        else if (shown) return shown;
        throw error;
      }
    },

    /** Fetches the tracks that the phone lacks, so that these rides open offline. */
    prepareOffline: (ids) =>
      inTurn(async () => {
        for (const id of ids) {
          if (!(await recent.has(id)) && !(await download(id).catch(() => null))) return;
        }
      }),

    // The server is told of an unsent ride too, since its upload may have arrived without a reply.
    async remove(id) {
      await rider.outbox.add(rideRemoval, { params: { id } });
      const entry = unsentEntry(id);
      if (entry) await rider.outbox.discard(entry);
      await recent.forget(id);
    },

    async upload(payload) {
      const body = await readUpload(payload);
      return (
        body &&
        rider.api(contract.rides.create, { body, timeout: (payload.chunkCount + 1) * TIMEOUT_PER_CHUNK_MS })
      );
    },
    async keepUploaded(payload, reply) {
      const stored = await readOnPhone(reply.id, payload);
      if (stored) await recent.remember({ ...stored, ...reply });
    },
    dropUpload: (payload) => storage.remove(uploadKeys(payload)),
    forget: recent.forget,
  };
}
