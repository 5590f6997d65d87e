import { ACHIEVEMENTS } from '@cyclist-safety/shared/constants/achievements';
import { contract } from '@cyclist-safety/shared/contract';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { setGenericPassword } from 'react-native-keychain';
import { startSignedIn } from '../test/phone/startSignedIn.js';
import { App } from './App.js';
import { i18n } from './i18n/index.js';

let core;
beforeAll(async () => {
  // Real timers would update the screens between the steps of a test, where React does not expect it.
  jest.useFakeTimers();
  core = await startSignedIn();
});
afterAll(() => core.stop());

test('with no network the app opens signed in, with SOS on every tab', async () => {
  render(<App />);
  for (const tab of ['Ride', 'Map', 'Events', 'Learn', 'Social']) {
    fireEvent.press((await screen.findAllByLabelText(tab)).at(-1));
    expect(await screen.findByRole('button', { name: i18n.t('sos.button') })).toBeOnTheScreen();
    expect(screen.queryByText(i18n.t('status.crashedTitle'))).toBeNull();
  }
});

test('every badge draws, and an unlock is celebrated once with no network', async () => {
  const { client, optionsFor } = core.session.rider.queries;
  const earned = { progress: 1, earnedAt: '2027-01-01T00:00:00Z' };
  const items = ACHIEVEMENTS.map(({ code }, index) => ({ ...earned, code, isNew: index === 0 }));
  client.setQueryData(optionsFor(contract.achievements.mine).queryKey, { items });
  render(<App />);
  fireEvent.press(await screen.findByText(i18n.t('achievements.new', { count: 1 })));
  fireEvent.press(await screen.findByText(i18n.t('achievements.cheer')));
  expect(await screen.findByText(i18n.t('badge.name.long_100'))).toBeOnTheScreen();
  expect(screen.queryByText(i18n.t('achievements.unlocked'))).toBeNull();
});

test('tokens are stored so that a locked phone can read them', () => {
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('the network library polls no outside host', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
