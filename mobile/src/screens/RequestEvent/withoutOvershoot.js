import { placeCheckpoints } from '@cyclist-safety/shared/briefing/checkpoints';
import { measureRoute, pointAt, segmentAt } from '@cyclist-safety/shared/calc/routeMeasure';

/** A tap on a divided road may land on its far side. The leg then ends beside the tap, without the U-turn. */
export function withoutOvershoot(leg) {
  const route = measureRoute(leg);
  const [{ atM }] = placeCheckpoints(route, [leg.at(-1)]);
  return [...leg.slice(0, segmentAt(route, atM) + 1), pointAt(route, atM)];
}
