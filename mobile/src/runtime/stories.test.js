import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { contract } from '@cyclist-safety/shared/contract';
import { expect, onTestFinished, test } from 'vitest';
import { drawPhoto, postStory } from '../../../server/test/support/photos.js';
import { useTestServer } from '../../../server/test/support/useTestServer.js';
import { createFakeDevice } from '../../test/fakeDevice.js';
import { signInApp, startApp } from '../../test/startApp.js';
import { fetchFeedPage } from '../data/stories/feed.js';

const server = await useTestServer();
const jpeg = await drawPhoto().jpeg().toBuffer();

async function newPhone() {
  const device = createFakeDevice({ serverUrl: server.url });
  const { http } = device;
  device.http = async (request) => {
    const reply = await http(request);
    await phone.afterRequest?.(`${request.method} ${request.url}`);
    return reply;
  };
  device.photos.next = jpeg;
  let core;
  const phone = {
    device,
    async restart() {
      await core?.stop();
      core = await startApp(device);
      phone.rider = core.session.rider ?? (await signInApp(core, server));
    },
    post: async (caption) =>
      phone.rider.stories.post({ photoId: await phone.rider.uploads.pick('camera'), caption }),
    signOut: (options) => core.session.signOut(options),
    outbox: () => core.store.getState().outbox,
    fileCount: () => device.files.contents.size,
    stored: () => [...device.storage.values.values()].join(),
    onServer: async () => (await fetchFeedPage(phone.rider)).items,
  };
  await phone.restart();
  onTestFinished(() => core.stop());
  return phone;
}

/** Follows a new author, and reads their Story and its photo as the viewer does. */
async function watchStory(phone, caption) {
  const { rider } = phone;
  const author = await server.signIn();
  await postStory(author, caption);
  await rider.api(contract.follows.follow, { params: { userId: author.id } });
  const options = { queryFn: () => fetchFeedPage(rider), initialPageParam: null, staleTime: 0 };
  const readFeed = () =>
    rider.queries.client.fetchInfiniteQuery(rider.queries.optionsFor(contract.stories.feed, {}, options));
  const [story] = (await readFeed()).pages[0].items;
  await rider.photoCache.uriOf(story.mediaKey, { until: story.endsAt });
  return { author, story, readFeed };
}

test('a Story made offline keeps its photo through a restart and a lost reply, and arrives once', async () => {
  const phone = await newPhone();
  phone.device.network.set(false);
  await phone.rider.uploads.pick('gallery');
  await phone.post('Pagi');
  await phone.restart();
  await expect.poll(phone.fileCount).toBe(1);

  let repliesLost = 0;
  phone.afterRequest = (route) =>
    route === 'POST /stories' && repliesLost++ === 0 && Promise.reject(new Error('Lost'));
  phone.device.network.set(true);
  await expect.poll(() => repliesLost).toBeGreaterThan(0);
  await phone.device.clock.advance(30_000);
  await expect.poll(phone.outbox).toEqual([]);
  expect(await phone.onServer()).toMatchObject([{ caption: 'Pagi' }]);
  expect([repliesLost, phone.fileCount()]).toEqual([2, 0]);
});

test('a refused Story keeps its photo and reason until the rider discards it', async () => {
  const phone = await newPhone();
  phone.device.photos.next = jpeg.subarray(0, 900);
  await phone.post('Pagi');
  await expect.poll(phone.outbox).toMatchObject([{ refusal: { code: 'damaged_image' } }]);
  await phone.restart();
  expect(phone.fileCount()).toBe(1);
  await phone.rider.outbox.discard(phone.outbox()[0]);
  expect(phone.fileCount()).toBe(0);
});

test('a Story deleted while its photo is on the way does not stay up', async () => {
  const phone = await newPhone();
  const routes = [];
  phone.afterRequest = (route) =>
    routes.push(route) &&
    route === 'POST /media' &&
    phone.rider.stories.remove(phone.outbox()[0].payload.body.id);
  await phone.post('Salah kirim');
  await expect.poll(() => routes.join()).toMatch(/POST \/stories.*DELETE \/stories/);
  await expect.poll(phone.outbox).toEqual([]);
  expect(await phone.onServer()).toEqual([]);
});

test('deleting a Story does not wait for the photo of the next one', async () => {
  const phone = await newPhone();
  await phone.post('Salah kirim');
  await expect.poll(phone.outbox).toEqual([]);
  const [regretted] = await phone.onServer();
  phone.afterRequest = (route) => route === 'POST /media' && new Promise(() => {});
  await phone.post('Yang benar');
  await phone.rider.stories.remove(regretted.id);
  await expect.poll(phone.onServer).toEqual([]);
});

test("an offline phone with a wrong clock drops a Story and its photo at the server's 24 hours, across a restart", async () => {
  const phone = await newPhone();
  const { clock, network } = phone.device;
  clock.shift(30 * HOUR_MS);
  const { story } = await watchStory(phone, 'Kabut Puncak');
  await expect.poll(phone.stored).toContain('Kabut Puncak');
  network.set(false);
  clock.freeze(DAY_MS - 5 * MINUTE_MS);
  await phone.restart();
  await clock.advance(MINUTE_MS);
  expect(await phone.rider.photoCache.uriOf(story.mediaKey)).toContain(story.mediaKey);

  await clock.advance(4 * MINUTE_MS);
  expect(phone.fileCount()).toBe(0);
  await expect.poll(phone.stored).not.toContain('Kabut Puncak');
});

test('a deleted Story takes its cached photo with it, and a late view of it bothers nobody', async () => {
  const phone = await newPhone();
  const { author, story, readFeed } = await watchStory(phone, 'Pagi');
  expect(phone.fileCount()).toBe(1);
  await author.delete(`/stories/${story.id}`);
  await phone.rider.stories.markSeen(story.id);
  await readFeed();
  await expect.poll(phone.fileCount).toBe(0);
  await expect.poll(phone.outbox).toEqual([]);
  await expect(phone.rider.photoCache.uriOf(story.mediaKey)).rejects.toMatchObject({ code: 'not_found' });
});

test('a photo loads with an expired token, and signing out removes it but keeps an unsent one', async () => {
  const phone = await newPhone();
  const { story } = await watchStory(phone, 'Pagi');
  server.advanceClock(2 * HOUR_MS);
  await phone.rider.photoCache.uriOf(story.mediaKey, { size: 'thumb' });
  phone.device.network.set(false);
  await phone.post('Nanti');
  expect(phone.fileCount()).toBe(3);
  await phone.signOut();
  expect(phone.fileCount()).toBe(1);
});

test('deleting the account removes unsent photos too', async () => {
  const phone = await newPhone();
  phone.device.network.set(false);
  await phone.post('Nanti');
  await phone.signOut({ erase: true });
  expect(phone.fileCount()).toBe(0);
});
