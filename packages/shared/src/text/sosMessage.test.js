import { expect, test } from 'vitest';
import { gradePosition, NO_POSITION } from '../calc/sosPosition.js';
import { TIME_ZONES } from '../constants/regions.js';
import { sosMessage, testMessage } from './sosMessage.js';

const createdAt = '2027-01-30T23:12:00.000Z';
const before = (seconds) => new Date(Date.parse(createdAt) - seconds * 1000).toISOString();
const EVENT = { lat: -6.2, lng: 106.816666, accuracyM: 5, fixAt: createdAt, trigger: 'button', createdAt };
const SENDER = { name: 'Sari', language: 'en', zone: TIME_ZONES.WIB, now: Date.parse(createdAt) };
const alertOf = (event, sender) => sosMessage('alert', { ...EVENT, ...event }, { ...SENDER, ...sender }).text;

test('an alert gives coordinates with decimal points, the link with longitude first, the time and the name', () => {
  expect(alertOf({}, { language: 'id', name: 'Gowes & Kopi (JKT)' })).toBe(
    'SOS -6.20000, 106.81667\nhttps://yandex.com/maps/?pt=106.81667,-6.20000&z=17\n' +
      '06.12 WIB. Gowes & Kopi (JKT) butuh bantuan saat bersepeda. Telepon sekarang. Jika tak dijawab, hubungi 110.',
  );
});

test.each([
  [{ fixAt: before(30), accuracyM: 30 }, 'good', 'SOS -6.20000, 106.81667'],
  [{ accuracyM: 1500 }, 'rough', 'SOS -6.20000, 106.81667 (accurate to 1.5 km)'],
  [{ fixAt: before(31) }, 'stale', 'SOS -6.20000, 106.81667 (last known, 31 s before the SOS)'],
  [NO_POSITION, 'none', 'SOS Location unavailable'],
])('a position of %j is %s, and the alert says so', (position, grade, firstLine) => {
  expect(gradePosition({ ...EVENT, ...position })).toBe(grade);
  expect(alertOf(position).split('\n')[0]).toBe(firstLine);
});

test('a late alert gives the local date and time at which it happened', () => {
  expect(alertOf({ trigger: 'inactivity' }, { now: Date.parse('2027-01-31T01:17:00Z') })).toContain(
    '31 Jan 2027, 06:12 WIB. Sari stopped moving on a bike ride and is not responding. ' +
      'Delayed message: this happened 2 h 5 min ago.',
  );
});

test.each(['id', 'en'])('our own %s words stay within the basic SMS alphabet', (language) => {
  const event = { ...EVENT, accuracyM: 1500, fixAt: before(600), resolvedAt: createdAt };
  const sender = { ...SENDER, language, name: null, now: SENDER.now + 600_000 };
  const messages = [
    testMessage(sender),
    ...['alert', 'good', 'safe'].map((kind) => sosMessage(kind, event, sender)),
  ];
  for (const { text } of messages) expect(text).toMatch(/^[A-Za-z0-9 \n.,:;()?&=/-]+$/);
});
