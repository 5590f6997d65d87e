// Redraws docs/images/screens.png from the stand-in server's samples.
import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRoute, pointAt } from '@cyclist-safety/shared/calc/routeMeasure';
import sharp from 'sharp';
import { startStandIn } from '../server/standin/standIn.js';
import { launchBrowser } from '../web/e2e/support/browser.js';
import { createPhone, t } from '../web/e2e/support/phone.js';
import { playTrack, stayStill, WITH_RECEIVER } from '../web/e2e/support/ride.js';

const [WIDTH, HEIGHT, GAP, COLUMNS] = [390, 844, 20, 4];

const [standIn, browser] = [await startStandIn({ PORT: '0' }), await launchBrowser()];
const { rider, records } = standIn.sample;
const phone = await createPhone(browser, standIn, { rider, ...WITH_RECEIVER });
const pictures = [];

async function takePicture() {
  await phone.page.waitForTimeout(3000);
  const [column, row] = [pictures.length % COLUMNS, Math.floor(pictures.length / COLUMNS)];
  pictures.push({
    input: await phone.page.screenshot(),
    left: GAP + column * (WIDTH + GAP),
    top: GAP + row * (HEIGHT + GAP),
  });
}

for (const path of ['', 'map', `events/${records.joinedEvent.id}`, 'social', 'achievements']) {
  await phone.open(path);
  await takePicture();
}

const route = measureRoute(decodePolyline(records.joinedEvent.routePolyline));
const fixes = Array.from({ length: 1900 }, (_, second) => ({
  t: second * 1000,
  speedMs: 6.4,
  ...pointAt(route, second * 6.4),
}));
await phone.open('record');
await phone.press(t('record.start'));
await playTrack(phone, fixes);
await takePicture();
await stayStill(phone, fixes.at(-1), 315);
await takePicture();
await phone.press(/SOS/);
await takePicture();

const sheet = {
  width: GAP + COLUMNS * (WIDTH + GAP),
  height: GAP + 2 * (HEIGHT + GAP),
  channels: 3,
  background: '#D9DCE6',
};
await sharp({ create: sheet }).composite(pictures).png({ palette: true }).toFile('docs/images/screens.png');
await Promise.all([browser.close(), standIn.close()]);
