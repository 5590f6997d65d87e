import { expect, test } from 'vitest';
import { approvedEvent, eventBody } from '../support/events.js';
import { uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const [organiser, other, admin] = [await server.signIn(), await server.signIn(), await server.signInAdmin()];

const upload = async (client = organiser) => (await uploadPhoto(client)).body.key;
const put = async ({ id }, posterKey, client = organiser) =>
  (await client.put(`/events/${id}/poster`, { posterKey })).status;
const isPublic = async (key) => (await fetch(`${server.url}/media/${key}`, { method: 'HEAD' })).ok;
const shownKey = async ({ id }) => (await server.guest.get(`/events/${id}/invitation`)).body.posterKey;

test('only the organiser’s own upload becomes the poster, and only once the event is approved', async () => {
  const event = await approvedEvent(organiser, admin);
  const { body: pending } = await organiser.post('/events', eventBody());
  const [own, foreign] = [await upload(), await upload(other)];
  expect(await put(pending, own)).toBe(409);
  expect(await put(event, foreign, other)).toBe(403);
  expect(await isPublic(own)).toBe(false);

  expect([await put(event, own), await put(event, own)]).toEqual([200, 200]);
  expect([await put(event, foreign), await put(event, 'poster.png')]).toEqual([400, 400]);
  expect(await shownKey(event)).toBe(own);
  expect([await isPublic(own), await isPublic(foreign)]).toEqual([true, false]);
});

test('of posters set at the same time one stays public, until the event is cancelled', async () => {
  const event = await approvedEvent(organiser, admin);
  const keys = [await upload(), await upload(), await upload()];
  expect(await Promise.all(keys.map((key) => put(event, key)))).toEqual([200, 200, 200]);
  const kept = await shownKey(event);
  expect(await Promise.all(keys.map(isPublic))).toEqual(keys.map((key) => key === kept));

  await admin.post(`/events/${event.id}/cancel`);
  expect(await isPublic(kept)).toBe(false);
});
