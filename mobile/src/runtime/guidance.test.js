import { offsetPoint } from '@cyclist-safety/shared/calc/geo';
import { toPosition } from '@cyclist-safety/shared/calc/geometry';
import { encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRoute, pointAt } from '@cyclist-safety/shared/calc/routeMeasure';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeDevice } from '../../test/fakeDevice.js';
import { playFixes, startOfflineRider } from '../../test/playRide.js';

const EVENT_ID = '5b0c8a52-7d1e-4c55-9f0a-1e6d2b3c4a77';
const at = (eastM, northM) => offsetPoint({ lat: -6.2, lng: 106.8 }, eastM, northM);
const ROUTE = measureRoute([at(0, 0), at(400, 0), at(400, 600), at(800, 600)]);
const PLAN = {
  eventId: EVENT_ID,
  polyline: encodePolyline(ROUTE.points),
  turns: [
    { atM: 400, direction: 'left', street: 'Jalan Kebon Sirih' },
    { atM: 1000, direction: 'right', street: null },
  ],
  warnings: [
    {
      code: 'hazard',
      type: 'pothole',
      place: 'Gambir',
      geometry: { type: 'Point', coordinates: toPosition(at(400, 400)) },
    },
  ],
};
const PROMPTS = [
  'Turn left|Jalan Kebon Sirih',
  'Pothole ahead|Gambir',
  'Turn right|',
  'Route finished|Stop recording to save your ride.',
];

function createPhone() {
  const device = createFakeDevice();
  const { mock } = vi.spyOn(device.notifications, 'show');
  const notices = () => mock.calls.flat().filter(({ id }) => id === 'guidance');
  return {
    device,
    notices,
    prompts: () => notices().map(({ title, body }) => `${title}|${body}`),
    async launch() {
      const rider = await startOfflineRider(device);
      onTestFinished(() => rider.close());
      return rider;
    },
    ride: (fromM, toM) =>
      playFixes(
        device,
        Array.from({ length: (toM - fromM) / 5 + 1 }, (_, step) => ({
          ...pointAt(ROUTE, fromM + step * 5),
          t: device.clock.now() + (step + 1) * 1000,
        })),
      ),
  };
}

test('a pocketed phone without a network sounds and vibrates once for each cue', async () => {
  const phone = createPhone();
  const { guidance, recorder, store, storage } = await phone.launch();
  expect(await guidance.begin(PLAN)).toBe(true);
  phone.device.appState.set(false);
  await phone.ride(0, 1400);
  expect(phone.prompts()).toEqual(PROMPTS);
  expect(phone.notices().map(({ urgent }) => urgent)).toEqual(PROMPTS.map(() => true));
  expect(phone.device.haptics.felt).toEqual(PROMPTS.map(() => 'alarm'));

  await recorder.save();
  expect(store.getState().guidance).toBeNull();
  expect(await storage.keys('guidance/')).toEqual([]);
  expect(phone.device.notifications.shown.has('guidance')).toBe(false);
  await recorder.begin();
  await phone.ride(0, 450);
  expect(phone.prompts()).toEqual(PROMPTS);
});

test('guidance survives a restart just after a prompt, and repeats nothing', async () => {
  const phone = createPhone();
  const before = await phone.launch();
  await before.guidance.begin(PLAN);
  await phone.ride(0, 360);
  await before.close();

  const { recorder, store } = await phone.launch();
  expect(store.getState().guidance).toMatchObject({ status: 'following', turn: { direction: 'left' } });
  await recorder.resume();
  await phone.ride(365, 1400);
  expect(phone.prompts()).toEqual(PROMPTS);
});

test('a ride recorded on the way to an event becomes its ride', async () => {
  const phone = createPhone();
  const before = await phone.launch();
  await before.recorder.begin();
  const { id } = before.store.getState().recording;
  await before.recorder.pause();
  expect(await before.guidance.begin(PLAN)).toBe(true);
  await before.close();
  expect((await phone.launch()).store.getState().recording).toMatchObject({ id, eventId: EVENT_ID });
});

test('nothing begins without precise location', async () => {
  const phone = createPhone();
  phone.device.location.allow('coarse');
  const { guidance, store } = await phone.launch();
  expect(await guidance.begin(PLAN)).toBe(false);
  expect(store.getState()).toMatchObject({
    guidance: null,
    recording: { status: 'idle', refusedBy: 'coarse' },
  });
});
