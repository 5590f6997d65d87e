import { DAY_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { contract } from '@cyclist-safety/shared/contract';
import { reportFault } from '../../lib/reportFault.js';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const MAX_FILES = 300;
const CHUNK_BYTES = 8192;

function toBase64(buffer) {
  const bytes = new Uint8Array(buffer);
  const chunks = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    chunks.push(String.fromCharCode.apply(null, bytes.subarray(start, start + CHUNK_BYTES)));
  }
  return btoa(chunks.join(''));
}

/**
 * Photos from the server, each kept until a time of its own. The image library's disk cache cannot do that,
 * and a Story must leave the phone when it ends.
 */
export function createPhotoCache(rider) {
  const { device } = rider;
  const prefix = `${rider.userId}.cached.`;
  let mayHoldFiles = true;

  const listFiles = async () =>
    (await device.files.list())
      .filter((name) => name.startsWith(prefix))
      .map((name) => {
        const [key, size, until] = name.slice(prefix.length).split('.');
        return { name, key, size, until: Number(until) };
      })
      .sort((a, b) => b.until - a.until);

  async function removeWhere(isDue) {
    mayHoldFiles = false;
    const files = await listFiles();
    mayHoldFiles ||= files.length > 0;
    for (const { name } of files.filter(isDue)) await device.files.remove(name);
  }

  function sweep() {
    if (!mayHoldFiles) return;
    removeWhere(({ until }, index) => until <= device.clock.now() || index >= MAX_FILES).catch(reportFault);
  }

  async function download(key, size, until) {
    const bytes = await rider.api(contract.media.download, {
      params: { key },
      query: { size },
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    const name = `${prefix}${key}.${size}.${Math.floor(until)}.jpg`;
    if (rider.isOpen) await device.files.write(name, toBase64(bytes));
    mayHoldFiles = true;
    return name;
  }

  return {
    start() {
      sweep();
      rider.onReconnect(sweep);
      rider.onClose(device.clock.every(MINUTE_MS, sweep));
      rider.onClose(({ isSigningOut }) => isSigningOut && removeWhere(() => true));
    },
    /** Resolves to a URI that an image can show. `until` is by the phone's clock. */
    async uriOf(key, { size = 'full', until = device.clock.now() + DAY_MS } = {}) {
      const cached = (await listFiles()).find(
        (file) => file.key === key && file.size === size && file.until > device.clock.now(),
      );
      return device.files.uriOf(cached?.name ?? (await download(key, size, until)));
    },
    forget: (keys) => removeWhere(({ key }) => keys.includes(key)).catch(reportFault),
  };
}
