import { contract } from '@cyclist-safety/shared/contract';
import { listStreets, planDirections, planLoop } from '../services/roads.js';
import { handle } from './handle.js';

const { planner } = contract;

export const plannerHandlers = [
  handle(planner.loop, (ctx, { user, body }) => planLoop(ctx, user, body)),
  handle(planner.directions, (ctx, { user, body }) => planDirections(ctx, user, body)),
  handle(planner.streets, (ctx, { user, query }) => listStreets(ctx, user, query.bbox)),
];
