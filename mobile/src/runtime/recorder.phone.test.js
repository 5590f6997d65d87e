import { AndroidForegroundServiceType, EventType } from '@notifee/react-native';
import { AppRegistry, AppState, DeviceEventEmitter, NativeModules, Platform, Vibration } from 'react-native';
import { checkLocationAccuracy, requestMultiple } from 'react-native-permissions';
import { generateRide } from '../../../packages/shared/test/generatedRides.js';
import { startSignedIn } from '../../test/phone/startSignedIn.js';
import { notifications } from '../device/notifications.js';

// The adapter notes when it was loaded, and a busy machine can take many seconds over the other imports.
jest.mock('../device/notifications.js', () => {
  const adapter = jest.requireActual('../device/notifications.js');
  return { ...adapter, loadedAt: Date.now() };
});

const { NotifeeApiModule: notifee, RNFusedLocation: receiver, LockScreen, WakeLock } = NativeModules;
const IS_ANDROID = Platform.OS === 'android';
const LOADED_AT = jest.requireMock('../device/notifications.js').loadedAt;
const headlessTasks = new Map(AppRegistry.registerHeadlessTask.mock.calls);

const shown = (id) =>
  notifee.displayNotification.mock.calls.map(([each]) => each).filter((each) => each.id === id);

const replaced = (id) =>
  LockScreen.replace.mock.calls
    .filter(([each]) => each === id)
    .map(([, , , body, actions]) => ({ body, actions }));

const runService = () => headlessTasks.get('app.notifee.foreground-service-headless-task')()({});

const cancelled = () =>
  [notifee.cancelNotification, notifee.cancelAllNotificationsWithIds].flatMap(({ mock }) =>
    mock.calls.flatMap(([ids]) => ids),
  );

let core;
let recorder;
beforeEach(async () => {
  jest.useFakeTimers({ now: LOADED_AT + 60_000 });
  AppState.currentState = 'active';
  core = await startSignedIn();
  ({ recorder } = core.session.rider);
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllMocks();
});
afterEach(async () => {
  await core.session.signOut();
  await core.stop();
});

async function startAndLock() {
  await recorder.begin();
  await jest.advanceTimersByTimeAsync(0);
  AppState.currentState = 'background';
}

async function ride(fixes) {
  for (const { lat, lng, speedMs, accuracyM } of fixes) {
    await jest.advanceTimersByTimeAsync(1000);
    const coords = { latitude: lat, longitude: lng, speed: speedMs, accuracy: accuracyM };
    DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp: Date.now() });
  }
  await jest.advanceTimersByTimeAsync(0);
}

async function pressInBackground(notification, id) {
  const event = { type: EventType.ACTION_PRESS, detail: { notification, pressAction: { id } } };
  if (IS_ANDROID) await headlessTasks.get('app.notifee.notification-event')()(event);
  else DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  await jest.advanceTimersByTimeAsync(0);
}

/** A notification's actions as `[title, id, whether it needs the phone unlocked]`. */
function actionsOf({ id, android, ios }) {
  if (IS_ANDROID) {
    const isFreed = (actionId) =>
      replaced(id)
        .at(-1)
        ?.actions.some((action) => action.id === actionId);
    return android.actions.map(({ title, pressAction }) => [title, pressAction.id, !isFreed(pressAction.id)]);
  }
  const category = notifee.setNotificationCategories.mock.lastCall[0].find(
    (each) => each.id === ios.categoryId,
  );
  return category.actions.map((action) => [action.title, action.id, action.foreground]);
}

test('acceptance check 2: 2 km with the screen locked keeps the notification, and is saved within 5%', async () => {
  await startAndLock();
  expect(receiver.startObserving.mock.calls).toMatchObject([
    [
      {
        distanceFilter: 0,
        interval: 1000,
        fastestInterval: 1000,
        enableHighAccuracy: true,
        showsBackgroundLocationIndicator: true,
        pauseUpdatesAutomatically: false,
      },
    ],
  ]);
  const serviceEnded = jest.fn();
  if (IS_ANDROID) runService().then(serviceEnded);

  await ride(generateRide([[400, 5]], { driftM: 3, scatterM: 1, strayShare: 0.01 }));
  const service = {
    asForegroundService: true,
    ongoing: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
  };
  for (const notification of shown('ongoing')) {
    expect(notification).toMatchObject(
      IS_ANDROID ? { android: service } : { ios: { interruptionLevel: 'passive' } },
    );
  }
  expect((IS_ANDROID ? replaced : shown)('ongoing').at(-1).body).toMatch(/^(1\.9|2\.0) km · 6 min$/);
  expect(notifee.createTriggerNotification.mock.lastCall[1].timestamp).toBeGreaterThan(Date.now() + 59_000);
  expect(WakeLock.acquire).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  const endings = [
    receiver.stopObserving,
    ...(IS_ANDROID ? [notifee.stopForegroundService, serviceEnded, WakeLock.release] : []),
  ];
  endings.forEach((ending) => expect(ending).not.toHaveBeenCalled());
  expect(cancelled()).not.toContain('ongoing');

  const { distanceM } = await core.session.rider.rides.read(await recorder.save({ title: 'Locked' }));
  expect(Math.abs(distanceM - 2000)).toBeLessThan(100);
  await jest.advanceTimersByTimeAsync(0);
  endings.forEach((ending) => expect(ending).toHaveBeenCalledTimes(1));
  expect(cancelled()).toContain('ongoing');
});

test('a locked phone sounds the prompt, takes "I\'m fine", and otherwise keeps the deadline', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReturnValue();
  await startAndLock();
  await jest.advanceTimersByTimeAsync(300_000);
  const [prompt] = shown('stillness');
  expect(prompt).toMatchObject(
    IS_ANDROID
      ? { android: { channelId: 'alarm', loopSound: true } }
      : { ios: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive' } },
  );
  expect(vibrate).toHaveBeenCalled();
  expect(actionsOf(prompt)).toEqual([
    ["I'm fine", 'stillnessFine', false],
    ['SOS', 'raiseSos', false],
  ]);

  await pressInBackground(prompt, 'stillnessFine');
  await jest.advanceTimersByTimeAsync(359_000);
  expect([shown('stillness').length, core.store.getState().sos.open]).toEqual([2, null]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(core.store.getState().sos.open.trigger).toBe('inactivity');
});

test("SOS on the ride's notification works without unlocking", async () => {
  await startAndLock();
  if (IS_ANDROID) runService();
  expect(actionsOf(shown('ongoing')[0])).toEqual([['SOS', 'raiseSos', false]]);
  await ride(generateRide([[3, 0]]));
  await pressInBackground(shown('ongoing')[0], 'raiseSos');
  expect(core.store.getState().sos.open).toMatchObject({ trigger: 'button', lat: -6.1754, lng: 106.8272 });
});

test('a location error restarts the watcher only on Android, since a locked iPhone would lose it for good', async () => {
  await startAndLock();
  DeviceEventEmitter.emit('geolocationError', { code: 2 });
  await jest.advanceTimersByTimeAsync(30_000);
  expect(receiver.stopObserving).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  expect(receiver.startObserving).toHaveBeenCalledTimes(IS_ANDROID ? 2 : 1);
});

test('a press that starts the app reaches managers that listen only later', async () => {
  jest.setSystemTime(LOADED_AT);
  const pressed = pressInBackground({ id: 'stillness' }, 'stillnessFine');
  const late = jest.fn();
  const stopListening = notifications.onAction(late);
  await Promise.all([pressed, jest.advanceTimersByTimeAsync(10_000)]);
  stopListening();
  expect(late.mock.calls).toEqual([['stillnessFine', 'stillness']]);
});

test.each([
  ['blocked', ['blocked', 'blocked']],
  ['coarse', IS_ANDROID ? ['denied', 'granted'] : ['granted']],
])('Start with location %s starts no service', async (permission, statuses) => {
  requestMultiple.mockImplementationOnce(async (asked) =>
    Object.fromEntries(asked.map((name, index) => [name, statuses[index]])),
  );
  if (permission === 'coarse' && !IS_ANDROID) checkLocationAccuracy.mockResolvedValueOnce('reduced');
  await startAndLock();
  expect(core.store.getState().recording).toMatchObject({ status: 'idle', refusedBy: permission });
  expect([notifee.displayNotification.mock.calls, receiver.startObserving.mock.calls]).toEqual([[], []]);
});

test("a rider's name stays text in a notification", async () => {
  await notifications.show({ id: 'name', title: '<b>Gowes & Kopi' });
  expect(shown('name')[0].title).toBe(IS_ANDROID ? '&lt;b>Gowes &amp; Kopi' : '<b>Gowes & Kopi');
});
