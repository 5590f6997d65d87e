// Only the native libraries are replaced: the app's own adapters run as they do on a phone.
import 'react-native-gesture-handler/jestSetup';
import './mockLocationModules.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn(async () => ({})) },
}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./memoryFiles.js'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })) }));
jest.mock('@shopify/react-native-skia', () => ({ loadData: () => new Promise(() => {}) }));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

jest.mock('react-native-keychain', () => {
  let stored = false;
  return {
    ...jest.requireActual('../../node_modules/react-native-keychain/src/enums.ts'),
    getGenericPassword: jest.fn(async () => stored),
    setGenericPassword: jest.fn(async (username, password) => (stored = { username, password })),
    resetGenericPassword: jest.fn(async () => (stored = false)),
  };
});

// The phone is offline until a test gives `http` an implementation.
globalThis.WebSocket = jest.fn(() => ({ close() {} }));
jest.mock('../../src/device/http.js', () => ({
  http: jest.fn(() => Promise.reject(new Error('Network Error'))),
}));

jest.mock('react-native-yamap-plus', () => {
  const { createElement, useImperativeHandle } = require('react');
  function Yamap({ ref, ...props }) {
    useImperativeHandle(ref, () => Yamap.commands);
    return createElement('YamapView', props);
  }
  Yamap.commands = { setCenter: jest.fn() };
  return {
    Yamap,
    YamapInstance: { init: jest.fn(async () => {}) },
    Marker: 'MarkerView',
    Polygon: 'PolygonView',
    Polyline: 'PolylineView',
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
