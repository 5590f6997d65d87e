import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { contract } from '@cyclist-safety/shared/contract';
import { newId } from '../../lib/newId.js';
import { reportFault } from '../../lib/reportFault.js';

const UPLOAD_TIMEOUT_MS = 180_000;

/** The rider's photos that the server does not have yet. Each goes by a `photoId`, which becomes its key. */
export function createUploads(rider) {
  const { device } = rider;
  const prefix = `${rider.userId}.unsent.`;
  const nameOf = (photoId) => `${prefix}${photoId}.jpg`;
  const keptThisRun = new Set();

  async function keep(save) {
    const photoId = newId();
    keptThisRun.add(photoId);
    await save(nameOf(photoId));
    return photoId;
  }

  async function removeAllBut(photoIds) {
    const names = await device.files.list();
    const needed = new Set(photoIds().map(nameOf));
    for (const name of names)
      if (name.startsWith(prefix) && !needed.has(name)) await device.files.remove(name);
  }

  return {
    start() {
      rider.onClose(({ erase }) => erase && removeAllBut(() => []));
      // An outbox that could not be read may hold photos that look abandoned.
      if (!rider.outbox.isLoaded()) return;
      const queued = rider.store.getState().outbox.map(({ payload }) => payload?.photoId);
      removeAllBut(() => [...queued, ...keptThisRun]).catch(reportFault);
    },
    /** Resolves to the `photoId` of a photo from the `camera` or `gallery`, or to null. */
    async pick(source) {
      const uri = await device.photos.pick(source);
      return uri && keep((name) => device.files.adopt(name, uri));
    },
    /** Resolves to the `photoId` of a picture that the app drew. */
    keepDrawing: (base64) => keep((name) => device.files.write(name, base64)),
    uriOf: (photoId) => device.files.uriOf(nameOf(photoId)),
    remove: (photoId) => device.files.remove(nameOf(photoId)).catch(reportFault),
    /** Resolves to the key. Sending a photo again changes nothing. */
    async send(photoId) {
      if (!(await device.files.has(nameOf(photoId)))) {
        throw new ApiError(410, 'photo_lost', 'The photo is no longer on the phone');
      }
      const body = new FormData();
      body.append('id', photoId);
      body.append('file', await device.files.formPartOf(nameOf(photoId)));
      return (await rider.api(contract.media.upload, { body, timeout: UPLOAD_TIMEOUT_MS })).key;
    },
  };
}
