import notifee from '@notifee/react-native';

// In a bundle, neither of these loads the adapter before storage has answered.
jest.mock('../App.js', () => ({ App: () => null }));
jest.mock('../core.js', () => ({ core: { start() {} } }));

test('the entry file itself listens for presses, so that one can start a dead app', () => {
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  jest.requireActual('../../index.js');
  expect(onBackgroundEvent).toHaveBeenCalledTimes(1);
});
