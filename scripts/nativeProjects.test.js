import { readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { parse as parsePlist } from 'plist';
import { expect, test } from 'vitest';

const read = (file, encoding = 'utf8') =>
  readFileSync(new URL(`../mobile/${file}`, import.meta.url), encoding);

const manifest = new DOMParser().parseFromString(
  read('android/app/src/main/AndroidManifest.xml'),
  'text/xml',
);
const elements = (tag) =>
  [...manifest.getElementsByTagName(tag)].map(({ attributes }) =>
    Object.fromEntries([...attributes].map(({ name, value }) => [name, value])),
  );

test('Android may locate with the screen off, but never outside a session', () => {
  const permissions = elements('uses-permission').map((each) => each['android:name'].split('.').at(-1));
  expect(permissions).toEqual(
    expect.arrayContaining([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]),
  );
  expect(permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
});

test("Notifee's three-minute service is replaced by a location service", () => {
  expect(elements('service')).toContainEqual({
    'android:name': 'app.notifee.core.ForegroundService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'location',
    'tools:replace': 'android:foregroundServiceType',
  });
});

test("Notifee's request for exact alarms is taken out", () => {
  expect(elements('uses-permission')).toContainEqual({
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'tools:node': 'remove',
  });
});

test('Notifee is the release whose inner service LockScreenModule.kt addresses', () => {
  expect(JSON.parse(read('package.json')).dependencies['@notifee/react-native']).toBe('9.1.8');
});

test('no screen opens over the lock screen', () => {
  expect(elements('activity').map((activity) => activity['android:showWhenLocked'])).toEqual([undefined]);
});

test('iOS may locate in the background, and its alarms may pass a Focus', () => {
  expect(parsePlist(read('ios/CyclistSafety/Info.plist'))).toMatchObject({
    UIBackgroundModes: ['location'],
    NSLocationWhenInUseUsageDescription: expect.stringContaining('SOS'),
  });
  expect(parsePlist(read('ios/CyclistSafety/CyclistSafety.entitlements'))).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  expect(read('ios/Podfile')).toMatch(
    /setup_permissions\(.*'LocationAccuracy', 'LocationWhenInUse', 'Notifications'/,
  );
});

test('both apps bundle the siren, which is within the 30 s that iOS plays', () => {
  const siren = 'android/app/src/main/res/raw/alarm.wav';
  const project = read('ios/CyclistSafety.xcodeproj/project.pbxproj');
  expect(project).toContain(`path = ../${siren};`);
  expect(project).toContain('/* alarm.wav in Resources */,');
  const wave = read(siren, null);
  const [bytesPerSecond, soundBytes] = [wave.readUInt32LE(28), wave.readUInt32LE(40)];
  expect(soundBytes / bytesPerSecond).toBeLessThan(30);
});
