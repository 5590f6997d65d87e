import { NO_POSITION } from '@cyclist-safety/shared/calc/sosPosition';
import { expect, test } from 'vitest';
import { wordScript } from './wordScript.js';

const NOW = '2027-01-07T00:00:00Z';
const FRESH = { lat: -6.2, lng: 106.816666, accuracyM: 8, createdAt: NOW, fixAt: NOW };

test.each([
  ['fresh', {}, ' at Gambir. My coordinates are -6.20000, 106.81667.'],
  [
    'rough',
    { accuracyM: 2000 },
    ' at Gambir. My coordinates are -6.20000, 106.81667. They may be 2.0 km off.',
  ],
  [
    'old',
    { fixAt: '2027-01-06T21:00:00Z' },
    '. My last known position, 3 h ago, was at Gambir. Its coordinates are -6.20000, 106.81667.',
  ],
  ['missing', NO_POSITION, '. My phone says: location unavailable.'],
])('the script tells the operator what a %s position is worth', (_, position, middle) => {
  expect(wordScript({ ...FRESH, ...position }, { place: 'Gambir', name: 'Sari', language: 'en' })).toBe(
    `I am a cyclist, I need help${middle} My name is Sari.`,
  );
});
