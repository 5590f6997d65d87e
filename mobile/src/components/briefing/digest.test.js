import { compileBriefing } from '@cyclist-safety/shared/briefing/compileBriefing';
import { ETIQUETTE_RULES } from '@cyclist-safety/shared/briefing/etiquetteRules';
import { WARNING_RULES } from '@cyclist-safety/shared/briefing/warningRules';
import { TIME_ZONES } from '@cyclist-safety/shared/constants/regions';
import { expect, test } from 'vitest';
import { describeNote, listKms } from '../../i18n/describeNote.js';
import { densestStretch, withFewHazards } from './digest.js';
import { summariseHazards } from './hazardSummary.js';

const hazard = (atKm, more) => ({
  kind: 'hazard',
  type: 'pothole',
  severity: 'caution',
  place: 'Kuta',
  lat: -8.7,
  lng: 115.2,
  atKm,
  untilKm: atKm,
  laterPasses: [],
  ...more,
});

test('the densest five kilometres are named once they hold four hazards', () => {
  expect(densestStretch([1, 2, 3, 20].map((km) => hazard(km)))).toBe(null);
  expect(densestStretch([1, 2, 3, 4, 20, 21, 22, 24, 25, 26.1].map((km) => hazard(km)))).toEqual({
    fromKm: 20,
    toKm: 25,
    count: 5,
  });
});

test('a shortened list keeps checkpoints, the gravest hazards and every new one, in riding order', () => {
  const waypoints = [
    hazard(1),
    { kind: 'checkpoint', atKm: 2 },
    hazard(3, { isNew: true }),
    hazard(4),
    hazard(5, { severity: 'danger' }),
  ];
  expect(withFewHazards(waypoints, 1).map(({ atKm }) => atKm)).toEqual([2, 3, 5]);
});

test('the count of hazards is marked new only when all of them are', () => {
  const fresh = hazard(2, { isNew: true });
  expect([[fresh], [hazard(1), fresh]].map((hazards) => summariseHazards(hazards).isNew)).toEqual([
    true,
    false,
  ]);
});

test('kilometres are listed as a phrase, so that decimal commas cannot run together', () => {
  const phrase = (...input) => listKms(...input).replaceAll('\u00a0', ' ');
  expect(phrase([{ atKm: 1.9 }, { atKm: 1.9 }], 'en')).toBe('km 1.9');
  expect(phrase([{ atKm: 1.9 }, { atKm: 7, isDark: true }], 'id')).toBe('km 1,9 dan km 7 saat gelap');
});

test.each(['id', 'en'])('every rule is worded in %s with all its values', (language) => {
  const hazards = [hazard(0.5, { type: 'accident_prone' }), ...[1, 2, 3, 4, 5, 6].map((km) => hazard(km))];
  const { warnings, etiquette } = compileBriefing({
    points: [
      { lat: -8.7, lng: 115.2 },
      { lat: -8.7, lng: 118.2 },
    ],
    startsAt: '2027-03-22T05:00:00+08:00',
    zone: TIME_ZONES.WITA,
    paceKmh: 20,
    hazards,
    checkpoints: [{ name: 'Kopi & {{teh}}', lat: -8.7, lng: 115.21, hazards }],
    mainRoadStretches: [
      { fromKm: 1, toKm: 9, name: 'Jalan Raya' },
      { fromKm: 20, toKm: 29, name: null },
    ],
  });
  const notes = [...warnings, ...etiquette];
  expect(new Set(notes.map(({ code }) => code))).toEqual(
    new Set(Object.keys({ ...WARNING_RULES, ...ETIQUETTE_RULES })),
  );

  const words = notes
    .flatMap((note) => Object.values(describeNote(note, '51', language)))
    .join('\n')
    .replaceAll('\u00a0', ' ');
  expect(words.replace('Kopi & {{teh}}', '')).not.toMatch(/note\.|{{|undefined|NaN|null|T\d\d:/);
  expect(words).toContain('“Kopi & {{teh}}”');
  expect(words).toContain(language === 'id' ? 'km 0,5 · sekitar 05.01 WITA' : 'km 0.5 · about 05:01 WITA');
  expect(words).toMatch(/km 1, km 2, km 3, km 4,? (dan 2 lainnya|and 2 more)/);
});
