import { expect, test } from 'vitest';
import { assessShare } from './assessShare.js';

const NOW = Date.UTC(2026, 0, 1, 6);
const ago = (seconds) => new Date(NOW - seconds * 1000).toISOString();
const viewAged = (seconds, changes) => ({
  now: ago(0),
  lastLat: -6,
  lastLng: 107,
  lastAt: ago(seconds),
  heardAt: ago(seconds),
  sos: null,
  ...changes,
});

test.each([
  [29, true, null],
  [30, false, null],
  [299, false, null],
  [300, false, { kind: 'noContact', since: NOW - 300_000 }],
])('a phone silent for %i s', (seconds, isFresh, silence) => {
  expect(assessShare(viewAged(seconds), NOW)).toMatchObject({ ageSec: seconds, isFresh, silence });
});

test('a phone that is connected but has no new fix is told apart from a dead one', () => {
  expect(assessShare(viewAged(400, { heardAt: ago(3) }), NOW)).toMatchObject({
    isFresh: false,
    silence: { kind: 'noFix' },
  });
});

test('the viewer’s own outage greys the position, but is not blamed on the rider', () => {
  expect(assessShare(viewAged(2), NOW + 600_000)).toMatchObject({
    ageSec: 602,
    isFresh: false,
    silence: null,
  });
});

test('a link that never got a position does not wait calmly for ever', () => {
  const view = { now: ago(0), lastAt: null, sos: null, expiresAt: ago(301 - 12 * 3600) };
  expect(assessShare(view, NOW)).toMatchObject({ position: null, silence: { since: NOW - 301_000 } });
});

test('the position of an SOS is shown only if it is the newer one', () => {
  const withSos = (seconds) =>
    viewAged(60, { sos: { lat: -7, lng: 108, createdAt: ago(1), fixAt: ago(seconds) } });
  expect(assessShare(withSos(10), NOW)).toMatchObject({ position: { lat: -7 }, ageSec: 10 });
  expect(assessShare(withSos(900), NOW)).toMatchObject({ position: { lat: -6 }, ageSec: 60 });
});
