import sharp from 'sharp';
import { expect, test } from 'vitest';
import { describeRide, preparePace } from '../../mobile/src/components/rideCard/describeRide.js';
import { LAYOUTS } from '../../mobile/src/components/rideCard/layouts/index.js';
import { CARD_PALETTES } from '../../mobile/src/theme/cardPalettes.js';
import { wordsOf } from '../../mobile/test/pictureChecks.js';
import { openKit } from '../../scripts/lib/drawingKit.js';
import { postStory } from '../../server/test/support/photos.js';
import { rideBody } from '../../server/test/support/rideBody.js';
import { namesAt, rideOn, signInAll } from '../../server/test/support/social.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import { LANGUAGE, t } from './support/phone.js';
import { playTrack, WITH_RECEIVER } from './support/ride.js';
import { usePhones } from './support/usePhones.js';

const server = await useTestServer();
const openPhone = await usePhones(server);
const starting = (words) => new RegExp(`^${words}`);

async function drawCrewCard(ride, streakDays) {
  const kit = await openKit();
  const choices = { language: LANGUAGE, showsSpeed: true, showsDate: true };
  const card = describeRide(kit, { ride, pace: preparePace(ride), streakDays }, choices);
  const picture = kit.compose(LAYOUTS.crew, card, { size: 'story', palette: CARD_PALETTES.cobalt });
  return { words: wordsOf(picture), png: Buffer.from(kit.encode(picture), 'base64') };
}

test('a rider finds and follows others, offline too, then removes a follower and blocks one', async () => {
  const [DEWI, BUDI, CITRA] = [
    'Déwi Lestari',
    'Budi Santoso',
    'Raden Ayu Citra Kusumawardhani Prawiranegara',
  ];
  const [dewi, budi, citra] = await signInAll(server, [DEWI, BUDI, CITRA]);
  await Promise.all([budi, citra].map((fan) => fan.put(`/follows/${dewi.id}`)));
  await postStory(budi);
  for (const [rider, days] of [
    [budi, [1, 2, 3]],
    [citra, [1]],
    [dewi, [1]],
  ]) {
    for (const daysAgo of days) await rideOn(server, rider, daysAgo, { distanceM: daysAgo * 34_000 });
  }

  const phone = await openPhone({ rider: dewi, path: 'social' });
  await phone.sees(CITRA);
  await phone.review('social');
  await phone.press(t('social.find'));
  await phone.fill(t('social.searchField'), 'nobody');
  await phone.sees(t('social.noMatch'));
  await phone.press(t('social.clearSearch'));
  await phone.sees(CITRA);
  await phone.fill(t('social.searchField'), 'SANTSOO');
  await phone.lacks(CITRA);
  await phone.sees(BUDI);
  await phone.review('social-search');
  await phone.press(starting(BUDI));
  await phone.sees(t('badge.name.long_100'));

  await phone.context.setOffline(true);
  await phone.press(`${t('social.followBack')}: ${BUDI}`);
  await phone.page.getByRole('button', { name: `1 ${t('social.followers')}` }).waitFor();
  expect(await namesAt(dewi, '/me/following')).toEqual([]);
  await phone.context.setOffline(false);
  await expect.poll(() => namesAt(dewi, '/me/following')).toEqual([BUDI]);
  await phone.review('social-profile');

  const budisRings = phone.page.getByLabel(
    t('stories.ring', { name: BUDI, count: 1, state: t('stories.state.unseen') }),
  );
  await expect.poll(() => budisRings.count()).toBe(2);
  await phone.context.setOffline(true);
  await phone.press(t('social.more'));
  await phone.press(t('social.block.action'));
  await phone.sees(t('social.block.effect'));
  await phone.press(t('social.block.action'));
  await phone.sees(t('social.noMatch'));
  await expect.poll(() => budisRings.count()).toBe(0);
  await phone.context.setOffline(false);
  await expect.poll(() => namesAt(budi, '/users?q=dewi')).toEqual([]);

  await phone.press(t('common.back'));
  await phone.press(starting(t('leaderboard.title')));
  await phone.sees(t('leaderboard.you'));
  await phone.lacks(BUDI);
  await phone.review('social-leaderboard');
  await phone.press(t('leaderboard.standing', { rank: 2, name: t('leaderboard.you'), count: 1 }));
  await phone.press(`1 ${t('social.followers')}`);
  await phone.sees(CITRA);
  await phone.review('social-followers');
  await phone.press(`${t('social.removeFollower.action')}: ${CITRA}`);
  await phone.press(t('social.removeFollower.action'));
  await phone.sees(t('social.empty.followers'));
  await expect.poll(() => namesAt(citra, '/me/following')).toEqual([]);

  await phone.open('settings');
  await phone.press(t('blocked.title'));
  await phone.sees(BUDI);
  await phone.review('social-blocked');
  await phone.press(`${t('blocked.unblock')}: ${BUDI}`);
  await phone.sees(t('blocked.empty'));
  await expect.poll(() => namesAt(budi, '/users?q=dewi')).toEqual([DEWI]);
});

test('a row stays where it is after a follow or an unfollow, so a slip can be undone', async () => {
  const [hana, indra, joko] = await signInAll(server, ['Hana', 'Indra', 'Joko'], { regionCode: '34' });
  for (const fan of [indra, joko]) await fan.put(`/follows/${hana.id}`);
  await rideOn(server, hana, 3);
  const phone = await openPhone({ rider: hana, path: 'social' });
  const pressUntilRead = async (label, route) => {
    const reread = phone.page.waitForResponse(route);
    await phone.press(label);
    await (await reread).finished();
  };

  await phone.sees(t('streak.rideToday'));
  await pressUntilRead(`${t('social.follow')}: Joko`, /me\/suggestions/);
  await pressUntilRead(`${t('social.follow')}: Indra`, /me\/suggestions/);
  await phone.review('social-followed');
  await phone.press(`${t('social.followed')}: Joko`);
  await expect.poll(() => namesAt(hana, '/me/following')).toEqual(['Indra']);

  await phone.press(t('social.myProfile'));
  await phone.press(t('social.changeName'));
  await phone.fill(t('profile.name'), 'Hana Safitri');
  await phone.press(t('common.save'));
  await phone.sees('Hana Safitri');
  await phone.review('social-own-profile');
  await phone.press(`1 ${t('social.following')}`);
  await phone.sees('Indra');
  await pressUntilRead(`${t('social.followed')}: Indra`, /users\/.+\/following/);
  expect(await namesAt(hana, '/me/following')).toEqual([]);
  await phone.press(`${t('social.follow')}: Indra`);
  await expect.poll(() => namesAt(hana, '/me/following')).toEqual(['Indra']);
});

test('a co-rider tagged offline gets a copy and a place on the card, and unlocks wait for the end of a ride or an SOS', async () => {
  const [eko, fajar, gita] = await signInAll(server, ['Eko', 'Fajar Nugroho', 'Gita']);
  await Promise.all([fajar, gita].map(({ id }) => eko.put(`/follows/${id}`)));
  await rideOn(server, eko, 1);

  const phone = await openPhone({ rider: eko, ...WITH_RECEIVER });
  await phone.sees(t('achievements.new', { count: 1 }));
  await phone.press(t('record.open.idle'));
  await phone.press(t('record.start'));
  await playTrack(phone, rideBody({ distanceM: 2500 }).points);
  await phone.press(t('common.back'));
  await phone.sees(t('record.open.recording'));
  await phone.lacks(t('achievements.new', { count: 1 }));

  await phone.context.setOffline(true);
  await phone.press(t('record.open.recording'));
  await phone.press(t('record.stop'));
  await phone.press(starting(t('coRiders.tag')));
  await phone.press(starting('Fajar'), 'checkbox');
  await phone.review('social-tagging');
  await phone.press(t('common.done'));
  const upload = new Promise((resolve) =>
    phone.page.route('**/rides', (route) =>
      route.request().method() === 'POST' ? resolve(route) : route.fallback(),
    ),
  );
  await phone.context.setOffline(false);
  await phone.press(t('summary.save'));
  await phone.press(t('cards.layout.crew'), 'radio');
  const [card] = await Promise.all([phone.page.waitForEvent('download'), phone.press(t('cards.save'))]);
  await (await upload).continue();
  const ridesOf = async (rider) => (await rider.get('/rides')).body.items;
  await expect.poll(() => ridesOf(fajar)).toMatchObject([{ taggedByName: 'Eko' }]);
  expect(await ridesOf(gita)).toEqual([]);

  const { body: ride } = await eko.get(`/rides/${(await ridesOf(eko))[0].id}`);
  const expected = await drawCrewCard(ride, 2);
  expect(expected.words).toContain(t('cards.with', { names: 'Fajar Nugroho' }));
  expect(expected.words).toContain(`2\n${t('cards.streak').toUpperCase()}`);
  const [exported, drawn] = await Promise.all(
    [await card.path(), expected.png].map((png) => sharp(png).raw().toBuffer()),
  );
  expect(exported.equals(drawn)).toBe(true);
  await phone.press(t('common.back'));
  await phone.sees(t('coRiders.title'));
  await phone.sees('Fajar Nugroho');
  const announcement = t('achievements.new', { count: 2 });
  const { y } = await phone.page.getByRole('button', { name: announcement }).last().boundingBox();
  expect(y).toBeLessThan(phone.page.viewportSize().height / 2);

  const tagged = await openPhone({ rider: fajar, path: 'social' });
  await tagged.sees(t('social.reason.coRider'));
  await tagged.sees(announcement);
  await tagged.press(t('sos.button'));
  await tagged.sees(t('sos.safe'));
  await tagged.press(t('common.back'));
  await tagged.press(starting(t('achievements.title')));
  await tagged.sees(t('badge.name.together_1'));
  await tagged.lacks(t('achievements.unlocked'));
  await tagged.press(t('sos.stillOpen'));
  await tagged.press(t('sos.safe'));
  await tagged.press(t('sos.end'));

  await tagged.sees(t('achievements.unlocked'));
  await tagged.review('social-unlock');
  await tagged.press(t('achievements.next', { count: 1 }));
  await tagged.press(t('achievements.cheer'));
  await expect
    .poll(async () => (await fajar.get('/me/achievements')).body.items.some(({ isNew }) => isNew))
    .toBe(false);
  await tagged.open('achievements');
  await tagged.sees(t('badge.name.first_ride'));
  await tagged.lacks(t('achievements.unlocked'));
  await tagged.review('social-achievements');
  await tagged.press(t('badge.category.safety'), 'radio');
  await tagged.lacks(t('badge.name.first_ride'));
  await tagged.press(starting(t('badge.name.lessons_1')));
  await tagged.press(t('badge.way.finishedLessons'));
  await tagged.page.waitForURL(/\/learn$/);
});
