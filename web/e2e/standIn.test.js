import { afterAll, afterEach, expect, test } from 'vitest';
import { EASY_CODE } from '../../server/standin/easyCode.js';
import { startStandIn } from '../../server/standin/standIn.js';
import { createClient } from '../../server/test/support/client.js';
import { linkTo, readRegisteredPaths, visitsOf } from './support/everyScreen.js';
import { t } from './support/phone.js';
import { usePhones } from './support/usePhones.js';

const STALE_AFTER_MS = 61_000;
const PATHS = readRegisteredPaths();

/** `notice` is what every screen says meanwhile, and `excuse` what one with nothing cached shows. */
const FAULTS = {
  slow: { switchTo: 'delay?ms=60000', excuse: t('common.loading') },
  failing: { switchTo: 'fail', notice: t('status.unreachable'), excuse: t('error.internal') },
  offline: { notice: t('status.offline'), excuse: t('error.unreachable') },
  'answering 401': { switchTo: '401', notice: t('status.expired'), excuse: t('error.unauthorized') },
};

const standIn = await startStandIn({ PORT: '0' });
afterAll(() => standIn.close());
const openPhone = await usePhones(standIn);
const { sample } = standIn;
const { rider, friend, records } = sample;
const control = createClient(standIn.url);
const visits = visitsOf(sample);
afterEach(() => control.delete('/standin/fault'));

async function openApp(person, beforeLoad) {
  const [calls, writes] = [new Set(), []];
  function watchCalls({ page }) {
    page.on('request', (call) => call.resourceType() === 'xhr' && calls.add(call));
    for (const ending of ['requestfinished', 'requestfailed']) page.on(ending, (call) => calls.delete(call));
    page.on(
      'response',
      (reply) => reply.ok() && reply.request().method() !== 'GET' && writes.push(reply.request()),
    );
    return beforeLoad?.();
  }
  const phone = await openPhone({ rider: person, beforeLoad: watchCalls });
  const { page, context } = phone;
  await phone.sees(t('tabs.map'));
  const inView = page.locator(':visible:not([aria-hidden="true"] *)');
  const find = (words) =>
    page
      .getByText(words, { exact: true })
      .or(page.getByLabel(words, { exact: true }))
      .and(inView)
      .first();

  return {
    ...phone,
    writes,
    shows: (words, state = 'visible') => find(words).waitFor({ state, timeout: 20_000 }),
    settle: () => expect.poll(() => calls.size, { interval: 10 }).toBe(0),
    /** Follows a link inside the loaded app, as the browser's Back and Forward do. */
    go: (name, options = {}) =>
      page.evaluate(
        (link) => {
          history.replaceState(null, '', link);
          dispatchEvent(new PopStateEvent('popstate'));
          return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
        },
        linkTo(PATHS[name], options),
      ),
    async suffer({ switchTo }) {
      await (switchTo ? control.put(`/standin/fault/${switchTo}`) : control.delete('/standin/fault'));
      await context.setOffline(!switchTo);
      // Cached reads age, so that every screen asks the server again.
      await page.evaluate((ms) => {
        const { now } = Date;
        Date.now = () => now() + ms;
      }, STALE_AFTER_MS);
    },
    async recover() {
      await control.delete('/standin/fault');
      await context.setOffline(false);
      await page.evaluate(() => dispatchEvent(new Event('online')));
    },
  };
}

async function tour(app, role, condition, check) {
  for (const [name, content, { isUncached, ...options } = {}] of visits[role]) {
    await app.go(name, options);
    const where = `${name}, ${condition}`;
    await check({ name, content, isUncached, options }).catch((error) =>
      expect.fail(`${where}: ${error.message}`),
    );
    expect(app.faults, where).toEqual([]);
  }
}

test('the tour leaves out no tab or screen', () => {
  const visited = new Set(Object.values(visits).flatMap((list) => list.map(([name]) => name)));
  expect([...visited].sort()).toEqual(Object.keys(PATHS).sort());
});

test.each(Object.keys(visits))(
  'every screen of the %s fills, and keeps its content when the server is slow, failing, offline or answering 401',
  { timeout: 480_000 },
  async (role) => {
    const app = await openApp(sample[role], () => control.put('/standin/fault/fail'));
    await tour(app, role, 'failing with nothing cached', () =>
      app.settle().then(() => app.shows(t('common.loading'), 'hidden')),
    );

    await app.recover();
    await tour(app, role, 'filled', async ({ name, content, options: { section = '' } }) => {
      await app.shows(content);
      await app.settle();
      if (process.env.SCREENSHOTS) await app.review(`sample-${name}${section}`);
    });

    for (const [condition, fault] of Object.entries(FAULTS)) {
      await app.suffer(fault);
      await tour(app, role, condition, async ({ name, content, isUncached }) => {
        if (fault.notice) await app.settle();
        await app.shows(isUncached ? fault.excuse : content);
        if (!fault.notice || ['SignInAgain', 'StoryViewer'].includes(name)) return;
        // "Showing saved data" would cast doubt on a fresh SOS position.
        const isLeftOut = name === 'SosGuide' && fault.switchTo !== '401';
        await app.shows(fault.notice, isLeftOut ? 'hidden' : 'visible');
      });
    }
  },
);

async function reportHazard(app, note) {
  await app.go('ReportHazard');
  await app.press(t('hazard.type.pothole'), 'radio');
  await app.fill(t('hazardReport.note'), note);
  await app.press(t('hazardReport.send'));
  await app.lacks(t('hazardReport.privacy'));
}

async function saveContact(app, name) {
  await app.go('Contact');
  await app.fill(t('contact.name'), name);
  await app.press(t('common.save'));
  await app.lacks(t('contact.remove'));
}

async function signInAgain(app) {
  await app.press(t('status.expired'));
  await app.press(t('signIn.sendCode'));
  await app.fill(t('signIn.code'), EASY_CODE);
  await app.press(t('signIn.verify'));
  await app.lacks(t('signIn.codeTitle'));
}

const countReports = async (note) =>
  (await standIn.ctx.db.one('SELECT count(*) FROM hazards WHERE note = $1', [note])).count;

test('writes wait through each fault, and then arrive once and in order', async () => {
  const app = await openApp(rider);
  for (const [name, fault] of Object.entries({ ...FAULTS, 'losing replies': { switchTo: 'lose-reply' } })) {
    const contacts = [`Ayah, ${name}`, `Kakak, ${name}`];
    await app.settle();
    app.writes.length = 0;
    await app.suffer(fault);
    for (const contact of contacts) await saveContact(app, contact);
    await reportHazard(app, name);
    await app.go('Settings');
    await app.sees(t('unsent.count', { count: 3 }));
    await app.sees(new RegExp(contacts[1]));
    expect(await countReports(name)).toBe(fault.switchTo === 'lose-reply' ? 1 : 0);

    await app.recover();
    await app.sees(t('unsent.none'));
    await app.lacks(t('status.expired'));
    const taken = app.writes.filter((write) => write.url().endsWith('/me/contact'));
    expect(taken.map((write) => write.postDataJSON().name)).toEqual(contacts);
    expect((await rider.must.get('/me')).contact.name).toBe(contacts[1]);
    expect(await countReports(name)).toBe(1);
  }
});

test('a refused write is shown with its reason, and the one behind it still arrives', async () => {
  const { id } = records.openEvent;
  const app = await openApp(rider);
  await app.go('EventDetail', { id });
  await app.sees(t('events.join'));
  await app.suffer(FAULTS.offline);
  await app.press(t('events.join'));
  await app.sees(t('common.queued'));
  await reportHazard(app, 'Behind the refusal');
  await sample.admin.must.post(`/events/${id}/cancel`);

  await app.recover();
  await app.press(t('status.refused', { count: 1 }));
  await app.sees(t('write.events.join'));
  await app.sees(t('error.event_closed'));
  await expect.poll(() => countReports('Behind the refusal')).toBe(1);
  await app.lacks(t('write.hazards.report'));
  await app.review('refused-write');
});

/** Every key and value that the app has stored in the browser, as one text. */
const readDevice = async ({ context }) => JSON.stringify(await context.storageState({ indexedDB: true }));

async function confirmDeletion(app, word) {
  await app.fill(t('deletion.confirm', { word: t('deletion.word') }), word);
  await app.press(t('deletion.submit'));
}

test('Settings state privacy and credits, and deletion gets past a wrong word, no signal and a lost reply', async () => {
  const app = await openApp(rider);
  await app.go('StoryViewer', { userId: friend.id });
  await expect.poll(() => readDevice(app)).toContain(`${rider.id}.cached.`);
  await app.go('Settings');
  for (const subject of ['privacy', 'credits']) {
    await app.press(t(`${subject}.title`));
    for (const { body } of Object.values(t(`${subject}.statements`, { returnObjects: true })))
      await app.sees(body);
    await app.review(subject);
    await app.press(t('common.back'));
  }

  await app.press(t('deletion.title'));
  await confirmDeletion(app, 'yes');
  await app.sees(t('problem.notConfirmed'));
  await app.review('delete-account');

  await app.suffer(FAULTS.offline);
  await reportHazard(app, 'Never sent');
  await app.go('DeleteAccount');
  await confirmDeletion(app, ` ${t('deletion.word').toLowerCase()} `);
  await app.sees(t('error.unreachable'));
  expect((await rider.get('/me')).status).toBe(200);
  expect(await readDevice(app)).toContain('Never sent');

  await app.suffer({ switchTo: 'lose-reply' });
  await app.press(t('deletion.submit'));
  await expect.poll(async () => (await rider.get('/me')).status).toBe(401);
  await app.sees(t('deletion.done'));
  await app.sees(t('signIn.sendCode'));
  const left = await readDevice(app);
  for (const trace of [rider.id, rider.user.email, 'Sample', 'Never sent', 'Token'])
    expect(left).not.toContain(trace);
});

test('a second phone of a deleted account is cleared when its owner signs in again', async () => {
  const [first, second] = [await openApp(friend), await openApp(friend)];
  await expect.poll(() => readDevice(second)).toContain(`rider/${friend.id}/`);
  await second.suffer(FAULTS.offline);
  await reportHazard(second, 'Left on the tablet');
  await first.go('DeleteAccount');
  await confirmDeletion(first, t('deletion.word'));
  await first.sees(t('deletion.done'));

  await second.recover();
  await signInAgain(second);
  await second.sees(t('onboarding.name.intro'));
  expect(await readDevice(second)).not.toContain(friend.id);
});
