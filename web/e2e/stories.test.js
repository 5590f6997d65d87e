import { DAY_MS } from '@cyclist-safety/shared/constants/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../../mobile/src/i18n/index.js';
import { drawPhoto, postStory, storedPhotos } from '../../server/test/support/photos.js';
import { signInAll } from '../../server/test/support/social.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import { LANGUAGE, t } from './support/phone.js';
import { usePhones } from './support/usePhones.js';

const server = await useTestServer();
const openPhone = await usePhones(server);

const ring = (name, count, state) => t('stories.ring', { name, count, state: t(`stories.state.${state}`) });
const control = (phone, name) => phone.page.getByRole('button', { name, exact: true });
const feedOf = async (rider) => (await rider.get('/stories')).body.items;

async function choosePhoto(phone, source, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press(t(`photo.${source}`));
  await (await chooser).setFiles({ name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer });
}

async function swipe({ page: { mouse } }, dx, dy) {
  await mouse.move(200, 350);
  await mouse.down();
  await mouse.move(200 + dx, 350 + dy, { steps: 3 });
  await mouse.up();
}

const photosOn = (phone) =>
  phone.page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('cyclist-safety-photos'));
    return result(database.transaction('entries').objectStore('entries').getAllKeys());
  });

test('a Story is posted offline, watched, reported, removed, and the rest expire', async () => {
  const [sari, budi, admin] = [
    await server.signIn({ displayName: 'Sari Dewi' }),
    await server.signIn({ displayName: 'Budi' }),
    await server.signInAdmin(),
  ];
  for (const followed of [sari, admin]) await budi.put(`/follows/${followed.id}`);
  await postStory(admin, 'Gowes bareng hari Minggu', { hue: 150 });

  const author = await openPhone({ rider: sari, path: 'social' });
  await author.sees(t('stories.none'));
  await author.review('stories-empty');
  await author.press(t('stories.addLabel'));
  await author.review('story-source');
  await choosePhoto(author, 'gallery', Buffer.from('not a photo'));
  await author.sees(t('error.unsupported_image'));
  await choosePhoto(
    author,
    'camera',
    await drawPhoto({ width: 1800, height: 3200 })
      .rotate(-90)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  );
  await author.fill(t('stories.caption'), 'Pagi di Sentul');
  await author.sees(t('stories.audience'));
  await author.review('story-composer');
  await author.context.setOffline(true);
  await author.press(t('stories.post'));
  await author.press(ring(t('stories.yours'), 1, 'pending'));
  await author.press(t('stories.pause'));
  await author.sees(t('stories.waiting'));
  await author.review('story-pending');
  await author.context.setOffline(false);
  await author.sees(t('stories.seenBy', { count: 0 }));
  await author.press(t('common.close'));
  const { body: photo } = await sari.get(`/media/${(await feedOf(sari))[0].mediaKey}`);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1152, height: 2048 });
  const advert = await postStory(sari, 'Jual sepeda murah', { width: 800, height: 600, hue: 40 });

  const reader = await openPhone({ rider: budi, path: 'social', hasTouch: true });
  await control(reader, ring('Admin', 1, 'unseen')).waitFor();
  await reader.review('stories-strip');
  await reader.press(ring('Sari Dewi', 2, 'unseen'));
  await reader.press(t('stories.pause'));
  await reader.sees('Pagi di Sentul');
  await expect.poll(async () => (await photosOn(reader)).join()).toContain(`${advert.mediaKey}.full`);
  await reader.review('story-viewer');
  expect((await feedOf(sari))[0]).toMatchObject({ id: advert.id, viewCount: 0 });
  await reader.page.touchscreen.tap(320, 350);
  await reader.sees(advert.caption);
  await reader.page.touchscreen.tap(40, 350);
  await reader.sees('Pagi di Sentul');
  await swipe(reader, -150, 0);
  await reader.sees('Gowes bareng hari Minggu');
  await reader.press(t('stories.play'));
  const playedShare = () =>
    reader.page
      .getByRole('img', { name: t('stories.position', { number: 1, total: 1 }) })
      .locator('div')
      .last()
      .getAttribute('style');
  await reader.page.mouse.move(300, 350);
  await reader.page.mouse.down();
  await reader.page.waitForFunction(
    () => !document.querySelector('[aria-expanded]').checkVisibility({ opacityProperty: true }),
  );
  const heldAt = await playedShare();
  await reader.page.mouse.move(305, 350, { steps: 5 });
  expect(await playedShare()).toBe(heldAt);
  await reader.page.mouse.up();
  await expect.poll(playedShare).not.toBe(heldAt);
  await control(reader, ring('Admin', 1, 'seen')).waitFor();

  await author.press(new RegExp(`^${t('stories.yours')},`));
  await author.press(t('stories.pause'));
  await author.press(t('stories.seenBy', { count: 1 }));
  await author.sees(t('stories.viewersHint'));
  await author.sees('Budi');
  await author.review('story-viewers');

  await reader.press(/^Sari Dewi, 2/);
  await reader.press(t('stories.pause'));
  await control(reader, t('stories.next')).press('Enter');
  await reader.sees(advert.caption);
  await reader.review('story-wide');
  await reader.press(t('reports.action'));
  await reader.press(t('reports.send'));
  await reader.sees(t('reports.chooseReason'));
  await reader.press(t('reports.reason.spam'), 'radio');
  await reader.fill(t('reports.note'), 'Minta transfer dulu');
  await reader.review('story-report');
  await reader.press(t('reports.send'));
  await reader.sees(t('reports.sent'));
  await reader.sees('Gowes bareng hari Minggu');
  await reader.press(new RegExp(`^${t('stories.openProfile', { name: 'Admin' })}`));
  await reader.press(t('social.more'));
  await reader.press(t('reports.profile'));
  await reader.press(t('reports.reason.impersonation'), 'radio');
  await reader.press(t('reports.send'));
  await reader.press(t('common.back'));
  await reader.sees('Gowes bareng hari Minggu');
  await swipe(reader, 0, 200);
  await control(reader, ring('Sari Dewi', 1, 'seen')).waitFor();

  const desk = await openPhone({ rider: admin, path: 'settings', viewport: { width: 1280, height: 800 } });
  await desk.press(`${t('admin.title')}, ${t('admin.hint')}`);
  await desk.press(t('admin.section.reports'), 'radio');
  await desk.page.getByRole('img', { name: t('stories.photoBy', { name: 'Sari Dewi' }) }).waitFor();
  await desk.sees('Minta transfer dulu');
  await desk.review('admin-reports');
  await desk.press(t('reports.remove'));
  await desk.sees(t('reports.removeTitle'));
  await desk.press(t('reports.remove'));
  await desk.lacks(advert.caption);
  await desk.press(t('reports.dismiss'));
  await desk.sees(t('reports.none'));
  expect(await feedOf(sari)).toMatchObject([{ caption: 'Pagi di Sentul' }]);

  await author.press(t('common.close'));
  await author.press(t('stories.delete'));
  await author.press(t('common.delete'));
  await author.sees(t('stories.none'));
  await expect.poll(() => feedOf(sari)).toEqual([]);

  const points = Array.from({ length: 60 }, (_, step) => ({
    t: Date.now() - (60 - step) * 10_000,
    lat: -6.2 + step / 2000,
    lng: 106.8,
  }));
  await sari.post('/rides', {
    title: 'Keliling Monas',
    startedAt: new Date(points[0].t),
    endedAt: new Date(),
    points,
  });
  await author.press(t('stories.addLabel'));
  await author.page.reload();
  await author.press(t('stories.rideCard'));
  await author.press(/^Keliling Monas,/);
  await control(author, t('cards.postStory')).waitFor();

  server.advanceClock(DAY_MS);
  await server.runJobs();
  await reader.page.reload();
  await reader.sees(t('stories.none'));
  expect(storedPhotos(server)).toEqual([]);
});

test("a profile plays that rider's Stories alone, clear of the phone's navigation bar", async () => {
  const [viewport, bottom] = [{ width: 360, height: 640 }, 48];
  const [tono, umi, vina] = await signInAll(server, ['Tono', 'Umi', 'Vina']);
  for (const author of [vina, umi]) {
    await tono.put(`/follows/${author.id}`);
    await postStory(author, `Dari ${author.user.displayName}`);
  }
  const phone = await openPhone({
    rider: tono,
    path: `riders/${umi.id}`,
    viewport,
    async beforeLoad({ context, page }) {
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom } });
    },
  });
  await control(phone, ring('Umi', 1, 'unseen')).waitFor();
  await phone.review('profile-with-story');
  await phone.press(ring('Umi', 1, 'unseen'));
  await phone.press(t('stories.pause'));
  const { y, height } = await control(phone, 'Dari Umi').boundingBox();
  expect(y + height).toBeLessThanOrEqual(viewport.height - bottom);

  await control(phone, t('stories.next')).press('Enter');
  await control(phone, ring('Umi', 1, 'seen')).waitFor();
  expect((await feedOf(vina))[0].viewCount).toBe(0);
});

test('a lesson is read and its quiz taken offline, after an admin has edited it', async () => {
  const desk = await openPhone({
    rider: await server.signInAdmin(),
    path: 'admin?section=lessons',
    viewport: { width: 1280, height: 800 },
  });
  const rider = await server.signIn();
  const [sharing, blindSpots, night] = (await rider.get(`/modules?language=${LANGUAGE}`)).body.items;
  await desk.sees(night.title);
  await desk.review('admin-lessons');
  await desk.page
    .getByRole('group', { name: night.title })
    .getByRole('button', { name: LANGUAGES[LANGUAGE] })
    .click();
  const html = `<img src="${server.url}/tracker.png">`;
  const requested = [];
  desk.page.on('request', (request) => requested.push(request.url()));
  await desk.fill(
    t('lessonEditor.body'),
    `## Lampu\n\n${html}\n\n![Lampu depan](${server.url}/tracker.png)\n\n[Telepon](tel:110)`,
  );
  await desk.review('lesson-editor');
  await desk.press(t('lessonEditor.part.preview'), 'radio');
  for (const text of [html, 'Lampu depan', 'Telepon']) await desk.sees(text);
  expect(await desk.page.getByRole('link', { name: 'Telepon' }).count()).toBe(0);

  await desk.press(t('lessonEditor.part.quiz'), 'radio');
  await desk.review('lesson-editor-quiz');
  await desk.press(t('lessonEditor.addQuestion'));
  await desk.fill(t('lessonEditor.question'), 'Lampu menyala?');
  await desk.fill(t('lessonEditor.option', { letter: 'A' }), 'Belum');
  await desk.fill(t('lessonEditor.option', { letter: 'B' }), 'Sudah');
  await desk.press(t('common.save'));
  await desk.sees(t('problem.noRightAnswer'));
  await desk.press('B', 'radio');
  await desk.press(t('common.save'));
  await desk.sees(t('lessonEditor.saved'));
  expect(requested.join()).not.toContain('tracker');

  let lessonsArrived;
  const phone = await openPhone({
    rider,
    path: 'admin',
    beforeLoad: ({ page }) => void (lessonsArrived = page.waitForResponse(/\/modules\?/)),
  });
  await phone.sees(t('admin.onlyAdmins'));
  await (await lessonsArrived).finished();
  await phone.press(t('common.back'));
  await phone.context.setOffline(true);
  await phone.press(t('tabs.learn'), 'tab');
  await phone.press(t('learn.audience.motorcyclist'), 'radio');
  await phone.lacks(night.title);
  for (const [{ title, topic }, words] of [
    [sharing, 'fromBehind'],
    [blindSpots, 'blindAreas'],
  ]) {
    await phone.press(new RegExp(`^${title},`));
    await phone.page.getByText(t(`learn.diagram.${words}`)).scrollIntoViewIfNeeded();
    await phone.review(`lesson-${topic}`);
    await phone.press(t('common.back'));
  }

  await phone.press(t('learn.audience.cyclist'), 'radio');
  await phone.press(new RegExp(`^${night.title},`));
  await phone.sees(html);
  await phone.press(t('learn.takeQuiz'));
  for (const [index, { options, answerIdx }] of night.quiz.entries()) {
    await phone.press(options[index === 0 ? 0 : answerIdx], 'radio');
    if (index === 0) await phone.review('quiz');
    await phone.press(t('common.next'));
  }
  await phone.press('Sudah', 'radio');
  await phone.press(t('learn.seeScore'));
  await phone.sees('5/6');
  await phone.sees(night.quiz[0].options[1]);
  await phone.review('quiz-score');
  await phone.press(t('common.done'));
  await phone.sees(t('learn.best', { score: 5, total: 6 }));

  await phone.context.setOffline(false);
  await expect
    .poll(async () => (await rider.get('/me/quiz-results')).body.items)
    .toMatchObject([{ score: 5, total: 6 }]);
  await phone.review('learn');
});
