import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readBundledLessons } from '../../lessons/index.js';
import { loadBundledModules } from '../../services/modules.js';
import { useTestServer } from '../support/useTestServer.js';

const server = await useTestServer();
const rider = await server.signIn();
const admin = await server.signInAdmin();

const list = async (query = '') => (await rider.get(`/modules?${query}`)).body.items;
const lessonOn = async (topic, query) => (await list(query)).find((lesson) => lesson.topic === topic);
const rightAnswers = ({ quiz }) => quiz.map(({ answerIdx }) => answerIdx);
const save = (lesson, changes) =>
  admin.put(`/admin/modules/${lesson.id}/${lesson.language}`, { ...lesson, ...changes });

test.each(['id', 'en'])(
  'a first start has six lessons in "%s", each with 300 words, sources and five questions',
  async (language) => {
    const { items } = (await rider.get('/modules', { 'accept-language': language })).body;
    expect(items.map(({ topic }) => topic)).toEqual([
      'road_sharing',
      'blind_spots',
      'night_riding',
      'group_riding',
      'legal_rights',
      'maintenance',
    ]);
    for (const lesson of items) {
      const [prose, sources] = lesson.body.replace(/^!\[.*/gm, '').split(/^## (?:Sources|Sumber)$/m);
      expect(lesson.language).toBe(language);
      expect(prose.match(/\S*\w\S*/g).length, lesson.topic).toBeGreaterThanOrEqual(300);
      expect(sources).toMatch(/\]\(https?:/);
      expect(lesson.quiz).toHaveLength(5);
    }
    const questions = items.flatMap(({ quiz }) => quiz);
    const givenAwayByLength = questions.filter(({ options, answerIdx }) =>
      options.every((option) => option.length <= options[answerIdx].length),
    );
    expect(givenAwayByLength.length).toBeLessThan(questions.length / 2);
  },
);

test('lessons for both appear under either audience', async () => {
  const topicsFor = async (audience) => (await list(`audience=${audience}`)).map(({ topic }) => topic);
  expect(await topicsFor('Motorcyclist')).toEqual(['road_sharing', 'blind_spots']);
  expect(await topicsFor('cyclist')).toHaveLength(6);
  expect(await topicsFor('')).toHaveLength(6);
  expect((await rider.get('/modules?audience=pilot')).status).toBe(400);
});

test('the server scores a quiz, stores it once and keeps the best', async () => {
  const lesson = await lessonOn('road_sharing');
  const route = `/modules/${lesson.id}/results`;
  const attempt = { id: randomUUID(), answers: [0, 1, 2, 1, 2], score: 5 };
  const replies = await Promise.all([rider.post(route, attempt), rider.post(route, attempt)]);
  expect(replies[0].body).toMatchObject({ userId: rider.id, moduleId: lesson.id, score: 4, total: 5 });
  expect(replies[1].body).toEqual(replies[0].body);
  expect((await admin.post(route, attempt)).status).toBe(409);

  expect((await rider.post(route, { answers: [0, 0, 0, 0, 0] })).body.score).toBe(2);
  expect((await rider.get('/me/quiz-results')).body.items).toEqual([replies[0].body]);
  for (const answers of [[0], [0, 0, 0, 0, 3], [0, 0, 0, 0, -1]])
    expect((await rider.post(route, { answers })).status).toBe(400);
  expect((await rider.post(`/modules/${randomUUID()}/results`, { answers: [0] })).status).toBe(404);
});

test('late answers count after a change to the text, but not after a change to the quiz', async () => {
  const lesson = await lessonOn('maintenance');
  const send = () =>
    rider.post(`/modules/${lesson.id}/results`, {
      answers: rightAnswers(lesson),
      quizVersion: lesson.quizVersion,
    });
  const { body: retitled } = await save(lesson, { title: 'Bike care' });
  expect((await send()).body.score).toBe(5);
  await save(retitled, { quiz: lesson.quiz.toReversed() });
  expect(await send()).toMatchObject({ status: 409, body: { code: 'quiz_changed' } });
});

test("only an admin edits, with a sound quiz, and never over another's unseen change", async () => {
  const lesson = await lessonOn('legal_rights');
  expect((await rider.put(`/admin/modules/${lesson.id}/en`, lesson)).status).toBe(403);
  expect(
    (await save(lesson, { quiz: [{ q: 'Why?', options: ['A', 'B'], answerIdx: 2 }] })).body.details,
  ).toMatchObject([{ path: 'quiz.0.answerIdx' }]);
  expect((await save(lesson, { title: 'First' })).status).toBe(200);
  expect((await save(lesson, { title: 'First' })).status).toBe(200);
  expect((await save(lesson, { title: 'Second', audience: 'both' })).body.code).toBe('edited_meanwhile');
  expect(await lessonOn('legal_rights')).toMatchObject({ title: 'First', audience: 'cyclist' });
});

test('an added lesson is shown in its one language until it is translated, and can be deleted', async () => {
  const bundled = await lessonOn('blind_spots', 'language=id');
  const { body: added } = await save({ ...bundled, id: randomUUID() }, { title: 'Musim hujan' });
  expect((await rider.get(`/modules/${added.id}`)).body).toMatchObject({
    title: 'Musim hujan',
    isBundled: false,
  });
  await save({ ...added, language: 'en' }, { title: 'The rainy season' });
  expect((await list()).at(-1).title).toBe('The rainy season');

  expect((await rider.delete(`/admin/modules/${added.id}`)).status).toBe(403);
  expect((await admin.delete(`/admin/modules/${bundled.id}`)).status).toBe(409);
  await admin.delete(`/admin/modules/${added.id}`);
  expect(await list()).toHaveLength(6);
});

test('an edit survives a restart and an upgrade, which still updates what nobody edited', async () => {
  const { body: edited } = await save(await lessonOn('night_riding'), {
    title: 'After dark',
    audience: 'both',
  });
  await server.restart();
  expect(await lessonOn('night_riding')).toEqual(edited);

  await loadBundledModules(
    server.ctx,
    readBundledLessons().map((lesson) => ({ ...lesson, title: 'Next release' })),
  );
  expect(await lessonOn('night_riding')).toEqual(edited);
  expect(await lessonOn('night_riding', 'language=id')).toMatchObject({
    title: 'Next release',
    audience: 'both',
  });
});
