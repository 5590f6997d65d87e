import { placeCheckpoints } from '../briefing/checkpoints.js';
import { hazardsOnRoute, passesOf } from '../calc/hazardsOnRoute.js';
import { findTurns } from '../calc/turns.js';

/** How far ahead each kind of cue is announced. */
export const LEAD_M = { turn: 50, hazard: 150, checkpoint: 200 };

const hazardPasses = (route, warnings) =>
  hazardsOnRoute(route.points, warnings).flatMap((meeting) => {
    const { type, place } = meeting.hazard;
    return passesOf(meeting).map((pass) => ({ kind: 'hazard', ...pass, type, place }));
  });

/** Everything to announce along a measured route, in order. Without `turns`, they come from its shape. */
export function listCues(route, { turns, warnings, checkpoints }) {
  const hazards = (warnings ?? []).filter(({ code }) => code === 'hazard');
  return [
    ...(turns ?? findTurns(route)).map(({ atM, direction, street }) => ({
      kind: 'turn',
      atM,
      direction,
      street,
    })),
    ...hazardPasses(route, hazards),
    ...placeCheckpoints(route, checkpoints ?? [])
      .filter(({ atM }) => atM !== null)
      .map(({ atM, name }) => ({ kind: 'checkpoint', atM, name })),
  ].sort((a, b) => a.atM - b.atM);
}
