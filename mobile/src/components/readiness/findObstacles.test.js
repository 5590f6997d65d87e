import { expect, test } from 'vitest';
import { i18n } from '../../i18n/index.js';
import { findObstacles } from './findObstacles.js';

const READY = {
  contact: { phone: '+6281234500002', email: null },
  isConnected: true,
  channels: { sms: 'live', email: 'off' },
  location: 'precise',
  notifications: 'granted',
};
const MAIL_ONLY = { sms: 'off', email: 'live' };

test.each([
  [{}, []],
  [{ contact: null }, ['noContact']],
  [{ isContactUnsent: true, isConnected: false }, ['contactUnsent', 'offline']],
  [{ isExpired: true, location: 'coarse' }, ['expired', 'coarseLocation']],
  [{ location: 'blocked', notifications: 'denied' }, ['noLocation', 'noNotifications']],
  [{ isBatteryRestricted: true }, ['batterySaver']],
  [{ channels: { sms: 'test', email: 'test' } }, ['noTransport']],
  [{ channels: MAIL_ONLY }, ['noEmail']],
  [{ channels: MAIL_ONLY, contact: { email: 'ibu@example.com' } }, ['emailOnly']],
  [{ channels: null }, ['offline']],
])('%j stands in the way as %j', (changes, expected) => {
  expect(findObstacles({ ...READY, ...changes })).toEqual(expected);
  expect(expected.filter((obstacle) => !i18n.exists(`readiness.${obstacle}.remedy`))).toEqual([]);
});
