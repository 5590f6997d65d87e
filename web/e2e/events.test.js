import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRoute, pointAt } from '@cyclist-safety/shared/calc/routeMeasure';
import { regionOf } from '@cyclist-safety/shared/constants/regions';
import { describe, expect, test } from 'vitest';
import { approvedEvent, nextSundayAt } from '../../server/test/support/events.js';
import { importBytes, sketchExtract, streetGrid } from '../../server/test/support/extracts.js';
import { approvedHazard } from '../../server/test/support/hazards.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import * as pageTexts from '../src/pages/event/text.js';
import { LANGUAGE, t } from './support/phone.js';
import { usePhones } from './support/usePhones.js';

const server = await useTestServer();
const openPhone = await usePhones(server);
const admin = await server.signInAdmin();
const startingWith = (words) => new RegExp(`^${words}`);

test('acceptance check 7: an event requested for 05:30 and approved shows a lights warning to a rider who joins', async () => {
  await importBytes(server.dataDir, sketchExtract(streetGrid(3)));
  const organiser = await openPhone({
    rider: await server.signIn({ regionCode: '34' }),
    path: 'events',
    timezoneId: 'America/New_York',
  });
  await organiser.sees(t('events.requestOne'));
  await organiser.review('events-empty');
  await organiser.press(t('events.requestOne'));

  const map = organiser.page.getByRole('group', { name: t('briefing.map') });
  await map.getByTestId('map-streets').first().waitFor();
  const tap = (x, y) => map.click({ position: { x, y } });
  for (const spot of [
    [60, 420],
    [60, 160],
    [280, 400],
  ])
    await tap(...spot);
  await organiser.press(t('events.draw.undo'));
  await tap(280, 160);
  await organiser.sees(t('events.draw.hint.noRoad'));
  await organiser.press(t('events.draw.checkpoint'), 'radio');
  await tap(280, 400);
  await organiser.sees(t('problem.farFromRoute'));
  await tap(66, 200);
  await organiser.sees(/^1\d[.,]\d km · /);
  await organiser.review('event-draw');
  await organiser.press(t('common.next'));

  await organiser.fill(t('events.form.title'), 'Gobar Subuh');
  await organiser.fill(t('briefing.checkpoint', { number: 1 }), 'Warung Bubur');
  const date = organiser.page.getByLabel(t('events.form.date'));
  await date.fill('2020-01-05');
  await organiser.page.getByLabel(t('events.form.time', { zone: 'WIB' })).fill('05:30');
  await organiser.press(t('events.form.submit'));
  await organiser.sees(t('problem.pastStart'));
  await organiser.sees(t('note.lights.title'));
  await organiser.review('event-form');
  await date.fill(nextSundayAt('05:30').slice(0, 10));
  await organiser.press(t('events.form.submit'));
  await organiser.sees(t('events.status.pending'));

  const reviewer = await openPhone({ rider: admin, path: 'admin?section=events' });
  await reviewer.press(/Gobar Subuh/);
  await reviewer.sees(t('note.lights.title'));
  await reviewer.review('event-review');
  await reviewer.press(t('review.approve'));
  await reviewer.sees(t('events.none.queue'));

  const rider = await server.signIn({ regionCode: '34' });
  const member = await openPhone({ rider });
  await member.press(`1, ${t('dashboard.events')}`);
  await member.sees('Gobar Subuh');
  await member.review('events');
  await member.press(/Gobar Subuh/);
  const startAsItAppears = member.page.waitForFunction((label) => {
    const button = document.querySelector(`[aria-label="${label}"]`);
    return button && { disabled: button.ariaDisabled };
  }, t('guidance.startEvent'));
  await member.press(t('events.join'));
  expect(await (await startAsItAppears).jsonValue()).toEqual({ disabled: 'true' });
  await member.sees(t('events.joinedToast'));
  await member.sees(t('note.lights.title'));
  await member.sees(/^05[:.]30 WIB$/);
  await member.sees(`${t('briefing.checkpoint', { number: 1 })} · Warung Bubur`);
  const { items } = (await rider.get('/me/events')).body;
  expect(items).toMatchObject([{ isMember: true, memberCount: 2 }]);

  await admin.post(`/events/${items[0].id}/cancel`);
  await member.press(t('common.back'));
  await member.sees(t('events.status.cancelled'));
});

describe('an unsent request', () => {
  const drawnLength = /^[1-9]\d*[.,]\d km/;

  async function startDrawing() {
    await importBytes(server.dataDir, sketchExtract(streetGrid(20)));
    const rider = await server.signIn({ regionCode: '34' });
    const phone = await openPhone({ rider, path: 'events' });
    await phone.press(t('events.request'));
    const tap = (x, y) =>
      phone.page.getByRole('group', { name: t('briefing.map') }).click({ position: { x, y } });
    await tap(190, 250);
    await Promise.all([
      phone.page.waitForResponse((reply) => reply.url().endsWith('/directions') && reply.ok()),
      tap(270, 180),
    ]);
    await phone.sees(drawnLength);
    return { rider, phone, tap };
  }

  test('survives a restart with its roads, checkpoints and words, and is gone once sent', async () => {
    const { rider, phone, tap } = await startDrawing();
    await phone.press(t('events.draw.checkpoint'), 'radio');
    await tap(190, 250);
    await tap(270, 180);
    await phone.press(t('common.next'));
    await phone.fill(t('events.form.title'), 'Gowes & Kopi');
    await phone.fill(t('briefing.checkpoint', { number: 2 }), 'Angkringan');
    await phone.review('event-checkpoints');
    const previewed = phone.page.waitForRequest(
      (request) =>
        request.url().endsWith('/briefing') && request.postDataJSON().checkpoints[0]?.name === 'Angkringan',
    );
    await phone.press(t('events.form.removeCheckpoint', { number: 1 }));
    const { routePolyline } = (await previewed).postDataJSON();
    expect(decodePolyline(routePolyline).length).toBeGreaterThan(10);

    await phone.open('events');
    await phone.press(t('events.request'));
    await phone.press(t('common.next'));
    await phone.press(t('events.form.submit'));
    await phone.sees(t('events.status.pending'));
    const [{ id }] = (await rider.get('/me/events')).body.items;
    expect((await rider.get(`/events/${id}`)).body).toMatchObject({
      title: 'Gowes & Kopi',
      routePolyline,
      checkpoints: [{ name: 'Angkringan' }],
    });
    await phone.open('events/request');
    await phone.sees(t('events.draw.hint.start'));
  });

  test('waits while the rider looks elsewhere, until it is discarded', async () => {
    const { phone } = await startDrawing();
    await phone.press(t('common.back'));
    await phone.sees(t('events.draft.kept'));
    await phone.press(t('events.request'));
    await phone.sees(drawnLength);
    await phone.review('event-draft');
    await phone.press(t('events.draft.discard'));
    await phone.press(t('common.discard'));
    await phone.sees(t('events.draw.hint.start'));
    await phone.press(t('common.back'));
    await phone.press(t('events.request'));
    await phone.sees(t('events.draw.hint.start'));
  });
});

test('a briefing with 60 hazards stays short, shows what is new, and reads offline', async () => {
  const bali = regionOf('51');
  const route = measureRoute(
    [
      [0, 0],
      [-3, 9],
      [2, 20],
      [12, 22],
      [15, 12],
      [7, 6],
      [0, 0],
    ].map(([east, north]) => offsetPoint(bali, east * 1000, north * 1000)),
  );
  const checkpoints = [
    { name: 'Pasar', ...pointAt(route, 12_300) },
    { name: 'Pura', ...pointAt(route, 44_000) },
  ];
  const reportAt = (km, type) =>
    approvedHazard(admin, pointAt(route, km * 1000), { type, note: `Left lane, ${km}` });
  for (let i = 1; i < 60; i++)
    await reportAt(i < 30 ? 20 + i / 5 : (i - 29) * 2, i % 9 ? 'pothole' : 'accident_prone');
  const event = await approvedEvent(admin, admin, {
    title: 'Keliling Ubud',
    routePolyline: encodePolyline(route.points),
    checkpoints,
    startsAt: nextSundayAt('05:00', { offset: '+08:00' }),
  });
  const rider = await server.signIn();
  await rider.put(`/events/${event.id}/membership`);
  await reportAt(55, 'pothole');

  const phone = await openPhone({ rider, path: event.url });
  await phone.sees(pageTexts[LANGUAGE].hazards(60));
  await phone.review('event-page');
  await phone.press(pageTexts[LANGUAGE].openBrowser, 'link');
  await phone.sees(t('briefing.hazards', { count: 60 }));
  await phone.sees(startingWith(t('briefing.newCount', { count: 1 })));
  await phone.review('event');

  const scrollTo = (words) =>
    phone.page.getByText(words, { exact: true }).evaluate((heading) => heading.scrollIntoView());
  await scrollTo(t('briefing.route'));
  await phone.sees(`${t('briefing.legend.counts')} ${t('briefing.legend.dark')}`);
  await phone.review('event-route');
  await phone.press(new RegExp(`, ${t('briefing.new')}$`));
  const sheet = phone.page.getByRole('dialog');
  await sheet.getByText(/^km\s55 · 08[:.]05 WITA$/).waitFor();
  await sheet.getByText('Left lane, 55').waitFor();
  await phone.press(t('briefing.next'));
  await sheet.getByText(/^km\s56 · /).waitFor();
  await phone.review('event-waypoint');
  await phone.press(t('common.close'));
  await sheet.waitFor({ state: 'detached' });
  await phone.press(t('briefing.showAll', { count: 53 }));
  await scrollTo(t('briefing.etiquette'));
  await phone.review('event-etiquette');

  await phone.page.route(
    (url) => !url.pathname.startsWith('/app'),
    (request) => request.abort(),
  );
  await phone.page.reload();
  await phone.sees(t('status.unreachable'));
  await phone.sees(t('briefing.hazards', { count: 60 }));
});

test('the dashboard follows a change of region', async () => {
  await approvedHazard(admin, regionOf('73'));
  await approvedEvent(admin, admin, { start: regionOf('73') });
  const phone = await openPhone({ rider: await server.signIn({ regionCode: '11' }) });
  const tile = (name, count) =>
    phone.page.getByRole('button', { name: `${count}, ${t(`dashboard.${name}`)}` }).waitFor();
  await Promise.all([tile('hazards', 0), tile('events', 0), tile('streak', 0)]);
  await phone.press(t('settings.title'));
  await phone.press(startingWith(t('settings.region')));
  await phone.press('Sulawesi Selatan', 'radio');
  await phone.sees(t('settings.signOut'));
  await phone.press(t('common.back'));
  await Promise.all([tile('hazards', 1), tile('events', 1)]);
  await phone.review('home');
});
