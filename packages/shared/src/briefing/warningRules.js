import { wallClock } from '../calc/localTime.js';
import { pointAt } from '../calc/routeMeasure.js';
import { toIso, toKm } from '../calc/units.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time.js';
import { isDarkAt, midnightBefore, sunTimes } from './daylight.js';

const DAYTIME_HOURS = [6, 18];
const HOT_HOURS = [10, 15];
const LONGEST_IN_HEAT_MIN = 90;
const RUSH_HOURS = [
  [6.5, 9],
  [16, 19],
];
const LONGEST_IN_RUSH_MIN = 15;
const LONGEST_WITHOUT_CHECKPOINT_KM = 25;
const LONGEST_ON_MAIN_ROAD_KM = 2;
const HAZARD_CLEARANCE_KM = 0.2;

/** The part of the ride that lies between two local hours, for each day that it touches. */
function spellsWithin({ startTime, finishTime, distanceAt, zone }, [fromHour, toHour]) {
  const spells = [];
  for (let midnight = midnightBefore(startTime, zone); midnight < finishTime; midnight += DAY_MS) {
    const from = Math.max(startTime, midnight + fromHour * HOUR_MS);
    const to = Math.min(finishTime, midnight + toHour * HOUR_MS);
    const minutes = Math.round((to - from) / MINUTE_MS);
    spells.push({
      minutes,
      fromAt: toIso(from),
      untilAt: toIso(to),
      atKm: toKm(distanceAt(from)),
      untilKm: toKm(distanceAt(to)),
    });
  }
  return spells;
}

const isWeekday = (time, zone) => wallClock(time, zone).getUTCDay() % 6 !== 0;

/** The whole kilometre nearest to `idealKm` at which a stopped group stands in no hazard zone. */
function clearKmNear(idealKm, hazardPasses) {
  const isClear = (km) =>
    hazardPasses.every(
      ({ atKm, untilKm }) => km < atKm - HAZARD_CLEARANCE_KM || km > untilKm + HAZARD_CLEARANCE_KM,
    );
  const choices = [0, -1, 1, -2, 2, -3, 3].map((shift) => Math.round(idealKm) + shift);
  return choices.find(isClear) ?? choices[0];
}

/**
 * Each rule's `find(ride)` gives the values of its notes: one object, a list, or false for none. Values may
 * override the rule's `severity`. `lesson` is the topic that explains the note.
 */
export const WARNING_RULES = {
  lights: {
    severity: 'danger',
    lesson: 'night_riding',
    find({ startTime, zone }) {
      const hour = (startTime - midnightBefore(startTime, zone)) / HOUR_MS;
      return (hour < DAYTIME_HOURS[0] || hour > DAYTIME_HOURS[1]) && { startsAt: toIso(startTime) };
    },
  },

  dark_start: {
    severity: 'danger',
    lesson: 'night_riding',
    find({ startTime, finishTime, distanceAt, zone, route }) {
      const [start] = route.points;
      if (!isDarkAt(startTime, zone, start)) return false;
      const { sunset } = sunTimes(startTime - DAY_MS / 2, zone, start);
      const { sunrise } = sunTimes(startTime + DAY_MS / 2, zone, start);
      return {
        sunsetAt: toIso(sunset),
        sunriseAt: toIso(sunrise),
        atKm: 0,
        untilKm: toKm(distanceAt(sunrise)),
        isWholeRide: finishTime <= sunrise,
      };
    },
  },

  dark_finish: {
    severity: 'danger',
    lesson: 'night_riding',
    find({ startTime, finishTime, distanceAt, zone, route }) {
      const sunsetAt = (day, point) => sunTimes(day, zone, point).sunset;
      const day = startTime < sunsetAt(startTime, route.points[0]) ? startTime : startTime + DAY_MS;
      // The sun sets four minutes earlier for each degree that the group has ridden east.
      const sunset = Math.max(
        startTime,
        sunsetAt(day, pointAt(route, distanceAt(sunsetAt(day, route.points[0])))),
      );
      return (
        sunset < finishTime && {
          sunsetAt: toIso(sunset),
          finishAt: toIso(finishTime),
          atKm: toKm(distanceAt(sunset)),
          untilKm: toKm(route.lengthM),
        }
      );
    },
  },

  checkpoint_in_hazard: {
    severity: 'danger',
    lesson: 'group_riding',
    find: ({ stops }) =>
      stops.flatMap(({ name, atM, hazards = [] }) => {
        const worst = hazards.find(({ type }) => type === 'accident_prone') ?? hazards[0];
        return worst ? { checkpoint: name, hazardId: worst.hazardId, type: worst.type, atKm: toKm(atM) } : [];
      }),
  },

  main_road: {
    severity: 'caution',
    lesson: 'blind_spots',
    find: ({ mainRoadStretches }) =>
      mainRoadStretches
        .map(({ name, fromKm, toKm: endKm }) => ({
          road: name,
          atKm: toKm(fromKm * 1000),
          untilKm: toKm(endKm * 1000),
          lengthKm: toKm((endKm - fromKm) * 1000),
        }))
        .filter(({ lengthKm }) => lengthKm > LONGEST_ON_MAIN_ROAD_KM),
  },

  rush_hour: {
    severity: 'caution',
    lesson: 'road_sharing',
    find: (ride) =>
      RUSH_HOURS.flatMap((hours) => spellsWithin(ride, hours))
        .filter(({ minutes, fromAt }) => minutes > LONGEST_IN_RUSH_MIN && isWeekday(fromAt, ride.zone))
        .sort((a, b) => a.atKm - b.atKm),
  },

  midday_heat: {
    severity: 'caution',
    find: (ride) => spellsWithin(ride, HOT_HOURS).filter(({ minutes }) => minutes > LONGEST_IN_HEAT_MIN),
  },

  long_stretch: {
    severity: 'caution',
    lesson: 'group_riding',
    find({ stops, route, hazardPasses }) {
      const endsM = [...stops.map(({ atM }) => atM), route.lengthM];
      return endsM.flatMap((endM, index) => {
        const startM = endsM[index - 1] ?? 0;
        const [atKm, lengthKm] = [toKm(startM), toKm(endM - startM)];
        const legs = Math.ceil(lengthKm / LONGEST_WITHOUT_CHECKPOINT_KM);
        const kms = Array.from({ length: legs - 1 }, (_, leg) =>
          clearKmNear(atKm + (lengthKm * (leg + 1)) / legs, hazardPasses),
        );
        return legs > 1 ? { atKm, untilKm: toKm(endM), lengthKm, suggestedKm: kms[0], kms } : [];
      });
    },
  },

  hazard: {
    find: ({ hazards, timeAt, zone }) =>
      hazards.map((hazard) => {
        const timed = (pass) => {
          const arrival = timeAt(pass.atKm * 1000);
          return { ...pass, arrivesAt: toIso(arrival), isDark: isDarkAt(arrival, zone, hazard) };
        };
        const passes = [hazard, ...hazard.laterPasses].map(timed);
        // A pothole that cannot be seen is as bad as a black spot.
        const isGrave = hazard.type === 'accident_prone' || passes.some(({ isDark }) => isDark);
        return { ...passes[0], laterPasses: passes.slice(1), severity: isGrave ? 'danger' : 'caution' };
      }),
  },
};
