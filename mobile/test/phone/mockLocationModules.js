// These two are faked below their JavaScript, so that Notifee's own checks judge every notification.
import { AppRegistry, NativeModules } from 'react-native';

const nativeModule = (...methods) =>
  Object.fromEntries(
    ['addListener', 'removeListeners', ...methods].map((name) => [name, jest.fn(async () => {})]),
  );

NativeModules.RNFusedLocation = {
  ...nativeModule('startObserving', 'stopObserving'),
  getCurrentPosition: jest.fn((_options, _succeed, fail) => fail({ code: 2 })),
};

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  ...nativeModule(
    'cancelAllNotificationsWithIds',
    'cancelNotification',
    'createChannel',
    'createTriggerNotification',
    'displayNotification',
    'isBatteryOptimizationEnabled',
    'isChannelBlocked',
    'openBatteryOptimizationSettings',
    'setNotificationCategories',
    'stopForegroundService',
  ),
};

jest.spyOn(AppRegistry, 'registerHeadlessTask');

NativeModules.LockScreen = nativeModule('replace');
NativeModules.WakeLock = nativeModule('acquire', 'release');

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
