import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { loadConfig } from '../../config/index.js';
import { removeAccountMedia, sweepMedia } from '../../services/media.js';
import { lacksSeaweed, startLocalBucket } from '../support/localBucket.js';
import { postStory, storedPhotos, uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

test.each([
  'https://store.example/photos',
  'https://key:secret@store.example',
  's3://key:secret@store.example/photos',
])('S3_URL=%s is refused at start-up', (S3_URL) => expect(() => loadConfig({ S3_URL })).toThrow('S3_URL'));

test.skipIf(lacksSeaweed)(
  "photos live and end in the operator's S3 store, and an outage loses track of none",
  async () => {
    const bucket = await startLocalBucket();
    const server = await startTestServer({ S3_URL: bucket.url, LOG_LEVEL: 'silent' });
    onTestFinished(server.close);
    const rider = await server.signIn();

    const { id, mediaKey } = await postStory(rider);
    expect(await sharp((await rider.get(`/media/${mediaKey}`)).body).metadata()).toMatchObject({
      width: 360,
      height: 640,
    });
    expect(await bucket.listObjects()).toHaveLength(2);
    expect(storedPhotos(server)).toEqual([]);
    await rider.delete(`/stories/${id}`);
    await sweepMedia(server.ctx);
    expect(await bucket.listObjects()).toEqual([]);

    const { key } = (await uploadPhoto(rider)).body;
    await bucket.stop();
    expect((await uploadPhoto(rider)).status).toBe(500);
    await expect(removeAccountMedia(server.ctx, rider.id)).rejects.toThrow();
    expect(await server.ctx.db.query('SELECT key FROM media')).toContainEqual({ key });
  },
);
