import { readFileSync, writeFileSync } from 'node:fs';
import { encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LAYOUTS } from '../../mobile/src/components/rideCard/layouts/index.js';
import { approvedEvent, nextSundayAt } from '../../server/test/support/events.js';
import { importBytes, sketchExtract, streetGrid, townPoint } from '../../server/test/support/extracts.js';
import { drawPhoto } from '../../server/test/support/photos.js';
import { rideBody } from '../../server/test/support/rideBody.js';
import { useTestServer } from '../../server/test/support/useTestServer.js';
import { t } from './support/phone.js';
import { screenshotPath } from './support/review.js';
import { playTrack, WITH_RECEIVER } from './support/ride.js';
import { usePhones } from './support/usePhones.js';

const server = await useTestServer();
const openPhone = await usePhones(server);
await importBytes(server.dataDir, sketchExtract(streetGrid(20)));

const choose = (phone, key) => phone.press(t(`cards.${key}`), 'radio');
const isChosen = (phone, key) =>
  phone.page.getByRole('radio', { name: t(`cards.${key}`), exact: true, checked: true }).waitFor();

async function exportPng(phone, button = t('cards.save')) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press(button)]);
  return readFileSync(await download.path());
}

async function inSheet(phone, title, work) {
  await phone.press(title);
  await work();
  await phone.press(t('common.close'));
  await phone.lacks(title);
}

const townRide = () => rideBody({ start: townPoint(200, 2000), distanceM: 3600 });

async function openEditor() {
  const rider = await server.signIn();
  const { body: ride } = await rider.post('/rides', townRide());
  return openPhone({ rider, path: `rides/${ride.id}/card` });
}

test('acceptance check 10: a ride that ends offline exports a different PNG from each of the nine layouts', async () => {
  const phone = await openPhone({ rider: await server.signIn(), ...WITH_RECEIVER });
  const drawingFiles = () =>
    phone.page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => /\.(wasm|ttf)$/.test(name)).length,
    );
  await phone.press(t('record.open.idle'));
  await phone.sees(t('record.start'));
  expect(await drawingFiles()).toBe(0);

  await phone.press(t('record.start'));
  await expect.poll(drawingFiles).toBe(6);
  await phone.context.setOffline(true);
  await playTrack(phone, townRide().points);
  await phone.press(t('record.stop'));
  await phone.press(t('summary.save'));
  await isChosen(phone, 'layout.giant');
  await phone.review('card-editor');

  let downloads = 0;
  phone.page.on('download', () => downloads++);
  await Promise.all([
    phone.page.waitForEvent('download'),
    phone.page.getByRole('button', { name: t('cards.save') }).dblclick(),
  ]);

  const pictures = new Set();
  for (const layout of Object.keys(LAYOUTS)) {
    await choose(phone, `layout.${layout}`);
    const png = sharp(await exportPng(phone));
    expect(await png.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1920 });
    const pixels = await png.resize(54).ensureAlpha().raw().toBuffer();
    expect(new Set(pixels).size, layout).toBeGreaterThan(100);
    expect(pixels[3], layout).toBe(layout === 'sticker' ? 0 : 255);
    pictures.add(pixels.toString('base64'));
    await isChosen(phone, `layout.${layout}`);
  }
  expect(pictures.size).toBe(9);
  expect(downloads, 'a double tap saves one copy').toBe(1 + 9);
});

test('every layout is drawn before it is chosen, and again only when the card changes', async () => {
  const phone = await openEditor();
  const canvases = phone.page.locator('canvas');
  const drawings = () => canvases.evaluateAll((all) => all.map((canvas) => canvas.toDataURL()));
  await isChosen(phone, 'layout.giant');
  await phone.page.waitForLoadState('networkidle');
  await expect.poll(async () => new Set(await drawings()).size).toBe(9 + 9);

  const drawnAhead = await phone.page.evaluateHandle(() => [...document.querySelectorAll('canvas')]);
  for (const layout of ['crew', 'streets', 'giant']) await choose(phone, `layout.${layout}`);
  expect(await drawnAhead.evaluate((all) => all.every((canvas) => canvas.isConnected))).toBe(true);

  const inCobalt = await drawings();
  await choose(phone, 'palette.sunset');
  const redrawn = async () => new Set((await drawings()).filter((drawing) => !inCobalt.includes(drawing)));
  await expect.poll(async () => (await redrawn()).size).toBe(9 + 9);
});

test('the editor opens with the remembered layout’s thumbnail in view', async () => {
  const phone = await openEditor();
  await choose(phone, 'layout.crew');
  await exportPng(phone);
  await phone.page.reload();
  await phone.page.getByRole('img', { name: t('cards.layout.crew') }).waitFor();
  const { x, width } = await phone.page.getByRole('radio', { name: t('cards.layout.crew') }).boundingBox();
  expect(x + width).toBeLessThanOrEqual(phone.page.viewportSize().width);
});

test('a rider swipes, adds a photo and posts a Story, and the next card keeps all but the route’s ends', async () => {
  const rider = await server.signIn();
  const { body: ride } = await rider.post('/rides', townRide());
  const path = `rides/${ride.id}/card`;
  const phone = await openPhone({
    rider,
    path,
    beforeLoad: ({ page }) => page.route('**/*.wasm', (route) => route.abort()),
  });
  await phone.sees(t('status.offlineTitle'));
  await phone.page.unroute('**/*.wasm');
  const mapWidths = [];
  phone.page.on('request', (request) => {
    const bbox = new URL(request.url()).searchParams.get('bbox')?.split(',');
    if (bbox) mapWidths.push(bbox[2] - bbox[0]);
  });
  await phone.press(t('common.retry'));

  await phone.page.getByRole('img', { name: ride.title }).last().hover();
  await phone.page.mouse.wheel(390, 0);
  await isChosen(phone, 'layout.print');
  await choose(phone, 'palette.sunset');
  await inSheet(phone, t('cards.options'), async () => {
    await choose(phone, 'size.square');
    await phone.page.getByRole('switch', { name: t('cards.hideEnds') }).click();
    await phone.review('card-options');
  });
  await phone.sees(t('cards.endsShown'));
  const [trimmed, whole] = mapWidths;
  expect(trimmed / whole).toBeLessThan((3600 - 2 * 290) / 3600);

  const buffer = await drawPhoto({ width: 900, height: 600 })
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '6/1 10/1 31/1' } })
    .jpeg()
    .toBuffer();
  await phone.press(t('cards.addPhoto'));
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.press(t('photo.gallery')),
  ]);
  await chooser.setFiles({ name: 'ride.jpg', mimeType: 'image/jpeg', buffer });
  await phone.sees(t('cards.positionHint'));
  await phone.review('card-photo');
  await phone.press(t('common.done'));
  await isChosen(phone, 'layout.photo');
  const centred = await exportPng(phone);
  expect(await sharp(centred).metadata()).toMatchObject({ width: 1080, height: 1080 });
  expect(centred.toString('latin1')).not.toMatch(/\0\0..(eXIf|iTXt|tEXt|zTXt)/s);

  await phone.press(t('cards.addPhoto'));
  await phone.press(t('cards.position'));
  await phone.page.getByRole('img', { name: t('photo.chosen') }).hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(330, 400, { steps: 4 });
  await phone.page.mouse.up();
  await phone.press(t('common.done'));
  expect((await exportPng(phone, t('common.share'))).equals(centred)).toBe(false);

  await inSheet(phone, t('cards.addPhoto'), () => phone.press(t('cards.monochrome'), 'switch'));
  const inBlackAndWhite = await exportPng(phone);
  for (const isMonochrome of [false, true]) {
    await phone.press(t('cards.addPhoto'));
    await phone.press(t('cards.position'));
    await phone.press(t('cards.monochrome'), 'switch');
    await phone.press(t('common.done'));
    expect((await exportPng(phone)).equals(inBlackAndWhite)).toBe(isMonochrome);
  }
  await phone.press(t('cards.postStory'));
  await phone.press(t('stories.post'));
  const stories = async () => (await rider.get('/stories')).body.items;
  await expect.poll(stories).toHaveLength(1);
  const posted = await fetch(`${server.url}/media/${(await stories())[0].mediaKey}`, {
    headers: { authorization: `Bearer ${rider.accessToken}` },
  });
  const skyTint = async (picture) => {
    const [red, , blue] = await sharp(picture).raw().toBuffer();
    return Math.abs(blue - red);
  };
  expect(await skyTint(centred)).toBeGreaterThan(8);
  expect(await skyTint(await posted.arrayBuffer())).toBeLessThan(3);

  await phone.open(path);
  await isChosen(phone, 'layout.photo');
  await isChosen(phone, 'palette.sunset');
  await phone.sees(t('cards.endsHidden'));
});

test('the code on an exported poster opens the event’s page, which shows the organiser’s poster', async () => {
  const organiser = await server.signIn();
  const corners = [
    [0, 0],
    [0, 2400],
    [1400, 2400],
    [1400, 1600],
    [3800, 1600],
    [3800, 400],
    [600, 400],
  ].map((corner) => townPoint(...corner));
  const event = await approvedEvent(organiser, await server.signInAdmin(), {
    startsAt: nextSundayAt('05:00'),
    routePolyline: encodePolyline(corners),
    checkpoints: [{ name: 'Warung', ...corners[3] }],
  });
  const phone = await openPhone({
    rider: organiser,
    path: `events/${event.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.press(t('poster.open'));
  await phone.sees(t('poster.published'));
  await phone.review('poster');

  const png = await exportPng(phone, t('common.share'));
  if (process.env.SCREENSHOTS) writeFileSync(screenshotPath('poster-export'), png);
  const readCode = async (picture) => {
    const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
  };
  const link = await readCode(png);
  expect(link).toBe(event.url);
  expect(new URL(link).pathname).toBe(`/e/${event.id}`);
  const asChatAppsSendIt = await sharp(png).resize(540).jpeg({ quality: 50 }).toBuffer();
  expect(await readCode(asChatAppsSendIt)).toBe(link);

  await phone.press(t('poster.copyLink'));
  await phone.sees(t('poster.linkCopied'));
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(link);

  await expect.poll(async () => (await organiser.get(`/events/${event.id}`)).body.posterKey).not.toBeNull();
  await phone.open(link);
  const shown = phone.page.locator('img.poster');
  await shown.scrollIntoViewIfNeeded();
  await expect.poll(() => shown.evaluate((image) => image.naturalWidth)).toBe(1080);
});
