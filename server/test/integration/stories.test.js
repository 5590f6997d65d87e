import { randomUUID } from 'node:crypto';
import { MAX_LIVE_STORIES } from '@cyclist-safety/shared/constants/stories';
import { DAY_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { describe, expect, test } from 'vitest';
import { postStory, storedPhotos, uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const admin = await server.signInAdmin();

const captionsFor = async (rider) => (await rider.get('/stories')).body.items.map(({ caption }) => caption);
const statusOf = async (reply) => (await reply).status;
const queuedFor = async (rider) =>
  (await admin.get('/admin/reports?limit=100')).body.items.filter(({ userId }) => userId === rider.id);
const review = (report, status) => admin.post(`/admin/reports/${report.id}/review`, { status });

async function followerOf(...authors) {
  const rider = await server.signIn({ displayName: 'Budi' });
  for (const author of authors) await rider.put(`/follows/${author.id}`);
  return rider;
}

describe('who may do what', async () => {
  const owner = await server.signIn();
  const [follower, blocked, stranger] = [
    await followerOf(owner),
    await followerOf(owner),
    await followerOf(),
  ];
  const { id, mediaKey } = await postStory(owner, 'Pagi');
  await owner.put(`/blocks/${blocked.id}`);

  test.each([
    ['GET', '/media/:key', undefined, [401, 404, 404, 200, 200]],
    ['GET', '/media/:key?size=thumb', undefined, [401, 404, 404, 200, 200]],
    ['GET', '/stories', undefined, [401, 200, 200, 200, 200]],
    ['POST', '/stories', { mediaKey }, [401, 400, 400, 400, 400]],
    ['POST', '/stories', { id, mediaKey }, [401, 409, 409, 409, 200]],
    ['PUT', '/stories/:id/view', undefined, [401, 404, 404, 204, 204]],
    ['GET', '/stories/:id/viewers', undefined, [401, 404, 404, 404, 200]],
    ['POST', '/reports', { storyId: id, reason: 'spam' }, [401, 404, 404, 200, 400]],
    ['POST', '/reports', { userId: owner.id, reason: 'spam' }, [401, 200, 200, 200, 400]],
    ['GET', '/admin/reports', undefined, [401, 403, 403, 403, 403]],
    ['POST', '/admin/reports/:id/review', { status: 'removed' }, [401, 403, 403, 403, 403]],
    ['DELETE', '/stories/:id', undefined, [401, 404, 404, 404, 204]],
  ])('%s %s as signed out, blocked, stranger, follower and owner', async (method, route, body, expected) => {
    const url = route.replace(':key', mediaKey).replace(':id', id);
    const statuses = [];
    for (const caller of [server.guest, blocked, stranger, follower, owner])
      statuses.push(await statusOf(caller.call(method, url, body)));
    expect(statuses).toEqual(expected);
  });
});

test.each([
  ['unfollows', (author, reader) => reader.delete(`/follows/${author.id}`)],
  ['is removed as a follower', (author, reader) => author.delete(`/followers/${reader.id}`)],
  ['is blocked', (author, reader) => author.put(`/blocks/${reader.id}`)],
  ['blocks the author', (author, reader) => reader.put(`/blocks/${author.id}`)],
  [
    'follows an account being deleted',
    (author) => server.ctx.db.query('UPDATE users SET deleted_at = now() WHERE id = $1', [author.id]),
  ],
])('a reader who %s loses the Story and its photo', async (_, part) => {
  const author = await server.signIn();
  const reader = await followerOf(author);
  const { mediaKey } = await postStory(author, 'Pagi');
  expect(await captionsFor(reader)).toEqual(['Pagi']);
  await part(author, reader);
  expect(await captionsFor(reader)).toEqual([]);
  expect(await statusOf(reader.get(`/media/${mediaKey}`))).toBe(404);
});

test('only the uploader can attach a key, and racing repeats make one Story', async () => {
  const author = await server.signIn();
  const { key: mediaKey } = (await uploadPhoto(author)).body;
  expect((await admin.post('/stories', { mediaKey })).body.details).toMatchObject([
    { path: 'mediaKey', reason: 'unknownPhoto' },
  ]);
  expect(await statusOf(author.post('/stories', { mediaKey, caption: 'a'.repeat(501) }))).toBe(400);

  const body = {
    id: randomUUID(),
    mediaKey,
    caption: ' <b>Gowes</b>\r\n\r\n\r\n& kopi ☕\u0000 ',
    expiresAt: '2099-01-01T00:00:00Z',
  };
  const replies = await Promise.all([1, 2, 3].map(() => author.post('/stories', body)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(Date.parse(replies[0].body.expiresAt) - Date.parse(replies[0].body.createdAt)).toBe(DAY_MS);
  expect(await captionsFor(author)).toEqual(['<b>Gowes</b>\n\n& kopi ☕']);
});

test('the feed has own Stories, then unseen authors, and its pages skip nobody while the reader watches', async () => {
  const [a, b, c] = [await server.signIn(), await server.signIn(), await server.signIn()];
  const reader = await followerOf(a, b, c);
  const stories = {};
  for (const [caption, author] of Object.entries({ own: reader, a1: a, b1: b, a2: a, c1: c }))
    stories[caption] = await postStory(author, caption);
  await reader.put(`/stories/${stories.c1.id}/view`);
  expect(await captionsFor(reader)).toEqual(['own', 'a2', 'a1', 'b1', 'c1']);

  const read = [];
  for (let cursor = ''; cursor !== null;) {
    const { items, nextCursor } = (await reader.get(`/stories?limit=2&cursor=${cursor}`)).body;
    for (const { id } of items) await reader.put(`/stories/${id}/view`);
    if (!cursor) await postStory(b, 'b2');
    read.push(...items.map(({ caption }) => caption));
    cursor = nextCursor;
  }
  expect(read).toEqual(['own', 'a2', 'a1', 'b1', 'c1']);
  expect(await captionsFor(reader)).toEqual(['own', 'b2', 'b1', 'c1', 'a2', 'a1']);
  expect(await statusOf(reader.get('/stories?cursor=abc'))).toBe(400);
});

test('the author alone sees viewers: each once, latest first, without themselves or the blocked', async () => {
  const author = await server.signIn();
  const [first, second, third] = [
    await followerOf(author),
    await followerOf(author),
    await followerOf(author),
  ];
  const { id } = await postStory(author);
  for (const viewer of [first, author, second, third, first]) await viewer.put(`/stories/${id}/view`);
  await author.put(`/blocks/${third.id}`);

  const { body: page } = await author.get(`/stories/${id}/viewers?limit=1`);
  expect(page.items).toEqual([{ id: second.id, displayName: 'Budi', viewedAt: expect.any(String) }]);
  expect((await author.get(`/stories/${id}/viewers?cursor=${page.nextCursor}`)).body).toMatchObject({
    items: [{ id: first.id }],
    nextCursor: null,
  });
  expect((await author.get('/stories')).body.items).toMatchObject([{ viewCount: 2 }]);
  expect((await first.get('/stories')).body.items).toMatchObject([{ viewCount: null, isSeen: true }]);
});

test("a deleted Story stays deleted when the phone's upload is retried", async () => {
  const author = await server.signIn();
  const { id, mediaKey } = await postStory(author);
  expect([
    await statusOf(author.delete(`/stories/${id}`)),
    await statusOf(author.delete(`/stories/${id}`)),
  ]).toEqual([204, 204]);
  expect(await statusOf(author.get(`/media/${mediaKey}`))).toBe(404);

  expect(await statusOf(uploadPhoto(author, undefined, { id: mediaKey }))).toBe(200);
  expect(await author.post('/stories', { id, mediaKey })).toMatchObject({
    status: 410,
    body: { code: 'story_ended' },
  });
  expect(await captionsFor(author)).toEqual([]);
});

test('one Story past the daily limit is refused', async () => {
  const author = await server.signIn();
  await server.ctx.db.query(
    "INSERT INTO stories SELECT gen_random_uuid(), $1, gen_random_uuid(), '', $2, $3 FROM generate_series(2, $4)",
    [author.id, server.clock.iso(), server.clock.iso(DAY_MS), MAX_LIVE_STORIES],
  );
  expect(await postStory(author, 'last')).toMatchObject({ caption: 'last' });
  expect(await postStory(author)).toMatchObject({ code: 'too_many_stories' });
});

test('an admin sees a Story only while it is reported, and removing it settles every report of it', async () => {
  const author = await server.signIn();
  const [first, second, bystander] = [
    await followerOf(author),
    await followerOf(author),
    await followerOf(author),
  ];
  const { id: storyId, mediaKey } = await postStory(author, 'Promo');
  expect(await statusOf(admin.get(`/media/${mediaKey}`))).toBe(404);

  await Promise.all(
    [first, first, second].map((rider) => rider.post('/reports', { storyId, reason: 'spam' })),
  );
  const queued = await queuedFor(author);
  expect(queued).toMatchObject([{ mediaKey, caption: 'Promo', displayName: 'Sari' }, { storyId }]);
  expect(JSON.stringify(queued)).not.toContain(first.id);
  expect(await statusOf(admin.get(`/media/${mediaKey}`))).toBe(200);
  expect([await captionsFor(first), await captionsFor(bystander)]).toEqual([[], ['Promo']]);

  expect((await review(queued[0], 'removed')).body.status).toBe('removed');
  expect(await statusOf(review(queued[1], 'dismissed'))).toBe(409);
  expect([await queuedFor(author), await captionsFor(bystander), await captionsFor(author)]).toEqual([
    [],
    [],
    [],
  ]);
  expect(await statusOf(author.get(`/media/${mediaKey}`))).toBe(404);
});

test('a block does not stop the report of a Story already seen, and a dismissed report removes nothing', async () => {
  const author = await server.signIn();
  const reader = await followerOf(author);
  const { id: storyId } = await postStory(author, 'Pagi');
  await reader.put(`/stories/${storyId}/view`);
  await author.put(`/blocks/${reader.id}`);
  const { body: report } = await reader.post('/reports', { storyId, reason: 'harassment' });

  expect([await statusOf(review(report, 'dismissed')), await statusOf(review(report, 'removed'))]).toEqual([
    200, 409,
  ]);
  expect(await captionsFor(author)).toEqual(['Pagi']);
  expect((await reader.post('/reports', { id: report.id, storyId, reason: 'harassment' })).body.status).toBe(
    'dismissed',
  );
  expect(await statusOf(admin.post('/reports', { id: report.id, userId: author.id, reason: 'spam' }))).toBe(
    409,
  );
});

test('a report names one thing that exists, and the queue is paged oldest first', async () => {
  const rider = await server.signIn();
  const send = (subject) => rider.post('/reports', { reason: 'other', ...subject });
  expect(await statusOf(send({}))).toBe(400);
  expect(await statusOf(send({ userId: admin.id, storyId: randomUUID() }))).toBe(400);
  expect(await statusOf(send({ userId: randomUUID() }))).toBe(404);
  const { body: report } = await send({ userId: admin.id });
  expect(await statusOf(review(report, 'removed'))).toBe(400);

  const { items: all } = (await admin.get('/admin/reports')).body;
  const { nextCursor } = (await admin.get(`/admin/reports?limit=${all.length - 1}`)).body;
  expect((await admin.get(`/admin/reports?cursor=${nextCursor}`)).body.items).toMatchObject([
    { id: report.id },
  ]);
});

test("after 24 hours by the server's clock a Story is gone from feed, media endpoint, database and disk", async () => {
  const author = await server.signIn();
  const reader = await followerOf(author);
  const { id, mediaKey } = await postStory(author, 'Pagi');
  await reader.put(`/stories/${id}/view`);

  server.advanceClock(DAY_MS - MINUTE_MS);
  await Promise.all([server.renew(author), server.renew(reader), server.runJobs()]);
  expect(await captionsFor(reader)).toEqual(['Pagi']);
  expect(await statusOf(reader.get(`/media/${mediaKey}`))).toBe(200);

  server.advanceClock(MINUTE_MS);
  for (const rider of [author, reader]) {
    expect(await captionsFor(rider)).toEqual([]);
    expect(await statusOf(rider.get(`/media/${mediaKey}`))).toBe(404);
  }
  await server.runJobs();
  expect(storedPhotos(server)).toEqual([]);
  expect(
    await server.ctx.db.query(
      'SELECT id FROM stories UNION ALL SELECT story_id FROM story_views UNION ALL SELECT key FROM media',
    ),
  ).toEqual([]);
});
