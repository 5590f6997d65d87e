import { randomUUID } from 'node:crypto';
import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { contract } from '@cyclist-safety/shared/contract';
import { describe, expect, test } from 'vitest';
import { MONAS, rideBody } from '../support/rideBody.js';
import { allPages, hideAccount, namesAt, rideOn, signInAll } from '../support/social.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const riders = (...names) => signInAll(server, names);
const follow = (rider, ...others) => Promise.all(others.map(({ id }) => rider.put(`/follows/${id}`)));
const profile = async (viewer, { id }) => (await viewer.get(`/users/${id}`)).body;
const ridesOf = async (rider) => (await rider.get('/rides')).body.items;

describe('search', async () => {
  const seeker = await server.signIn({ displayName: 'Wulan Seeker', regionCode: '51' });
  const [, , namesake] = await signInAll(server, ['Wulandari Putri', 'Ni Luh Wulan Wulan', 'Bulan Sabit'], {
    regionCode: '51',
  });
  await riders('Wulan Ayu', 'José Ma’ruf', '🚴Gowes & Kopi (JKT)', 'Nur Haliza');
  await riders('Mochammad Rizqi Pratama', 'M. Yusuf', 'Achmad Soedjono', 'Łukasz Østby', 'Дмитрий');
  const search = (q) => namesAt(seeker, `/users?q=${encodeURIComponent(q)}`);
  const WULANS = ['Ni Luh Wulan Wulan', 'Wulandari Putri', 'Wulan Ayu', 'Bulan Sabit'];

  test('own region comes first, near misses last, and nobody twice, on pages of any size', async () => {
    expect(await search('wulan')).toEqual(WULANS);
    expect((await allPages(seeker, '/users?q=wulan&limit=1')).map((each) => each.displayName)).toEqual(
      WULANS,
    );
  });

  test.each([
    [' JOSE  maruf ', 'José Ma’ruf'],
    ["Ma'rúf", 'José Ma’ruf'],
    ['j', 'José Ma’ruf'],
    ['putri wulan', 'Wulandari Putri'],
    ['ni wulan', 'Ni Luh Wulan Wulan'],
    ['wualndari', 'Wulandari Putri'],
    ['wulandari ptri', 'Wulandari Putri'],
    ['nurhaliza', 'Nur Haliza'],
    ['muhamad rizky', 'Mochammad Rizqi Pratama'],
    ['M. Rizki', 'Mochammad Rizqi Pratama'],
    ['moh riz', 'Mochammad Rizqi Pratama'],
    ['Muhammad Yusuf', 'M. Yusuf'],
    ['ahmad sujono', 'Achmad Soedjono'],
    ['lukasz ostby', 'Łukasz Østby'],
    ['дмиртий', 'Дмитрий'],
    ['wulandarix', 'Wulandari Putri'],
    ['gowes kopi', '🚴Gowes & Kopi (JKT)'],
    ['🚴', '🚴Gowes & Kopi (JKT)'],
  ])('"%s" finds %s', async (q, name) => {
    expect(await search(q)).toContain(name);
  });

  test('a first letter finds only names that are written with it', async () => {
    expect([await search('y'), await search('i')]).toEqual([['M. Yusuf'], []]);
  });

  test('numbers, wildcards and an empty search find nobody', async () => {
    for (const q of [namesake.user.phone, '%', '_', '', '\u0000']) expect(await search(q)).toEqual([]);
  });

  test('a new name replaces the old one', async () => {
    await namesake.patch('/me', { displayName: 'Purnama' });
    expect([await search('sabit'), await search('purnama')]).toEqual([[], ['Purnama']]);
  });
});

describe('follows', () => {
  test('a follow shows on both sides, counts once, and either side can end it', async () => {
    const [ani, budi] = await riders('Ani', 'Budi');
    await follow(ani, budi, budi);
    expect(await profile(ani, budi)).toMatchObject({
      isFollowing: true,
      followsYou: false,
      followerCount: 1,
    });
    expect(await profile(budi, ani)).toMatchObject({
      isFollowing: false,
      followsYou: true,
      followingCount: 1,
    });
    await follow(budi, ani);
    await budi.delete(`/followers/${ani.id}`);
    expect(await profile(ani, budi)).toMatchObject({ isFollowing: false, followsYou: true });
    await budi.delete(`/follows/${ani.id}`);
    expect(await profile(ani, ani)).toMatchObject({ followerCount: 0, followingCount: 0 });
  });

  test('lists are paged, and leave out blocked riders and deleted accounts', async () => {
    const [star, viewer, gone, rude, ...fans] = await riders(
      'Star',
      'Viewer',
      'Lenyap',
      'Rude',
      'F1',
      'F2',
      'F3',
    );
    await Promise.all([gone, rude, ...fans].map((fan) => follow(fan, star)));
    await rude.put(`/blocks/${viewer.id}`);
    await hideAccount(server, gone);
    const listed = await allPages(viewer, `/users/${star.id}/followers?limit=2`);
    expect(listed.map((fan) => fan.displayName).sort()).toEqual(['F1', 'F2', 'F3']);
    expect(await namesAt(viewer, `/users/${fans[0].id}/following`)).toEqual(['Star']);
    expect((await profile(star, star)).followerCount).toBe(4);
    expect((await profile(viewer, gone)).code).toBe('not_found');
    expect(await namesAt(viewer, '/users?q=lenyap')).toEqual([]);
  });

  test('no follow outlives a block that it races, and unblocking restores none', async () => {
    const [ani, budi] = await riders('Ani', 'Budi');
    for (let round = 0; round < 5; round++) {
      await Promise.all([follow(budi, ani), ani.put(`/blocks/${budi.id}`), follow(ani, budi)]);
      expect([await namesAt(ani, '/blocks'), await namesAt(budi, '/blocks')]).toEqual([['Budi'], []]);
      await ani.delete(`/blocks/${budi.id}`);
      expect(await profile(ani, budi)).toMatchObject({ isFollowing: false, followsYou: false });
    }
  });

  test('suggestions go from co-riders to followers, mutual follows and the region', async () => {
    const names = ['Me', 'Tagger', 'Fan', 'A', 'B', 'Twice', 'Once', 'Local', 'Rude'];
    const [me, tagger, fan, a, b, twice, once, local, rude] = await signInAll(server, names, {
      regionCode: '81',
    });
    await Promise.all([
      follow(tagger, me),
      follow(fan, me),
      follow(me, a, b),
      follow(a, twice, once, rude),
      follow(b, twice, me),
    ]);
    await rideOn(server, tagger, 1, { collaboratorIds: [me.id] });
    await rideOn(server, local, 1);
    await rude.put(`/blocks/${me.id}`);
    expect((await me.get('/me/suggestions')).body.items).toMatchObject([
      { displayName: 'Tagger', reason: 'coRider' },
      { displayName: 'Fan', reason: 'follower' },
      { displayName: 'Twice', reason: 'mutual', mutualCount: 2 },
      { displayName: 'Once', reason: 'mutual', mutualCount: 1 },
      { displayName: 'Local', reason: 'region' },
    ]);
    await follow(me, tagger);
    expect(await namesAt(me, '/me/following')).toEqual(['Tagger', 'A', 'B']);
  });

  test('mistakes are refused by name', async () => {
    const [ani, budi, citra] = await riders('Ani', 'Budi', 'Citra');
    for (const kind of ['follows', 'blocks']) {
      expect((await ani.put(`/${kind}/${ani.id.toUpperCase()}`)).body.details).toMatchObject([
        { reason: 'yourself' },
      ]);
      expect((await ani.put(`/${kind}/${randomUUID()}`)).status).toBe(404);
      expect((await ani.put(`/${kind}/budi`)).status).toBe(400);
    }
    for (const route of ['/users?q=a&', '/blocks?', '/leaderboard?']) {
      expect((await ani.get(`${route}cursor=nonsense`)).body.details).toMatchObject([{ path: 'cursor' }]);
    }
    await server.ctx.db.query(
      `WITH others AS (INSERT INTO users (created_at) SELECT now() FROM generate_series(1, 1999) RETURNING id)
       INSERT INTO follows SELECT $1, id, now() FROM others`,
      [ani.id],
    );
    expect(await follow(ani, budi, budi)).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect(await follow(ani, citra)).toMatchObject([{ status: 409, body: { code: 'following_full' } }]);
  });
});

describe('who may do what', async () => {
  // The status for the owner, a follower, a stranger and a blocked rider, and whether the reply names the owner.
  const ACCESS = {
    'GET /users/:id': ['200 named', '200 named', '200 named', '404'],
    'GET /users/:id/followers': ['200', '200', '200', '404'],
    'GET /users/:id/following': ['200', '200', '200', '404'],
    'GET /users': ['200', '200 named', '200 named', '200'],
    'GET /leaderboard': ['200 named', '200 named', '200 named', '200'],
    'GET /me/following': ['200', '200 named', '200', '200'],
    'GET /me/suggestions': ['200', '200', '200 named', '200'],
    'GET /me/streak': ['200 named', '200', '200', '200'],
    'GET /me/achievements': ['200', '200', '200', '200'],
    'POST /me/achievements/seen': ['204', '204', '204', '204'],
    'GET /blocks': ['200', '200', '200', '200'],
    'DELETE /blocks/:userId': ['204', '204', '204', '204'],
    'PUT /follows/:userId': ['400', '204', '204', '404'],
    'DELETE /followers/:userId': ['204', '204', '204', '204'],
    'DELETE /follows/:userId': ['204', '204', '204', '204'],
    'PUT /blocks/:userId': ['400', '204', '204', '204'],
  };
  const callers = await signInAll(server, ['Pemilik', 'Follower', 'Stranger', 'Blocked'], {
    regionCode: '11',
  });
  const [owner, follower, , blocked] = callers;
  await follow(follower, owner);
  await owner.put(`/blocks/${blocked.id}`);
  await rideOn(server, owner, 1);

  test('the table covers every social endpoint', () => {
    const endpoints = [contract.follows, contract.streaks, contract.achievements].flatMap(Object.values);
    expect(Object.keys(ACCESS).sort()).toEqual(
      endpoints.map(({ method, path }) => `${method} ${path}`).sort(),
    );
  });

  test('a block also hides the blocked rider from the one who made it', async () => {
    expect(await namesAt(owner, '/users?q=blocked')).toEqual([]);
    expect(await follow(owner, blocked)).toMatchObject([{ status: 404 }]);
  });

  test.each(Object.entries(ACCESS))(
    '%s as owner, follower, stranger, blocked and signed out',
    async (route, expected) => {
      const [method, path] = route.replace(/:\w+/, owner.id).split(' ');
      const outcomes = [];
      for (const caller of [...callers, server.guest]) {
        const { status, body } = await caller.call(
          method,
          `${path}?q=pemilik`,
          method === 'POST' ? { codes: [] } : undefined,
        );
        const text = JSON.stringify(body);
        expect(text).not.toMatch(/"(phone|email|privacyKey|lat|points|outline)"/);
        outcomes.push(text.includes(owner.id) ? `${status} named` : `${status}`);
      }
      expect(outcomes).toEqual([...expected, '401']);
    },
  );
});

describe('co-riders', () => {
  test('each gets one copy with whole figures and hidden ends, and may delete it for good', async () => {
    const [ani, budi, citra] = await riders('Ani', 'Budi', 'Citra');
    await follow(ani, budi, citra);
    const body = rideBody({
      id: randomUUID(),
      distanceM: 3000,
      collaboratorIds: [citra.id, budi.id, budi.id],
    });
    const [{ body: ride }] = await Promise.all([ani.post('/rides', body), ani.post('/rides', body)]);
    const { collabGroupId, distanceM } = ride;
    expect(ride.coRiders.map((each) => each.displayName)).toEqual(['Budi', 'Citra']);

    const copies = await ridesOf(budi);
    expect(copies).toMatchObject([{ collabGroupId, distanceM, userId: budi.id, taggedByName: 'Ani' }]);
    const { points, coRiders } = (await budi.get(`/rides/${copies[0].id}`)).body;
    expect(coRiders.map((each) => each.displayName)).toEqual(['Ani', 'Citra']);
    expect(haversineM(points[0], MONAS)).toBeGreaterThan(299);
    expect(haversineM(points.at(-1), body.points.at(-1))).toBeGreaterThan(299);
    expect((await budi.get('/me/streak')).body.current).toBe(1);

    await budi.delete(`/rides/${copies[0].id}`);
    await ani.post('/rides', body);
    expect(await ridesOf(budi)).toEqual([]);
    expect(await profile(ani, budi)).toMatchObject({ totals: { rideCount: 0 }, streak: { current: 0 } });
    await ani.delete(`/rides/${ride.id}`);
    expect(await ridesOf(citra)).toHaveLength(1);
  });

  test('a tag that is no longer allowed is dropped, and the ride is saved', async () => {
    const [ani, stranger, blocker, gone] = await riders('Ani', 'Stranger', 'Blocker', 'Gone');
    await follow(ani, blocker, gone);
    await blocker.put(`/blocks/${ani.id}`);
    await hideAccount(server, gone);
    const collaboratorIds = [ani.id, stranger.id, blocker.id, gone.id, randomUUID()];
    expect(await rideOn(server, ani, 1, { collaboratorIds })).toMatchObject({
      collabGroupId: null,
      coRiders: [],
    });
    expect([await ridesOf(stranger), await ridesOf(blocker)]).toEqual([[], []]);
  });

  test('a copy cannot be tagged onward, and a ride takes at most 50 tags', async () => {
    const [ani, budi, citra] = await riders('Ani', 'Budi', 'Citra');
    await Promise.all([follow(ani, budi), follow(budi, citra)]);
    await rideOn(server, ani, 1, { collaboratorIds: [budi.id] });
    await rideOn(server, budi, 1, { id: (await ridesOf(budi))[0].id, collaboratorIds: [citra.id] });
    expect(await ridesOf(citra)).toEqual([]);
    const crowded = await ani.post(
      '/rides',
      rideBody({ collaboratorIds: Array.from({ length: 51 }, () => randomUUID()) }),
    );
    expect(crowded.body.details).toMatchObject([{ reason: 'tooMany' }]);
  });

  test('two riders who record one outing and tag each other count it once', async () => {
    const [ani, budi] = await riders('Ani', 'Budi');
    await Promise.all([follow(ani, budi), follow(budi, ani)]);
    const [{ distanceM, movingSec }] = await Promise.all([
      rideOn(server, ani, 1, { distanceM: 5000, collaboratorIds: [budi.id] }),
      rideOn(server, budi, 1, { distanceM: 4000, time: '06:05', collaboratorIds: [ani.id] }),
    ]);
    for (const rider of [ani, budi]) {
      expect(await ridesOf(rider)).toHaveLength(2);
      expect((await profile(ani, rider)).totals).toEqual({ rideCount: 1, distanceM, movingSec });
    }
  });
});
