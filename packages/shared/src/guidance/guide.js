import { haversineM } from '../calc/geo.js';
import { decodePolyline } from '../calc/polyline.js';
import { measureRoute, stretchOf } from '../calc/routeMeasure.js';
import { LEAD_M, listCues } from './cues.js';
import { distanceToRouteM, indexRoute, NO_PROGRESS, placeOnRoute } from './progress.js';

const OFF_ROUTE_AFTER_MS = 8000;
const FINISH_WITHIN_M = 25;
// A recorded or drawn round trip seldom ends just where it began.
const [CLOSED_WITHIN_M, CLOSED_WITHIN_SHARE] = [1000, 0.1];
const STRETCH_AHEAD_M = 500;
const JUST_PASSED_M = 5;
// A cue can be announced again once the rider has been this far from where it is due.
const FORGET_BEYOND_M = 150;

/** Prepares `{polyline, turns, warnings, checkpoints}` for `advance`, or a polyline with an earlier guide's `cues`. */
export function createGuide(plan) {
  const route = indexRoute(measureRoute(decodePolyline(plan.polyline)));
  const gapM = haversineM(route.points[0], route.points[route.points.length - 1]);
  const isLoop = gapM <= Math.min(CLOSED_WITHIN_M, route.lengthM * CLOSED_WITHIN_SHARE);
  const cues = plan.cues ?? listCues(route, plan).map((cue, number) => ({ ...cue, number }));
  return { route, isLoop, cues };
}

/** Plain JSON. `status` goes from `approaching` to `following`, then to `offRoute` and back, or `finished`. */
export const START = { status: 'approaching', progress: NO_PROGRESS, strayedAt: null, announced: [] };

const isWithin = (cue, atM, marginM) =>
  atM >= cue.atM - LEAD_M[cue.kind] - marginM && atM <= (cue.untilM ?? cue.atM) + JUST_PASSED_M + marginM;

const isMostlyRidden = (route, { followedM }) => followedM >= route.lengthM / 2;

function stray(state, time) {
  const strayedAt = state.strayedAt ?? time;
  const hasLeft = state.status === 'following' && time - strayedAt >= OFF_ROUTE_AFTER_MS;
  if (!hasLeft || state.progress.jumpToM !== null) return { state: { ...state, strayedAt }, notices: [] };
  return { state: { ...state, status: 'offRoute' }, notices: [{ kind: 'offRoute' }] };
}

function follow({ route, cues, isLoop }, state) {
  const { progress } = state;
  const { atM } = progress;
  const isAtEnd = atM >= route.lengthM - FINISH_WITHIN_M;
  if (isAtEnd && state.status === 'finished') return { state, notices: [] };
  // Riding to a loop's start along its last stretch is not finishing it.
  if (isAtEnd && isLoop && !isMostlyRidden(route, progress))
    return { state: { ...START, progress: { ...progress, atM: 0 } }, notices: [] };
  const remembered = state.announced.filter((number) => isWithin(cues[number], atM, FORGET_BEYOND_M));
  const due = cues.filter((cue) => isWithin(cue, atM, 0) && !remembered.includes(cue.number));
  return {
    state: {
      status: isAtEnd ? 'finished' : 'following',
      progress,
      strayedAt: null,
      announced: [...remembered, ...due.map(({ number }) => number)],
    },
    notices: isAtEnd ? [...due, { kind: 'finished' }] : due,
  };
}

/** The state after one precise fix, and the `notices` to give now: cues, `offRoute` or `finished`. */
export function advance(guide, state, { lat, lng, t }) {
  const hasFinished = state.status === 'finished';
  // A rider who reached the end after little of the route may only be on the way to its start.
  if (hasFinished && isMostlyRidden(guide.route, state.progress)) return { state, notices: [] };
  const isAway = hasFinished || state.status === 'offRoute';
  const progress = placeOnRoute(guide.route, state.progress, { lat, lng }, isAway);
  return progress.isPlaced ? follow(guide, { ...state, progress }) : stray({ ...state, progress }, t);
}

/**
 * What a rider sees. On the route: the next turn, any hazard or checkpoint that is near, the distance left and
 * the `stretch` just ahead. Away from it: how far it is.
 */
export function outlook({ route, cues }, { status, progress: { atM, anchor } }) {
  const isAway = status === 'approaching' || status === 'offRoute';
  const ahead = (cue) => (cue && status === 'following' ? { ...cue, inM: Math.max(0, cue.atM - atM) } : null);
  const near = (kind) => cues.find((cue) => cue.kind === kind && isWithin(cue, atM, 0));
  return {
    status,
    remainingM: status === 'finished' ? 0 : route.lengthM - atM,
    stretch: status === 'following' ? stretchOf(route, atM, atM + STRETCH_AHEAD_M) : null,
    awayM: isAway && anchor ? distanceToRouteM(route, anchor) : null,
    turn: ahead(cues.find((cue) => cue.kind === 'turn' && cue.atM + JUST_PASSED_M >= atM)),
    alert: ahead(near('hazard') ?? near('checkpoint')),
  };
}
