import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { offsetPoint } from '../calc/geo.js';
import { wallClock } from '../calc/localTime.js';
import { TIME_ZONES } from '../constants/regions.js';
import { HOUR_MS, MINUTE_MS } from '../constants/time.js';
import { compareWarnings, keyOfWarning } from './changes.js';
import { compileBriefing } from './compileBriefing.js';
import { createTimetable } from './timetable.js';

const [FRIDAY, SATURDAY, SUNDAY, MONDAY] = ['2027-03-19', '2027-03-20', '2027-03-21', '2027-03-22'];

// At the March equinox the sun is highest at 12:07 mean local time, and is up for 6 h 3 min on either side.
const CITIES = [
  {
    city: 'Surabaya',
    lat: -7.26,
    lng: 112.75,
    zone: TIME_ZONES.WIB,
    sunrise: '05:33',
    sunset: '17:39',
    machineZone: 'America/Los_Angeles',
  },
  {
    city: 'Denpasar',
    lat: -8.66,
    lng: 115.22,
    zone: TIME_ZONES.WITA,
    sunrise: '06:23',
    sunset: '18:29',
    machineZone: 'Pacific/Kiritimati',
  },
  {
    city: 'Jayapura',
    lat: -2.54,
    lng: 140.71,
    zone: TIME_ZONES.WIT,
    sunrise: '05:41',
    sunset: '17:47',
    machineZone: 'Asia/Jakarta',
  },
];

describe.each(CITIES)(
  'from $city, on a machine in $machineZone',
  ({ lat, lng, zone, sunrise, sunset, machineZone }) => {
    beforeAll(() => void vi.stubEnv('TZ', machineZone));
    afterAll(() => void vi.unstubAllEnvs());

    const at = (time, date = SUNDAY) => Date.parse(`${date}T${time}+0${zone.offsetHours}:00`);
    const clockOf = (time) => wallClock(time, zone).toISOString().slice(11, 16);
    const north = (km, eastM = 0) => offsetPoint({ lat, lng }, eastM, km * 1000);
    const checkpoint = (km, more) => ({ name: `Km ${km}`, ...north(km), ...more });
    const hazard = (type, atKm, untilKm = atKm) => ({
      hazardId: `${type}-${atKm}`,
      type,
      place: 'Desa',
      atKm,
      untilKm,
      laterPasses: [],
      ...north(atKm),
    });

    const brief = ({ start = at('07:00'), km = 20, ...rest }) =>
      compileBriefing({
        points: [north(0), north(km)],
        startsAt: new Date(start).toISOString(),
        zone,
        paceKmh: 20,
        checkpoints: [],
        hazards: [],
        mainRoadStretches: [],
        ...rest,
      });
    const warningsOf = (code, event) => brief(event).warnings.filter((note) => note.code === code);
    const etiquetteOf = (code, event) => brief(event).etiquette.filter((note) => note.code === code);

    test('a short Sunday morning ride has no warning, and only the standing etiquette', () => {
      const { warnings, etiquette, plan } = brief({});
      expect(warnings).toEqual([]);
      expect(etiquette.map(({ code }) => code)).toEqual([
        'call_out_potholes',
        'two_abreast',
        'hand_signals',
        'last_rider',
      ]);
      expect([plan.paceKmh, clockOf(plan.finishAt)]).toEqual([20, '08:00']);
    });

    test.each([
      ['00:00', 1],
      ['05:59:59', 1],
      ['06:00', 0],
      ['18:00', 0],
      ['18:00:01', 1],
      ['23:59', 1],
    ])('a start at %s has %i lights warning', (time, count) => {
      expect(warningsOf('lights', { start: at(time) })).toHaveLength(count);
    });

    test('hydration_regroup begins just over 50 km', () => {
      expect(etiquetteOf('hydration_regroup', { km: 50 })).toEqual([]);
      expect(etiquetteOf('hydration_regroup', { km: 50.001 })).toMatchObject([{ lengthKm: 50 }]);
    });

    test("dark_start lasts until that day's sunrise", () => {
      const rise = Date.parse(warningsOf('dark_start', { start: at('00:10') })[0].sunriseAt);
      expect(Math.abs(rise - at(sunrise))).toBeLessThanOrEqual(3 * MINUTE_MS);
      expect(warningsOf('dark_start', { start: rise })).toEqual([]);
      expect(warningsOf('dark_start', { start: rise - 1 })).toHaveLength(1);
      expect(warningsOf('dark_start', { start: rise - 30 * MINUTE_MS })).toMatchObject([
        { untilKm: 10, isWholeRide: false },
      ]);
      expect(warningsOf('dark_start', { start: at('22:00', SATURDAY) })).toMatchObject([
        { sunriseAt: new Date(rise).toISOString(), isWholeRide: true },
      ]);
    });

    test('dark_finish begins when the finish falls after sunset, whatever the clock says', () => {
      const loop = { points: [north(0), north(10), north(0)] };
      const set = Date.parse(warningsOf('dark_start', { start: at('22:00') })[0].sunsetAt);
      expect(Math.abs(set - at(sunset))).toBeLessThanOrEqual(3 * MINUTE_MS);
      expect(warningsOf('dark_finish', { ...loop, start: set - HOUR_MS })).toEqual([]);
      expect(warningsOf('dark_finish', { ...loop, start: set - HOUR_MS + 1000 })).toHaveLength(1);

      const dusk = brief({ ...loop, start: set - 45 * MINUTE_MS });
      expect(dusk.warnings).toMatchObject([{ code: 'dark_finish', atKm: 15 }]);
      expect(dusk.etiquette.map(({ code }) => code)).toContain('stay_together');
      expect(warningsOf('dark_start', { start: set })).toHaveLength(1);
      expect(warningsOf('dark_finish', { start: set })).toEqual([]);
    });

    test('a ride through a whole day meets darkness at both ends', () => {
      const audax = { start: at('21:00', SATURDAY), km: 500 };
      expect(warningsOf('dark_start', audax)).toMatchObject([{ isWholeRide: false }]);
      expect(warningsOf('dark_finish', audax)[0].atKm).toBeGreaterThan(400);
    });

    test('midday_heat needs more than 90 minutes between 10:00 and 15:00', () => {
      expect(warningsOf('midday_heat', { start: at('09:30'), km: 40 })).toEqual([]);
      expect(warningsOf('midday_heat', { start: at('09:31'), km: 40 })).toMatchObject([
        { minutes: 91, atKm: 9.7, untilKm: 40 },
      ]);
      expect(warningsOf('midday_heat', { start: at('13:29'), km: 40 })).toMatchObject([
        { minutes: 91, atKm: 0 },
      ]);
      expect(warningsOf('midday_heat', { start: at('13:30'), km: 40 })).toEqual([]);
    });

    test.each([
      [MONDAY, '05:45', 0],
      [MONDAY, '05:46', 1],
      [MONDAY, '08:44', 1],
      [MONDAY, '08:45', 0],
      [FRIDAY, '15:15', 0],
      [FRIDAY, '15:16', 1],
      [FRIDAY, '18:44', 1],
      [FRIDAY, '18:45', 0],
      [SATURDAY, '06:30', 0],
      [SUNDAY, '17:00', 0],
    ])('an hour from %s %s has %i rush_hour warning', (date, time, count) => {
      expect(warningsOf('rush_hour', { start: at(time, date) })).toHaveLength(count);
    });

    test('long_stretch begins over 25 km and suggests even stops clear of hazards', () => {
      expect(warningsOf('long_stretch', { km: 35, checkpoints: [checkpoint(10)] })).toEqual([]);
      expect(warningsOf('long_stretch', { km: 35.1, checkpoints: [checkpoint(10)] })).toMatchObject([
        { atKm: 10, untilKm: 35.1, suggestedKm: 23 },
      ]);
      expect(
        warningsOf('long_stretch', { km: 60, hazards: [hazard('accident_prone', 38.9, 40.3)] }),
      ).toMatchObject([{ kms: [20, 41] }]);
    });

    test('main_road begins over 2 km', () => {
      const mainRoadStretches = [
        { fromKm: 1.1, toKm: 3.1, name: 'Jalan Pendek' },
        { fromKm: 5, toKm: 7.1, name: 'Jalan Raya' },
      ];
      expect(warningsOf('main_road', { mainRoadStretches })).toMatchObject([
        { road: 'Jalan Raya', atKm: 5, lengthKm: 2.1 },
      ]);
    });

    test("a hazard's time of arrival counts the stops before it, but not the meeting point", () => {
      const event = {
        checkpoints: [checkpoint(0), checkpoint(10)],
        hazards: [hazard('pothole', 5), hazard('accident_prone', 15)],
      };
      expect(
        warningsOf('hazard', event).map((note) => [
          note.type,
          note.place,
          note.atKm,
          clockOf(note.arrivesAt),
          note.severity,
        ]),
      ).toEqual([
        ['pothole', 'Desa', 5, '07:15', 'caution'],
        ['accident_prone', 'Desa', 15, '07:55', 'danger'],
      ]);
      expect(etiquetteOf('single_file', event)).toMatchObject([{ kms: [15] }]);
      expect(etiquetteOf('call_out_potholes', event)).toMatchObject([{ kms: [5] }]);
    });

    test('a pothole met in the dark is a danger', () => {
      const notes = warningsOf('hazard', {
        start: at('05:00'),
        km: 40,
        hazards: [hazard('pothole', 5), hazard('pothole', 35)],
      });
      expect(notes).toMatchObject([
        { isDark: true, severity: 'danger' },
        { isDark: false, severity: 'caution' },
      ]);
    });

    test('a hazard is briefed for the way back too', () => {
      const twice = (type, atKm) => ({
        ...hazard(type, atKm),
        laterPasses: [{ atKm: 60 - atKm, untilKm: 60 - atKm }],
      });
      const event = {
        points: [north(0), north(30), north(0)],
        start: at('16:00'),
        hazards: [twice('pothole', 2), twice('accident_prone', 20)],
      };
      expect(warningsOf('hazard', event)).toMatchObject([
        { isDark: false, severity: 'danger', laterPasses: [{ atKm: 58, isDark: true }] },
        { atKm: 20 },
      ]);
      expect(etiquetteOf('single_file', event)).toMatchObject([{ kms: [20, 40] }]);
      expect(warningsOf('long_stretch', event)).toMatchObject([{ kms: [19, 39] }]);
    });

    test('a checkpoint in hazard zones gets one warning, for the worst', () => {
      const checkpoints = [
        checkpoint(4),
        checkpoint(8, { hazards: [hazard('pothole', 8), hazard('accident_prone', 8)] }),
      ];
      expect(warningsOf('checkpoint_in_hazard', { checkpoints })).toMatchObject([
        { checkpoint: 'Km 8', type: 'accident_prone', atKm: 8 },
      ]);
    });

    test('on an out-and-back route the order of checkpoints decides which pass each is', () => {
      const points = [0, 2, 4.99, 5.01, 10, 5, 0].map((km, index) => north(km, index > 4 ? 15 : 0));
      const { plan } = brief({ points, checkpoints: [5, 10, 5, 3].map((km) => checkpoint(km)) });
      expect(plan.stops.map(({ atKm }) => atKm)).toEqual([5, 10, 15, 17]);
    });

    test('a member is told which hazards are new and how many have gone', () => {
      const known = warningsOf('hazard', { hazards: [hazard('pothole', 2), hazard('pothole', 9)] }).map(
        keyOfWarning,
      );
      const now = warningsOf('hazard', { hazards: [hazard('pothole', 5), hazard('pothole', 9)] });
      expect(compareWarnings(now, known)).toMatchObject({
        warnings: [{ isNew: true }, { isNew: false }],
        clearedHazardCount: 1,
      });
    });
  },
);

test("the timetable's two directions agree, and the group stands still during a stop", () => {
  const metres = fc.integer({ min: 0, max: 100_000 });
  fc.assert(
    fc.property(
      fc.uniqueArray(metres, { maxLength: 10 }),
      metres,
      fc.integer({ min: 8, max: 45 }),
      (stops, atM, paceKmh) => {
        const stopsM = stops.sort((a, b) => a - b);
        const { timeAt, distanceAt } = createTimetable({ startTime: 0, lengthM: 100_000, paceKmh, stopsM });
        expect(distanceAt(timeAt(atM))).toBeCloseTo(atM, 1);
        for (const stop of stopsM.filter((each) => each > 200 && each < 99_800)) {
          expect(distanceAt(timeAt(stop) + 9 * MINUTE_MS)).toBeCloseTo(stop, 1);
        }
      },
    ),
    { seed: 6 },
  );
});
