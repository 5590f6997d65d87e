import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { brotliCompressSync, constants, deflateSync, gzipSync } from 'node:zlib';
import { PUSH_UNAUTHORIZED } from '@cyclist-safety/shared/constants/sos';
import { allEndpoints, contract } from '@cyclist-safety/shared/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { mutantsOf } from '../../../packages/shared/test/mutations.js';
import { drawPhoto, storedPhotos, uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/useTestServer.js';
import { begin } from './send.js';

const MB = 2 ** 20;
const MESSAGE_TOO_BIG = 1009;

const server = await useTestServer();
const rider = await server.signIn();
const admin = await server.signInAdmin();
const { slug } = (await rider.post('/live')).body;

const spaces = Buffer.alloc(40 * MB, ' ');
const BOMBS = {
  gzip: gzipSync(spaces),
  deflate: deflateSync(spaces),
  br: brotliCompressSync(spaces, { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } }),
};

const open = (endpoint, headers) =>
  begin(server, endpoint, { as: admin, params: { id: randomUUID(), slug, language: 'en' } }, headers);

/** The status that answers `pieces`. The request never ends, so the server cannot wait for the rest. */
async function statusMidway(endpoint, headers, pieces) {
  const { outgoing, reply } = open(endpoint, headers);
  outgoing.flushHeaders();
  Readable.from(pieces).pipe(outgoing, { end: false });
  const { status } = await reply;
  outgoing.destroy();
  return status;
}

async function statusOf(endpoint, encoding, bytes) {
  const { outgoing, reply } = open(endpoint, {
    'content-encoding': encoding,
    'content-length': bytes.length,
  });
  outgoing.end(bytes);
  return (await reply).status;
}

const CHUNKED = { 'transfer-encoding': 'chunked' };

test.each(allEndpoints.filter(({ body }) => body))(
  '$id refuses a large body: announced, unannounced or compressed',
  async (endpoint) => {
    const statuses = [
      await statusMidway(endpoint, { 'content-length': 1024 * MB }, []),
      await statusMidway(endpoint, CHUNKED, [spaces.subarray(0, endpoint.bodyLimitBytes + 1)]),
    ];
    for (const bomb of Object.entries(BOMBS)) statuses.push(await statusOf(endpoint, ...bomb));
    expect(statuses).toEqual(Array(5).fill(413));
    expect(await statusOf(endpoint, 'gzip', gzipSync('{}').subarray(0, 12))).toBe(400);
  },
);

test('twenty rides at once, each a gigabyte when inflated, take under 300 MB', async () => {
  const gigabyte = Buffer.concat(Array(26).fill(BOMBS.gzip));
  const before = process.memoryUsage.rss();
  let most = before;
  const sampling = setInterval(() => (most = Math.max(most, process.memoryUsage.rss())), 5);
  onTestFinished(() => clearInterval(sampling));
  const statuses = await Promise.all(
    Array.from({ length: 20 }, () => statusOf(contract.rides.create, 'gzip', gigabyte)),
  );
  expect(statuses).toEqual(Array(20).fill(413));
  expect((most - before) / MB).toBeLessThan(300);
});

test('a ride of millions of tiny values is refused unparsed', async () => {
  const { outgoing, reply } = open(contract.rides.create, { 'content-encoding': 'gzip' });
  // Cut short, so that parsing it would give another refusal.
  outgoing.end(gzipSync(`{"extra":[${'0,'.repeat(3 * MB)}`));
  expect(JSON.parse((await reply).text).details).toMatchObject([{ reason: 'tooMany' }]);
});

describe('photos', () => {
  const FORM = { ...CHUNKED, 'content-type': 'multipart/form-data; boundary=x' };
  const partHead = (disposition) => `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;

  test.each([
    ['file', partHead('name="file"; filename="a.jpg"')],
    ['field', partHead('name="id"')],
    ['epilogue', `${partHead('name="file"; filename="a.jpg"')}photo\r\n--x--\r\n`],
  ])('a form whose %s never ends is refused and leaves nothing', async (_, head) => {
    expect(await statusMidway(contract.media.upload, FORM, [head, spaces, spaces.subarray(0, 11 * MB)])).toBe(
      413,
    );
    await expect.poll(() => storedPhotos(server)).toEqual([]);
  });

  test.each(['jpeg', 'png', 'webp'])(
    'a mutated %s is taken or refused, and never fails the server',
    async (format) => {
      const photo = await drawPhoto({ width: 18, height: 32 }).toFormat(format).toBuffer();
      for (const mutant of mutantsOf(photo.toString('latin1'), 30)) {
        expect([200, 413, 415, 422]).toContain(
          (await uploadPhoto(rider, Buffer.from(mutant, 'latin1'))).status,
        );
      }
    },
  );
});

describe('sockets', () => {
  async function closeCodeAfter(path, write) {
    const socket = new WebSocket(server.url.replace('http', 'ws') + path);
    await once(socket, 'open');
    expect(socket.extensions, 'nothing compressed is accepted').toBe('');
    write(socket);
    return (await once(socket, 'close'))[0];
  }

  test.each([
    ['push', '/push'],
    ['live', `/live/${slug}`],
  ])('the %s socket closes on a message over 4 KB, whole or in endless fragments', async (_, path) => {
    const inFragments = (socket) =>
      [1, 2, 3].forEach(() => socket.send(spaces.subarray(0, 2000), { fin: false }));
    expect(await closeCodeAfter(path, (socket) => socket.send(spaces.subarray(0, 4097)))).toBe(
      MESSAGE_TOO_BIG,
    );
    expect(await closeCodeAfter(path, inFragments)).toBe(MESSAGE_TOO_BIG);
  });

  test.each([
    '',
    'null',
    '{',
    '{"accessToken":{}}',
    '['.repeat(4000),
    JSON.stringify({ accessToken: rider.refreshToken }),
  ])('the push socket turns away bad greeting %#', async (greeting) =>
    expect(await closeCodeAfter('/push', (socket) => socket.send(greeting))).toBe(PUSH_UNAUTHORIZED),
  );
});
