import { measureRoute } from '@cyclist-safety/shared/calc/routeMeasure';
import { findTurns } from '@cyclist-safety/shared/calc/turns';

export async function describeRoute(ctx, points) {
  return { turns: findTurns(measureRoute(points)), mainRoadStretches: [] };
}
