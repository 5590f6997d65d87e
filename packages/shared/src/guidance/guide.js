import { haversineM } from '../calc/geo.js';
import { decodePolyline } from '../calc/polyline.js';
import { measureRoute } from '../calc/routeMeasure.js';
import { LEAD_M, listCues } from './cues.js';
import { indexRoute, NO_PROGRESS, placeOnRoute } from './progress.js';

const OFF_ROUTE_AFTER_MS = 8000;
const FINISH_WITHIN_M = 25;
const CLOSED_WITHIN_M = 60;
const JUST_PASSED_M = 5;
// A cue can be announced again once the rider has been this far from where it is due.
const FORGET_BEYOND_M = 150;

/** Prepares `{polyline, turns, warnings, checkpoints}` for `advance`, or a polyline with an earlier guide's `cues`. */
export function createGuide(plan) {
  const route = indexRoute(measureRoute(decodePolyline(plan.polyline)));
  const isLoop = haversineM(route.points[0], route.points[route.points.length - 1]) <= CLOSED_WITHIN_M;
  const cues = plan.cues ?? listCues(route, plan).map((cue, number) => ({ ...cue, number }));
  return { route, isLoop, cues };
}

/** Plain JSON. `status` goes from `approaching` to `following`, then to `offRoute` and back, or `finished`. */
export const START = { status: 'approaching', progress: NO_PROGRESS, strayedAt: null, announced: [] };

const isWithin = (cue, atM, marginM) =>
  atM >= cue.atM - LEAD_M[cue.kind] - marginM && atM <= (cue.untilM ?? cue.atM) + JUST_PASSED_M + marginM;

function stray(state, time) {
  const strayedAt = state.strayedAt ?? time;
  const hasLeft = state.status === 'following' && time - strayedAt >= OFF_ROUTE_AFTER_MS;
  if (!hasLeft || state.progress.jumpToM !== null) return { state: { ...state, strayedAt }, notices: [] };
  return { state: { ...state, status: 'offRoute' }, notices: [{ kind: 'offRoute' }] };
}

function follow({ route, cues, isLoop }, state) {
  const { progress } = state;
  const isAtEnd = progress.atM >= route.lengthM - FINISH_WITHIN_M;
  // Riding to a loop's start along its last stretch is not finishing it.
  const isOnlyStarting = isAtEnd && isLoop && progress.followedM < route.lengthM / 2;
  const atM = isOnlyStarting ? 0 : progress.atM;
  const remembered = state.announced.filter((number) => isWithin(cues[number], atM, FORGET_BEYOND_M));
  const due = cues.filter((cue) => isWithin(cue, atM, 0) && !remembered.includes(cue.number));
  const isFinished = isAtEnd && !isOnlyStarting;
  return {
    state: {
      status: isFinished ? 'finished' : 'following',
      progress: { ...progress, atM },
      strayedAt: null,
      announced: [...remembered, ...due.map(({ number }) => number)],
    },
    notices: isFinished ? [...due, { kind: 'finished' }] : due,
  };
}

/** The state after one precise fix, and the `notices` to give now: cues, `offRoute` or `finished`. */
export function advance(guide, state, { lat, lng, t }) {
  if (state.status === 'finished') return { state, notices: [] };
  const progress = placeOnRoute(guide.route, state.progress, { lat, lng }, state.status === 'offRoute');
  return progress.isPlaced ? follow(guide, { ...state, progress }) : stray({ ...state, progress }, t);
}

/** What a rider sees: the next turn, any hazard or checkpoint that is near, and the distance left. */
export function outlook({ route, cues }, { status, progress: { atM } }) {
  const ahead = (cue) => (cue && status === 'following' ? { ...cue, inM: Math.max(0, cue.atM - atM) } : null);
  const near = (kind) => cues.find((cue) => cue.kind === kind && isWithin(cue, atM, 0));
  return {
    status,
    remainingM: status === 'finished' ? 0 : route.lengthM - atM,
    turn: ahead(cues.find((cue) => cue.kind === 'turn' && cue.atM + JUST_PASSED_M >= atM)),
    alert: ahead(near('hazard') ?? near('checkpoint')),
  };
}
