import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { sendSMSAsync } from 'expo-sms';
import { AppState, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';
import { startSignedIn } from '../../test/phone/startSignedIn.js';
import { App } from '../App.js';

const NAME = 'Gowes & Kopi (JKT)';
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

let core;
beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  Linking.canOpenURL.mockResolvedValue(false);
  NativeModules.RNFusedLocation.getCurrentPosition.mockImplementation((_options, succeed) =>
    succeed({ coords: { latitude: -6.2, longitude: 106.816666, accuracy: 5 }, timestamp: Date.now() }),
  );
  core = await startSignedIn({ displayName: NAME });
  render(<App />);
  await pass(500);
});
afterEach(async () => {
  await core.session.signOut();
  await core.stop();
});

async function pressSos() {
  fireEvent.press(screen.getByLabelText('SOS'));
  await pass(0);
}

test('the composer gets the whole text, and the dialer opens once it closes, whatever canOpenURL says', async () => {
  let closeComposer;
  sendSMSAsync.mockReturnValueOnce(new Promise((resolve) => (closeComposer = resolve)));
  await pressSos();
  const [[recipients, text]] = sendSMSAsync.mock.calls;
  expect(recipients).toEqual(['+6281234500002']);
  expect(text).toMatch(/^SOS -6\.20000, 106\.81667\n.*&z=17\n.*Gowes & Kopi \(JKT\) needs help.*110\.$/);
  expect(await screen.findByText(/^I am a cyclist, I need help at Kebon Melati/)).toBeOnTheScreen();
  expect(NativeModules.NotifeeApiModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Call 110' }),
  );
  expect(Linking.openURL).not.toHaveBeenCalled();

  closeComposer({ result: 'cancelled' });
  await pass(0);
  expect(Linking.openURL.mock.calls).toEqual([['tel:110']]);
});

test('when neither the composer nor the dialer opens, the guide shows 110 in large type', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  sendSMSAsync.mockRejectedValueOnce(new Error('No SMS app'));
  Linking.openURL.mockRejectedValueOnce(new Error('No dialer'));
  await pressSos();
  expect(screen.getByText('110')).toHaveStyle({ fontSize: 80 });
  expect(screen.getByText('The SMS app did not open')).toBeOnTheScreen();
});

test('with Location switched off, Android offers to switch it on, and the fix then reaches the guide', async () => {
  const { getCurrentPosition, startObserving } = NativeModules.RNFusedLocation;
  getCurrentPosition.mockImplementation((_options, _succeed, fail) => fail({ code: 2 }));
  await pressSos();
  expect(startObserving.mock.calls).toMatchObject([[{ showLocationDialog: false }]]);
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('geolocationError', { code: 2 }));
    fireEvent.press(screen.getByText('Switch Location on'));
    await pass(0);
    expect(startObserving.mock.lastCall).toMatchObject([{ showLocationDialog: true }]);
  }

  const coords = { latitude: -6.3, longitude: 106.8, accuracy: 5 };
  act(() => DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp: Date.now() }));
  await pass(0);
  expect(screen.getByText('-6.30000')).toBeOnTheScreen();
  expect(screen.queryByText('Switch Location on')).toBeNull();
});
