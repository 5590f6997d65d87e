import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@cyclist-safety/shared/constants/time';
import { expect, test } from 'vitest';
import { MONAS } from '../../server/test/support/rideBody.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import * as texts from '../src/pages/live/text.js';
import { colors } from '../src/ui/colors.js';
import * as frameTexts from '../src/ui/text.js';
import { LANGUAGE, t } from './support/phone.js';
import { screenshotPath } from './support/review.js';
import { usePhones } from './support/usePhones.js';

const server = await useTestServer();
const openPhone = await usePhones(server);
const text = texts[LANGUAGE];
const DESKTOP = { width: 1280, height: 800 };

test('acceptance check 9: the link follows the rider within 15 s, also without WebSockets, then ends', async () => {
  const phone = await openPhone({
    rider: await server.signIn(),
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
    geolocation: { latitude: -6.2, longitude: 106.816666, accuracy: 5 },
  });
  await phone.press(`${t('live.title')}, ${t('live.off')}`);
  await phone.review('live-off');
  await phone.press(t('live.start'));
  await phone.sees(t('live.on'));
  await phone.review('live-on');
  await phone.press(t('link.copy'));
  await phone.sees(t('link.copied'));
  const path = await phone.page.evaluate(() => navigator.clipboard.readText());

  // Each viewer has only one of the two ways to hear of a change.
  const viewers = [
    await openPhone({
      path,
      viewport: DESKTOP,
      beforeLoad: ({ page }) => page.route('**/live/*', (route) => route.abort()),
    }),
    await openPhone({
      path,
      viewport: DESKTOP,
      beforeLoad: ({ page }) => page.routeWebSocket(/./, (socket) => socket.close()),
    }),
  ];
  const allSee = (words) => Promise.all(viewers.map((viewer) => viewer.sees(words)));
  await allSee('-6.20000, 106.81667');
  const movedAt = Date.now();
  await phone.context.setGeolocation({ latitude: -6.2005, longitude: 106.817, accuracy: 5 });
  await allSee('-6.20050, 106.81700');
  expect(Date.now() - movedAt).toBeLessThan(15_000);
  if (process.env.SCREENSHOTS) await viewers[0].page.screenshot({ path: screenshotPath('live-desktop') });

  await phone.context.setOffline(true);
  await phone.press(t('live.stop'));
  await phone.sees(t('live.closing'));
  await phone.review('live-closing');
  await phone.context.setOffline(false);
  await phone.lacks(t('live.closing'));
  await allSee(text.endedTitle);
  for (const { page } of viewers) expect(await page.content()).not.toContain('106.81');
});

test('the page is light and private, and tells an SOS, a dead phone and its own outage apart', async () => {
  const rider = await server.signIn({ displayName: '<b>Sari</b> & Kopi' });
  const { displayName: name } = rider.user;
  const { body: share } = await rider.post('/live');
  await rider.put(`/live/${share.slug}`, MONAS);
  const loaded = [];
  const viewer = await openPhone({
    path: share.url,
    async beforeLoad({ page }) {
      page.on('requestfinished', (request) => loaded.push(request.sizes()));
      await page.clock.install({ time: Date.now() - DAY_MS });
    },
  });
  const { page } = viewer;
  const marker = () => page.locator('.map-pin').evaluate((pin) => pin.outerHTML);
  const returnToPage = () =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await viewer.sees(name);
  await viewer.sees(/Gambir/);
  expect(await marker()).toContain(colors.accent);

  await page.waitForLoadState('networkidle');
  const bytes = (await Promise.all(loaded)).reduce((sum, size) => sum + size.responseBodySize, 0);
  expect(bytes).toBeGreaterThan(10_000);
  expect(bytes).toBeLessThan(100_000);
  expect(Object.fromEntries((await fetch(share.url)).headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  });
  await viewer.review('page-live');

  server.advanceClock(MINUTE_MS);
  await returnToPage();
  await expect.poll(marker).toContain(colors.stale);
  server.advanceClock(4 * MINUTE_MS);
  await returnToPage();
  const noContact = new RegExp(text.noContact.title('.* WIB'));
  await viewer.sees(noContact);
  await viewer.review('page-no-contact');

  const id = randomUUID();
  await rider.post('/sos', { id, lat: -6.18, lng: 106.83, trigger: 'inactivity' });
  await viewer.sees(text.sosTitle(name));
  await viewer.sees('-6.18000, 106.83000');
  await viewer.lacks(noContact);
  await viewer.press(`${text.police} 110`, 'link');
  expect(await viewer.openedLinks()).toEqual(['tel:110']);
  await viewer.review('page-sos');
  await rider.patch(`/sos/${id}`, { resolvedAt: server.clock.iso() });
  await viewer.sees(text.safeTitle(name));

  await viewer.context.setOffline(true);
  await viewer.sees(text.cutOffTitle);
  await viewer.review('page-cut-off');
  await viewer.context.setOffline(false);
  await viewer.lacks(text.cutOffTitle);

  const { otherLanguage } = frameTexts[LANGUAGE];
  await viewer.press(otherLanguage.name);
  await rider.delete(`/live/${share.slug}`);
  await viewer.sees(texts[otherLanguage.code].endedTitle);
  await viewer.review('page-ended');
});
