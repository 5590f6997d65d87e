import { toKm } from '@cyclist-safety/shared/calc/units';

const SEVERITY_ORDER = ['danger', 'caution', 'advice'];
const CLUSTER_KM = 5;
const SMALLEST_CLUSTER = 4;

/** A sorted copy: the gravest first, and within a severity what is new. Otherwise the order holds. */
export const byImportance = (notes) =>
  [...notes].sort(
    (a, b) =>
      SEVERITY_ORDER.indexOf(a.severity) - SEVERITY_ORDER.indexOf(b.severity) ||
      Boolean(b.isNew) - Boolean(a.isNew),
  );

/** The few kilometres that hold the most hazards, if they are bunched anywhere. */
export function densestStretch(hazards) {
  let densest = null;
  let first = 0;
  for (const [last, { atKm }] of hazards.entries()) {
    while (atKm - hazards[first].atKm > CLUSTER_KM) first++;
    const count = last - first + 1;
    if (count >= SMALLEST_CLUSTER && count > (densest?.count ?? 0))
      densest = { fromKm: hazards[first].atKm, toKm: atKm, count };
  }
  return densest;
}

/** Everything with a place on the route, in riding order. `kind` is start, hazard, checkpoint or finish. */
export function listWaypoints({ startsAt, startPlace, lengthM, warnings, plan }, points) {
  const between = [
    ...plan.stops.map((stop, index) => ({
      ...stop,
      kind: 'checkpoint',
      id: `checkpoint-${index}`,
      number: index + 1,
    })),
    ...warnings
      .filter(({ code }) => code === 'hazard')
      .map((note) => ({ ...note, kind: 'hazard', id: note.hazardId })),
  ].sort((a, b) => a.atKm - b.atKm);
  return [
    { ...points[0], kind: 'start', id: 'start', name: startPlace, atKm: 0, arrivesAt: startsAt },
    ...between,
    { ...points.at(-1), kind: 'finish', id: 'finish', atKm: toKm(lengthM), arrivesAt: plan.finishAt },
  ];
}

/** Leaves out all but the `count` hazards that matter most. A new one is never left out. */
export function withFewHazards(waypoints, count) {
  const ofType = (type) => byImportance(waypoints.filter((waypoint) => waypoint.type === type));
  const lesser = new Set([...ofType('accident_prone'), ...ofType('pothole')].slice(count));
  return waypoints.filter((waypoint) => waypoint.isNew || !lesser.has(waypoint));
}
