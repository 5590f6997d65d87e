import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { MAX_UPLOAD_BYTES } from '@cyclist-safety/shared/constants/media';
import { HOUR_MS } from '@cyclist-safety/shared/constants/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { removeAccountMedia } from '../../services/media.js';
import { drawPhoto, storedPhotos, uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const rider = await server.signIn();
const other = await server.signIn();

const plain = (width, height, background = 'red', channels = 3) =>
  sharp({ create: { width, height, channels, background } });
const jpeg = await drawPhoto().jpeg().toBuffer();
const png = await drawPhoto().png().toBuffer();

async function roundTrip(bytes, query = '') {
  const { status, body } = await uploadPhoto(rider, bytes);
  expect(status).toBe(200);
  return (await rider.get(`/media/${body.key}${query}`)).body;
}

const pixelAt = async (bytes, left, top) => [
  ...(await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];
const near = (...levels) => levels.map((level) => expect.closeTo(level, -1.3));

function pngClaiming(width, height) {
  const bytes = Buffer.from(png);
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

test('a photo taken upright comes back upright, without its place, camera or appended video', async () => {
  const sideways = await plain(400, 200)
    .composite([{ input: await plain(200, 200, 'blue').png().toBuffer(), left: 200, top: 0 }])
    .withExif({ IFD0: { Make: 'SecretPhone' }, IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '6/1 12/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('SecretPhone')).toBe(true);

  const served = await roundTrip(Buffer.concat([sideways, Buffer.from('SecretMotionPhoto')]));
  const { width, height, exif, xmp, iptc, icc, orientation } = await sharp(served).metadata();
  expect({ width, height, exif, xmp, iptc, icc, orientation }).toEqual({ width: 200, height: 400 });
  expect(served.includes('Secret')).toBe(false);
  expect(await pixelAt(served, 100, 50)).toEqual(near(255, 0, 0));
  expect(await pixelAt(served, 100, 350)).toEqual(near(0, 0, 255));
});

test.each([
  ['a 50-megapixel JPEG', () => plain(8160, 6120).jpeg({ optimiseCoding: false }), [2048, 1536]],
  ['a PNG', () => plain(1080, 1920).png(), [1080, 1920]],
  ['a WebP', () => plain(600, 400).webp(), [600, 400]],
  ['a 16-bit PNG', () => plain(60, 40).toColourspace('rgb16').png(), [60, 40]],
  ['a Display P3 JPEG', () => plain(60, 40).withIccProfile('p3').jpeg(), [60, 40]],
])(
  '%s is served as a JPEG in its own colours, whatever its file is called',
  async (_, draw, [width, height]) => {
    const served = await roundTrip(await draw().toBuffer());
    expect(await sharp(served).metadata()).toMatchObject({ format: 'jpeg', width, height });
    expect(await pixelAt(served, 5, 5)).toEqual(near(255, 0, 0));
  },
);

test('transparency turns dark, and a thumbnail is 320 pixels long', async () => {
  const served = await roundTrip(await plain(400, 800, '#ffffff00', 4).png().toBuffer(), '?size=thumb');
  expect(await sharp(served).metadata()).toMatchObject({ width: 160, height: 320 });
  expect(await pixelAt(served, 5, 5)).toEqual(near(10, 10, 10));
});

test.each(
  [
    ['an empty file', Buffer.alloc(0), 415, 'unsupported_image'],
    ['a web page', Buffer.from('<html><body>Isi kuota</body></html>'), 415, 'unsupported_image'],
    [
      'an SVG',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
      'unsupported_image',
    ],
    ['a GIF', await plain(9, 9).gif().toBuffer(), 415, 'unsupported_image'],
    ['an unconverted HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'unsupported_image'],
    ['half a JPEG', jpeg.subarray(0, jpeg.length / 2), 422, 'damaged_image'],
    ['half a PNG', png.subarray(0, png.length / 2), 422, 'damaged_image'],
    ['only the start of a JPEG', jpeg.subarray(0, 4), 422, 'damaged_image'],
    ['a picture of 400 megapixels', pngClaiming(20_000, 20_000), 413, 'too_many_pixels'],
    ['a picture 60,000 pixels wide', pngClaiming(60_000, 10), 413, 'too_many_pixels'],
    ['a file one byte over the limit', Buffer.alloc(MAX_UPLOAD_BYTES + 1), 413, 'too_large'],
  ].map(([what, bytes, status, code]) => ({ what, bytes, status, code })),
)('$what is refused and leaves nothing behind', async ({ bytes, status, code }) => {
  const before = storedPhotos(server);
  expect(await uploadPhoto(rider, bytes)).toMatchObject({ status, body: { code } });
  expect(storedPhotos(server)).toEqual(before);
});

test('an upload that announces a gigabyte is refused before it is sent', async () => {
  const headers = {
    authorization: `Bearer ${rider.accessToken}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': 2 ** 30,
  };
  const sending = request(`${server.url}/media`, { method: 'POST', headers });
  sending.flushHeaders();
  const [response] = await once(sending, 'response');
  sending.destroy();
  expect(response.statusCode).toBe(413);
});

test('a request that is not a form with one `file` is told so', async () => {
  const misnamed = new FormData();
  misnamed.append('photo', new Blob([jpeg]));
  const cutShort = { 'content-type': 'multipart/form-data; boundary=x' };
  for (const sent of [[{ file: 'abc' }], [misnamed], ['--x', cutShort]]) {
    expect(await rider.post('/media', ...sent)).toMatchObject({
      status: 400,
      body: { details: [{ path: 'file' }] },
    });
  }
  expect((await uploadPhoto(rider, jpeg, { id: 'mine' })).body.details).toMatchObject([{ path: 'id' }]);
});

test('an upload is idempotent on its id, also when repeats race, and nobody else can take that id', async () => {
  const id = randomUUID();
  const before = storedPhotos(server).length;
  const replies = await Promise.all([1, 2, 3].map(() => uploadPhoto(rider, jpeg, { id })));
  expect(replies.map(({ body }) => body.key)).toEqual([id, id, id]);
  const { body: first } = await rider.get(`/media/${id}`);

  await uploadPhoto(rider, await plain(9, 9).jpeg().toBuffer(), { id });
  expect((await uploadPhoto(other, png, { id })).status).toBe(409);
  expect((await rider.get(`/media/${id}`)).body.equals(first)).toBe(true);
  expect(storedPhotos(server)).toHaveLength(before + 2);
});

test('only its uploader sees an unattached photo, and no cache may keep it', async () => {
  const route = `/media/${(await uploadPhoto(rider, jpeg)).body.key}`;
  expect(Object.fromEntries((await rider.get(route)).headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect((await other.get(route)).status).toBe(404);
  expect((await (await server.signInAdmin()).get(route)).status).toBe(404);
  expect((await server.guest.get(route)).status).toBe(401);
  expect((await server.guest.get(`/media/${randomUUID()}`)).status).toBe(401);
  expect((await uploadPhoto(server.guest, jpeg)).status).toBe(401);
});

test("the purge removes all of one account's photos and nobody else's", async () => {
  const before = storedPhotos(server);
  const { body } = await uploadPhoto(other, jpeg);
  await uploadPhoto(other, png);
  await removeAccountMedia(server.ctx, other.id);
  expect(storedPhotos(server).sort()).toEqual(before.sort());
  expect((await other.get(`/media/${body.key}`)).status).toBe(404);
});

test('uploads that were never attached, or cut off by a crash, are swept after a day', async () => {
  const { body } = await uploadPhoto(rider, jpeg);
  const leftOver = path.join(server.dataDir, 'uploads', 'left-over');
  await writeFile(leftOver, jpeg);
  await utimes(leftOver, 0, 0);

  server.advanceClock(23 * HOUR_MS);
  await server.runJobs();
  expect((await (await server.renew(rider)).get(`/media/${body.key}`)).status).toBe(200);
  server.advanceClock(HOUR_MS);
  await server.runJobs();
  expect((await (await server.renew(rider)).get(`/media/${body.key}`)).status).toBe(404);
  expect(storedPhotos(server)).toEqual([]);
});
