import { measureRoute } from '../calc/routeMeasure.js';
import { toIso, toKm } from '../calc/units.js';
import { CHECKPOINT_STOP_MIN } from '../constants/events.js';
import { placeCheckpoints } from './checkpoints.js';
import { ETIQUETTE_RULES } from './etiquetteRules.js';
import { everyPass } from './passes.js';
import { createTimetable } from './timetable.js';
import { WARNING_RULES } from './warningRules.js';

const applyRules = (rules, ride) =>
  Object.entries(rules).flatMap(([code, { find, severity = 'advice', lesson = null }]) =>
    [find(ride) || []].flat().map((values) => ({ code, severity, lesson, ...values })),
  );

/**
 * What a careful ride captain would say before this ride: `{warnings, etiquette, plan}`.
 *
 * @param {object} event
 * @param {{lat, lng}[]} event.points the route
 * @param {object} event.zone the time zone of its start
 * @param {object[]} event.hazards those that it crosses, in route order, each with its `laterPasses`
 * @param {object[]} event.checkpoints each near the route, with the `hazards` that it stands in
 * @param {{fromKm, toKm, name}[]} event.mainRoadStretches its parts on trunk and primary roads
 */
export function compileBriefing({
  points,
  startsAt,
  zone,
  paceKmh,
  checkpoints,
  hazards,
  mainRoadStretches,
}) {
  const route = measureRoute(points);
  const stops = placeCheckpoints(route, checkpoints).sort((a, b) => a.atM - b.atM);
  const timetable = createTimetable({
    startTime: Date.parse(startsAt),
    lengthM: route.lengthM,
    paceKmh,
    stopsM: stops.map(({ atM }) => atM),
  });
  const ride = {
    ...timetable,
    route,
    zone,
    stops,
    hazards,
    hazardPasses: everyPass(hazards),
    mainRoadStretches,
  };
  const warnings = applyRules(WARNING_RULES, ride);

  return {
    warnings,
    etiquette: applyRules(ETIQUETTE_RULES, { ...ride, warnings }),
    plan: {
      paceKmh,
      stopMin: CHECKPOINT_STOP_MIN,
      finishAt: toIso(timetable.finishTime),
      stops: stops.map(({ name, lat, lng, atM }) => ({
        name,
        lat,
        lng,
        atKm: toKm(atM),
        arrivesAt: toIso(timetable.timeAt(atM)),
      })),
    },
  };
}
